"""Two server instances that share only PostgreSQL and Redis. Run with: pytest -m redis"""

import os

import pytest
from redis import Redis
from sqlalchemy import select

from tests.support.commands import run_module
from tests.support.servers import wait_until
from tests.support.twins import QUESTION_ID, REPLY_ID, end_match
from wagedial.realtime.server import REDIS_CHANNEL
from wagedial.safety.models import Report

pytestmark = pytest.mark.redis


@pytest.fixture
async def worker_sockets(pair, start_server, connect_socket):
    """The sockets of pair.first and pair.second, each on its own worker."""
    redis_url = os.environ["REDIS_URL"]
    with Redis.from_url(redis_url) as redis:
        initial_count = count_subscribers(redis)
        pair.first.client = await start_server(redis_url=redis_url)
        pair.second.client = await start_server(redis_url=redis_url)
        worker_sockets = await connect_socket(pair.first), await connect_socket(pair.second)
        await wait_until(lambda: count_subscribers(redis) >= initial_count + 2)
    return worker_sockets


def count_subscribers(redis):
    [(_, subscriber_count)] = redis.pubsub_numsub(REDIS_CHANNEL)
    return subscriber_count


async def test_members_on_different_workers_see_each_others_messages(worker_sockets):
    first_socket, second_socket = worker_sockets

    await first_socket.send_template(QUESTION_ID)
    await second_socket.wait_for_payloads("message:new")
    await second_socket.send_template(REPLY_ID)

    for socket in worker_sockets:
        messages = await socket.wait_for_payloads("message:new", count=2)
        assert [message["templateId"] for message in messages] == [QUESTION_ID, REPLY_ID]


async def test_account_deletion_ends_the_match_on_the_other_worker(pair, worker_sockets):
    await end_match(pair, "deletion")

    [event] = await worker_sockets[1].wait_for_payloads("match:update")
    assert event["state"] == "ended"


async def test_suspension_by_the_operator_reaches_a_worker(
    pair, worker_sockets, database_url, db_session
):
    await pair.first.post("/report", {"matchId": pair.match_id, "reason": "spam"})
    report_id = await db_session.scalar(select(Report.id))

    result = run_module("wagedial.operator", "suspend", str(report_id), DATABASE_URL=database_url)

    [event] = await worker_sockets[0].wait_for_payloads("match:update")
    assert (event["state"], result.stderr) == ("ended", "")
