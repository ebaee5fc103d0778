{% extends "portal/base.html" %}
{% load i18n portal_map portal_ui %}

{% block title %}{{ order.title }}{% endblock %}
{% block content %}
  {% url "portal:workorders:index" as index_url %}
  {% page_header order.title back_url=index_url back_label=_("Work orders") %}
    {% if user.role == "supervisor" %}
      <button class="button button-danger-text" type="button" data-open-dialog="delete">{% icon "mdiDeleteOutline" %}{% translate "Delete" %}</button>
    {% endif %}
    <a class="button" href="{% url 'portal:coverage:order-pdf' order.pk %}" download>{% icon "mdiDownload" %}PDF</a>
    {% if user.role == "supervisor" %}
      {% if order.completed_at %}
        <button class="button" type="button" data-open-dialog="reopen">{% icon "mdiRestore" %}{% translate "Reopen" %}</button>
      {% else %}
        <button class="button" type="button" data-open-dialog="reassign">{% icon "mdiAccountSwitch" %}{% translate "Reassign" %}</button>
      {% endif %}
      <a class="button button-primary" href="{% url 'portal:workorders:edit' order.pk %}">{% icon "mdiPencil" %}{% translate "Edit" %}</a>
    {% endif %}
  {% endpage_header %}
  {% include "portal/workorders/detail_alerts.html" %}
  <div class="order-detail">
    {% include "portal/workorders/detail_summary.html" %}
    <div class="stack order-records">
      {% if bounds %}
        {% url "portal:workorders:features" order.pk as features_url %}
        <div class="detail-map">{% map _("The order on the map") features=features features_url=features_url bounds=bounds notice=map_notice %}</div>
      {% endif %}
      {% include "portal/workorders/detail_tabs.html" %}
    </div>
    {% include "portal/workorders/detail_history.html" %}
  </div>
  {% if user.role == "supervisor" %}{% include "portal/workorders/detail_dialogs.html" %}{% endif %}
{% endblock %}
