from datetime import UTC, datetime, timedelta

import pytest
from django.template import Context, Template
from django.utils import timezone, translation


def render_template(source, value, language="en"):
    with translation.override(language):
        text = Template("{% load portal_formats portal_ui %}" + source).render(
            Context({"value": value})
        )
    return text.replace("\N{NO-BREAK SPACE}", " ")


@pytest.mark.parametrize(
    ("filter_name", "value", "language", "expected"),
    [
        ("timestamp", datetime(2020, 1, 8, 23, 30, tzinfo=UTC), "en", "9 Jan 2020, 00:30"),
        ("timestamp", datetime(2020, 5, 8, 12, 0, tzinfo=UTC), "nb", "8. mai 2020, 14:00"),
        ("timestamp", None, "en", "–"),
        ("distance", 410.4, "en", "410 m"),
        ("distance", 999.6, "en", "1.0 km"),
        ("distance", 1_215_800, "nb", "1 215,8 km"),
        ("elapsed", timedelta(), "en", "0 min"),
        ("elapsed", timedelta(minutes=119, seconds=50), "en", "2 h"),
        ("elapsed", timedelta(minutes=90), "nb", "1 t 30 min"),
    ],
)
def test_filter_formats_for_the_language_and_oslo_time(filter_name, value, language, expected):
    assert render_template(f"{{{{ value|{filter_name} }}}}", value, language) == expected


def test_timestamp_omits_the_current_year():
    value = datetime(timezone.localdate().year, 1, 8, 8, 12, tzinfo=UTC)

    assert render_template("{{ value|timestamp }}", value) == "8 Jan, 09:12"


@pytest.mark.parametrize(
    "source",
    [
        '{% chip value "info" "mdiCheck" %}',
        "{% stat value value %}",
        "{% page_header value subtitle=value %}{% endpage_header %}",
        "{% card value %}{{ value }}{% endcard %}",
        "{% row value %}{{ value }}{% endrow %}",
        "{% alert %}{{ value }}{% endalert %}",
        '{% dialog "id" value "/" value %}{% enddialog %}',
        '{% empty_state "mdiCheck" value value %}{% endempty_state %}',
    ],
)
def test_component_keeps_markup_as_text(source):
    html = render_template(source, "<b>")

    assert "&lt;b&gt;" in html
    assert "<b>" not in html
