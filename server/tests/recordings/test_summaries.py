from http import HTTPStatus

import pytest

from dealwave.recordings.extraction import extract_summary, parse_next_step
from dealwave.recordings.summaries import TimedText
from tests.support.recordings import create_recording


def build_lines(*texts):
    return [TimedText(start_sec=index, text=text) for index, text in enumerate(texts)]


def build_model_reply(text, start_sec=0):
    return {"keyPoints": [{"startSec": start_sec, "text": text}], "nextSteps": []}


@pytest.fixture
def summarize_text(author_client, speech_server, run_jobs):
    async def summarize_text(text):
        speech_server.transcripts.append(text)
        path = await create_recording(author_client)
        await run_jobs()
        return (await author_client.get(path)).json()["summary"]

    return summarize_text


def test_key_points_are_statements_with_figures_on_deal_topics():
    lines = build_lines(
        "Nice weather today.",
        "What was your revenue in 2025 and 2026?",
        "Revenue is fine.",
        "Revenue was 40 thousand in May.",
        "We are raising two million.",
    )

    assert extract_summary(lines).key_points == lines[3:]


@pytest.mark.parametrize(
    ("text", "expected_shortcut", "expected_name"),
    [
        ("Amara will send the financial model.", "request_document", "Financial model"),
        ("Could you also share your cap table?", "request_document", "Cap table"),
        ("Let's meet again on Thursday.", "schedule", None),
        ("I’ll introduce you to our lawyer.", None, None),
    ],
)
def test_next_step_gets_its_shortcut(text, expected_shortcut, expected_name):
    step = parse_next_step(text)

    assert (step.shortcut, step.document_name) == (expected_shortcut, expected_name)


@pytest.mark.parametrize(
    "text",
    ["We will not share the cap table.", "We sent the deck.", "Let's talk about pricing."],
)
def test_sentence_without_a_commitment_is_no_next_step(text):
    assert parse_next_step(text) is None


async def test_configured_model_writes_the_summary(model_server, summarize_text):
    model_server.replies.append(build_model_reply("Sales doubled."))

    summary = await summarize_text("We sold twice as much.")

    assert summary["isModelWritten"]
    assert summary["keyPoints"][0]["text"] == "Sales doubled."


async def test_invented_time_is_moved_to_a_real_line(model_server, summarize_text):
    model_server.replies.append(build_model_reply("Sales doubled.", start_sec=9000))

    summary = await summarize_text("We sold twice as much.")

    assert summary["keyPoints"][0]["startSec"] == 0


async def test_long_transcript_is_summarized_in_sections(model_server, summarize_text):
    model_server.replies.extend(map(build_model_reply, ["Part one.", "Part two.", "Merged."]))

    summary = await summarize_text(f"{'word ' * 100}end. " * 30)

    assert summary["keyPoints"][0]["text"] == "Merged."


async def test_summary_is_extracted_when_the_model_fails(model_server, summarize_text):
    model_server.replies.append(HTTPStatus.TOO_MANY_REQUESTS)

    summary = await summarize_text("Revenue doubled.")

    assert not summary["isModelWritten"]
    assert summary["keyPoints"][0]["text"] == "Revenue doubled."
