{% extends "dev/base.html" %}
{% block title %}{{ broker.name|default:"Sign-in expired" }}{% endblock %}
{% block style %}
body { max-width: 440px; }
header { display: flex; align-items: center; gap: 12px; }
.logo { display: grid; flex: none; place-items: center; width: 48px; height: 48px; border-radius: 50%; background: var(--brand); color: var(--on-brand); font: 700 24px Georgia, serif; }
label { display: block; color: var(--muted); font-size: 13px; }
label + label { margin-top: 10px; }
input { width: 100%; margin-top: 4px; color: var(--text); font-size: 16px; }
ul { margin: 0; padding: 0; list-style: none; }
li { display: flex; padding: 2px 0; }
li::before { flex: none; width: 24px; content: "✓"; color: var(--brand); }
li.denied::before { content: "✕"; color: var(--muted); }
button { display: block; width: 100%; min-height: 48px; margin-top: 8px; }
button.link { border: 0; background: none; color: var(--muted); font-size: 13px; font-weight: 400; text-decoration: underline; }
{% endblock %}
{% block body %}
{% if broker %}
<header>
  <div class="logo" aria-hidden="true">{{ broker.name|first }}</div>
  <div>
    <h1>{{ broker.name }}</h1>
    <p>Fictional broker, sample data</p>
  </div>
</header>
<section>
  <label>Username <input value="sample-investor" readonly /></label>
  <label>Password <input type="password" value="sample-password" readonly /></label>
</section>
<section>
  <h2>Plainstake will be able to</h2>
  <ul>
    <li>See your holdings and activity</li>
    {% if is_trading %}
    <li>Place orders that you confirm</li>
    <li class="denied">It can’t move money</li>
    {% else %}
    <li class="denied">It can’t trade or move money</li>
    {% endif %}
  </ul>
</section>
<button class="primary" data-url="{{ allow_url }}">Allow access</button>
{% if is_trading %}<button data-url="{{ read_only_url }}">Allow read-only access</button>{% endif %}
<button data-url="{{ cancel_url }}">Cancel</button>
<button class="link" data-url="{{ fail_url }}">Simulate a failed sign-in</button>
<script>
  for (const button of document.querySelectorAll('button')) {
    button.addEventListener('click', () => {
      const { url } = button.dataset;
      // A web view intercepts the navigation. The browser preview's iframe cannot, so it gets a message.
      if (window.parent === window) window.location.href = url;
      else window.parent.postMessage({ type: 'hosted-login-redirect', url }, '*');
    });
  }
</script>
{% else %}
<h1>This sign-in has expired</h1>
<p>Close this page and choose your broker again.</p>
{% endif %}
{% endblock %}
