{% load i18n portal_formats portal_ui %}
{% table _("Objects") %}
  <thead>
    <tr><th>{% translate "Object" %}</th><th>{% translate "Road reference" %}</th><th class="shrink">{% translate "Work performed" %}</th></tr>
  </thead>
  <tbody>
    {% for item in page.rows %}
      <tr>
        <th scope="row">{% include "portal/objects/object_link.html" with registry_object=item.registry_object is_done=item.done_at %}</th>
        <td class="user-text">{{ item.registry_object.road_ref|default:"–" }}</td>
        <td class="nowrap">{% if item.done_at %}{{ item.done_at|timestamp }}{% else %}{% chip _("Not done") "neutral" "mdiCircleOutline" %}{% endif %}</td>
      </tr>
    {% endfor %}
  </tbody>
{% endtable %}
{% include "portal/partials/pagination.html" %}
