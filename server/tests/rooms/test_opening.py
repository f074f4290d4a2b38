import asyncio
from uuid import uuid4

import pytest

from tests.support.database import count_rows
from tests.support.members import buy_kit, get_error
from tests.support.twins import end_match, get_match, open_room, opt_in
from wagedial.rooms.models import Room, RoomState


async def request_room(member, kit_id):
    return await member.post("/room", {"kitId": kit_id})


async def is_room_used(member):
    [purchase] = (await member.get("/purchases")).json()["purchases"]
    return purchase["roomUsed"]


async def test_purchase_list_names_the_closed_room_of_a_kit(pair):
    room = await open_room(pair.first)
    await pair.second.post(f"/room/{room['id']}/close")

    [purchase] = (await pair.first.get("/purchases")).json()["purchases"]

    assert purchase["roomId"] == room["id"]


async def test_buyer_opens_a_room_with_six_prompts(pair):
    room = await open_room(pair.first)

    assert (room["state"], room["role"], len(room["promptIds"])) == ("open", "buyer", 6)


async def test_opening_a_room_uses_the_kit(pair):
    await open_room(pair.first)

    assert await is_room_used(pair.first) is True


async def test_guest_finds_the_room_in_the_hub(pair):
    room = await open_room(pair.first)

    match = await get_match(pair.second)

    assert match["openRoom"] == {
        "id": room["id"],
        "role": "guest",
        "kitId": None,
        "unansweredCount": 0,
    }


async def test_20_simultaneous_requests_give_one_room(pair, db_session):
    kit_id = (await buy_kit(pair.first))["kitId"]

    responses = await asyncio.gather(*(request_room(pair.first, kit_id) for _ in range(20)))

    assert len({response.json()["id"] for response in responses}) == 1
    assert await count_rows(db_session, Room) == 1


@pytest.mark.parametrize("closing_member", ["first", "second"])
async def test_either_member_can_close_the_room(pair, closing_member):
    room = await open_room(pair.first)

    response = await getattr(pair, closing_member).post(f"/room/{room['id']}/close")

    assert response.json()["state"] == "closed"


async def test_second_room_for_a_kit_is_refused(pair):
    room = await open_room(pair.first)
    await pair.first.post(f"/room/{room['id']}/close")

    assert get_error(await request_room(pair.first, room["kitId"])) == (403, "room_already_used")


async def test_kit_stays_used_after_the_guest_deletes_their_account(pair, member):
    room = await open_room(pair.second)
    await end_match(pair, "deletion")
    await opt_in(member)
    await member.post("/twin/wave")
    await pair.second.post("/twin/wave")

    assert get_error(await request_room(pair.second, room["kitId"])) == (403, "room_already_used")


async def test_repeated_close_does_not_close_a_newer_room(pair):
    closed_room = await open_room(pair.first)
    await pair.first.post(f"/room/{closed_room['id']}/close")
    newer_room = await open_room(pair.second)

    await pair.first.post(f"/room/{closed_room['id']}/close")

    assert (await get_match(pair.first))["openRoom"]["id"] == newer_room["id"]


async def test_room_closes_with_the_match(pair, db_session):
    await open_room(pair.first)

    await end_match(pair)

    assert await count_rows(db_session, Room, Room.state == RoomState.CLOSED) == 1


async def test_request_without_a_match_does_not_use_the_kit(member):
    response = await request_room(member, (await buy_kit(member))["kitId"])

    assert get_error(response) == (403, "no_match")
    assert await is_room_used(member) is False


async def test_request_in_a_pending_match_does_not_use_the_kit(pending_pair):
    buyer = pending_pair.first

    response = await request_room(buyer, (await buy_kit(buyer))["kitId"])

    assert get_error(response) == (403, "match_not_active")
    assert await is_room_used(buyer) is False


async def test_request_while_another_room_is_open_does_not_use_the_kit(pair):
    await open_room(pair.first)

    response = await request_room(pair.second, (await buy_kit(pair.second))["kitId"])

    assert get_error(response) == (403, "room_already_open")
    assert await is_room_used(pair.second) is False


async def test_unknown_kit_is_refused(pair):
    assert get_error(await request_room(pair.first, str(uuid4()))) == (403, "kit_not_found")


async def test_kit_of_the_twin_is_refused(pair):
    response = await request_room(pair.second, (await buy_kit(pair.first))["kitId"])

    assert get_error(response) == (403, "kit_not_found")
