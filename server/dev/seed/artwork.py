"""Logos, decks and other files, drawn from a seeded startup's data."""

import json
from functools import cache
from io import BytesIO

from fpdf import FPDF
from PIL import Image, ImageColor, ImageDraw, ImageFont, ImageOps

from dealwave.core.database import DatabaseSession
from dealwave.media.models import FilePurpose, StoredFile
from dealwave.media.service import claim_file, store_file
from dev.seed.datasets import SeedStartup
from dev.settings import PROJECT_DIRECTORY

ICON_PACKAGE_DIRECTORY = PROJECT_DIRECTORY / "node_modules/@react-native-vector-icons/lucide"
LOGO_SIZE_PX = 384


@cache
def load_icon_code_points() -> dict[str, int]:
    return dict(json.loads((ICON_PACKAGE_DIRECTORY / "glyphmaps/Lucide.json").read_bytes()))


@cache
def draw_logo(icon: str, color: str) -> bytes:
    red, green, blue, *_ = ImageColor.getrgb(color)
    shade = (int(red * 0.6), int(green * 0.65), int(blue * 0.8))
    gradient = Image.linear_gradient("L").resize((LOGO_SIZE_PX, LOGO_SIZE_PX))
    logo = ImageOps.colorize(gradient, black=color, white=shade)
    font = ImageFont.truetype(ICON_PACKAGE_DIRECTORY / "fonts/Lucide.ttf", LOGO_SIZE_PX * 0.54)
    center = (LOGO_SIZE_PX / 2, LOGO_SIZE_PX / 2)
    ImageDraw.Draw(logo).text(center, chr(load_icon_code_points()[icon]), font=font, anchor="mm")
    output = BytesIO()
    logo.save(output, "PNG")
    return output.getvalue()


def draw_slides(slides: dict[str, str | None], color: str = "#1B5BF5") -> bytes:
    """Return a PDF with one page for each title in `slides` that has a text."""
    document = FPDF(orientation="landscape")
    document.core_fonts_encoding = "windows-1252"
    document.set_margins(24, 48)
    for title, text in slides.items():
        if text:
            document.add_page()
            document.set_text_color(*ImageColor.getrgb(color)[:3])
            document.set_font("Helvetica", style="B", size=40)
            document.multi_cell(0, 22, title, align="L", new_x="LMARGIN")
            document.set_text_color(14, 21, 38)
            document.set_font("Helvetica", size=22)
            document.multi_cell(0, 12, text, align="L")
    return bytes(document.output())


def draw_deck(startup: SeedStartup) -> bytes:
    slides = {
        startup.name: f"{startup.sector} · {startup.city}",
        "The problem": startup.problem,
        "Our solution": startup.description,
        "Market": startup.market,
        "Traction": f"{startup.customer_count} customers" if startup.customer_count else None,
        "Business model": startup.business_model,
        "Competition": startup.advantage,
        "Team": "\n".join(f"{member.name}, {member.role}" for member in startup.team),
        "Use of funds": startup.use_of_funds,
        "Contact": startup.founder_email,
    }
    return draw_slides(slides | dict.fromkeys(startup.omitted_slides), startup.color)


async def store_logo(session: DatabaseSession, *, icon: str, color: str) -> StoredFile:
    logo = await store_file(
        session,
        content=BytesIO(draw_logo(icon, color)),
        purpose=FilePurpose.IMAGE,
        name="logo.png",
        content_type="image/png",
    )
    await claim_file(session, logo, field="logo")
    return logo


async def store_pdf(session: DatabaseSession, *, name: str, content: bytes) -> StoredFile:
    document = await store_file(
        session,
        content=BytesIO(content),
        purpose=FilePurpose.DOCUMENT,
        name=f"{name}.pdf",
        content_type="application/pdf",
    )
    await claim_file(session, document, field="file")
    return document
