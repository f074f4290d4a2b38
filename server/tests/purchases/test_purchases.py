import asyncio
import secrets
from unittest.mock import ANY, AsyncMock
from uuid import uuid4

import pytest

from tests.support.database import count_rows
from tests.support.members import build_purchase_body, buy_kit, get_error, sign_in
from wagedial.purchases.models import Purchase
from wagedial.purchases.schemas import MAX_PURCHASE_ID_LENGTH
from wagedial.stores.verifier import (
    PurchasePendingError,
    PurchaseRefusedError,
    PurchaseVerifier,
    Store,
    StoreUnavailableError,
)


def create_failing_verifiers(error_class):
    verifier = AsyncMock(PurchaseVerifier)
    verifier.verify_purchase.side_effect = error_class
    return dict.fromkeys(Store, verifier)


async def test_check_allows_a_decision_without_a_kit(member):
    response = await member.post("/purchases/check", {"decisionId": str(uuid4())})

    assert response.status_code == 204


async def test_check_blocks_a_second_purchase_for_the_decision(member):
    purchase = await buy_kit(member)

    response = await member.post("/purchases/check", {"decisionId": purchase["decisionId"]})

    assert get_error(response) == (403, "decision_has_kit")


async def test_check_blocks_a_decision_whose_kit_another_account_owns(member):
    purchase = await buy_kit(await sign_in(member.client))

    response = await member.post("/purchases/check", {"decisionId": purchase["decisionId"]})

    assert get_error(response) == (403, "purchase_claimed")


@pytest.mark.parametrize("store", ["app_store", "google_play"])
async def test_verified_purchase_creates_a_kit_with_an_unused_room(member, store):
    body = build_purchase_body(store=store)

    response = await member.post("/purchases", body)

    assert response.json() == {
        **body,
        "kitId": ANY,
        "roomUsed": False,
        "roomId": None,
        "purchasedAt": ANY,
    }


@pytest.mark.parametrize("request_count", [2, 20])
async def test_simultaneous_requests_for_one_purchase_give_one_kit(
    member, db_session, request_count
):
    body = build_purchase_body()

    responses = await asyncio.gather(
        *(member.post("/purchases", body) for _ in range(request_count))
    )

    assert len({response.json()["kitId"] for response in responses}) == 1
    assert await count_rows(db_session, Purchase) == 1


async def test_only_one_of_20_simultaneous_payments_for_a_decision_is_recorded(member):
    decision_id = str(uuid4())

    responses = await asyncio.gather(
        *(member.post("/purchases", build_purchase_body(decision_id)) for _ in range(20))
    )

    assert sorted(map(get_error, responses)) == [(200, None)] + [(403, "duplicate_purchase")] * 19


async def test_retry_returns_the_recorded_kit_while_the_store_is_unavailable(member, start_server):
    body = build_purchase_body()
    first_response = await member.post("/purchases", body)
    member.client = await start_server(
        purchase_verifiers=create_failing_verifiers(StoreUnavailableError)
    )

    assert (await member.post("/purchases", body)).json() == first_response.json()


async def test_another_account_cannot_claim_a_recorded_purchase(member):
    body = build_purchase_body()
    await member.post("/purchases", body)
    other_member = await sign_in(member.client)

    assert get_error(await other_member.post("/purchases", body)) == (403, "purchase_claimed")


async def test_recorded_purchase_cannot_move_to_another_decision(member):
    purchase = await buy_kit(member)

    response = await member.post(
        "/purchases", build_purchase_body(purchaseId=purchase["purchaseId"])
    )

    assert get_error(response) == (403, "purchase_refused")


async def test_purchase_is_refused_when_the_store_names_another_decision(member):
    response = await member.post("/purchases", build_purchase_body(decisionId=str(uuid4())))

    assert get_error(response) == (403, "purchase_refused")


@pytest.mark.parametrize(
    ("error_class", "expected_error"),
    [
        (PurchaseRefusedError, (403, "purchase_refused")),
        (PurchasePendingError, (409, "purchase_pending")),
        (StoreUnavailableError, (503, "store_unavailable")),
    ],
)
async def test_unverified_purchase_is_not_recorded(
    start_server, db_session, error_class, expected_error
):
    client = await start_server(purchase_verifiers=create_failing_verifiers(error_class))
    member = await sign_in(client)

    response = await member.post("/purchases", build_purchase_body())

    assert get_error(response) == expected_error
    assert await count_rows(db_session, Purchase) == 0


async def test_longest_purchase_id_is_stored_whole(member):
    body = build_purchase_body()
    incompressible_suffix = secrets.token_urlsafe(MAX_PURCHASE_ID_LENGTH)
    body["purchaseId"] = (body["purchaseId"] + incompressible_suffix)[:MAX_PURCHASE_ID_LENGTH]

    assert (await member.post("/purchases", body)).json()["purchaseId"] == body["purchaseId"]


@pytest.mark.parametrize(
    "purchase_id",
    ["", "a\0b", "x" * (MAX_PURCHASE_ID_LENGTH + 1)],
    ids=["empty", "NUL", "too long"],
)
async def test_malformed_purchase_id_is_an_invalid_request(member, purchase_id):
    response = await member.post("/purchases", build_purchase_body(purchaseId=purchase_id))

    assert get_error(response) == (422, "invalid_request")


async def test_restore_on_another_device_lists_only_the_purchases_of_the_account(member):
    purchases = [await buy_kit(member), await buy_kit(member)]
    await buy_kit(await sign_in(member.client))
    other_device = await sign_in(member.client, member.subject)

    assert (await other_device.get("/purchases")).json() == {"purchases": purchases}
