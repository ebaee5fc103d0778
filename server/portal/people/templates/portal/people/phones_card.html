{% load i18n portal_formats portal_ui %}
{% card _("Signed-in phones") %}
  <ul class="list">
    {% for token in person.tokens.all %}
      <li class="media">
        {% badge "mdiCellphone" %}
        <div class="media-body" id="phone-{{ token.pk }}">
          <strong>{{ token.device_name|default:_("Unnamed phone") }}</strong>
          <span class="secondary">{% blocktranslate with time=token.last_used_at|timestamp %}Last online {{ time }}{% endblocktranslate %}</span>
        </div>
        <button class="button button-small" type="button" data-open-dialog="{{ token.pk }}" aria-describedby="phone-{{ token.pk }}">{% translate "Sign out phone" %}</button>
        {% url "portal:people:sign-out-phone" token.pk as sign_out_url %}
        {% dialog token.pk _("Sign out this phone?") sign_out_url _("Sign out phone") %}
          <p>{% translate "It can no longer fetch or upload anything until someone signs in with the password. Records already on the phone are not erased." %}</p>
          <input type="hidden" name="next" value="{{ request.path }}">
        {% enddialog %}
      </li>
    {% empty %}
      <li class="media secondary">{% icon "mdiCellphoneOff" %}{% translate "A phone appears here after sign-in to the app." %}</li>
    {% endfor %}
  </ul>
{% endcard %}
