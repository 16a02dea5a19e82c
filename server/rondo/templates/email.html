<!doctype html>
<html lang="{{ locale }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light" />
    <title>{{ subject }}</title>
  </head>
  {#- Mail clients drop style sheets, so the layout is a table with inline styles. #}
  <body style="margin: 0; padding: 24px 12px; background: #faf6f0">
    <table
      role="presentation"
      align="center"
      width="100%"
      cellpadding="0"
      cellspacing="0"
      style="max-width: 520px; table-layout: fixed; color: #211a15; overflow-wrap: break-word; font-family: Poppins, -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif"
    >
      <tr>
        <td style="padding: 20px 28px; border-radius: 20px 20px 0 0; background: #ffab66; font-size: 22px; font-weight: 700">
          {{ frame.title }}
        </td>
      </tr>
      <tr>
        <td style="padding: 28px 28px 12px; border-radius: 0 0 20px 20px; background: #ffffff">
          <h1 style="margin: 0 0 16px; font-size: 20px; line-height: 28px">{{ subject }}</h1>
          {%- for paragraph in paragraphs %}
          <p style="margin: 0 0 16px; font-size: 16px; line-height: 24px">
            {%- for line in paragraph.splitlines() %}{{ line }}{% if not loop.last %}<br />{% endif %}{% endfor -%}
          </p>
          {%- endfor %}
        </td>
      </tr>
      <tr>
        <td style="padding: 16px 28px; color: #6b6158; font-size: 12px; line-height: 17px">
          {{ frame.body }}
        </td>
      </tr>
    </table>
  </body>
</html>
