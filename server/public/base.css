@font-face {
  font-family: Inter;
  font-weight: 600;
  font-display: swap;
  src: url('fonts/Inter-SemiBold.woff2');
}
@font-face {
  font-family: Inter;
  font-weight: 800;
  font-display: swap;
  src: url('fonts/Inter-ExtraBold.woff2');
}
@font-face {
  font-family: Inter;
  font-weight: 900;
  font-display: swap;
  src: url('fonts/Inter-Black.woff2');
}
@font-face {
  font-family: 'JetBrains Mono';
  font-weight: 700;
  font-display: swap;
  src: url('fonts/JetBrainsMono-Bold.woff2');
}

/* The tokens of src/theme/colors.ts. `light-dark()` would need iOS 17.5. */
:root {
  color-scheme: dark;
  --background: #0b0e14;
  --card: #1a1d23;
  --text: #f0f2f5;
  --text-subtle: #9ca3af;
  --outline: rgb(255 255 255 / 12%);
  --accent-text: #86a9f7;
  --error: #ff8a80;
}

:root[data-theme='light'] {
  color-scheme: light;
  --background: #edeef2;
  --card: #fff;
  --text: #111827;
  --text-subtle: #565e6d;
  --outline: rgb(0 0 0 / 11%);
  --accent-text: #2b59c3;
  --error: #b3261e;
}

@media (prefers-color-scheme: light) {
  :root:not([data-theme]) {
    color-scheme: light;
    --background: #edeef2;
    --card: #fff;
    --text: #111827;
    --text-subtle: #565e6d;
    --outline: rgb(0 0 0 / 11%);
    --accent-text: #2b59c3;
    --error: #b3261e;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

body {
  max-width: 460px;
  margin: 0 auto;
  padding: 4px 20px 28px;
  background: var(--background);
  color: var(--text);
  font:
    600 0.9375rem / 1.4 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

h1 {
  font-size: 1.75rem;
  font-weight: 900;
  line-height: 1.18;
  letter-spacing: -0.6px;
}

.brand {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-height: 60px;
  font-size: 1.125rem;
  font-weight: 800;
}
