"""Writes `openapi.json`, from which the app's API client is generated."""

import json
from pathlib import Path

from rondo.main import create_api

if __name__ == "__main__":
    output_path = Path(__file__).parents[1] / "openapi.json"
    output_path.write_text(json.dumps(create_api().openapi(), indent=2) + "\n", encoding="utf-8")
