* {
  box-sizing: border-box;
}
body {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 24px;
  margin: 0;
  padding: 20px;
  background: #e8edf5;
  color: #21202b;
  font:
    14px/1.4 system-ui,
    sans-serif;
}
.phone {
  display: grid;
  width: 376px;
  height: min(796px, 100vh - 40px);
  overflow: hidden;
  border: 8px solid #21202b;
  border-radius: 32px;
  background: #fff;
}
.phone > * {
  grid-area: 1 / 1;
}
.phone p {
  place-self: center;
  padding: 32px;
  text-align: center;
}
iframe {
  z-index: 1;
  width: 100%;
  height: 100%;
  border: 0;
}
aside {
  width: 340px;
}
h1 {
  margin: 0;
  font-size: 22px;
}
h2 {
  margin: 20px 0 6px;
  font-size: 14px;
}
p,
small,
ul:empty::before {
  color: #4e6393;
}
ul {
  margin: 0;
  padding: 4px 14px;
  border-radius: 16px;
  background: #fff;
}
ul:empty::before {
  content: 'None yet';
  line-height: 36px;
}
li {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  padding: 8px 0;
}
li + li {
  border-top: 1px solid #d5deeb;
}
small {
  width: 100%;
}
button {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  font-weight: 600;
  text-align: left;
  overflow-wrap: anywhere;
  cursor: pointer;
}
button:active {
  opacity: 0.5;
}
button + button {
  color: #bf3808;
  letter-spacing: 1px;
}
