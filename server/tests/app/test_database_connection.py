from dataclasses import replace

import pytest
from sqlalchemy import make_url, text

from tests.support.members import get_error

TERMINATE_OTHER_CONNECTIONS = text(
    "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
    " WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()"
)


@pytest.fixture
async def outage_client(start_server, unreachable_database_url):
    return await start_server(database_url=unreachable_database_url)


async def test_health_is_ok_when_the_database_answers(client):
    response = await client.get("/health")

    assert (response.status_code, response.json()) == (200, {"status": "ok"})


async def test_health_is_503_in_an_outage(outage_client):
    assert get_error(await outage_client.get("/health")) == (503, "database_unavailable")


async def test_authenticated_request_is_503_and_not_401_in_an_outage(member, outage_client):
    response = await replace(member, client=outage_client).get("/account")

    assert get_error(response) == (503, "database_unavailable")


async def test_refresh_is_503_and_not_401_in_an_outage(member, outage_client):
    response = await outage_client.post(
        "/auth/refresh", json={"refreshToken": member.refresh_token}
    )

    assert get_error(response) == (503, "database_unavailable")


async def test_first_request_succeeds_after_postgresql_closes_every_connection(member, db_session):
    await db_session.execute(TERMINATE_OTHER_CONNECTIONS)

    assert (await member.get("/account")).status_code == 200


async def test_database_url_accepts_libpq_parameters(start_server, database_url):
    url_with_sslmode = make_url(database_url).update_query_dict({"sslmode": "prefer"})
    client = await start_server(database_url=url_with_sslmode.render_as_string(hide_password=False))

    assert (await client.get("/health")).status_code == 200
