{% load i18n portal_ui %}
<details class="menu account-menu">
  <summary>
    {% avatar request.user.display_name %}
    <span class="visually-hidden">{% translate "Account menu" %}</span>
    <span class="account-name"><strong>{{ request.user.display_name }}</strong><span>{{ request.user.organisation.name }}</span></span>
  </summary>
  <div class="menu-panel">
    <p class="menu-heading"><strong>{{ request.user.email }}</strong><span class="secondary">{{ request.user.get_role_display }}</span></p>
    {% include "portal/partials/language_switch.html" %}
    <a href="{% url 'portal:account:index' %}">{% icon "mdiAccount" %}{% translate "My account" %}</a>
    <button form="sign-out">{% icon "mdiLogout" %}{% translate "Sign out" %}</button>
    <form id="sign-out" method="post" action="{% url 'portal:account:sign-out' %}" hidden>{% csrf_token %}</form>
  </div>
</details>
