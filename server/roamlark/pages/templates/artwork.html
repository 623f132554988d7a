{% macro render_artwork(name, class_name, palette="day", dark_name=none, dark_palette="night") %}
<picture class="{{ class_name }}">
  <source media="(prefers-color-scheme: dark)" srcset="/page-assets/{{ dark_palette }}/{{ dark_name or name }}.svg">
  <img src="/page-assets/{{ palette }}/{{ name }}.svg" alt="">
</picture>
{% endmacro %}
