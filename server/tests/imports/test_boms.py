import pytest

from tests.imports.factories import import_rows
from tests.support.factories import create_item


@pytest.fixture(autouse=True)
def create_items(owner):
    for name in ("Hub", "Body", "Bar"):
        create_item(owner, name=name)


def build_bom(product, component, qty=2):
    return {"product": product, "output_qty": 1, "components": [{"item": component, "qty": qty}]}


def test_a_circular_bom_is_rolled_back_alone(owner):
    rows = [build_bom("Hub", "Body"), build_bom("Body", "Hub"), build_bom("Body", "Bar")]

    statuses = import_rows(owner, "boms", *rows)

    assert statuses == ["added", "An item cannot be made from itself: Body → Hub → Body.", "added"]
    assert len(owner.list_records("/boms")) == 2


def test_a_stored_bom_is_neither_repeated_nor_changed(owner):
    import_rows(owner, "boms", build_bom("Hub", "Body"))

    statuses = import_rows(owner, "boms", build_bom("Hub", "Body"), build_bom("Hub", "Body", 3))

    assert statuses == [
        "existing",
        "Hub already has a different BOM. Edit that one, or give this one a name.",
    ]
