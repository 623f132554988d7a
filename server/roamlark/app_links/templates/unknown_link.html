{% extends "plans/templates/revoked_link.html" %}

{% block title %}We can’t find that{% endblock %}
{% block description %}Part of the link may be missing. Ask the sender to share it again.{% endblock %}
