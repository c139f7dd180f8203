/* On a phone, SVG text, alerts and pickers take the system's font and color scheme. */
:root {
  color-scheme: light dark;
  font-family: -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
}

input:focus {
  outline: none;
}

.date-time-control {
  min-height: 36px;
  padding: 0 12px;
  border: 0;
  border-radius: 8px;
  background: #8882;
  font: inherit;
}

dialog {
  width: 260px;
  border: 0;
  border-radius: 16px;
  overflow-wrap: anywhere;
  white-space: pre-line;
}

dialog::backdrop {
  background: #0007;
}

dialog h2 {
  margin: 0;
  font-size: 17px;
}

dialog button {
  width: 100%;
  min-height: 44px;
  margin-top: 4px;
  border: 0;
  border-radius: 12px;
  background: #8882;
  font: inherit;
}

dialog button.destructive {
  color: light-dark(#b42318, #ff9088);
}

html,
body,
#root {
  display: flex;
  flex: 1;
  height: 100%;
  overflow: hidden;
}

/* A native header truncates its title before the buttons; the web header overlaps them. */
h1[aria-level='1'] {
  align-self: center;
  max-width: calc(100vw - 160px);
}
