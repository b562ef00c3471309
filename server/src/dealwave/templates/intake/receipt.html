{% extends "intake/base.html" %}
{% block content %}
<header class="hero">
  {% if fund_logo_url %}<img src="{{ fund_logo_url }}" alt="" width="56" height="56" />{% endif %}
  <h1>Application sent</h1>
  <p>{{ visit.fund.name }} has your application for {{ values["name"] }}. A receipt is on its way to {{ values.contactEmail }}.</p>
</header>
<section class="card">
  <h2>Follow it in the app</h2>
  <ol>
    <li>Sign in to Dealwave with {{ values.contactEmail }}.</li>
    <li>See your score and the steps that would raise it.</li>
    <li>Get the fund’s messages, requests and meeting times in one place.</li>
  </ol>
  {% if visit.settings.app_download_url %}<a class="button" href="{{ visit.settings.app_download_url }}">Get the Dealwave app</a>{% endif %}
</section>
{% endblock %}
