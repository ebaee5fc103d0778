{% extends "portal/document.html" %}
{% load i18n static %}

{% block body %}
<body class="public">
  <header class="public-header">
    <a class="brand" href="{% url 'portal:home' %}"><img src="{% static 'portal/logo.svg' %}" alt="">Vegmeter</a>
    <p>{% translate "Know the metre. Document the work." %}</p>
  </header>
  <main class="card public-card">{% block content %}{% endblock %}</main>
  {% block footer %}<footer>{% include "portal/partials/language_switch.html" %}</footer>{% endblock %}
</body>
{% endblock %}
