from datetime import timedelta
from unittest.mock import ANY

import pytest
from sqlalchemy import select

from tests.support.database import backdate_rows, count_rows
from tests.support.members import get_error, sign_in
from tests.support.twins import end_match, get_match, list_matches, opt_in
from wagedial.matches.models import Match
from wagedial.safety.models import Report


async def report_twin(pair, reason="spam"):
    return await pair.first.post("/report", {"matchId": pair.match_id, "reason": reason})


async def expire_rematch_delay(db_session):
    await backdate_rows(db_session, Match.ended_at, timedelta(days=365))


async def test_blocked_pair_is_not_matched_again_from_either_side(pair, db_session):
    await end_match(pair, "block")
    await expire_rematch_delay(db_session)

    assert (await get_match(pair.first), await get_match(pair.second)) == (None, None)


@pytest.mark.parametrize("deleting_member", ["first", "second"], ids=["blocker", "blocked"])
async def test_block_survives_deleting_and_recreating_an_account(client, pair, deleting_member):
    await end_match(pair, "block")
    deleted_member = getattr(pair, deleting_member)
    await deleted_member.delete("/account")

    hub = await opt_in(await sign_in(client, deleted_member.subject))

    assert hub["match"] is None


async def test_blocked_member_can_match_somebody_else(pair, member):
    await opt_in(member)

    await end_match(pair, "block")

    assert await get_match(pair.second) is not None


async def test_block_works_on_an_ended_match(pair, db_session):
    await end_match(pair, "leave")

    await end_match(pair, "block")
    await expire_rematch_delay(db_session)

    assert await get_match(pair.second) is None


async def test_block_of_an_ended_match_keeps_a_newer_match_with_somebody_else(pair, member):
    await opt_in(member)
    await end_match(pair, "leave")
    newer_match = await get_match(pair.first)

    await end_match(pair, "block")

    assert (await get_match(pair.first))["id"] == newer_match["id"]


async def test_block_of_an_ended_match_ends_a_newer_match_of_the_same_pair(pair, db_session):
    await end_match(pair, "leave")
    await expire_rematch_delay(db_session)
    assert await get_match(pair.first) is not None

    await end_match(pair, "block")

    assert await get_match(pair.first) is None


async def test_report_does_not_end_the_match(pair):
    await report_twin(pair)

    assert (await get_match(pair.first))["state"] == "active"


async def test_report_works_on_an_ended_match(pair, db_session):
    await end_match(pair)

    await report_twin(pair, "seems_under_18")

    assert await db_session.scalar(select(Report.reason)) == "seems_under_18"


async def test_repeated_report_is_stored_once(pair, db_session):
    responses = [await report_twin(pair) for _ in range(2)]

    assert [response.status_code for response in responses] == [204, 204]
    assert await count_rows(db_session, Report) == 1


async def test_free_text_is_not_a_report_reason(pair):
    assert get_error(await report_twin(pair, "They were rude")) == (422, "invalid_request")


async def test_report_outlives_both_accounts_without_naming_the_reporter(pair, db_session):
    await report_twin(pair)

    await pair.first.delete("/account")
    await pair.second.delete("/account")

    assert list(await db_session.scalars(select(Report.reporter_id))) == [None]


async def test_recent_matches_show_own_block_and_report(pair):
    await report_twin(pair)
    await end_match(pair, "block")

    [match] = await list_matches(pair.first)

    assert (match["blockedByYou"], match["reportedByYou"]) == (True, True)


async def test_recent_matches_do_not_reveal_being_blocked_or_reported(pair):
    await report_twin(pair)
    await end_match(pair, "block")

    assert await list_matches(pair.second) == [
        {
            "id": pair.match_id,
            "state": "ended",
            "createdAt": ANY,
            "endedAt": ANY,
            "blockedByYou": False,
            "reportedByYou": False,
        }
    ]
