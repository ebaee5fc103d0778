{% load i18n portal_formats portal_ui %}
{% card %}
  <div class="card-header"><h2>{% translate "App licence" %}</h2>{% include "portal/licences/licence_chip.html" %}</div>
  {% if person.licence_status != "missing" %}
    <dl class="rows">
      {% if person.licence.revoked_at %}
        {% row _("Revoked") %}{{ person.licence.revoked_at|timestamp }}{% endrow %}
        {% row _("Reason") %}{{ person.licence.reason|default:"–" }}{% endrow %}
      {% else %}
        {% row _("Valid until") %}{{ person.licence.valid_until|date }}{% endrow %}
      {% endif %}
      {% row _("Last checked by the app") %}{{ person.licence.last_checked_at|timestamp }}{% endrow %}
    </dl>
  {% endif %}
  {% if user.role == "licence_admin" %}
    {% querystring users=person.pk next=request.path as query %}
    <div class="actions">
      {% if person.is_active %}
        {% if person.licence_status == "missing" or person.licence_status == "revoked" %}
          <a class="button" href="{% url 'portal:licences:issue' %}{{ query }}">{% icon "mdiLicense" %}{% translate "Issue" %}</a>
        {% else %}
          <a class="button" href="{% url 'portal:licences:renew' %}{{ query }}">{% icon "mdiAutorenew" %}{% translate "Renew" %}</a>
          <a class="button button-danger-text" href="{% url 'portal:licences:revoke' %}{{ query }}">{% icon "mdiCancel" %}{% translate "Revoke" %}</a>
        {% endif %}
      {% endif %}
      <a class="button button-text" href="{% url 'portal:licences:events' %}?search={{ person.email|urlencode }}">{% translate "Audit log" %}</a>
    </div>
  {% elif person.licence_status != "active" %}
    <p class="secondary small">{% translate "The app needs an active licence, which your licence administrator can issue. The portal works without one." %}</p>
  {% endif %}
{% endcard %}
