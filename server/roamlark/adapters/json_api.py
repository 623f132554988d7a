"""The transport of the payment and eSIM adapters."""

from dataclasses import dataclass, field
from typing import Any, TypeVar

import httpx
from pydantic import BaseModel, ConfigDict, ValidationError
from pydantic.alias_generators import to_camel

from roamlark.core.errors import UnavailableError
from roamlark.core.http import open_http_client


class UnknownOutcomeError(UnavailableError):
    """A call got no usable response. The provider may or may not have applied it."""


class ProviderModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, hide_input_in_errors=True
    )


ModelT = TypeVar("ModelT", bound=ProviderModel)


@dataclass(frozen=True)
class JsonApi:
    base_url: str
    api_key: str = field(repr=False)
    timeout_seconds: float

    async def send_request(
        self, method: str, path: str, model: type[ModelT], body: dict[str, Any] | None = None
    ) -> ModelT:
        return _parse_response(await self._fetch_response(method, path, body), model)

    async def find_resource(self, path: str, model: type[ModelT]) -> ModelT | None:
        response = await self._fetch_response("GET", path, None)
        if response.status_code == httpx.codes.NOT_FOUND:
            return None
        return _parse_response(response, model)

    async def _fetch_response(
        self, method: str, path: str, body: dict[str, Any] | None
    ) -> httpx.Response:
        headers = {"Authorization": f"Bearer {self.api_key}"}
        try:
            async with open_http_client(
                base_url=self.base_url, headers=headers, timeout=self.timeout_seconds
            ) as client:
                return await client.request(method, path, json=body)
        except httpx.HTTPError as error:
            raise UnknownOutcomeError(f"{method} {path} raised {type(error).__name__}") from error


def _parse_response(response: httpx.Response, model: type[ModelT]) -> ModelT:
    request_line = f"{response.request.method} {response.url.path}"
    if not response.is_success:
        raise UnknownOutcomeError(f"{request_line} returned status_code={response.status_code}")
    try:
        return model.model_validate_json(response.content)
    except ValidationError as error:
        raise UnknownOutcomeError(f"{request_line} returned an invalid {model.__name__}") from error
