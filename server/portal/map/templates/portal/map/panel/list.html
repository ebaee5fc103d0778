{% load i18n portal_ui %}
{% regroup items by day as groups %}
{% for group in groups %}
  {% if not group.grouper %}
    <h2 class="map-list-heading is-recording">{% icon "mdiRecord" %}{% translate "Recording now" %}</h2>
  {% elif group.grouper != heading_day or not forloop.first %}
    <h2 class="map-list-heading">{{ group.list.0.day_heading }}</h2>
  {% endif %}
  <ul class="map-items">
    {% for item in group.list %}
      <li>
        <button type="button" class="map-item media" id="{{ item.key }}" data-selection-key="{{ item.key }}">
          {% badge item.appearance.icon item.appearance.tone %}
          <span class="media-body"><strong>{{ item.title }}</strong> <span class="secondary single-line">{{ item.subtitle }}</span></span>
          <time class="{{ item.is_recording|yesno:'age,secondary' }} small" datetime="{{ item.time.isoformat }}">{{ item.time|time }}</time>
        </button>
      </li>
    {% endfor %}
  </ul>
{% empty %}
  {% for field in form %}
    {% if field.errors %}{% alert "error" %}<span id="{{ field.auto_id }}_error">{{ field.label }}: {{ field.errors|join:" " }}</span>{% endalert %}{% endif %}
  {% endfor %}
  {% if form.is_filtered and form.records.list_authors.exists %}
    {% empty_state "mdiMapSearchOutline" _("Nothing to show") _("No registrations or tracks match the period and the filters.") %}
      <a class="button" href="{% url 'portal:map:index' %}?period=all">{% translate "Show everything" %}</a>
    {% endempty_state %}
  {% else %}
    {% empty_state "mdiMapSearchOutline" _("Nothing to show") _("Registrations and tracks appear here as soon as a phone has synced them.") %}{% endempty_state %}
  {% endif %}
{% endfor %}
{% if items %}
  <div class="map-list-footer">
    <p class="secondary small">
      {% if has_more_items %}{% translate "The tables hold the older records and the exports." %}{% else %}{% translate "Open a table to export these records." %}{% endif %}
    </p>
    <div class="actions">
      <a class="button button-small" href="{{ urls.registrations }}">{% translate "Registration table" %}</a>
      <a class="button button-small" href="{{ urls.tracks }}">{% translate "Track table" %}</a>
    </div>
  </div>
{% endif %}
