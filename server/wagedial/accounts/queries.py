from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from wagedial.accounts.models import Account
from wagedial.auth.errors import UnauthorizedError


async def require_account(db_session: AsyncSession, user_id: UUID) -> Account:
    """Load the current row of user_id, and prevent its deletion until the transaction ends.

    Raises UnauthorizedError if the account was deleted after the request was authenticated.
    """
    account = await db_session.get(
        Account, user_id, with_for_update={"read": True, "key_share": True}, populate_existing=True
    )
    if account is None:
        raise UnauthorizedError
    return account
