import json
from dataclasses import replace

import pytest

from dev.app import DevSettings
from dev.server_process import SERVER_DIRECTORY
from tests.support.commands import run_module
from tests.support.members import build_purchase_body, build_sign_in_body, get_error
from tests.support.servers import open_http_client, serve_app
from tests.vendors.environment import set_vendor_environment
from wagedial.openapi import build_openapi_document
from wagedial.production import create_production_app

# The development secrets, so that a session from the shared test server is valid here too.
SECRETS = {
    "SESSION_SECRET": DevSettings().session_secret.get_secret_value(),
    "IDENTITY_HASH_SECRET": DevSettings().identity_hash_secret.get_secret_value(),
}


@pytest.fixture
async def production_client(database_url, monkeypatch, tmp_path, respx_mock):
    respx_mock.route(host="127.0.0.1").pass_through()
    set_vendor_environment(monkeypatch, tmp_path)
    for name, value in {"DATABASE_URL": database_url, "REDIS_URL": "", **SECRETS}.items():
        monkeypatch.setenv(name, value)
    async with serve_app(create_production_app()) as url, open_http_client(url) as http_client:
        yield http_client


def run_production_server(database_url, **environment):
    return run_module("wagedial", **{"DATABASE_URL": database_url, **SECRETS, **environment})


async def test_production_refuses_a_test_login(production_client):
    response = await production_client.post("/auth/session", json=build_sign_in_body())

    assert get_error(response) == (401, "identity_refused")


async def test_production_refuses_a_test_purchase(member, production_client):
    production_member = replace(member, client=production_client)

    response = await production_member.post("/purchases", build_purchase_body())

    assert get_error(response) == (403, "purchase_refused")


def test_production_does_not_start_without_a_secret(database_url):
    result = run_production_server(database_url, SESSION_SECRET="")

    assert (result.returncode, result.stderr) == (1, "SESSION_SECRET: Field required\n")


def test_production_refuses_a_short_secret_without_printing_it(database_url):
    result = run_production_server(database_url, SESSION_SECRET="hunter2")

    assert result.stderr.startswith("SESSION_SECRET: ")
    assert "hunter2" not in result.stderr


def test_production_does_not_start_several_workers_without_redis(database_url):
    result = run_production_server(database_url, WORKER_COUNT="2", REDIS_URL="")

    assert result.returncode == 1
    assert "REDIS_URL is required" in result.stderr


def test_dev_entry_reports_unreachable_postgresql_in_one_line(unreachable_database_url):
    result = run_module("dev", DATABASE_URL=unreachable_database_url)

    [line] = result.stderr.splitlines()
    assert "PostgreSQL is unreachable at postgresql://wagedial:***@127.0.0.1" in line


def test_committed_openapi_document_is_current():
    committed_document = json.loads((SERVER_DIRECTORY / "openapi.json").read_text())

    assert committed_document == build_openapi_document()
