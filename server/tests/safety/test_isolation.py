"""What a third account can reach, and what each twin can learn about the other."""

import json

import pytest

from tests.support.members import buy_kit, get_error
from tests.support.twins import (
    PROMPT_ID,
    PROMPT_REPLY_ID,
    QUESTION_ID,
    REPLY_ID,
    create_active_pair,
    end_match,
    open_room,
    send_template,
)

FOREIGN_REQUESTS = {
    "read thread": lambda member, room: member.get("/twin/messages", matchId=room["matchId"]),
    "leave": lambda member, room: member.post("/twin/leave", {"matchId": room["matchId"]}),
    "block": lambda member, room: member.post("/block", {"matchId": room["matchId"]}),
    "report": lambda member, room: member.post(
        "/report", {"matchId": room["matchId"], "reason": "spam"}
    ),
    "open room": lambda member, room: member.post("/room", {"kitId": room["kitId"]}),
    "read room": lambda member, room: member.get(f"/room/{room['id']}"),
    "close room": lambda member, room: member.post(f"/room/{room['id']}/close"),
}


@pytest.fixture
async def buyer_room(pair):
    """An open room of pair.first, who has an unanswered question and an unanswered prompt."""
    room = await open_room(pair.first)
    await send_template(pair.first, QUESTION_ID)
    await send_template(pair.first, PROMPT_ID)
    return room


@pytest.fixture
async def third_member(client, pair):
    """A member of another active match."""
    return (await create_active_pair(client)).first


async def read_twin_state(member, room):
    responses = [
        await member.get("/twin/match"),
        await member.get("/twin/matches"),
        await member.get("/twin/messages", matchId=room["matchId"]),
        await member.get(f"/room/{room['id']}"),
    ]
    return [response.raise_for_status().json() for response in responses]


@pytest.mark.parametrize(
    ("request_name", "expected_error"),
    [
        ("read thread", (404, "match_not_found")),
        ("leave", (404, "match_not_found")),
        ("block", (404, "match_not_found")),
        ("report", (404, "match_not_found")),
        ("open room", (403, "kit_not_found")),
        ("read room", (404, "room_not_found")),
        ("close room", (404, "room_not_found")),
    ],
)
async def test_request_of_a_third_account_is_refused_and_changes_nothing(
    pair, buyer_room, third_member, request_name, expected_error
):
    initial_state = await read_twin_state(pair.first, buyer_room)

    response = await FOREIGN_REQUESTS[request_name](third_member, buyer_room)

    assert get_error(response) == expected_error
    assert await read_twin_state(pair.first, buyer_room) == initial_state


@pytest.mark.parametrize(
    ("template_id", "expected_error_code"),
    [(REPLY_ID, "no_question_to_answer"), (PROMPT_REPLY_ID, "room_not_open")],
)
async def test_third_account_cannot_reply(
    buyer_room, third_member, connect_socket, template_id, expected_error_code
):
    socket = await connect_socket(third_member)

    assert await socket.send_template(template_id) == {"error": expected_error_code}


async def test_event_cannot_name_a_match(pair, third_member, connect_socket):
    socket = await connect_socket(third_member)

    ack = await socket.send_payload({"templateId": "wave", "matchId": pair.match_id})

    assert ack == {"error": "invalid_request"}


async def test_server_event_emitted_by_a_client_is_not_relayed(pair, third_member, connect_socket):
    member_socket, third_socket = (
        await connect_socket(pair.first),
        await connect_socket(third_member),
    )

    await third_socket.client.emit("match:update", {"matchId": pair.match_id, "state": "ended"})
    await third_socket.collect_events()

    assert await member_socket.collect_events() == []


async def test_third_account_receives_no_event(pair, third_member, connect_socket):
    socket = await connect_socket(third_member)

    await send_template(pair.first, QUESTION_ID)
    await open_room(pair.first)
    await end_match(pair)

    assert await socket.collect_events() == []


@pytest.mark.parametrize(
    ("viewer_name", "twin_name"), [("first", "second"), ("second", "first")], ids=["buyer", "guest"]
)
async def test_nothing_sent_to_a_member_contains_an_id_of_the_twin(
    pair, connect_socket, viewer_name, twin_name
):
    viewer, twin = getattr(pair, viewer_name), getattr(pair, twin_name)
    socket = await connect_socket(viewer)
    await buy_kit(pair.second)
    room = await open_room(pair.first)
    [twin_purchase] = (await twin.get("/purchases")).json()["purchases"]
    [own_purchase] = (await viewer.get("/purchases")).json()["purchases"]

    received = [(await viewer.post("/room", {"kitId": own_purchase["kitId"]})).json()]
    for template_id in ("wave", "journey", QUESTION_ID, REPLY_ID, PROMPT_ID, PROMPT_REPLY_ID):
        await send_template(twin, template_id)
        received.append(await socket.send_template(template_id))
        received.append((await send_template(viewer, template_id)).json())
    received.append(await read_twin_state(viewer, room))
    received.append((await viewer.post(f"/room/{room['id']}/close")).json())
    await end_match(pair)
    received.append(await socket.collect_events())

    received_text = json.dumps(received)
    twin_ids = [twin.user_id, twin.subject, twin_purchase["kitId"], twin_purchase["decisionId"]]
    assert pair.match_id in received_text
    assert [twin_id for twin_id in twin_ids if twin_id in received_text] == []
