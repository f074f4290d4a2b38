from wagedial.schemas import ResponseModel


class CatalogueReply(ResponseModel):
    id: str
    text: str


class CatalogueQuestion(ResponseModel):
    id: str
    text: str
    replies: list[CatalogueReply]


class CatalogueTopic(ResponseModel):
    id: str
    title: str
    questions: list[CatalogueQuestion]


class CatalogueResponse(ResponseModel):
    topics: list[CatalogueTopic]
    room_prompts: list[CatalogueQuestion]
