"""The page that mailed links point to, because mail clients do not open custom URL schemes."""

from urllib.parse import urlencode

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from promyk.accounts.link_texts import LINK_PAGE_TEXTS
from promyk.accounts.models import Language
from promyk.settings import AppSettings
from promyk.templating import render_template

PAGE_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "no-referrer",
}

router = APIRouter(include_in_schema=False)


@router.get("/auth/link")
async def get_link_page(
    settings: AppSettings, token: str = "", language: Language = Language.PL
) -> HTMLResponse:
    """Hand `token` to the app without consuming it, since mail scanners fetch every link."""
    app_url = f"{settings.app_base_url}auth/link?{urlencode({'token': token})}"
    html = render_template(
        "link_page.html", language=language, text=LINK_PAGE_TEXTS[language], app_url=app_url
    )
    return HTMLResponse(html, headers=PAGE_HEADERS)
