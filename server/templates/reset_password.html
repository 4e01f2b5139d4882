<!doctype html>
<html lang="{{ language.get_tag() }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex">
  <title>{{ self.get_heading() }} · QuanLive</title>
  <style>{% include "reset_password.css" %}</style>
</head>
<body>
  <header>
    <svg viewBox="16 12 72 72" width="80" height="80" aria-hidden="true">
      <rect x="18" y="18" width="64" height="64" rx="19" fill="#fff"/>
      <g transform="translate(32.5 32.5) scale(0.35)" fill="#4653D6">
        <path d="M20 8h60a7 7 0 0 1 6.3 3.9L98 35v3a12 12 0 0 1-24 0a12 12 0 0 1-24 0a12 12 0 0 1-24 0a12 12 0 0 1-24 0v-3l11.7-23.1A7 7 0 0 1 20 8z"/>
        <path fill-rule="evenodd" d="M11 55.7a18 18 0 0 0 15-4.3a18 18 0 0 0 24 0a18 18 0 0 0 24 0a18 18 0 0 0 15 4.3V86a6 6 0 0 1-6 6h-7V68a4 4 0 0 0-4-4H60a4 4 0 0 0-4 4v24H17a6 6 0 0 1-6-6zM27 64a4 4 0 0 0-4 4v9a4 4 0 0 0 4 4h14a4 4 0 0 0 4-4v-9a4 4 0 0 0-4-4z"/>
      </g>
      <circle cx="77.5" cy="22.5" r="7" fill="#3DDC97" stroke="#fff" stroke-width="2.5"/>
    </svg>
    QuanLive
  </header>
  {%- match view %}
  {%- when View::Form { email, error } %}
  <main>
    <h1>{{ self.get_heading() }}</h1>
    <p>{{ language.select_text("Cho tài khoản", "For the account") }} <strong>{{ email }}</strong></p>
    {#- Without an action, the form posts to the page's own address, which has the token. #}
    <form method="post">
      <input type="email" autocomplete="username" value="{{ email }}" readonly hidden>

      {%- let has_length_error = matches!(error, Some(FormError::InvalidLength)) %}
      <label for="password">{{ language.select_text("Mật khẩu mới", "New password") }}</label>
      <input id="password" name="password" type="password" autocomplete="new-password" required
        minlength="8" aria-describedby="password-hint" {% if has_length_error %}aria-invalid="true"{% endif %}>
      <p id="password-hint" class="hint" {% if has_length_error %}role="alert"{% endif %}>
        {{ language.select_text("Dùng từ 8 đến 128 ký tự.", "Use 8 to 128 characters.") }}
      </p>

      {%- let has_mismatch = matches!(error, Some(FormError::Mismatch)) %}
      <label for="confirmation">{{ language.select_text("Nhập lại mật khẩu mới", "Repeat the new password") }}</label>
      <input id="confirmation" name="confirmation" type="password" autocomplete="new-password" required
        {% if has_mismatch %}aria-invalid="true" aria-describedby="confirmation-error"{% endif %}>
      {%- if has_mismatch %}
      <p id="confirmation-error" class="hint" role="alert">
        {{ language.select_text("Hai mật khẩu không khớp. Hãy nhập lại cả hai.", "The passwords did not match. Enter both again.") }}
      </p>
      {%- endif %}

      <button class="button">{{ language.select_text("Đổi mật khẩu", "Change password") }}</button>
    </form>
  </main>
  {%- when View::Notice(notice) %}
  <main class="notice">
    <svg viewBox="0 0 24 24" aria-hidden="true" {% if matches!(notice, Notice::Done) %}class="success"{% endif %}>
      <circle cx="12" cy="12" r="10"/>
      {%- match notice %}
      {%- when Notice::Done | Notice::Used %}
      <path d="m7.5 12.5 3 3 6-6.5"/>
      {%- when Notice::Expired %}
      <path d="M12 6.5V12l3.5 2.5"/>
      {%- when Notice::Unknown | Notice::Unavailable %}
      <path d="M12 7v6m0 3.8v.1"/>
      {%- endmatch %}
    </svg>
    <h1>{{ self.get_heading() }}</h1>
    <p>{{ notice.get_message(*language) }}</p>
    {%- if matches!(notice, Notice::Unavailable) %}
    <a class="button" href="">{{ language.select_text("Thử lại", "Try again") }}</a>
    {%- else %}
    <a class="button" href="quanlive://">{{ language.select_text("Mở QuanLive", "Open QuanLive") }}</a>
    {%- endif %}
  </main>
  {%- endmatch %}
</body>
</html>
