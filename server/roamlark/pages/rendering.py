"""Renders the public pages behind shared links."""

from typing import Any

from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

# A shared link's path can be its only credential, so it must reach no index, cache or other site.
PRIVATE_LINK_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'self'; img-src 'self'; "
        "base-uri 'none'; form-action 'none'; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
    "X-Robots-Tag": "noindex, nofollow",
}

environment = Environment(
    loader=PackageLoader("roamlark", "."),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


def render_page(
    template_path: str, *, public_url: str, status_code: int = 200, **context: Any
) -> HTMLResponse:
    """Render a template that extends `pages/templates/base.html`.

    `template_path` is relative to the `roamlark` package.
    """
    html = environment.get_template(template_path).render(public_url=public_url, **context)
    return HTMLResponse(html, status_code, PRIVATE_LINK_HEADERS)
