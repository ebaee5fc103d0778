{% load humanize i18n portal_ui %}
{% card %}
  <div class="card-header">
    {% if job.status == "succeeded" %}
      <h2>{% translate "The import is finished" %}</h2>
      <a class="button button-primary" href="{% url 'portal:objects:index' %}">{% translate "Show objects" %}</a>
    {% elif job.created_count or job.updated_count %}
      <div>
        <h2>{% translate "Preview" %}</h2>
        <p class="secondary">{% translate "Nothing is saved until you confirm. No object is deleted." %}</p>
      </div>
      <form class="actions" method="post" action="{% url 'portal:objects:confirm-import' job.pk %}">
        {% csrf_token %}
        <a class="button" href="{{ form_url }}">{% translate "Cancel" %}</a>
        <button class="button button-primary">{% icon "mdiCheck" %}{% translate "Confirm import" %}</button>
      </form>
    {% else %}
      <h2>{% translate "There is nothing new to import" %}</h2>
      <a class="button" href="{{ form_url }}">{% translate "Start another import" %}</a>
    {% endif %}
  </div>
  <div class="stats">
    {% translate "new" context "objects" as created_label %}{% stat job.created_count|intcomma created_label tone=job.created_count|yesno:"success," %}
    {% translate "updated" context "objects" as updated_label %}{% stat job.updated_count|intcomma updated_label %}
    {% translate "unchanged" context "objects" as unchanged_label %}{% stat job.unchanged_count|intcomma unchanged_label %}
    {% translate "rejected" context "objects" as rejected_label %}{% stat job.rejected_count|intcomma rejected_label tone=job.rejected_count|yesno:"error," %}
  </div>
{% endcard %}
