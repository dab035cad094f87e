"""Saves and restores every row, so that each request starts from the same records."""

from sqlalchemy import text

from rostrum.database import Model

TABLES = Model.metadata.tables


def combine_statements(statements):
    """Run as one statement, so that foreign keys are checked after the last change."""
    parts = ", ".join(f"step_{index} AS ({sql})" for index, sql in enumerate(statements))
    return f"WITH {parts} SELECT 1"


def build_insertion(table):
    columns = ", ".join(f'"{column.name}"' for column in table.columns if not column.computed)
    return f'INSERT INTO "{table.name}" ({columns}) SELECT {columns} FROM snapshot."{table.name}"'


DELETE_ROWS = combine_statements(f'DELETE FROM "{name}"' for name in TABLES)
INSERT_ROWS = combine_statements(build_insertion(table) for table in TABLES.values())


async def run_statements(runtime, *statements):
    await runtime.wait_for_background_tasks()
    async with runtime.open_context() as context:
        for statement in statements:
            await context.session.execute(text(statement))


async def save_snapshot(runtime):
    copies = [f'CREATE UNLOGGED TABLE snapshot."{name}" AS TABLE "{name}"' for name in TABLES]
    await run_statements(runtime, "CREATE SCHEMA snapshot", *copies)


async def restore_snapshot(runtime):
    await run_statements(runtime, DELETE_ROWS, INSERT_ROWS)


async def delete_snapshot_and_rows(runtime):
    await run_statements(runtime, "DROP SCHEMA IF EXISTS snapshot CASCADE", DELETE_ROWS)
