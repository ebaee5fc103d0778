{% load i18n portal_formats portal_ui %}
{% if photos %}
<div class="photo-gallery" data-photo-gallery>
  {% for photo in photos %}
    <a href="{% url 'portal:registrations:photo' photo.pk %}">
      <img src="{% url 'portal:registrations:thumbnail' photo.pk %}" loading="lazy"
           alt="{% blocktranslate with time=photo.created_at|timestamp %}Photo taken {{ time }}{% endblocktranslate %}">
      {% if has_captions %}
        <span class="media-body"><strong>{{ photo.created_at|timestamp }}</strong><span class="secondary">{{ photo.created_by.display_name }}</span></span>
      {% endif %}
    </a>
  {% endfor %}
  <dialog class="photo-viewer" aria-label="{% translate 'Photos' %}">
    <div class="photo-viewer-bar">
      <p aria-live="polite"></p>
      {% if photos|length > 1 %}
        <button type="button" class="icon-button" data-step="-1" aria-label="{% translate 'Previous' %}">{% icon "mdiChevronLeft" %}</button>
        <button type="button" class="icon-button" data-step="1" aria-label="{% translate 'Next' %}">{% icon "mdiChevronRight" %}</button>
      {% endif %}
      <a class="icon-button" download="{% translate 'photo' %}.jpg" aria-label="{% translate 'Download photo' %}">{% icon "mdiDownload" %}</a>
      <button type="button" class="icon-button" data-close-dialog aria-label="{% translate 'Close' %}">{% icon "mdiClose" %}</button>
    </div>
    <img alt="">
  </dialog>
</div>
{% endif %}
