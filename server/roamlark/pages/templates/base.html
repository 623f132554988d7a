{% from "pages/templates/artwork.html" import render_artwork %}
<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
    <meta name="color-scheme" content="light dark">
    <meta name="robots" content="noindex, nofollow">
    <title>{% block title %}{% endblock %} · Roamlark</title>
    <meta property="og:site_name" content="Roamlark">
    <meta property="og:type" content="website">
    <meta property="og:title" content="{{ self.title() }}">
    <meta property="og:description" content="{% block description %}{% endblock %}">
    <meta property="og:image" content="{{ public_url }}/page-assets/link-preview.png">
    <meta name="twitter:card" content="summary_large_image">
    <link rel="icon" href="/page-assets/day/logo-mark.svg">
    <link rel="stylesheet" href="/page-assets/page.css">
  </head>
  <body>
    {% block cover %}{% endblock %}
    <main>
      {% block content %}{% endblock %}
    </main>
    <footer>
      <p class="brand">{{ render_artwork("logo-mark", "logo", dark_name="logo-mark-dark", dark_palette="day") }}Roamlark</p>
      <p class="caption">No ads. No tracking.</p>
    </footer>
    {% block actions %}{% endblock %}
  </body>
</html>
