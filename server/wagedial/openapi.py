"""Prints the OpenAPI document: python -m wagedial.openapi > openapi.json"""

import json
from typing import Any

from pydantic.json_schema import models_json_schema

from wagedial.api import create_api
from wagedial.burst_limits import BurstLimiter, BurstLimits
from wagedial.matches.schemas import MatchUpdateEvent
from wagedial.realtime.schemas import MessageAcceptedAck, MessageRefusedAck
from wagedial.rooms.schemas import RoomStateEvent

# No route returns these, but the app generates its socket types from the same document.
SOCKET_MODELS = (MatchUpdateEvent, RoomStateEvent, MessageAcceptedAck, MessageRefusedAck)


def build_openapi_document() -> dict[str, Any]:
    document = create_api(BurstLimiter(BurstLimits())).openapi()
    _, socket_schemas = models_json_schema(
        [(model, "serialization") for model in SOCKET_MODELS],
        ref_template="#/components/schemas/{model}",
    )
    for name, schema in socket_schemas["$defs"].items():
        document["components"]["schemas"].setdefault(name, schema)
    return document


if __name__ == "__main__":
    print(json.dumps(build_openapi_document(), indent=2))
