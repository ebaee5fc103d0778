{% extends "portal/base.html" %}
{% load i18n portal_formats portal_licences portal_ui %}

{% block title %}{% translate "Audit log" %}{% endblock %}
{% block content %}
  {% page_header _("Audit log") subtitle=_("Every licence change, invitation and change of access. Entries cannot be edited or deleted.") %}{% endpage_header %}
  {% include "portal/partials/filter_bar.html" with form=filter_form %}
  <div id="results" class="card">
    {% if page.rows %}
      {% table _("Audit log") %}
        <thead>
          <tr>
            <th scope="col">{% translate "Account" %}</th>
            <th scope="col">{% translate "Type of change" %}</th>
            <th scope="col">{% translate "Details" %}</th>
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
              <td>{% with appearance=event|audit_appearance %}{% chip event.get_action_display appearance.tone appearance.icon %}{% endwith %}</td>
              <td>
                <div class="media-body">
                  {% if event.action == "role_changed" %}
                    <span>{% blocktranslate with old_role=event.get_previous_role_display|lower new_role=event.get_role_display|lower %}From {{ old_role }} to {{ new_role }}{% endblocktranslate %}</span>
                  {% elif event.role %}
                    <span>{{ event.get_role_display }}</span>
                  {% elif event.action != "revoked" %}
                    <span>{% translate "Valid until" %} <span class="nowrap">{{ event.valid_until|date }}</span></span>
                  {% endif %}
                  <span class="secondary user-text">{{ event.email|default:event.reason }}</span>
                </div>
              </td>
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
      {% include "portal/partials/no_matches.html" with title=_("Nobody matches") %}
    {% else %}
      {% empty_state "mdiHistory" _("No changes yet") _("The log starts with the first invitation or licence.") %}
        <a class="button" href="{% url 'portal:licences:index' %}">{% translate "Licences" %}</a>
      {% endempty_state %}
    {% endif %}
  </div>
{% endblock %}
