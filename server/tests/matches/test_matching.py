import asyncio
import random
from datetime import timedelta
from uuid import UUID

import pytest
from sqlalchemy import insert, select, update
from sqlalchemy.exc import IntegrityError

from tests.support.database import backdate_rows, count_rows
from tests.support.members import buy_kit, sign_in
from tests.support.twins import create_pending_pair, end_match, get_match, opt_in
from wagedial.accounts.journey_band import CareerStage
from wagedial.accounts.models import Account
from wagedial.clock import get_current_time
from wagedial.matches.models import Match, MatchMember


async def add_waiting_member(client, db_session, income_band=6, career_stage="mid", waited_hours=1):
    """Queue an account without running matching, so that compatible accounts can wait together."""
    member = await sign_in(client)
    await db_session.execute(
        update(Account)
        .where(Account.user_id == UUID(member.user_id))
        .values(
            twin_opt_in=True,
            income_band=income_band,
            region="Asia",
            career_stage=career_stage,
            waiting_since=get_current_time() - timedelta(hours=waited_hours),
        )
    )
    return member


@pytest.mark.parametrize(
    ("income_band", "is_matched"), [(3, False), (4, True), (8, True), (9, False)]
)
async def test_twins_are_at_most_two_income_bands_apart(member, income_band, is_matched):
    await opt_in(member, income_band=6)

    hub = await opt_in(await sign_in(member.client), income_band=income_band)

    assert (hub["match"] is not None) == is_matched


@pytest.mark.parametrize(
    ("preferred", "other"),
    [
        pytest.param((7, "lead", 1), (4, "mid", 9), id="closest band before same stage"),
        pytest.param((7, "mid", 1), (5, "lead", 9), id="same stage before longest wait"),
        pytest.param((7, "early", 9), (5, "lead", 1), id="longest wait across bands"),
        pytest.param((6, "mid", 9), (6, "mid", 1), id="longest wait within a band"),
    ],
)
async def test_candidate_order(client, db_session, member, preferred, other):
    await add_waiting_member(client, db_session, *other)
    preferred_member = await add_waiting_member(client, db_session, *preferred)

    await opt_in(member, income_band=6, career_stage="mid")

    assert await get_match(preferred_member) is not None


@pytest.mark.parametrize("seed", range(5))
async def test_choice_from_a_random_queue_equals_a_full_sort(client, db_session, member, seed):
    generator = random.Random(seed)
    members_by_rank = {}
    for waited_hours in generator.sample(range(1, 100), 20):
        band, stage = generator.randint(1, 10), generator.choice(list(CareerStage))
        rank = (abs(band - 6), stage != "mid", -waited_hours)
        members_by_rank[rank] = await add_waiting_member(
            client, db_session, band, stage, waited_hours
        )

    await opt_in(member, income_band=6, career_stage="mid")

    assert await get_match(members_by_rank[min(members_by_rank)]) is not None


async def test_purchase_gives_no_priority(client, db_session, member):
    await buy_kit(await add_waiting_member(client, db_session, waited_hours=1))
    member_without_kit = await add_waiting_member(client, db_session, waited_hours=2)

    await opt_in(member)

    assert await get_match(member_without_kit) is not None


@pytest.mark.parametrize(("inactive_days", "is_matched"), [(13, True), (14, False)])
async def test_candidate_was_active_in_the_last_14_days(
    member, db_session, inactive_days, is_matched
):
    await opt_in(member)
    await backdate_rows(db_session, Account.last_active_at, timedelta(days=inactive_days))

    hub = await opt_in(await sign_in(member.client))

    assert (hub["match"] is not None) == is_matched


async def test_inactive_member_is_a_candidate_again_after_opening_the_hub(member, db_session):
    await opt_in(member, income_band=6)
    await backdate_rows(db_session, Account.last_active_at, timedelta(days=20))
    await opt_in(await sign_in(member.client), income_band=1)
    await member.post("/auth/refresh", {"refreshToken": member.refresh_token})
    await get_match(member)

    hub = await opt_in(await sign_in(member.client), income_band=6)

    assert hub["match"] is not None


async def test_opening_the_hub_matches_a_waiting_member(client, db_session):
    await add_waiting_member(client, db_session)
    waiting_member = await add_waiting_member(client, db_session)

    assert (await get_match(waiting_member))["state"] == "pending"


@pytest.mark.parametrize(("elapsed_days", "is_matched"), [(29, False), (30, True)])
async def test_pair_is_not_matched_again_for_30_days(pair, db_session, elapsed_days, is_matched):
    await end_match(pair)
    await backdate_rows(db_session, Match.ended_at, timedelta(days=elapsed_days))

    assert (await get_match(pair.second) is not None) == is_matched


async def test_200_simultaneous_opt_ins_give_100_matches_with_nobody_in_two(client, db_session):
    members = [await sign_in(client) for _ in range(200)]

    await asyncio.gather(*(opt_in(member) for member in members))

    matched_user_ids = await db_session.scalars(select(MatchMember.user_id))
    assert await count_rows(db_session, Match) == 100
    assert sorted(map(str, matched_user_ids)) == sorted(member.user_id for member in members)


async def test_database_refuses_a_second_current_match(client, pair, db_session):
    other_pair = await create_pending_pair(client)
    second_membership = insert(MatchMember).values(
        match_id=UUID(other_pair.match_id), user_id=UUID(pair.first.user_id)
    )

    with pytest.raises(IntegrityError, match="uq_match_members_current"):
        await db_session.execute(second_membership)
