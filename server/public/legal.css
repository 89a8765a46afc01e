body {
  max-width: 680px;
  line-height: 1.55;
}

main,
section,
ul,
ol {
  display: grid;
  gap: 10px;
}

h1 {
  margin-top: 16px;
}

h1 + p {
  margin-bottom: 10px;
}

h2 {
  font-size: 1.0625rem;
  font-weight: 800;
}

p,
li {
  color: var(--text-subtle);
}

ul,
ol {
  padding-left: 1.4em;
}

strong {
  color: var(--text);
  font-weight: inherit;
}

a {
  color: var(--accent-text);
}

section {
  padding: 16px;
  border: 1px solid var(--outline);
  border-radius: 16px;
  background: var(--card);
}

nav {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  margin-top: 16px;
  font-size: 0.8125rem;
}

nav a {
  padding: 12px 8px;
}

nav [aria-current] {
  color: var(--text-subtle);
  text-decoration: none;
}
