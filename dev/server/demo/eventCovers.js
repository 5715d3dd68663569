const WIDTH = 1200;
const HEIGHT = 630;

const repeatShape = (count, drawShape) => Array.from({ length: count }, (_, index) => drawShape(index)).join('');

/** Returns a deterministic, irregular integer from `min` up to `max` for `index`. */
const varyNumber = (index, min, max) => min + (((index + 3) ** 2 * 7919) % (max - min));

function drawSkyline({ light, dark }) {
  const drawTower = (index) => {
    const [x, y] = [index * 75, varyNumber(index, 300, 500)];
    const windows = repeatShape(7, (row) => {
      const windowX = x + 12 + varyNumber(index + row, 0, 3) * 30;
      return `<rect x="${windowX}" y="${y + 22 + row * 42}" width="12" height="16" rx="2" fill="${light}"/>`;
    });
    return `<rect x="${x}" y="${y}" width="70" height="${HEIGHT}" fill="${dark}"/>${windows}`;
  };
  return `<circle cx="740" cy="250" r="120" fill="${light}"/>${repeatShape(16, drawTower)}`;
}

function drawWaves({ light, dark }) {
  const drawWave = (index) =>
    `<path d="M${-index * 70} ${370 + index * 60} q100 -50 200 0 ${'t200 0 '.repeat(7)} V${HEIGHT} H0Z"
      fill="${dark}" opacity="0.45"/>`;
  return `<circle cx="600" cy="310" r="150" fill="${light}"/>${repeatShape(4, drawWave)}`;
}

function drawEqualiser({ light }) {
  return repeatShape(21, (index) => {
    const height = varyNumber(index, 60, 400);
    return `<rect x="${35 + index * 55}" y="${(HEIGHT - height) / 2}" width="30" height="${height}" rx="15"
      fill="${light}" opacity="${varyNumber(index, 55, 100) / 100}"/>`;
  });
}

function drawLanterns({ light, dark }) {
  return repeatShape(9, (index) => {
    const [x, y] = [80 + index * 130, varyNumber(index, 150, 460)];
    return `<path d="M${x} 0V${y}" stroke="${dark}" stroke-width="4"/>
      <circle cx="${x}" cy="${y}" r="84" fill="${light}" opacity="0.16"/>
      <circle cx="${x}" cy="${y}" r="46" fill="${light}"/>`;
  });
}

const COVERS = {
  skyline: { drawScene: drawSkyline, top: '#2B1B6B', bottom: '#F4799F', light: '#FFD9A0', dark: '#170F3A' },
  sunrise: { drawScene: drawWaves, top: '#2F7DD1', bottom: '#FFC48C', light: '#FFF1C2', dark: '#0B4F7A' },
  music: { drawScene: drawEqualiser, top: '#12103A', bottom: '#B0268F', light: '#7DF3FF' },
  lanterns: { drawScene: drawLanterns, top: '#4A1230', bottom: '#E2622B', light: '#FFE2A1', dark: '#2A0A1C' },
};

/** Returns the SVG of the cover named `coverName`, a key of `COVERS`. */
export function drawEventCover(coverName) {
  const { drawScene, top, bottom, ...colours } = COVERS[coverName];
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <linearGradient id="sky" x2="0" y2="1"><stop stop-color="${top}"/><stop offset="1" stop-color="${bottom}"/></linearGradient>
    <rect width="100%" height="100%" fill="url(#sky)"/>${drawScene(colours)}
  </svg>`;
}
