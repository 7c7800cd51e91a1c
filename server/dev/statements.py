from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import event

from going_twice.database import SessionFactory


@contextmanager
def record_statements(session_factory: SessionFactory) -> Iterator[list[str]]:
    """Yield a list that collects the SQL text of each statement."""
    engine = session_factory.kw["bind"].sync_engine
    statements: list[str] = []

    def record_statement(statement: str, **_: object) -> None:
        statements.append(statement)

    event.listen(engine, "before_cursor_execute", record_statement, named=True)
    try:
        yield statements
    finally:
        event.remove(engine, "before_cursor_execute", record_statement)
