"""Search extensions"""

from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm SCHEMA public")
    op.execute("CREATE EXTENSION IF NOT EXISTS unaccent SCHEMA public")
    # Indexes and generated columns need an IMMUTABLE function; unaccent() is only STABLE.
    op.execute(
        """
        CREATE FUNCTION normalize_search_text(value text) RETURNS text
        LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
        RETURN lower(public.unaccent('public.unaccent', value))
        """
    )


def downgrade() -> None:
    op.execute("DROP FUNCTION normalize_search_text")
