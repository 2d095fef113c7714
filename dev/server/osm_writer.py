"""Writes generated OpenStreetMap extracts, for the demo town, tests and benchmarks."""

from collections.abc import Callable, Iterable
from itertools import count
from pathlib import Path

import osmium
from osmium.osm.mutable import Node, Way

# (lon, lat) pairs and tags. One pair is a node, several are a way, and a closed way is an area.
OsmElement = tuple[list[tuple[float, float]], dict[str, str]]


def write_osm_extract(path: Path, generate_elements: Callable[[], Iterable[OsmElement]]) -> None:
    """`generate_elements` is called twice, because all nodes must precede the first way."""
    with osmium.SimpleWriter(path, overwrite=True) as writer:
        node_ids = count(1)
        for locations, tags in generate_elements():
            node_tags = tags if len(locations) == 1 else None
            for location in locations:
                writer.add_node(Node(id=next(node_ids), location=location, tags=node_tags))

        node_ids = count(1)
        for way_id, (locations, tags) in enumerate(generate_elements(), start=1):
            way_node_ids = [next(node_ids) for _ in locations]
            if len(locations) > 1:
                writer.add_way(Way(id=way_id, nodes=way_node_ids, tags=tags))
