{% extends "page.html" %}
{% block title %}Apply to {{ visit.fund.name }}{% endblock %}
{% block head %}
<link rel="stylesheet" href="/static/intake.css" />
<script src="/static/intake.js" defer></script>
{% endblock %}
