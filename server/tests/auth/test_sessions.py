from dataclasses import replace
from datetime import timedelta
from uuid import uuid4

import jwt
import pytest
from sqlalchemy import select

from tests.support.database import backdate_rows, count_rows
from tests.support.members import get_error, sign_in
from tests.support.tokens import reissue_session_token
from wagedial.auth.models import AuthSession
from wagedial.openapi import build_openapi_document

PUBLIC_OPERATIONS = {("get", "/health"), ("post", "/auth/session"), ("post", "/auth/refresh")}
AUTHENTICATED_OPERATIONS = [
    (method, path)
    for path, operations in build_openapi_document()["paths"].items()
    for method in operations
    if (method, path) not in PUBLIC_OPERATIONS
]


async def refresh_session(member):
    return await member.client.post("/auth/refresh", json={"refreshToken": member.refresh_token})


async def get_account_with_token(member, session_token):
    return await replace(member, session_token=session_token).get("/account")


@pytest.mark.parametrize(("method", "path"), AUTHENTICATED_OPERATIONS)
async def test_request_without_a_token_is_401(client, method, path):
    response = await client.request(method, path.format(roomId=uuid4()))

    assert get_error(response) == (401, "unauthorized")


async def test_token_signed_with_another_secret_is_401(member):
    token = reissue_session_token(member.session_token, secret="another-secret-" * 3)

    assert get_error(await get_account_with_token(member, token)) == (401, "unauthorized")


async def test_unsigned_token_is_401(member):
    claims = jwt.decode(member.session_token, options={"verify_signature": False})
    token = jwt.encode(claims, None, "none")

    assert get_error(await get_account_with_token(member, token)) == (401, "unauthorized")


async def test_expired_token_has_its_own_error_code(member):
    token = reissue_session_token(member.session_token, lifetime_seconds=-1)

    assert get_error(await get_account_with_token(member, token)) == (401, "session_expired")


async def test_refresh_issues_a_token_for_the_same_account(member):
    token = (await refresh_session(member)).json()["sessionToken"]

    assert (await get_account_with_token(member, token)).json()["userId"] == member.user_id


async def test_refresh_token_still_works_after_a_lost_response(member):
    await refresh_session(member)

    assert (await refresh_session(member)).status_code == 200


async def test_refresh_token_expires_after_60_days_without_use(member, db_session):
    await backdate_rows(db_session, AuthSession.expires_at, timedelta(days=60))

    assert get_error(await refresh_session(member)) == (401, "unauthorized")


async def test_refresh_restarts_the_60_days(member, db_session):
    await backdate_rows(db_session, AuthSession.expires_at, timedelta(days=59))
    await refresh_session(member)
    await backdate_rows(db_session, AuthSession.expires_at, timedelta(days=59))

    assert (await refresh_session(member)).status_code == 200


async def test_sign_in_deletes_the_expired_sessions_of_its_account(member, db_session):
    await backdate_rows(db_session, AuthSession.expires_at, timedelta(days=60))

    await sign_in(member.client, member.subject)

    assert await count_rows(db_session, AuthSession) == 1


async def test_refresh_token_is_not_stored(member, db_session):
    stored_value = await db_session.scalar(select(AuthSession.refresh_token_hash))

    assert member.refresh_token.encode() not in stored_value


async def test_sign_out_revokes_both_tokens_at_once(member):
    await member.delete("/auth/session")

    assert get_error(await member.get("/account")) == (401, "unauthorized")
    assert get_error(await refresh_session(member)) == (401, "unauthorized")


async def test_sign_out_keeps_the_session_of_another_device(member):
    other_device = await sign_in(member.client, member.subject)

    await member.delete("/auth/session")

    assert (await other_device.get("/account")).status_code == 200
