{% extends "website/form_layout.html" %}
{% import "website/fields.html" as fields %}

{% block title %}{{ page.translate("delete_account.title") }}{% endblock %}
{% block introduction %}{{ fields::render_introduction("delete_account") }}{% endblock %}

{% block fields %}
{{ fields::render_email_field(email) }}
{% call fields::render_field("password", "lock-outline") -%}
type="password" autocomplete="current-password" required
{%- endcall %}
<div>
  <label class="checkbox">
    <input type="checkbox" name="confirmation" value="true" required>
    {{ page.translate("delete_account.confirmation") }}
  </label>
  {% if let Some(key) = errors.find_field_error("confirmation") %}{{ fields::render_error("confirmation", key) }}{% endif %}
</div>
<button class="button destructive">{{ page.translate("delete_account.submit") }}</button>
{{ fields::render_forgot_password_link() }}
{% endblock %}
