{% extends "portal/base.html" %}
{% load humanize i18n portal_formats portal_map portal_records portal_ui %}

{% block title %}{{ project.name }}{% endblock %}
{% block content %}
  {% url "portal:projects:index" as index_url %}
  {% page_header project.name back_url=index_url back_label=_("Projects") %}
    {% if user.role == "supervisor" %}
      <button class="button button-danger-text" type="button" data-open-dialog="delete">{% icon "mdiDeleteOutline" %}{% translate "Delete" %}</button>
      <a class="button" href="{% url 'portal:projects:edit' project.pk %}">{% icon "mdiPencil" %}{% translate "Edit" %}</a>
    {% endif %}
    <a class="button button-primary" href="{% url 'portal:coverage:report' %}?project={{ project.pk }}">{% icon "mdiFileChartOutline" %}{% translate "Report" %}</a>
  {% endpage_header %}
  <nav class="project-links" aria-label="{% translate 'Project' %}">
    <a href="{% url 'portal:map:index' %}?project={{ project.pk }}&amp;period=all">{% icon "mdiMap" %}{% translate "Map" %}</a>
    <a href="{% url 'portal:registrations:index' %}?project={{ project.pk }}">{% icon "mdiMapMarker" %}{% translate "Registrations" %}</a>
    <a href="{% url 'portal:tracks:index' %}?project={{ project.pk }}">{% icon "mdiMapMarkerPath" %}{% translate "Tracks" %}</a>
    <a href="{% url 'portal:workorders:index' %}?project={{ project.pk }}">{% icon "mdiClipboardCheck" %}{% translate "Work orders" %}</a>
    <a href="{% url 'portal:coverage:index' %}?project={{ project.pk }}">{% icon "mdiChartTimeline" %}{% translate "Coverage" %}</a>
  </nav>
  <div class="columns">
    <div class="stack">
      <div class="detail-map">{% map _("The project’s area and latest registrations") features=features notice=map_notice %}</div>
      {% include "portal/projects/latest_registrations.html" %}
      {% if page.rows %}
        {% card _("Photos without a registration") %}{% photo_gallery page.rows %}{% include "portal/partials/pagination.html" %}{% endcard %}
      {% endif %}
    </div>
    <div class="stack">
      {% card _("Details") %}
        <dl class="rows">
          {% row _("Radius") %}{{ project.radius_m|distance }}{% endrow %}
          {% row _("Open orders") %}{{ project.open_order_count|intcomma }}{% endrow %}
          {% row _("Latest track") %}{{ project.last_track_at|timestamp }}{% endrow %}
          {% row _("Created") %}{{ project.created_at|timestamp }} · {{ project.created_by.display_name }}{% endrow %}
          {% if user.role == "supervisor" %}{% row _("Clients with access") %}{{ project.clients.all|join:", "|default:"–" }}{% endrow %}{% endif %}
        </dl>
      {% endcard %}
      {% card %}
        <div class="card-header">
          <h2>{% translate "Work orders" %}</h2>
          {% if user.role == "supervisor" %}
            <a class="button button-small" href="{% url 'portal:workorders:create' %}?project={{ project.pk }}">{% icon "mdiPlus" %}{% translate "New work order" %}</a>
          {% endif %}
        </div>
        {% if orders %}
          {% include "portal/workorders/order_list.html" %}
          <a href="{% url 'portal:workorders:index' %}?project={{ project.pk }}">{% translate "Show all work orders" %}</a>
        {% else %}
          <p class="secondary">{% translate "The project has no work orders yet." %}</p>
        {% endif %}
      {% endcard %}
    </div>
  </div>
  {% if user.role == "supervisor" %}
    {% url "portal:projects:delete" project.pk as delete_url %}
    {% dialog "delete" _("Delete the project?") delete_url _("Delete") %}
      <p>{% translate "It is removed from the portal and the phones. Its registrations, tracks and work orders are kept, and its clients can still read them." %}</p>
    {% enddialog %}
  {% endif %}
{% endblock %}
