/* The app's design tokens, as far as the website uses them. */

@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url('/assets/inter-latin.woff2') format('woff2');
}

:root {
  --font-family: Inter, system-ui, sans-serif;
  --font-display: 700 1.75rem / 2.25rem var(--font-family);
  --font-title: 700 1.375rem / 1.75rem var(--font-family);
  --font-heading: 700 1.125rem / 1.5rem var(--font-family);
  --font-body-strong: 600 1rem / 1.375rem var(--font-family);
  --font-body: 400 1rem / 1.5rem var(--font-family);
  --font-body-small: 400 0.875rem / 1.25rem var(--font-family);
  --font-caption-strong: 600 0.75rem / 1rem var(--font-family);
  --font-caption: 500 0.75rem / 1rem var(--font-family);
  --radius-small: 8px;
  --radius-control: 12px;
  --radius-card: 16px;
  --radius-sheet: 24px;
  --radius-pill: 999px;
  --shadow-floating: 0 4px 14px #0b0f1924;
  --background: #f8fafc;
  --surface: #ffffff;
  --surface-raised: #ffffff;
  --surface-variant: #f1f5f9;
  --surface-pressed: #e9eef4;
  --border: #e2e8f0;
  --border-emphasis: #cbd5e1;
  --border-control: #8492a6;
  --text-primary: #111827;
  --text-secondary: #334155;
  --text-tertiary: #5b6a80;
  --primary: #cf4700;
  --on-primary: #ffffff;
  --primary-text: #bd4100;
  --primary-icon: #e85400;
  --primary-container: #fff3e8;
  --selected: #111827;
  --hero: #141b2b;
  --hero-variant: #2b3446;
  --on-hero: #ffffff;
  --on-hero-muted: #b4bfd0;
  --success: #04724f;
  --success-container: #e3f8ee;
  --warning: #92500a;
  --warning-container: #fef4d9;
  --error: #c01d2e;
  --error-container: #fef1f2;
  --destructive: #c01d2e;
  --image-overlay: #0b0f19b8;
  --marker-border: #ffffff;
}

.park {
  --category-fill: #0fa37f;
  --category-on-fill: #ffffff;
  --category-container: #e0f6ef;
  --category-text: #076b53;
  --category-on-hero: #34d3aa;
}

.property {
  --category-fill: #1f4fdb;
  --category-on-fill: #ffffff;
  --category-container: #e8eeff;
  --category-text: #1f48c4;
}

.provider {
  --category-fill: #8e156f;
  --category-on-fill: #ffffff;
  --category-container: #fae9f5;
  --category-text: #8e156f;
}

.warehouse {
  --category-fill: #f9c623;
  --category-on-fill: #111827;
  --category-container: #fef5cf;
  --category-text: #735600;
  --category-on-hero: #f9d342;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0b0f19;
    --surface: #131a29;
    --surface-raised: #252f42;
    --surface-variant: #1f2937;
    --surface-pressed: #283244;
    --border: #273041;
    --border-emphasis: #3a4558;
    --border-control: #6b7a90;
    --text-primary: #f8fafc;
    --text-secondary: #cbd5e1;
    --text-tertiary: #9aa8bc;
    --primary-text: #ff914d;
    --primary-icon: #ff7f2e;
    --primary-container: #32211a;
    --selected: #f1f5f9;
    --hero: #222c3f;
    --hero-variant: #38445a;
    --on-hero-muted: #b9c4d4;
    --success: #4adea5;
    --success-container: #10302d;
    --warning: #fbc54a;
    --warning-container: #312a1b;
    --error: #fc8a8a;
    --error-container: #331c26;
    --marker-border: #0b0f19;
  }

  .park {
    --category-fill: #34d3aa;
    --category-on-fill: #0b0f19;
    --category-container: #10322f;
    --category-text: #5ee3c0;
  }

  .property {
    --category-fill: #5f88ff;
    --category-on-fill: #0b0f19;
    --category-container: #1a2850;
    --category-text: #a3bbff;
  }

  .provider {
    --category-fill: #d450a8;
    --category-on-fill: #0b0f19;
    --category-container: #391b39;
    --category-text: #f3a0d8;
  }

  .warehouse {
    --category-fill: #f9d342;
    --category-on-fill: #0b0f19;
    --category-container: #332e18;
    --category-text: #f9dc6e;
  }
}
