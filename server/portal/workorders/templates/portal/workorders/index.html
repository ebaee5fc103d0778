{% extends "portal/base.html" %}
{% load humanize i18n portal_ui %}

{% block title %}{% translate "Work orders" %}{% endblock %}
{% block content %}
  {% page_header _("Work orders") subtitle=_("What is ordered, under way and finished") %}
    {% if user.role == "supervisor" %}
      <a class="button button-primary" href="{% url 'portal:workorders:create' %}">{% icon "mdiPlus" %}{% translate "New work order" %}</a>
    {% endif %}
  {% endpage_header %}
  {% if has_orders %}
    {% include "portal/partials/filter_bar.html" with form=filter_form %}
    <div id="results" class="stack">
      <div class="stats">
        {% querystring page=None status="assigned" as url %}{% stat counts.assigned|intcomma _("Assigned") href=url %}
        {% querystring page=None status="in_progress" as url %}{% stat counts.in_progress|intcomma _("In progress") href=url %}
        {% querystring page=None status="overdue" as url %}{% stat counts.overdue|intcomma _("Overdue") tone=counts.overdue|yesno:"error," href=url %}
        {% querystring page=None status="completed" as url %}{% stat counts.completed|intcomma _("Completed") href=url %}
      </div>
      {% card %}
        {% if page.rows %}
          {% include "portal/workorders/order_table.html" %}
        {% else %}
          {% include "portal/partials/no_matches.html" with title=_("No orders match") %}
        {% endif %}
      {% endcard %}
    </div>
  {% elif user.role == "supervisor" %}
    {% card %}
      {% empty_state "mdiClipboardCheck" _("No work orders yet") _("An order goes straight to the vehicle, and can be carried out without a connection.") %}
        <a class="button button-primary" href="{% url 'portal:workorders:create' %}">{% translate "Create the first order" %}</a>
      {% endempty_state %}
    {% endcard %}
  {% else %}
    {% card %}{% empty_state "mdiClipboardCheck" _("No work orders yet") _("Orders in your projects appear here.") %}{% endempty_state %}{% endcard %}
  {% endif %}
{% endblock %}
