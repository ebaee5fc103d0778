{% extends "portal/base.html" %}
{% load humanize i18n portal_formats portal_ui %}

{% block title %}{% translate "Licences" %}{% endblock %}
{% block content %}
  {% page_header _("Licences") subtitle=_("Each person needs a licence to use the app") %}
    <a class="button button-primary" href="{% url 'portal:people:invite' %}">{% icon "mdiAccountPlus" %}{% translate "Invite person" %}</a>
  {% endpage_header %}
  {% include "portal/partials/filter_bar.html" with form=filter_form %}
  <div id="results" class="stack">
    <div class="stats">
      {% querystring status="active" page=None as href %}{% translate "active" context "licence count" as label %}{% stat active_count|intcomma label href=href %}
      {% querystring status="expiring" page=None as href %}{% translate "expiring within 30 days" context "licence count" as label %}{% stat expiring_count|intcomma label href=href tone=expiring_count|yesno:"warning," %}
      {% querystring status="expired" page=None as href %}{% translate "expired" context "licence count" as label %}{% stat expired_count|intcomma label href=href %}
      {% querystring status="revoked" page=None as href %}{% translate "revoked" context "licence count" as label %}{% stat revoked_count|intcomma label href=href %}
      {% querystring status="missing" page=None as href %}{% translate "without a licence" context "licence count" as label %}{% stat missing_count|intcomma label href=href %}
    </div>
    {% if page.rows %}
      <form class="card" data-selection>
        {% include "portal/licences/selection_bar.html" %}
        {% table _("Licences") %}
          <thead>
            <tr>
              <td class="shrink"><input type="checkbox" data-select-all aria-label="{% translate 'Select everyone on this page' %}"></td>
              <th scope="col">{% translate "Name" %}</th>
              <th scope="col">{% translate "Organisation" %}</th>
              <th scope="col">{% translate "Licence" %}</th>
              <th scope="col">{% translate "Valid until" %}</th>
              <th scope="col" class="wide-only">{% translate "Last checked by the app" %}</th>
            </tr>
          </thead>
          <tbody>
            {% for person in page.rows %}
              <tr>
                <td class="select-cell"><label><input type="checkbox" name="users" value="{{ person.pk }}" aria-label="{{ person.display_name }}"></label></td>
                <th scope="row">
                  <div class="media-body">
                    <a class="row-link" href="{% url 'portal:people:detail' person.pk %}">{{ person.display_name }}</a>
                    <span class="secondary">{{ person.email }}</span>
                  </div>
                </th>
                <td class="user-text">{{ person.organisation.name }}</td>
                <td>{% include "portal/licences/licence_chip.html" %}</td>
                <td class="nowrap">{% if person.licence and not person.licence.revoked_at %}{{ person.licence.valid_until|date }}{% else %}–{% endif %}</td>
                <td class="wide-only nowrap secondary">{{ person.licence.last_checked_at|timestamp }}</td>
              </tr>
            {% endfor %}
          </tbody>
        {% endtable %}
        {% include "portal/partials/pagination.html" %}
      </form>
    {% elif filter_form.has_changed %}
      {% card %}{% include "portal/partials/no_matches.html" with title=_("Nobody matches") %}{% endcard %}
    {% else %}
      {% card %}
        {% empty_state "mdiLicense" _("Nobody to license yet") _("Create an organisation and invite its supervisor, who then invites the crew.") %}
          <a class="button button-primary" href="{% url 'portal:licences:new-organisation' %}">{% translate "New organisation" %}</a>
        {% endempty_state %}
      {% endcard %}
    {% endif %}
  </div>
{% endblock %}
