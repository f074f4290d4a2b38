import asyncio
import json
from contextlib import asynccontextmanager

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from websockets.asyncio.client import connect

from tests.support.servers import TIMEOUT_SECONDS
from tests.support.sockets import get_handshake_refusal
from tests.support.twins import QUESTION_ID, get_thread

# NUL and lone surrogates are valid in JSON, but not in PostgreSQL text or UTF-8.
json_strings = st.text(max_size=50) | st.sampled_from(["\x00", "\ud800", "a.b.c", "x" * 5000])
json_values = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | json_strings,
    lambda children: st.lists(children) | st.dictionaries(st.text(max_size=10), children),
    max_leaves=3,
)

# Socket.IO's wire format. The event and its ack share the ack ID 1.
CONNECT_PREFIX = "40"
EVENT_PREFIX = "421"
ACK_PREFIX = "431"

MALFORMED_PACKETS = [
    "9",
    "4",
    "42",
    "42[",
    "42[]",
    "42{}",
    "42[null]",
    '42["unknown"]',
    '42["connect",{}]',
    '42["message:send"]',
    '42/other,["message:send",{"templateId":"wave"}]',
    '451-["message:send",{"_placeholder":true,"num":0}]',
    "43999[]",
    pytest.param("42" + "[" * 5000, id="deep nesting"),
    b"\x00\xff",
]


def generate_payloads(field_name, count):
    """Return seeded JSON values, some as the value of field_name. @given cannot run async tests."""
    payloads = []

    @settings(derandomize=True, max_examples=count)
    @given(json_values | st.fixed_dictionaries({field_name: json_strings | json_values}))
    def collect_payload(payload):
        payloads.append(payload)

    collect_payload()
    return payloads


@asynccontextmanager
async def open_raw_socket(server_url, member):
    url = server_url.replace("http", "ws") + "/socket.io/?EIO=4&transport=websocket"
    async with asyncio.timeout(TIMEOUT_SECONDS), connect(url, proxy=None) as websocket:
        await websocket.send(CONNECT_PREFIX + json.dumps({"token": member.session_token}))
        await receive_packet(websocket, CONNECT_PREFIX)
        yield websocket


async def receive_packet(websocket, prefix):
    return await anext(packet async for packet in websocket if packet.startswith(prefix))


async def test_malformed_event_is_refused_as_invalid(pair, connect_socket):
    socket = await connect_socket(pair.first)

    acks = [await socket.send_payload(payload) for payload in generate_payloads("templateId", 200)]

    assert {ack["error"] for ack in acks} == {"invalid_request", "unknown_template"}


async def test_malformed_handshake_is_refused_as_unauthorized(server_url):
    refusals = [
        await get_handshake_refusal(server_url, auth) for auth in generate_payloads("token", 60)
    ]

    assert set(refusals) == {"unauthorized"}


@pytest.mark.parametrize("packet", MALFORMED_PACKETS)
async def test_malformed_packet_does_not_affect_the_next_event(server_url, pair, packet):
    async with open_raw_socket(server_url, pair.first) as websocket:
        await websocket.send(packet)
        await websocket.send(
            EVENT_PREFIX + json.dumps(["message:send", {"templateId": QUESTION_ID}])
        )
        await receive_packet(websocket, ACK_PREFIX)

    messages = (await get_thread(pair.second, pair.match_id))["messages"]
    assert [message["templateId"] for message in messages] == [QUESTION_ID, "wave", "wave"]


@pytest.mark.parametrize("frame", ["", "hello"])
async def test_frame_without_a_packet_type_closes_only_its_socket(
    server_url, pair, connect_socket, frame
):
    other_socket = await connect_socket(pair.first)

    async with open_raw_socket(server_url, pair.first) as websocket:
        await websocket.send(frame)
        await websocket.wait_closed()

    assert (await other_socket.send_template(QUESTION_ID))["ok"]
