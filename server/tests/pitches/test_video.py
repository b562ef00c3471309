import pytest
from PIL import Image, ImageDraw

from dealwave.pitches.script import compose_script
from dealwave.pitches.storyboard import build_storyboard
from dealwave.pitches.video import format as video_format
from dealwave.pitches.video.backdrop import Backdrop
from dealwave.pitches.video.elements import scale_number
from dealwave.pitches.video.layouts import lay_out_scene
from dealwave.pitches.video.logo import DARK_TILE_COLOR, build_logo_tile, load_logo
from dealwave.pitches.video.palette import WHITE, build_palette, compute_luminance
from dealwave.pitches.video.scenes import (
    AskScene,
    ClosingScene,
    IntroScene,
    StatementScene,
    TeamScene,
    TractionScene,
)
from dealwave.pitches.website import WebsiteSummary
from dealwave.scoring.facts import ApplicationFacts

CONTENT_RIGHT_PX = video_format.CONTENT_LEFT_PX + video_format.CONTENT_WIDTH_PX
CONTENT_BOTTOM_PX = video_format.CONTENT_TOP_PX + video_format.CONTENT_HEIGHT_PX
LONG_TEXT = "Žluťoučký Широкий Weltmarktführer gypsy " * 5
LONGEST_FACTS = {
    "name": LONG_TEXT,
    "description": LONG_TEXT,
    "use_of_funds": LONG_TEXT,
    "sector": "W" * 200,
    "currency": "SEK",
    "monthly_revenue": 888_800_000,
    "monthly_growth_percent": 9999.9,
    "customer_count": 2_000_000_000,
    "ask_amount": 1,
    "round_size": 9_000_000_000,
    "team": [{"name": LONG_TEXT, "role": LONG_TEXT}] * 20,
}
TEXT_ONLY_FACTS = dict.fromkeys(["description", "problem", "advantage", "market"], "Farm payroll.")


def build_scenes(**fields):
    facts = ApplicationFacts(**{"name": "Acme"} | fields)
    script = compose_script(facts, WebsiteSummary(title="Wide Wide Wide " * 4))
    return build_storyboard(facts, script, f"https://{'w' * 60}.example")


def compute_contrast(light_color, dark_color):
    return (compute_luminance(light_color) + 0.05) / (compute_luminance(dark_color) + 0.05)


def draw_transparent_logo(color, size=(200, 200)):
    logo = Image.new("RGBA", size)
    ImageDraw.Draw(logo).ellipse((0, 0, *size), color)
    return logo


def test_complete_application_has_six_scenes():
    assert [type(scene) for scene in build_scenes(**LONGEST_FACTS)] == [
        IntroScene,
        StatementScene,
        TractionScene,
        TeamScene,
        AskScene,
        ClosingScene,
    ]


def test_scenes_without_data_are_skipped():
    scenes = build_scenes(description="Farm payroll.", ask_amount=500_000, monthly_revenue=0)

    assert [type(scene) for scene in scenes] == [IntroScene, StatementScene, AskScene, ClosingScene]


def test_round_and_product_stage_fill_a_sparse_application():
    _intro, product, ask, _closing = build_scenes(round="seed", product_stage="live")

    assert (product.text, ask.figure.value) == ("Our product is live.", "Seed")


def test_domain_replaces_a_name_that_the_font_lacks():
    facts = ApplicationFacts(name="さくら農園")

    intro, *_ = build_storyboard(
        facts, compose_script(facts, WebsiteSummary()), "https://www.sakura.example"
    )

    assert intro.name == "sakura.example"


def test_country_replaces_a_city_that_the_font_lacks():
    intro, *_ = build_scenes(city="東京", country="JP")

    assert intro.details == "Japan"


@pytest.mark.parametrize("facts", [{}, {"ask_amount": 1}, TEXT_ONLY_FACTS, LONGEST_FACTS])
def test_storyboard_lasts_between_10_and_20_seconds(facts):
    assert 10 <= sum(scene.duration_sec for scene in build_scenes(**facts)) <= 20


@pytest.mark.parametrize("logo_size", [(200, 200), (2000, 40), (40, 2000)])
def test_longest_content_stays_clear_of_the_feed_controls(logo_size):
    logo = draw_transparent_logo("teal", logo_size)
    frame = Image.new("RGB", (video_format.FRAME_WIDTH_PX, video_format.FRAME_HEIGHT_PX))

    for scene in build_scenes(**LONGEST_FACTS):
        column = lay_out_scene(scene, build_palette(logo), build_logo_tile(logo))
        column.draw_on(frame, elapsed_sec=3, remaining_sec=1)

    _, top, right, bottom = frame.getbbox()
    assert top >= video_format.CONTENT_TOP_PX
    assert right <= CONTENT_RIGHT_PX
    assert bottom <= CONTENT_BOTTOM_PX


@pytest.mark.parametrize(
    "color", ["white", "black", "yellow", "lime", "cyan", "navy", "red", "pink"]
)
def test_text_is_readable_at_the_brightest_point_behind_it(color):
    palette = build_palette(draw_transparent_logo(color))
    backdrop = Backdrop(palette, frame_count=16)
    corner = (CONTENT_RIGHT_PX, video_format.CONTENT_TOP_PX)

    background = max(
        (backdrop.draw_frame(index).getpixel(corner) for index in range(16)), key=compute_luminance
    )

    assert compute_contrast(WHITE, background) >= 4.5
    assert compute_contrast(palette.accent, background) >= 3


@pytest.mark.parametrize(("color", "expected"), [("white", DARK_TILE_COLOR), ("black", WHITE)])
def test_transparent_logo_gets_a_contrasting_tile(color, expected):
    tile = build_logo_tile(draw_transparent_logo(color))

    assert tile.convert("RGB").getpixel((tile.width // 2, 4)) == expected


def test_16_bit_logo_keeps_its_gray_levels(tmp_path):
    Image.new("I;16", (4, 4), 0x4000).save(tmp_path / "logo.png")

    assert load_logo(tmp_path / "logo.png").getpixel((0, 0)) == (64, 64, 64, 255)


@pytest.mark.parametrize(
    ("text", "expected"),
    [("€62K", "€31K"), ("$2.4M", "$1.2M"), ("12,000", "6,000"), ("24/7", "24/7")],
)
def test_counting_number_keeps_its_format(text, expected):
    assert scale_number(text, 0.5) == expected
