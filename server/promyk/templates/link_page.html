{% extends "layout.html" %}
{% from "elements.html" import button, paragraph %}

{% block head %}
  <meta name="robots" content="noindex">
  <meta http-equiv="refresh" content="0; url={{ app_url }}">
{% endblock %}

{% block title %}{{ text.title }}{% endblock %}

{% block content %}
  {{ paragraph(text.body) }}
  {{ button(text.action_label, app_url) }}
{% endblock %}

{% block footnote %}{{ text.footnote }}{% endblock %}
