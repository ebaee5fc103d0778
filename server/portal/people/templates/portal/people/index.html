{% extends "portal/base.html" %}
{% load i18n portal_formats portal_ui %}

{% block title %}{% translate "People" %}{% endblock %}
{% block content %}
  {% page_header _("People") subtitle=_("Who can use the app and the portal") %}
    <a class="button button-primary" href="{% url 'portal:people:invite' %}">{% icon "mdiAccountPlus" %}{% translate "Invite person" %}</a>
  {% endpage_header %}
  {% include "portal/partials/filter_bar.html" with form=filter_form %}
  <div id="results" class="card">
    {% if page.rows %}
      {% table _("People") %}
        <thead>
          <tr>
            <th scope="col">{% translate "Name" %}</th>
            {% if user.role == "licence_admin" %}<th scope="col" class="wide-only">{% translate "Organisation" %}</th>{% endif %}
            <th scope="col">{% translate "Role" %}</th>
            <th scope="col">{% translate "Account" %}</th>
            <th scope="col">{% translate "App licence" %}</th>
            <th scope="col" class="wide-only">{% translate "Phone last online" %}</th>
          </tr>
        </thead>
        <tbody>
          {% for person in page.rows %}
            <tr>
              <th scope="row">
                <div class="media">
                  {% avatar person.display_name %}
                  <div class="media-body">
                    <a class="row-link" href="{% url 'portal:people:detail' person.pk %}">{{ person.display_name }}</a>
                    <span class="secondary">{{ person.email }}</span>
                  </div>
                </div>
              </th>
              {% if user.role == "licence_admin" %}<td class="wide-only user-text">{{ person.organisation.name }}</td>{% endif %}
              <td>{{ person.get_role_display }}</td>
              <td>{% include "portal/people/account_chip.html" %}</td>
              <td>{% if person.role == "licence_admin" %}–{% else %}{% include "portal/licences/licence_chip.html" %}{% endif %}</td>
              <td class="wide-only nowrap secondary">{{ person.last_online_at|timestamp }}</td>
            </tr>
          {% endfor %}
        </tbody>
      {% endtable %}
      {% include "portal/partials/pagination.html" %}
    {% else %}
      {% include "portal/partials/no_matches.html" with title=_("Nobody matches") %}
    {% endif %}
  </div>
{% endblock %}
