nav {
  display: flex;
  gap: 8px;
  margin: 0 -20px 10px;
  padding: 4px 20px;
  overflow-x: auto;
}
nav a {
  flex: none;
  min-width: 72px;
  padding: 8px 12px;
  border: 1.5px solid var(--border);
  border-radius: 16px;
  background: var(--card);
  color: var(--secondary);
  font-size: 0.875rem;
  text-align: center;
  text-decoration: none;
  scroll-margin: 100vh 120px;
}
nav strong {
  display: block;
  font:
    1.125rem/1.3 Galmuri11,
    monospace;
}
nav a[aria-current='date'] {
  border-color: var(--primary);
  background: var(--primary);
  color: var(--card);
}
.status {
  padding: 12px 14px;
  border-radius: 12px;
  background: #e8f5e9;
  color: var(--primary);
}
section {
  margin-bottom: 10px;
  padding: 0 10px;
  border: 1.5px solid var(--border);
  border-radius: 18px;
  background: var(--card);
}
section.finished {
  background: #f3f4ec;
  color: var(--secondary);
}
section > form {
  border-top: 1.5px solid var(--border);
}
summary {
  display: grid;
  grid-template-columns: auto 1fr auto;
  align-items: center;
  gap: 2px 10px;
  padding: 14px 6px;
  cursor: pointer;
}
summary::-webkit-details-marker {
  display: none;
}
summary::after {
  grid-area: 1 / 3;
  width: 8px;
  height: 8px;
  border: solid var(--secondary);
  border-width: 0 2px 2px 0;
  content: '';
  transform: rotate(45deg);
}
[open] > summary::after {
  transform: rotate(225deg);
}
.count {
  justify-self: start;
  padding: 0 10px;
  border-radius: 12px;
  background: #e8f5e9;
  color: var(--primary);
  font-weight: bold;
}
.names {
  grid-column: 1 / -1;
  overflow: hidden;
  color: var(--secondary);
  font-size: 0.875rem;
  text-overflow: ellipsis;
  white-space: nowrap;
}
[open] .names {
  display: none;
}
h2 {
  margin: 0;
  font:
    1.125rem/1.3 Galmuri11,
    monospace;
}
ul {
  display: grid;
  gap: 10px;
  margin: 0 0 14px;
  padding: 0;
  list-style: none;
}
section,
li {
  scroll-margin-top: 40vh;
}
li {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 10px;
  border: 1.5px solid var(--border);
  border-radius: 18px;
  background: var(--card);
}
li.done,
li.skipped {
  background: #f3f4ec;
  color: var(--secondary);
}
li.done strong {
  text-decoration: line-through;
}
li img {
  flex: none;
  width: 72px;
  height: 72px;
  border-radius: 12px;
  background: #e8f5e9;
  object-fit: cover;
}
li.done img,
li.skipped img {
  opacity: 0.6;
}
.sprite {
  padding: 4px;
  image-rendering: pixelated;
}
.texts {
  display: grid;
  flex: 1;
}
.texts span {
  color: var(--secondary);
  font-size: 0.875rem;
}
.texts .adjustment {
  color: #1d559e;
}
button {
  min-width: 44px;
  min-height: 44px;
  padding: 0;
  border: 0;
  background: none;
  color: var(--primary);
  font: inherit;
  cursor: pointer;
}
button:active,
nav a:active {
  opacity: 0.6;
}
.complete-all {
  width: 100%;
  font-weight: bold;
}
[role='checkbox'] {
  display: grid;
  height: 72px;
  place-items: center;
}
[role='checkbox']::before,
[role='checkbox']::after {
  box-sizing: border-box;
  grid-area: 1 / 1;
  content: '';
}
[role='checkbox']::before {
  width: 30px;
  height: 30px;
  border: 2px solid #7e9a72;
  border-radius: 10px;
}
[aria-checked='true']::before {
  border-color: var(--selected);
  background: var(--selected);
}
[aria-checked='true']::after {
  width: 8px;
  height: 15px;
  border: solid var(--card);
  border-width: 0 2.5px 2.5px 0;
  transform: translateY(-2px) rotate(45deg);
}
footer {
  margin-top: 24px;
  font-size: 0.875rem;
  text-align: center;
}
footer p {
  margin-bottom: 4px;
}
