{% extends "page.html" %}
{% block title %}No longer available{% endblock %}
{% block content %}
<h1>These times are no longer on offer</h1>
<p class="secondary">
  The fund withdrew them or sent new ones. Look for a newer email, or reply to ask for other times.
</p>
{% endblock %}
