from unittest.mock import Mock

import jwt
import pytest

from tests.support.members import sign_in
from tests.support.sockets import get_handshake_refusal
from tests.support.tokens import reissue_session_token
from tests.support.twins import QUESTION_ID, send_template
from wagedial.burst_limits import BurstLimits


@pytest.mark.parametrize("auth", [None, "token", ["token"], {"token": 1}, {"token": "invalid"}])
async def test_handshake_without_a_valid_token_is_refused(server_url, auth):
    assert await get_handshake_refusal(server_url, auth) == "unauthorized"


async def test_handshake_with_an_expired_token_is_refused(server_url, member):
    token = reissue_session_token(member.session_token, lifetime_seconds=-1)

    assert await get_handshake_refusal(server_url, {"token": token}) == "session_expired"


async def test_handshake_after_sign_out_is_refused(server_url, member):
    await member.delete("/auth/session")

    assert (
        await get_handshake_refusal(server_url, {"token": member.session_token}) == "unauthorized"
    )


async def test_handshake_in_a_database_outage_is_not_unauthorized(
    member, start_server, unreachable_database_url
):
    client = await start_server(database_url=unreachable_database_url)

    refusal = await get_handshake_refusal(client.base_url, {"token": member.session_token})

    assert refusal == "database_unavailable"


async def test_event_is_refused_once_the_handshake_token_has_expired(
    pair, connect_socket, monkeypatch
):
    socket = await connect_socket(pair.first)
    monkeypatch.setattr(jwt, "decode", Mock(side_effect=jwt.ExpiredSignatureError))

    assert await socket.send_template(QUESTION_ID) == {"error": "session_expired"}


@pytest.mark.parametrize("path", ["/auth/session", "/account"], ids=["sign-out", "deletion"])
async def test_ending_the_session_disconnects_its_socket(member, connect_socket, path):
    socket = await connect_socket(member)

    await member.delete(path)

    assert await socket.wait_for_disconnect() == "server disconnect"


async def test_sign_out_keeps_the_socket_of_another_device(pair, connect_socket):
    other_device = await connect_socket(await sign_in(pair.first.client, pair.first.subject))

    await pair.first.delete("/auth/session")

    assert (await other_device.send_template(QUESTION_ID))["ok"] is True


async def test_sign_out_on_another_worker_stops_the_socket_in_both_directions(
    pair, start_server, connect_socket
):
    socket = await connect_socket(pair.first)
    pair.first.client = await start_server()

    await pair.first.delete("/auth/session")
    await send_template(pair.second, QUESTION_ID)

    assert await socket.send_template("wave") == {"error": "unauthorized"}
    assert socket.events == []


async def test_handshakes_events_and_http_requests_share_the_burst_limit(
    pair, start_server, connect_socket
):
    pair.first.client = await start_server(burst_limits=BurstLimits(per_account=3))
    socket = await connect_socket(pair.first)
    await pair.first.get("/account")

    acks = [await socket.send_template("wave") for _ in range(2)]

    assert [ack.get("error") for ack in acks] == [None, "burst_limit"]
