{% extends "pages/templates/base.html" %}
{% from "pages/templates/artwork.html" import render_artwork %}

{% block title %}This page didn’t load{% endblock %}
{% block description %}Something went wrong on our side. Give it another go in a moment.{% endblock %}

{% block content %}
<div class="message">
  {{ render_artwork("error", "illustration", dark_palette="day") }}
  <h1>{{ self.title() }}</h1>
  <p class="secondary">{{ self.description() }}</p>
</div>
{% endblock %}

{% block actions %}
<div class="actions"><a class="button primary" href="">Try again</a></div>
{% endblock %}
