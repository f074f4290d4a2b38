from fastapi import APIRouter

from wagedial.auth.dependencies import AUTHENTICATION_RESPONSES, CurrentAccount
from wagedial.dependencies import Context, DbSession
from wagedial.errors import document_errors
from wagedial.purchases import errors, service
from wagedial.purchases.schemas import (
    PurchaseCheckRequest,
    PurchaseListResponse,
    PurchaseRequest,
    PurchaseResponse,
)

router = APIRouter(tags=["purchases"], responses=AUTHENTICATION_RESPONSES)


@router.post(
    "/purchases/check",
    status_code=204,
    responses=document_errors(errors.DecisionHasKitError, errors.PurchaseClaimedError),
)
async def check_purchase(
    body: PurchaseCheckRequest, account: CurrentAccount, db_session: DbSession
) -> None:
    """Succeed if the decision has no kit. The app calls this before payment starts."""
    await service.require_decision_without_kit(db_session, account.user_id, body.decision_id)


@router.post(
    "/purchases",
    responses=document_errors(
        errors.InvalidPurchaseError,
        errors.PurchaseClaimedError,
        errors.DuplicatePurchaseError,
        errors.IncompletePurchaseError,
        errors.VerificationUnavailableError,
    ),
)
async def record_purchase(
    body: PurchaseRequest, account: CurrentAccount, db_session: DbSession, context: Context
) -> PurchaseResponse:
    """Verify a purchase with its store and create its kit. Idempotent."""
    purchase = await service.record_purchase(
        db_session, context.purchase_verifiers, account.user_id, body
    )
    [response] = await service.describe_purchases(db_session, [purchase])
    return response


@router.get("/purchases")
async def list_purchases(account: CurrentAccount, db_session: DbSession) -> PurchaseListResponse:
    """List the account's purchases, oldest first, for a restore."""
    purchases = await service.list_purchases(db_session, account.user_id)
    return PurchaseListResponse(purchases=await service.describe_purchases(db_session, purchases))
