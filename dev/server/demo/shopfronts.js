const WIDTH = 1100;
const HEIGHT = 500;
const STRIPE_WIDTH = 100;
const CREAM = '#FFF6E5';
const GLASS = '#FFE2A1';
const FRAME = '#2B2233';

function drawAwning(colour) {
  const radius = STRIPE_WIDTH / 2;
  const stripes = Array.from({ length: WIDTH / STRIPE_WIDTH }, (_, index) => {
    const outline = `M${index * STRIPE_WIDTH} 0v110a${radius} ${radius} 0 0 0 ${STRIPE_WIDTH} 0V0z`;
    return `<path d="${outline}" fill="${index % 2 ? CREAM : colour}"/>`;
  });
  return stripes.join('');
}

function drawGoods(colour) {
  const goods = [70, 110, 60, 95, 75].map(
    (height, index) =>
      `<rect x="${135 + index * 105}" y="${395 - height}" width="76" height="${height}" rx="26" fill="${colour}"/>`,
  );
  return goods.join('');
}

/** Returns the SVG of a shop window and door, under an awning striped in `colour`. */
export const drawShopfront = (colour) => `
  <svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <rect width="100%" height="100%" fill="${FRAME}"/>
    <rect x="80" y="100" width="610" height="340" rx="20" fill="${GLASS}"/>
    <rect x="770" y="100" width="250" height="420" rx="20" fill="${colour}"/>
    <rect x="805" y="200" width="180" height="150" rx="14" fill="${GLASS}"/>
    <circle cx="820" cy="400" r="14" fill="${CREAM}"/>
    ${drawGoods(colour)}
    <rect x="80" y="395" width="610" height="12" fill="${FRAME}"/>
    ${drawAwning(colour)}
  </svg>`;
