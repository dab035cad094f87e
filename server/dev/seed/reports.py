from dev.seed.demo import Demo


async def seed_reports(demo: Demo) -> None:
    pass
