{% macro render_icon(name) -%}
<svg class="icon" aria-hidden="true"><use href="/assets/icons.svg#{{ name }}"/></svg>
{%- endmacro %}

{% macro render_pin(category, icon, x, y) -%}
<g class="{{ category }}" transform="translate({{ x }} {{ y }})">
  <g class="pin">
    <circle r="16"/>
    <use href="/assets/icons.svg#{{ icon }}" x="-9" y="-9" width="18" height="18"/>
  </g>
</g>
{%- endmacro %}

{# The body of the call holds the pins. #}
{% macro render_map() -%}
<svg class="map" viewBox="0 0 630 860" aria-hidden="true">
  <use class="map-states" href="/assets/germany.svg#states"/>
  <use class="map-roads" href="/assets/germany.svg#roads"/>
  {{ caller() }}
</svg>
{%- endmacro %}
