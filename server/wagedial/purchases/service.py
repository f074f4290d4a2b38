import logging
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from wagedial.accounts.queries import require_account
from wagedial.purchases.errors import (
    DecisionHasKitError,
    DuplicatePurchaseError,
    IncompletePurchaseError,
    InvalidPurchaseError,
    PurchaseClaimedError,
    VerificationUnavailableError,
)
from wagedial.purchases.models import Purchase
from wagedial.purchases.schemas import PurchaseRequest, PurchaseResponse
from wagedial.rooms.queries import find_room_ids
from wagedial.stores.verifier import (
    PurchasePendingError,
    PurchaseRefusedError,
    PurchaseVerifiers,
    Store,
    StoreUnavailableError,
    VerifiedPurchase,
)

logger = logging.getLogger(__name__)


async def require_decision_without_kit(
    db_session: AsyncSession, user_id: UUID, decision_id: UUID
) -> None:
    owner_id = await db_session.scalar(
        select(Purchase.user_id).where(Purchase.decision_id == decision_id)
    )
    if owner_id == user_id:
        raise DecisionHasKitError
    if owner_id is not None:
        raise PurchaseClaimedError


async def record_purchase(
    db_session: AsyncSession, verifiers: PurchaseVerifiers, user_id: UUID, request: PurchaseRequest
) -> Purchase:
    """Verify the purchase with its store and record it. A repeated request returns the same row."""
    purchase = await _find_purchase(db_session, request.store, request.purchase_id)
    if purchase is None:
        # Returns the connection to the pool for the duration of the store request.
        await db_session.rollback()
        verified_purchase = await _verify_purchase(verifiers, request)
        purchase = await _insert_purchase(db_session, user_id, request.store, verified_purchase)
    if purchase.user_id != user_id:
        raise PurchaseClaimedError
    if purchase.decision_id != request.decision_id:
        raise InvalidPurchaseError
    return purchase


async def list_purchases(db_session: AsyncSession, user_id: UUID) -> Sequence[Purchase]:
    purchases = await db_session.scalars(
        select(Purchase).where(Purchase.user_id == user_id).order_by(Purchase.purchased_at)
    )
    return purchases.all()


async def describe_purchases(
    db_session: AsyncSession, purchases: Sequence[Purchase]
) -> list[PurchaseResponse]:
    room_ids = await find_room_ids(db_session, [purchase.kit_id for purchase in purchases])
    return [
        PurchaseResponse(
            kit_id=purchase.kit_id,
            decision_id=purchase.decision_id,
            store=purchase.store,
            purchase_id=purchase.purchase_id,
            room_used=purchase.room_used,
            room_id=room_ids.get(purchase.kit_id),
            purchased_at=purchase.purchased_at,
        )
        for purchase in purchases
    ]


async def _find_purchase(
    db_session: AsyncSession, store: Store, purchase_id: str
) -> Purchase | None:
    return await db_session.scalar(
        select(Purchase).where(Purchase.store == store, Purchase.purchase_id == purchase_id)
    )


async def _verify_purchase(
    verifiers: PurchaseVerifiers, request: PurchaseRequest
) -> VerifiedPurchase:
    verifier = verifiers[request.store]
    try:
        return await verifier.verify_purchase(request.purchase_id, request.decision_id)
    except PurchaseRefusedError as error:
        logger.info("Refused a purchase of store=%s: %s", request.store, error)
        raise InvalidPurchaseError from error
    except PurchasePendingError as error:
        raise IncompletePurchaseError from error
    except StoreUnavailableError as error:
        logger.warning("store=%s is unavailable: %s", request.store, error)
        raise VerificationUnavailableError from error


async def _insert_purchase(
    db_session: AsyncSession, user_id: UUID, store: Store, verified_purchase: VerifiedPurchase
) -> Purchase:
    """Return the row of verified_purchase, which a concurrent request may have inserted first."""
    await require_account(db_session, user_id)
    await db_session.execute(
        insert(Purchase)
        .values(
            user_id=user_id,
            store=store,
            purchase_id=verified_purchase.purchase_id,
            decision_id=verified_purchase.decision_id,
            environment=verified_purchase.environment,
        )
        .on_conflict_do_nothing()
    )
    purchase = await _find_purchase(db_session, store, verified_purchase.purchase_id)
    if purchase is None:
        # The insert conflicted on decision_id.
        raise DuplicatePurchaseError
    await db_session.commit()
    return purchase
