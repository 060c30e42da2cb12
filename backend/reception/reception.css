/* Light in every mode: cameras read dark on light best. */
body {
  margin: 0;
  background: #fafafa;
  color: #000;
  font-family: system-ui, sans-serif;
}
main {
  box-sizing: border-box;
  min-height: 100dvh;
  padding: 20px;
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 1.6vmin;
  text-align: center;
}
p,
h1 {
  margin: 0;
}
h1 {
  font:
    400 max(28px, 6vmin) "Libre Caslon Text",
    Georgia,
    serif;
}
#gym {
  font-size: max(12px, 2.2vmin);
  font-weight: 600;
  letter-spacing: 0.1em;
  text-transform: uppercase;
}
#gym,
#status {
  color: #5f5f5f;
}
#qr {
  width: min(88vw, 52vh);
  border: 1px solid #e6e6e6;
  border-radius: 24px;
}
#code {
  font-size: min(16vw, 12vh);
  font-weight: 700;
  letter-spacing: 0.08em;
  line-height: 1.1;
}
#status {
  max-width: 36em;
  font-size: max(15px, 2.4vmin);
}
.stale #qr {
  opacity: 0.2;
}
.stale #code {
  color: #767676;
}
.stale #status {
  color: #b92f2f;
  font-weight: 600;
}
