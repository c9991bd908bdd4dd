"""The production entry of the API: `uvicorn promyk.asgi:app`."""

from structlog.processors import JSONRenderer

from promyk.logs import configure_logging
from promyk.main import create_app
from promyk.settings import Settings

configure_logging(JSONRenderer())
app = create_app(Settings())
