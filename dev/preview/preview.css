.preview-page {
  --preview-backdrop: #e3e7ef;
  --preview-surface: #ffffff;
  --preview-control: #f1f3f8;
  --preview-border: #d8dde8;
  --preview-text: #1b2030;
  --preview-secondary: #59617a;

  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  background: var(--preview-backdrop);
}

@media (prefers-color-scheme: dark) {
  .preview-page {
    --preview-backdrop: #07080c;
    --preview-surface: #181c26;
    --preview-control: #242937;
    --preview-border: #343a4c;
    --preview-text: #eef0f6;
    --preview-secondary: #a3abc0;
  }
}

.preview-phone {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
  overflow: clip;
}
.preview-fill {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  object-fit: cover;
}
.preview-date-input {
  height: 48px;
  margin-top: 8px;
  padding: 0 12px;
  border: 1px solid GrayText;
  border-radius: 8px;
  color: FieldText;
  font:
    16px system-ui,
    sans-serif;
}

/* react-native-web ignores `thumbColor` while a Switch is on. */
.preview-phone div:has(> input[role='switch']) > div:nth-child(2) {
  background-color: var(--color-on-fill) !important;
}

/* A browser would drag the image itself instead of panning a zoomed photo. */
.preview-phone img {
  pointer-events: none;
}

/* Shared by the panel and the system dialogs */

.preview-controls {
  background: var(--preview-surface);
  color: var(--preview-text);
  font:
    14px/1.4 Roboto,
    system-ui,
    sans-serif;
}
.preview-controls :is(button, a, select) {
  padding: 8px 10px;
  border-radius: 8px;
  background: var(--preview-control);
  font-size: 13px;
  font-weight: 600;
  white-space: nowrap;
}
.preview-controls :is(button, a):hover {
  filter: brightness(0.95);
}
.preview-controls button:disabled {
  opacity: 0.5;
  cursor: progress;
}
.preview-controls .preview-primary {
  background: #1e42a6;
  color: #ffffff;
}
.preview-controls small {
  color: var(--preview-secondary);
  font-size: 12px;
  font-weight: 400;
}

/* Panel */

.preview-panel {
  max-height: 50%;
  overflow-y: auto;
  border-bottom: 1px solid var(--preview-border);
}
.preview-panel summary {
  padding: 0 16px;
  color: var(--preview-secondary);
  font-size: 12px;
  font-weight: 600;
  line-height: 24px;
  cursor: pointer;
}
.preview-panel section {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  padding: 14px 16px 16px;
  border-top: 1px solid var(--preview-border);
}
.preview-panel :is(h2, label, p, .preview-account) {
  display: flex;
  align-items: center;
  justify-content: space-between;
  width: 100%;
}
.preview-panel h2 {
  font-size: 13px;
  font-weight: 700;
}
.preview-panel h2 > * {
  color: var(--preview-secondary);
  font-variant-numeric: tabular-nums;
  font-weight: 400;
}
.preview-panel button {
  flex-grow: 1;
}
.preview-panel input {
  width: 18px;
  height: 18px;
  accent-color: #1e42a6;
}
.preview-panel [role='alert'] {
  color: #d93a3d;
  font-size: 12px;
}

/* System dialogs and notifications */

.preview-dialog {
  width: min(1160px, 100% - 16px);
  max-width: none;
  margin: auto;
  border-radius: 16px;
}
.preview-dialog::backdrop {
  background: rgb(0 0 0 / 55%);
}
.preview-dialog header {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 12px 16px;
  border-bottom: 1px solid var(--preview-border);
}
.preview-dialog header div {
  flex: 1;
  min-width: 0;
}
.preview-dialog h2 {
  font-weight: 700;
  overflow-wrap: anywhere;
}
.preview-dialog pre {
  max-height: 70vh;
  padding: 16px;
  overflow: auto;
  font-size: 12px;
  white-space: pre-wrap;
}
.preview-document {
  height: 72vh;
  padding: 12px 12px 0;
  overflow-x: auto;
  background: var(--preview-backdrop);
}
.preview-document iframe {
  width: 100%;
  min-width: 210mm;
  height: 100%;
  padding: 10mm 10mm 0;
  background: #ffffff;
  zoom: 0.42;
}
.preview-notification {
  position: absolute;
  inset: 8px 8px auto;
  padding: 12px 16px;
  border-radius: 16px;
  box-shadow: 0 4px 24px rgb(0 0 0 / 30%);
  pointer-events: none;
}

@media (min-width: 760px) {
  .preview-page {
    flex-direction: row-reverse;
    align-items: center;
    justify-content: center;
    gap: 32px;
    padding: 16px;
  }
  .preview-phone {
    flex: none;
    width: 390px;
    height: min(844px, 100%);
    border-radius: 24px;
    box-shadow:
      0 0 0 1px var(--preview-border),
      0 16px 48px rgb(0 0 0 / 18%);
  }
  .preview-panel {
    width: 304px;
    max-height: 100%;
    border: 1px solid var(--preview-border);
    border-radius: 16px;
  }
  .preview-panel summary {
    color: inherit;
    font-size: 15px;
    font-weight: 700;
    line-height: 48px;
  }
  .preview-document iframe {
    zoom: 1;
  }
}
