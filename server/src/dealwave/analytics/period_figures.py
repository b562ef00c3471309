"""Totals and stage conversion for one cohort of applications."""

from sqlalchemy import ColumnElement, case, extract, func, select
from sqlalchemy.orm import InstrumentedAttribute

from dealwave.analytics.schemas import FunnelStep, PeriodFigures
from dealwave.applications.models import Application, Stage, StageChange
from dealwave.core.database import DatabaseSession

FUNNEL_STAGES = (Stage.NEW, Stage.IN_REVIEW, Stage.PIPELINE, Stage.PORTFOLIO)
SECONDS_PER_HOUR = 3600


def build_funnel_index(stage: InstrumentedAttribute[Stage]) -> ColumnElement[int]:
    return case(*((stage == step, index) for index, step in enumerate(FUNNEL_STAGES)), else_=0)


def build_funnel(counts: list[int]) -> list[FunnelStep]:
    return [
        FunnelStep(
            stage=stage,
            count=count,
            conversion_percent=int(100 * count / count_before + 0.5) if count_before else None,
        )
        for stage, count, count_before in zip(FUNNEL_STAGES, counts, [0, *counts], strict=False)
    ]


async def compute_period_figures(
    session: DatabaseSession, is_in_cohort: ColumnElement[bool]
) -> PeriodFigures:
    # Every stage that an application has had is its current one or the origin of a change.
    furthest_index = func.greatest(
        build_funnel_index(Application.stage), func.max(build_funnel_index(StageChange.from_stage))
    )
    decision_delay = func.min(StageChange.created_at) - Application.created_at
    cohort = (
        select(
            Application.score_total,
            furthest_index.label("furthest_index"),
            extract("epoch", decision_delay).label("decision_sec"),
        )
        .outerjoin(
            StageChange,
            (StageChange.application_id == Application.id) & StageChange.undone_at.is_(None),
        )
        .where(is_in_cohort)
        .group_by(Application.id)
        .subquery()
    )
    statement = select(
        func.round(func.avg(cohort.c.score_total)),
        func.percentile_cont(0.5).within_group(cohort.c.decision_sec),
        *(
            func.count().filter(cohort.c.furthest_index >= index)
            for index in range(len(FUNNEL_STAGES))
        ),
    )
    average_score, median_sec, *funnel_counts = (await session.execute(statement)).one()
    return PeriodFigures(
        application_count=funnel_counts[0],
        average_score=average_score,
        median_decision_hours=None if median_sec is None else median_sec / SECONDS_PER_HOUR,
        funnel=build_funnel(funnel_counts),
    )
