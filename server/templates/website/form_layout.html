{% extends "website/layout.html" %}
{% import "website/graphics.html" as graphics %}

{% block main %}
<main class="form-page">
  <div class="form-illustration">
    {% call graphics::render_map() %}
      {{ graphics::render_pin("warehouse", "package-variant-closed", 283, 200) }}
      {{ graphics::render_pin("park", "factory", 495, 300) }}
      {{ graphics::render_pin("property", "warehouse", 296, 330) }}
      {{ graphics::render_pin("provider", "truck", 424, 408) }}
      {{ graphics::render_pin("park", "factory", 122, 604) }}
      {{ graphics::render_pin("provider", "truck", 262, 668) }}
      {{ graphics::render_pin("property", "warehouse", 404, 722) }}
    {% endcall %}
    <p>{{ page.translate("layout.claim") }}</p>
  </div>
  {# The server validates, so that errors appear at the field and in the page's language. #}
  <form class="form" method="post" novalidate>
    {% block introduction %}{% endblock %}
    {% if let Some(key) = errors.find_form_error() %}
    <p class="form-error" role="alert">{{ graphics::render_icon("alert-circle") }}{{ page.translate(key) }}</p>
    {% endif %}
    {% block fields %}{% endblock %}
  </form>
</main>
{% endblock %}
