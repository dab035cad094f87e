"""Create the extensions and the function that name and message searches use."""

from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.execute("CREATE EXTENSION IF NOT EXISTS unaccent")
    # unaccent() is only STABLE. Naming its dictionary makes it safe in generated columns and indexes.
    op.execute(
        """
        CREATE FUNCTION normalize_search_text(input text) RETURNS text
        LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT
        RETURN lower(public.unaccent('public.unaccent'::regdictionary, normalize(input, NFC)))
        """
    )
