"""Thesis fit as one SQL expression, used both to label cards and to filter them."""

from typing import Any

from sqlalchemy import ColumnElement, Text, and_, any_, case, cast, func, or_
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import InstrumentedAttribute

from dealwave.accounts.models import Fund
from dealwave.applications.models import Application
from dealwave.applications.schemas import ThesisFit


def build_list_match(
    value: InstrumentedAttribute[Any], accepted_values: InstrumentedAttribute[list[str]]
) -> ColumnElement[bool]:
    """True for an empty list or a listed value (in any case), and NULL for an unknown value."""
    lowercase_values = cast(func.lower(cast(accepted_values, Text)), ARRAY(Text))
    return or_(func.cardinality(accepted_values) == 0, func.lower(value) == any_(lowercase_values))


def build_thesis_fit() -> ColumnElement[str | None]:
    """NULL when the fund has no thesis or a fact that the thesis needs is unknown."""
    ask = Application.ask_reference_eur
    matches = {
        ThesisFit.SECTOR: build_list_match(Application.sector, Fund.thesis_sectors),
        ThesisFit.ROUND: build_list_match(Application.round, Fund.thesis_rounds),
        ThesisFit.COUNTRY: build_list_match(Application.country, Fund.thesis_countries),
        ThesisFit.CHEQUE: and_(
            or_(Fund.min_cheque_reference_eur.is_(None), ask >= Fund.min_cheque_reference_eur),
            or_(Fund.max_cheque_reference_eur.is_(None), ask <= Fund.max_cheque_reference_eur),
        ),
    }
    has_thesis = or_(
        func.cardinality(Fund.thesis_sectors + Fund.thesis_rounds + Fund.thesis_countries) > 0,
        func.coalesce(Fund.min_cheque, Fund.max_cheque).is_not(None),
    )
    return case(
        *((~match, mismatch.value) for mismatch, match in matches.items()),
        (and_(has_thesis, *matches.values()), ThesisFit.FITS.value),
    )


# Valid in a statement that joins `Fund`.
THESIS_FIT = build_thesis_fit()
