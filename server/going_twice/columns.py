"""Column types and naming conventions that all tables share."""

from enum import StrEnum
from typing import Any

from sqlalchemy import ARRAY, DateTime, Enum, Integer, Numeric, Uuid
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import SQLModel

SQLModel.metadata.naming_convention = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
}

# SQLModel annotates `sa_type` as a class although it accepts an instance, hence `Any`.
TIMESTAMP: Any = DateTime(timezone=True)
MONEY: Any = Numeric(14, 2)
INTEGER_ARRAY: Any = ARRAY(Integer)
UUID_ARRAY: Any = ARRAY(Uuid)
JSON_OBJECT: Any = JSONB()


def create_enum_type(enum_class: type[StrEnum]) -> Any:
    """Return a VARCHAR type that stores the values of `enum_class`."""
    return Enum(
        enum_class,
        native_enum=False,
        length=32,
        values_callable=lambda members: [member.value for member in members],
    )
