"""Thesis fit in SQL, used both to label cards and to filter them."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, any_, case, false, func, or_, select

from dealwave.accounts.models import Fund
from dealwave.applications.models import Application
from dealwave.applications.schemas import ThesisFit

HAS_THESIS = or_(
    func.cardinality(Fund.thesis_sectors + Fund.thesis_rounds + Fund.thesis_countries) > 0,
    func.coalesce(Fund.min_cheque, Fund.max_cheque).is_not(None),
)
SELECT_LOWERCASE_SECTORS = select(func.lower(func.unnest(Fund.thesis_sectors)))


def build_matches(lowercase_sectors: Select[Any]) -> dict[ThesisFit, ColumnElement[bool]]:
    """Each is true for an accepted value or an empty part, and NULL for an unknown value."""
    ask = Application.ask_reference_eur
    return {
        ThesisFit.SECTOR: or_(
            func.cardinality(Fund.thesis_sectors) == 0,
            func.lower(Application.sector).in_(lowercase_sectors),
        ),
        ThesisFit.ROUND: or_(
            func.cardinality(Fund.thesis_rounds) == 0, Application.round == any_(Fund.thesis_rounds)
        ),
        ThesisFit.COUNTRY: or_(
            func.cardinality(Fund.thesis_countries) == 0,
            Application.country == any_(Fund.thesis_countries),
        ),
        ThesisFit.CHEQUE: and_(
            or_(Fund.min_cheque_reference_eur.is_(None), ask >= Fund.min_cheque_reference_eur),
            or_(Fund.max_cheque_reference_eur.is_(None), ask <= Fund.max_cheque_reference_eur),
        ),
    }


def build_thesis_filter(fund_id: UUID) -> ColumnElement[bool]:
    """Valid in a statement that joins `Fund`. The sectors are read once, not for every row."""
    lowercase_sectors = SELECT_LOWERCASE_SECTORS.where(Fund.id == fund_id).correlate(None)
    # PostgreSQL expects almost no row to pass the separate conditions, and sorts a whole stage.
    # It expects half of them to pass `coalesce`, and reads a page from the index instead.
    is_match = func.coalesce(and_(*build_matches(lowercase_sectors).values()), false())
    return and_(HAS_THESIS, is_match)


def build_thesis_fit() -> ColumnElement[str | None]:
    """NULL when the fund has no thesis or a fact that the thesis needs is unknown."""
    matches = build_matches(SELECT_LOWERCASE_SECTORS.correlate(Fund))
    return case(
        *((~match, mismatch.value) for mismatch, match in matches.items()),
        (and_(HAS_THESIS, *matches.values()), ThesisFit.FITS.value),
    )


# Valid in a statement that joins `Fund`.
THESIS_FIT = build_thesis_fit()
