import re

from tests.support.clients import create_company, register_company

ID_OR_TIMESTAMP_PATTERN = re.compile(r"[0-9a-f-]{32,36}|T[\d:.]+Z")


def test_copy_syncs_the_same_records_as_a_registered_company(http):
    copied_text, registered_text = (
        ID_OR_TIMESTAMP_PATTERN.sub("", str(owner.get_json("/sync")["changes"]))
        for owner in (create_company(http), register_company(http))
    )

    assert copied_text == registered_text
