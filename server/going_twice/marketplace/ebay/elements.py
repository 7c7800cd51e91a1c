"""Reads typed values from Trading API XML, in which every element is optional."""

import re
from datetime import UTC, datetime
from decimal import Decimal

from lxml import etree

from going_twice.marketplace.listings import Price

NAMESPACE = "urn:ebay:apis:eBLBaseComponents"
TAG_PREFIX = f"{{{NAMESPACE}}}"

# The digit counts keep each value within its database column.
COUNT_PATTERN = re.compile(r"[0-9]{1,9}")
AMOUNT_PATTERN = re.compile(r"[0-9]{1,11}(\.[0-9]+)?|[0-9]\.[0-9]+E[0-9]")
CURRENCY_PATTERN = re.compile(r"[A-Z]{3}")


class ElementReader:
    """Reads the children of one element. An absent or malformed value is empty or None."""

    __slots__ = ("_children", "_element")

    def __init__(self, element: etree.Element | None) -> None:
        self._element = element
        # One pass over the children is several times faster than a `find` per field.
        # The pass is reversed so that the first of several equal tags remains.
        self._children = (
            {} if element is None else {child.tag: child for child in reversed(element)}
        )

    @property
    def is_empty(self) -> bool:
        return not self._children

    def read_child(self, name: str) -> "ElementReader":
        return ElementReader(self._children.get(TAG_PREFIX + name))

    def read_children(self, name: str) -> list["ElementReader"]:
        if self._element is None:
            return []
        return [ElementReader(child) for child in self._element.iterchildren(TAG_PREFIX + name)]

    def read_text(self, name: str) -> str:
        child = self._children.get(TAG_PREFIX + name)
        return "" if child is None else (child.text or "").strip()

    def read_count(self, name: str) -> int | None:
        text = self.read_text(name)
        return int(text) if COUNT_PATTERN.fullmatch(text) else None

    def read_time(self, name: str) -> datetime | None:
        try:
            time = datetime.fromisoformat(self.read_text(name))
        except ValueError:
            return None
        return time if time.tzinfo else time.replace(tzinfo=UTC)

    def read_price(self, name: str) -> Price | None:
        text = self.read_text(name)
        if not AMOUNT_PATTERN.fullmatch(text):
            return None
        currency = self._children[TAG_PREFIX + name].get("currencyID", "")
        if not CURRENCY_PATTERN.fullmatch(currency):
            return None
        return Price(round(Decimal(text), 2), currency)
