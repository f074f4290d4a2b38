"""Verifiers that accept test logins and test purchases without calling Apple or Google."""

from uuid import UUID

from wagedial.identity.verifier import IdentityProvider, IdentityRefusedError, IdentityServices
from wagedial.stores.verifier import (
    PurchaseEnvironment,
    PurchaseRefusedError,
    PurchaseVerifiers,
    Store,
    VerifiedPurchase,
)


class FakeIdentityVerifier:
    """Accepts the identity token "test-login:<subject>" for either provider."""

    async def verify_identity_token(
        self, provider: IdentityProvider, identity_token: str, nonce: str | None
    ) -> str:
        prefix, _, subject = identity_token.partition(":")
        if prefix != "test-login" or not subject:
            raise IdentityRefusedError("identity_token is not a test login")
        return subject


class FakeAppleTokenClient:
    async def exchange_authorization_code(self, authorization_code: str) -> str:
        return "fake-apple-refresh-token"

    async def revoke_refresh_token(self, encrypted_refresh_token: str) -> None:
        """Succeed: a fake token grants nothing to revoke."""


class FakePurchaseVerifier:
    """Accepts the purchase ID "test-purchase:<decision_id>:<random>"."""

    async def verify_purchase(self, purchase_id: str, decision_id: UUID) -> VerifiedPurchase:
        prefix = f"test-purchase:{decision_id}:"
        if not purchase_id.startswith(prefix) or purchase_id == prefix:
            raise PurchaseRefusedError("purchase_id is not a test purchase for decision_id")
        return VerifiedPurchase(purchase_id, decision_id, PurchaseEnvironment.SANDBOX)


FAKE_IDENTITY_SERVICES = IdentityServices(FakeIdentityVerifier(), FakeAppleTokenClient())
FAKE_PURCHASE_VERIFIERS: PurchaseVerifiers = {store: FakePurchaseVerifier() for store in Store}
