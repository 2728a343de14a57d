{% import "website/graphics.html" as graphics %}
{% if !section.is_empty() %}
<section>
  <h2>{{ page.translate_group_key("section", section.name) }}</h2>
  {% if section.blocks.is_empty() %}
  <dl class="tiles">
    {% for tile in section.tiles %}
    <div class="card"><dt>{{ tile.fact.label }}{{ graphics::render_icon(tile.icon) }}</dt><dd>{{ tile.fact.value }}</dd></div>
    {% endfor %}
  </dl>
  {% else %}
  <div class="card divided">
    {% for content in section.blocks %}
    {% match content %}
    {% when view::Block::Text(text) %}
    <p class="description">{{ text }}</p>
    {% when view::Block::Tags(tags) %}
    <ul class="tags">{% for tag in tags %}<li>{{ tag }}</li>{% endfor %}</ul>
    {% when view::Block::Features(features) %}
    <ul class="features">
      {% for feature in features %}
      {% if feature.is_present %}
      <li class="present">{{ graphics::render_icon("check-circle") }}{{ feature.label }}</li>
      {% else %}
      <li class="absent">{{ graphics::render_icon("minus-circle-outline") }}{{ feature.label }}</li>
      {% endif %}
      {% endfor %}
    </ul>
    {% when view::Block::Rows(rows) %}
    {% for row in rows %}<dl class="fact-row"><dt>{{ row.label }}</dt><dd>{{ row.value }}</dd></dl>{% endfor %}
    {% when view::Block::Bars(bars) %}
    <ul class="bars">
      {% for bar in bars %}
      <li>{{ bar.fact.label }} <strong>{{ bar.fact.value }}</strong><progress value="{{ bar.fraction }}" aria-hidden="true"></progress></li>
      {% endfor %}
    </ul>
    {% when view::Block::Total(total) %}
    {% if let Some(total) = total %}<dl class="fact-row total"><dt>{{ total.label }}</dt><dd>{{ total.value }}</dd></dl>{% endif %}
    {% when view::Block::PlanLink(plan_url) %}
    {# A constraint of the park_facts table limits plan_url to http and https. #}
    {% if let Some(plan_url) = plan_url %}
    <a class="link-row" href="{{ plan_url }}" rel="nofollow">{{ graphics::render_icon("open-in-new") }}{{ page.translate("share.open_plan") }}</a>
    {% endif %}
    {% endmatch %}
    {% endfor %}
  </div>
  {% endif %}
</section>
{% endif %}
