<!doctype html>
{#- Mail clients need tables and inline styles. Those that read the style element get the dark theme. #}
<html lang="{{ mail.language.get_tag() }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <title>{{ mail.subject }}</title>
  <style>
    @media (prefers-color-scheme: dark) {
      .page { background: #0F1424 !important; }
      .card { background: #181E33 !important; border-color: #2A3354 !important; color: #E6E9FF !important; }
      .code { background: #262D52 !important; color: #9AA7FF !important; }
      .secondary { color: #A3AAC8 !important; border-color: #2A3354 !important; }
    }
  </style>
</head>
<body class="page" style="margin: 0; padding: 24px 12px; background: #F4F7FD">
  <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0"
    style="max-width: 520px; table-layout: fixed; overflow-wrap: break-word; font: 16px/1.5 Inter, -apple-system, 'Segoe UI', Roboto, Arial, sans-serif">
    <tr>
      <td style="padding: 20px 24px; border-radius: 16px 16px 0 0; background-color: #4653D6; background-image: linear-gradient(135deg, #343FA6, #4A58DD 55%, #2A6FC2); color: #FFFFFF; font-size: 20px; font-weight: 700">QuanLive</td>
    </tr>
    <tr>
      <td class="card" style="padding: 24px; border: 1px solid #E3E9F7; border-top: 0; border-radius: 0 0 16px 16px; background: #FFFFFF; color: #1F2A5C">
        <h1 style="margin: 0 0 12px; font-size: 22px; line-height: 1.3">{{ mail.heading }}</h1>
        <p style="margin: 0 0 16px">{{ mail.introduction }}</p>
        {%- if !mail.shop_names.is_empty() %}
        <ul style="margin: 0 0 16px; padding-left: 20px; font-weight: 600">
          {%- for name in mail.shop_names %}
          <li>{{ name }}</li>
          {%- endfor %}
        </ul>
        {%- endif %}
        {%- match mail.action %}
        {%- when Some(Action::Link { label, url }) %}
        <p style="margin: 24px 0">
          <a href="{{ url }}" style="display: block; padding: 14px 16px; border-radius: 14px; background: #4653D6; color: #FFFFFF; font-weight: 600; text-align: center; text-decoration: none">{{ label }}</a>
        </p>
        {%- when Some(Action::Code(code)) %}
        <p class="code" style="margin: 24px 0; padding: 16px 8px; border-radius: 14px; background: #ECEFFF; color: #4653D6; font-size: 28px; font-weight: 700; letter-spacing: 4px; text-align: center">{{ code }}</p>
        {%- when None %}
        {%- endmatch %}
        <p style="margin: 0 0 20px">{{ mail.instructions }}</p>
        <p class="secondary" style="margin: 0; padding-top: 16px; border-top: 1px solid #E3E9F7; color: #5B6488; font-size: 13px">{{ mail.footnote }}</p>
      </td>
    </tr>
  </table>
</body>
</html>
