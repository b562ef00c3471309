"""Declarative base and the column types that all tables share."""

import enum
from datetime import datetime
from decimal import Decimal
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import DateTime, Enum, MetaData, Numeric, Text, Uuid
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column, registry

from dealwave.core.clock import get_current_time

JsonObject = dict[str, Any]
ColumnValues = dict[str, Any]

NAMING_CONVENTION = {
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
    "pk": "pk_%(table_name)s",
}

# Stored as text, so that adding an enum member needs no migration.
ENUM_TYPE = Enum(
    enum.Enum,
    native_enum=False,
    length=32,
    values_callable=lambda members: [member.value for member in members],
)


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(naming_convention=NAMING_CONVENTION),
        type_annotation_map={
            str: Text,
            datetime: DateTime(timezone=True),
            Decimal: Numeric(18, 2),
            enum.Enum: ENUM_TYPE,
            enum.StrEnum: ENUM_TYPE,
            list[str]: ARRAY(Text),
            list[UUID]: ARRAY(Uuid),
            JsonObject: JSONB(none_as_null=True),
            list[JsonObject]: JSONB(none_as_null=True),
        },
    )


class Entity(Base):
    """A table with a UUID primary key and a creation time."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-2)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time, sort_order=-1)
