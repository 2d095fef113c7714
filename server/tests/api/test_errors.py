import httpx
import pytest
from sqlmodel.ext.asyncio.session import AsyncSession

from tests.responses import get_error

MIB = 1024 * 1024
JSON_HEADERS = {"Content-Type": "application/json"}


async def test_unknown_path_has_an_error_code(client):
    assert get_error(await client.get("/unknown")) == (404, "not_found")


async def test_unknown_method_has_an_error_code(client):
    assert get_error(await client.put("/health")) == (405, "method_not_allowed")


@pytest.mark.parametrize(
    "content",
    [b"", b"{", b"\xff", b"[" * 100_000, b'{"plate": NaN}', rb'{"plate": "\u0000"}', rb'{"plate": "\ud800"}'],
    ids=["empty", "truncated", "not UTF-8", "deeply nested", "NaN", "NUL", "lone surrogate"],
)
async def test_malformed_body_is_a_validation_error(manager_client, content):
    response = await manager_client.post("/vehicles", content=content, headers=JSON_HEADERS)

    assert get_error(response) == (422, "validation_error")


async def test_validation_error_names_the_field_and_its_limit(manager_client):
    response = await manager_client.post("/vehicles", json={"plate": "x" * 101})

    assert response.json()["detail"] == "body.plate: String should have at most 100 characters"


@pytest.mark.parametrize(
    ("size", "expected"), [(2 * MIB, (422, "validation_error")), (2 * MIB + 1, (413, "body_too_large"))]
)
async def test_body_is_limited_to_2_mib(client, size, expected):
    response = await client.post("/auth/sign-in", content=b" " * size, headers=JSON_HEADERS)

    assert get_error(response) == expected


async def test_body_limit_also_applies_without_a_content_length(client):
    async def generate_chunks():
        for _ in range(3):
            yield b" " * MIB

    response = await client.post("/auth/sign-in", content=generate_chunks(), headers=JSON_HEADERS)

    assert get_error(response) == (413, "body_too_large")


async def test_failed_commit_is_never_answered_with_success(app, manager, monkeypatch):
    async def fail_commit(session):
        raise RuntimeError

    monkeypatch.setattr(AsyncSession, "commit", fail_commit)
    transport = httpx.ASGITransport(app, raise_app_exceptions=False)

    async with httpx.AsyncClient(transport=transport, base_url="http://localhost") as client:
        response = await client.post("/vehicles", json={"plate": "12-34"}, headers=manager.auth_headers)

    assert get_error(response) == (500, "internal_error")
