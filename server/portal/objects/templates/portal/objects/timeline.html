{# Registrations with their comments and photos. `shows_objects` titles each by its object. #}
{% load i18n portal_formats portal_records portal_ui %}
<ol class="timeline registration-timeline">
  {% for entry in page.rows %}
    <li>
      {% registration_badge entry %}
      <div class="media-body">
        <a class="title-link" href="{% url 'portal:registrations:detail' entry.pk %}">
          {% if shows_objects and entry.registry_object %}{{ entry.registry_object.name }}{% else %}{{ entry|registration_title:category_names }}{% endif %}
        </a>
        <span class="secondary">
          {{ entry.created_at|timestamp }} · {{ entry.created_by.display_name }}{% if entry.road_ref_label %} · {{ entry.road_ref_label }}{% endif %}
        </span>
        {% if entry.comment %}<p class="user-text">{{ entry.comment }}</p>{% endif %}
        {% if entry.current_photos %}<div class="timeline-photos">{% photo_gallery entry.current_photos %}</div>{% endif %}
      </div>
      {% if shows_resolution and entry.resolved_at %}{% chip _("Resolved") "success" "mdiCheck" %}{% endif %}
    </li>
  {% endfor %}
</ol>
{% include "portal/partials/pagination.html" %}
