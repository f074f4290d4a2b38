from pydantic import FilePath, PositiveFloat
from pydantic_settings import BaseSettings, SettingsConfigDict


class StoreSettings(BaseSettings):
    """Store configuration, read from environment variables of the same names."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    kit_product_id: str
    # Covers all requests of one verification, and must stay below the app's 8 s timeout.
    store_timeout_seconds: PositiveFloat = 6
    apple_bundle_id: str
    app_store_app_id: int
    app_store_issuer_id: str
    app_store_key_id: str
    app_store_key_file: FilePath
    app_store_root_certificate_file: FilePath
    google_play_package_name: str
    google_play_service_account_file: FilePath
