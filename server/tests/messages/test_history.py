import pytest

from tests.support.members import get_error
from tests.support.twins import (
    MATCH_ENDINGS,
    PROMPT_ID,
    QUESTIONS,
    end_match,
    get_thread,
    open_room,
    send_template,
)


def get_template_ids(messages):
    return [message["templateId"] for message in messages]


async def test_thread_is_newest_first_and_relative_to_the_reader(pair):
    thread = await get_thread(pair.first, pair.match_id)

    assert [message["sender"] for message in thread["messages"]] == ["twin", "you"]


async def test_pages_do_not_overlap_when_a_message_arrives_between_them(pair):
    for question in QUESTIONS[:2]:
        await send_template(pair.first, question.id)

    first_page = await get_thread(pair.second, pair.match_id, limit=2)
    await send_template(pair.first, QUESTIONS[2].id)
    last_page = await get_thread(
        pair.second, pair.match_id, limit=2, before=first_page["nextBefore"]
    )

    assert get_template_ids(first_page["messages"]) == [QUESTIONS[1].id, QUESTIONS[0].id]
    assert get_template_ids(last_page["messages"]) == ["wave", "wave"]
    assert last_page["nextBefore"] is None


async def test_unanswered_questions_include_those_beyond_the_page(pair):
    await send_template(pair.first, QUESTIONS[0].id)
    await send_template(pair.first, QUESTIONS[1].id)
    await send_template(pair.second, QUESTIONS[1].replies[0].id)

    page = await get_thread(pair.second, pair.match_id, limit=1)

    assert get_template_ids(page["unansweredQuestions"]) == [QUESTIONS[0].id]


async def test_thread_omits_room_messages(pair):
    await open_room(pair.first)
    await send_template(pair.first, PROMPT_ID)

    page = await get_thread(pair.second, pair.match_id)

    assert get_template_ids(page["messages"] + page["unansweredQuestions"]) == ["wave", "wave"]


@pytest.mark.parametrize("ending", MATCH_ENDINGS)
async def test_thread_of_an_ended_match_is_not_found(pair, ending):
    await end_match(pair, ending)

    response = await pair.second.get("/twin/messages", matchId=pair.match_id)

    assert get_error(response) == (404, "match_not_found")


@pytest.mark.parametrize("params", [{"limit": 0}, {"limit": 101}, {"before": 2**63}])
async def test_page_parameter_out_of_range_is_refused(pair, params):
    response = await pair.first.get("/twin/messages", matchId=pair.match_id, **params)

    assert get_error(response) == (422, "invalid_request")
