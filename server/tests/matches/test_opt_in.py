from unittest.mock import ANY

import pytest

from tests.support.members import get_error, sign_in
from tests.support.twins import build_opt_in_body, end_match, get_hub, get_match, opt_in


async def test_new_account_is_opted_out_and_has_no_match(member):
    assert await get_hub(member) == {
        "optIn": False,
        "eligible": False,
        "suspended": False,
        "journeyBand": None,
        "match": None,
        "lastMatchEndedAt": None,
        "waveQuota": {"limit": 3, "remaining": 3, "resetsAt": ANY},
    }


async def test_only_opted_in_member_has_no_match(member):
    await sign_in(member.client)

    hub = await opt_in(member)

    assert (hub["optIn"], hub["eligible"], hub["match"]) == (True, True, None)


@pytest.mark.parametrize(
    "body",
    [
        pytest.param({"optIn": True, "isAdult": True}, id="no journey band"),
        pytest.param({**build_opt_in_body(), "isAdult": False}, id="under 18"),
        pytest.param({**build_opt_in_body(), "income": 60000}, id="exact income"),
        pytest.param(build_opt_in_body(income_band=0), id="band 0"),
        pytest.param(build_opt_in_body(income_band=11), id="band 11"),
        pytest.param(build_opt_in_body(region="Berlin"), id="city as region"),
    ],
)
async def test_invalid_opt_in_is_refused(member, body):
    assert get_error(await member.put("/twin/optin", body)) == (422, "invalid_request")


async def test_repeated_opt_in_updates_the_band_and_keeps_the_match(pair):
    hub = await opt_in(pair.first, income_band=10)

    assert (hub["journeyBand"]["incomeBand"], hub["match"]["id"]) == (10, pair.match_id)


async def test_withdrawal_erases_the_journey_band(pair):
    await end_match(pair, "withdrawal")

    hub = await get_hub(pair.first)

    assert (hub["optIn"], hub["journeyBand"], hub["match"]) == (False, None, None)


async def test_member_who_withdrew_while_waiting_is_not_matched(member):
    await opt_in(member)
    await member.put("/twin/optin", {"optIn": False})

    hub = await opt_in(await sign_in(member.client))

    assert hub["match"] is None


async def test_member_who_withdrew_from_a_match_is_not_matched(client, pair):
    await end_match(pair, "withdrawal")

    for _ in range(2):
        await opt_in(await sign_in(client))

    assert await get_match(pair.first) is None
