import logging

from tests.support.database import hide_table
from tests.support.members import build_purchase_body, build_sign_in_body, sign_in


async def test_logs_of_a_whole_session_hold_no_token(client, caplog):
    caplog.set_level(logging.INFO)
    purchase_body = build_purchase_body()

    member = await sign_in(client, provider="apple", authorizationCode="secret-code")
    await client.post("/auth/session", json=build_sign_in_body(identityToken="secret-identity"))
    await client.post("/auth/refresh", json={"refreshToken": member.refresh_token})
    await member.post("/purchases", purchase_body)
    await member.post("/purchases", build_purchase_body(purchaseId="secret-purchase"))
    await member.delete("/account")

    tokens = [
        member.subject,
        member.session_token,
        member.refresh_token,
        purchase_body["purchaseId"],
    ]
    assert "Refused a purchase" in caplog.text
    assert [token for token in [*tokens, "secret-"] if token in caplog.text] == []


async def test_log_of_a_failed_statement_holds_no_purchase_token(member, db_session, caplog):
    purchase_body = build_purchase_body()

    async with hide_table(db_session, "purchases"):
        await member.post("/purchases", purchase_body)

    assert "Unexpected exception" in caplog.text
    assert purchase_body["purchaseId"] not in caplog.text
