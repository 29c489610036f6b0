@font-face {
  font-family: Galmuri11;
  src: url('Galmuri11.woff2');
}
@font-face {
  font-family: Inter;
  src: url('Inter-Regular.woff2');
}

:root {
  --page: #fafff0;
  --card: #fff;
  --primary: #1f5d01;
  --selected: #2f702d;
  --text: #171717;
  --secondary: #4a6a4a;
  --outline: #2b3e25;
  --border: #e0ebcd;
  --danger: #a03020;
  --sky: #97c4e4;
}

* {
  box-sizing: border-box;
}
body {
  margin: 0;
  background: var(--page);
  color: var(--text);
  font:
    1rem/1.5 Inter,
    sans-serif;
  overflow-wrap: anywhere;
}
header {
  display: flex;
  flex-direction: column;
  align-items: center;
  padding: 20px 20px 36px;
  background:
    url('meadow.png') center 70px / 390px repeat-x,
    url('sky.png') center top / 390px repeat-x,
    var(--sky);
  image-rendering: pixelated;
}
.wordmark {
  margin: 0 0 8px;
  color: var(--card);
  font:
    36px/1.2 Galmuri11,
    monospace;
  text-shadow:
    2px 0 var(--outline),
    -2px 0 var(--outline),
    0 2px var(--outline),
    0 -2px var(--outline),
    2px 2px var(--outline),
    -2px 2px var(--outline),
    2px -2px var(--outline),
    -2px -2px var(--outline);
}
main {
  position: relative;
  max-width: 460px;
  margin: -24px auto 0;
  padding: 24px 20px 40px;
  border-radius: 24px 24px 0 0;
  background: var(--page);
}
h1 {
  margin: 0 0 8px;
  color: var(--primary);
  font:
    1.5rem/1.3 Galmuri11,
    monospace;
}
.prose h2 {
  margin: 24px 0 8px;
  font:
    1.125rem/1.3 Galmuri11,
    monospace;
}
p {
  margin: 0 0 16px;
  color: var(--secondary);
}
a {
  color: var(--primary);
}
label {
  display: block;
  margin-bottom: 8px;
  font:
    1.125rem Galmuri11,
    monospace;
}
input {
  width: 100%;
  padding: 14px;
  border: 1.5px solid var(--secondary);
  border-radius: 10px;
  background: var(--card);
  font: inherit;
}
input[aria-invalid='true'] {
  border-color: var(--danger);
}
input.code {
  font:
    1.5rem Galmuri11,
    monospace;
  letter-spacing: 8px;
  text-align: center;
}
:focus-visible {
  outline: 2px solid var(--selected);
  outline-offset: 1px;
}
.button {
  display: block;
  width: 100%;
  margin-top: 14px;
  padding: 16px;
  border: 1.5px solid var(--primary);
  border-radius: 12px;
  background: var(--primary);
  color: var(--card);
  font:
    1.125rem/1.2 Galmuri11,
    monospace;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.button.secondary {
  background: var(--card);
  color: var(--primary);
}
.button.danger {
  border-color: var(--danger);
  background: var(--danger);
}
.link {
  display: block;
  margin-top: 14px;
  padding: 10px;
  text-align: center;
}
.button:active {
  opacity: 0.8;
}
.error {
  margin: 8px 0 0;
  color: var(--danger);
}
