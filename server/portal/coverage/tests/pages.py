from django.urls import reverse
from django.utils.html import strip_tags

from route_coverage.tests.factories import DAY


def get_url(name, *args):
    return reverse(f"portal:coverage:{name}", args=args)


def open_page(client, name, *args, **query):
    """The period is the factories' day, unless `query` says otherwise."""
    return client.get(get_url(name, *args), {"start": DAY, "end": DAY} | query)


def read_text(response):
    return " ".join(strip_tags(response.text).split())
