import asyncio
from dataclasses import replace
from unittest.mock import ANY, AsyncMock

import pytest

from dev.stand_ins import FAKE_IDENTITY_SERVICES
from tests.support.database import count_rows
from tests.support.members import build_purchase_body, buy_kit, get_error, sign_in
from wagedial.accounts.models import Account
from wagedial.auth.models import AuthSession
from wagedial.identity.verifier import AppleTokenClient, IdentityProviderUnavailableError
from wagedial.purchases.models import Purchase


@pytest.fixture
def apple_token_client():
    token_client = AsyncMock(AppleTokenClient)
    token_client.exchange_authorization_code.return_value = "encrypted-token"
    return token_client


@pytest.fixture
async def apple_client(start_server, apple_token_client):
    services = replace(FAKE_IDENTITY_SERVICES, apple_token_client=apple_token_client)
    return await start_server(identity_services=services)


async def test_new_account_is_opted_out_and_holds_no_personal_data(member):
    assert (await member.get("/account")).json() == {
        "userId": member.user_id,
        "provider": "google",
        "twinOptIn": False,
        "eligible": False,
        "journeyBand": None,
        "createdAt": ANY,
    }


@pytest.mark.parametrize("model", [Account, AuthSession, Purchase])
async def test_deletion_leaves_no_row(member, db_session, model):
    await sign_in(member.client, member.subject)
    await buy_kit(member)

    await member.delete("/account")

    assert await count_rows(db_session, model) == 0


async def test_deletion_signs_out_every_device(member):
    other_device = await sign_in(member.client, member.subject)

    await member.delete("/account")

    assert get_error(await other_device.get("/account")) == (401, "unauthorized")


async def test_deletion_keeps_the_purchases_of_another_account(member):
    other_member = await sign_in(member.client)
    purchase = await buy_kit(other_member)

    await member.delete("/account")

    assert (await other_member.get("/purchases")).json() == {"purchases": [purchase]}


async def test_requests_simultaneous_with_deletion_succeed_or_are_401(member):
    requests = []
    for _ in range(5):
        requests += [
            member.post("/purchases", build_purchase_body()),
            member.post("/auth/refresh", {"refreshToken": member.refresh_token}),
            member.delete("/account"),
        ]

    responses = await asyncio.gather(*requests)

    assert {response.status_code for response in responses} == {200, 401}


async def test_google_account_needs_no_apple_revocation(member):
    assert (await member.delete("/account")).json() == {"needsManualAppleRevocation": False}


async def test_deletion_revokes_the_apple_token(apple_client, apple_token_client):
    member = await sign_in(apple_client, provider="apple", authorizationCode="code")

    response = await member.delete("/account")

    apple_token_client.revoke_refresh_token.assert_awaited_once_with("encrypted-token")
    assert response.json() == {"needsManualAppleRevocation": False}


async def test_sign_in_without_a_code_keeps_the_stored_apple_token(
    apple_client, apple_token_client
):
    await sign_in(apple_client, "alex", provider="apple", authorizationCode="code")
    member = await sign_in(apple_client, "alex", provider="apple")

    await member.delete("/account")

    apple_token_client.revoke_refresh_token.assert_awaited_once_with("encrypted-token")


@pytest.mark.parametrize("failing_method", ["exchange_authorization_code", "revoke_refresh_token"])
async def test_deletion_completes_when_apple_is_unavailable(
    apple_client, apple_token_client, db_session, failing_method
):
    getattr(apple_token_client, failing_method).side_effect = IdentityProviderUnavailableError
    member = await sign_in(apple_client, provider="apple", authorizationCode="code")

    response = await member.delete("/account")

    assert response.json() == {"needsManualAppleRevocation": True}
    assert await count_rows(db_session, Account) == 0
