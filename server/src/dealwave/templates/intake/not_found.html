{% extends "page.html" %}
{% block title %}Form not found{% endblock %}
{% block content %}
<section class="card">
  <h1>This form is not available</h1>
  <p class="secondary">The link may be incomplete or out of date. Ask the fund for its application link.</p>
</section>
{% endblock %}
