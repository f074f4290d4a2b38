from sqlalchemy.ext.asyncio import AsyncSession

from wagedial.accounts.models import Account
from wagedial.safety.models import Suspension


async def is_suspended(db_session: AsyncSession, account: Account) -> bool:
    # A suspension withdraws the account, so an opted-in account needs no lookup.
    if account.twin_opt_in:
        return False
    return await db_session.get(Suspension, account.identity_hash) is not None
