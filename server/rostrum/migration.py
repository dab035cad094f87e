from alembic import command
from alembic.config import Config
from sqlalchemy import Connection

from rostrum.config import SERVER_DIRECTORY, DatabaseSettings
from rostrum.database import create_engine


def create_alembic_config(connection: Connection) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"connection": connection})


async def upgrade_database(settings: DatabaseSettings) -> None:
    """Apply every pending migration in one transaction."""
    engine = create_engine(settings)
    try:
        async with engine.begin() as connection:
            await connection.run_sync(
                lambda sync_connection: command.upgrade(
                    create_alembic_config(sync_connection), "head"
                )
            )
    finally:
        await engine.dispose()
