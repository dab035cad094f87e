from dev.seed.demo import Demo


async def seed_events(demo: Demo) -> None:
    pass
