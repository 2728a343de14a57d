{% extends "website/form_layout.html" %}
{% import "website/fields.html" as fields %}

{% block title %}{{ page.translate("register.title") }}{% endblock %}
{% block introduction %}{{ fields::render_introduction("register") }}{% endblock %}

{% block fields %}
{{ fields::render_email_field(form.email) }}
{{ fields::render_new_password_field() }}
{% call fields::render_field("company", "domain", "field.optional") -%}
autocomplete="organization" value="{{ form.company }}"
{%- endcall %}
{% call fields::render_field("role", "badge-account-outline", "field.optional") -%}
autocomplete="organization-title" value="{{ form.role }}" placeholder="{{ page.translate("field.role_example") }}"
{%- endcall %}
<p>
  {{ page.translate("register.privacy_note") }}
  <a href="{{ page.build_link("/legal/privacy") }}" target="_blank">{{ page.translate("register.privacy_link") }}</a>.
</p>
<button class="button">{{ page.translate("register.submit") }}</button>
{{ fields::render_forgot_password_link() }}
{% endblock %}
