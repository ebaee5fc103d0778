{% extends "portal/base.html" %}
{% load i18n portal_formats portal_map portal_records portal_ui %}

{% block title %}{{ marker.label }}{% endblock %}

{% block content %}
{% url "portal:registrations:index" as back_url %}
{% page_header marker.label subtitle=marker.detail back_url=back_url back_label=_("Registrations") %}
  {% if not registration.deleted %}
    <a class="button" href="{% url 'portal:map:index' %}?start={{ registration.created_at|date:'Y-m-d' }}&amp;end={{ registration.created_at|date:'Y-m-d' }}&amp;selected=registration:{{ registration.pk }}">{% icon "mdiMap" %}{% translate "Show on map" %}</a>
    {% if user.role == "supervisor" and registration.type != "work_performed" and not registration.follow_up_order_id %}
      <a class="button button-primary" href="{% url 'portal:workorders:create' %}?finding={{ registration.pk }}">{% icon "mdiClipboardPlus" %}{% translate "Make work order" %}</a>
    {% endif %}
  {% endif %}
{% endpage_header %}

{% if registration.deleted %}
  {% alert "warning" %}{% translate "The author deleted this registration. Only supervisors can see it." %}{% endalert %}
{% endif %}

<div class="columns">
  <div class="stack registration-evidence">
    {% if photos or registration.comment %}
      {% card %}
        {% if registration.comment %}<h2>{% translate "Comment" %}</h2><p class="user-text">{{ registration.comment }}</p>{% else %}<h2>{% translate "Photos" %}</h2>{% endif %}
        {% photo_gallery photos %}
      {% endcard %}
    {% endif %}
    {% card %}{% map _("Position") features=features css_class="map-bleed" %}{% endcard %}
  </div>

  <div class="stack">
    {% if registration.follow_up_title %}
      {% card %}
        <div class="card-header"><h2>{% translate "Follow-up" %}</h2>{% include "portal/registrations/follow_up_chip.html" %}</div>
        <dl class="rows">
          {% row _("Work order") %}<a href="{% url 'portal:workorders:detail' registration.follow_up_order_id %}">{{ registration.follow_up_title }}</a>{% endrow %}
          {% if registration.resolved_at %}{% row _("Resolved") %}{{ registration.resolved_at|timestamp }}{% endrow %}{% endif %}
        </dl>
      {% endcard %}
    {% endif %}
    {% card _("Details") %}
      <dl class="rows">
        {% row _("Type") %}{% chip registration.get_type_display marker.tone marker.icon %}{% endrow %}
        {% row _("Road reference") %}{{ registration.road_ref_label|default:_("No road reference") }}{% endrow %}
        {% if registration.road_ref.road_name %}{% row _("Road name") %}{{ registration.road_ref.road_name }}{% endrow %}{% endif %}
        {% row _("Position") %}{{ registration.lat|floatformat:"5u" }}, {{ registration.lon|floatformat:"5u" }}{% endrow %}
        {% row _("GPS accuracy") %}{% if registration.accuracy_m is None %}{% translate "Placed by hand" %}{% else %}±{{ registration.accuracy_m|distance }}{% endif %}{% endrow %}
        {% row _("Person") %}{{ registration.created_by }}{% endrow %}
        {% row _("Registered") %}{{ registration.created_at|timestamp }}{% endrow %}
        {% row _("Received") %}{{ registration.received_at|timestamp }}{% endrow %}
        {% include "portal/registrations/link_rows.html" with record=registration %}
        {% if registration.object_name %}
          {% row _("Object") %}<a href="{% url 'portal:objects:detail' registration.registry_object_id %}">{{ registration.object_name }}</a>{% endrow %}
        {% endif %}
      </dl>
    {% endcard %}
    {% card _("History") %}{% include "portal/registrations/history.html" %}{% endcard %}
  </div>
</div>
{% endblock %}
