{% extends "pages/templates/base.html" %}
{% from "pages/templates/artwork.html" import render_artwork %}

{% block title %}{{ page.title }}{% endblock %}
{% block description %}{{ page.owner_name }} invited you · {{ page.dates_text }}{% endblock %}
{% block cover %}{{ render_artwork(page.scene, "cover", palette="dusk") }}{% endblock %}

{% block content %}
<header class="stack">
  <p class="secondary"><bdi>{{ page.owner_name }}</bdi> invited you</p>
  <h1 dir="auto">{{ page.title }}</h1>
  <p class="secondary">
    {{ page.dates_text }} · <strong class="success">{{ page.going_count }} going</strong>
    {% if page.maybe_count %}· {{ page.maybe_count }} maybe{% endif %}
  </p>
</header>

<nav class="chips" aria-label="Days">
  {% for day in page.days %}
  <a class="chip" href="#day-{{ loop.index }}">{{ day.short_date_text }}</a>
  {% endfor %}
</nav>

{% for day in page.days %}
<section class="day" id="day-{{ loop.index }}">
  <header>
    <h2>{{ day.date_text }}</h2>
    <p class="secondary">{{ day.subtitle }}</p>
  </header>
  <ol class="timeline">
    {% for stop in day.stops %}
    <li>
      {% if stop.leg_text %}<p class="leg caption">{{ stop.leg_text }}</p>{% endif %}
      <div class="stop">
        {% if stop.time_text %}
        <time>{{ stop.time_text }}</time>
        {% else %}
        <p class="any-time caption">Any<br>time</p>
        {% endif %}
        {% if stop.scene %}
        <img class="thumbnail" src="/page-assets/{{ stop.palette }}/{{ stop.scene }}.svg" alt="" loading="lazy">
        {% else %}
        <svg class="thumbnail" viewBox="0 0 24 24" aria-hidden="true"><path d="M4 6h16M4 12h16M4 18h9"/></svg>
        {% endif %}
        <div>
          {% if stop.title %}<h3><bdi>{{ stop.title }}</bdi></h3>{% endif %}
          {% if stop.subtitle %}<p class="secondary">{{ stop.subtitle }}</p>{% endif %}
          {% if stop.address %}<p class="secondary"><bdi>{{ stop.address }}</bdi></p>{% endif %}
          {% if stop.note %}<p class="note" dir="auto">{{ stop.note }}</p>{% endif %}
          {% if stop.warning %}<p class="warning">{{ stop.warning }}</p>{% endif %}
        </div>
      </div>
    </li>
    {% else %}
    <li class="secondary">A free day, so far.</li>
    {% endfor %}
  </ol>
</section>
{% endfor %}
<p class="caption">Times are local to the trip. Confirm hours and prices with the business. {{ page.attribution }}</p>
{% endblock %}

{% block actions %}
<div class="actions">
  <a class="button primary" href="roamlark://invitations/{{ token }}">Open in Roamlark</a>
  <a class="button" href="/invitations/{{ token }}/calendar.ics">Add to calendar</a>
</div>
{% endblock %}
