"""Members who send seeded random requests at the same time, from two devices each."""

import asyncio
import random
from uuid import uuid4

import pytest
from sqlalchemy import text

from tests.support.members import build_purchase_body, sign_in
from tests.support.twins import (
    MATCH_ENDINGS,
    PROMPT_ID,
    PROMPT_REPLY_ID,
    QUESTION_ID,
    REPLY_ID,
    build_opt_in_body,
    send_template,
)

MEMBER_COUNT = 6
ROUND_COUNT = 4
TEMPLATE_IDS = ["journey", QUESTION_ID, REPLY_ID, PROMPT_ID, PROMPT_REPLY_ID]

SELECT_VIOLATED_INVARIANTS = text("""
    SELECT 'opt-in differs from waiting or matched' FROM accounts
    LEFT JOIN match_members ON match_members.user_id = accounts.user_id AND is_current
    WHERE twin_opt_in::int <> num_nonnulls(waiting_since, match_id)
    UNION SELECT 'is_current differs from the match state' FROM match_members
    JOIN matches ON matches.id = match_id WHERE is_current <> (state IN ('pending', 'active'))
    UNION SELECT 'open room outside an active match' FROM rooms
    JOIN matches ON matches.id = match_id WHERE rooms.state = 'open' AND matches.state <> 'active'
    UNION SELECT 'message after the end of its match' FROM twin_messages
    JOIN matches ON matches.id = match_id WHERE sent_at > ended_at
""")


async def run_random_round(client, subject, generator):
    """Sign in, opt in, use the match and end it; return every response."""
    member = await sign_in(client, subject)
    purchase_response = await member.post("/purchases", build_purchase_body())
    opt_in_response = await member.put("/twin/optin", build_opt_in_body())
    hub_response = await member.get("/twin/match")
    # The other device can delete the account or end the match at any time.
    kit_id = purchase_response.json().get("kitId", str(uuid4()))
    match_id = (hub_response.json().get("match") or {}).get("id", str(uuid4()))
    return [
        purchase_response,
        opt_in_response,
        hub_response,
        await member.post("/twin/wave"),
        await member.post("/room", {"kitId": kit_id}),
        await send_template(member, generator.choice(TEMPLATE_IDS)),
        await member.post("/report", {"matchId": match_id, "reason": "spam"}),
        await generator.choice(list(MATCH_ENDINGS.values()))(member, match_id),
    ]


async def run_device(client, subject, generator):
    responses = []
    for _ in range(ROUND_COUNT):
        responses += await run_random_round(client, subject, generator)
    return responses


@pytest.mark.parametrize("seed", range(2))
async def test_random_requests_cause_no_server_error_or_inconsistent_row(client, db_session, seed):
    responses_by_device = await asyncio.gather(
        *(
            run_device(client, f"member-{index // 2}", random.Random(f"{seed}:{index}"))
            for index in range(MEMBER_COUNT * 2)
        )
    )

    responses = [response for responses in responses_by_device for response in responses]
    assert [response.url.path for response in responses if response.is_server_error] == []
    assert list(await db_session.scalars(SELECT_VIOLATED_INVARIANTS)) == []
