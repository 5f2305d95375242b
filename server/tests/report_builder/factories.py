from tests.support.clients import read_success


def build_filter(field, operator, value=""):
    return {"field": field, "operator": operator, "value": value}


def request_result(client, entity, columns, params=None, **definition):
    body = {"entity": entity, "columns": columns} | definition
    return client.request("POST", "/report-results", body, params=params)


def fetch_result(client, entity, columns, params=None, **definition):
    return read_success(request_result(client, entity, columns, params, **definition))


def create_report_def(client, **overrides):
    body = {"name": "Stock", "entity": "stock_balances", "columns": ["item", "qty", "value"]}
    return client.post_json("/report-defs", body | overrides)
