"""The pages of the public form."""

from dataclasses import dataclass
from http import HTTPStatus

from fastapi.responses import HTMLResponse, RedirectResponse

from dealwave.accounts.models import Fund
from dealwave.applications.options import build_fact_options
from dealwave.core.settings import Settings
from dealwave.core.templates import render_page
from dealwave.intake.answers import ROW_COUNT_BY_GROUP, FormAnswers
from dealwave.intake.models import FormDraft
from dealwave.media.service import SIZE_LIMIT_MB
from dealwave.media.urls import build_image_url
from dealwave.scoring.facts import PRODUCT_STAGE_LABELS, ROUND_LABELS


def flatten_answers(answers: FormAnswers) -> dict[str, object]:
    """Key the answers by input name, such as `askAmount` or `team.0.name`."""
    values = answers.model_dump(by_alias=True)
    for group in ROW_COUNT_BY_GROUP:
        for index, row in enumerate(values[group]):
            values |= {f"{group}.{index}.{name}": value for name, value in row.items()}
    return values


@dataclass(frozen=True)
class FormVisit:
    """The fund and draft of one request. A new draft is not stored until it is saved."""

    settings: Settings
    fund: Fund
    draft: FormDraft
    token: str

    @property
    def answers(self) -> FormAnswers:
        return FormAnswers.model_validate(self.draft.answers)

    @property
    def draft_path(self) -> str:
        return f"/apply/{self.fund.slug}/{self.token}"

    def redirect_to_step(self, query: str = "") -> RedirectResponse:
        return RedirectResponse(f"{self.draft_path}{query}", HTTPStatus.SEE_OTHER)

    def render_step(
        self, step: str, errors: dict[str, str] | None = None, **context: object
    ) -> HTMLResponse:
        return render_page(
            f"intake/{step}.html",
            status_code=HTTPStatus.UNPROCESSABLE_ENTITY if errors else HTTPStatus.OK,
            visit=self,
            fund_logo_url=build_image_url(self.settings, self.fund.logo_id),
            values=flatten_answers(self.answers),
            errors=errors or {},
            **context,
        )

    def render_form(self, errors: dict[str, str] | None = None) -> HTMLResponse:
        options = build_fact_options()
        return self.render_step(
            "form",
            errors,
            sectors=options.sectors,
            countries={country.code: country.name for country in options.countries},
            currencies={item.code: f"{item.code} · {item.name}" for item in options.currencies},
            rounds=ROUND_LABELS,
            product_stages=PRODUCT_STAGE_LABELS,
            row_counts=ROW_COUNT_BY_GROUP,
            size_limits_mb=SIZE_LIMIT_MB,
        )
