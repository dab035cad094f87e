from dev.seed.demo import Demo


async def seed_hub(demo: Demo) -> None:
    pass
