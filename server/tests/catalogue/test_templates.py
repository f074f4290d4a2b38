import re

import pytest

from wagedial.catalogue.templates import (
    ROOM_PROMPTS,
    TOPICS,
    find_question,
    find_reply_parent,
    find_room_prompt,
)

QUESTIONS = [question for topic in TOPICS for question in topic.questions]
PARENTS = [*QUESTIONS, *ROOM_PROMPTS]
TEMPLATES = [*PARENTS, *(reply for parent in PARENTS for reply in parent.replies)]


def test_each_of_four_topics_has_at_least_six_questions():
    topic_ids = [topic.id for topic in TOPICS if len(topic.questions) >= 6]

    assert topic_ids == ["raise", "time", "role", "move"]


def test_room_has_six_prompts():
    assert len(ROOM_PROMPTS) == 6


def test_template_ids_are_globally_unique():
    assert len({template.id for template in TEMPLATES}) == len(TEMPLATES)


def test_each_question_and_prompt_has_three_to_five_replies():
    assert {len(parent.replies) for parent in PARENTS} <= {3, 4, 5}


def test_last_reply_always_declines():
    assert {parent.replies[-1].text for parent in PARENTS} == {"I would rather not say."}


def test_no_text_contains_an_amount_or_a_contact():
    forbidden_pattern = re.compile(r"[\d$€£%@/]")

    assert [template.id for template in TEMPLATES if forbidden_pattern.search(template.text)] == []


def test_find_question_returns_each_question():
    assert [find_question(question.id) for question in QUESTIONS] == QUESTIONS


def test_find_room_prompt_returns_each_prompt():
    assert tuple(find_room_prompt(prompt.id) for prompt in ROOM_PROMPTS) == ROOM_PROMPTS


def test_find_reply_parent_returns_the_template_that_lists_the_reply():
    for parent in PARENTS:
        assert {find_reply_parent(reply.id) for reply in parent.replies} == {parent}


@pytest.mark.parametrize(
    ("find_template", "template_id"),
    [
        (find_question, "room.opening"),
        (find_question, "raise.asked.once"),
        (find_question, "What do you earn?"),
        (find_room_prompt, "raise.asked"),
        (find_reply_parent, "raise.asked"),
        (find_reply_parent, "raise.asked.unknown"),
    ],
)
def test_lookup_returns_none_for_an_id_of_another_kind(find_template, template_id):
    assert find_template(template_id) is None
