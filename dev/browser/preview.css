@font-face {
  font-family: Roboto-Regular;
  src: url("../../src/assets/fonts/source/Roboto-Regular.ttf");
}
@font-face {
  font-family: Roboto-Medium;
  src: url("../../src/assets/fonts/source/Roboto-Medium.ttf");
}
@font-face {
  font-family: Roboto-Bold;
  src: url("../../src/assets/fonts/source/Roboto-Bold.ttf");
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
#root {
  display: flex;
}

/* The app's fields draw their own focus border, as they do on a phone. */
input,
textarea {
  outline: none;
}

.workbench {
  display: flex;
  flex: 1;
  gap: 40px;
  align-items: center;
  justify-content: center;
  background: #e6edf1;
  color: #121212;
  font:
    14px/20px Roboto-Regular,
    sans-serif;
}
.workbench iframe {
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 8px solid #121212;
  border-radius: 40px;
  background: #fff;
}

.panel {
  display: grid;
  gap: 8px;
  align-content: start;
  box-sizing: border-box;
  width: 400px;
  max-height: calc(100vh - 32px);
  padding: 24px;
  overflow: auto;
  border-radius: 20px;
  background: #fff;
}
.panel h1,
.panel h2,
.panel p {
  margin: 0;
  overflow-wrap: anywhere;
}
.panel h1,
.panel output {
  font:
    22px/28px Roboto-Bold,
    sans-serif;
}
.panel h2 {
  margin-top: 12px;
  color: #5c7080;
  font:
    12px/16px Roboto-Medium,
    sans-serif;
  text-transform: uppercase;
}
.panel label {
  display: flex;
  gap: 12px;
  align-items: center;
  justify-content: space-between;
}
.panel select,
.panel input {
  box-sizing: border-box;
  width: 168px;
  padding: 6px;
  border: 1px solid #7b8d9a;
  border-radius: 8px;
  background: #fff;
  font: inherit;
  outline: revert;
}

.system-prompt {
  width: 270px;
  padding: 0;
  border: 0;
  border-radius: 14px;
  background: #f2f2f2;
  font:
    16px/22px Roboto-Medium,
    sans-serif;
  text-align: center;
}
.system-prompt::backdrop {
  background: #0006;
}
.system-prompt p {
  margin: 20px;
}
.system-prompt form {
  display: flex;
  border-top: 1px solid #ccc;
}
.system-prompt button {
  flex: 1;
  padding: 12px;
  border: 0;
  background: none;
  color: #0a60d0;
  font: inherit;
}

/* A multiline text input grows with its text on a phone. */
textarea {
  field-sizing: content;
}

/* The web renderer ignores `thumbColor` while a switch is on. */
div:has(+ [role="switch"]) {
  background: #fff !important;
}
