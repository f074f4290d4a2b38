import asyncio
from urllib.parse import parse_qsl
from uuid import UUID

import httpx
import jwt
import pytest

from tests.vendors.environment import (
    APP_ID,
    KIT_PRODUCT_ID,
    SERVICE_ACCOUNT_EMAIL,
    SERVICE_ACCOUNT_KEY,
)
from wagedial.stores.verifier import (
    PurchaseEnvironment,
    PurchasePendingError,
    PurchaseRefusedError,
    Store,
    StoreUnavailableError,
    VerifiedPurchase,
)

OAUTH_URL = "https://oauth2.googleapis.com/token"
TOKENS_URL = (
    "https://androidpublisher.googleapis.com/androidpublisher/v3"
    f"/applications/{APP_ID}/purchases/products/{KIT_PRODUCT_ID}/tokens/"
)
PURCHASE_TOKEN = "opaque.AO-J1O_token"
DECISION_ID = UUID("7e3fb20b-4cdb-47cc-936d-99d65f608138")
VALID_PURCHASE = {"purchaseState": 0, "obfuscatedExternalProfileId": str(DECISION_ID)}


def build_error_response(status_code, reason):
    error = {"code": status_code, "errors": [{"reason": reason}]}
    return httpx.Response(status_code, json={"error": error})


@pytest.fixture
def store_verifier(store_verifiers):
    return store_verifiers[Store.GOOGLE_PLAY]


@pytest.fixture(autouse=True)
def oauth_route(respx_mock):
    return respx_mock.post(OAUTH_URL).respond(json={"access_token": "access-1", "expires_in": 3599})


@pytest.fixture(autouse=True)
def purchase_route(respx_mock):
    route = respx_mock.get(url__startswith=TOKENS_URL, headers={"Authorization": "Bearer access-1"})
    return route.respond(json=VALID_PURCHASE)


async def test_valid_purchase_is_verified(store_verifier):
    purchase = await store_verifier.verify_purchase(PURCHASE_TOKEN, DECISION_ID)

    assert purchase == VerifiedPurchase(PURCHASE_TOKEN, DECISION_ID, PurchaseEnvironment.PRODUCTION)


async def test_license_tester_purchase_is_a_sandbox_purchase(store_verifier, purchase_route):
    purchase_route.respond(json=VALID_PURCHASE | {"purchaseType": 0})

    purchase = await store_verifier.verify_purchase(PURCHASE_TOKEN, DECISION_ID)

    assert purchase.environment is PurchaseEnvironment.SANDBOX


async def test_unpaid_purchase_is_pending(store_verifier, purchase_route):
    purchase_route.respond(json=VALID_PURCHASE | {"purchaseState": 2})

    with pytest.raises(PurchasePendingError):
        await store_verifier.verify_purchase(PURCHASE_TOKEN, DECISION_ID)


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        pytest.param("purchaseState", 1, id="refunded"),
        pytest.param("productId", "other_product", id="another product"),
        pytest.param("obfuscatedExternalProfileId", str(UUID(int=1)), id="another decision"),
        pytest.param("obfuscatedExternalProfileId", None, id="no decision"),
        pytest.param("quantity", 2, id="two kits"),
    ],
)
async def test_invalid_purchase_is_refused(store_verifier, purchase_route, field_name, value):
    purchase_route.respond(json=VALID_PURCHASE | {field_name: value})

    with pytest.raises(PurchaseRefusedError, match=field_name):
        await store_verifier.verify_purchase(PURCHASE_TOKEN, DECISION_ID)


@pytest.mark.parametrize(
    ("status_code", "reason"),
    [
        pytest.param(404, "purchaseTokenNotFound", id="unknown"),
        pytest.param(400, "purchaseTokenDoesNotMatchPackageName", id="another app"),
        pytest.param(400, "purchaseTokenDoesNotMatchProductId", id="another product"),
        pytest.param(410, "purchaseTokenNoLongerValid", id="expired"),
    ],
)
async def test_invalid_token_is_refused(store_verifier, purchase_route, status_code, reason):
    purchase_route.mock(build_error_response(status_code, reason))

    with pytest.raises(PurchaseRefusedError):
        await store_verifier.verify_purchase(PURCHASE_TOKEN, DECISION_ID)


@pytest.mark.parametrize(
    "outcome",
    [
        pytest.param(build_error_response(503, "backendError"), id="internal error"),
        pytest.param(build_error_response(429, "rateLimitExceeded"), id="rate limit"),
        pytest.param(build_error_response(403, "permissionDenied"), id="missing permission"),
        pytest.param(build_error_response(404, "applicationNotFound"), id="wrong package name"),
        pytest.param(httpx.Response(200, text="<html>"), id="non-JSON body"),
        pytest.param(httpx.ConnectError("refused"), id="connection error"),
    ],
)
async def test_unusable_response_is_an_outage(store_verifier, purchase_route, outcome):
    purchase_route.side_effect = [outcome]

    with pytest.raises(StoreUnavailableError):
        await store_verifier.verify_purchase(PURCHASE_TOKEN, DECISION_ID)


async def test_stalled_request_is_an_outage(store_verifier, purchase_route, store_settings):
    store_settings.store_timeout_seconds = 0.01
    purchase_route.side_effect = lambda request: asyncio.Event().wait()

    with pytest.raises(StoreUnavailableError, match="TimeoutError"):
        await store_verifier.verify_purchase(PURCHASE_TOKEN, DECISION_ID)


async def test_rejected_service_account_is_an_outage(store_verifier, oauth_route):
    oauth_route.respond(400, json={"error": "invalid_grant"})

    with pytest.raises(StoreUnavailableError):
        await store_verifier.verify_purchase(PURCHASE_TOKEN, DECISION_ID)


async def test_purchase_token_stays_one_path_segment(store_verifier, purchase_route):
    await store_verifier.verify_purchase("../a?b#c:consume", DECISION_ID)

    assert purchase_route.calls.last.request.url == f"{TOKENS_URL}..%2Fa%3Fb%23c%3Aconsume"


async def test_assertion_is_signed_with_the_service_account_key(store_verifier, oauth_route):
    await store_verifier.verify_purchase(PURCHASE_TOKEN, DECISION_ID)

    claims = jwt.decode(
        dict(parse_qsl(oauth_route.calls.last.request.content.decode()))["assertion"],
        jwt.Key.load(SERVICE_ACCOUNT_KEY.public_key(), "RS256"),
        issuer=SERVICE_ACCOUNT_EMAIL,
        audience=OAUTH_URL,
    )
    assert claims["scope"] == "https://www.googleapis.com/auth/androidpublisher"


@pytest.mark.parametrize(("expires_in", "expected_request_count"), [(3599, 1), (30, 2)])
async def test_access_token_is_cached_until_it_nears_expiry(
    store_verifier, oauth_route, expires_in, expected_request_count
):
    oauth_route.respond(json={"access_token": "access-1", "expires_in": expires_in})

    await store_verifier.verify_purchase(PURCHASE_TOKEN, DECISION_ID)
    await store_verifier.verify_purchase(PURCHASE_TOKEN, DECISION_ID)

    assert oauth_route.call_count == expected_request_count


async def test_rejected_access_token_is_replaced(store_verifier, oauth_route, purchase_route):
    purchase_route.side_effect = [httpx.Response(401), httpx.Response(200, json=VALID_PURCHASE)]
    with pytest.raises(StoreUnavailableError):
        await store_verifier.verify_purchase(PURCHASE_TOKEN, DECISION_ID)

    await store_verifier.verify_purchase(PURCHASE_TOKEN, DECISION_ID)

    assert oauth_route.call_count == 2
