import { drawFace } from './pictures.js';

const WIDTH = 600;
const HEIGHT = 800;

const SMILES = ['variant03', 'variant14', 'variant17', 'variant22', 'variant23', 'variant25', 'variant30'];

const POSES = [
  { gradient: ['#FFD3E8', '#DCC6FA'], faceOptions: {} },
  { gradient: ['#CDE9FF', '#D3F5E2'], faceOptions: { flip: true, body: ['variant08'] } },
  { gradient: ['#FFEBBE', '#FFC9B5'], faceOptions: { body: ['variant17'] } },
];

/** Returns an upright portrait as SVG. One `dater` always has the same face, and `poseIndex` varies the rest. */
export function drawPortrait({ name, gender, hairVariant }, poseIndex) {
  const { gradient, faceOptions } = POSES[poseIndex % POSES.length];
  const face = drawFace(name, {
    size: WIDTH,
    scale: 100,
    backgroundColor: ['transparent'],
    hair: [`variant${String(hairVariant).padStart(2, '0')}`],
    lips: SMILES,
    beardProbability: gender === 'man' ? 30 : 0,
    gestureProbability: 0,
    ...faceOptions,
  });
  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
      <linearGradient id="background" x2="0" y2="1">
        <stop stop-color="${gradient[0]}" /><stop offset="1" stop-color="${gradient[1]}" />
      </linearGradient>
      <rect width="100%" height="100%" fill="url(#background)" />
      <g transform="translate(-75 50) scale(1.25)">${face}</g>
    </svg>`;
}
