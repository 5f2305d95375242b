def build_import(rows, **options):
    return {"rows": [{"line": line, **row} for line, row in enumerate(rows, 2)], **options}


def import_rows(client, importer_name, *rows, **options):
    """Return each row's status, or the message of a refused row."""
    outcomes = client.post_json(f"/imports/{importer_name}", build_import(rows, **options))["rows"]
    return [outcome["message"] or outcome["status"] for outcome in outcomes]
