from sqlalchemy import BigInteger, Index
from sqlalchemy.types import UserDefinedType
from sqlmodel import Field, SQLModel

from haulbook.column_types import create_enum_type
from haulbook.geocoding.features import FeatureKind

# ((east, north), (west, south)), as asyncpg encodes PostgreSQL's `box`.
BoxCorners = tuple[tuple[float, float], tuple[float, float]]


class Box(UserDefinedType[BoxCorners]):
    cache_ok = True

    def get_col_spec(self, **_options: object) -> str:
        return "BOX"


class MapFeature(SQLModel, table=True):
    """A stored `Feature`. `geometry` is WKB in longitude and latitude."""

    __tablename__ = "map_feature"
    __table_args__ = (Index("ix_map_feature_search_bounds", "search_bounds", postgresql_using="gist"),)

    id: int | None = Field(default=None, primary_key=True, sa_type=BigInteger)
    region: str = Field(index=True)
    kind: FeatureKind = Field(sa_type=create_enum_type(FeatureKind))
    name: str
    house_number: str | None
    admin_level: int | None
    geometry: bytes
    search_bounds: BoxCorners = Field(sa_type=Box)
