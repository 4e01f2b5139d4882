:root {
  color-scheme: light dark;
  --gradient: linear-gradient(135deg, #343fa6, #4a58dd 55%, #2a6fc2);
  --surface: #ffffff;
  --text: #1f2a5c;
  --secondary: #5b6488;
  --outline: #c9d3f5;
  --primary: #4653d6;
  --on-primary: #ffffff;
  --success: #12794a;
  --success-container: #e4f6ec;
  --warning: #955700;
  --warning-container: #fff3dc;
  --error: #c22f35;
}
@media (prefers-color-scheme: dark) {
  :root {
    --gradient: linear-gradient(135deg, #1e2566, #2c3596 55%, #1b4a85);
    --surface: #181e33;
    --text: #e6e9ff;
    --secondary: #a3aac8;
    --outline: #3a4570;
    --primary: #9aa7ff;
    --on-primary: #0f1424;
    --success: #4ade9a;
    --success-container: #13301f;
    --warning: #f5b84d;
    --warning-container: #3a2a0d;
    --error: #ff8a8d;
  }
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  display: flex;
  flex-direction: column;
  align-items: center;
  min-height: 100vh;
  background:
    radial-gradient(circle at 100% 0, #ffffff14 190px, transparent 191px),
    radial-gradient(circle at 0 260px, #ffffff14 130px, transparent 131px),
    var(--gradient) 0 0 / 100% 340px no-repeat;
  color: var(--text);
  font: 1rem/1.45 Inter, -apple-system, 'Segoe UI', Roboto, Arial, sans-serif;
  overflow-wrap: anywhere;
}
header {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding: 36px 16px 32px;
  color: #ffffff;
  font-size: 1.75rem;
  font-weight: 700;
}
main {
  flex: 1;
  width: 100%;
  padding: 24px 24px 48px;
  border-radius: 28px 28px 0 0;
  background: var(--surface);
}
@media (min-width: 560px) {
  body {
    justify-content: center;
    padding-bottom: 96px;
    background-size: auto;
  }
  main {
    flex: none;
    width: 440px;
    padding: 32px;
    border-radius: 28px;
    box-shadow: 0 24px 64px #0f142440;
  }
}
h1 {
  margin-bottom: 4px;
  font-size: 1.75rem;
  line-height: 1.2;
  text-wrap: balance;
}
p {
  color: var(--secondary);
}
strong {
  color: var(--text);
  font-weight: 600;
}
label {
  display: block;
  margin: 20px 0 6px;
  font-size: 0.875rem;
  font-weight: 600;
}
input,
.button {
  width: 100%;
  min-height: 52px;
  padding: 14px 16px;
  border-radius: 14px;
  font: inherit;
}
input {
  border: 1px solid var(--outline);
  background: none;
  color: inherit;
}
input[aria-invalid] {
  border-color: var(--error);
}
:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}
.hint {
  margin-top: 6px;
  font-size: 0.8125rem;
}
[role='alert'] {
  color: var(--error);
  font-weight: 600;
}
.button {
  display: block;
  margin-top: 28px;
  border: 0;
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.button:active {
  opacity: 0.8;
}
.notice {
  text-align: center;
}
.notice h1 {
  margin: 16px 0 8px;
}
.notice svg {
  width: 80px;
  height: 80px;
  margin-top: 16px;
  padding: 20px;
  border-radius: 24px;
  background: var(--warning-container);
  fill: none;
  stroke: var(--warning);
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 1.8;
}
.notice svg.success {
  background: var(--success-container);
  stroke: var(--success);
}
