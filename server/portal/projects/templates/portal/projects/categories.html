{% extends "portal/base.html" %}
{% load i18n portal_ui %}

{% block title %}{% translate "Categories" %}{% endblock %}
{% block content %}
  {% url "portal:projects:index" as index_url %}
  {% page_header _("Categories") subtitle=_("The choices in the app’s registration form, in this order") back_url=index_url back_label=_("Projects") %}{% endpage_header %}
  <div id="categories" class="category-groups" hx-target="this" hx-select="#categories" hx-swap="outerHTML">
    {% for group in groups %}
      <section class="card" aria-labelledby="type-{{ group.type.value }}">
        <div class="card-header">
          <h2 class="media" id="type-{{ group.type.value }}">{% badge group.appearance.icon group.appearance.tone %}{{ group.type.label }}</h2>
          <a class="button button-small" href="{% url 'portal:projects:create-category' group.type.value %}">{% icon "mdiPlus" %}{% translate "New category" %}</a>
        </div>
        <ol class="list category-list">
          {% for category in group.categories %}
            <li>
              <a class="title-link" href="{% url 'portal:projects:category' category.pk %}">{{ category.name }}{% icon "mdiPencilOutline" %}</a>
              <button class="icon-button" id="up-{{ category.pk }}" hx-post="{% url 'portal:projects:move-category-up' category.pk %}"
                      aria-label="{% translate 'Move up' %}: {{ category.name }}"{% if forloop.first %} disabled{% endif %}>{% icon "mdiChevronUp" %}</button>
              <button class="icon-button" id="down-{{ category.pk }}" hx-post="{% url 'portal:projects:move-category-down' category.pk %}"
                      aria-label="{% translate 'Move down' %}: {{ category.name }}"{% if forloop.last %} disabled{% endif %}>{% icon "mdiChevronDown" %}</button>
            </li>
          {% empty %}
            <li class="secondary">{% translate "This type is registered without a category." %}</li>
          {% endfor %}
        </ol>
      </section>
    {% endfor %}
  </div>
{% endblock %}
