import httpx
import pytest

from tests.vendors.environment import set_vendor_environment
from wagedial.stores.factory import create_purchase_verifiers
from wagedial.stores.settings import StoreSettings


@pytest.fixture
def store_settings(monkeypatch, tmp_path):
    set_vendor_environment(monkeypatch, tmp_path)
    return StoreSettings()


@pytest.fixture
async def store_verifiers(store_settings, respx_mock):
    """The production verifiers. respx_mock fails any httpx request that has no mocked route."""
    async with httpx.AsyncClient() as http_client:
        yield create_purchase_verifiers(store_settings, http_client)
