{% load i18n portal_formats portal_ui %}
{% card _("History") %}
  <ol class="timeline">
    {% for change in project_changes %}
      <li>
        {% badge "mdiFolderMove" "warning" %}
        <div class="media-body">
          <strong>{% blocktranslate with name=change.previous_project.name %}Moved out of {{ name }}{% endblocktranslate %}</strong>
          <span class="secondary">{{ change.created_at|timestamp }} · {{ change.actor }}</span>
        </div>
      </li>
    {% endfor %}
  </ol>
{% endcard %}
