{% load i18n portal_formats portal_records portal_ui %}
{% card _("Findings") %}
  <p class="secondary small">{% translate "These go with the order, and so do the objects that they are registered on." %}</p>
  <ul class="list">
    {% for finding in findings %}
      <li class="media">
        {% registration_badge finding %}
        <div class="media-body">
          <strong>{{ finding|registration_title:category_names }}</strong>
          <span class="secondary">{{ finding.created_at|timestamp }}{% if finding.road_ref_label %} · {{ finding.road_ref_label }}{% endif %}{% if finding.comment %} · {{ finding.comment|truncatechars:120 }}{% endif %}</span>
          {% if finding.follow_up_order %}
            <span class="small">{% blocktranslate with title=finding.follow_up_order.title %}Moves here from “{{ title }}”.{% endblocktranslate %}</span>
          {% endif %}
        </div>
      </li>
    {% endfor %}
  </ul>
{% endcard %}
