"""Purchase verification through the Google Play Developer API."""

import asyncio
from enum import IntEnum
from http import HTTPStatus
from urllib.parse import quote
from uuid import UUID

import httpx
from pydantic import BaseModel, ValidationError
from pydantic.alias_generators import to_camel

from wagedial.stores.field_checks import require_field_value
from wagedial.stores.google_credentials import ServiceAccountCredentials
from wagedial.stores.settings import StoreSettings
from wagedial.stores.verifier import (
    PurchaseEnvironment,
    PurchasePendingError,
    PurchaseRefusedError,
    StoreUnavailableError,
    VerifiedPurchase,
)

APPLICATIONS_URL = "https://androidpublisher.googleapis.com/androidpublisher/v3/applications"
INVALID_TOKEN_STATUSES = {HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND, HTTPStatus.GONE}
TEST_PURCHASE_TYPE = 0


class PurchaseState(IntEnum):
    PURCHASED = 0
    CANCELED = 1
    PENDING = 2


class ProductPurchase(BaseModel, alias_generator=to_camel, hide_input_in_errors=True):
    purchase_state: PurchaseState
    purchase_type: int | None = None
    product_id: str | None = None
    quantity: int = 1
    obfuscated_external_profile_id: str | None = None


class GooglePlayVerifier:
    def __init__(self, settings: StoreSettings, http_client: httpx.AsyncClient) -> None:
        self._settings = settings
        self._http_client = http_client
        self._credentials = ServiceAccountCredentials(
            settings.google_play_service_account_file, http_client
        )

    async def verify_purchase(self, purchase_id: str, decision_id: UUID) -> VerifiedPurchase:
        try:
            async with asyncio.timeout(self._settings.store_timeout_seconds):
                purchase = await self._fetch_purchase(purchase_id)
        except (TimeoutError, httpx.HTTPError, ValidationError) as error:
            raise StoreUnavailableError(
                f"Google Play request failed with {type(error).__name__}"
            ) from error

        profile_id = (purchase.obfuscated_external_profile_id or "").lower()
        require_field_value("obfuscatedExternalProfileId", profile_id, str(decision_id))
        # The request URL names the product too, so the response may omit it.
        if purchase.product_id is not None:
            require_field_value("productId", purchase.product_id, self._settings.kit_product_id)
        require_field_value("quantity", purchase.quantity, 1)
        if purchase.purchase_state is PurchaseState.PENDING:
            raise PurchasePendingError("purchase field purchaseState is PENDING")
        require_field_value("purchaseState", purchase.purchase_state, PurchaseState.PURCHASED)

        is_test = purchase.purchase_type == TEST_PURCHASE_TYPE
        environment = PurchaseEnvironment.SANDBOX if is_test else PurchaseEnvironment.PRODUCTION
        return VerifiedPurchase(purchase_id, decision_id, environment)

    async def _fetch_purchase(self, purchase_token: str) -> ProductPurchase:
        url = (
            f"{APPLICATIONS_URL}/{self._settings.google_play_package_name}"
            f"/purchases/products/{self._settings.kit_product_id}"
            f"/tokens/{quote(purchase_token, safe='')}"
        )
        headers = {"Authorization": f"Bearer {await self._credentials.get_access_token()}"}
        response = await self._http_client.get(url, headers=headers)
        if response.is_success:
            return ProductPurchase.model_validate_json(response.content)

        if response.status_code == HTTPStatus.UNAUTHORIZED:
            self._credentials.discard_access_token()
        # This 404 reports a configuration fault, not an unknown purchase token.
        if "applicationNotFound" in response.text:
            raise StoreUnavailableError("Google Play does not list GOOGLE_PLAY_PACKAGE_NAME")
        message = f"Google Play returned status {response.status_code}"
        if response.status_code in INVALID_TOKEN_STATUSES:
            raise PurchaseRefusedError(message)
        raise StoreUnavailableError(message)
