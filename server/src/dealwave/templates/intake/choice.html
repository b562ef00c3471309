{% extends "intake/base.html" %}
{% block content %}
<h1>Welcome back</h1>
<p class="secondary">You have applied through Dealwave before. What should we do with these answers?</p>
{% for message in errors.values() %}<p class="notice error" role="alert">{{ message }}</p>{% endfor %}
<form class="stack" method="post" action="{{ visit.draft_path }}/choice">
  {% for choice in choices %}
  <label class="card check">
    <input type="radio" name="choice" value="{{ choice.key }}" required />
    <span><b>{{ choice.title }}</b><br /><span class="secondary">{{ choice.description }}</span></span>
  </label>
  {% endfor %}
  <button class="button">Send application</button>
</form>
<a class="button outline" href="{{ visit.draft_path }}?edit=true">Change my answers</a>
{% endblock %}
