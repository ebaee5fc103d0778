{% load humanize i18n l10n portal_ui %}
{{ markers|json_script }}
<div class="picker-toolbar">
  <strong>{% include "portal/objects/object_count.html" %}</strong>
  {% if page.rows and shows_selection %}
    <button class="button button-text button-small" type="button" data-picker-action="clear">{% translate "Deselect all" %}</button>
  {% elif page.rows %}
    <button class="button button-text button-small" type="button" data-picker-action="select-matches">{% translate "Select all" %}</button>
  {% endif %}
</div>
<ul class="picker-list">
  {% for registry_object in page.rows %}
    <li>
      <label class="checkbox">
        <input type="checkbox" id="object-{{ registry_object.pk }}" value="{{ registry_object.pk }}">
        <span class="media-body">
          <strong>{{ registry_object.name }}</strong>
          <span class="secondary">{{ registry_object.kind_name }}{% if registry_object.road_ref %} · {{ registry_object.road_ref }}{% endif %}</span>
        </span>
        {% if registry_object.deleted %}{% chip _("Deleted") "error" "mdiDeleteOutline" %}{% endif %}
      </label>
    </li>
  {% empty %}
    <li class="picker-empty secondary">
      {% if shows_selection %}{% translate "No objects are selected." %}{% else %}{% translate "No objects match. Try another search." %}{% endif %}
    </li>
  {% endfor %}
</ul>
{% if page.number > 1 or page.has_next %}
  <div class="picker-toolbar">
    <button class="button button-small" id="picker-previous" type="button" hx-post="{{ request.path }}?page={{ page.number|add:-1|unlocalize }}"{% if page.number == 1 %} disabled{% endif %}>{% translate "Previous" %}</button>
    <span class="secondary">{{ page.start_index|intcomma }}–{{ page.end_index|intcomma }}</span>
    <button class="button button-small" id="picker-next" type="button" hx-post="{{ request.path }}?page={{ page.number|add:1|unlocalize }}"{% if not page.has_next %} disabled{% endif %}>{% translate "Next" %}</button>
  </div>
{% endif %}
