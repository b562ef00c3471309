"""The layout of each scene. The height limits of its styles add up to the content area."""

from PIL import Image, ImageDraw
from PIL.ImageFont import FreeTypeFont

from dealwave.pitches.video.column import Column
from dealwave.pitches.video.elements import Bar, Sprite
from dealwave.pitches.video.format import CONTENT_WIDTH_PX
from dealwave.pitches.video.palette import Palette
from dealwave.pitches.video.scenes import (
    AskScene,
    ClosingScene,
    Figure,
    IntroScene,
    Scene,
    StatementScene,
    TeamScene,
    TractionScene,
)
from dealwave.pitches.video.shapes import draw_rounded_mask
from dealwave.pitches.video.typography import TextStyle, fit_text, load_font

TITLE = TextStyle("Bold", max_size_px=116, min_size_px=40, max_height_px=230, line_height_em=1.08)
STATEMENT = TextStyle(
    "Bold", max_size_px=76, min_size_px=40, max_height_px=520, line_height_em=1.14
)
HERO_NUMBER = TextStyle(
    "Bold", max_size_px=164, min_size_px=48, max_height_px=180, line_height_em=1.1
)
HEADING = TextStyle("Bold", max_size_px=96, min_size_px=48, max_height_px=110, line_height_em=1.1)
HIGHLIGHT = TextStyle("SemiBold", max_size_px=44, min_size_px=32, max_height_px=106)
LABEL = TextStyle("Medium", max_size_px=36, min_size_px=28, max_height_px=44)
PARAGRAPH = TextStyle(
    "Medium", max_size_px=36, min_size_px=28, max_height_px=200, line_height_em=1.3
)
DOMAIN = TextStyle("SemiBold", max_size_px=44, min_size_px=20, max_height_px=54)
PERSON_NAME = TextStyle("Bold", max_size_px=48, min_size_px=28, max_height_px=68)
PERSON_DETAILS = TextStyle("Medium", max_size_px=32, min_size_px=24, max_height_px=58)

DIVIDER_HEIGHT_PX = 2
SHARE_BAR_HEIGHT_PX = 16
AVATAR_SIZE_PX = 104
AVATAR_FONT_SIZE_PX = 40
PERSON_TEXT_LEFT_PX = 128
PILL_HEIGHT_PX = 84
PILL_PADDING_PX = 36


def build_pill(text: str, font: FreeTypeFont, size_px: tuple[int, int], palette: Palette) -> Sprite:
    pill = Image.new("RGB", size_px, palette.accent)
    center_px = (pill.width / 2, pill.height / 2)
    ImageDraw.Draw(pill).text(center_px, text, palette.lower_background, font, "mm")
    pill.putalpha(draw_rounded_mask(size_px, pill.height / 2))
    return Sprite(pill)


def add_hero_figure(column: Column, figure: Figure, palette: Palette) -> None:
    column.add_text(figure.label, LABEL, palette.secondary_text)
    column.add_number(figure.value, HERO_NUMBER)
    column.add_text(figure.note, HIGHLIGHT, palette.accent, margin_top_px=4)


def add_intro(column: Column, scene: IntroScene, palette: Palette) -> None:
    column.add_text(scene.name, TITLE, margin_top_px=40)
    column.add_text(scene.tagline, HIGHLIGHT, palette.accent, margin_top_px=16)
    column.add_text(scene.details, LABEL, palette.secondary_text, margin_top_px=20)


def add_statement(column: Column, scene: StatementScene, palette: Palette) -> None:
    column.add_text(scene.label, HIGHLIGHT, palette.accent)
    column.add_text(scene.text, STATEMENT, margin_top_px=24)


def add_traction(column: Column, scene: TractionScene, palette: Palette) -> None:
    hero_figure, *other_figures = scene.figures
    add_hero_figure(column, hero_figure, palette)
    for figure in other_figures:
        column.add_space(52)
        column.add_element(Bar(CONTENT_WIDTH_PX, DIVIDER_HEIGHT_PX), DIVIDER_HEIGHT_PX)
        column.add_space(44)
        column.add_number(figure.value, HEADING)
        column.add_text(figure.label, LABEL, palette.secondary_text)


def add_team(column: Column, scene: TeamScene, palette: Palette) -> None:
    column.add_text("The team", HEADING)
    font = load_font("Bold", AVATAR_FONT_SIZE_PX)
    for person in scene.people:
        initials = "".join(word[0] for word in person.name.split()[:2]).upper()
        avatar = build_pill(initials, font, (AVATAR_SIZE_PX, AVATAR_SIZE_PX), palette)
        column.add_space(34)
        avatar_bottom_px = column.height_px + AVATAR_SIZE_PX
        column.add_element(avatar, height_px=0)
        column.add_space(2 if person.details else 22)
        column.add_text(person.name, PERSON_NAME, left_px=PERSON_TEXT_LEFT_PX)
        column.add_text(
            person.details, PERSON_DETAILS, palette.secondary_text, left_px=PERSON_TEXT_LEFT_PX
        )
        column.add_space(max(0, avatar_bottom_px - column.height_px))
    if scene.omitted_count:
        text = f"and {scene.omitted_count} more"
        column.add_text(text, LABEL, palette.secondary_text, margin_top_px=24)


def add_ask(column: Column, scene: AskScene, palette: Palette) -> None:
    add_hero_figure(column, scene.figure, palette)
    if scene.round_share is not None:
        bar = Bar(CONTENT_WIDTH_PX, SHARE_BAR_HEIGHT_PX, scene.round_share, palette.accent)
        column.add_space(36)
        column.add_element(bar, SHARE_BAR_HEIGHT_PX)
    column.add_text(scene.use_of_funds, PARAGRAPH, margin_top_px=44)


def add_closing(column: Column, scene: ClosingScene, palette: Palette) -> None:
    column.add_text("Let’s talk.", TITLE, margin_top_px=40)
    if scene.domain is not None:
        font, [domain] = fit_text(scene.domain, DOMAIN, CONTENT_WIDTH_PX - 2 * PILL_PADDING_PX)
        size_px = (round(font.getlength(domain)) + 2 * PILL_PADDING_PX, PILL_HEIGHT_PX)
        column.add_space(32)
        column.add_element(build_pill(domain, font, size_px, palette), PILL_HEIGHT_PX)


def lay_out_scene(scene: Scene, palette: Palette, logo_tile: Image.Image) -> Column:
    column = Column()
    if isinstance(scene, IntroScene | ClosingScene):
        column.add_element(Sprite(logo_tile), logo_tile.height)
    match scene:
        case IntroScene():
            add_intro(column, scene, palette)
        case StatementScene():
            add_statement(column, scene, palette)
        case TractionScene():
            add_traction(column, scene, palette)
        case TeamScene():
            add_team(column, scene, palette)
        case AskScene():
            add_ask(column, scene, palette)
        case ClosingScene():
            add_closing(column, scene, palette)
    return column
