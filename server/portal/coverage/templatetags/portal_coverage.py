from django import template
from django.utils.html import format_html

from portal.coverage import history, presentation
from portal.coverage.chart import TripLine, format_svg_path
from portal.templatetags.portal_formats import format_timestamp
from route_coverage.coverage import Coverage

register = template.Library()

register.filter("change_appearance", history.get_change_appearance)
register.filter("coverage_status", presentation.get_status)
register.filter("direction", presentation.format_direction)
register.filter("field_changes", history.list_field_changes)
register.filter("gap_status", presentation.get_gap_status)
register.filter("is_ongoing", Coverage.is_ongoing)
register.filter("missed_direction", presentation.format_missed_direction)
register.filter("overrun_direction", presentation.format_overrun_direction)
register.filter("overrun_extent", presentation.format_overrun_extent)
register.filter("percent", presentation.format_percent)
register.filter("period_dates", presentation.format_period)
register.filter("period_query", presentation.format_period_query)
register.filter("requirement", presentation.format_requirement)
register.filter("svg_path", format_svg_path)
register.simple_tag(presentation.get_declaration, name="declaration")


@register.filter("trip_line")
def render_trip_line(line: TripLine) -> str:
    """A chart has hundreds of these, which a template would render more slowly."""
    link = line.trip.link
    inferred_path = format_svg_path(line.inferred)
    return format_html(
        '<a class="chart-trip"{}><title>{}</title><path d="{}"/>{}</a>',
        link.url and format_html(' href="{}" tabindex="-1"', link.url),
        f"{link.vehicle_name}, {format_timestamp(line.trip.entered_at)}",
        format_svg_path(line.measured),
        inferred_path and format_html('<path class="chart-inferred" d="{}"/>', inferred_path),
    )
