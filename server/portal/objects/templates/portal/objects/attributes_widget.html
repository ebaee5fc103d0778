{% load i18n portal_ui %}
<section class="attribute-editor" data-attribute-editor>
  {% for name, value in widget.value %}{% include "portal/objects/attribute_row.html" %}{% endfor %}
  <template>{% include "portal/objects/attribute_row.html" with name="" value="" %}</template>
  <button class="button button-small" type="button" data-add-attribute>{% icon "mdiPlus" %}{% translate "Add attribute" %}</button>
</section>
