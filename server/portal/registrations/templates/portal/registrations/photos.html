{% extends "portal/base.html" %}
{% load i18n portal_records portal_ui %}

{% block title %}{% translate "Photos without a registration" %}{% endblock %}

{% block content %}
{% url "portal:registrations:index" as back_url %}
{% page_header _("Photos without a registration") back_url=back_url back_label=_("Registrations") %}{% endpage_header %}
{% include "portal/partials/filter_bar.html" %}

<div id="results" class="card photo-list">
  {% if page.rows %}
    {% photo_gallery page.rows has_captions=True %}
    {% include "portal/partials/pagination.html" %}
  {% elif form.is_filtered %}
    {% include "portal/partials/no_matches.html" with title=_("No photos match") %}
  {% else %}
    {% empty_state "mdiCamera" _("No photos yet") _("A photo appears here when a field worker keeps it without making a registration.") %}{% endempty_state %}
  {% endif %}
</div>
{% endblock %}
