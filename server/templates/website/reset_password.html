{% extends "website/form_layout.html" %}
{% import "website/fields.html" as fields %}

{% block title %}{{ page.translate("reset_password.title") }}{% endblock %}
{% block introduction %}{{ fields::render_introduction("reset_password") }}{% endblock %}

{% block fields %}
<input type="hidden" name="token" value="{{ token }}">
{# Password managers need the address to update the right entry. #}
{% call fields::render_field("email", "email-outline") -%}
type="email" autocomplete="username" value="{{ email }}" readonly
{%- endcall %}
{{ fields::render_new_password_field() }}
<button class="button">{{ page.translate("reset_password.submit") }}</button>
{% endblock %}
