{% extends "portal/base.html" %}
{% load i18n portal_ui %}

{% block title %}{{ form.title }}{% endblock %}
{% block main_class %}page page-narrow{% endblock %}
{% block content %}
  {% page_header form.title subtitle=form.explanation back_url=return_url back_label=_("Back") %}{% endpage_header %}
  {% if people %}
    <form class="card form" method="post" data-selection>
      {% csrf_token %}
      {% for error in form.users.errors %}{% alert "error" %}{{ error }}{% endalert %}{% endfor %}
      <div>
        <h2>{% translate "People selected:" %} <span data-selection-count>{{ people|length }}</span></h2>
        <ul class="list licence-selection">
          {% for person in people %}
            <li>
              <label class="checkbox">
                <input type="checkbox" name="users" value="{{ person.pk }}"{% if person.pk|stringformat:"s" in form.users.value %} checked{% endif %}>
                {% include "portal/licences/person_summary.html" %}
              </label>
            </li>
          {% endfor %}
        </ul>
      </div>
      {% if "valid_until" in form.fields %}{{ form.valid_until.as_field_group }}{% endif %}
      {{ form.reason.as_field_group }}
      <div class="actions">
        <button class="button button-{{ form.submit_variant }}" data-needs-selection>{{ form.submit_label }}</button>
        <a class="button" href="{{ return_url }}">{% translate "Cancel" %}</a>
      </div>
    </form>
  {% else %}
    {% card %}
      {% empty_state "mdiLicense" _("No licence to change") _("This change applies to none of the selected people.") %}
        <a class="button" href="{{ return_url }}">{% translate "Change the selection" %}</a>
      {% endempty_state %}
    {% endcard %}
  {% endif %}
  {% if skipped_people %}
    {% card _("Left as they are") %}
      <ul class="list">
        {% for person in skipped_people %}<li class="media">{% include "portal/licences/person_summary.html" %}</li>{% endfor %}
      </ul>
    {% endcard %}
  {% endif %}
{% endblock %}
