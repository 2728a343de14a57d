{% import "website/graphics.html" as graphics %}
<section>
  <h2>
    {{ page.translate("section.location") }}
    {% if !listing.pois.is_empty() %}<small>{{ page.translate("share.straight_line") }}</small>{% endif %}
  </h2>
  <div class="card divided">
    <div class="location">
      {% call graphics::render_map() %}
        {{ graphics::render_pin(category_name, expose.icon, location.map_x, location.map_y) }}
      {% endcall %}
      <div>
        {% for line in location.address_lines %}<strong>{{ line }}</strong>{% endfor %}
        {% for line in location.district_and_state_lines %}<span>{{ line }}</span>{% endfor %}
        <a href="{{ location.map_url }}">{{ page.translate("share.open_map") }}{{ graphics::render_icon("open-in-new") }}</a>
      </div>
      <small>© GeoBasis-DE / BKG 2016 (Daten verändert)</small>
    </div>
    {% for link in location.transport_links %}
    <div class="list-row">
      {{ graphics::render_icon(link.icon) }}
      <p><strong>{{ link.name }}</strong><small>{{ link.kind }}</small></p>
      <strong>{{ link.distance }}</strong>
    </div>
    {% endfor %}
  </div>
</section>
