from datetime import datetime

from dealwave.core.schemas import Schema


class TodayCounts(Schema):
    arrival_count: int
    day_ends_at: datetime
    document_count: int
