"""Team criteria. They read only commitment, skills and experience, never who a person is."""

from dealwave.scoring.criterion import Criterion, format_count
from dealwave.scoring.facts import RubricInput, TeamMember

FULL_TEAM_SIZE = 2
FULL_EXPERIENCE_YEARS = 10


def create_team_criterion(key: str, label: str, max_points: int, advice: str) -> Criterion:
    return Criterion(
        key=f"team_{key}", field="team", label=label, max_points=max_points, advice=advice
    )


def score_size(team: list[TeamMember]) -> Criterion:
    criterion = create_team_criterion("size", "Core team", 25, "List at least two team members")
    if team:
        criterion.award_points(len(team) / FULL_TEAM_SIZE, format_count(len(team), "member"))
    if len(team) == 1:
        criterion.risk = "Solo founder"
    return criterion


def score_commitment(team: list[TeamMember]) -> Criterion:
    criterion = create_team_criterion("full_time", "Commitment", 25, "Have the team go full time")
    if not team:
        return criterion
    full_time_count = sum(member.is_full_time for member in team)
    evidence = f"{full_time_count} of {len(team)} full time"
    criterion.award_points(full_time_count / len(team), evidence)
    if full_time_count == 0:
        criterion.risk = "No one is listed as full time"
    return criterion


def score_technical_skill(team: list[TeamMember]) -> Criterion:
    advice = "Add someone who builds the product"
    criterion = create_team_criterion("technical", "Builder", 20, advice)
    if any(member.is_technical for member in team):
        criterion.award_points(1, "The team builds its own product")
    elif team:
        criterion.award_points(0, "No technical team member listed")
        criterion.risk = criterion.evidence
    return criterion


def score_experience(team: list[TeamMember]) -> Criterion:
    advice = f"Show {FULL_EXPERIENCE_YEARS} combined years in your field"
    criterion = create_team_criterion("experience", "Experience", 20, advice)
    if all(member.experience_years is None for member in team):
        return criterion
    total_years = sum(member.experience_years or 0 for member in team)
    evidence = f"{format_count(total_years, 'combined year')} in the field"
    criterion.award_points(total_years / FULL_EXPERIENCE_YEARS, evidence)
    if criterion.is_satisfied:
        criterion.strength = evidence
    return criterion


def score_founding_history(team: list[TeamMember]) -> Criterion:
    advice = "Add someone who has founded a company"
    criterion = create_team_criterion("repeat_founder", "Founded before", 10, advice)
    repeat_founder_count = sum(member.has_founded_before for member in team)
    if repeat_founder_count:
        criterion.award_points(1, format_count(repeat_founder_count, "repeat founder"))
        criterion.strength = f"{criterion.evidence} on the team"
    elif team:
        criterion.award_points(0, "First company")
    return criterion


def score_team(rubric_input: RubricInput) -> list[Criterion]:
    team = rubric_input.facts.team
    return [
        score_size(team),
        score_commitment(team),
        score_technical_skill(team),
        score_founding_history(team),
        score_experience(team),
    ]
