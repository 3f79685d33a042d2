<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{% block title %}{% endblock %}</title>
    <style>
      :root { color-scheme: light dark; --page: #f5f4ef; --card: #fff; --text: #1b2420; --muted: #5d6862; --border: #dcddd5; --brand: #17603f; --on-brand: #fff; }
      @media (prefers-color-scheme: dark) {
        :root { --page: #101412; --card: #1b211e; --text: #eaefec; --muted: #9ba7a0; --border: #303934; --brand: #6fd3a2; --on-brand: #0c1f16; }
      }
      * { box-sizing: border-box; }
      body { margin: 0 auto; padding: 24px 20px; background: var(--page); color: var(--text); font: 15px/1.45 system-ui, sans-serif; }
      h1 { margin: 0; font-size: 22px; line-height: 1.25; }
      h2 { margin: 0 0 8px; font-size: 15px; }
      p { margin: 4px 0; color: var(--muted); }
      section { margin: 16px 0; padding: 16px; border: 1px solid var(--border); border-radius: 10px; background: var(--card); }
      input, button { min-height: 44px; padding: 0 12px; border: 1px solid var(--border); border-radius: 8px; background: var(--card); color: inherit; font: inherit; }
      button { cursor: pointer; font-weight: 600; }
      button:active { opacity: 0.7; }
      button.primary { border: 0; background: var(--brand); color: var(--on-brand); }
      {% block style %}{% endblock %}
    </style>
  </head>
  <body>
    {% block body %}{% endblock %}
  </body>
</html>
