{% extends "scheduling/layout.html" %}
{% block title %}Booked{% endblock %}
{% block content %}
<h1>Your meeting with {{ fund_name }} is booked</h1>
<section class="card">
  <h2>{{ entry.title }}</h2>
  {% include "scheduling/slot.html" %}
  {% if entry.location %}
  <p>{{ entry.location }}</p>
  {% endif %}
  <p class="secondary">The time is shown for <span data-time-zone>{{ time_zone }}</span>.</p>
</section>
<p class="notice">Everyone gets a calendar invitation. To change the time, reply to that email.</p>
{% endblock %}
