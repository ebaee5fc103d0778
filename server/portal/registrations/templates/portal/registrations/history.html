{% load i18n portal_formats portal_records portal_ui %}
<ol class="timeline registration-history">
  {% for entry in history %}
    <li>
      {% badge entry.appearance.icon entry.appearance.tone %}
      <div class="media-body">
        <strong>{{ entry.event.get_action_display }}</strong>
        <span class="secondary">{{ entry.event.actor }} · {{ entry.event.created_at|timestamp }}</span>
        {% if entry.changes %}
          <dl class="changes">
            {% for change in entry.changes %}
              <dt>{{ change.label }}</dt>
              <dd>
                {% if change.old_value %}<span class="visually-hidden">{% translate "Before:" %}</span><del class="user-text">{{ change.old_value }}</del>{% endif %}
                {% if change.new_value %}<span class="visually-hidden">{% translate "After:" %}</span><ins class="user-text">{{ change.new_value }}</ins>{% endif %}
              </dd>
            {% endfor %}
          </dl>
        {% endif %}
      </div>
      {% photo_gallery entry.photos %}
    </li>
  {% endfor %}
</ol>
<p class="secondary small">{% translate "The history shows when the server received each change." %}</p>
