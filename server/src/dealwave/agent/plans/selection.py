"""Which applications a tool call is about. The docstrings are part of the model's schema."""

from collections.abc import Iterable
from datetime import date
from enum import StrEnum, auto
from typing import Annotated, Self

from pydantic import BaseModel, ConfigDict, Field, model_validator

from dealwave.agent.plans.fields import ColumnField, DateField, FlagField, NumberField, TextField
from dealwave.agent.plans.regions import CODES_BY_REGION
from dealwave.applications.models import PassReason, Stage
from dealwave.core.schemas import COUNTRY_NAMES, MAX_AMOUNT, CurrencyCode, Name
from dealwave.scoring.facts import ProductStage, Round

CURRENT_USER = "me"
ALLOWED_VALUES: dict[TextField, set[str]] = {
    TextField.STAGE: set(Stage),
    TextField.ROUND: set(Round),
    TextField.PRODUCT_STAGE: set(ProductStage),
    TextField.PASS_REASON: set(PassReason),
    TextField.COUNTRY: {*COUNTRY_NAMES, *CODES_BY_REGION},
}

PlanDate = Annotated[date, Field(ge=date(1970, 1, 1), le=date(2200, 1, 1))]
RowLimit = Annotated[int, Field(ge=1, le=10_000)]


class PlanModel(BaseModel):
    # An unknown key could be a condition, and dropping it would widen the answer.
    model_config = ConfigDict(extra="forbid", frozen=True)


class Comparison(StrEnum):
    """`above` and `below` exclude the value itself."""

    ABOVE = auto()
    AT_LEAST = auto()
    BELOW = auto()
    AT_MOST = auto()
    EXACTLY = auto()


class NumberCondition(PlanModel):
    """`currency` applies to amounts and defaults to the user's."""

    field: NumberField
    comparison: Comparison
    value: float = Field(gt=-MAX_AMOUNT, lt=MAX_AMOUNT)
    currency: CurrencyCode | None = None


class TextCondition(PlanModel):
    """Matches any of `values`, or with `is_negated` none of them."""

    field: TextField
    values: list[Name] = Field(min_length=1, max_length=100)
    is_negated: bool = False

    @model_validator(mode="after")
    def validate_values(self) -> Self:
        if self.field in ALLOWED_VALUES and not ALLOWED_VALUES[self.field].issuperset(self.values):
            raise ValueError(f"values {self.values} are not valid for field '{self.field}'")
        return self


class Period(PlanModel):
    """Days in the user's time zone, both inclusive. A null bound is open."""

    start: PlanDate | None = None
    end: PlanDate | None = None


class DateCondition(PlanModel):
    field: DateField
    period: Period


class FlagCondition(PlanModel):
    """A number field is true when its value is above zero."""

    field: FlagField | NumberField
    is_true: bool


class EitherCondition(PlanModel):
    any_of: list[NumberCondition | FlagCondition] = Field(min_length=2, max_length=5)


Condition = NumberCondition | TextCondition | DateCondition | FlagCondition | EitherCondition


class Order(PlanModel):
    field: ColumnField
    is_descending: bool = True


class Selection(PlanModel):
    """The applications that meet all `conditions`; set `limit` only when the user gives one."""

    conditions: list[Condition] = Field(default=[], max_length=30)
    order: Order | None = None
    limit: RowLimit | None = None


def list_text_values(conditions: Iterable[Condition], field: TextField) -> list[str]:
    """Return the values that `conditions` ask for in `field`, without the excluded ones."""
    return [
        value
        for item in conditions
        if isinstance(item, TextCondition) and item.field is field and not item.is_negated
        for value in item.values
    ]


def list_condition_fields(condition: Condition) -> list[ColumnField | FlagField]:
    if isinstance(condition, EitherCondition):
        return [alternative.field for alternative in condition.any_of]
    return [condition.field]
