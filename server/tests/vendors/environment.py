"""Locally generated keys, and the Apple and Google settings that refer to them."""

import json

from cryptography.fernet import Fernet
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

from tests.vendors.certificates import CertificateChain

APP_ID = "com.example.wagedial"
KIT_PRODUCT_ID = "decision_kit"
APPLE_SIGN_IN_KEY = ec.generate_private_key(ec.SECP256R1())
APP_STORE_KEY = ec.generate_private_key(ec.SECP256R1())
APP_STORE_CHAIN = CertificateChain()
SERVICE_ACCOUNT_EMAIL = "verifier@example.com"
SERVICE_ACCOUNT_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)


def encode_private_key(private_key):
    return private_key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()).decode()


def set_vendor_environment(monkeypatch, key_directory):
    """Write the key files, and set each variable that IdentitySettings and StoreSettings need."""
    service_account = {
        "client_email": SERVICE_ACCOUNT_EMAIL,
        "private_key": encode_private_key(SERVICE_ACCOUNT_KEY),
    }
    (key_directory / "sign-in.p8").write_text(encode_private_key(APPLE_SIGN_IN_KEY))
    (key_directory / "app-store.p8").write_text(encode_private_key(APP_STORE_KEY))
    (key_directory / "root.cer").write_bytes(APP_STORE_CHAIN.root_certificate)
    (key_directory / "service-account.json").write_text(json.dumps(service_account))
    variables = {
        "APPLE_BUNDLE_ID": APP_ID,
        "APPLE_TEAM_ID": "team-id",
        "APPLE_SIGN_IN_KEY_ID": "sign-in-key-id",
        "APPLE_SIGN_IN_KEY_FILE": key_directory / "sign-in.p8",
        "APPLE_TOKEN_ENCRYPTION_KEY": Fernet.generate_key().decode(),
        "GOOGLE_WEB_CLIENT_ID": "web-client-id",
        "GOOGLE_IOS_CLIENT_ID": "ios-client-id",
        "KIT_PRODUCT_ID": KIT_PRODUCT_ID,
        "APP_STORE_APP_ID": 1234567890,
        "APP_STORE_ISSUER_ID": "issuer-id",
        "APP_STORE_KEY_ID": "app-store-key-id",
        "APP_STORE_KEY_FILE": key_directory / "app-store.p8",
        "APP_STORE_ROOT_CERTIFICATE_FILE": key_directory / "root.cer",
        "GOOGLE_PLAY_PACKAGE_NAME": APP_ID,
        "GOOGLE_PLAY_SERVICE_ACCOUNT_FILE": key_directory / "service-account.json",
    }
    for name, value in variables.items():
        monkeypatch.setenv(name, str(value))
