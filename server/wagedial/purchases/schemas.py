from datetime import datetime
from uuid import UUID

from pydantic import Field

from wagedial.schemas import PrintableAscii, RequestModel, ResponseModel
from wagedial.stores.verifier import Store

# The column has a unique index, and a PostgreSQL B-tree entry holds at most 2,704 bytes.
MAX_PURCHASE_ID_LENGTH = 2600


class PurchaseCheckRequest(RequestModel):
    decision_id: UUID


class PurchaseRequest(RequestModel):
    store: Store
    purchase_id: PrintableAscii = Field(
        max_length=MAX_PURCHASE_ID_LENGTH,
        description="The App Store transaction ID or the Google Play purchase token",
    )
    decision_id: UUID


class PurchaseResponse(ResponseModel):
    kit_id: UUID
    decision_id: UUID
    store: Store
    purchase_id: str
    room_used: bool
    room_id: UUID | None
    purchased_at: datetime


class PurchaseListResponse(ResponseModel):
    purchases: list[PurchaseResponse]
