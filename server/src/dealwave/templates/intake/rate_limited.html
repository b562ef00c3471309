{% extends "page.html" %}
{% block title %}Try again later{% endblock %}
{% block content %}
<section class="card">
  <h1>Please try again later</h1>
  <p class="secondary">This form accepts 120 submissions an hour from one network. Go back to keep your answers, and send them again in a while.</p>
</section>
{% endblock %}
