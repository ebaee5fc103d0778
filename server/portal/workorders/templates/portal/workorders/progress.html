{% load humanize i18n l10n %}
<div class="order-progress{% if order.done_count == order.object_count %} tone-success{% endif %}">
  {% blocktranslate with done=order.done_count|intcomma total=order.object_count|intcomma %}{{ done }} of {{ total }}{% endblocktranslate %}
  <progress max="{{ order.object_count|unlocalize }}" value="{{ order.done_count|unlocalize }}" aria-label="{% translate 'Objects done' %}"></progress>
</div>
