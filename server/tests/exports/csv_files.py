import csv
import io
from dataclasses import replace

from haulbook.exports.router import DATASETS


def set_records_per_page(monkeypatch, dataset, record_count):
    monkeypatch.setitem(DATASETS, dataset, replace(DATASETS[dataset], records_per_page=record_count))


async def fetch_csv_rows(client, dataset, **params):
    response = (await client.get(f"/exports/{dataset}.csv", params=params)).raise_for_status()
    return list(csv.DictReader(io.StringIO(response.content.decode("utf-8-sig"), newline="")))
