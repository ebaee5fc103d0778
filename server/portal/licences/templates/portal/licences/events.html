{% extends "portal/base.html" %}
{% load i18n portal_formats portal_ui %}

{% block title %}{% translate "Audit log" %}{% endblock %}
{% block content %}
  {% page_header _("Audit log") subtitle=_("Every licence change. Entries cannot be edited or deleted.") %}{% endpage_header %}
  {% include "portal/partials/filter_bar.html" with form=filter_form %}
  <div id="results" class="card">
    {% if page.rows %}
      {% table _("Audit log") %}
        <thead>
          <tr>
            <th scope="col">{% translate "Licence holder" %}</th>
            <th scope="col">{% translate "Licence change" %}</th>
            <th scope="col">{% translate "Valid until" %}</th>
            <th scope="col">{% translate "Reason" %}</th>
            <th scope="col">{% translate "When and by whom" %}</th>
          </tr>
        </thead>
        <tbody>
          {% for event in page.rows %}
            <tr>
              <th scope="row">
                <div class="media-body">
                  <a class="row-link" href="{% url 'portal:people:detail' event.user_id %}">{{ event.user.display_name }}</a>
                  <span class="secondary">{{ event.user.organisation.name }}</span>
                </div>
              </th>
              <td>
                {% if event.action == "issued" %}{% chip event.get_action_display "success" "mdiLicense" %}
                {% elif event.action == "renewed" %}{% chip event.get_action_display "info" "mdiAutorenew" %}
                {% else %}{% chip event.get_action_display "error" "mdiCancel" %}{% endif %}
              </td>
              <td class="nowrap">{% if event.action == "revoked" %}–{% else %}{{ event.valid_until|date }}{% endif %}</td>
              <td class="user-text">{{ event.reason|default:"–" }}</td>
              <td>
                <div class="media-body">
                  <span class="nowrap">{{ event.created_at|timestamp }}</span>
                  <span class="secondary">{{ event.actor.display_name|default:_("The operator") }}</span>
                </div>
              </td>
            </tr>
          {% endfor %}
        </tbody>
      {% endtable %}
      {% include "portal/partials/pagination.html" %}
    {% elif filter_form.has_changed %}
      {% include "portal/people/no_matches.html" %}
    {% else %}
      {% empty_state "mdiHistory" _("No licence changes yet") _("The log starts when the first licence is issued.") %}
        <a class="button" href="{% url 'portal:licences:index' %}">{% translate "Licences" %}</a>
      {% endempty_state %}
    {% endif %}
  </div>
{% endblock %}
