from typing import Any

MAX_FRAME_BYTES = 128 * 1024

UVICORN_OPTIONS: dict[str, Any] = {
    # Access log lines would contain sign-in tokens and media signatures.
    "access_log": False,
    # The application configures logging.
    "log_config": None,
    "server_header": False,
    # Longer than clients and proxies keep an idle connection, so none reuses a closed one.
    "timeout_keep_alive": 120,
    "timeout_graceful_shutdown": 10,
    "ws_max_size": MAX_FRAME_BYTES,
    # Compression runs per recipient, and multiplies the cost of a broadcast.
    "ws_per_message_deflate": False,
}
