{% extends "page.html" %}
{% block head %}
<link rel="stylesheet" href="/static/scheduling.css" />
<script src="/static/scheduling.js" defer></script>
{% endblock %}
