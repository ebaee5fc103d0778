"""Queues Celery tasks without making a write depend on Redis."""

import logging
from concurrent.futures import ThreadPoolExecutor
from typing import Any

from celery import Task
from django.db import transaction
from kombu.exceptions import OperationalError

logger = logging.getLogger(__name__)

_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="jobs")


def enqueue_task(task: "Task[Any, Any]", *args: str | int) -> None:
    """Sends `task` from a background thread after the current transaction commits.

    The message is dropped while Redis is down. So the caller stores the pending work in its own
    transaction, and a periodic task picks up what is left.
    """

    def submit_task() -> None:
        if task.app.conf.task_always_eager:
            task.delay(*args)
        else:
            _executor.submit(_send_task, task, args)

    transaction.on_commit(submit_task)


def _send_task(task: "Task[Any, Any]", args: tuple[str | int, ...]) -> None:
    try:
        task.delay(*args)
    except OperationalError as error:
        logger.warning("Task %s was not queued: %r", task.name, error)
