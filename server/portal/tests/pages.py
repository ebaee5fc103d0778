from django.db import connection
from django.test.utils import CaptureQueriesContext
from django.utils.html import escape

MARKUP = "<img src=x onerror=alert(1)>"


def count_page_queries(client, url):
    with CaptureQueriesContext(connection) as queries:
        response = client.get(url)
        # An export runs its queries while it is streamed.
        response.getvalue()
    assert response.status_code == 200
    return len(queries)


def assert_markup_is_text(response):
    assert escape(MARKUP) in response.text
    assert MARKUP not in response.text
