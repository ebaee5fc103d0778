{% load i18n portal_orders %}
<ul class="list">
  {% for order in orders %}
    <li class="media">
      <div class="media-body">
        <a class="title-link" href="{% url 'portal:workorders:detail' order.pk %}">{{ order.title }}</a>
        <span class="secondary">{{ order.assignee.display_name }}{% if order.due_date %} · {% translate "Due date" %} {{ order.due_date }}{% endif %}</span>
      </div>
      {% order_chip order %}
    </li>
  {% endfor %}
</ul>
