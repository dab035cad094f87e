from dev.seed.demo import Demo


async def seed_forum(demo: Demo) -> None:
    pass
