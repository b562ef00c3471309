{% extends "scheduling/layout.html" %}
{% block title %}Pick a time{% endblock %}
{% block content %}
<h1>Pick a time to meet {{ fund_name }}</h1>
<section class="card summary">
  <h2>{{ proposal.title }}</h2>
  <p class="secondary">
    {{ proposal.duration_min }} minutes{% if host_names %} with {{ host_names | join(", ") }}{% endif %}
  </p>
</section>
{% if not slots %}
<p class="notice error" role="alert">
  None of the proposed times is free any more. Reply to the email to ask for new ones.
</p>
{% else %}
{% if is_slot_taken %}
<p class="notice error" role="alert">That time has just been taken. Please pick another.</p>
{% endif %}
<form class="stack" method="post">
  {% for slot in slots %}
  <label class="card slot">
    <input type="radio" name="startAt" value="{{ slot.start_at }}" required />
    {% include "scheduling/slot.html" %}
  </label>
  {% endfor %}
  <p class="secondary">Times are shown for <span data-time-zone>{{ time_zone }}</span>.</p>
  <button class="button">Book this time</button>
</form>
{% endif %}
{% endblock %}
