{% extends "portal/notice.html" %}
{% load i18n portal_ui %}

{% block title %}{% translate "Check your e-mail" %}{% endblock %}
{% block icon %}{% icon "mdiEmailFastOutline" %}{% endblock %}
{% block heading %}{% translate "Check your e-mail" %}{% endblock %}
{% block message %}{% translate "If the address has an account, a link is on its way. Look in your junk mail if it has not arrived in a few minutes." %}{% endblock %}
{% block actions %}<a class="button" href="{% url 'portal:account:password-reset' %}">{% translate "Try another address" %}</a>{% endblock %}
