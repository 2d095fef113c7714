import pytest


@pytest.mark.parametrize("path", ["/roll-calls", "/exports/roll-calls.csv", "/unknown"])
async def test_response_is_not_cacheable_by_default(manager_client, path):
    response = await manager_client.get(path)

    assert response.headers["Cache-Control"] == "no-store"
