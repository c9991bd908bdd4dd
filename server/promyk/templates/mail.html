{% extends "layout.html" %}
{% from "elements.html" import button, paragraph %}

{% block title %}{{ content.subject }}{% endblock %}

{% block content %}
  {% for text in content.paragraphs %}
    {{ paragraph(text) }}
  {% endfor %}
  {% if content.action %}
    {{ button(content.action.label, content.action.url) }}
  {% endif %}
{% endblock %}

{% block footnote %}{{ content.footnote }}{% endblock %}
