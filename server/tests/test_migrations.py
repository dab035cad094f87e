from alembic import command

from rostrum.migration import create_alembic_config


async def test_migrations_build_the_schema_of_the_models(runtime):
    async with runtime.engine.connect() as connection:
        # `check` raises when autogenerate finds a difference.
        await connection.run_sync(
            lambda sync_connection: command.check(create_alembic_config(sync_connection))
        )
