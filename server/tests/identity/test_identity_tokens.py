import json
import time
from unittest.mock import Mock

import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat
from jwt.algorithms import RSAAlgorithm

from tests.vendors.environment import APP_ID
from wagedial.identity.verifier import (
    IdentityProvider,
    IdentityProviderUnavailableError,
    IdentityRefusedError,
)

APPLE, GOOGLE = IdentityProvider.APPLE, IdentityProvider.GOOGLE
PROVIDER_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
OTHER_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
PUBLIC_PEM = PROVIDER_KEY.public_key().public_bytes(Encoding.PEM, PublicFormat.SubjectPublicKeyInfo)
SIGNING_KEY = jwt.Key.load(PROVIDER_KEY, "RS256")
PROVIDER_CLAIMS = {
    APPLE: {"iss": "https://appleid.apple.com", "aud": APP_ID},
    GOOGLE: {"iss": "https://accounts.google.com", "aud": "web-client-id"},
}


def build_claims(token_provider, **overrides):
    """Return valid claims for token_provider. An override of None removes that claim."""
    issued_at = int(time.time())
    claims = {"sub": "subject-1", "iat": issued_at, "exp": issued_at + 600}
    claims |= PROVIDER_CLAIMS[token_provider] | overrides
    return {name: value for name, value in claims.items() if value is not None}


def build_token(token_provider, signing_key=SIGNING_KEY, key_id="key-1", **overrides):
    return jwt.encode(
        build_claims(token_provider, **overrides), signing_key, headers={"kid": key_id}
    )


@pytest.fixture(params=list(IdentityProvider))
def token_provider(request):
    return request.param


@pytest.fixture
def fetch_key_set(monkeypatch):
    public_jwk = RSAAlgorithm.to_jwk(PROVIDER_KEY.public_key(), as_dict=True)
    fetch_mock = Mock(return_value={"keys": [public_jwk | {"kid": "key-1", "alg": "RS256"}]})
    monkeypatch.setattr(jwt.PyJWKClient, "fetch_data", fetch_mock)
    return fetch_mock


@pytest.fixture
def verify_token(identity_services, fetch_key_set):
    return identity_services.verifier.verify_identity_token


async def test_valid_token_returns_its_subject(verify_token, token_provider):
    assert await verify_token(token_provider, build_token(token_provider), None) == "subject-1"


@pytest.mark.parametrize(
    "overrides",
    [
        pytest.param({"signing_key": jwt.Key.load(OTHER_KEY, "RS256")}, id="wrong signature"),
        pytest.param({"signing_key": jwt.Key.load(PROVIDER_KEY, "RS512")}, id="wrong algorithm"),
        pytest.param({"signing_key": jwt.Key.from_secret(PUBLIC_PEM)}, id="public key as secret"),
        pytest.param({"key_id": "key-2"}, id="unknown key"),
        pytest.param({"iss": "https://example.com"}, id="wrong issuer"),
        pytest.param({"aud": "com.example.other"}, id="wrong audience"),
        pytest.param({"exp": 1_700_000_000}, id="expired"),
        pytest.param({"exp": None}, id="no expiry"),
        pytest.param({"sub": None}, id="no subject"),
    ],
)
async def test_invalid_token_is_refused(verify_token, token_provider, overrides):
    with pytest.raises(IdentityRefusedError):
        await verify_token(token_provider, build_token(token_provider, **overrides), None)


async def test_unsigned_token_is_refused(verify_token, token_provider):
    token = jwt.encode(
        build_claims(token_provider), None, algorithm="none", headers={"kid": "key-1"}
    )

    with pytest.raises(IdentityRefusedError):
        await verify_token(token_provider, token, None)


async def test_token_of_the_other_provider_is_refused(verify_token):
    with pytest.raises(IdentityRefusedError):
        await verify_token(APPLE, build_token(GOOGLE), None)


@pytest.mark.parametrize("token", ["", "test-login", "a.b.c", "W10.W10.", "é.é.é"])
async def test_malformed_token_is_refused_without_a_request(verify_token, fetch_key_set, token):
    with pytest.raises(IdentityRefusedError):
        await verify_token(APPLE, token, None)

    fetch_key_set.assert_not_called()


async def test_small_clock_skew_is_accepted(verify_token, token_provider):
    token = build_token(token_provider, iat=int(time.time()) + 10)

    assert await verify_token(token_provider, token, None) == "subject-1"


@pytest.mark.parametrize(
    "overrides", [{"iss": "accounts.google.com"}, {"aud": "ios-client-id"}, {"nonce": "generated"}]
)
async def test_google_token_variants_are_accepted(verify_token, overrides):
    assert await verify_token(GOOGLE, build_token(GOOGLE, **overrides), None) == "subject-1"


async def test_apple_token_with_the_request_nonce_is_accepted(verify_token):
    assert await verify_token(APPLE, build_token(APPLE, nonce="nonce-1"), "nonce-1") == "subject-1"


@pytest.mark.parametrize(
    ("token_nonce", "request_nonce"), [("nonce-1", "nonce-2"), ("nonce-1", None), (None, "nonce-1")]
)
async def test_apple_token_with_another_nonce_is_refused(verify_token, token_nonce, request_nonce):
    with pytest.raises(IdentityRefusedError, match="nonce"):
        await verify_token(APPLE, build_token(APPLE, nonce=token_nonce), request_nonce)


async def test_key_set_is_cached(verify_token, fetch_key_set, token_provider):
    await verify_token(token_provider, build_token(token_provider), None)
    await verify_token(token_provider, build_token(token_provider), None)

    fetch_key_set.assert_called_once()


@pytest.mark.parametrize(
    "fetch_error",
    [
        jwt.PyJWKClientConnectionError("timed out"),
        jwt.PyJWKSetError("no keys"),
        ConnectionResetError(),
        json.JSONDecodeError("Expecting value", "<html>", 0),
    ],
)
async def test_key_set_outage_is_not_a_refusal(
    verify_token, fetch_key_set, token_provider, fetch_error
):
    fetch_key_set.side_effect = fetch_error

    with pytest.raises(IdentityProviderUnavailableError):
        await verify_token(token_provider, build_token(token_provider), None)
