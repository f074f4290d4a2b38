import time

import pytest

from tests.support.members import build_sign_in_body, get_error, sign_in
from wagedial.burst_limits import BurstLimits


@pytest.fixture
async def limited_client(start_server):
    return await start_server(burst_limits=BurstLimits(per_address=2, per_account=2))


@pytest.mark.parametrize(
    ("path", "body"),
    [
        ("/auth/session", build_sign_in_body(identityToken="invalid")),
        ("/auth/refresh", {"refreshToken": "invalid"}),
    ],
)
async def test_route_without_a_session_is_limited_by_address(limited_client, path, body):
    responses = [await limited_client.post(path, json=body) for _ in range(3)]

    assert [response.status_code for response in responses] == [401, 401, 429]
    assert get_error(responses[-1]) == (429, "burst_limit")


async def test_authenticated_routes_share_one_limit(limited_client):
    member = await sign_in(limited_client)
    await member.get("/account")
    await member.get("/purchases")

    assert get_error(await member.get("/account")) == (429, "burst_limit")


async def test_account_limit_does_not_affect_another_account(limited_client):
    limited_member = await sign_in(limited_client)
    other_member = await sign_in(limited_client)
    for _ in range(3):
        await limited_member.get("/account")

    assert (await other_member.get("/account")).status_code == 200


async def test_account_limit_resets_after_a_minute(limited_client, monkeypatch):
    member = await sign_in(limited_client)
    for _ in range(3):
        await member.get("/account")

    monkeypatch.setattr("wagedial.burst_limits.monotonic", lambda: time.monotonic() + 60)

    assert (await member.get("/account")).status_code == 200
