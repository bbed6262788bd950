button,
input,
textarea {
  min-height: 44px;
  border-radius: 8px;
  font: inherit;
}

:where(:focus-visible) {
  outline: 2px solid var(--primary-text);
  outline-offset: 2px;
}

button {
  min-width: 72px;
  padding: 8px 16px;
  border: 1px solid transparent;
  background: var(--primary);
  color: var(--inverse);
  font-size: 0.875rem;
  font-weight: 500;
  letter-spacing: 0.5px;
  cursor: pointer;
}

button:active,
.chip:active,
[aria-busy='true'] button[type='submit'] {
  opacity: 0.7;
}

button.alarm {
  background: var(--alarm);
}

button.large {
  min-height: 56px;
  font-size: 1.125rem;
}

button.secondary {
  background: var(--dialog-secondary);
}

button.plain,
button.outlined {
  background: none;
  color: var(--primary-text);
}

button.outlined {
  border-color: currentcolor;
}

button.outlined[aria-pressed='true'] {
  background: var(--primary);
}

.field {
  display: flex;
  flex-direction: column;
  gap: 4px;
}

label,
legend {
  font-size: 0.875rem;
  font-weight: 500;
}

.field :is(input, textarea) {
  width: 100%;
  padding: 8px 12px;
  border: 1px solid var(--outline);
  background: var(--page);
  color: var(--ink);
  resize: none;
}

.field [aria-invalid='true'] {
  border-color: var(--alarm-text);
}

.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin: 0;
  padding: 0;
  border: 0;
}

.chips legend {
  padding: 0 0 8px;
}

.chip {
  position: relative;
}

.chip input {
  position: absolute;
  width: 100%;
  height: 100%;
  margin: 0;
  border-radius: 999px;
  appearance: none;
  cursor: pointer;
}

.chip span {
  display: block;
  padding: 12px 16px;
  border-radius: 999px;
  background: var(--dialog-secondary);
}

.chip :checked + span {
  background: var(--inverse);
  color: var(--dialog);
}

dialog {
  width: min(440px, 100vw - 32px);
  max-width: none;
  padding: 24px;
  border: 0;
  border-radius: 20px;
  background: var(--dialog);
  color: var(--inverse);
}

dialog::backdrop {
  background: rgb(0 0 0 / 70%);
}
