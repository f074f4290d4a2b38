"""One migrated database and one server for the run; every test starts with empty tables."""

import socket
from contextlib import AsyncExitStack

import pytest
from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from dev.temporary_database import create_temporary_database
from tests.support.members import sign_in
from tests.support.servers import create_test_app, open_http_client, serve_app
from tests.support.sockets import open_socket
from tests.support.twins import create_active_pair, create_pending_pair
from wagedial.database import create_database_engine
from wagedial.models import Base
from wagedial.settings import ConnectionSettings


@pytest.fixture(scope="session")
async def database_url():
    async with create_temporary_database("wagedial_test") as url:
        yield url


@pytest.fixture
def unreachable_database_url():
    """The URL of a port that this fixture reserves without listening on it."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        yield f"postgresql://wagedial:password@127.0.0.1:{reserved_socket.getsockname()[1]}/wagedial"


@pytest.fixture(scope="session")
async def engine(database_url):
    engine = create_database_engine(ConnectionSettings(database_url=database_url))
    yield engine
    await engine.dispose()


@pytest.fixture
async def db_session(engine):
    """An autocommit session on the emptied test database."""
    async with AsyncSession(engine.execution_options(isolation_level="AUTOCOMMIT")) as session:
        for table in reversed(Base.metadata.sorted_tables):
            await session.execute(delete(table))
        yield session


@pytest.fixture(scope="session")
async def server_url(database_url):
    async with serve_app(create_test_app(database_url)) as url:
        yield url


@pytest.fixture
async def client(server_url, db_session):
    """An HTTP client without a session, connected to the shared server."""
    async with open_http_client(server_url) as http_client:
        yield http_client


@pytest.fixture
async def start_server(database_url, db_session):
    """Start another server with create_test_app's overrides, and return a client for it."""
    async with AsyncExitStack() as stack:

        async def start_with_overrides(**overrides):
            app = create_test_app(**{"database_url": database_url, **overrides})
            url = await stack.enter_async_context(serve_app(app))
            return await stack.enter_async_context(open_http_client(url))

        yield start_with_overrides


@pytest.fixture
async def member(client):
    return await sign_in(client)


@pytest.fixture
async def pending_pair(client):
    return await create_pending_pair(client)


@pytest.fixture
async def pair(client):
    """Two members of an active match. Each has used one Wave."""
    return await create_active_pair(client)


@pytest.fixture
async def connect_socket():
    """Connect a member's socket, to the same server as the member's HTTP client."""
    async with AsyncExitStack() as stack:
        yield lambda member: stack.enter_async_context(open_socket(member))
