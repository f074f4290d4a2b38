import asyncio
from unittest.mock import ANY

import pytest

from tests.support.members import get_error
from tests.support.twins import QUESTION_ID, QUESTIONS, REPLY_ID, get_match, send_template


async def test_question_awaits_a_reply(pair):
    response = await send_template(pair.first, QUESTION_ID)

    assert response.json() == {
        "id": ANY,
        "matchId": pair.match_id,
        "roomId": None,
        "kind": "question",
        "templateId": QUESTION_ID,
        "sender": "you",
        "awaitsReply": True,
        "replyToId": None,
        "sentAt": ANY,
    }


async def test_reply_from_the_served_catalogue_answers_its_question(pair):
    catalogue = (await pair.first.get("/twin/catalogue")).json()
    template = catalogue["topics"][-1]["questions"][-1]
    question = (await send_template(pair.first, template["id"])).json()

    reply = (await send_template(pair.second, template["replies"][-1]["id"])).json()

    assert (reply["kind"], reply["replyToId"]) == ("reply", question["id"])


async def test_hub_counts_only_questions_that_await_the_reply_of_the_member(pair):
    await send_template(pair.first, QUESTIONS[0].id)
    await send_template(pair.first, QUESTIONS[1].id)
    await send_template(pair.second, QUESTIONS[0].replies[0].id)
    await send_template(pair.second, QUESTIONS[2].id)

    assert (await get_match(pair.second))["unansweredCount"] == 1


async def test_message_without_a_match_is_refused(member):
    assert get_error(await member.post("/twin/wave")) == (403, "no_match")


@pytest.mark.parametrize("template_id", ["raise.unknown", "Call me on 555 0100", "a\0b"])
async def test_unknown_template_is_refused(pair, template_id):
    assert get_error(await send_template(pair.first, template_id)) == (422, "unknown_template")


async def test_free_text_beside_a_template_is_refused(pair):
    response = await pair.first.post("/twin/message", {"templateId": QUESTION_ID, "text": "Hello"})

    assert get_error(response) == (422, "invalid_request")


async def test_reply_to_own_question_is_refused(pair):
    await send_template(pair.first, QUESTION_ID)

    assert get_error(await send_template(pair.first, REPLY_ID)) == (409, "no_question_to_answer")


async def test_reply_of_another_question_is_refused(pair):
    await send_template(pair.first, QUESTIONS[0].id)

    response = await send_template(pair.second, QUESTIONS[1].replies[0].id)

    assert get_error(response) == (409, "no_question_to_answer")


async def test_question_takes_one_of_several_simultaneous_replies(pair):
    await send_template(pair.first, QUESTION_ID)

    responses = await asyncio.gather(*(send_template(pair.second, REPLY_ID) for _ in range(5)))

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409, 409]


async def test_neither_member_can_repeat_an_unanswered_question(pair):
    await send_template(pair.first, QUESTION_ID)

    for member in (pair.first, pair.second):
        assert get_error(await send_template(member, QUESTION_ID)) == (409, "question_repeated")


async def test_answered_question_can_be_asked_again(pair):
    await send_template(pair.first, QUESTION_ID)
    await send_template(pair.second, REPLY_ID)

    assert (await send_template(pair.second, QUESTION_ID)).status_code == 201


async def test_only_the_first_comparison_posts_a_journey_card(pair):
    first_card = (await pair.first.post("/twin/journey")).json()

    second_card = (await pair.second.post("/twin/journey")).json()

    assert (second_card["kind"], second_card["id"]) == ("journey", first_card["id"])


async def test_hub_shows_that_the_twin_compared_journeys(pair):
    await pair.first.post("/twin/journey")

    assert (await get_match(pair.second))["journeysCompared"] is True
