from typing import Annotated

from pydantic import BaseModel, Field, StringConstraints

from dealwave.core.schemas import Schema
from dealwave.scoring.rubric import MAX_FINDING_COUNT

Finding = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=200)]


class WrittenSummary(BaseModel):
    summary: Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=800)]
    strengths: list[Finding] = Field(max_length=MAX_FINDING_COUNT)
    risks: list[Finding] = Field(max_length=MAX_FINDING_COUNT)


class AiSummaryStatus(Schema):
    """`is_available` is false without a model and where the platform supplies the summary."""

    is_available: bool
    is_pending: bool
    error_code: str | None
