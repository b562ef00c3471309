"""The write tools. They only describe a change; `runs.actions` applies it after Confirm."""

from collections.abc import Callable

from dealwave.agent.answers.blocks import Block, Caption, Paragraph
from dealwave.agent.plans.calls import MoveStageCall, RequestDocumentCall, SetLeadCall
from dealwave.agent.plans.fields import TextField
from dealwave.agent.plans.selection import list_text_values
from dealwave.agent.schemas import (
    ActionPayload,
    MoveStagePayload,
    RequestDocumentPayload,
    SetLeadPayload,
)
from dealwave.agent.tools.context import ToolContext, ToolResult, build_empty_result
from dealwave.agent.tools.labels import STAGE_LABELS
from dealwave.agent.tools.names import describe_member, resolve_member
from dealwave.agent.tools.query import NO_MATCH_MESSAGE, ApplicationQuery
from dealwave.applications.models import Application

MAX_PROPOSAL_COUNT = 20

# Returns the change for an application, or the reason why there is none.
ChangeBuilder = Callable[[Application], ActionPayload | Paragraph]


async def propose_changes(
    context: ToolContext, query: ApplicationQuery, build_change: ChangeBuilder
) -> ToolResult:
    statement = query.select_matches().where(query.restrict_rows(Application.id))
    rows, match_count = await context.fetch_rows(statement, MAX_PROPOSAL_COUNT)
    if not rows:
        return build_empty_result(query.labels, f"{NO_MATCH_MESSAGE} I proposed no change.")
    if match_count > MAX_PROPOSAL_COUNT:
        message = (
            f"That would change {match_count:,} applications, and I propose at most "
            f"{MAX_PROPOSAL_COUNT} changes at a time. Add a condition to narrow it down."
        )
        return ToolResult(outcome="too many", blocks=[Caption(query.labels), Paragraph(message)])

    changes = [build_change(application) for (application,) in rows]
    proposals = [change for change in changes if not isinstance(change, Paragraph)]
    blocks: list[Block] = [change for change in changes if isinstance(change, Paragraph)]
    # The cards of named startups need no caption to say how they were chosen.
    if proposals and not list_text_values(query.selection.conditions, TextField.NAME):
        blocks.append(Caption(query.labels))
    return ToolResult(
        outcome=f"{len(proposals)} proposed",
        blocks=blocks,
        proposals=proposals,
        application_ids=[application.id for (application,) in rows],
    )


async def propose_stage_moves(
    context: ToolContext, call: MoveStageCall, query: ApplicationQuery
) -> ToolResult:
    def build_change(application: Application) -> ActionPayload | Paragraph:
        if application.stage is call.stage:
            return Paragraph(f"{application.name} is already at “{STAGE_LABELS[call.stage]}”.")
        return MoveStagePayload(
            application_id=application.id,
            application_name=application.name,
            expected_stage=application.stage,
            stage=call.stage,
        )

    return await propose_changes(context, query, build_change)


async def propose_leads(
    context: ToolContext, call: SetLeadCall, query: ApplicationQuery
) -> ToolResult:
    lead = await resolve_member(context, call.lead) if call.lead else None
    lead_id, lead_name = (lead.id, describe_member(context, lead)) if lead else (None, "no one")

    def build_change(application: Application) -> ActionPayload | Paragraph:
        if application.lead_manager_id == lead_id:
            return Paragraph(f"{application.name} is already led by {lead_name}.")
        return SetLeadPayload(
            application_id=application.id,
            application_name=application.name,
            expected_lead_id=application.lead_manager_id,
            lead_manager_id=lead_id,
        )

    return await propose_changes(context, query, build_change)


async def propose_document_requests(
    context: ToolContext, call: RequestDocumentCall, query: ApplicationQuery
) -> ToolResult:
    def build_change(application: Application) -> ActionPayload | Paragraph:
        if application.startup_id is None:
            return Paragraph(
                f"{application.name} is private to your fund. "
                "Invite its founder before requesting a document."
            )
        return RequestDocumentPayload(
            application_id=application.id,
            application_name=application.name,
            document_name=call.document_name,
        )

    return await propose_changes(context, query, build_change)
