:root {
  color-scheme: light dark;
  --system-background: light-dark(#f2f2f7, #1c1c1e);
  --system-surface: light-dark(#ffffff, #2c2c2e);
  --system-fill: light-dark(#7878801f, #7878803d);
  --system-separator: light-dark(#c6c6c8, #48484a);
  --system-label: light-dark(#000000, #ffffff);
  --system-secondary-label: light-dark(#6c6c70, #aeaeb2);
  --system-blue: light-dark(#0068d6, #409cff);
  --system-red: light-dark(#d70015, #ff6961);
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
  overscroll-behavior: none;
}

#root {
  display: flex;
  position: relative;
  user-select: none;
}

body,
button,
input,
select {
  font-family: 'Segoe UI', sans-serif;
}

body * {
  scrollbar-width: none;
  -webkit-tap-highlight-color: transparent;
  -webkit-user-drag: none;
}

/* iOS never slants or thickens a font that lacks the requested face. */
#root {
  font-synthesis: none;
}

/* expo-image's native view clips to its bounds, which hides its own shadow. */
[data-expoimage] {
  box-shadow: none !important;
}

/* As on the phone, a field has no focus ring and a multiline field grows with its text. */
#root :is(input, textarea) {
  outline: none;
}

#root textarea {
  field-sizing: content;
}

/* react-native-web draws a Material switch. These rules give it the shape of the phone's. */
div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;

  > div:nth-child(1) {
    height: 100%;
    border-radius: 16px !important;
  }

  > div:nth-child(2) {
    width: 27px !important;
    height: 27px !important;
    inset-inline-start: 0;
    margin: 2px !important;
    background-color: white !important;
  }

  &:has(:checked) > div:nth-child(2) {
    inset-inline-start: 20px;
  }
}
