@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url('fonts/Inter-Regular.otf');
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  font-display: swap;
  src: url('fonts/Inter-SemiBold.otf');
}
@font-face {
  font-family: Inter;
  font-weight: 700;
  font-display: swap;
  src: url('fonts/Inter-Bold.otf');
}

:root {
  --background: #f3f5f9;
  --surface: #ffffff;
  --border: #e2e7f0;
  --text: #0e1526;
  --secondary: #5a6478;
  --primary: #1b5bf5;
  --primary-fill: #1b5bf5;
  --primary-tint: #e6eeff;
  --success: #05744f;
  --success-tint: #dff6ec;
  --danger: #c4281c;
  --danger-tint: #fde9e7;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #090d16;
    --surface: #141a28;
    --border: #252e42;
    --text: #f1f4fa;
    --secondary: #9ba6bb;
    --primary: #7ba3ff;
    --primary-fill: #2f68f6;
    --primary-tint: #17264b;
    --success: #4fd8a7;
    --success-tint: #0e2e27;
    --danger: #ff8a7e;
    --danger-tint: #391a1a;
  }
}

* {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font:
    15px/21px Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

main {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
  max-width: 620px;
  margin: 0 auto;
  padding: 24px 16px 48px;
}

h1,
h2,
p {
  margin: 0;
}

h1 {
  font-size: 28px;
  line-height: 34px;
  letter-spacing: -0.5px;
}

h2 {
  font-size: 17px;
  line-height: 22px;
  font-weight: 600;
}

a {
  color: var(--primary);
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 1px;
}

.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  margin-bottom: 8px;
  font-size: 17px;
  font-weight: 700;
}

.secondary {
  color: var(--secondary);
}

.stack,
.card {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
}

.card {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 18px;
  background: var(--surface);
}

.notice {
  padding: 12px 16px;
  border-radius: 14px;
  background: var(--success-tint);
  color: var(--success);
}

.notice.error {
  background: var(--danger-tint);
  color: var(--danger);
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  width: 100%;
  min-height: 50px;
  padding: 8px 24px;
  border: 1px solid transparent;
  border-radius: 25px;
  background: var(--primary-fill);
  color: #ffffff;
  font: inherit;
  font-size: 16px;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}

.button.outline {
  border-color: var(--border);
  background: var(--surface);
  color: var(--text);
}

.button:active {
  opacity: 0.7;
}
