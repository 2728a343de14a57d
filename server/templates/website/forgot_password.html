{% extends "website/form_layout.html" %}
{% import "website/fields.html" as fields %}

{% block title %}{{ page.translate("forgot_password.title") }}{% endblock %}
{% block introduction %}{{ fields::render_introduction("forgot_password") }}{% endblock %}

{% block fields %}
{{ fields::render_email_field(email) }}
<button class="button">{{ page.translate("forgot_password.submit") }}</button>
{% endblock %}
