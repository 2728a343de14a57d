{% extends "website/layout.html" %}
{% import "website/graphics.html" as graphics %}

{% block title %}{{ page.translate_group_key(text_group, "title") }}{% endblock %}

{% block main %}
<main class="status-page">
  <div class="status-icon{% if status.is_success() %} success{% endif %}">{{ graphics::render_icon(icon) }}</div>
  <h1>{{ page.translate_group_key(text_group, "title") }}</h1>
  {% if let Some(subject) = subject %}<strong>{{ subject }}</strong>{% endif %}
  <p>{{ page.translate_group_key(text_group, "body") }}</p>
  <a class="button" href="{{ action_link }}">{{ page.translate(action_key) }}</a>
</main>
{% endblock %}
