header.cover {
  position: relative;
  max-width: 460px;
  height: 280px;
  margin: 0 auto;
}
header.cover img {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  object-fit: cover;
  image-rendering: auto;
}
header.cover .wordmark {
  z-index: 1;
  align-self: flex-start;
  font-size: 24px;
}
h2,
h3 {
  margin: 0;
  color: var(--primary);
  font:
    1rem/1.4 Galmuri11,
    monospace;
}
h2 {
  margin: 32px 0 12px;
  font-size: 1.125rem;
}
.facts {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin: 0 0 16px;
  padding: 0;
  list-style: none;
}
.facts li,
article {
  border: 1.5px solid var(--border);
  border-radius: 16px;
  background: var(--card);
}
.facts li {
  padding: 4px 12px;
  font-size: 0.875rem;
}
.user-text {
  margin: 0;
  color: var(--text);
  white-space: pre-wrap;
}
article {
  display: grid;
  gap: 10px;
  margin-bottom: 14px;
  padding: 14px;
}
.post-heading {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  gap: 0 12px;
}
time {
  color: var(--secondary);
  font-size: 0.875rem;
}
video {
  display: block;
  width: min(100%, 270px);
  aspect-ratio: 9 / 16;
  margin-inline: auto;
  border-radius: 10px;
}
.photos {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
.photos img {
  flex: 1 1 40%;
  width: 40%;
  aspect-ratio: 4 / 3;
  border-radius: 10px;
  object-fit: cover;
}
