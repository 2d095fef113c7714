from uuid import uuid4

import pytest

from tests.databases import create_temporary_database
from tests.responses import get_error
from tests.server_process import find_free_port


@pytest.mark.parametrize(
    ("variable", "value"),
    [
        ("DATABASE_URL", ""),
        ("DATABASE_URL", "sqlite:///haulbook.db"),
        ("SECRET_KEY", ""),
        ("SECRET_KEY", "0123456789abcdef"),
        ("SECRET_KEY", "changeme" * 8),
        ("SMTP_URL", "localhost:25"),
        ("MAIL_FROM", "Haulbook"),
        pytest.param("MEDIA_DIRECTORY", __file__, id="MEDIA_DIRECTORY-a file"),
        pytest.param("BASEMAP_PATH", __file__, id="BASEMAP_PATH-not an archive"),
        ("BASEMAP_PATH", "missing.pmtiles"),
    ],
)
async def test_serve_refuses_a_wrong_setting_in_one_line(run_cli, variable, value):
    result = await run_cli("serve", **{variable: value})

    [line] = result.output.splitlines()
    assert result.exit_code == 1
    assert variable in line


async def test_unreachable_database_is_reported_without_its_password(run_cli):
    result = await run_cli(
        "migrate", DATABASE_URL=f"postgresql://user:hunter2@127.0.0.1:{find_free_port()}/db"
    )

    assert "cannot connect to DATABASE_URL" in result.output
    assert "hunter2" not in result.output


async def test_serve_starts_only_after_migrate(run_cli):
    async with create_temporary_database() as url:
        assert "run `haulbook migrate`" in (await run_cli("serve", DATABASE_URL=url)).output

        await run_cli("migrate", DATABASE_URL=url)

        assert (await run_cli("serve", DATABASE_URL=url)).exit_code == 0


async def test_deactivate_company_refuses_only_its_members(run_cli, client, company, manager, other_manager):
    await run_cli("deactivate-company", str(company.id))

    response = await client.get("/company", headers=manager.auth_headers)

    assert get_error(response) == (403, "company_deactivated")
    assert (await client.get("/company", headers=other_manager.auth_headers)).status_code == 200


async def test_deactivate_company_reports_an_unknown_id(run_cli):
    company_id = uuid4()

    result = await run_cli("deactivate-company", str(company_id))

    assert (result.exit_code, result.output) == (1, f"Error: company_id={company_id} does not exist\n")
