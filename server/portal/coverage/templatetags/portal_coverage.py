from django import template

from portal.coverage import presentation
from portal.coverage.chart import format_svg_path
from route_coverage.coverage import Coverage

register = template.Library()

register.filter("coverage_status", presentation.get_status)
register.filter("direction", presentation.format_direction)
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
