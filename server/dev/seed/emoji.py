from dev.seed.demo import Demo


async def seed_emoji(demo: Demo) -> None:
    pass
