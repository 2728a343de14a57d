.expose-sections {
  display: grid;
  gap: 24px;
}
.expose-sections section {
  display: grid;
  gap: 8px;
  scroll-margin-top: 24px;
}
.expose-sections h2 {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  margin-bottom: 4px;
}
.divided > * + * {
  border-top: 1px solid var(--border);
}
.description {
  padding: 16px;
  color: var(--text-secondary);
  line-height: 1.55;
  white-space: pre-line;
}

.tiles {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.tiles .card {
  display: grid;
  align-content: space-between;
  flex: 1 1 40%;
  padding: 12px 12px 14px 16px;
}
.tiles dt {
  display: flex;
  align-items: start;
  justify-content: space-between;
  color: var(--text-tertiary);
  font: var(--font-caption);
}
.tiles dd {
  margin-top: 4px;
  font: var(--font-heading);
}

.tags {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  padding: 16px;
}
.tags li {
  padding: 6px 10px;
  border-radius: var(--radius-small);
  background: var(--surface-variant);
  color: var(--text-secondary);
  font-weight: 500;
}

.features {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(9.5rem, 1fr));
  gap: 12px 8px;
  padding: 16px;
  font-weight: 500;
}
.features li {
  display: flex;
  gap: 8px;
}
.features .present .icon {
  color: var(--success);
}
.features .absent {
  color: var(--text-tertiary);
}

.fact-row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  padding: 12px 16px;
  overflow-wrap: break-word;
}
.fact-row dt {
  color: var(--text-tertiary);
}
.fact-row dd {
  font-weight: 600;
  text-align: right;
}
.fact-row.total {
  background: var(--surface-variant);
}
.fact-row.total dt {
  color: var(--text-primary);
  font-weight: 600;
}
.fact-row.total dd {
  font: var(--font-heading);
}

.bars {
  display: grid;
  gap: 14px;
  padding: 16px;
}
.bars li {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 6px;
  color: var(--text-tertiary);
}
.bars progress {
  background: var(--surface-variant);
  color: var(--border-emphasis);
}
.bars li:first-child,
.bars li:first-child progress {
  color: var(--selected);
  font-weight: 600;
}

.list-row,
.link-row {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px 16px;
  outline-offset: -2px;
}
.list-row .icon {
  width: 36px;
  height: 36px;
  padding: 8px;
  border-radius: 10px;
  background: var(--surface-variant);
  color: var(--text-secondary);
}
.list-row p {
  display: grid;
  flex: 1;
}
.link-row:is(:hover, :active) {
  background: var(--surface-variant);
}

.location {
  position: relative;
  display: flex;
  align-items: center;
  gap: clamp(20px, 4vw, 40px);
  padding: 12px clamp(16px, 4vw, 40px) 20px;
  background: var(--surface-variant);
}
.location .map {
  flex: none;
  width: clamp(116px, 14vw, 152px);
}
.location .map-states {
  fill: var(--surface);
  stroke: var(--border-emphasis);
  stroke-width: 4;
}
.location .pin {
  scale: 4;
}
.location div {
  display: grid;
  justify-items: start;
}
.location span {
  color: var(--text-tertiary);
}
.location a {
  display: flex;
  align-items: center;
  gap: 6px;
  min-height: 44px;
}
.location small {
  position: absolute;
  right: 8px;
  bottom: 4px;
  font-size: 0.625rem;
}

.provenance {
  color: var(--text-tertiary);
  font: var(--font-caption);
  text-align: center;
}
