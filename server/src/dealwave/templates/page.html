<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>{% block title %}{% endblock %} · Dealwave</title>
    <link rel="icon" href="/static/icon.svg" />
    <link rel="stylesheet" href="/static/page.css" />
    {% block head %}{% endblock %}
  </head>
  <body>
    <main>
      <p class="brand"><img src="/static/icon.svg" alt="" width="32" height="32" />Dealwave</p>
      {% block content %}{% endblock %}
    </main>
  </body>
</html>
