from datetime import timedelta
from unittest import mock

import time_machine

from rostrum.clock import get_current_time
from rostrum.jobs import run_job
from rostrum.mail.models import QueuedEmail
from rostrum.mail.service import deliver_due_emails, queue_email

EMAIL = "ana@example.edu"


async def request_link_during_outage(visitor, runtime, mailer):
    with mock.patch.object(mailer, "send_email", side_effect=ConnectionRefusedError):
        response = await visitor.post("/auth/magic", json={"email": EMAIL})
        await runtime.wait_for_background_tasks()
    return response


async def test_smtp_outage_fails_no_request(visitor, runtime, mailer):
    assert (await request_link_during_outage(visitor, runtime, mailer)).status_code == 204


async def test_failed_email_is_retried(visitor, runtime, mailer):
    await request_link_during_outage(visitor, runtime, mailer)

    with time_machine.travel(get_current_time() + timedelta(minutes=1)):
        await run_job(runtime, deliver_due_emails)

    assert len(mailer.list_bodies(EMAIL)) == 1


async def test_sent_email_leaves_the_database(factory, visitor, runtime):
    await visitor.post("/auth/magic", json={"email": EMAIL})
    await runtime.wait_for_background_tasks()

    assert await factory.list_rows(QueuedEmail) == []


async def test_line_break_in_a_subject_adds_no_header(factory, runtime, mailer):
    async with runtime.open_context() as context:
        queue_email(context, EMAIL, "Welcome\r\nBcc: other@example.edu", "Body")
    await runtime.wait_for_background_tasks()

    assert mailer.messages[-1]["Subject"] == "Welcome Bcc: other@example.edu"
