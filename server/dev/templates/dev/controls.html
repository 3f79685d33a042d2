{% extends "dev/base.html" %}
{% block title %}Plainstake development controls{% endblock %}
{% block style %}
body { max-width: 760px; }
form, .buttons { display: flex; flex-wrap: wrap; gap: 8px; margin: 8px 0; }
label { display: flex; align-items: center; gap: 8px; min-height: 32px; }
input[type="checkbox"] { min-height: 0; }
output { position: sticky; top: 0; display: block; min-height: 24px; background: var(--page); font-weight: 600; }
li { white-space: pre-line; }
{% endblock %}
{% block body %}
<h1>Development controls</h1>
<p>These change the fake market, brokers and senders. All their data is a sample.</p>
<output id="error" role="alert"></output>
<section>
  <h2>Market</h2>
  <label><input type="checkbox" name="is_open" data-path="/dev/market" {{ is_market_open|yesno:"checked," }} /> The market is open</label>
  <form data-field="prices">
    <input name="key" aria-label="Symbol" value="ABC" required />
    <input name="amount" aria-label="Price" value="149" required />
    <button>Set price</button>
  </form>
  <form data-field="fx_rates">
    <input name="key" aria-label="Currency" value="EUR" required />
    <input name="amount" aria-label="Units per USD" value="0.92" required />
    <button>Set rate</button>
  </form>
</section>
<section>
  <h2>Run a scheduled job</h2>
  <div class="buttons">{% for name in job_names %}<button data-path="/dev/jobs/{{ name }}">{{ name }}</button>{% endfor %}</div>
</section>
<section>
  <h2>Failures</h2>
  {% for name, description in failures %}
  <label><input type="checkbox" name="{{ name }}" data-path="/dev/failures" {% if name in enabled_failures %}checked{% endif %} /> {{ description }}</label>
  {% endfor %}
</section>
<section>
  <h2>E-mails</h2>
  <ul>{% for email in outbox.emails reversed %}<li>{{ email.to }}: {{ email.subject }}</li>{% empty %}<li>None</li>{% endfor %}</ul>
  <h2>Pushes</h2>
  <ul>{% for push in outbox.pushes reversed %}<li>{{ push.title }}: {{ push.body }}</li>{% empty %}<li>None</li>{% endfor %}</ul>
  <h2>Orders at the broker</h2>
  <ul>{% for order in outbox.broker_orders reversed %}<li>{{ order.side }} {{ order.quantity }} {{ order.symbol }}: {{ order.status }}</li>{% empty %}<li>None</li>{% endfor %}</ul>
</section>
<section>
  <h2>Start again</h2>
  <button data-path="/dev/reset" data-confirmation="Delete every user in the development database?">Delete all users and load the default scenario</button>
</section>
<script>
  async function sendRequest(method, path, body) {
    const response = await fetch(path, { method, headers: { 'Content-Type': 'application/json' }, body: JSON.stringify(body) });
    if (response.ok) window.location.reload();
    else document.getElementById('error').value = (await response.json()).errors[0].detail;
  }
  for (const checkbox of document.querySelectorAll('input[data-path]')) {
    checkbox.addEventListener('change', () => sendRequest('PATCH', checkbox.dataset.path, { [checkbox.name]: checkbox.checked }));
  }
  for (const button of document.querySelectorAll('button[data-path]')) {
    const { path, confirmation } = button.dataset;
    button.addEventListener('click', () => (!confirmation || window.confirm(confirmation)) && sendRequest('POST', path, {}));
  }
  for (const form of document.forms) {
    form.addEventListener('submit', (event) => {
      event.preventDefault();
      sendRequest('PATCH', '/dev/market', { [form.dataset.field]: { [form.key.value.trim().toUpperCase()]: form.amount.value } });
    });
  }
</script>
{% endblock %}
