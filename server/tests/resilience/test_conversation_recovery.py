from websockets.exceptions import WebSocketException

from tests.resilience.failures import OutageError
from tests.resilience.raw_sockets import HandshakeRefusedError, emit_template, open_raw_socket
from tests.support.twins import QUESTIONS, create_active_pair, get_thread

CONVERSATION = [
    template.id for question in QUESTIONS[:8] for template in (question, question.replies[0])
]
# A retry gets one of these if the attempt whose response was lost had been stored.
ALREADY_STORED_ERROR_CODES = {"question_repeated", "no_question_to_answer"}


async def send_over_http(injector, member, template_id):
    """Return the error code of the response, or None if it acknowledges the message."""
    body = {"templateId": template_id}
    response = await injector.retry_request(member, "POST", "/twin/message", body)
    return response.json().get("errorCode")


async def send_over_socket(injector, member, template_id):
    """Return the error code of the handshake or the ack, or None if the message is acknowledged."""

    async def connect_and_emit():
        try:
            async with open_raw_socket(member) as websocket:
                error_code = (await emit_template(websocket, template_id)).get("error")
        except HandshakeRefusedError as error:
            error_code = error.error_code
        except (WebSocketException, ConnectionError) as error:
            raise OutageError from error
        if error_code == "database_unavailable":
            raise OutageError
        return error_code

    return await injector.retry_operation(connect_and_emit)


async def run_conversation(injector, pair, send_template):
    for index, template_id in enumerate(CONVERSATION):
        sender = pair.second if index % 2 else pair.first
        error_code = await send_template(injector, sender, template_id)
        assert error_code in {None, *ALREADY_STORED_ERROR_CODES}


async def get_stored_template_ids(pair):
    messages = (await get_thread(pair.first, pair.match_id))["messages"]
    return [message["templateId"] for message in reversed(messages)]


async def test_each_message_is_stored_once_and_in_order(injector, deployment_client):
    http_pair = await create_active_pair(deployment_client)
    socket_pair = await create_active_pair(deployment_client)

    await injector.run_workloads(
        [
            run_conversation(injector, http_pair, send_over_http),
            run_conversation(injector, socket_pair, send_over_socket),
        ]
    )

    assert await get_stored_template_ids(http_pair) == ["wave", "wave", *CONVERSATION]
    assert await get_stored_template_ids(socket_pair) == ["wave", "wave", *CONVERSATION]
