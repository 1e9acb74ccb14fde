* {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: #d5dbd8;
  color: #18211d;
  font:
    13px / 1.4 BricolageGrotesque-Regular,
    system-ui;
}

main {
  display: grid;
  grid-template-columns: auto minmax(0, 740px);
  align-content: center;
  align-items: center;
  justify-content: center;
  gap: 40px;
  min-height: 100vh;
  padding: 16px 24px;
}

.phone {
  position: sticky;
  top: 16px;
  align-self: start;
  box-sizing: content-box;
  padding: 10px;
  border-radius: calc(var(--screen-radius) + 10px);
  background: #101412;
  box-shadow: 0 24px 60px rgb(12 18 15 / 28%);

  iframe {
    display: block;
    width: 100%;
    height: 100%;
    border: 0;
    clip-path: inset(0 round var(--screen-radius));
  }

  &.regular {
    width: 390px;
    height: clamp(701px, 100vh - 52px, 844px);
    --screen-radius: 46px;
  }

  &.small {
    width: 320px;
    height: 640px;
    --screen-radius: 14px;
  }
}

aside {
  columns: 280px;
  column-gap: 12px;
}

h1 {
  margin: 0 0 14px;
  column-span: all;
  font: 28px BricolageGrotesque-Bold;
  letter-spacing: -0.8px;

  &::after {
    color: #087a54;
    content: '.';
  }
}

h2 {
  margin: 0;
  font: 16px BricolageGrotesque-SemiBold;
}

section {
  display: grid;
  gap: 12px;
  margin-bottom: 12px;
  padding: 16px;
  border-radius: 22px;
  background: white;
  break-inside: avoid;
}

fieldset {
  min-width: 0;
  border: 0;
}

fieldset,
legend,
label,
p {
  margin: 0;
  padding: 0;
  color: #626c67;
}

legend {
  margin-bottom: 5px;
}

label {
  display: grid;
  flex: 1;
  gap: 5px;
}

form,
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 6px;
}

button,
input {
  height: 30px;
  padding: 0 11px;
  border: 1px solid #e1e7e4;
  border-radius: 15px;
  background: white;
  color: #18211d;
  font: 13px BricolageGrotesque-SemiBold;
}

button {
  cursor: pointer;

  &:hover {
    background: #f3f6f4;
  }

  &[aria-pressed='true'] {
    border-color: #087a54;
    background: #087a54;
    color: white;
  }

  &.code {
    width: 100%;
    height: 52px;
    border: 0;
    background: #e1f2e9;
    color: #086b4a;
    font: 26px JetBrainsMono-Regular;
    letter-spacing: 6px;
  }
}

input,
output {
  width: 100%;
  color: #18211d;
  font: 12px JetBrainsMono-Regular;
}

output {
  max-height: 100px;
  overflow: auto;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}
