from typing import Annotated

from fastapi import APIRouter, Header, Request, Response

from promyk.accounts.dependencies import CurrentAuthSession
from promyk.catalog.cache import CatalogCache
from promyk.catalog.schemas.catalog import Catalog
from promyk.database import DatabaseSession

router = APIRouter(tags=["catalog"])

_cache = CatalogCache()


@router.get(
    "/catalog",
    response_model=Catalog,
    responses={304: {"description": "The catalog still has the ETag in If-None-Match."}},
)
async def get_catalog(
    request: Request,
    session: DatabaseSession,
    _auth_session: CurrentAuthSession,
    if_none_match: Annotated[str, Header()] = "",
) -> Response:
    catalog = await _cache.fetch_current(session)
    # The ETag is weak because the plain and the compressed body share it.
    headers = {
        "ETag": f"W/{catalog.etag}",
        "Cache-Control": "private, no-cache",
        "Vary": "Accept-Encoding",
    }

    if catalog.etag in if_none_match:
        return Response(status_code=304, headers=headers)
    if "gzip" in request.headers.get("Accept-Encoding", ""):
        headers["Content-Encoding"] = "gzip"
        return Response(catalog.gzip_body, headers=headers, media_type="application/json")
    return Response(catalog.body, headers=headers, media_type="application/json")
