"""The properties of an application that a plan can filter, sort, group and show."""

from enum import StrEnum, auto


class NumberField(StrEnum):
    """Scores run from 0 to 100. Revenue and growth (percent) are monthly; runway is in months."""

    SCORE = auto()
    APPLICATION_SCORE = auto()
    DECK_SCORE = auto()
    TRACTION_SCORE = auto()
    TEAM_SCORE = auto()
    PRODUCT_SCORE = auto()
    MATERIALS_SCORE = auto()
    ASK = auto()
    ROUND_SIZE = auto()
    REVENUE = auto()
    ANNUAL_REVENUE = auto()
    GROWTH = auto()
    CUSTOMERS = auto()
    RUNWAY = auto()
    TEAM_SIZE = auto()
    LIKES = auto()
    COMMENTS = auto()
    DOCUMENTS = auto()
    INACTIVE_DAYS = auto()
    DAYS_IN_STAGE = auto()


class TextField(StrEnum):
    """A condition on `description` matches words in the name, sector, team or description."""

    ID = auto()
    NAME = auto()
    DESCRIPTION = auto()
    STAGE = auto()
    SECTOR = auto()
    ROUND = auto()
    COUNTRY = auto()
    CITY = auto()
    LEAD = auto()
    MOVED_BY = auto()
    PRODUCT_STAGE = auto()
    PASS_REASON = auto()
    FOUNDERS = auto()
    WEBSITE = auto()
    MONTH = auto()
    WEEK = auto()


class DateField(StrEnum):
    """`moved` is the date on which the application entered its current stage."""

    APPLIED = auto()
    MOVED = auto()
    LAST_ACTIVITY = auto()


class FlagField(StrEnum):
    FITS_THESIS = auto()
    HAS_LEAD = auto()
    HAS_DECK = auto()
    HAS_CAP_TABLE = auto()
    HAS_FINANCIAL_MODEL = auto()
    HAS_PITCH_VIDEO = auto()
    HAS_OPEN_REQUEST = auto()
    HAS_UPCOMING_MEETING = auto()
    HAS_LIMITED_DATA = auto()
    HAS_APPLIED_BEFORE = auto()
    IS_LIKED_BY_ME = auto()
    IS_PRIVATE = auto()


ColumnField = NumberField | TextField | DateField

CATEGORY_FIELDS = (
    NumberField.APPLICATION_SCORE,
    NumberField.DECK_SCORE,
    NumberField.TRACTION_SCORE,
    NumberField.TEAM_SCORE,
    NumberField.PRODUCT_SCORE,
    NumberField.MATERIALS_SCORE,
)
SCORE_FIELDS = (NumberField.SCORE, *CATEGORY_FIELDS)
MONEY_FIELDS = (
    NumberField.ASK,
    NumberField.ROUND_SIZE,
    NumberField.REVENUE,
    NumberField.ANNUAL_REVENUE,
)
