{% load humanize i18n %}
<section class="card" hx-get="{% url 'portal:objects:import-progress' job.pk %}" hx-trigger="every 1s" hx-swap="outerHTML">
  <div class="card-header">
    <h2 id="import-phase">
      {% if job.status == "queued" %}{% translate "Waiting to start" %}
      {% elif job.is_dry_run %}{% translate "Reading the objects" %}
      {% else %}{% translate "Saving the objects" %}{% endif %}
    </h2>
    <span class="secondary">{% translate "Rows read:" %} {{ job.row_count|intcomma }}</span>
  </div>
  <progress max="100" value="{{ job.progress_percent }}" aria-labelledby="import-phase"></progress>
  <p class="secondary small">{% translate "You can leave this page, and find the result under Recent imports." %}</p>
</section>
