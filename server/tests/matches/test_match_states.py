import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select

from tests.support.database import backdate_rows, count_rows
from tests.support.members import get_error, sign_in
from tests.support.twins import (
    MATCH_ENDINGS,
    PROMPT_ID,
    QUESTION_ID,
    end_match,
    get_hub,
    get_match,
    open_room,
    opt_in,
    send_template,
)
from wagedial.accounts.models import Account
from wagedial.matches.models import Match, MatchMember
from wagedial.messages.models import TwinMessage
from wagedial.rooms.models import Room


async def test_match_stays_pending_while_only_one_member_has_waved(pending_pair):
    for _ in range(2):
        await pending_pair.first.post("/twin/wave")

    match = await get_match(pending_pair.second)

    assert (match["state"], match["youWaved"], match["twinWaved"]) == ("pending", False, True)


async def test_simultaneous_waves_from_both_members_activate_the_match(pending_pair):
    await asyncio.gather(
        pending_pair.first.post("/twin/wave"), pending_pair.second.post("/twin/wave")
    )

    assert (await get_match(pending_pair.first))["state"] == "active"


async def test_pending_match_hides_the_journey_band_of_the_twin(pending_pair):
    assert (await get_match(pending_pair.first))["twinJourneyBand"] is None


async def test_active_match_shows_the_journey_band_of_the_twin(pair):
    await opt_in(pair.second, income_band=7, career_stage="senior", region="Oceania")

    match = await get_match(pair.first)

    assert match["twinJourneyBand"] == {
        "incomeBand": 7,
        "region": "Oceania",
        "careerStage": "senior",
    }


@pytest.mark.parametrize("template_id", ["journey", QUESTION_ID])
async def test_pending_match_allows_only_waves(pending_pair, template_id):
    response = await send_template(pending_pair.first, template_id)

    assert get_error(response) == (403, "match_not_active")


@pytest.mark.parametrize(("age_days", "expected_state"), [(6, "pending"), (7, "left")])
async def test_reading_the_hub_ends_a_pending_match_after_7_days(
    pending_pair, db_session, age_days, expected_state
):
    await backdate_rows(db_session, Match.created_at, timedelta(days=age_days))

    await get_hub(pending_pair.first)

    assert await db_session.scalar(select(Match.state)) == expected_state


async def test_active_match_does_not_expire(pair, db_session):
    await backdate_rows(db_session, Match.created_at, timedelta(days=90))

    assert (await get_match(pair.first))["state"] == "active"


async def test_wave_cannot_activate_an_expired_match(pending_pair, db_session):
    await pending_pair.first.post("/twin/wave")
    await backdate_rows(db_session, Match.created_at, timedelta(days=7))

    assert get_error(await pending_pair.second.post("/twin/wave")) == (403, "no_match")


async def test_matching_frees_the_members_of_an_expired_match(pending_pair, member, db_session):
    await backdate_rows(db_session, Match.created_at, timedelta(days=7))

    assert (await opt_in(member))["match"] is not None


@pytest.mark.parametrize("ending", MATCH_ENDINGS)
async def test_hub_of_the_twin_shows_that_the_match_ended(pair, ending):
    await end_match(pair, ending)

    hub = await get_hub(pair.second)

    assert (hub["optIn"], hub["match"]) == (True, None)
    assert hub["lastMatchEndedAt"] is not None


async def test_ended_notice_disappears_after_7_days(pair, db_session):
    await end_match(pair)
    await backdate_rows(db_session, Account.last_match_ended_at, timedelta(days=7))

    assert (await get_hub(pair.second))["lastMatchEndedAt"] is None


async def test_repeated_leave_does_not_end_a_newer_match(pair, member):
    await opt_in(member)
    await end_match(pair)
    newer_match = await get_match(pair.first)

    await end_match(pair)

    assert (await get_match(pair.first))["id"] == newer_match["id"]


@pytest.mark.parametrize("model", [Match, MatchMember, TwinMessage, Room])
async def test_account_deletion_leaves_no_row_of_its_matches(pair, db_session, model):
    await open_room(pair.first)
    await send_template(pair.first, PROMPT_ID)

    await end_match(pair, "deletion")

    assert await count_rows(db_session, model) == 0


async def test_sign_in_after_deletion_finds_no_matches(client, pair):
    await end_match(pair, "deletion")

    recreated_member = await sign_in(client, pair.first.subject)

    assert (await recreated_member.get("/twin/matches")).json() == {"matches": []}
