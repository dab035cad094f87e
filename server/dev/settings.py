"""Settings and databases for development and tests."""

import os
import sys
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from pathlib import Path
from urllib.parse import urlsplit
from uuid import uuid4

import asyncpg
from dotenv import dotenv_values

from rostrum.config import REPOSITORY_DIRECTORY, Settings
from rostrum.database import CONNECTION_ERRORS, open_connection

DEFAULT_DATABASE_URL = "postgresql:///rostrum_dev"


def get_database_url() -> str:
    variables = {**dotenv_values(REPOSITORY_DIRECTORY / ".env"), **os.environ}
    return variables.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def replace_database_name(database_url: str, database_name: str) -> str:
    parts = urlsplit(database_url)
    query = f"?{parts.query}" if parts.query else ""
    return f"{parts.scheme}://{parts.netloc}/{database_name}{query}"


def create_settings(database_url: str, public_url: str, media_directory: Path) -> Settings:
    return Settings.model_validate(
        {
            "database_url": database_url,
            "secret_key": "development-only-secret-key-never-deployed",
            "public_url": public_url,
            "media_directory": media_directory,
            "smtp_url": "smtp://localhost",
            "mail_from": "Rostrum <rostrum@federation.example>",
            "bcrypt_rounds": 4,
        }
    )


@asynccontextmanager
async def connect_to_server() -> AsyncIterator[asyncpg.Connection]:
    """Connect to the maintenance database of the server in DATABASE_URL, or exit with one line."""
    try:
        connection = await open_connection(replace_database_name(get_database_url(), "postgres"))
    except CONNECTION_ERRORS as error:
        sys.exit(f"Cannot connect to PostgreSQL; start it or set DATABASE_URL: {error!r}")
    try:
        yield connection
    finally:
        await connection.close()


async def create_missing_database(database_url: str) -> None:
    name = urlsplit(database_url).path.lstrip("/")
    async with connect_to_server() as connection:
        if not await connection.fetchval("SELECT true FROM pg_database WHERE datname = $1", name):
            await connection.execute(
                f"CREATE DATABASE \"{name}\" ENCODING 'UTF8' TEMPLATE template0"
            )


@asynccontextmanager
async def create_temporary_database() -> AsyncIterator[str]:
    """Yield the URL of an empty database, which is dropped on exit."""
    name = f"rostrum_test_{uuid4().hex[:12]}"
    database_url = replace_database_name(get_database_url(), name)
    await create_missing_database(database_url)
    try:
        yield database_url
    finally:
        async with connect_to_server() as connection:
            # WITH (FORCE) would fail on an autovacuum worker, which only a superuser may signal.
            await connection.execute(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
                "WHERE datname = $1 AND usename = current_user",
                name,
            )
            await connection.execute(f'DROP DATABASE "{name}"')
