"""A signed-in account, driven through the public API."""

from dataclasses import dataclass
from uuid import uuid4

import httpx


@dataclass
class Member:
    client: httpx.AsyncClient
    subject: str
    user_id: str
    session_token: str
    refresh_token: str

    async def request(self, method, path, **options):
        headers = {"Authorization": f"Bearer {self.session_token}"}
        return await self.client.request(method, path, headers=headers, **options)

    async def get(self, path, **params):
        return await self.request("GET", path, params=params)

    async def post(self, path, body=None):
        return await self.request("POST", path, json=body)

    async def put(self, path, body):
        return await self.request("PUT", path, json=body)

    async def delete(self, path):
        return await self.request("DELETE", path)


def get_error(response):
    """Return the status code of response and its errorCode, or None for a success."""
    return response.status_code, (response.json()["errorCode"] if response.is_error else None)


def build_sign_in_body(subject="alex", **overrides):
    return {"provider": "google", "identityToken": f"test-login:{subject}", **overrides}


async def sign_in(client, subject=None, **overrides):
    subject = subject or uuid4().hex
    response = await client.post("/auth/session", json=build_sign_in_body(subject, **overrides))
    body = response.raise_for_status().json()
    return Member(client, subject, body["userId"], body["sessionToken"], body["refreshToken"])


def build_purchase_body(decision_id=None, **overrides):
    decision_id = decision_id or str(uuid4())
    return {
        "store": "app_store",
        "purchaseId": f"test-purchase:{decision_id}:{uuid4().hex}",
        "decisionId": decision_id,
        **overrides,
    }


async def buy_kit(member):
    response = await member.post("/purchases", build_purchase_body())
    return response.raise_for_status().json()
