"""Add the encoding of an import"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.add_column("spreadsheet_imports", sa.Column("encoding", sa.String(32), nullable=True))


def downgrade() -> None:
    op.drop_column("spreadsheet_imports", "encoding")
