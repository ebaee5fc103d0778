{% load humanize i18n portal_ui %}
{% if page.number > 1 or page.has_next %}
  <nav class="pagination" aria-label="{{ pagination_label|default:_('Pages') }}">
    <p class="secondary">
      {% blocktranslate trimmed with start=page.start_index|intcomma end=page.end_index|intcomma total=page.row_count|intcomma %}
        {{ start }}–{{ end }} of {{ total }}
      {% endblocktranslate %}{% if page.is_count_capped %}+{% endif %}
    </p>
    {% if page.number > 1 %}
      <a class="button button-small" rel="prev" href="{% querystring page=page.number|add:-1 %}">{% icon "mdiChevronLeft" %}{% translate "Previous" %}</a>
    {% endif %}
    {% if page.has_next %}
      <a class="button button-small" rel="next" href="{% querystring page=page.number|add:1 %}">{% translate "Next" %}{% icon "mdiChevronRight" %}</a>
    {% endif %}
  </nav>
{% endif %}
