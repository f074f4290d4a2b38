from itertools import chain

from tests.support.members import build_purchase_body, sign_in

CONNECTION_COUNT = 4
PURCHASES_PER_CONNECTION = 12


async def record_purchases(injector, buyer):
    purchases = []
    for _ in range(PURCHASES_PER_CONNECTION):
        response = await injector.retry_request(buyer, "POST", "/purchases", build_purchase_body())
        purchases.append(response.raise_for_status().json())
    return purchases


def get_sorted_kit_ids(purchases):
    return sorted(purchase["kitId"] for purchase in purchases)


async def test_each_acknowledged_purchase_is_stored_once(injector, deployment_client):
    buyer = await sign_in(deployment_client)

    acknowledged_purchases = await injector.run_workloads(
        record_purchases(injector, buyer) for _ in range(CONNECTION_COUNT)
    )

    stored_purchases = (await buyer.get("/purchases")).json()["purchases"]
    assert get_sorted_kit_ids(stored_purchases) == get_sorted_kit_ids(
        chain.from_iterable(acknowledged_purchases)
    )
