from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from wagedial.dependencies import DbSession
from wagedial.errors import ErrorResponse
from wagedial.schemas import ResponseModel

router = APIRouter(tags=["health"])


class HealthResponse(ResponseModel):
    status: Literal["ok"]


@router.get(
    "/health",
    responses={503: {"model": ErrorResponse, "description": "errorCode: database_unavailable"}},
)
async def get_health(db_session: DbSession) -> HealthResponse:
    """Succeed only if the database answers a query."""
    await db_session.execute(select(1))
    return HealthResponse(status="ok")
