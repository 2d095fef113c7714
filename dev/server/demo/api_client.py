"""The demo's users act through the HTTP API, so every rule of the server applies to their records."""

from typing import Any

import httpx
from fastapi import FastAPI
from pydantic_core import to_jsonable_python

from dev.server.demo_config import DEMO_PASSWORD

ITEMS_PER_BATCH = 50

JsonObject = dict[str, Any]


class RequestRefusedError(Exception):
    pass


class DemoClient:
    """One user's in-process connection to the API."""

    def __init__(self, app: FastAPI) -> None:
        self._http_client = httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url="http://localhost")

    async def authenticate(self, path: str, email: str) -> None:
        response = await self.request("POST", path, {"email": email, "password": DEMO_PASSWORD})
        self._http_client.headers["Authorization"] = f"Bearer {response['token']}"

    async def request(self, method: str, path: str, body: JsonObject | None = None) -> Any:
        return _parse_response(await self._http_client.request(method, path, json=to_jsonable_python(body)))

    async def upload_photo(self, content: bytes) -> str:
        response = await self._http_client.post("/media", files={"file": ("photo.jpg", content)})
        return str(_parse_response(response)["photoKey"])

    async def sync_items(self, items: list[JsonObject]) -> None:
        for start in range(0, len(items), ITEMS_PER_BATCH):
            batch = items[start : start + ITEMS_PER_BATCH]
            response = await self.request("POST", "/sync/batch", {"items": batch})
            for item, result in zip(batch, response["results"], strict=True):
                if not httpx.codes.is_success(result["status"]):
                    raise RequestRefusedError(f"{item['kind']} was refused with {result['code']}")


def _parse_response(response: httpx.Response) -> Any:
    if not response.is_success:
        raise RequestRefusedError(f"{response.url.path} answered {response.status_code}: {response.text}")
    return response.json() if response.content else None
