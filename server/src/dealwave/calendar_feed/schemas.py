from dealwave.core.schemas import Schema


class CalendarFeedLink(Schema):
    """`url` is null while the member has no subscription."""

    url: str | None
