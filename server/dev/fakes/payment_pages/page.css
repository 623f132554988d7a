:root { --surface: #ffffff; --muted: #f3f6f8; --primary: #121212; --on-primary: #ffffff; --text: #121212; --text-secondary: #5c7080; --border: #7b8d9a; --danger: #b92d26; }
.dark { --surface: #18212a; --muted: #212d38; --primary: #bbdef0; --on-primary: #121212; --text: #f3f6f8; --text-secondary: #a3b4c1; --border: #6c8090; --danger: #ff9a90; }
* { box-sizing: border-box; margin: 0; min-width: 0; }
body { background: var(--surface); color: var(--text); font: 1rem/1.375 Roboto-Regular, Roboto, -apple-system, sans-serif; }
h1, label, button { font-family: Roboto-Medium, Roboto, -apple-system, sans-serif; font-weight: 500; }
h1 { font-size: 1.125rem; }
form { display: grid; gap: 16px; }
label { display: block; margin-bottom: 6px; font-size: 0.875rem; }
input { width: 100%; height: 52px; padding: 0 16px; border: 1px solid var(--border); border-radius: 16px; background: none; color: inherit; font: inherit; }
input::placeholder { color: var(--text-secondary); }
input:focus { outline: 2px solid var(--text); outline-offset: -2px; }
input[aria-invalid="true"] { border-color: var(--danger); outline-color: var(--danger); }
button { min-height: 52px; padding: 0 16px; border: 0; border-radius: 999px; background: var(--primary); color: var(--on-primary); font-size: 1rem; cursor: pointer; }
button:active, button:disabled { opacity: 0.7; }
button.secondary { min-height: 44px; background: var(--surface); color: var(--text); font-size: 0.875rem; }
.columns { display: grid; grid-template-columns: 1fr 1fr; gap: 12px; }
.panel { display: grid; gap: 12px; padding: 16px; border-radius: 20px; background: var(--muted); }
.choices { display: flex; flex-wrap: wrap; gap: 8px; }
.hint { color: var(--text-secondary); font-size: 0.875rem; }
.error { display: none; margin-top: 6px; color: var(--danger); font-size: 0.875rem; }
[aria-invalid="true"] + .error { display: block; }
