.picker {
  box-sizing: border-box;
  width: 100%;
  max-width: 520px;
  margin: auto auto 0;
  padding: 0;
  border: 0;
  border-radius: 14px 14px 0 0;
  background: #1c1c1e;
  color: #fff;
  font:
    15px Inter-Regular,
    sans-serif;
  outline: none;
}

.picker::backdrop {
  background: rgb(0 0 0 / 55%);
}

.picker header {
  display: grid;
  grid-template-columns: 1fr auto 1fr;
  align-items: center;
  padding: 6px 4px;
}

.picker h1 {
  outline: none;
  margin: 0;
  font:
    17px Inter-SemiBold,
    sans-serif;
}

.picker button {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.picker :is(button, label):active {
  opacity: 0.6;
}

.picker .picker-cancel {
  justify-self: start;
  min-height: 44px;
  padding: 0 12px;
  color: #4da3ff;
  font-size: 17px;
}

.picker-samples {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 14px 10px;
  padding: 0 16px;
}

.picker-samples button {
  overflow: hidden;
  font-size: 13px;
  text-align: left;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.picker-samples video {
  display: block;
  width: 100%;
  margin-bottom: 6px;
  aspect-ratio: 16 / 9;
  border-radius: 8px;
  background: #2c2c2e;
  object-fit: cover;
  pointer-events: none;
}

.picker label {
  position: relative;
  display: block;
  margin: 20px 16px 24px;
  padding: 15px;
  border-radius: 12px;
  background: #2c2c2e;
  color: #4da3ff;
  text-align: center;
}

.picker label:has(:focus-visible) {
  outline: auto;
}

.picker input {
  position: absolute;
  inset: 0;
  width: 100%;
  opacity: 0;
  cursor: pointer;
}

.system-notice {
  position: fixed;
  inset: 12px 16px auto;
  z-index: 10000;
  max-width: 420px;
  margin: 0 auto;
  padding: 12px 16px;
  border-radius: 14px;
  background: #f2f2f7;
  color: #1c1c1e;
  font:
    13px/18px Inter-Regular,
    sans-serif;
  overflow-wrap: anywhere;
  pointer-events: none;
}
