from rostrum.context import Context
from rostrum.errors import ConflictError
from rostrum.federation.models import FEDERATION_ID, Federation


async def get_federation(context: Context) -> Federation:
    federation = await context.session.get(Federation, FEDERATION_ID)
    if federation is None:
        raise ConflictError("not_bootstrapped", "Run `python -m rostrum bootstrap` first")
    return federation
