import asyncio
from collections import Counter
from datetime import UTC, datetime, timedelta

from tests.support.database import backdate_rows, count_rows
from tests.support.members import get_error
from tests.support.twins import (
    QUESTION_ID,
    QUESTIONS,
    end_match,
    get_hub,
    get_match,
    opt_in,
    send_template,
)
from wagedial.messages.models import QuotaUsage, TwinMessage


async def exhaust_waves(member):
    for _ in range(3):
        await member.post("/twin/wave")


async def exhaust_questions(member):
    for question in QUESTIONS[:10]:
        (await send_template(member, question.id)).raise_for_status()


async def test_fourth_wave_of_the_day_is_refused(pending_pair):
    responses = [await pending_pair.first.post("/twin/wave") for _ in range(4)]

    assert list(map(get_error, responses)) == [(201, None)] * 3 + [(429, "limit")]


async def test_20_simultaneous_waves_over_http_and_the_socket_store_3(
    pending_pair, connect_socket, db_session
):
    socket = await connect_socket(pending_pair.first)

    responses, acks = await asyncio.gather(
        asyncio.gather(*(pending_pair.first.post("/twin/wave") for _ in range(10))),
        asyncio.gather(*(socket.send_template("wave") for _ in range(10))),
    )

    error_codes = [response.json().get("errorCode") for response in responses]
    error_codes += [ack.get("error") for ack in acks]
    assert Counter(error_codes) == {None: 3, "limit": 17}
    assert await count_rows(db_session, TwinMessage) == 3


async def test_newly_started_server_keeps_the_wave_quota(pair, start_server):
    await exhaust_waves(pair.first)

    pair.first.client = await start_server()

    assert get_error(await pair.first.post("/twin/wave")) == (429, "limit")


async def test_wave_quota_continues_in_a_new_match_after_the_twin_is_deleted(pair, member):
    await exhaust_waves(pair.second)
    await end_match(pair, "deletion")
    await opt_in(member)

    assert get_error(await pair.second.post("/twin/wave")) == (429, "limit")


async def test_quota_resets_on_the_next_utc_day(pair, db_session):
    await exhaust_waves(pair.first)

    await backdate_rows(db_session, QuotaUsage.utc_date, timedelta(days=1))

    assert (await pair.first.post("/twin/wave")).status_code == 201


async def test_hub_shows_the_remaining_waves_and_the_next_utc_midnight(pair):
    tomorrow = datetime.now(UTC).date() + timedelta(days=1)

    hub = await get_hub(pair.first)

    assert hub["waveQuota"] == {"limit": 3, "remaining": 2, "resetsAt": f"{tomorrow}T00:00:00Z"}


async def test_11th_of_simultaneous_questions_is_refused(pair):
    responses = await asyncio.gather(
        *(send_template(pair.first, question.id) for question in QUESTIONS[:11])
    )

    assert sorted(map(get_error, responses)) == [(201, None)] * 10 + [(429, "limit")]


async def test_each_member_has_their_own_question_quota(pair):
    await exhaust_questions(pair.first)

    assert (await send_template(pair.second, QUESTIONS[10].id)).status_code == 201


async def test_reply_needs_no_question_quota(pair):
    await exhaust_questions(pair.first)
    await send_template(pair.second, QUESTIONS[10].id)

    assert (await send_template(pair.first, QUESTIONS[10].replies[0].id)).status_code == 201


async def test_new_match_has_a_new_question_quota(pair, member):
    await exhaust_questions(pair.second)
    await end_match(pair, "withdrawal")
    await opt_in(member)

    assert (await get_match(pair.second))["questionQuota"]["remaining"] == 10


async def test_refused_question_uses_no_quota(pair):
    for _ in range(2):
        await send_template(pair.first, QUESTION_ID)

    assert (await get_match(pair.first))["questionQuota"]["remaining"] == 9
