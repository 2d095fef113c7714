from importlib import import_module
from pathlib import Path

from sqlalchemy import MetaData
from sqlmodel import SQLModel


def load_metadata() -> MetaData:
    """Import the `models` module of every feature, which registers its tables."""
    for models_path in sorted(Path(__file__).parent.glob("*/models.py")):
        import_module(f"haulbook.{models_path.parent.name}.models")
    return SQLModel.metadata
