"""Finds the stored records that a file refers to by code or by name."""

import re
import unicodedata
from collections import defaultdict
from collections.abc import Collection

from sqlalchemy import bindparam
from sqlmodel import col

from dhuri.core.context import ReadContext
from dhuri.core.errors import InvalidInputError, NotFoundError
from dhuri.inventory.models import Item

LATIN_ACCENT_PATTERN = re.compile("[\u0300-\u036f]")
# Joined with OR, these conditions make MySQL scan all of the company's items.
HAS_SKU = col(Item.sku).in_(bindparam("references"))
HAS_BARCODE = col(Item.barcode).in_(bindparam("references"))
HAS_NAME = col(Item.name).in_(bindparam("references"))


def build_match_key(text: str) -> str:
    """Ignore case and accents, as the database's collation does."""
    return LATIN_ACCENT_PATTERN.sub("", unicodedata.normalize("NFKD", text)).casefold()


class ItemLookup:
    """Loads the items that have any of `references` as their SKU or name."""

    def __init__(self, context: ReadContext, references: Collection[str]) -> None:
        self.items_by_sku: dict[str, Item] = {}
        self.items_by_name: dict[str, list[Item]] = defaultdict(list)
        for item in context.list_rows(Item, HAS_SKU, references=list(references)):
            self.items_by_sku[build_match_key(item.sku)] = item
        if names := [name for name in references if build_match_key(name) not in self.items_by_sku]:
            for item in context.list_rows(Item, HAS_NAME, references=names):
                self.items_by_sku[build_match_key(item.sku)] = item
                self.items_by_name[build_match_key(item.name)].append(item)

    def get_item(self, reference: str) -> Item:
        return self.items_by_sku.get(build_match_key(reference)) or self.get_named_item(reference)

    def get_named_item(self, name: str) -> Item:
        items = self.items_by_name[build_match_key(name)]
        if not items:
            raise NotFoundError(f'There is no item "{name}". Import or add it first.')
        if len(items) > 1:
            raise InvalidInputError(f'Several items are named "{name}". Use the item code.')
        return items[0]
