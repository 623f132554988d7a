{% extends "pages/templates/base.html" %}
{% from "pages/templates/artwork.html" import render_artwork %}

{% block title %}This link no longer works{% endblock %}
{% block description %}The link has been withdrawn, or the Plan deleted. Ask the owner for a new one.{% endblock %}

{% block content %}
<div class="message">
  {{ render_artwork("no-results", "illustration", dark_palette="day") }}
  <h1>{{ self.title() }}</h1>
  <p class="secondary">{{ self.description() }}</p>
</div>
{% endblock %}
