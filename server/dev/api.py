"""Serves the API on API_PORT: `python -m dev.api [--reload]`. GET /health shows readiness."""

import typer
import uvicorn
from starlette.middleware.cors import CORSMiddleware
from starlette.types import ASGIApp
from structlog.dev import ConsoleRenderer

from dev.settings import API_PORT, BIND_HOST, SERVER_DIRECTORY, load_dev_settings
from promyk.logs import configure_logging
from promyk.main import create_app


def create_dev_app() -> ASGIApp:
    """The browser preview has another origin than the API. A phone needs no CORS."""
    configure_logging(ConsoleRenderer(colors=False))
    return CORSMiddleware(
        create_app(load_dev_settings()),
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )


def serve_api(reload: bool = False) -> None:
    uvicorn.run(
        "dev.api:create_dev_app",
        factory=True,
        host=BIND_HOST,
        port=API_PORT,
        reload=reload,
        reload_dirs=[str(SERVER_DIRECTORY / "promyk")] if reload else None,
        ws_per_message_deflate=False,
        timeout_graceful_shutdown=2,
    )


if __name__ == "__main__":
    typer.run(serve_api)
