.form-page {
  display: flex;
  flex: 1;
  flex-direction: column;
  background: var(--hero);
}
.form-illustration {
  position: relative;
  display: flex;
  align-items: end;
  min-height: 160px;
  padding: 24px;
  overflow: hidden;
  color: var(--on-hero);
}
.form-illustration p {
  position: relative;
  max-width: 8em;
  font: var(--font-title);
  letter-spacing: -0.02em;
}
.form-illustration .map {
  position: absolute;
  top: -32px;
  right: -20px;
  width: 232px;
}
.form-illustration .map-states {
  fill: var(--hero-variant);
  stroke: var(--hero-variant);
  stroke-width: 3;
  opacity: 0.7;
}
.form-illustration .map-roads {
  stroke: var(--on-hero-muted);
  stroke-width: 1.5;
  opacity: 0.3;
}
.form-illustration .pin {
  scale: 2.2;
}

.form {
  display: grid;
  flex: 1;
  align-content: start;
  gap: 16px;
  padding: 24px;
  border-radius: var(--radius-sheet) var(--radius-sheet) 0 0;
  background: var(--surface);
}
.form h1 {
  margin-bottom: 4px;
}
:where(.form) p {
  color: var(--text-tertiary);
}
.form .button {
  margin-top: 4px;
}
.form-link {
  justify-self: center;
  margin-block: -8px;
  padding: 12px;
}
.form-error {
  display: flex;
  gap: 8px;
  padding: 12px;
  border-radius: var(--radius-control);
  background: var(--error-container);
  color: var(--error);
  font-weight: 500;
}

.field {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
}
.field label {
  color: var(--text-secondary);
  font-weight: 600;
}
.field-control {
  position: relative;
  width: 100%;
  margin-top: 6px;
}
.field-control .icon {
  position: absolute;
  inset: 0 auto 0 14px;
  margin-block: auto;
  color: var(--text-tertiary);
  pointer-events: none;
}
.field input {
  width: 100%;
  min-height: 48px;
  padding: 8px 14px 8px 44px;
  border: 1px solid var(--border-control);
  border-radius: var(--radius-control);
  background: var(--surface);
  color: var(--text-primary);
  font: var(--font-body);
  outline-offset: -2px;
}
.field input::placeholder {
  color: var(--text-tertiary);
}
.field input[readonly] {
  border-color: var(--border);
  background: var(--surface-variant);
  color: var(--text-secondary);
}
.field input[aria-invalid] {
  border-color: var(--error);
  outline-color: var(--error);
  background: var(--error-container);
}
.field-error {
  display: flex;
  gap: 6px;
  margin-top: 6px;
  color: var(--error);
  font: var(--font-caption);
}
.field-error .icon {
  width: 16px;
  height: 16px;
}

.checkbox {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  cursor: pointer;
}
.checkbox input {
  flex: none;
  width: 24px;
  height: 24px;
  margin: 0;
  accent-color: var(--selected);
}

@media (width >= 48rem) {
  .form-page {
    flex: none;
    flex-direction: row;
    width: min(60rem, 100% - 32px);
    min-height: 38rem;
    margin: max(32px, 50dvh - 23.5rem) auto;
    overflow: hidden;
    border: 1px solid var(--border);
    border-radius: var(--radius-sheet);
    background: none;
  }
  .form-illustration {
    width: 46%;
    padding: 32px;
    background: var(--hero);
  }
  .form-illustration p {
    font: var(--font-display);
  }
  .form-illustration .map {
    inset: 20px 0 auto;
    width: 100%;
    height: calc(100% - 136px);
  }
  .form-illustration .pin {
    scale: 1.8;
  }
  .form {
    align-content: center;
    padding: 40px 48px;
    border-radius: 0;
  }
  .form h1 {
    font: var(--font-display);
  }
}
