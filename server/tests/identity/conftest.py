import httpx
import pytest

from tests.vendors.environment import set_vendor_environment
from wagedial.identity.factory import create_identity_services
from wagedial.identity.settings import IdentitySettings


@pytest.fixture
async def identity_services(monkeypatch, tmp_path, respx_mock):
    """The production services. respx_mock fails any httpx request that has no mocked route."""
    set_vendor_environment(monkeypatch, tmp_path)
    async with httpx.AsyncClient() as http_client:
        yield create_identity_services(IdentitySettings(), http_client)
