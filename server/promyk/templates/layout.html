{# Tables and inline styles, because mail clients support little else. #}
<!doctype html>
<html lang="{{ language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <title>{{ self.title() }}</title>
  {% block head %}{% endblock %}
  <style>
    @media (prefers-color-scheme: dark) {
      .page { background: #0b1613 !important; }
      .card { background: #15241f !important; color: #f1f4f0 !important; }
      .muted { color: #a3b3ac !important; }
    }
  </style>
</head>
<body class="page" style="margin: 0; background: #f6f4ee">
  <table role="presentation" width="100%" cellpadding="0" cellspacing="0">
    <tr>
      <td align="center" style="padding: 32px 20px">
        <table role="presentation" width="100%" cellpadding="0" cellspacing="0"
          style="max-width: 520px; table-layout: fixed; text-align: left; overflow-wrap: break-word;
            font: 16px/24px 'Plus Jakarta Sans', -apple-system, 'Segoe UI', Roboto, Arial, sans-serif">
          <tr>
            <td style="padding: 24px 28px; border-radius: 24px 24px 0 0; background: #0f3d32;
              color: #ffffff; font-size: 22px; font-weight: 700">
              <span aria-hidden="true" style="display: inline-block; width: 18px; height: 18px;
                margin-right: 4px; border-radius: 9px; background: #ffc83d; vertical-align: -1px"></span>
              Promyk
            </td>
          </tr>
          <tr>
            <td class="card" style="padding: 28px; border-radius: 0 0 24px 24px;
              background: #ffffff; color: #12241e">
              <h1 style="margin: 0; font-size: 24px; line-height: 30px">{% block title %}{% endblock %}</h1>
              {% block content %}{% endblock %}
            </td>
          </tr>
          <tr>
            <td class="muted" style="padding: 20px 28px; color: #56655f; font-size: 13px; line-height: 18px">
              {% block footnote %}{% endblock %}
            </td>
          </tr>
        </table>
      </td>
    </tr>
  </table>
</body>
</html>
