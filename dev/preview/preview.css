:root {
  color-scheme: light dark;
}

html,
body {
  overscroll-behavior: none;
}

body {
  display: flex;
  align-items: center;
  justify-content: center;
  background: light-dark(#e2e8f0, #05070d);
}

#root {
  position: relative;
  overflow: clip;
}

/* On a wide window the app keeps the size of a phone. */
@media (min-width: 520px) {
  #root {
    max-width: 390px;
    max-height: 844px;
    border-radius: 28px;
    box-shadow: 0 12px 48px rgb(11 15 25 / 25%);
  }
}

.town-label {
  position: absolute;
  transform: translate(-50%, -50%);
  font: 11px Inter-Medium;
  white-space: nowrap;
}

.town-label.large {
  font: 13px Inter-SemiBold;
}
.town-label::after {
  content: attr(data-name);
}

/* Leaflet raises every SVG, which would put a cluster's ring above its count. */
.leaflet-map-pane .leaflet-marker-icon svg {
  z-index: auto;
}

/* On a phone, a screen keeps its size and scroll position while another one covers it. */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
