from dev.seed.demo import Demo


async def seed_convention(demo: Demo) -> None:
    pass
