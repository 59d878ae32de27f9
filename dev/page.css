:root {
  color-scheme: light dark;
  font:
    14px/1.4 'Segoe UI',
    sans-serif;
}

body {
  margin: 0;
  background: light-dark(#dfe3e2, #1d2322);
}

.warning {
  margin: 0;
  padding: 8px 16px;
  background: #ffb454;
  color: #101917;
  text-align: center;
}

main {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 32px;
  padding: 20px;
}

#phone {
  position: relative;
  border: 6px solid #000;
  border-radius: 52px;
  overflow: hidden;
}

#phone.small {
  border-radius: 12px;
}

#phone iframe {
  display: block;
  width: 393px;
  height: 852px;
  border: 0;
}

#phone.small iframe {
  width: 320px;
  height: 568px;
}

#panel {
  display: grid;
  grid-template-columns: repeat(2, 290px);
  align-items: start;
  gap: 12px;
}

.column {
  display: grid;
  gap: 12px;
}

section,
.picker {
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 14px;
  border-radius: 14px;
  background: Canvas;
}

h2,
section p {
  margin: 0;
}

h2 {
  font-size: 14px;
}

label,
.buttons {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 6px;
}

.buttons {
  justify-content: flex-start;
}

button,
select,
input {
  max-width: 100%;
  font: inherit;
  font-size: 13px;
}

.picker {
  position: absolute;
  inset: 60px 0 0;
  padding-bottom: 36px;
  overflow: auto;
  box-shadow: 0 -20px 60px #0008;
}

.picker label {
  justify-content: flex-start;
}

.picker img {
  width: 32px;
  height: 32px;
  object-fit: cover;
}

.watch-face {
  align-self: center;
  box-sizing: border-box;
  width: 208px;
  height: 248px;
  padding: 22px 8px;
  border: 4px solid #555;
  border-radius: 52px;
  overflow: hidden auto;
  scrollbar-width: none;
  background: #000;
  color: #f1f6f5;
}

.watch-face > p {
  margin-top: 70px;
  font-weight: 600;
  text-align: center;
}

.watch-row {
  margin-bottom: 5px;
  padding: 6px 10px 9px;
  border-radius: 13px;
  background: #18201e;
  font-size: 13px;
}

.watch-row div {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.watch-row span {
  color: #98a8a4;
}

.watch-row .code {
  font-size: 27px;
  font-variant-numeric: tabular-nums;
  font-weight: 600;
  line-height: 1.15;
}

.watch-row progress {
  display: block;
  width: 100%;
  height: 4px;
  appearance: none;
}

.watch-row progress::-webkit-progress-bar {
  border-radius: 2px;
  background: #26312e;
}

.watch-row progress::-webkit-progress-value {
  border-radius: 2px;
  background: #43d9bc;
}
