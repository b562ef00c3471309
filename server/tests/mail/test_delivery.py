from datetime import timedelta

import pytest
import time_machine

from dealwave.mail.service import EmailContent, enqueue_email
from dev.ports import find_free_port


@pytest.fixture
def enqueue_content(runtime):
    async def enqueue_content(subject="Subject", paragraph="Text", recipient="to@acme.example"):
        async with runtime.begin_transaction() as session:
            enqueue_email(session, EmailContent(subject, [paragraph]), recipient=recipient)

    return enqueue_content


async def test_line_break_in_a_subject_stays_in_the_subject(enqueue_content, deliver_emails):
    await enqueue_content(subject="Привет\r\nBcc: other@acme.example")

    [email] = await deliver_emails()
    assert email.subject == "Привет Bcc: other@acme.example"


async def test_markup_in_a_paragraph_is_escaped(enqueue_content, deliver_emails):
    await enqueue_content(paragraph="<b>Acme</b>")

    [email] = await deliver_emails()
    assert "&lt;b&gt;Acme&lt;/b&gt;" in email.html


async def test_email_is_sent_once_after_an_smtp_outage(
    enqueue_content, run_jobs, deliver_emails, settings, monkeypatch
):
    await enqueue_content()
    with monkeypatch.context() as outage:
        outage.setattr(settings, "smtp_port", find_free_port())
        await run_jobs()

    with time_machine.travel(timedelta(minutes=1)):
        await run_jobs("mail.requeue_emails", "mail.requeue_emails")

    assert len(await deliver_emails()) == 1


async def test_encoded_line_break_in_a_subject_adds_no_header(enqueue_content, deliver_emails):
    await enqueue_content(subject="=?utf-8?q?Acme=0D=0AReply-To:_other?=")

    [email] = await deliver_emails()
    assert email.subject.endswith("Acme=0D=0AReply-To:_other?=")


async def test_internationalized_address_receives_its_email(enqueue_content, deliver_emails):
    await enqueue_content(recipient="zoë@bücher.example")

    assert len(await deliver_emails("zoë@bücher.example")) == 1
