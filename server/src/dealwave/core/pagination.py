"""Keyset pagination with opaque cursors."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any, Generic, TypeVar, TypeVarTuple

from pydantic import Field, TypeAdapter
from pydantic_core import from_json, to_json
from sqlalchemy import Select, literal, tuple_
from sqlalchemy.orm import InstrumentedAttribute
from sqlalchemy.sql.elements import KeyedColumnElement

from dealwave.core.errors import FieldError
from dealwave.core.schemas import Schema

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 200

ItemT = TypeVar("ItemT")
ColumnTs = TypeVarTuple("ColumnTs")


class PageQuery(Schema):
    cursor: str | None = None
    limit: int = Field(default=DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


class Page(Schema, Generic[ItemT]):
    """Subclass it (`class CommentPage(Page[Comment])`) to name the schema in OpenAPI."""

    items: list[ItemT]
    next_cursor: str | None


@dataclass(frozen=True)
class Keyset:
    """A sort order over non-null `columns`, the last of which is unique."""

    columns: Sequence[InstrumentedAttribute[Any] | KeyedColumnElement[Any]]
    is_descending: bool = True

    def select_page(self, statement: Select[*ColumnTs], query: PageQuery) -> Select[*ColumnTs]:
        """Order and limit `statement`; one extra row tells `split_page` that more follow."""
        if query.cursor:
            key = tuple_(*self.columns)
            values = zip(self._decode_cursor(query.cursor), self.columns, strict=True)
            boundary = tuple_(*(literal(value, column.type) for value, column in values))
            statement = statement.where(key < boundary if self.is_descending else key > boundary)
        order = [column.desc() if self.is_descending else column.asc() for column in self.columns]
        return statement.order_by(*order).limit(query.limit + 1)

    def split_page(self, rows: Sequence[ItemT], query: PageQuery) -> tuple[list[ItemT], str | None]:
        """Return the rows of the page and the cursor of the next page."""
        page_rows = list(rows[: query.limit])
        if len(rows) <= query.limit:
            return page_rows, None
        values = [getattr(page_rows[-1], column.key) for column in self.columns]
        return page_rows, urlsafe_b64encode(to_json(values)).decode()

    def _decode_cursor(self, cursor: str) -> list[object]:
        try:
            values = from_json(urlsafe_b64decode(cursor))
            return [
                TypeAdapter(column.type.python_type).validate_python(value)
                for column, value in zip(self.columns, values, strict=True)
            ]
        except (ValueError, TypeError) as error:
            raise FieldError({"cursor": "Use the nextCursor of the previous page."}) from error
