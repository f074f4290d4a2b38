"""Template types and the builders that derive their reply IDs."""

from dataclasses import dataclass

DECLINE_TEXT = "I would rather not say."


@dataclass(frozen=True)
class Reply:
    id: str
    text: str


@dataclass(frozen=True)
class Question:
    id: str
    text: str
    replies: tuple[Reply, ...]


@dataclass(frozen=True)
class RoomPrompt:
    id: str
    text: str
    replies: tuple[Reply, ...]


@dataclass(frozen=True)
class Topic:
    id: str
    title: str
    questions: tuple[Question, ...]


def build_question(question_id: str, text: str, **reply_texts: str) -> Question:
    return Question(question_id, text, _build_replies(question_id, reply_texts))


def build_room_prompt(prompt_id: str, text: str, **reply_texts: str) -> RoomPrompt:
    return RoomPrompt(prompt_id, text, _build_replies(prompt_id, reply_texts))


def _build_replies(parent_id: str, reply_texts: dict[str, str]) -> tuple[Reply, ...]:
    """Prefix each key of reply_texts with parent_id, and append the reply that declines."""
    texts_by_key = {**reply_texts, "decline": DECLINE_TEXT}
    return tuple(Reply(f"{parent_id}.{key}", text) for key, text in texts_by_key.items())
