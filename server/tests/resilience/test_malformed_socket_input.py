import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from tests.resilience.raw_sockets import emit_template, open_raw_socket
from tests.support.sockets import get_handshake_refusal
from tests.support.twins import QUESTION_ID, get_thread

# NUL and lone surrogates are valid in JSON, but not in PostgreSQL text or UTF-8.
json_strings = st.text(max_size=50) | st.sampled_from(["\x00", "\ud800", "a.b.c", "x" * 5000])
json_values = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | json_strings,
    lambda children: st.lists(children) | st.dictionaries(st.text(max_size=10), children),
    max_leaves=3,
)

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
async def test_malformed_packet_does_not_affect_the_next_event(pair, packet):
    async with open_raw_socket(pair.first) as websocket:
        await websocket.send(packet)
        await emit_template(websocket, QUESTION_ID)

    messages = (await get_thread(pair.second, pair.match_id))["messages"]
    assert [message["templateId"] for message in messages] == [QUESTION_ID, "wave", "wave"]


@pytest.mark.parametrize("frame", ["", "hello"])
async def test_frame_without_a_packet_type_closes_only_its_socket(pair, connect_socket, frame):
    other_socket = await connect_socket(pair.first)

    async with open_raw_socket(pair.first) as websocket:
        await websocket.send(frame)
        await websocket.wait_closed()

    assert (await other_socket.send_template(QUESTION_ID))["ok"]
