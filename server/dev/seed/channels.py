from dev.seed.demo import Demo


async def seed_channels(demo: Demo) -> None:
    pass
