{% load i18n portal_formats portal_records portal_ui %}
{% card _("Latest registrations") %}
  <ul class="list">
    {% for registration in registrations %}
      <li class="media">
        {% registration_badge registration %}
        <div class="media-body">
          <a class="title-link" href="{% url 'portal:registrations:detail' registration.pk %}">{{ registration|registration_title:category_names }}</a>
          <span class="secondary">{{ registration.get_type_display }}{% if registration.road_ref_label %} · {{ registration.road_ref_label }}{% endif %}</span>
        </div>
        <span class="secondary small nowrap">{{ registration.created_at|timestamp }}</span>
      </li>
    {% empty %}
      <li class="secondary">{% translate "Registrations that the crews make in this project appear here." %}</li>
    {% endfor %}
  </ul>
{% endcard %}
