from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from wagedial.accounts.models import Account
from wagedial.auth.authentication import Caller, authenticate_caller
from wagedial.auth.errors import SessionExpiredError, UnauthorizedError
from wagedial.dependencies import Context
from wagedial.errors import document_errors

AUTHENTICATION_RESPONSES = document_errors(UnauthorizedError, SessionExpiredError)

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None,
    Depends(HTTPBearer(scheme_name="sessionToken", auto_error=False)),
]


async def get_caller(credentials: BearerCredentials, context: Context) -> Caller:
    if credentials is None:
        raise UnauthorizedError
    return await authenticate_caller(context, credentials.credentials)


CurrentCaller = Annotated[Caller, Depends(get_caller)]


async def get_caller_account(caller: CurrentCaller) -> Account:
    return caller.account


CurrentAccount = Annotated[Account, Depends(get_caller_account)]
