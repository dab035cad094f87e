"""Prints the URL of an empty database, and drops the database when standard input closes."""

import asyncio
import sys

from dev.settings import create_temporary_database


async def provide_database() -> None:
    async with create_temporary_database() as database_url:
        print(database_url, flush=True)
        await asyncio.to_thread(sys.stdin.read)


if __name__ == "__main__":
    asyncio.run(provide_database())
