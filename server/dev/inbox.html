<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Dealwave inbox</title>
    <style>
      body { max-width: 680px; margin: 32px auto; padding: 0 16px; background: #f3f5f9; color: #0e1526; font: 15px/21px system-ui, sans-serif; }
      details { margin-top: 12px; padding: 16px; border: 1px solid #e2e7f0; border-radius: 18px; background: #ffffff; }
      summary { cursor: pointer; }
      small { display: block; color: #5a6478; }
      iframe { width: 100%; height: 420px; margin-top: 12px; border: 0; }
    </style>
  </head>
  <body>
    <h1>Inbox</h1>
    <p>Every email that the development server sends, newest first. <a href="/">Refresh</a></p>
    {% for email in emails %}
    <details {{ "open" if loop.first }}>
      <summary><b>{{ email.subject }}</b><small>To {{ email.recipient }} · {{ email.date }}</small></summary>
      <iframe title="{{ email.subject }}" loading="lazy" sandbox="allow-popups allow-popups-to-escape-sandbox" srcdoc="<base target=_blank>{{ email.html }}"></iframe>
    </details>
    {% else %}
    <p>No email yet.</p>
    {% endfor %}
  </body>
</html>
