from tests.support.alerts import driver

__all__ = ["driver"]
