li {
  list-style: none;
}

.overline {
  color: var(--text-subtle);
  font-size: 0.6875rem;
  font-weight: 800;
  letter-spacing: 1.5px;
  text-transform: uppercase;
}

.caption {
  color: var(--text-subtle);
  font-size: 0.8125rem;
}

.icon {
  flex: none;
  width: 20px;
  color: var(--accent-text);
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.ticket {
  --text-subtle: var(--ink);
  overflow: hidden;
  border-radius: 24px;
  background: var(--paper);
  box-shadow: inset 0 0 0 1px var(--outline);
  color: var(--ink);
}

.banner {
  position: relative;
  isolation: isolate;
  height: 170px;
  padding: 16px;
}

.banner > :is(svg, img),
.thumbnail > * {
  position: absolute;
  inset: 0;
  z-index: -1;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.badge {
  display: inline-block;
  padding: 5px 12px;
  border-radius: 999px;
  background: var(--ink);
  color: var(--paper);
}

.cancelled .banner > :is(svg, img) {
  filter: grayscale(1);
}

.cancelled .badge {
  background: #b3261e;
  color: white;
}

.cancelled .stub dd {
  text-decoration: line-through;
}

.notice {
  margin-top: 12px;
  padding: 12px 14px;
  border: 1px solid;
  border-radius: 12px;
  color: var(--error);
}

.headline {
  padding: 12px 18px 14px;
}

.venue {
  margin-top: 8px;
}

.perforation {
  position: relative;
  margin: 0 18px;
  border-top: 2px dashed rgb(0 0 0 / 25%);
}

.perforation::before,
.perforation::after {
  content: '';
  position: absolute;
  top: -13px;
  width: 24px;
  height: 24px;
  border-radius: 50%;
  background: var(--background);
}

.perforation::before {
  left: -30px;
}

.perforation::after {
  right: -30px;
}

.stub {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 10px 16px;
  padding: 14px 18px 18px;
}

.stub dd {
  font:
    700 1.125rem / 1.45 'JetBrains Mono',
    monospace;
  text-transform: uppercase;
}

.section-header {
  display: flex;
  align-items: center;
  gap: 8px;
  margin: 20px 0 10px;
}

.section-header h2 {
  flex: 1;
  font-size: 1rem;
  font-weight: 800;
}

.card {
  padding: 7px 6px 7px 14px;
  border: 1px solid var(--outline);
  border-radius: 16px;
  background: var(--card);
}

.track {
  position: relative;
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 58px;
  padding: 7px 0;
}

.thumbnail {
  position: relative;
  isolation: isolate;
  flex: none;
  width: 40px;
  height: 40px;
  overflow: hidden;
  border-radius: 10px;
}

.track-text {
  flex: 1;
}

.track-title {
  font-weight: 800;
}

.play-link {
  display: flex;
  padding: 10px;
}

/* Makes the whole row the link's target. */
.play-link::after {
  content: '';
  position: absolute;
  inset: 0;
}

.play-link .icon {
  width: 24px;
}

.lineup {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(10rem, 1fr));
  gap: 10px;
}

.lineup li {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 9px;
  border: 1px solid var(--outline);
  border-radius: 16px;
  background: var(--card);
  font-size: 0.875rem;
  font-weight: 800;
}

.app-link {
  display: block;
  margin-top: 16px;
  padding: 15px;
  border-radius: 16px;
  background: #3d6bd9;
  color: white;
  font-weight: 800;
  text-align: center;
  text-decoration: none;
}

a:is(:hover, :active) {
  opacity: 0.7;
}

.not-shared {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 12px;
  min-height: 72vh;
  text-align: center;
}

.not-shared img {
  margin-bottom: 8px;
  padding: 18px;
  border: 1px solid var(--outline);
  border-radius: 24px;
  background: var(--card);
  filter: grayscale(1);
}

.not-shared p {
  color: var(--text-subtle);
}
