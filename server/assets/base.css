* {
  box-sizing: border-box;
}
:where(h1, h2, p, dl, dd, ul, figure) {
  margin: 0;
  padding: 0;
}
:where(ul[class]) {
  list-style: none;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  margin: 0;
  background: var(--background);
  color: var(--text-primary);
  font: var(--font-body-small);
  letter-spacing: -0.01em;
  overflow-wrap: anywhere;
  -webkit-font-smoothing: antialiased;
}

h1 {
  font: var(--font-title);
  letter-spacing: -0.02em;
}
h2 {
  font: var(--font-heading);
  letter-spacing: -0.016em;
}
strong {
  font-weight: 600;
}
small {
  color: var(--text-tertiary);
  font: var(--font-caption);
  letter-spacing: 0;
}
a {
  color: var(--primary-text);
  font-weight: 600;
  text-decoration: none;
}
a:where(:hover, :active) {
  text-decoration: underline;
}
:focus-visible {
  outline: 2px solid var(--selected);
  outline-offset: 2px;
}

.container {
  width: 100%;
  max-width: 70rem;
  margin-inline: auto;
  padding-inline: 16px;
}
.icon {
  flex: none;
  width: 20px;
  height: 20px;
  fill: currentcolor;
}
.card {
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: var(--radius-card);
  background: var(--surface);
}

.button {
  display: grid;
  place-items: center;
  min-height: 52px;
  padding: 8px 20px;
  border: 0;
  border-radius: var(--radius-control);
  background: var(--primary);
  color: var(--on-primary);
  font: var(--font-body-strong);
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.button:is(:hover, :active) {
  filter: brightness(0.9);
}
.button.destructive {
  background: var(--destructive);
}
.button.outline {
  border: 1px solid var(--border-emphasis);
  background: var(--surface);
  color: var(--text-primary);
}

.site-header {
  border-bottom: 1px solid var(--border);
  background: var(--surface);
}
.site-header .container {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 56px;
}
.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  font: var(--font-heading);
}
.brand img {
  border-radius: 7px;
  outline: 1px solid var(--hero-variant);
  outline-offset: -1px;
}
.site-footer {
  margin-top: auto;
  border-top: 1px solid var(--border);
}
.site-footer nav {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  column-gap: clamp(12px, 4vw, 32px);
  padding-block: 8px;
  font: var(--font-caption);
}
.language-link,
.site-footer a {
  display: flex;
  align-items: center;
  min-height: 44px;
  color: var(--text-tertiary);
  font-weight: 500;
}

.map {
  overflow: visible;
  stroke-linejoin: round;
}
.pin circle {
  fill: var(--category-fill);
  stroke: var(--marker-border);
  stroke-width: 2;
}
.pin use {
  fill: var(--category-on-fill);
}

.status-page {
  display: grid;
  flex: 1;
  align-content: center;
  gap: 8px;
  width: 100%;
  max-width: 24rem;
  margin-inline: auto;
  padding: 48px 24px 72px;
  font: var(--font-body);
  text-align: center;
}
.status-page p {
  margin-bottom: 16px;
  color: var(--text-tertiary);
}
.status-icon {
  display: grid;
  place-items: center;
  width: 144px;
  height: 144px;
  margin: 0 auto 16px;
  border-radius: 50%;
  background: var(--primary-container);
  color: var(--primary-icon);
}
.status-icon.success {
  background: var(--success-container);
  color: var(--success);
}
.status-icon .icon {
  width: 80px;
  height: 80px;
  padding: 20px;
  border-radius: var(--radius-sheet);
  background: var(--surface-raised);
  box-shadow: var(--shadow-floating);
}

.legal-page {
  max-width: 48rem;
  padding-block: clamp(24px, 5vw, 48px);
}
.legal-page > h1 {
  margin-bottom: 16px;
  font: var(--font-display);
}
.legal-page article {
  padding: clamp(16px, 4vw, 32px);
  color: var(--text-secondary);
  font: var(--font-body);
}
.legal-page article > * + * {
  margin-top: 8px;
}
.legal-page article :is(h2, h3) {
  color: var(--text-primary);
}
.legal-page article :is(h2, h3):not(:first-child) {
  margin-block: 24px 0;
}
.legal-page ul {
  padding-left: 20px;
}
