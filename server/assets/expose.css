.expose {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
  padding-bottom: 24px;
}

.gallery {
  display: flex;
  height: clamp(260px, 60vw, 420px);
  margin-inline: -16px;
  overflow-x: auto;
  color: var(--category-text);
  scroll-snap-type: x mandatory;
  scrollbar-width: thin;
}
.gallery .icon {
  width: 48px;
  height: 48px;
  margin: auto;
}
.gallery.placeholder {
  height: 144px;
  background: var(--category-container);
}
.gallery figure {
  position: relative;
  display: flex;
  flex: 0 0 100%;
  background: var(--category-container);
  scroll-snap-align: start;
}

/* A picture that fails to load leaves the category's icon visible behind it. */
.gallery img {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
}
.gallery figcaption {
  position: absolute;
  right: 16px;
  bottom: 12px;
  padding: 4px 10px;
  border-radius: var(--radius-pill);
  background: var(--image-overlay);
  color: var(--on-hero);
  font: var(--font-caption-strong);
}

.expose-header h1 {
  margin-block: 8px 4px;
}
.expose-header p {
  color: var(--text-tertiary);
}
.badges {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
.badges li {
  display: flex;
  align-items: center;
  gap: 4px;
  padding: 3px 8px;
  border-radius: var(--radius-pill);
  background: var(--surface-pressed);
  color: var(--text-secondary);
  font: var(--font-caption-strong);
}
.badges .category {
  background: var(--category-container);
  color: var(--category-text);
}
.badges .reserved {
  background: var(--warning-container);
  color: var(--warning);
}
.badges .icon {
  width: 14px;
  height: 14px;
}

progress {
  width: 100%;
  height: 8px;
  overflow: hidden;
  border: 0;
  border-radius: var(--radius-pill);
  appearance: none;
}
progress::-webkit-progress-bar {
  background: none;
}
progress::-webkit-progress-value {
  border-radius: var(--radius-pill);
  background: currentcolor;
}
progress::-moz-progress-bar {
  border-radius: var(--radius-pill);
  background: currentcolor;
}

.hero {
  margin-bottom: 8px;
  padding: 20px;
  border-radius: var(--radius-card);
  background: var(--hero);
  color: var(--on-hero-muted);
  overflow-wrap: normal;
}
.hero-headline dd {
  color: var(--on-hero);
  font: var(--font-display);
  letter-spacing: -0.02em;
}
.hero-capacity {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 8px;
  margin-top: 12px;
  font: var(--font-caption);
}
.hero-capacity :is(progress, strong) {
  color: var(--category-on-hero);
}
.hero-capacity progress {
  background: var(--hero-variant);
}
.hero-statistics {
  display: flex;
  flex-wrap: wrap;
  gap: 10px;
  margin-top: 16px;
  padding-top: 16px;
  border-top: 1px solid var(--hero-variant);
  font: var(--font-caption);
}
.hero-statistics div {
  display: flex;
  flex: auto;
  flex-direction: column-reverse;
}
.hero-statistics div + div {
  padding-left: 10px;
  border-left: 1px solid var(--hero-variant);
}
.hero-statistics dd {
  color: var(--on-hero);
  font: var(--font-body-strong);
}

.action-bar {
  display: flex;
  gap: 8px;
  overflow-wrap: normal;
}
.action-bar .button:last-child {
  flex: 1;
}
.app-note {
  margin-top: 12px;
  padding-inline: 16px;
  color: var(--text-tertiary);
  font: var(--font-caption);
  text-align: center;
}

@media (width < 56rem) {
  body:has(.action-bar) {
    padding-bottom: 76px;
  }
  .action-bar {
    position: fixed;
    inset: auto 0 0;
    z-index: 1;
    padding: 12px 16px;
    border-top: 1px solid var(--border);
    background: var(--surface);
  }
  .app-note {
    display: none;
  }
}

@media (width >= 56rem) {
  .expose {
    grid-template-columns: minmax(0, 1fr) 24rem;
    gap: 24px 40px;
    padding-block: 24px 48px;
  }
  .gallery {
    grid-column: 1 / -1;
    gap: 4px;
    margin-inline: 0;
    border-radius: var(--radius-sheet);
  }

  /* The first picture is large. The others stand beside it in columns of two. */
  .gallery:has(figure + figure) {
    display: grid;
    grid-template: 1fr 1fr / calc(100% - 24rem - 4px);
    grid-auto-columns: 24rem;
    grid-auto-flow: column;
  }
  .gallery figure:is(:first-child, :last-child:nth-child(even)) {
    grid-row: span 2;
  }
  .expose-header h1 {
    font: var(--font-display);
  }
  .expose-header p {
    font: var(--font-body);
  }
  .expose-summary {
    position: sticky;
    top: 24px;
    grid-row: span 2;
    align-self: start;
  }
}
