from uuid import uuid4

import pytest

from tests.support.database import hide_table
from tests.support.members import build_sign_in_body, get_error
from wagedial.serving import MAX_PAYLOAD_BYTES

JSON_HEADERS = {"Content-Type": "application/json"}


async def test_body_over_16_kb_is_refused(client):
    response = await client.post("/auth/session", json=build_sign_in_body("x" * MAX_PAYLOAD_BYTES))

    assert response.status_code == 413


async def test_chunked_body_over_16_kb_is_refused(client):
    async def generate_chunks():
        for _ in range(17):
            yield b" " * 1024

    response = await client.post("/auth/session", content=generate_chunks(), headers=JSON_HEADERS)

    assert response.status_code == 413


async def test_unknown_field_is_refused_by_name(member):
    response = await member.post("/purchases/check", {"decisionId": str(uuid4()), "income": 60000})

    assert get_error(response) == (422, "invalid_request")
    assert response.json()["message"] == "body.income: Extra inputs are not permitted"


@pytest.mark.parametrize(
    ("content", "expected_status"),
    [
        pytest.param(b"{", 422, id="truncated JSON"),
        pytest.param(b"[]", 422, id="array"),
        pytest.param(b'{"refreshToken": "\\ud800"}', 422, id="lone surrogate in a value"),
        pytest.param(b'{"\\ud800": 1}', 422, id="lone surrogate in a key"),
        pytest.param(b'{"refreshToken": "\xff"}', 400, id="invalid UTF-8"),
        pytest.param(b"[" * 16000, 400, id="deep nesting"),
    ],
)
async def test_malformed_body_is_an_invalid_request(client, content, expected_status):
    response = await client.post("/auth/refresh", content=content, headers=JSON_HEADERS)

    assert get_error(response) == (expected_status, "invalid_request")


async def test_unknown_path_has_an_error_code(client):
    assert get_error(await client.get("/members")) == (404, "invalid_request")


async def test_wrong_query_is_an_internal_error_and_not_an_outage(member, db_session):
    async with hide_table(db_session, "purchases"):
        response = await member.get("/purchases")

    assert get_error(response) == (500, "internal_error")
