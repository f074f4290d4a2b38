from urllib.parse import parse_qsl

import httpx
import jwt
import pytest
from cryptography.fernet import Fernet

from tests.vendors.environment import APP_ID, APPLE_SIGN_IN_KEY
from wagedial.identity.verifier import IdentityProviderUnavailableError, IdentityRefusedError


def parse_last_form(route):
    return dict(parse_qsl(route.calls.last.request.content.decode()))


@pytest.fixture
def token_client(identity_services):
    return identity_services.apple_token_client


@pytest.fixture(autouse=True)
def token_route(respx_mock):
    route = respx_mock.post("https://appleid.apple.com/auth/token")
    return route.respond(json={"access_token": "access-1", "refresh_token": "refresh-1"})


@pytest.fixture
def revoke_route(respx_mock):
    return respx_mock.post("https://appleid.apple.com/auth/revoke").respond(200)


async def test_exchange_posts_the_authorization_code(token_client, token_route):
    await token_client.exchange_authorization_code("code-1")

    expected_fields = {"client_id": APP_ID, "code": "code-1", "grant_type": "authorization_code"}
    assert parse_last_form(token_route).items() >= expected_fields.items()


async def test_client_secret_is_signed_with_the_sign_in_key(token_client, token_route):
    await token_client.exchange_authorization_code("code-1")

    client_secret = jwt.decode_complete(
        parse_last_form(token_route)["client_secret"],
        jwt.Key.load(APPLE_SIGN_IN_KEY.public_key(), "ES256"),
        issuer="team-id",
        subject=APP_ID,
        audience="https://appleid.apple.com",
        options={"require": ["sub", "iat", "exp"]},
    )
    assert client_secret["header"]["kid"] == "sign-in-key-id"


async def test_exchange_does_not_return_the_plain_refresh_token(token_client):
    assert "refresh-1" not in await token_client.exchange_authorization_code("code-1")


async def test_used_authorization_code_is_refused(token_client, token_route):
    token_route.respond(400, json={"error": "invalid_grant"})

    with pytest.raises(IdentityRefusedError, match="invalid_grant"):
        await token_client.exchange_authorization_code("code-1")


@pytest.mark.parametrize(
    "outcome",
    [httpx.Response(503), httpx.Response(200, text="<html>"), httpx.ConnectTimeout("timed out")],
)
async def test_exchange_outage_is_not_a_refusal(token_client, token_route, outcome):
    token_route.side_effect = [outcome]

    with pytest.raises(IdentityProviderUnavailableError):
        await token_client.exchange_authorization_code("code-1")


async def test_revocation_posts_the_decrypted_refresh_token(token_client, revoke_route):
    encrypted_token = await token_client.exchange_authorization_code("code-1")

    await token_client.revoke_refresh_token(encrypted_token)

    expected_fields = {"token": "refresh-1", "token_type_hint": "refresh_token"}
    assert parse_last_form(revoke_route).items() >= expected_fields.items()


async def test_revocation_refuses_a_token_encrypted_with_another_key(token_client):
    encrypted_token = Fernet(Fernet.generate_key()).encrypt(b"refresh-1").decode()

    with pytest.raises(IdentityRefusedError, match="APPLE_TOKEN_ENCRYPTION_KEY"):
        await token_client.revoke_refresh_token(encrypted_token)
