from fastapi import APIRouter, Depends

from wagedial.auth.dependencies import AUTHENTICATION_RESPONSES, get_caller
from wagedial.catalogue.schemas import CatalogueResponse
from wagedial.catalogue.templates import ROOM_PROMPTS, TOPICS

router = APIRouter(tags=["messages"], responses=AUTHENTICATION_RESPONSES)

CATALOGUE = CatalogueResponse.model_validate({"topics": TOPICS, "room_prompts": ROOM_PROMPTS})


@router.get("/twin/catalogue", dependencies=[Depends(get_caller)])
async def get_catalogue() -> CatalogueResponse:
    """Return the text of every template. Messages carry only template IDs."""
    return CATALOGUE
