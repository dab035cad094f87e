from dev.seed.demo import Demo


async def seed_roster(demo: Demo) -> None:
    pass
