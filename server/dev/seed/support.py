from dev.seed.demo import Demo


async def seed_support(demo: Demo) -> None:
    pass
