"""The values that the dev server shares with the preview and the end-to-end tests."""

import json
from pathlib import Path

_config = json.loads((Path(__file__).parent.parent / "demo.json").read_text(encoding="utf-8"))

DEMO_PASSWORD: str = _config["password"]
DEPOT_LAT: float = _config["depot"]["lat"]
DEPOT_LON: float = _config["depot"]["lon"]
