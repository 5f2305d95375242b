STATEMENT = [
    dict(zip(("date", "amount", "balance", "reference", "narration"), values, strict=True))
    for values in (
        ("2025-12-01", "118000.00", "368000.00", "ZZZZN26335000101", "NEFT/NAMUNA MOTORS PVT LTD"),
        ("2025-12-03", "-45250.50", "322749.50", "000417", "CHQ PAID/KALPIT PLATERS"),
        ("2025-12-05", "7080.00", "329829.50", "633900000103", "UPI/NAMUNA CORNER STORE"),
        ("2025-12-09", "-10000.00", "319829.50", "", "CASH WDL/SELF"),
        ("2025-12-09", "-10000.00", "309829.50", "", "CASH WDL/SELF"),
        ("2025-12-12", "-234567.89", "75261.61", "ZZZZR52026121200000106", "RTGS/UDAHARAN"),
        ("2025-12-18", "23600.00", "98861.61", "635200000107", "IMPS/NAMUNA MOTORS PVT LTD"),
        ("2025-12-31", "-17.70", "98843.91", "", "SMS CHARGES/INCL GST"),
    )
]


def import_statement(client, rows=STATEMENT, **overrides):
    """Return the number of rows that were added."""
    body = {"account": "bank", "rows": rows} | overrides
    return client.post_json("/bank-imports", body)["added_count"]


def list_txns(client):
    return sorted(client.list_records("/bank-txns"), key=lambda txn: txn["sequence"])


def get_reconciliation(client):
    return client.get_json("/bank-reconciliation", account="bank")
