{% load i18n portal_formats portal_orders portal_ui %}
{% card _("History") %}
  <ol class="timeline">
    {% for event in events %}
      <li>
        {% order_event_badge event %}
        <div class="media-body">
          <strong>
            {% if event.action == "reassigned" %}
              {% blocktranslate with name=event.comment %}Reassigned to {{ name }}{% endblocktranslate %}
            {% else %}
              {{ event.get_action_display }}
            {% endif %}
          </strong>
          <span class="secondary">{{ event.occurred_at|timestamp }} · {{ event.actor.display_name }}</span>
          {% if event.comment and event.action != "reassigned" %}<p class="small user-text">{{ event.comment }}</p>{% endif %}
        </div>
      </li>
    {% endfor %}
  </ol>
{% endcard %}
