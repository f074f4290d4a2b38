import pytest

from tests.support.members import get_error
from tests.support.twins import PROMPT_ID, PROMPT_REPLY_ID, get_match, open_room, send_template


@pytest.fixture
async def buyer_room(pair):
    """An open room in which pair.first, the buyer, has sent PROMPT_ID."""
    buyer_room = await open_room(pair.first)
    (await send_template(pair.first, PROMPT_ID)).raise_for_status()
    return buyer_room


async def test_guest_replies_without_a_kit(pair, buyer_room):
    await send_template(pair.second, PROMPT_REPLY_ID)

    messages = (await pair.first.get(f"/room/{buyer_room['id']}")).json()["messages"]

    assert [(message["sender"], message["templateId"]) for message in messages] == [
        ("you", PROMPT_ID),
        ("twin", PROMPT_REPLY_ID),
    ]


async def test_hub_counts_a_prompt_for_the_room_and_not_the_thread(pair, buyer_room):
    match = await get_match(pair.second)

    assert (match["openRoom"]["unansweredCount"], match["unansweredCount"]) == (1, 0)


async def test_prompt_uses_no_question_quota(pair, buyer_room):
    assert (await get_match(pair.first))["questionQuota"]["remaining"] == 10


async def test_guest_cannot_send_a_prompt(pair, buyer_room):
    response = await send_template(pair.second, buyer_room["promptIds"][1])

    assert get_error(response) == (403, "not_room_buyer")


async def test_buyer_cannot_reply_to_a_prompt(pair, buyer_room):
    response = await send_template(pair.first, PROMPT_REPLY_ID)

    assert get_error(response) == (409, "no_question_to_answer")


async def test_answered_prompt_cannot_be_sent_again(pair, buyer_room):
    await send_template(pair.second, PROMPT_REPLY_ID)

    assert get_error(await send_template(pair.first, PROMPT_ID)) == (409, "question_repeated")


async def test_prompt_without_a_room_is_refused(pair):
    assert get_error(await send_template(pair.first, PROMPT_ID)) == (403, "room_not_open")


async def test_reply_in_a_closed_room_is_refused(pair, buyer_room):
    await pair.first.post(f"/room/{buyer_room['id']}/close")

    assert get_error(await send_template(pair.second, PROMPT_REPLY_ID)) == (403, "room_not_open")


async def test_reply_in_a_newer_room_cannot_answer_a_prompt_of_a_closed_room(pair, buyer_room):
    await pair.first.post(f"/room/{buyer_room['id']}/close")
    await open_room(pair.first)

    response = await send_template(pair.second, PROMPT_REPLY_ID)

    assert get_error(response) == (409, "no_question_to_answer")
