/* main.tsx fills the colour variables from the theme, after the placeholder has shown. */
@import './fonts.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  -webkit-font-smoothing: antialiased;
  -webkit-tap-highlight-color: transparent;
}

#root {
  display: flex;
  flex-direction: column;
}

noscript {
  position: fixed;
  top: 1rem;
  left: 1rem;
}

/* Drawn inside, where no scroller or rounded corner can clip it. */
:focus-visible {
  outline: 2px solid var(--title);
  outline-offset: -2px;
  box-shadow: inset 0 0 0 3px var(--ground);
}

/* A text input shows its focus on the box around it. */
:is(input, textarea):focus-visible {
  outline: none;
  box-shadow: none;
}

div:has(> :is(input, textarea):focus-within) {
  outline: 2px solid var(--accentText);
  outline-offset: -2px;
}

input,
textarea {
  scroll-margin-block: 4rem;
  text-overflow: ellipsis;
}

[data-glyph] {
  display: inline-block;
  flex: none;
}

/* Generated content keeps icons out of copied text. */
[data-glyph]::before {
  content: attr(data-glyph);
}

.placeholder {
  box-sizing: border-box;
  width: 100%;
  max-width: 640px;
  margin: 60px auto;
  padding: 0 16px;
}

.placeholder > div {
  height: 80px;
  margin-top: 12px;
  border-radius: 12px;
  background: #f3f3f3;
}

.placeholder > div:first-child {
  height: 48px;
}
