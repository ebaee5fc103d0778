{% extends "portal/base.html" %}
{% load humanize i18n portal_ui %}

{% block title %}{% translate "Organisations" %}{% endblock %}
{% block content %}
  {% page_header _("Organisations") subtitle=_("Each organisation sees only its own people and work") %}
    <a class="button button-primary" href="{% url 'portal:licences:new-organisation' %}">{% icon "mdiPlus" %}{% translate "New organisation" %}</a>
  {% endpage_header %}
  {% card %}
    {% table _("Organisations") %}
      <thead>
        <tr>
          <th scope="col">{% translate "Name" %}</th>
          <th scope="col" class="numeric">{% translate "People" %}</th>
          <th scope="col" class="numeric">{% translate "Active licences" %}</th>
          <th scope="col" class="numeric">{% translate "Expires soon" %}</th>
          <td></td>
        </tr>
      </thead>
      <tbody>
        {% for organisation, counts in rows %}
          <tr>
            <th scope="row">
              <div class="media">
                {% avatar organisation.name %}
                <a class="row-link user-text" href="{% url 'portal:licences:index' %}?organisation={{ organisation.pk }}">{{ organisation.name }}</a>
              </div>
            </th>
            <td class="numeric">{{ organisation.user_count|intcomma }}</td>
            <td class="numeric">{{ counts.active_count|default:0|intcomma }}</td>
            <td class="numeric">{% if counts.expiring_count %}{% chip counts.expiring_count|intcomma "warning" "mdiClockAlertOutline" %}{% else %}0{% endif %}</td>
            <td class="numeric">
              <a class="button button-small button-text" href="{% url 'portal:people:invite' %}?organisation={{ organisation.pk }}">{% translate "Invite" %}</a>
              <a class="button button-small button-text" href="{% url 'portal:licences:organisation' organisation.pk %}">{% translate "Rename" %}</a>
            </td>
          </tr>
        {% endfor %}
      </tbody>
    {% endtable %}
    {% include "portal/partials/pagination.html" %}
  {% endcard %}
{% endblock %}
