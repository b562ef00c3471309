{% macro render_field(name, label, help="", is_required=false) %}
<div class="field {{ 'invalid' if name in errors }}">
  <div class="field-heading">
    <label for="{{ name }}">{{ label }}</label>
    {% if is_required %}<span class="secondary">Required</span>{% endif %}
  </div>
  {{ caller({"id": name, "name": name, "aria-describedby": name ~ "-note", "aria-invalid": "true" if name in errors else none, "aria-required": "true" if is_required else none}) }}
  <p id="{{ name }}-note" class="note" aria-live="polite">{{ errors.get(name, help) }}</p>
</div>
{% endmacro %}

{% macro render_input(name, label, help="", is_required=false) %}
{% set extra_attributes = kwargs %}
{% call(attributes) render_field(name, label, help, is_required) %}
<input{{ attributes | xmlattr }}{{ extra_attributes | xmlattr }} value="{{ values.get(name, '') }}" />
{% endcall %}
{% endmacro %}

{% macro render_textarea(name, label, help="", is_required=false) %}
{% call(attributes) render_field(name, label, help, is_required) %}
<textarea{{ attributes | xmlattr }} rows="3">{{ values[name] }}</textarea>
{% endcall %}
{% endmacro %}

{% macro render_select(name, label, options, help="", has_blank_option=true) %}
{% call(attributes) render_field(name, label, help) %}
<select{{ attributes | xmlattr }}>
  {% if has_blank_option %}<option value="">Choose</option>{% endif %}
  {% for value, text in options.items() %}
  <option value="{{ value }}" {{ "selected" if value == values[name] }}>{{ text }}</option>
  {% endfor %}
</select>
{% endcall %}
{% endmacro %}

{% macro render_checkbox(name, label) %}
<label class="check">
  <input type="checkbox" name="{{ name }}" {{ "checked" if values.get(name) }} />{{ label }}
</label>
{% endmacro %}

{% macro render_file_input(name, label, formats, limit_mb) %}
{% set extra_attributes = kwargs %}
{% call(attributes) render_field(name, label, formats ~ ", up to " ~ limit_mb ~ " MB") %}
{% for item in visit.draft.files if item.field == name %}
<div class="attachment">
  <span>Attached: {{ item.file.name }}</span>
  <label class="check"><input type="checkbox" name="removeFile" value="{{ item.file.id }}" />Remove</label>
</div>
{% endfor %}
<input type="file"{{ attributes | xmlattr }}{{ extra_attributes | xmlattr }} data-limit-mb="{{ limit_mb }}" />
{% endcall %}
{% endmacro %}
