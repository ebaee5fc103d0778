{% load humanize i18n %}
{{ page.row_count|intcomma }}{% if page.is_count_capped %}+{% endif %}
{% blocktranslate count row_count=page.row_count %}object{% plural %}objects{% endblocktranslate %}
