import csv
import io


async def fetch_csv_rows(client, dataset, **params):
    response = (await client.get(f"/exports/{dataset}.csv", params=params)).raise_for_status()
    return list(csv.DictReader(io.StringIO(response.content.decode("utf-8-sig"), newline="")))
