"""Member Twin steps, driven through the public API."""

from dataclasses import dataclass

from tests.support.members import Member, buy_kit, sign_in
from wagedial.catalogue.templates import ROOM_PROMPTS, TOPICS

QUESTIONS = [question for topic in TOPICS for question in topic.questions]
QUESTION_ID = QUESTIONS[0].id
REPLY_ID = QUESTIONS[0].replies[0].id
PROMPT_ID = ROOM_PROMPTS[0].id
PROMPT_REPLY_ID = ROOM_PROMPTS[0].replies[0].id

# Every request with which a member can end a match.
MATCH_ENDINGS = {
    "leave": lambda member, match_id: member.post("/twin/leave", {"matchId": match_id}),
    "block": lambda member, match_id: member.post("/block", {"matchId": match_id}),
    "withdrawal": lambda member, _: member.put("/twin/optin", {"optIn": False}),
    "deletion": lambda member, _: member.delete("/account"),
}


@dataclass
class Pair:
    first: Member
    second: Member
    match_id: str


def build_opt_in_body(income_band=6, career_stage="mid", region="Europe"):
    journey_band = {"incomeBand": income_band, "region": region, "careerStage": career_stage}
    return {"optIn": True, "isAdult": True, "journeyBand": journey_band}


async def opt_in(member, **journey_band):
    response = await member.put("/twin/optin", build_opt_in_body(**journey_band))
    return response.raise_for_status().json()


async def get_hub(member):
    return (await member.get("/twin/match")).raise_for_status().json()


async def get_match(member):
    return (await get_hub(member))["match"]


async def list_matches(member):
    return (await member.get("/twin/matches")).raise_for_status().json()["matches"]


async def get_thread(member, match_id, **params):
    response = await member.get("/twin/messages", matchId=match_id, **params)
    return response.raise_for_status().json()


async def send_template(member, template_id):
    return await member.post("/twin/message", {"templateId": template_id})


async def create_pending_pair(client):
    first, second = await sign_in(client), await sign_in(client)
    await opt_in(first)
    hub = await opt_in(second)
    return Pair(first, second, hub["match"]["id"])


async def create_active_pair(client):
    pair = await create_pending_pair(client)
    for member in (pair.first, pair.second):
        (await member.post("/twin/wave")).raise_for_status()
    return pair


async def end_match(pair, ending="leave"):
    """End the match as pair.first. ending is a key of MATCH_ENDINGS."""
    (await MATCH_ENDINGS[ending](pair.first, pair.match_id)).raise_for_status()


async def open_room(buyer):
    purchase = await buy_kit(buyer)
    return (await buyer.post("/room", {"kitId": purchase["kitId"]})).raise_for_status().json()
