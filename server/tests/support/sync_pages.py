"""Reads `GET /sync` in either format."""

from collections import defaultdict
from itertools import islice


def pull_pages(client, **query):
    pages = [client.get_json("/sync", **query)]
    while pages[-1]["has_more"]:
        pages.append(client.get_json("/sync", **query | {"since": pages[-1]["cursor"]}))
    return pages


def pull_records(client, **query):
    """Return the records of every page by entity name, sorted by id."""
    records = defaultdict(list)
    for page in pull_pages(client, **query):
        for name, changes in page["changes"].items():
            records[name] += changes
        for name, blocks in page.get("blocks", {}).items():
            records[name] += [record for block in blocks for record in decode_block(block)]
    return {name: sorted(rows, key=lambda row: row["id"]) for name, rows in records.items()}


def decode_block(block):
    records = decode_table(block["table"])
    for name, child in block["children"].items():
        rows = iter(decode_table(child["table"]))
        for record, row_count in zip(records, child["row_counts"], strict=True):
            record[name] = list(islice(rows, row_count))
    return records


def decode_table(table):
    rows = [dict(table["template"]) for _ in range(table["row_count"])]
    for name, column in table["columns"].items():
        for row, index in zip(rows, column.get("indexes", range(len(rows))), strict=True):
            row[name] = column["values"][index]
    return rows
