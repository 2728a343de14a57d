{# These macros read `page` and `errors` of the template that calls them. #}
{% import "website/graphics.html" as graphics %}

{% macro render_error(name, key) -%}
<p class="field-error" id="{{ name }}-message" role="alert">
  {{ graphics::render_icon("alert-circle") }}{{ page.translate(key) }}
</p>
{%- endmacro %}

{# The body of the call holds the attributes of the input. #}
{% macro render_field(name, icon, note_key = "") -%}
{% let error = errors.find_field_error(name) %}
<div class="field">
  <label for="{{ name }}">{{ page.translate_group_key("field", name) }}</label>
  {% if !note_key.is_empty() %}<small id="{{ name }}-note">{{ page.translate(note_key) }}</small>{% endif %}
  <div class="field-control">
    {{ graphics::render_icon(icon) }}
    <input id="{{ name }}" name="{{ name }}" {{ caller() }}
      {%- if error.is_some() %} aria-invalid="true" aria-describedby="{{ name }}-message" autofocus
      {%- else if !note_key.is_empty() %} aria-describedby="{{ name }}-note"{% endif %}>
  </div>
  {% if let Some(key) = error %}{{ render_error(name, key) }}{% endif %}
</div>
{%- endmacro %}

{% macro render_email_field(value) -%}
{% call render_field("email", "email-outline") -%}
type="email" autocomplete="username" value="{{ value }}" required
{%- endcall %}
{%- endmacro %}

{% macro render_new_password_field() -%}
{% call render_field("password", "lock-outline", "field.password_note") -%}
type="password" autocomplete="new-password" required
{%- endcall %}
{%- endmacro %}

{% macro render_introduction(group) -%}
<header>
  <h1>{{ page.translate_group_key(group, "title") }}</h1>
  <p>{{ page.translate_group_key(group, "introduction") }}</p>
</header>
{%- endmacro %}

{% macro render_forgot_password_link() -%}
<a class="form-link" href="{{ page.build_link("/forgot-password") }}">{{ page.translate("forgot_password.title") }}</a>
{%- endmacro %}
