from dev.seed.demo import Demo


async def seed_friends(demo: Demo) -> None:
    pass
