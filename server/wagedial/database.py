"""The connection pool and the classification of its failures."""

from sqlalchemy import event, exc
from sqlalchemy.engine import AdaptedConnection
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine

from wagedial.settings import ConnectionSettings

# Below the app's 8 s request timeout, so that the app receives the 503.
CONNECT_TIMEOUT_SECONDS = 5
# Frees a pooled connection whose peer stopped responding without closing the socket.
COMMAND_TIMEOUT_SECONDS = 30
# Makes PostgreSQL release the locks of a worker that stopped responding in a transaction.
SERVER_SETTINGS = {"idle_in_transaction_session_timeout": "30s"}
OUTAGE_SQLSTATE_CLASSES = (
    "08",  # connection exception
    "28",  # invalid authorization
    "3D",  # unknown database
    "53",  # insufficient resources
    "57",  # operator intervention, including start-up and shutdown
)


def create_database_engine(
    settings: ConnectionSettings, command_timeout: float | None = COMMAND_TIMEOUT_SECONDS
) -> AsyncEngine:
    engine = create_async_engine(
        "postgresql+asyncpg://",
        pool_size=settings.database_pool_size,
        max_overflow=0,
        # Statement parameters include purchase tokens, which must not reach a log.
        hide_parameters=True,
        connect_args={
            # asyncpg understands libpq parameters, such as sslmode, only if it parses the URL.
            "dsn": settings.database_url,
            "timeout": CONNECT_TIMEOUT_SECONDS,
            "command_timeout": command_timeout,
            "server_settings": SERVER_SETTINGS,
        },
    )
    event.listen(engine.sync_engine, "checkout", _reject_closed_connection)
    return engine


def is_database_outage(error: Exception) -> bool:
    """Return whether error means that PostgreSQL is unavailable, as opposed to a wrong query."""
    if isinstance(error, exc.DBAPIError):
        sqlstate = getattr(error.orig, "sqlstate", None) or ""
        return error.connection_invalidated or sqlstate.startswith(OUTAGE_SQLSTATE_CLASSES)
    return isinstance(error, OSError | exc.TimeoutError)


def _reject_closed_connection(connection: AdaptedConnection, *_pool_records: object) -> None:
    """Make the pool replace a connection that PostgreSQL closed, for example in a restart.

    asyncpg observes the closed socket while idle, so unlike pool_pre_ping this needs no round trip.
    """
    if connection.driver_connection.is_closed():
        raise exc.DisconnectionError
