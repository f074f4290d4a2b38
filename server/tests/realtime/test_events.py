import asyncio
from unittest.mock import AsyncMock

import pytest
from socketio import AsyncServer
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from tests.support.database import count_rows, wait_for_lock_waiters
from tests.support.members import get_error, sign_in
from tests.support.twins import (
    MATCH_ENDINGS,
    QUESTION_ID,
    QUESTIONS,
    end_match,
    open_room,
    opt_in,
    send_template,
)
from wagedial.matches.models import Match
from wagedial.messages.models import TwinMessage


async def test_waiting_member_is_told_of_a_new_match(member, connect_socket):
    await opt_in(member)
    socket = await connect_socket(member)

    hub = await opt_in(await sign_in(member.client))

    assert await socket.collect_events() == [
        ("match:update", {"matchId": hub["match"]["id"], "state": "pending"})
    ]


async def test_second_wave_announces_the_active_match(pending_pair, connect_socket):
    await pending_pair.first.post("/twin/wave")
    socket = await connect_socket(pending_pair.first)

    await pending_pair.second.post("/twin/wave")

    assert await socket.wait_for_payloads("match:update") == [
        {"matchId": pending_pair.match_id, "state": "active"}
    ]


async def test_message_sent_on_the_socket_is_acknowledged_and_delivered(pair, connect_socket):
    sender, recipient = await connect_socket(pair.first), await connect_socket(pair.second)

    ack = await sender.send_template(QUESTION_ID)

    assert ack["ok"] is True
    assert await recipient.collect_events() == [
        ("message:new", {**ack["message"], "sender": "twin"})
    ]


async def test_message_sent_over_http_reaches_another_device_of_the_sender(pair, connect_socket):
    other_device = await connect_socket(await sign_in(pair.first.client, pair.first.subject))

    response = await send_template(pair.first, QUESTION_ID)

    assert await other_device.collect_events() == [("message:new", response.json())]


async def test_guest_is_told_when_the_room_opens_and_closes(pair, connect_socket):
    socket = await connect_socket(pair.second)

    room = await open_room(pair.first)
    await pair.first.post(f"/room/{room['id']}/close")

    assert await socket.collect_events() == [
        ("room:state", {"roomId": room["id"], "matchId": pair.match_id, "state": "open"}),
        ("room:state", {"roomId": room["id"], "matchId": pair.match_id, "state": "closed"}),
    ]


async def test_failed_commit_emits_nothing(pair, connect_socket, monkeypatch):
    socket = await connect_socket(pair.second)
    monkeypatch.setattr(AsyncSession, "commit", AsyncMock(side_effect=ConnectionResetError))

    response = await send_template(pair.first, QUESTION_ID)

    assert response.status_code == 503
    assert await socket.collect_events() == []


async def test_message_is_acknowledged_while_its_events_are_blocked(pair, monkeypatch):
    unblocked = asyncio.Event()
    monkeypatch.setattr(AsyncServer, "emit", lambda *_args, **_kwargs: unblocked.wait())

    response = await send_template(pair.first, QUESTION_ID)
    unblocked.set()

    assert response.status_code == 201


@pytest.mark.parametrize("ending", MATCH_ENDINGS)
async def test_event_of_an_ended_match_does_not_say_why(pair, connect_socket, ending):
    socket = await connect_socket(pair.second)

    await end_match(pair, ending)

    assert await socket.collect_events() == [
        ("match:update", {"matchId": pair.match_id, "state": "ended"})
    ]


@pytest.mark.parametrize("ending", MATCH_ENDINGS)
async def test_messages_in_flight_when_the_match_ends_are_neither_stored_nor_delivered(
    pair, connect_socket, engine, db_session, ending
):
    socket = await connect_socket(pair.second)
    # Holding the match row queues the ending, then two sends that have seen an active match.
    async with engine.begin() as connection:
        await connection.execute(select(Match.id).with_for_update())
        ending_request = asyncio.create_task(end_match(pair, ending))
        await wait_for_lock_waiters(db_session, 1)
        http_send = asyncio.create_task(send_template(pair.second, QUESTIONS[0].id))
        socket_send = asyncio.create_task(socket.send_template(QUESTIONS[1].id))
        await wait_for_lock_waiters(db_session, 3)
    await ending_request

    assert get_error(await http_send) == (403, "no_match")
    assert await socket_send == {"error": "no_match"}
    assert await count_rows(db_session, TwinMessage, TwinMessage.kind == "question") == 0
    assert [name for name, _ in await socket.collect_events()] == ["match:update"]
