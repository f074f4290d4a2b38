"""Interface through which the server verifies a purchase with its store."""

from collections.abc import Mapping
from dataclasses import dataclass
from enum import StrEnum
from typing import Protocol
from uuid import UUID


class Store(StrEnum):
    APP_STORE = "app_store"
    GOOGLE_PLAY = "google_play"


class PurchaseEnvironment(StrEnum):
    PRODUCTION = "production"
    SANDBOX = "sandbox"


@dataclass(frozen=True)
class VerifiedPurchase:
    purchase_id: str
    decision_id: UUID
    environment: PurchaseEnvironment


class PurchaseRefusedError(Exception):
    """The purchase is unknown or refunded, or names another app, product or decision."""


class PurchasePendingError(Exception):
    """The purchase is unpaid or not yet visible in the store's API; a retry can succeed."""


class StoreUnavailableError(Exception):
    """The store gave no usable response, so the purchase's validity is unknown."""


class PurchaseVerifier(Protocol):
    async def verify_purchase(self, purchase_id: str, decision_id: UUID) -> VerifiedPurchase:
        """Confirm that purchase_id paid for one kit for decision_id.

        Raises one of this module's three errors otherwise. No message contains purchase_id.
        """
        ...


PurchaseVerifiers = Mapping[Store, PurchaseVerifier]
