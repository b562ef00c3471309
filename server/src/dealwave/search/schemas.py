from dealwave.applications.schemas import ApplicationCard
from dealwave.core.schemas import Name, Schema


class SearchQuery(Schema):
    text: Name


class SearchResults(Schema):
    """`is_approximate` is true when nothing contains the text and `items` only resemble it."""

    items: list[ApplicationCard]
    has_more: bool
    is_approximate: bool
