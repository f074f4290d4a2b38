"""What pair.second can still do after pair.first has deleted the account."""

from datetime import timedelta

import pytest
from sqlalchemy import select

from tests.support.database import backdate_rows, count_rows
from tests.support.members import get_error, sign_in
from tests.support.twins import (
    MATCH_ENDINGS,
    create_pending_pair,
    end_match,
    get_match,
    list_matches,
    open_room,
    opt_in,
)
from wagedial.accounts.models import Account
from wagedial.matches.models import Match, RetainedMatch
from wagedial.safety.models import Report


@pytest.fixture
async def recreated_twin(client, pair):
    await end_match(pair, "deletion")
    return await sign_in(client, pair.first.subject)


async def expire_rematch_delay(db_session):
    await backdate_rows(db_session, RetainedMatch.ended_at, timedelta(days=30))


async def create_ended_matches(client, match_count, ending):
    """Match the only waiting member with match_count new accounts, which each end the match."""
    for _ in range(match_count):
        twin = await sign_in(client)
        hub = await opt_in(twin)
        await MATCH_ENDINGS[ending](twin, hub["match"]["id"])


async def test_deletion_does_not_change_the_summary_of_an_ended_match(pair):
    await pair.second.post("/report", {"matchId": pair.match_id, "reason": "spam"})
    await pair.second.post("/twin/leave", {"matchId": pair.match_id})
    [initial_summary] = await list_matches(pair.second)

    await end_match(pair, "deletion")

    assert await list_matches(pair.second) == [initial_summary]


async def test_retained_match_is_listed_as_ended_after_a_newer_match(pair, recreated_twin, member):
    newer_match = (await opt_in(member))["match"]

    matches = await list_matches(pair.second)

    assert [(match["id"], match["state"]) for match in matches] == [
        (newer_match["id"], "pending"),
        (pair.match_id, "ended"),
    ]


@pytest.mark.parametrize("ending", MATCH_ENDINGS)
async def test_responses_do_not_reveal_why_the_match_ended(pair, ending):
    room = await open_room(pair.second)
    await end_match(pair, ending)

    responses = [
        await pair.second.get("/twin/messages", matchId=pair.match_id),
        await pair.second.get(f"/room/{room['id']}"),
        await pair.second.post(f"/room/{room['id']}/close"),
        await pair.second.post("/twin/leave", {"matchId": pair.match_id}),
        await pair.second.post("/report", {"matchId": pair.match_id, "reason": "spam"}),
        await pair.second.post("/block", {"matchId": pair.match_id}),
    ]

    assert [response.status_code for response in responses] == [404, 404, 404, 204, 204, 204]


async def test_report_names_the_identity_of_the_deleted_twin(pair, recreated_twin, db_session):
    await pair.second.post("/report", {"matchId": pair.match_id, "reason": "spam"})

    target_id = await db_session.scalar(
        select(Account.user_id).join(Report, Report.target_hash == Account.identity_hash)
    )

    assert str(target_id) == recreated_twin.user_id


async def test_block_applies_to_the_recreated_twin(pair, recreated_twin, db_session):
    await pair.second.post("/block", {"matchId": pair.match_id})
    await expire_rematch_delay(db_session)

    assert (await opt_in(recreated_twin))["match"] is None


async def test_block_ends_a_newer_match_with_the_recreated_twin(pair, recreated_twin, db_session):
    await expire_rematch_delay(db_session)
    assert (await opt_in(recreated_twin))["match"] is not None

    await pair.second.post("/block", {"matchId": pair.match_id})

    assert await get_match(pair.second) is None


async def test_only_the_owner_can_access_a_retained_match(pair, recreated_twin, member):
    responses = [
        await caller.post("/block", {"matchId": pair.match_id})
        for caller in (recreated_twin, member)
    ]

    assert [get_error(response) for response in responses] == [(404, "match_not_found")] * 2


@pytest.mark.parametrize(("age_days", "is_match_expected"), [(29, False), (30, True)])
@pytest.mark.parametrize("caller_name", ["owner", "recreated twin"])
async def test_rematch_delay_survives_the_deletion(
    pair, recreated_twin, db_session, caller_name, age_days, is_match_expected
):
    await opt_in(recreated_twin)
    await backdate_rows(db_session, RetainedMatch.ended_at, timedelta(days=age_days))

    match = await get_match(pair.second if caller_name == "owner" else recreated_twin)

    assert (match is not None) == is_match_expected


async def test_rematch_delay_survives_the_deletion_of_both_accounts(client, pair, recreated_twin):
    await pair.second.delete("/account")
    await opt_in(recreated_twin)

    hub = await opt_in(await sign_in(client, pair.second.subject))

    assert hub["match"] is None


async def test_recreated_owner_finds_no_matches(client, pair, recreated_twin):
    await pair.second.delete("/account")

    assert await list_matches(await sign_in(client, pair.second.subject)) == []


async def test_ownerless_row_is_deleted_after_the_delay(client, pair, recreated_twin, db_session):
    await pair.second.delete("/account")
    await expire_rematch_delay(db_session)

    await create_pending_pair(client)

    assert await count_rows(db_session, RetainedMatch) == 0


async def test_row_is_deleted_with_its_owner_after_the_delay(pair, recreated_twin, db_session):
    await expire_rematch_delay(db_session)

    await pair.second.delete("/account")

    assert await count_rows(db_session, RetainedMatch) == 0


@pytest.mark.parametrize(("newer_match_count", "expected_row_count"), [(19, 1), (20, 0)])
async def test_row_is_deleted_when_the_owner_no_longer_lists_it(
    client, pair, db_session, newer_match_count, expected_row_count
):
    await end_match(pair, "deletion")
    await expire_rematch_delay(db_session)

    await create_ended_matches(client, 10, "deletion")
    await create_ended_matches(client, newer_match_count - 10, "withdrawal")

    row_count = await count_rows(db_session, RetainedMatch, RetainedMatch.match_id == pair.match_id)
    assert row_count == expected_row_count


async def test_deletion_retains_no_unlisted_match_after_the_delay(client, pair, db_session):
    await end_match(pair, "withdrawal")
    await backdate_rows(db_session, Match.ended_at, timedelta(days=30))
    await create_ended_matches(client, 20, "withdrawal")

    await end_match(pair, "deletion")

    assert await count_rows(db_session, RetainedMatch) == 0
