import asyncio
from dataclasses import replace
from unittest.mock import AsyncMock

from sqlalchemy import text

from dev.stand_ins import FAKE_IDENTITY_SERVICES
from tests.support.members import build_sign_in_body, get_error, sign_in
from wagedial.identity.verifier import IdentityProviderUnavailableError, IdentityVerifier


async def test_session_token_lasts_15_minutes(client):
    response = await client.post("/auth/session", json=build_sign_in_body())

    assert (response.status_code, response.json()["expiresInSeconds"]) == (201, 900)


async def test_simultaneous_first_sign_ins_share_one_account(client):
    members = await asyncio.gather(*(sign_in(client, "alex") for _ in range(20)))

    assert len({member.user_id for member in members}) == 1


async def test_same_subject_at_another_provider_is_another_account(client):
    apple_member = await sign_in(client, "alex", provider="apple")
    google_member = await sign_in(client, "alex", provider="google")

    assert apple_member.user_id != google_member.user_id


async def test_subject_is_not_stored(member, db_session):
    stored_row = await db_session.scalar(text("SELECT accounts::text FROM accounts"))

    assert member.user_id in stored_row
    assert member.subject not in stored_row


async def test_invalid_identity_token_is_refused(client):
    response = await client.post("/auth/session", json=build_sign_in_body(identityToken="invalid"))

    assert get_error(response) == (401, "identity_refused")


async def test_verifier_receives_the_provider_token_and_nonce(start_server):
    verifier = AsyncMock(IdentityVerifier)
    verifier.verify_identity_token.return_value = "subject"
    client = await start_server(
        identity_services=replace(FAKE_IDENTITY_SERVICES, verifier=verifier)
    )

    await sign_in(client, provider="apple", identityToken="token", nonce="nonce")

    verifier.verify_identity_token.assert_awaited_once_with("apple", "token", "nonce")


async def test_provider_outage_is_503_and_not_401(start_server):
    verifier = AsyncMock(IdentityVerifier)
    verifier.verify_identity_token.side_effect = IdentityProviderUnavailableError
    client = await start_server(
        identity_services=replace(FAKE_IDENTITY_SERVICES, verifier=verifier)
    )

    response = await client.post("/auth/session", json=build_sign_in_body())

    assert get_error(response) == (503, "identity_provider_unavailable")
