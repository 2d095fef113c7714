from unittest.mock import Mock

import pytest

from dev.server.app import has_any_company
from dev.server.demo.seed import seed_demo_company


async def test_interrupted_seed_leaves_no_company(app, monkeypatch):
    monkeypatch.setattr("dev.server.demo.seed.plan_past_shifts", Mock(side_effect=InterruptedError))

    with pytest.raises(InterruptedError):
        await seed_demo_company(app)

    assert not await has_any_company(app)
