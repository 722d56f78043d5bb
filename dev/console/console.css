:root {
  --primary: #db0032;
  --primary-dark: #b6022b;
  --secondary: #4e1485;
  --secondary-dark: #2f0a55;
  --secondary-surface: #f1ebf8;
  --text: #191919;
  --text-secondary: #5f6b7a;
  --background: #f7f7f7;
  --surface: #fff;
  --border: #ececef;
  --input-border: #d9d9de;
  --success: #1f7a34;
  --success-surface: #e7f5e9;
  --error: #a80020;
  --error-surface: #fdebee;
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--background);
  color: var(--text);
  font:
    14px/21px Poppins-Regular,
    sans-serif;
}
h1 {
  font: 24px/32px Poppins-SemiBold;
}
h2 {
  font: 18px/26px Poppins-SemiBold;
}
h3 {
  color: var(--text-secondary);
  font: 12px/18px Poppins-Medium;
}
code {
  color: var(--secondary);
  font: 14px/21px Poppins-SemiBold;
  user-select: all;
}

header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 16px;
  padding: 20px 24px;
  background: linear-gradient(var(--secondary), var(--secondary-dark));
  color: var(--surface);
}
header a {
  margin-left: auto;
  padding: 12px 24px;
  border-radius: 8px;
  background: linear-gradient(var(--primary), var(--primary-dark));
  color: inherit;
  font: 16px/24px Poppins-SemiBold;
  text-decoration: none;
}

main {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 340px), 1fr));
  align-items: start;
  gap: 16px;
  max-width: 1440px;
  margin: auto;
  padding: 24px;
}
.column,
section,
form {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
}
.column {
  gap: 16px;
}
section {
  padding: 16px 20px 20px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}
.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}
.buttons {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
}
.hint,
dt,
label {
  color: var(--text-secondary);
}
dl .row {
  padding: 6px 0;
  border-top: 1px solid var(--border);
}
dd {
  text-align: right;
}

button,
input,
select {
  min-height: 44px;
  padding: 0 12px;
  border-radius: 8px;
  font: 14px/21px Poppins-Medium;
}
button {
  border: 0;
  background: var(--secondary-surface);
  color: var(--secondary);
  cursor: pointer;
}
button:active {
  opacity: 0.7;
}
button:disabled {
  opacity: 0.5;
  cursor: default;
}
button[aria-pressed='true'] {
  background: var(--secondary);
  color: var(--surface);
}
button[role='switch'] {
  min-width: 76px;
  border-radius: 22px;
  background: var(--error-surface);
  color: var(--error);
}
button[role='switch'][aria-checked='true'] {
  background: var(--success-surface);
  color: var(--success);
}
button[role='switch']::before {
  content: '●';
  margin-right: 6px;
}
label {
  display: grid;
  gap: 4px;
  font-size: 12px;
}
input,
select {
  width: 100%;
  border: 1px solid var(--input-border);
  background: var(--surface);
  color: var(--text);
}

.notice {
  position: fixed;
  bottom: 24px;
  left: 50%;
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--text);
  color: var(--surface);
  transform: translateX(-50%);
}
.notice:empty {
  display: none;
}
.notice[role='alert'] {
  background: var(--error);
}

.receipts {
  display: grid;
  justify-items: center;
  gap: 16px;
  max-height: 75vh;
  padding: 16px 8px;
  border-radius: 12px;
  background: var(--border);
  overflow: auto;
  text-align: center;
}
/* The mask cuts the torn lower edge. */
.receipt {
  padding: 16px 14px 24px;
  background: var(--surface);
  font:
    11px/16px ui-monospace,
    Menlo,
    Consolas,
    'DejaVu Sans Mono',
    monospace;
  text-align: left;
  mask: conic-gradient(from -45deg at bottom, #0000, #000 1deg 89deg, #0000 90deg) 50% / 12px 100%;
}
.receipt p {
  min-height: 16px;
  white-space: pre;
}
.receipt [data-align='center'] {
  text-align: center;
}
.receipt [data-align='right'] {
  text-align: right;
}
.receipt [data-bold='true'] {
  font-weight: bold;
}
.receipt [data-tall='true'] {
  margin: 8px 0;
  scale: 1 2;
}
.receipt [data-wide='true'] {
  margin: 0;
  font-size: 2em;
  line-height: 32px;
  scale: 1 0.5;
}
.receipt [data-wide='true'][data-tall='true'] {
  scale: 1;
}
/* A pattern that marks where the barcode prints; it encodes nothing. */
.receipt .barcode {
  padding-top: 44px;
  background: repeating-linear-gradient(
      90deg,
      #000 0 2px,
      #0000 2px 4px,
      #000 4px 5px,
      #0000 5px 8px,
      #000 8px 12px,
      #0000 12px 13px
    )
    top / 156px 40px no-repeat;
  text-align: center;
}
.receipt span {
  display: inline-block;
}
