{% extends "base.html" %}

{% block content %}
<form method="post" class="panel">
  {% if is_open %}
  <h1>Approve your payment to Roamlark?</h1>
  <p class="hint">Test mode: this page stands in for your bank’s own check.</p>
  <button name="status" value="succeeded">Approve</button>
  <button name="status" value="declined" class="secondary">Decline</button>
  {% else %}
  <h1>Thank you</h1>
  <p class="hint">Taking you back to Roamlark.</p>
  {% endif %}
</form>
{% endblock %}
