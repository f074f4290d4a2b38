"""The application with stand-in verifiers, public secrets and CORS for the browser preview."""

from pydantic import SecretStr
from starlette.middleware.cors import CORSMiddleware
from starlette.types import ASGIApp

from dev.stand_ins import FAKE_IDENTITY_SERVICES, FAKE_PURCHASE_VERIFIERS
from wagedial.app import create_app
from wagedial.burst_limits import BurstLimits
from wagedial.settings import DatabaseUrl, Settings

# End-to-end tests and benchmarks send every account's requests from one address.
DEV_BURST_LIMITS = BurstLimits(per_address=1_000_000, per_account=1_000_000)


class DevSettings(Settings):
    # Without a host or user, asyncpg connects to the local server with the OS user's role.
    database_url: DatabaseUrl = "postgresql:///wagedial_dev"
    session_secret: SecretStr = SecretStr("development-only-session-token-secret")
    identity_hash_secret: SecretStr = SecretStr("development-only-identity-hash-secret")
    # Every interface, so that a phone on the same network can connect.
    host: str = "0.0.0.0"
    port: int = 8000


def create_dev_app() -> ASGIApp:
    app = create_app(
        DevSettings(), FAKE_IDENTITY_SERVICES, FAKE_PURCHASE_VERIFIERS, DEV_BURST_LIMITS
    )
    return CORSMiddleware(app, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"])
