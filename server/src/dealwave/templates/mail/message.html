<!doctype html>
<html lang="en">
  <head>
    <meta name="viewport" content="width=device-width, initial-scale=1" />
  </head>
  <body style="margin: 0; padding: 24px 12px; background: #f3f5f9; color: #0e1526; font: 15px/22px Inter, -apple-system, 'Segoe UI', Roboto, sans-serif">
    <div style="max-width: 480px; margin: 0 auto; padding: 28px; border: 1px solid #e2e7f0; border-radius: 18px; background: #ffffff; word-break: break-word">
      <p style="margin: 0 0 16px; color: #1b5bf5; font-size: 17px; font-weight: 700">Dealwave</p>
      <h1 style="margin: 0 0 12px; font-size: 22px; line-height: 27px">{{ content.subject }}</h1>
      {% for paragraph in content.paragraphs %}
      <p style="margin: 0 0 12px; white-space: pre-line">{{ paragraph }}</p>
      {% endfor %}
      {% if content.bullet_points %}
      <ul style="margin: 0 0 12px; padding-left: 20px">
        {% for bullet_point in content.bullet_points %}
        <li style="margin-bottom: 6px">{{ bullet_point }}</li>
        {% endfor %}
      </ul>
      {% endif %}
      {% if content.code %}
      <p style="margin: 20px 0 0; padding: 20px; border-radius: 14px; background: #e6eeff; font-size: 32px; font-weight: 700; letter-spacing: 8px; text-align: center">{{ content.code }}</p>
      {% endif %}
      {% if content.link %}
      <a href="{{ content.link.url }}" style="display: inline-block; margin-top: 12px; padding: 14px 24px; border-radius: 25px; background: #1b5bf5; color: #ffffff; font-weight: 600; text-decoration: none">{{ content.link.label }}</a>
      {% endif %}
      {% if content.footnote %}
      <p style="margin: 20px 0 0; color: #5a6478; font-size: 13px; line-height: 18px">{{ content.footnote }}</p>
      {% endif %}
    </div>
  </body>
</html>
