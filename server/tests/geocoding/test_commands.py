import pytest

from tests.geocoding.map_files import ORIGIN_LAT, ORIGIN_LON, build_street, write_extract


async def test_an_import_prints_its_counts(run_cli, phone, tmp_path):
    await phone.start_shift()
    await phone.record_event("arriveLoad", "07:00", lat=ORIGIN_LAT, lon=ORIGIN_LON, addressState="failed")
    path = write_extract(tmp_path / "kanto-latest.osm.pbf", build_street("Main Street"))

    result = await run_cli("import-osm", str(path))

    assert result.stdout.splitlines() == [
        "Imported region kanto:",
        "           1 street",
        "Event addresses updated: 1",
    ]


@pytest.mark.parametrize("command", ["import-osm", "import-estat"])
async def test_a_wrong_file_fails_with_one_line(run_cli, tmp_path, command):
    path = tmp_path / "kanto.osm.pbf"
    path.write_text("<html>Not Found</html>")

    result = await run_cli(command, str(path))

    assert result.exit_code == 1
    [line] = result.output.splitlines()
    assert line.startswith(f"Error: {path} is not a complete")
