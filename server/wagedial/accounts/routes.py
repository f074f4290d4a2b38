from fastapi import APIRouter

from wagedial.accounts import service
from wagedial.accounts.schemas import AccountDeletionResponse, AccountResponse
from wagedial.auth.dependencies import AUTHENTICATION_RESPONSES, CurrentAccount
from wagedial.dependencies import Context, DbSession
from wagedial.identity.verifier import IdentityProvider

router = APIRouter(tags=["account"], responses=AUTHENTICATION_RESPONSES)


@router.get("/account")
async def get_account(account: CurrentAccount) -> AccountResponse:
    return AccountResponse.model_validate(account)


@router.delete("/account")
async def delete_account(
    account: CurrentAccount, db_session: DbSession, context: Context
) -> AccountDeletionResponse:
    """Delete the account. Blocks, reports and a suspension remain, under its identity hash."""
    await service.delete_account(db_session, context.socket_server, account.user_id)
    if account.provider is not IdentityProvider.APPLE:
        return AccountDeletionResponse(needs_manual_apple_revocation=False)
    apple_token_client = context.identity_services.apple_token_client
    is_revoked = await service.revoke_apple_token(apple_token_client, account)
    return AccountDeletionResponse(needs_manual_apple_revocation=not is_revoked)
