"""Applications as their founders see them."""

from collections import defaultdict
from collections.abc import Sequence
from typing import TypeVar
from uuid import UUID

from sqlalchemy import select

from dealwave.accounts.models import Fund, User
from dealwave.accounts.permissions import require_founder
from dealwave.accounts.service import select_members
from dealwave.applications.assessment import evaluate_application, explain_score, list_documents
from dealwave.applications.facts_edits import build_editable_facts
from dealwave.applications.investment_manager import INVESTMENT_MANAGER_ID
from dealwave.applications.models import Application, ApplicationDocument, AssessmentSource, Stage
from dealwave.applications.scope import select_visible_applications
from dealwave.core.database import DatabaseSession
from dealwave.core.pagination import Keyset, PageQuery
from dealwave.core.settings import Settings
from dealwave.documents.listing import build_founder_request
from dealwave.documents.models import DocumentRequest
from dealwave.founder.plan import build_goal
from dealwave.founder.schemas import (
    FounderApplicationDetail,
    FounderApplicationPage,
    FounderApplicationSummary,
    FounderDocument,
    InvestmentManager,
    PublicFund,
)
from dealwave.founder.scope import get_own_application, is_decided
from dealwave.founder.steps import can_promise_points, load_steps
from dealwave.media.urls import build_file_link, build_image_url
from dealwave.scoring.facts import DocumentKind
from dealwave.scoring.rubric import RubricResult

APPLICATION_KEYSET = Keyset([Application.created_at, Application.id])

RowT = TypeVar("RowT", ApplicationDocument, DocumentRequest)


async def load_rows_by_application(
    session: DatabaseSession, model: type[RowT], applications: Sequence[Application]
) -> defaultdict[UUID, list[RowT]]:
    application_ids = [application.id for application in applications]
    statement = select(model).where(model.application_id.in_(application_ids))
    rows_by_application: defaultdict[UUID, list[RowT]] = defaultdict(list)
    for row in await session.scalars(statement.order_by(model.created_at)):
        rows_by_application[row.application_id].append(row)
    return rows_by_application


def build_public_fund(settings: Settings, fund: Fund) -> PublicFund:
    return PublicFund(id=fund.id, name=fund.name, logo_url=build_image_url(settings, fund.logo_id))


def build_summary(
    settings: Settings,
    application: Application,
    *,
    fund: Fund,
    result: RubricResult,
    requests: Sequence[DocumentRequest],
) -> FounderApplicationSummary:
    return FounderApplicationSummary(
        id=application.id,
        name=application.name,
        startup_id=application.startup_id,
        fund=build_public_fund(settings, fund),
        stage=application.founder_stage,
        is_decided=is_decided(application),
        score_total=application.score_total,
        scores=application.scores,
        goal=build_goal(result) if can_promise_points(application) else None,
        pass_note=application.pass_note if application.founder_stage is Stage.PASSED else None,
        document_requests=[build_founder_request(settings, request) for request in requests],
        created_at=application.created_at,
    )


async def list_own_applications(
    session: DatabaseSession, *, user: User, query: PageQuery
) -> FounderApplicationPage:
    require_founder(user)
    statement = APPLICATION_KEYSET.select_page(select_visible_applications(user), query)
    rows = (await session.scalars(statement)).all()
    applications, next_cursor = APPLICATION_KEYSET.split_page(rows, query)
    funds = await session.scalars(select(Fund).where(Fund.id.in_({row.fund_id for row in rows})))
    fund_by_id = {fund.id: fund for fund in funds}
    documents = await load_rows_by_application(session, ApplicationDocument, applications)
    requests = await load_rows_by_application(session, DocumentRequest, applications)
    summaries = [
        build_summary(
            session.settings,
            application,
            fund=fund_by_id[application.fund_id],
            result=evaluate_application(application, documents[application.id]),
            requests=requests[application.id],
        )
        for application in applications
    ]
    return FounderApplicationPage(items=summaries, next_cursor=next_cursor)


def build_founder_document(settings: Settings, document: ApplicationDocument) -> FounderDocument:
    return FounderDocument(
        id=document.id,
        kind=document.kind,
        file=build_file_link(settings, document.file),
        is_being_read=document.kind is DocumentKind.DECK and document.deck_analysis is None,
    )


async def find_investment_manager(
    session: DatabaseSession, application: Application
) -> InvestmentManager | None:
    manager = await session.scalar(
        select_members(application.fund_id)
        .join(Application, User.id == INVESTMENT_MANAGER_ID)
        .where(Application.id == application.id)
    )
    if manager is None:
        return None
    photo_url = build_image_url(session.settings, manager.photo_id)
    return InvestmentManager(name=manager.name, photo_url=photo_url)


async def get_own_application_detail(
    session: DatabaseSession, *, user: User, application_id: UUID
) -> FounderApplicationDetail:
    application = await get_own_application(session, user=user, application_id=application_id)
    fund = await session.get_one(Fund, application.fund_id)
    documents = await list_documents(session, application_id=application_id)
    requests = await load_rows_by_application(session, DocumentRequest, [application])
    result = evaluate_application(application, documents)
    summary = build_summary(
        session.settings, application, fund=fund, result=result, requests=requests[application_id]
    )
    return FounderApplicationDetail(
        **dict(summary),
        **dict(build_editable_facts(session.settings, application)),
        has_platform_score=application.score_source is AssessmentSource.PLATFORM,
        missing_categories=application.missing_categories,
        explanation=explain_score(application, result),
        steps=await load_steps(session, application, result),
        documents=[
            build_founder_document(session.settings, document)
            for document in documents
            if not document.is_from_fund
        ],
        investment_manager=await find_investment_manager(session, application),
    )
