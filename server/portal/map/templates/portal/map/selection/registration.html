{% extends "portal/map/selection/card.html" %}
{% load i18n portal_formats portal_records portal_ui %}
{% block content %}
{% photo_gallery photos %}
{% if registration.comment %}<p class="user-text">{{ registration.comment|truncatechars:200 }}</p>{% endif %}
<dl class="rows">
  {% row _("Type") %}{{ registration.get_type_display }}{% endrow %}
  {% row _("Reference") %}{{ registration.road_ref_label|default:"–" }}{% endrow %}
  {% row _("Registered") %}{{ registration.created_at|timestamp }}{% endrow %}
  {% row _("Person") %}{{ registration.created_by }}{% endrow %}
  {% if registration.follow_up_title %}{% row _("Follow-up") %}{% include "portal/registrations/follow_up_chip.html" %}{% endrow %}{% endif %}
</dl>
<a class="button button-primary" id="open-selection" href="{% url 'portal:registrations:detail' registration.pk %}">{% translate "Open registration" %}</a>
{% endblock %}
