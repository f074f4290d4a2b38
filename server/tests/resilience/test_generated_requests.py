"""Valid and invalid requests, generated from the OpenAPI document, for every route."""

from pathlib import Path

import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error

from dev.server_process import ServerProcess
from tests.support.twins import QUESTION_ID, open_room

schema = schemathesis.openapi.from_path(Path(__file__).parents[2] / "openapi.json")


@pytest.fixture(scope="module")
async def base_url(database_url):
    """A server in its own process, because Schemathesis blocks the tests' event loop."""
    async with ServerProcess(database_url) as server:
        yield server.url


@pytest.fixture
async def existing_values(pair):
    """Field values that pass the server's lookups, which generated values almost never do."""
    room = await open_room(pair.first)
    return {
        "identityToken": "test-login:generated",
        "refreshToken": pair.first.refresh_token,
        "matchId": pair.match_id,
        "templateId": QUESTION_ID,
        "kitId": room["kitId"],
        "roomId": room["id"],
    }


def assert_no_server_error(case, base_url, headers=None):
    case.call_and_validate(base_url=base_url, headers=headers, checks=[not_a_server_error])


def replace_field_values(case, values):
    for fields in (case.path_parameters, case.query, case.body):
        if isinstance(fields, dict):
            fields.update({name: values[name] for name in fields.keys() & values.keys()})


@schema.parametrize()
@settings(max_examples=20, derandomize=True, deadline=None, suppress_health_check=list(HealthCheck))
def test_generated_request_gets_no_server_error(case, base_url, pair, existing_values):
    session_headers = {"Authorization": f"Bearer {pair.first.session_token}"}

    assert_no_server_error(case, base_url)
    assert_no_server_error(case, base_url, session_headers)
    replace_field_values(case, existing_values)
    assert_no_server_error(case, base_url, session_headers)
