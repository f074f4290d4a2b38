import httpx

from wagedial.stores.app_store import AppStoreVerifier
from wagedial.stores.google_play import GooglePlayVerifier
from wagedial.stores.settings import StoreSettings
from wagedial.stores.verifier import PurchaseVerifiers, Store


def create_purchase_verifiers(
    settings: StoreSettings, http_client: httpx.AsyncClient
) -> PurchaseVerifiers:
    """Create the production verifiers. An unreadable key raises here, before any request."""
    return {
        Store.APP_STORE: AppStoreVerifier(settings),
        Store.GOOGLE_PLAY: GooglePlayVerifier(settings, http_client),
    }
