{% extends "pages/templates/base.html" %}
{% from "pages/templates/artwork.html" import render_artwork %}

{% block title %}{{ page.title }}{% endblock %}
{% block description %}{{ page.description }}{% endblock %}
{% block cover %}{{ render_artwork(page.scene, "cover") }}{% endblock %}

{% block content %}
<div class="stack">
  <h1 dir="auto">{{ page.title }}</h1>
  <p>{{ page.description }}</p>
  {% if page.address %}<p class="secondary" dir="auto">{{ page.address }}</p>{% endif %}
  {% if page.hours %}
  <dl class="hours" aria-label="Opening hours, in local time">
    {% for row in page.hours %}
    <dt>{{ row.label }}</dt><dd>{{ row.text }}</dd>
    {% endfor %}
  </dl>
  {% endif %}
  {% if page.code %}<p class="short-code" translate="no">{{ page.code }}</p>{% endif %}
  {% if page.footnote %}<p class="secondary">{{ page.footnote }}</p>{% endif %}
  {% if page.attribution %}<p class="caption">{{ page.attribution }}</p>{% endif %}
</div>
{% endblock %}

{% block actions %}
<div class="actions">
  <a class="button primary full-width" href="roamlark://{{ page.app_path }}">Open in Roamlark</a>
  {% if app_store_url %}<a class="button" href="{{ app_store_url }}">Get for iPhone</a>{% endif %}
  {% if play_store_url %}<a class="button" href="{{ play_store_url }}">Get for Android</a>{% endif %}
</div>
{% endblock %}
