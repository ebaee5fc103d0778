from concurrent.futures import ThreadPoolExecutor

from django.db import connection

TIMEOUT_SECONDS = 60


def start_thread(function, *arguments):
    """Runs `function` with its own database connection and returns its future."""

    def run_function():
        try:
            return function(*arguments)
        finally:
            connection.close()

    executor = ThreadPoolExecutor(max_workers=1)
    future = executor.submit(run_function)
    executor.shutdown(wait=False)
    return future
