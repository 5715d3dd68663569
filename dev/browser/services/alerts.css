.system-notification {
  position: fixed;
  inset: 8px 8px auto;
  display: grid;
  width: calc(100% - 16px);
  padding: 10px 16px 12px;
  border: 0;
  border-radius: 20px;
  background: #2c2c33;
  color: #fff;
  box-shadow: 0 8px 24px #0006;
  font:
    14px/1.4 system-ui,
    sans-serif;
  text-align: start;
  cursor: pointer;
}

.system-notification::before {
  content: 'Pinfolk · now' / '';
  color: #cfd1da;
  font-size: 12px;
}
