{% load portal_formats portal_ui %}
{% row _("Started") %}{{ track.started_at|timestamp }}{% endrow %}
{% if track.stopped_at %}
  {% row _("Stopped") %}{{ track.stopped_at|timestamp }}{% endrow %}
{% else %}
  {% row _("Last position") %}{{ track.last_point_at|timestamp }}{% endrow %}
{% endif %}
