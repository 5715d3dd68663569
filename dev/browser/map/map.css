.map,
.map-streets {
  position: absolute;
  inset: 0;
  overflow: clip;
}

.map {
  isolation: isolate;
  cursor: grab;
  touch-action: none;
  user-select: none;
}

.map-origin {
  position: absolute;
  left: 50%;
}

.map-circle {
  position: absolute;
  overflow: visible;
  pointer-events: none;
}

.map-marker {
  position: absolute;
  width: max-content;
  padding: 0;
  border: 0;
  background: none;
  translate: -50% -50%;
}

button.map-marker {
  cursor: pointer;
}

button.map-marker:active {
  opacity: 0.7;
}

.map-marker img {
  pointer-events: none;
}

.map-credit {
  position: absolute;
  left: 18px;
  margin-bottom: 4px;
  font:
    10px system-ui,
    sans-serif;
}
