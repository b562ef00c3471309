{% extends "intake/base.html" %}
{% from "intake/inputs.html" import render_input with context %}
{% block content %}
<h1>Check your email</h1>
<p class="secondary">We sent a six-digit code to {{ values.contactEmail }}. Your application reaches {{ visit.fund.name }} once you enter it.</p>
{% if is_resent | default(false) %}<p class="notice" role="status">We sent you a new code.</p>{% endif %}
<form class="card" method="post" action="{{ visit.draft_path }}/code">
  {{ render_input("code", "Six-digit code", "It works for 10 minutes.", class="code", inputmode="numeric", autocomplete="one-time-code", autofocus="autofocus") }}
  <button class="button">Send application</button>
</form>
<form method="post" action="{{ visit.draft_path }}/resend"><button class="button outline">Send a new code</button></form>
<a class="button outline" href="{{ visit.draft_path }}?edit=true">Change my answers</a>
{% endblock %}
