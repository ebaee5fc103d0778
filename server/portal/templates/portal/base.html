{% extends "portal/document.html" %}
{% load i18n portal_ui static %}

{% block body %}
<body class="shell" hx-headers='{"X-CSRFToken": "{{ csrf_token }}"}'>
  <a class="skip-link button" href="#main">{% translate "Skip to content" %}</a>
  <header class="sidebar">
    <a class="brand" href="{% url 'portal:home' %}" aria-label="Vegmeter"><img src="{% static 'portal/logo.svg' %}" alt=""><span>Vegmeter</span></a>
    {% navigation request %}
    {% include "portal/partials/account_menu.html" %}
  </header>
  <main id="main" class="{% block main_class %}page{% endblock %}" tabindex="-1">
    {% block content %}{% endblock %}
  </main>
  {% include "portal/partials/messages.html" %}
</body>
{% endblock %}
