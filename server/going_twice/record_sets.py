"""Passes any number of rows to a SQL statement as one parameter."""

from collections.abc import Iterable, Mapping, Sequence
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import ColumnElement, TableValuedAlias, any_, column, func, literal
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import class_mapper
from sqlalchemy.types import NullType
from sqlmodel import SQLModel

from going_twice.columns import UUID_ARRAY


def create_record_set(
    model: type[SQLModel], rows: Sequence[Mapping[str, object]]
) -> TableValuedAlias:
    """Return `rows` as a table expression. All have the same keys, which are columns of `model`."""
    model_columns = class_mapper(model).columns
    return (
        func.jsonb_to_recordset(literal(to_json(rows).decode()).cast(JSONB))
        .table_valued(*(column(name, model_columns[name].type) for name in rows[0]))
        .render_derived(with_types=True)
    )


def match_any_id(ids: Iterable[UUID]) -> ColumnElement[bool]:
    """Return the operand of `column == …`. Unlike IN, it has no limit on the number of `ids`."""
    # psycopg's own conversion of a list takes several times as long.
    array_text = "{" + ",".join(row_id.hex for row_id in ids) + "}"
    # Untyped, because PostgreSQL would repeat a cast from text for every row that it filters.
    return any_(literal(array_text, NullType()).cast(UUID_ARRAY))
