{% load i18n %}
<dialog class="dialog" id="{{ dialog_id }}" aria-labelledby="{{ dialog_id }}-title">
  <form class="stack" method="post" action="{{ action }}">
    {% csrf_token %}
    <h2 id="{{ dialog_id }}-title">{{ title }}</h2>
    {{ content }}
    <div class="actions">
      <button class="button" type="button" data-close-dialog>{% translate "Cancel" %}</button>
      <button class="button button-{{ variant }}">{{ confirm_label }}</button>
    </div>
  </form>
</dialog>
