{# Links to `url_name` in each format, with the page's filters. Set `has_gpx` for tracks. #}
{% load i18n portal_ui %}
{% querystring page=None as filters %}
{% menu _("Export") "mdiDownload" %}
  <a href="{% url url_name 'xlsx' %}{{ filters }}" download>{% icon "mdiFileTableOutline" %}Excel (XLSX)</a>
  <a href="{% url url_name 'csv' %}{{ filters }}" download>{% icon "mdiFileDelimitedOutline" %}CSV</a>
  <a href="{% url url_name 'geojson' %}{{ filters }}" download>{% icon "mdiLayersOutline" %}GeoJSON</a>
  {% if has_gpx %}<a href="{% url url_name 'gpx' %}{{ filters }}" download>{% icon "mdiMapMarkerPath" %}GPX</a>{% endif %}
{% endmenu %}
