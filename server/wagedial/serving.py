"""The uvicorn configuration shared by the production and development entry points."""

import uvicorn

# The limit for an HTTP request body and for a WebSocket message.
MAX_PAYLOAD_BYTES = 16 * 1024
# Above the usual 60 s idle timeout of a proxy, which would otherwise reuse a closed connection.
KEEP_ALIVE_SECONDS = 75

LOG_CONFIG = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"default": {"format": "%(asctime)s %(levelname)s %(name)s: %(message)s"}},
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "default"}},
    # Libraries stay at WARNING: at INFO, httpx logs URLs, which contain purchase tokens.
    "root": {"handlers": ["stderr"], "level": "WARNING"},
    "loggers": {"wagedial": {"level": "INFO"}},
}


def run_server(app_factory: str, host: str, port: int, worker_count: int = 1) -> None:
    """Serve until interrupted. app_factory is an import string, "module:function"."""
    print(f"Starting the Wagedial server on http://{host}:{port}", flush=True)
    uvicorn.run(
        app_factory,
        factory=True,
        host=host,
        port=port,
        workers=worker_count,
        log_config=LOG_CONFIG,
        access_log=False,
        server_header=False,
        timeout_keep_alive=KEEP_ALIVE_SECONDS,
        ws_max_size=MAX_PAYLOAD_BYTES,
        # Events are a few hundred bytes, and compression allocates buffers for every socket.
        ws_per_message_deflate=False,
    )
