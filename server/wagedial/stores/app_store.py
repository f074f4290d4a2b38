"""Purchase verification through the App Store Server API."""

import asyncio
import logging
import re
from http import HTTPStatus
from uuid import UUID

import httpx
from appstoreserverlibrary.api_client import APIError, APIException, AsyncAppStoreServerAPIClient
from appstoreserverlibrary.models.Environment import Environment
from appstoreserverlibrary.models.JWSTransactionDecodedPayload import JWSTransactionDecodedPayload
from appstoreserverlibrary.models.Type import Type
from appstoreserverlibrary.signed_data_verifier import (
    SignedDataVerifier,
    VerificationException,
    VerificationStatus,
)

from wagedial.stores.field_checks import require_field_value
from wagedial.stores.settings import StoreSettings
from wagedial.stores.verifier import (
    PurchaseEnvironment,
    PurchasePendingError,
    PurchaseRefusedError,
    StoreUnavailableError,
    VerifiedPurchase,
)

logger = logging.getLogger(__name__)

# A transaction ID is a UInt64. Apple's client inserts it into the URL without escaping.
TRANSACTION_ID_PATTERN = re.compile(r"[0-9]{1,20}")


class AppStoreUnauthorizedError(StoreUnavailableError):
    """The API returned 401, as production does until the app's first release."""


class TransactionReader:
    """Fetches the transactions of one environment and verifies Apple's signature on them."""

    def __init__(self, settings: StoreSettings, environment: Environment) -> None:
        self._api_client = AsyncAppStoreServerAPIClient(
            signing_key=settings.app_store_key_file.read_bytes(),
            key_id=settings.app_store_key_id,
            issuer_id=settings.app_store_issuer_id,
            bundle_id=settings.apple_bundle_id,
            environment=environment,
        )
        self._signed_data_verifier = SignedDataVerifier(
            root_certificates=[settings.app_store_root_certificate_file.read_bytes()],
            # The OCSP check blocks for up to 60 s, and the data comes from Apple over TLS.
            enable_online_checks=False,
            environment=environment,
            bundle_id=settings.apple_bundle_id,
            app_apple_id=settings.app_store_app_id,
        )

    async def fetch_transaction(self, transaction_id: str) -> JWSTransactionDecodedPayload | None:
        """Return the transaction, or None if this environment does not list transaction_id."""
        try:
            response = await self._api_client.get_transaction_info(transaction_id)
        except APIException as error:
            if error.api_error is APIError.TRANSACTION_ID_NOT_FOUND:
                return None
            raise _convert_api_error(error) from error
        except (httpx.HTTPError, ValueError) as error:
            raise StoreUnavailableError(
                f"App Store request failed with {type(error).__name__}"
            ) from error
        return self._decode_transaction(response.signedTransactionInfo or "")

    def _decode_transaction(self, signed_data: str) -> JWSTransactionDecodedPayload:
        try:
            return self._signed_data_verifier.verify_and_decode_signed_transaction(signed_data)
        except VerificationException as error:
            message = f"signedTransactionInfo failed verification with {error.status.name}"
            if error.status is VerificationStatus.INVALID_APP_IDENTIFIER:
                raise PurchaseRefusedError(message) from error
            # The buyer does not supply this data, so a bad signature is a server-side fault.
            raise StoreUnavailableError(message) from error


class AppStoreVerifier:
    def __init__(self, settings: StoreSettings) -> None:
        self._settings = settings
        self._production = TransactionReader(settings, Environment.PRODUCTION)
        self._sandbox = TransactionReader(settings, Environment.SANDBOX)

    async def verify_purchase(self, purchase_id: str, decision_id: UUID) -> VerifiedPurchase:
        if not TRANSACTION_ID_PATTERN.fullmatch(purchase_id):
            raise PurchaseRefusedError("purchase_id is not an App Store transaction ID")
        try:
            async with asyncio.timeout(self._settings.store_timeout_seconds):
                transaction = await self._find_transaction(purchase_id)
        except TimeoutError as error:
            raise StoreUnavailableError("App Store exceeded STORE_TIMEOUT_SECONDS") from error
        if transaction is None:
            # A new transaction is indistinguishable from an unknown one until the API lists it.
            raise PurchasePendingError("no App Store environment lists purchase_id")

        if transaction.transactionId != purchase_id:
            raise PurchaseRefusedError("purchase field transactionId differs from purchase_id")
        account_token = (transaction.appAccountToken or "").lower()
        require_field_value("appAccountToken", account_token, str(decision_id))
        require_field_value("productId", transaction.productId, self._settings.kit_product_id)
        require_field_value("type", transaction.type, Type.CONSUMABLE)
        require_field_value("quantity", transaction.quantity, 1)
        require_field_value("revocationDate", transaction.revocationDate, None)

        is_sandbox = transaction.environment is Environment.SANDBOX
        environment = PurchaseEnvironment.SANDBOX if is_sandbox else PurchaseEnvironment.PRODUCTION
        return VerifiedPurchase(purchase_id, decision_id, environment)

    async def _find_transaction(self, transaction_id: str) -> JWSTransactionDecodedPayload | None:
        """Query production, then the sandbox, where App Review and TestFlight purchases are."""
        try:
            transaction = await self._production.fetch_transaction(transaction_id)
        except AppStoreUnauthorizedError:
            logger.warning("App Store production returned status 401; querying the sandbox")
            transaction = await self._sandbox.fetch_transaction(transaction_id)
            if transaction is None:
                raise
        return transaction or await self._sandbox.fetch_transaction(transaction_id)


def _convert_api_error(error: APIException) -> Exception:
    message = f"App Store returned status {error.http_status_code}, errorCode {error.raw_api_error}"
    if error.api_error is APIError.INVALID_TRANSACTION_ID:
        return PurchaseRefusedError(message)
    if error.http_status_code == HTTPStatus.UNAUTHORIZED:
        return AppStoreUnauthorizedError(message)
    return StoreUnavailableError(message)
