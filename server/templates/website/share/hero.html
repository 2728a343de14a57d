{% if let Some((headline, statistics)) = expose.figures.split_first() %}
<div class="hero">
  <dl class="hero-headline"><dt>{{ headline.label }}</dt><dd>{{ headline.value }}</dd></dl>
  {% if let Some(capacity) = expose.capacity %}
  <div class="hero-capacity">
    <progress value="{{ capacity.free_percent }}" max="100" aria-hidden="true"></progress>
    <strong>{{ capacity.free_text }}</strong>
    <span>{{ capacity.total_text }}</span>
  </div>
  {% endif %}
  {% if !statistics.is_empty() %}
  <dl class="hero-statistics">
    {% for statistic in statistics %}<div><dt>{{ statistic.label }}</dt><dd>{{ statistic.value }}</dd></div>{% endfor %}
  </dl>
  {% endif %}
</div>
{% endif %}
