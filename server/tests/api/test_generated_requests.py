"""Schemathesis sends valid and invalid requests to every operation of a real server process."""

import os

import hypothesis
import pytest
import schemathesis
from pydantic.alias_generators import to_camel
from schemathesis import checks

from haulbook.app import create_api
from haulbook.members.models import Role
from tests.factories import build_settings, update_record
from tests.server_process import ServerProcess

EXAMPLE_COUNT = int(os.environ.get("SCHEMATHESIS_EXAMPLES", "15"))
CHECKS = [
    checks.not_a_server_error,
    checks.status_code_conformance,
    checks.content_type_conformance,
    checks.response_schema_conformance,
]

schema = schemathesis.openapi.from_dict(create_api().openapi())


@pytest.fixture(scope="module")
def settings(migrated_database_url, tmp_path_factory):
    """One media directory for the module, so that the server process finds the seeded photo."""
    return build_settings(migrated_database_url, tmp_path_factory.mktemp("media"))


@pytest.fixture(scope="module")
async def server(settings):
    async with ServerProcess(settings) as server:
        yield server


@pytest.fixture
async def auth_headers(session, driver, records):
    """The owner of the seeded shift, promoted to manager so that every route admits them."""
    await update_record(session, driver.member, role=Role.MANAGER)
    return driver.auth_headers


@pytest.fixture
def seeded_values(records):
    ids = records.ids
    aliases = {
        "driverId": ids["member_id"],
        "preRollCallId": ids["roll_call_id"],
        "rollCallIds": [ids["roll_call_id"]],
    }
    return ids | {to_camel(name): value for name, value in ids.items()} | aliases


def replace_values(data, replacements):
    if isinstance(data, list):
        return [replace_values(item, replacements) for item in data]
    if isinstance(data, dict):
        return {
            key: replacements.get(key, replace_values(value, replacements)) for key, value in data.items()
        }
    return data


@schema.parametrize()
@hypothesis.settings(
    max_examples=EXAMPLE_COUNT,
    derandomize=True,
    deadline=None,
    suppress_health_check=list(hypothesis.HealthCheck),
)
def test_response_is_no_server_error_and_fits_its_schema(case, server, auth_headers, seeded_values):
    case.call_and_validate(server.url, headers=auth_headers, checks=CHECKS)

    # A generated id only ever gets 404, so the request is sent again with the ids of real records.
    case.path_parameters = replace_values(case.path_parameters, seeded_values)
    case.query = replace_values(case.query, seeded_values)
    case.body = replace_values(case.body, seeded_values)
    case.call_and_validate(server.url, headers=auth_headers, checks=CHECKS)
