import pytest
from sqlalchemy import select

from tests.support.commands import run_module
from tests.support.members import buy_kit, get_error, sign_in
from tests.support.twins import build_opt_in_body, get_hub, get_match, opt_in
from wagedial.operator.__main__ import connect_and_execute, parse_arguments
from wagedial.safety.models import Report
from wagedial.settings import ConnectionSettings


@pytest.fixture
def run_operator(database_url):
    settings = ConnectionSettings(database_url=database_url, redis_url=None)
    return lambda *arguments: connect_and_execute(settings, parse_arguments(arguments))


@pytest.fixture
async def report_id(pair, db_session):
    """A report by pair.first about pair.second."""
    await pair.first.post("/report", {"matchId": pair.match_id, "reason": "seems_fake"})
    return str(await db_session.scalar(select(Report.id)))


async def test_command_lists_a_report(report_id, database_url):
    result = run_module("wagedial.operator", "reports", DATABASE_URL=database_url)

    [_header, row] = result.stdout.splitlines()
    listed_id, _date, _time, reason, _target, report_count, is_suspended = row.split()
    assert (listed_id, reason, report_count, is_suspended) == (report_id, "seems_fake", "1", "no")


async def test_suspension_ends_the_match(pair, report_id, run_operator):
    await run_operator("suspend", report_id)

    assert await get_match(pair.first) is None


async def test_hub_shows_the_suspension(pair, report_id, run_operator):
    await run_operator("suspend", report_id)

    hub = await get_hub(pair.second)

    assert (hub["suspended"], hub["eligible"], hub["optIn"]) == (True, False, False)


async def test_suspension_survives_deleting_and_recreating_the_account(
    client, pair, report_id, run_operator
):
    await run_operator("suspend", report_id)
    await pair.second.delete("/account")
    recreated_member = await sign_in(client, pair.second.subject)

    response = await recreated_member.put("/twin/optin", build_opt_in_body())

    assert get_error(response) == (403, "suspended")


async def test_deleted_account_can_be_suspended(client, pair, report_id, run_operator):
    await pair.second.delete("/account")

    await run_operator("suspend", report_id)

    assert (await get_hub(await sign_in(client, pair.second.subject)))["suspended"] is True


async def test_suspended_account_keeps_its_kits(pair, report_id, run_operator):
    purchase = await buy_kit(pair.second)

    await run_operator("suspend", report_id)

    assert (await pair.second.get("/purchases")).json() == {"purchases": [purchase]}


async def test_unsuspended_account_can_opt_in_again(pair, report_id, run_operator):
    await run_operator("suspend", report_id)

    await run_operator("unsuspend", report_id)

    assert (await opt_in(pair.second))["optIn"] is True


async def test_unknown_report_id_is_an_error(db_session, run_operator, capsys):
    exit_code = await run_operator("suspend", "404")

    assert (exit_code, capsys.readouterr().err) == (1, "No report has report_id=404\n")
