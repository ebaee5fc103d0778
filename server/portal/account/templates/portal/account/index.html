{% extends "portal/base.html" %}
{% load i18n portal_ui %}

{% block title %}{% translate "My account" %}{% endblock %}
{% block main_class %}page page-narrow{% endblock %}
{% block content %}
  {% page_header _("My account") %}
    <a class="button button-primary" href="{% url 'portal:account:password-change' %}">{% icon "mdiKeyVariant" %}{% translate "Change password" %}</a>
  {% endpage_header %}
  {% if person.role == "field_worker" %}
    {% alert %}{% translate "Your registrations, tracks and work orders are in the Vegmeter app." %}{% endalert %}
  {% endif %}
  {% card person.display_name %}
    <dl class="rows">
      {% row _("E-mail") %}{{ person.email }}{% endrow %}
      {% row _("Organisation") %}{{ person.organisation.name }}{% endrow %}
      {% row _("Role") %}{{ person.get_role_display }}{% endrow %}
    </dl>
  {% endcard %}
  {% if person.role != "licence_admin" %}
    {% include "portal/licences/licence_card.html" %}
    {% include "portal/people/phones_card.html" %}
  {% endif %}
{% endblock %}
