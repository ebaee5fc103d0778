{% load i18n portal_formats portal_ui %}
{% card %}
  <div class="card-header"><h2>{% translate "Account" %}</h2>{% include "portal/people/account_chip.html" %}</div>
  <dl class="rows">
    {% row _("Account created") %}{{ person.created_at|date }}{% endrow %}
    {% row _("Last sign-in") %}{{ person.last_login|timestamp }}{% endrow %}
    {% if latest_mail %}
      {% row _("Latest password link") %}
        {% if latest_mail.status == "sent" %}{{ latest_mail.created_at|timestamp }}
        {% elif latest_mail.status == "pending" %}{% chip _("Being sent") "info" "mdiClockOutline" %}
        {% else %}{% chip _("Not delivered") "error" "mdiEmailAlert" %}{% endif %}
      {% endrow %}
    {% endif %}
  </dl>
  {% if person.is_active %}
    <form class="actions" method="post" action="{% url 'portal:people:send-link' person.pk %}">
      {% csrf_token %}
      <button class="button">
        {% icon "mdiEmailOutline" %}{% if person.has_usable_password %}{% translate "Send password link" %}{% else %}{% translate "Resend invitation" %}{% endif %}
      </button>
      {% if person != user %}
        <button class="button button-danger-text" type="button" data-open-dialog="deactivate">{% icon "mdiAccountOff" %}{% translate "Deactivate" %}</button>
      {% endif %}
    </form>
    {% url "portal:people:deactivate" person.pk as deactivate_url %}
    {% dialog "deactivate" _("Deactivate the account?") deactivate_url _("Deactivate") %}
      <p>
        {% blocktranslate trimmed with name=person.display_name %}
          {{ name }} is signed out everywhere and cannot upload work that is still on a phone. Everything already uploaded is kept.
        {% endblocktranslate %}
      </p>
      {% if open_order_count %}
        {% alert "warning" %}
          {% blocktranslate trimmed count count=open_order_count %}
            {{ count }} open work order will need a new assignee.
          {% plural %}
            {{ count }} open work orders will need a new assignee.
          {% endblocktranslate %}
        {% endalert %}
      {% endif %}
    {% enddialog %}
  {% else %}
    <form method="post" action="{% url 'portal:people:activate' person.pk %}">
      {% csrf_token %}
      <button class="button">{% icon "mdiAccountCheck" %}{% translate "Reactivate" %}</button>
    </form>
  {% endif %}
{% endcard %}
