"""The users' words for fields and their values."""

from collections.abc import Mapping
from typing import Any

from dealwave.agent.plans.fields import ColumnField, DateField, FlagField, NumberField, TextField
from dealwave.applications.models import PassReason, Stage
from dealwave.core.schemas import COUNTRY_NAMES
from dealwave.scoring.criterion import Category
from dealwave.scoring.facts import PRODUCT_STAGE_LABELS, ROUND_LABELS


def convert_to_label(identifier: str) -> str:
    return identifier.replace("_", " ").capitalize()


STAGE_LABELS = {stage: convert_to_label(stage) for stage in Stage}
CATEGORY_LABELS = {category: convert_to_label(category) for category in Category} | {
    Category.DECK: "Pitch deck"
}
PASS_REASON_LABELS = {reason: convert_to_label(reason) for reason in PassReason} | {
    PassReason.THESIS: "Outside thesis"
}
VALUE_LABELS: dict[ColumnField, Mapping[Any, str]] = {
    TextField.STAGE: STAGE_LABELS,
    TextField.ROUND: ROUND_LABELS,
    TextField.COUNTRY: COUNTRY_NAMES,
    TextField.PRODUCT_STAGE: PRODUCT_STAGE_LABELS,
    TextField.PASS_REASON: PASS_REASON_LABELS,
}
IRREGULAR_FIELD_LABELS: dict[ColumnField, str] = {
    NumberField.REVENUE: "Monthly revenue",
    NumberField.INACTIVE_DAYS: "Days inactive",
}
UNIT_SUFFIXES: dict[ColumnField, str] = {NumberField.GROWTH: "%/mo", NumberField.RUNWAY: " mo"}
CONDITION_PREFIXES: dict[ColumnField, str] = {
    TextField.DESCRIPTION: "mentioning ",
    TextField.LEAD: "led by ",
    TextField.MOVED_BY: "moved by ",
    TextField.PASS_REASON: "pass reason: ",
    TextField.PRODUCT_STAGE: "product: ",
    DateField.APPLIED: "applied ",
    DateField.MOVED: "moved ",
    DateField.LAST_ACTIVITY: "last active ",
}
# The wording when the flag is true and when it is false.
FLAG_LABELS = {
    FlagField.FITS_THESIS: ("fits the thesis", "outside the thesis"),
    FlagField.HAS_LEAD: ("with a lead", "no lead"),
    FlagField.HAS_DECK: ("with a pitch deck", "no pitch deck"),
    FlagField.HAS_CAP_TABLE: ("with a cap table", "no cap table"),
    FlagField.HAS_FINANCIAL_MODEL: ("with a financial model", "no financial model"),
    FlagField.HAS_PITCH_VIDEO: ("with a video pitch", "no video pitch"),
    FlagField.HAS_OPEN_REQUEST: ("with a document outstanding", "no document outstanding"),
    FlagField.HAS_UPCOMING_MEETING: ("with an upcoming meeting", "no upcoming meeting"),
    FlagField.HAS_LIMITED_DATA: ("limited data", "complete data"),
    FlagField.HAS_APPLIED_BEFORE: ("applied before", "first application"),
    FlagField.IS_LIKED_BY_ME: ("liked by you", "not liked by you"),
    FlagField.IS_PRIVATE: ("private to the fund", "founder has access"),
}


def get_field_label(field: ColumnField) -> str:
    return IRREGULAR_FIELD_LABELS.get(field, convert_to_label(field))


def get_value_label(field: ColumnField, value: str) -> str:
    return VALUE_LABELS.get(field, {}).get(value, value)
