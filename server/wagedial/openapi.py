"""Prints the OpenAPI document: python -m wagedial.openapi > openapi.json"""

import json
from typing import Any

from wagedial.api import create_api
from wagedial.burst_limits import BurstLimiter, BurstLimits


def build_openapi_document() -> dict[str, Any]:
    return create_api(BurstLimiter(BurstLimits())).openapi()


if __name__ == "__main__":
    print(json.dumps(build_openapi_document(), indent=2))
