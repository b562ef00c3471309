"""Chooses the scenes of a pitch. A scene without data is skipped."""

from dataclasses import replace

import httpx

from dealwave.core.money import format_amount
from dealwave.core.schemas import COUNTRY_NAMES
from dealwave.pitches.script import PitchScript, extract_statement
from dealwave.pitches.video.scenes import (
    AskScene,
    ClosingScene,
    Figure,
    IntroScene,
    Person,
    Scene,
    StatementScene,
    TeamScene,
    TractionScene,
)
from dealwave.pitches.video.typography import clean_text
from dealwave.scoring.facts import ROUND_LABELS, ApplicationFacts, ProductStage, TeamMember

TARGET_SCENE_COUNT = 5
MIN_PLANNED_DURATION_SEC = 11
MAX_FIGURE_COUNT = 2
MAX_FIGURE_LENGTH = 12
MAX_PERSON_COUNT = 3
PRODUCT_STATEMENTS: dict[ProductStage | None, str] = {
    ProductStage.PROTOTYPE: "We have built a prototype.",
    ProductStage.BETA: "Our product is in beta.",
    ProductStage.LIVE: "Our product is live.",
}


def join_details(*parts: str | None) -> str | None:
    return " · ".join(filter(None, map(clean_text, parts))) or None


def build_traction_scene(facts: ApplicationFacts) -> TractionScene | None:
    figures = []
    growth_percent = round(facts.monthly_growth_percent or 0, 1)
    if facts.monthly_revenue:
        revenue = format_amount(facts.monthly_revenue, facts.currency)
        note = f"growing {growth_percent:g}% a month" if growth_percent > 0 else None
        figures.append(Figure("Monthly revenue", revenue, note))
    elif growth_percent > 0:
        figures.append(Figure("Monthly growth", f"{growth_percent:g}%"))
    if facts.customer_count:
        noun = "Customer" if facts.customer_count == 1 else "Customers"
        figures.append(Figure(noun, f"{facts.customer_count:,}"))
    for metric in facts.metrics:
        label, value = clean_text(metric.label), clean_text(metric.value)
        if label and value and len(value) <= MAX_FIGURE_LENGTH:
            figures.append(Figure(label, value))
    return TractionScene(figures[:MAX_FIGURE_COUNT]) if figures else None


def describe_member(member: TeamMember) -> str | None:
    if member.has_founded_before:
        return join_details(member.role, "Repeat founder")
    if member.experience_years and member.experience_years > 1:
        return join_details(member.role, f"{member.experience_years} years’ experience")
    return clean_text(member.role)


def build_team_scene(facts: ApplicationFacts) -> TeamScene | None:
    people = [
        Person(name, describe_member(member))
        for member in facts.team
        if (name := clean_text(member.name))
    ][:MAX_PERSON_COUNT]
    return TeamScene(people, omitted_count=len(facts.team) - len(people)) if people else None


def build_ask_scene(facts: ApplicationFacts, use_of_funds: str | None) -> AskScene | None:
    amount = facts.ask_amount or facts.round_size
    if not amount:
        if facts.round is None:
            return None
        return AskScene(Figure("Raising", ROUND_LABELS[facts.round]), None, use_of_funds)
    heading = "The ask" if facts.ask_amount else "Raising"
    label = f"{heading} · {ROUND_LABELS[facts.round]}" if facts.round else heading
    note, round_share = None, None
    if facts.round_size and amount < facts.round_size:
        note = f"of our {format_amount(facts.round_size, facts.currency)} round"
        round_share = float(amount / facts.round_size)
    figure = Figure(label, format_amount(amount, facts.currency), note)
    return AskScene(figure, round_share, use_of_funds)


def build_supplementary_scenes(facts: ApplicationFacts) -> list[StatementScene]:
    text_by_label = {
        "The problem": facts.problem,
        "Why us": facts.advantage,
        "The market": facts.market,
        "How we earn": facts.business_model,
        "Where we are": PRODUCT_STATEMENTS.get(facts.product_stage),
    }
    return [
        StatementScene(label, statement)
        for label, text in text_by_label.items()
        if (statement := extract_statement(text))
    ]


def stretch_to_minimum_duration(scenes: list[Scene]) -> list[Scene]:
    factor = max(1, MIN_PLANNED_DURATION_SEC / sum(scene.duration_sec for scene in scenes))
    return [replace(scene, duration_sec=scene.duration_sec * factor) for scene in scenes]


def build_storyboard(facts: ApplicationFacts, script: PitchScript, website_url: str) -> list[Scene]:
    domain = clean_text(httpx.URL(website_url).host.removeprefix("www."))
    name = clean_text(facts.name) or domain
    location = clean_text(facts.city) or COUNTRY_NAMES.get(facts.country or "")
    opening: list[Scene] = [IntroScene(name, script.tagline, join_details(facts.sector, location))]
    if script.description:
        opening.append(StatementScene("What we do", script.description))
    candidates = (
        build_traction_scene(facts),
        build_team_scene(facts),
        build_ask_scene(facts, script.use_of_funds),
        ClosingScene(domain),
    )
    ending = [scene for scene in candidates if scene is not None]
    missing_count = max(0, TARGET_SCENE_COUNT - len(opening) - len(ending))
    supplements = build_supplementary_scenes(facts)[:missing_count]
    return stretch_to_minimum_duration([*opening, *supplements, *ending])
