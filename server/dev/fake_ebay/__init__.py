"""An in-memory eBay that speaks the real protocol, so that the production client runs on it."""

from dev.fake_ebay.app import create_app
from dev.fake_ebay.state import FakeEbay

__all__ = ["FakeEbay", "create_app"]
