{% load humanize i18n portal_formats portal_ui %}
<div class="actions">
  {% if area.mirror_status == "running" %}
    {% chip _("Updating") "info" "mdiSync" %}
    <span class="secondary small">{% blocktranslate with total=area.mirror_record_count|intcomma %}{{ total }} segments read{% endblocktranslate %}</span>
  {% elif area.mirror_status == "idle" %}
    {% chip _("Not fetched") "neutral" "mdiMinusCircleOutline" %}
  {% else %}
    {% if area.mirror_status == "failed" %}{% chip _("Update failed") "error" "mdiAlertCircle" %}{% else %}{% chip _("Fetched") "success" "mdiCheck" %}{% endif %}
    <span class="secondary small">{{ area.mirror_finished_at|default:area.mirror_started_at|timestamp }}</span>
  {% endif %}
</div>
{% if error_message %}<p class="small">{{ error_message }}</p>{% endif %}
