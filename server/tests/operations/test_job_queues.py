import pytest

from rondo.worker import create_worker


@pytest.fixture
def get_queue_name(context):
    router = create_worker(context.settings, context.adapters).amqp.router
    return lambda task_name, job_name: router.route({}, task_name, [job_name])["queue"].name


def test_scan_waits_in_the_queue_of_its_own_backlog(get_queue_name):
    scan_queue_name = get_queue_name("enqueue_due_ids", "renew_subscriptions")

    assert scan_queue_name == get_queue_name("process_ids", "renew_subscriptions")


def test_emails_do_not_share_the_queue_of_renewals(get_queue_name):
    email_queue_name = get_queue_name("process_ids", "deliver_emails")

    assert email_queue_name != get_queue_name("process_ids", "renew_subscriptions")
