from fastapi import APIRouter, Request

from wagedial.auth import sessions
from wagedial.auth.dependencies import AUTHENTICATION_RESPONSES, CurrentCaller
from wagedial.auth.errors import SignInRefusedError, SignInUnavailableError, UnauthorizedError
from wagedial.auth.schemas import (
    RefreshRequest,
    SessionTokenResponse,
    SignInRequest,
    SignInResponse,
)
from wagedial.auth.sign_in import upsert_account, verify_identity
from wagedial.auth.tokens import (
    SESSION_TOKEN_LIFETIME,
    encode_session_token,
    generate_refresh_token,
)
from wagedial.burst_limits import BurstLimiter
from wagedial.dependencies import Context, DbSession
from wagedial.errors import document_errors
from wagedial.realtime.server import disconnect_sessions

EXPIRES_IN_SECONDS = int(SESSION_TOKEN_LIFETIME.total_seconds())


def create_auth_router(burst_limiter: BurstLimiter) -> APIRouter:
    """Create the routes with burst_limiter's decorator, which reads their request parameter."""
    router = APIRouter(prefix="/auth", tags=["auth"])

    @router.post(
        "/session",
        status_code=201,
        responses=document_errors(SignInRefusedError, SignInUnavailableError),
    )
    @burst_limiter.limit_by_address
    async def sign_in(
        request: Request, body: SignInRequest, db_session: DbSession, context: Context
    ) -> SignInResponse:
        """Exchange an identity token for a session, creating the account on its first sign-in."""
        identity = await verify_identity(context.identity_services, context.identity_hash_key, body)
        user_id = await upsert_account(db_session, identity)
        refresh_token = generate_refresh_token()
        claims = await sessions.create_session(db_session, user_id, refresh_token)
        return SignInResponse(
            user_id=user_id,
            session_token=encode_session_token(claims, context.session_token_key),
            expires_in_seconds=EXPIRES_IN_SECONDS,
            refresh_token=refresh_token,
        )

    @router.post("/refresh", responses=document_errors(UnauthorizedError))
    @burst_limiter.limit_by_address
    async def refresh_session(
        request: Request, body: RefreshRequest, db_session: DbSession, context: Context
    ) -> SessionTokenResponse:
        """Issue a new session token. The refresh token stays valid for 60 more days."""
        claims = await sessions.renew_session(db_session, body.refresh_token)
        return SessionTokenResponse(
            session_token=encode_session_token(claims, context.session_token_key),
            expires_in_seconds=EXPIRES_IN_SECONDS,
        )

    @router.delete("/session", status_code=204, responses=AUTHENTICATION_RESPONSES)
    async def sign_out(caller: CurrentCaller, db_session: DbSession, context: Context) -> None:
        """End this session. The account's other sessions continue."""
        await sessions.delete_session(db_session, caller.session_id)
        await disconnect_sessions(context.socket_server, [caller.session_id])

    return router
