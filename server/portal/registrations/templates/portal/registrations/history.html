{% load i18n portal_formats portal_records portal_ui %}
<ol class="timeline registration-history">
  {% for entry in history %}
    <li>
      {% badge entry.appearance.icon entry.appearance.tone %}
      <div class="media-body">
        <strong>{{ entry.event.get_action_display }}</strong>
        <span class="secondary">{{ entry.event.created_at|timestamp }} · {{ entry.event.actor }}</span>
        {% if entry.changes %}
          {% include "portal/partials/changes.html" with changes=entry.changes %}
        {% endif %}
      </div>
      {% photo_gallery entry.photos %}
    </li>
  {% endfor %}
</ol>
<p class="secondary small">{% translate "The history shows when the server received each change." %}</p>
