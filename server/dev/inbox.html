<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta http-equiv="refresh" content="5">
  <title>Promyk development inbox</title>
</head>
<body style="max-width: 640px; margin: 32px auto; padding: 0 20px; font: 16px/24px system-ui">
  <h1>Development inbox</h1>
  {% for message in messages %}
    <p>
      <a href="/messages/{{ message.id }}">{{ message.subject }}</a><br>
      {{ message.to | join(", ") }}, {{ message.received_at.astimezone().strftime("%H:%M:%S") }}
    </p>
  {% else %}
    <p>No mail yet. Register or request a sign-in link in the app.</p>
  {% endfor %}
</body>
</html>
