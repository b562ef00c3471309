"""Finding the fund's applications that are probably the startup being entered."""

from urllib.parse import urlsplit

from sqlalchemy import ColumnElement, ColumnExpressionArgument, and_, func, literal, select, union

from dealwave.accounts.models import Fund, User
from dealwave.accounts.permissions import require_member
from dealwave.applications.cards import CARD_COLUMNS, build_card
from dealwave.applications.models import Application
from dealwave.applications.schemas import ApplicationPage
from dealwave.applications.scope import select_visible_applications
from dealwave.core.database import DatabaseSession
from dealwave.core.schemas import normalize_web_url
from dealwave.deals.schemas import DuplicateQuery

MAX_DUPLICATE_COUNT = 3
MIN_NAME_SIMILARITY = 0.55
THRESHOLD_SETTING = "pg_trgm.word_similarity_threshold"
LEGAL_FORM_PATTERN = (
    r"([ ,]+(inc|llc|ltd|limited|corp|corporation|plc|pvt|pte|pty|private|gmbh|ug|ag|ab|as|oy|ou"
    r"|aps|b\.?v|sas|sarl|s\.?a|s\.?l|s\.?r\.?l)\.?)+$"
)


def normalize_company_name(name: ColumnExpressionArgument[str]) -> ColumnElement[str]:
    return func.regexp_replace(func.normalize_search_text(name), LEGAL_FORM_PATTERN, "")


def list_website_variants(website: str) -> list[str]:
    """Return the spellings of `website` and of its home page; none for an incomplete address."""
    try:
        url = urlsplit(normalize_web_url(website))
    except ValueError:
        return []
    host = url.netloc.removeprefix("www.")
    return [
        f"{prefix}{host}{path}"
        for prefix in ("https://", "https://www.", "http://", "http://www.")
        for path in ("", url.path)
    ]


async def find_duplicates(
    session: DatabaseSession, *, user: User, query: DuplicateQuery
) -> ApplicationPage:
    require_member(user)
    threshold = str(MIN_NAME_SIMILARITY)
    await session.execute(select(func.set_config(THRESHOLD_SETTING, threshold, True)))
    typed_name = normalize_company_name(literal(query.name))
    similarity = func.similarity(typed_name, normalize_company_name(Application.name))
    # The first condition narrows the rows with the trigram index on `search_text`.
    has_similar_name = and_(
        Application.search_text.bool_op("%>")(typed_name), similarity >= MIN_NAME_SIMILARITY
    )
    candidates = select_visible_applications(user).where(Application.id != query.excluded_id)
    candidate_ids = candidates.with_only_columns(Application.id)
    duplicate_ids = union(
        candidate_ids.where(has_similar_name),
        candidate_ids.where(Application.website.in_(list_website_variants(query.website))),
    )
    rows = await session.execute(
        candidates.join_from(Application, Fund)
        .with_only_columns(*CARD_COLUMNS)
        .where(Application.id.in_(duplicate_ids))
        .order_by(similarity.desc(), Application.created_at.desc())
        .limit(MAX_DUPLICATE_COUNT)
    )
    cards = [build_card(session.settings, row) for row in rows]
    return ApplicationPage(items=cards, next_cursor=None)
