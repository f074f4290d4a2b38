import asyncio
from uuid import UUID

import httpx
import jwt
import pytest

from tests.vendors.certificates import CertificateChain
from tests.vendors.environment import APP_ID, APP_STORE_CHAIN, APP_STORE_KEY, KIT_PRODUCT_ID
from wagedial.stores.verifier import (
    PurchaseEnvironment,
    PurchasePendingError,
    PurchaseRefusedError,
    Store,
    StoreUnavailableError,
    VerifiedPurchase,
)

TRANSACTION_ID = "2000000123456789"
TRANSACTION_PATH = f"/inApps/v1/transactions/{TRANSACTION_ID}"
DECISION_ID = UUID("7e3fb20b-4cdb-47cc-936d-99d65f608138")


def build_transaction_response(chain=APP_STORE_CHAIN, **overrides):
    transaction = {
        "transactionId": TRANSACTION_ID,
        "bundleId": APP_ID,
        "productId": KIT_PRODUCT_ID,
        "type": "Consumable",
        "quantity": 1,
        "appAccountToken": str(DECISION_ID),
        "environment": "Production",
    }
    signed_transaction = chain.sign_payload(transaction | overrides)
    return httpx.Response(200, json={"signedTransactionInfo": signed_transaction})


def build_error_response(error_code):
    status_code = error_code // 10_000
    return httpx.Response(status_code, json={"errorCode": error_code, "errorMessage": "Error."})


@pytest.fixture
def store_verifier(store_verifiers):
    return store_verifiers[Store.APP_STORE]


@pytest.fixture(autouse=True)
def production_route(respx_mock):
    route = respx_mock.get(f"https://api.storekit.apple.com{TRANSACTION_PATH}")
    return route.mock(build_error_response(4040010))


@pytest.fixture(autouse=True)
def sandbox_route(respx_mock):
    route = respx_mock.get(f"https://api.storekit-sandbox.apple.com{TRANSACTION_PATH}")
    return route.mock(build_error_response(4040010))


@pytest.mark.parametrize("account_token", [str(DECISION_ID), str(DECISION_ID).upper()])
async def test_valid_transaction_is_verified(store_verifier, production_route, account_token):
    production_route.mock(build_transaction_response(appAccountToken=account_token))

    purchase = await store_verifier.verify_purchase(TRANSACTION_ID, DECISION_ID)

    assert purchase == VerifiedPurchase(TRANSACTION_ID, DECISION_ID, PurchaseEnvironment.PRODUCTION)


async def test_request_is_signed_with_the_in_app_purchase_key(store_verifier, production_route):
    production_route.mock(build_transaction_response())

    await store_verifier.verify_purchase(TRANSACTION_ID, DECISION_ID)

    bearer_token = jwt.decode_complete(
        production_route.calls.last.request.headers["Authorization"].removeprefix("Bearer "),
        jwt.Key.load(APP_STORE_KEY.public_key(), "ES256"),
        issuer="issuer-id",
        audience="appstoreconnect-v1",
    )
    assert bearer_token["header"]["kid"] == "app-store-key-id"


@pytest.mark.parametrize(
    "production_response",
    [
        pytest.param(build_error_response(4040010), id="released app"),
        pytest.param(httpx.Response(401, text="Unauthenticated"), id="unreleased app"),
    ],
)
async def test_sandbox_transaction_is_verified(
    store_verifier, production_route, sandbox_route, production_response
):
    production_route.mock(production_response)
    sandbox_route.mock(build_transaction_response(environment="Sandbox"))

    purchase = await store_verifier.verify_purchase(TRANSACTION_ID, DECISION_ID)

    assert purchase.environment is PurchaseEnvironment.SANDBOX


@pytest.mark.parametrize(
    ("overrides", "expected_message"),
    [
        pytest.param({"revocationDate": 1_790_000_000_000}, "revocationDate", id="refunded"),
        pytest.param({"bundleId": "com.example.other"}, "APP_IDENTIFIER", id="another app"),
        pytest.param({"productId": "other_product"}, "productId", id="another product"),
        pytest.param({"appAccountToken": str(UUID(int=1))}, "AccountToken", id="another decision"),
        pytest.param({"appAccountToken": None}, "AccountToken", id="no decision"),
        pytest.param({"transactionId": "1"}, "transactionId", id="another transaction"),
        pytest.param({"type": "Non-Consumable"}, "type", id="another product type"),
        pytest.param({"quantity": 2}, "quantity", id="two kits"),
    ],
)
async def test_invalid_transaction_is_refused(
    store_verifier, production_route, overrides, expected_message
):
    production_route.mock(build_transaction_response(**overrides))

    with pytest.raises(PurchaseRefusedError, match=expected_message):
        await store_verifier.verify_purchase(TRANSACTION_ID, DECISION_ID)


async def test_unknown_transaction_is_pending(store_verifier):
    with pytest.raises(PurchasePendingError):
        await store_verifier.verify_purchase(TRANSACTION_ID, DECISION_ID)


@pytest.mark.parametrize("purchase_id", ["", "fake-purchase", "../history/1", "1?a=b", "1\n"])
async def test_malformed_id_is_refused_without_a_request(store_verifier, respx_mock, purchase_id):
    with pytest.raises(PurchaseRefusedError):
        await store_verifier.verify_purchase(purchase_id, DECISION_ID)

    assert respx_mock.calls.call_count == 0


async def test_id_that_the_store_calls_invalid_is_refused(store_verifier, production_route):
    production_route.mock(build_error_response(4000006))

    with pytest.raises(PurchaseRefusedError):
        await store_verifier.verify_purchase(TRANSACTION_ID, DECISION_ID)


@pytest.mark.parametrize(
    "outcome",
    [
        pytest.param(build_error_response(5000000), id="internal error"),
        pytest.param(build_error_response(4290000), id="rate limit"),
        pytest.param(build_error_response(4040002), id="retryable 404"),
        pytest.param(httpx.Response(401), id="unauthorized, and unknown in the sandbox"),
        pytest.param(httpx.Response(200, text="<html>"), id="non-JSON body"),
        pytest.param(httpx.Response(200, json={}), id="no transaction"),
        pytest.param(build_transaction_response(CertificateChain()), id="untrusted signature"),
        pytest.param(build_transaction_response(environment="Xcode"), id="another environment"),
        pytest.param(httpx.ConnectError("refused"), id="connection error"),
    ],
)
async def test_unusable_response_is_an_outage(store_verifier, production_route, outcome):
    production_route.side_effect = [outcome]

    with pytest.raises(StoreUnavailableError):
        await store_verifier.verify_purchase(TRANSACTION_ID, DECISION_ID)


async def test_stalled_request_is_an_outage(store_verifier, production_route, store_settings):
    store_settings.store_timeout_seconds = 0.01
    production_route.side_effect = lambda request: asyncio.Event().wait()

    with pytest.raises(StoreUnavailableError, match="STORE_TIMEOUT_SECONDS"):
        await store_verifier.verify_purchase(TRANSACTION_ID, DECISION_ID)
