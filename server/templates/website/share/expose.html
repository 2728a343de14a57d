{% extends "website/layout.html" %}
{% import "website/graphics.html" as graphics %}

{% block title %}{{ listing.name }}{% endblock %}

{% block metadata %}
{% let summary = self.build_summary() %}
<meta name="description" content="{{ summary }}">
<meta property="og:type" content="website">
<meta property="og:site_name" content="Lagepunkt">
<meta property="og:title" content="{{ listing.name }}">
<meta property="og:description" content="{{ summary }}">
<meta property="og:url" content="{{ url }}">
{% if let Some(image_url) = image_url %}
<meta property="og:image" content="{{ image_url }}">
<meta name="twitter:card" content="summary_large_image">
{% endif %}
<link rel="canonical" href="{{ url }}">
{% endblock %}

{% block main %}
<main class="expose container {{ category_name }}">
  {% if listing.images.is_empty() %}
  <div class="gallery placeholder">{{ graphics::render_icon(expose.icon) }}</div>
  {% else %}
  <div class="gallery" tabindex="0" role="group" aria-label="{{ page.translate("share.pictures") }}">
    {% for image in listing.images %}
    <figure>
      {{ graphics::render_icon(expose.icon) }}
      <img src="{{ image }}" alt=""{% if !loop.first %} loading="lazy"{% endif %}>
      {% if listing.images.len() > 1 %}<figcaption>{{ loop.index }} / {{ listing.images.len() }}</figcaption>{% endif %}
    </figure>
    {% endfor %}
  </div>
  {% endif %}

  <header class="expose-header">
    <ul class="badges">
      <li class="category">{{ graphics::render_icon(expose.icon) }}{{ page.translate_group_key("category", category_name) }}</li>
      {% if listing.status == ListingStatus::Reserved %}<li class="reserved">{{ page.translate("share.reserved") }}</li>{% endif %}
      {% for badge in expose.badges %}<li>{{ badge }}</li>{% endfor %}
    </ul>
    <h1>{{ listing.name }}</h1>
    <p>{{ location.address_lines|join(", ") }}</p>
  </header>

  <aside class="expose-summary">
    {% include "website/share/hero.html" %}
    <div class="action-bar">
      {% if !contacts.is_empty() %}<a class="button outline" href="#contacts">{{ page.translate("share.contact") }}</a>{% endif %}
      <a class="button" href="lagepunkt://listing/{{ listing.id }}">{{ page.translate("share.open_in_app") }}</a>
    </div>
    <p class="app-note">{{ page.translate("share.app_note") }}</p>
  </aside>

  <div class="expose-sections">
    {% for section in expose.sections %}{% include "website/share/section.html" %}{% endfor %}
    {% include "website/share/location.html" %}
    {% for section in site_sections %}{% include "website/share/section.html" %}{% endfor %}
    {% include "website/share/contacts.html" %}
    <p class="provenance">
      {% if let Some(source) = listing.source %}{{ page.translate("share.source") }}: {{ source }}<br>{% endif %}
      {{ page.translate("share.updated_on") }} {{ updated_on }} · {{ page.translate("share.disclaimer") }}
    </p>
  </div>
</main>
{% endblock %}
