{% macro paragraph(text) %}
<p style="margin: 12px 0 0; white-space: pre-line">{{ text }}</p>
{% endmacro %}

{% macro button(label, url) %}
<a href="{{ url }}" style="display: block; margin-top: 24px; padding: 15px 24px; border-radius: 27px;
  background: #ffc83d; color: #12241e; font-weight: 700; text-align: center; text-decoration: none">{{ label }}</a>
{% endmacro %}
