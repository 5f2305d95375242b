from dhuri.attachments.models import DocumentFile
from dhuri.audit.wording import ValueFormatter


def test_keys_of_a_report_filter_become_words_and_its_typed_value_is_kept():
    formatter = ValueFormatter(names_by_id={}, account_names={})
    filters = [{"field": "party_name", "operator": "starts_with", "value": "om_steel"}]

    text = formatter.describe_value("filters", filters)

    assert text == "Field: Party name, Operator: Starts with, Value: om_steel"


def test_file_size_is_shown_in_kilobytes():
    formatter = ValueFormatter(names_by_id={}, account_names={})

    assert formatter.describe_column(DocumentFile.__table__, "size_bytes", 90_000) == "88 KB"
