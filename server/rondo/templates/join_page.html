<!doctype html>
<html lang="{{ locale }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <meta name="theme-color" content="#ffab66" />
    <meta property="og:title" content="{{ heading.title }}" />
    <meta property="og:description" content="{{ heading.body }}" />
    <title>{{ heading.title }} · Rondo</title>
    <style>
      body {
        margin: 0;
        background: #faf6f0;
        color: #211a15;
        font: 16px/1.5 Poppins, system-ui, sans-serif;
        text-align: center;
        overflow-wrap: anywhere;
      }
      header { padding: 40px 20px 72px; border-radius: 0 0 28px 28px; background: #ffab66; }
      header b { margin-left: 8px; font-size: 24px; vertical-align: middle; }
      svg { vertical-align: middle; }
      main { max-width: 400px; margin: -44px auto 32px; padding: 0 20px; }
      section { padding: 28px 20px; border-radius: 20px; background: #fff; box-shadow: 0 4px 12px #0000000d; }
      img { width: 88px; height: 88px; margin-bottom: 12px; border-radius: 20px; object-fit: cover; }
      h1 { margin: 0 0 8px; font-size: 26px; line-height: 1.3; }
      p { margin: 4px 0; color: #6b6158; }
      a { display: block; margin: 24px 0; padding: 14px; border-radius: 26px; background: #ffab66; color: inherit; font-weight: 600; text-decoration: none; }
      code { display: block; margin-top: 12px; padding: 12px; border-radius: 14px; background: #fff0e0; font-family: inherit; font-size: 30px; font-weight: 700; letter-spacing: 0.2em; user-select: all; }
    </style>
  </head>
  <body>
    <header>
      <svg width="40" height="40" viewBox="-20 -20 40 40" aria-hidden="true">
        {% for index in range(7) %}
        <circle
          cy="-14"
          r="{{ 5.2 if index == 1 else 4 }}"
          fill="{{ '#fff' if index == 1 else '#211a15' }}"
          transform="rotate({{ index * 360 / 7 }})"
        />
        {% endfor %}
      </svg>
      <b>Rondo</b>
    </header>
    <main>
      <section>
        {% if studio and studio.photo_url %}<img src="{{ studio.photo_url }}" alt="" />{% endif %}
        <h1>{{ heading.title }}</h1>
        <p>{{ heading.body }}</p>
        {% if studio %}
        <p>{{ studio.address }}</p>
        <a href="rondo://join/{{ studio.join_code }}">{{ action.title }}</a>
        <p>{{ action.body }}</p>
        <code>{{ studio.join_code }}</code>
        {% endif %}
      </section>
    </main>
  </body>
</html>
