import pytest

from tests.support.twins import QUESTION_ID, REPLY_ID
from wagedial.serving import MAX_PAYLOAD_BYTES


@pytest.fixture
async def member_socket(pair, connect_socket):
    return await connect_socket(pair.first)


@pytest.mark.parametrize(
    "payload",
    [
        pytest.param(None, id="no argument"),
        pytest.param("Hello", id="free text"),
        pytest.param(
            {"templateId": QUESTION_ID, "text": "Hello"}, id="free text beside a template"
        ),
        pytest.param({"templateId": 1}, id="number"),
        pytest.param(({"templateId": QUESTION_ID}, "Hello"), id="second argument"),
    ],
)
async def test_malformed_event_is_refused(member_socket, payload):
    assert await member_socket.send_payload(payload) == {"error": "invalid_request"}


async def test_unknown_template_is_refused(member_socket):
    assert await member_socket.send_template("Call me") == {"error": "unknown_template"}


async def test_reply_to_own_question_is_refused(member_socket):
    await member_socket.send_template(QUESTION_ID)

    assert await member_socket.send_template(REPLY_ID) == {"error": "no_question_to_answer"}


async def test_oversized_frame_closes_the_connection(member_socket):
    await member_socket.client.emit("message:send", {"templateId": "x" * MAX_PAYLOAD_BYTES})

    assert await member_socket.wait_for_disconnect() == "transport error"
