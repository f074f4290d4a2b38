"""Look-up of catalogue templates by ID."""

from wagedial.catalogue.content.definitions import Question, Reply, RoomPrompt, Topic
from wagedial.catalogue.content.moving import MOVE_TOPIC
from wagedial.catalogue.content.raises import RAISE_TOPIC
from wagedial.catalogue.content.roles import ROLE_TOPIC
from wagedial.catalogue.content.room_prompts import ROOM_PROMPTS
from wagedial.catalogue.content.work_time import TIME_TOPIC

__all__ = [
    "ROOM_PROMPTS",
    "TOPICS",
    "Question",
    "Reply",
    "RoomPrompt",
    "Topic",
    "find_question",
    "find_reply_parent",
    "find_room_prompt",
]

TOPICS = (RAISE_TOPIC, TIME_TOPIC, ROLE_TOPIC, MOVE_TOPIC)

_QUESTIONS_BY_ID = {question.id: question for topic in TOPICS for question in topic.questions}
_ROOM_PROMPTS_BY_ID = {prompt.id: prompt for prompt in ROOM_PROMPTS}
_PARENTS: tuple[Question | RoomPrompt, ...] = (*_QUESTIONS_BY_ID.values(), *ROOM_PROMPTS)
_PARENTS_BY_REPLY_ID = {reply.id: parent for parent in _PARENTS for reply in parent.replies}


def find_question(template_id: str) -> Question | None:
    return _QUESTIONS_BY_ID.get(template_id)


def find_room_prompt(template_id: str) -> RoomPrompt | None:
    return _ROOM_PROMPTS_BY_ID.get(template_id)


def find_reply_parent(reply_id: str) -> Question | RoomPrompt | None:
    """Return the only question or room prompt that reply_id answers."""
    return _PARENTS_BY_REPLY_ID.get(reply_id)
