{% extends "intake/base.html" %}
{% from "intake/inputs.html" import render_checkbox, render_file_input, render_input, render_select, render_textarea with context %}
{% block content %}
<header class="hero">
  {% if fund_logo_url %}<img src="{{ fund_logo_url }}" alt="" width="56" height="56" />{% endif %}
  <h1>Apply to {{ visit.fund.name }}</h1>
  <p>Only four answers are required. The more you share, the better the fund can judge, and you can add to it later in the app.</p>
</header>
{% if errors %}
<p class="notice error" role="alert">
  {{ "One answer needs" if errors | length == 1 else errors | length ~ " answers need" }} another look. Everything else you entered and attached is kept.
</p>
{% endif %}
<form class="stack" method="post" action="/apply/{{ visit.fund.slug }}" enctype="multipart/form-data">
  <input type="hidden" name="token" value="{{ visit.token }}" />
  <section class="card">
    <h2>Company</h2>
    {{ render_input("name", "Company name", is_required=true, autocomplete="organization") }}
    {{ render_textarea("description", "What do you do?", "Two sentences. This is the first thing the fund reads.", is_required=true) }}
    {{ render_input("website", "Website", inputmode="url", autocapitalize="none", placeholder="example.com") }}
    {{ render_input("sector", "Sector", list="sectors") }}
    <datalist id="sectors">{% for sector in sectors %}<option value="{{ sector }}"></option>{% endfor %}</datalist>
    <div class="columns">
      {{ render_select("country", "Country", countries) }}
      {{ render_input("city", "City", autocomplete="address-level2") }}
    </div>
  </section>
  <section class="card">
    <h2>Round</h2>
    <div class="columns">
      {{ render_select("round", "Round", rounds) }}
      {{ render_select("currency", "Currency", currencies, has_blank_option=false) }}
      {{ render_input("askAmount", "Your ask", placeholder="750K") }}
      {{ render_input("roundSize", "Round size", placeholder="2.5M") }}
    </div>
    {{ render_textarea("useOfFunds", "What will you use it for?") }}
  </section>
  <section class="card">
    <h2>Product and market</h2>
    {{ render_textarea("problem", "What problem do you solve?") }}
    {{ render_textarea("market", "Who buys it, and how large is the market?") }}
    {{ render_textarea("businessModel", "How do you earn money?") }}
    {{ render_textarea("advantage", "What sets you apart?") }}
    {{ render_select("productStage", "Product stage", product_stages) }}
    {{ render_input("demoUrl", "Demo link", inputmode="url", autocapitalize="none") }}
  </section>
  <section class="card">
    <h2>Traction</h2>
    <div class="columns">
      {{ render_input("monthlyRevenue", "Monthly revenue") }}
      {{ render_input("monthlyGrowthPercent", "Monthly growth (%)") }}
      {{ render_input("customerCount", "Paying customers", inputmode="numeric") }}
      {{ render_input("runwayMonths", "Runway (months)", inputmode="numeric") }}
    </div>
    <div class="rows">
      {% for index in range(row_counts.metrics) %}
      <details {{ "open" if index < values["metrics"] | length }}>
        <summary>Add a metric of your own</summary>
        <div class="columns">
          {{ render_input("metrics.%d.label" % index, "Metric", placeholder="Gross margin") }}
          {{ render_input("metrics.%d.value" % index, "Value", placeholder="72%") }}
        </div>
      </details>
      {% endfor %}
    </div>
  </section>
  <section class="card">
    <h2>Team</h2>
    <div class="rows">
      {% for index in range(row_counts.team) %}
      {% set prefix = "team.%d." % index %}
      <details {{ "open" if loop.first or index < values["team"] | length }}>
        <summary>Add a team member</summary>
        <div class="stack">
          {{ render_input(prefix ~ "name", "Team member " ~ loop.index, placeholder="Full name") }}
          <div class="columns">
            {{ render_input(prefix ~ "role", "Role") }}
            {{ render_input(prefix ~ "experienceYears", "Years in this field", inputmode="numeric") }}
          </div>
          <div>
            {{ render_checkbox(prefix ~ "isFullTime", "Works on it full time") }}
            {{ render_checkbox(prefix ~ "isTechnical", "Builds the product") }}
            {{ render_checkbox(prefix ~ "hasFoundedBefore", "Has founded a company before") }}
          </div>
        </div>
      </details>
      {% endfor %}
    </div>
  </section>
  <section class="card">
    <h2>Files</h2>
    {{ render_file_input("deck", "Pitch deck", "A PDF scores best", size_limits_mb.document) }}
    {{ render_file_input("logo", "Logo", "PNG or JPG", size_limits_mb.image, accept="image/png,image/jpeg") }}
    {{ render_file_input("financial_model", "Financial model", "Any format", size_limits_mb.document) }}
    {{ render_file_input("cap_table", "Cap table", "Any format", size_limits_mb.document) }}
    {{ render_file_input("other", "Other documents", "References or a one-pager", size_limits_mb.document, multiple="multiple") }}
  </section>
  <section class="card">
    <h2>You</h2>
    {{ render_input("contactName", "Your name", is_required=true, autocomplete="name") }}
    {{ render_input("contactEmail", "Your email", "We send a code to confirm it. You sign in to the app with it.", is_required=true, inputmode="email", autocapitalize="none", autocomplete="email") }}
    {{ render_checkbox("aiConsent", "Turn on AI features. My application and deck may be sent to the AI model on this platform’s server to write a summary. I can withdraw this in the app.") }}
  </section>
  <button class="button">Continue</button>
</form>
{% endblock %}
