{% import "website/graphics.html" as graphics %}
{% if !contacts.is_empty() %}
<section id="contacts">
  <h2>{{ page.translate("section.contacts") }}</h2>
  {% for contact in contacts %}
  <div class="card divided">
    <div class="list-row">
      {{ graphics::render_icon(contact.icon) }}
      <p><strong>{{ contact.name }}</strong><small>{{ contact.caption }}</small></p>
    </div>
    {% for link in contact.links %}
    <a class="link-row" href="{{ link.url }}" rel="nofollow">{{ graphics::render_icon(link.icon) }}{{ link.text }}</a>
    {% endfor %}
  </div>
  {% endfor %}
</section>
{% endif %}
