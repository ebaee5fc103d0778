{% load i18n %}
<form class="segmented" method="post" action="{% url 'portal:language' %}" aria-label="{% translate 'Language' %}">
  {% csrf_token %}
  <input type="hidden" name="next" value="{{ request.get_full_path }}" data-current-url>
  {% for code, name in LANGUAGES %}
    <button name="language" value="{{ code }}" lang="{{ code }}"{% if code == LANGUAGE_CODE %} aria-current="true"{% endif %}>{{ name }}</button>
  {% endfor %}
</form>
