<!doctype html>
<html lang="{{ page.locale }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <title>{% block title %}{% endblock %} · Lagepunkt</title>
    {% block metadata %}{% endblock %}
    <link rel="icon" href="/assets/logo.svg" type="image/svg+xml">
    <link rel="preload" href="/assets/inter-latin.woff2" as="font" type="font/woff2" crossorigin>
    <link rel="stylesheet" href="/assets/site.css">
  </head>
  <body>
    <header class="site-header">
      <div class="container">
        <span class="brand"><img src="/assets/logo.svg" alt="" width="32" height="32">Lagepunkt</span>
        {% if let Some(link) = page.language_link %}
        <a class="language-link" href="{{ link }}" rel="alternate">{{ page.translate("layout.other_language") }}</a>
        {% endif %}
      </div>
    </header>
    {% block main %}{% endblock %}
    <footer class="site-footer">
      <nav class="container">
        <a href="{{ page.build_link("/legal/imprint") }}">{{ page.translate("legal.imprint") }}</a>
        <a href="{{ page.build_link("/legal/privacy") }}">{{ page.translate("legal.privacy") }}</a>
        <a href="{{ page.build_link("/register") }}">{{ page.translate("layout.register") }}</a>
        <a href="{{ page.build_link("/delete-account") }}">{{ page.translate("delete_account.title") }}</a>
      </nav>
    </footer>
  </body>
</html>
