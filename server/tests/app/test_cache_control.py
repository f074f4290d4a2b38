from tests.support.members import build_sign_in_body


async def test_response_with_tokens_is_not_cacheable(client):
    response = await client.post("/auth/session", json=build_sign_in_body())

    assert response.headers["Cache-Control"] == "no-store"


async def test_authenticated_read_is_not_cacheable(member):
    response = await member.get("/purchases")

    assert response.headers["Cache-Control"] == "no-store"
