{% extends "website/layout.html" %}

{% block title %}{{ page.translate_group_key("legal", name) }}{% endblock %}

{% block main %}
<main class="legal-page container">
  <h1>{{ page.translate_group_key("legal", name) }}</h1>
  {# The operator's own file, which is HTML. #}
  <article class="card" lang="{{ text.locale }}">{{ text.html|safe }}</article>
</main>
{% endblock %}
