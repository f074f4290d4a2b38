import httpx
import jwt

from wagedial.identity.apple_tokens import APPLE_ID_URL, HttpAppleTokenClient
from wagedial.identity.jwks_verifier import JwksIdentityVerifier, ProviderConfig
from wagedial.identity.settings import IdentitySettings
from wagedial.identity.verifier import IdentityProvider, IdentityServices

APPLE_JWKS_URL = f"{APPLE_ID_URL}/auth/keys"
GOOGLE_JWKS_URL = "https://www.googleapis.com/oauth2/v3/certs"
# A sign-in makes up to two provider requests within the app's 8 s timeout.
REQUEST_TIMEOUT_SECONDS = 3


def create_identity_services(
    settings: IdentitySettings, http_client: httpx.AsyncClient
) -> IdentityServices:
    """Create the production services. An unreadable key raises here, before any request."""
    apple_config = ProviderConfig(
        jwks_client=jwt.PyJWKClient(APPLE_JWKS_URL, timeout=REQUEST_TIMEOUT_SECONDS),
        issuers=[APPLE_ID_URL],
        audiences=[settings.apple_bundle_id],
        verifies_nonce=True,
    )
    google_config = ProviderConfig(
        jwks_client=jwt.PyJWKClient(GOOGLE_JWKS_URL, timeout=REQUEST_TIMEOUT_SECONDS),
        issuers=["https://accounts.google.com", "accounts.google.com"],
        audiences=[settings.google_web_client_id, settings.google_ios_client_id],
        # The app cannot set a Google nonce, and tokens issued on iOS contain a generated one.
        verifies_nonce=False,
    )
    return IdentityServices(
        verifier=JwksIdentityVerifier(
            {IdentityProvider.APPLE: apple_config, IdentityProvider.GOOGLE: google_config}
        ),
        apple_token_client=HttpAppleTokenClient(settings, http_client, REQUEST_TIMEOUT_SECONDS),
    )
