"""The coarse description of a member: all that a twin ever sees of an account."""

from enum import StrEnum

from pydantic import ConfigDict, Field

from wagedial.schemas import RequestModel


class Region(StrEnum):
    AFRICA = "Africa"
    ASIA = "Asia"
    EUROPE = "Europe"
    LATIN_AMERICA = "Latin America"
    MIDDLE_EAST = "Middle East"
    NORTH_AMERICA = "North America"
    OCEANIA = "Oceania"


class CareerStage(StrEnum):
    EARLY = "early"
    MID = "mid"
    SENIOR = "senior"
    LEAD = "lead"


class JourneyBand(RequestModel):
    # Responses contain it too, and construct it by field name.
    model_config = ConfigDict(validate_by_name=True)

    income_band: int = Field(ge=1, le=10, strict=True, description="Decile of the global position")
    region: Region
    career_stage: CareerStage
