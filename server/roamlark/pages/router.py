from pathlib import Path
from typing import Literal

from fastapi import APIRouter, Response
from fastapi.responses import FileResponse

from roamlark.core.errors import NotFoundError
from roamlark.pages.artwork import Palette, list_artwork_names, render_artwork

STATIC_DIRECTORY = Path(__file__).parent / "static"
CACHE_HEADERS = {"Cache-Control": "public, max-age=3600"}

router = APIRouter(prefix="/page-assets", include_in_schema=False)


@router.get("/{file_name}")
async def get_static_file(file_name: Literal["page.css", "link-preview.png"]) -> FileResponse:
    return FileResponse(STATIC_DIRECTORY / file_name, headers=CACHE_HEADERS)


@router.get("/{palette}/{name}.svg")
async def get_artwork(palette: Palette, name: str) -> Response:
    if name not in list_artwork_names():
        raise NotFoundError("no artwork has this name")
    svg = render_artwork(name, palette)
    return Response(svg, media_type="image/svg+xml", headers=CACHE_HEADERS)
