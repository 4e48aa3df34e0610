aside {
  position: fixed;
  top: 0;
  left: 50%;
  z-index: 10000;
  translate: -50%;
  max-height: 100%;
  overflow: auto;
  color: #aeb4cc;
  font: 14px Manrope-Medium;
}

aside details {
  border-radius: 0 0 12px 12px;
  background: #141a2e;
}

aside details[open] {
  width: 260px;
  padding: 4px 20px 16px;
}

aside summary {
  padding: 0 14px;
  list-style: none;
  text-align: center;
  font-size: 9px;
  cursor: pointer;
}

aside h2 {
  margin: 16px 0 8px;
  color: #ffb547;
  font: 12px Manrope-ExtraBold;
  text-transform: uppercase;
}

aside :is(button, input) {
  box-sizing: border-box;
  width: 100%;
  margin-bottom: 8px;
  padding: 10px 14px;
  border: 0;
  border-radius: 14px;
  background: #1b2238;
  color: #f5f3ee;
  font: 14px Manrope-Bold;
  text-align: left;
}

aside button {
  cursor: pointer;
}

aside small {
  display: block;
  color: #aeb4cc;
  font-family: Manrope-Medium;
  overflow-wrap: anywhere;
}

.wide {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 32px;
}

.wide #app {
  justify-content: center;
}

.wide iframe {
  width: 390px;
  height: min(844px, 100vh - 40px);
  border: 8px solid #1b2238;
  border-radius: 36px;
}

.wide aside {
  position: static;
  translate: none;
}

.wide aside details {
  border-radius: 24px;
}

.wide summary {
  display: none;
}
