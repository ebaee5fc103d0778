{% load i18n l10n portal_ui %}
{% for result in results %}
  <button type="button" class="map-item media" data-lat="{{ result.lat|unlocalize }}" data-lon="{{ result.lon|unlocalize }}"
          data-kind="{{ result.kind }}"{% if result.id %} data-result-id="{{ result.id }}"{% endif %}>
    {% if result.kind == "object" %}{% icon "mdiPipe" %}
    {% elif result.kind == "project" %}{% icon "mdiFolderMarker" %}
    {% elif result.kind == "reference" %}{% icon "mdiMapMarker" %}
    {% else %}{% icon "mdiRoadVariant" %}{% endif %}
    <span class="media-body">
      <strong>{{ result.label }}</strong>
      <span class="secondary">
        {% if result.out_of_range %}
          {% blocktranslate trimmed with start=result.out_of_range.from_metre end=result.out_of_range.to_metre %}
            Nearest valid metre. The road has m{{ start }}–{{ end }} here.
          {% endblocktranslate %}
        {% elif result.kind == "project" %}
          {% translate "Project" %}
        {% else %}
          {{ result.detail }}{% if result.detail and result.municipality_name %} · {% endif %}{{ result.municipality_name }}
        {% endif %}
      </span>
    </span>
  </button>
{% empty %}
  <p class="secondary small">{% translate "Nothing found. Try a road name, an object or a reference such as EV6 S12D1 m400." %}</p>
{% endfor %}
{% if has_more %}<p class="secondary small">{% translate "There are more results. Type more to narrow the search." %}</p>{% endif %}
