<!doctype html>
<html lang="en-GB" class="{{ theme }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Test payment</title>
    <style>{% include "page.css" %}</style>
  </head>
  <body>{% block content %}{% endblock %}</body>
</html>
