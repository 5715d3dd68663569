import { constants } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const WIDTH = 640;
const HEIGHT = 480;
const BACKGROUND = '#3A3A3A';

// One file for each Playwright worker, since each has its own Chromium.
const VIDEO_PATH = fileURLToPath(new URL(`../../../test-results/camera-${process.pid}.y4m`, import.meta.url));

const VIDEO_HEADER = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F5:1 Ip A1:1 C420jpeg\nFRAME\n`);
const NEUTRAL_CHROMA = Buffer.alloc((WIDTH * HEIGHT) / 2, 128);

export const FAKE_CAMERA_ARGS = [
  '--use-fake-device-for-media-stream',
  `--use-file-for-fake-video-capture=${VIDEO_PATH}`,
];

/** Chromium reads the file again for each frame, so overwriting it without truncation updates a running camera. */
async function writeFrame(image) {
  const luma = await image.removeAlpha().greyscale().raw().toBuffer();
  await mkdir(dirname(VIDEO_PATH), { recursive: true });
  await writeFile(VIDEO_PATH, Buffer.concat([VIDEO_HEADER, luma, NEUTRAL_CHROMA]), {
    flag: constants.O_WRONLY | constants.O_CREAT,
  });
}

/** Shows `screenshot`, a PNG buffer, to the camera of every phone in this test. */
export const showToCamera = (screenshot) =>
  writeFrame(sharp(screenshot).resize(WIDTH, HEIGHT, { fit: 'contain', background: BACKGROUND }));

export const clearCamera = () =>
  writeFrame(sharp({ create: { width: WIDTH, height: HEIGHT, channels: 3, background: BACKGROUND } }));

/** Grants `phone` the camera, with nothing in view. Call it before the phone opens a screen that scans. */
export async function allowCamera(phone) {
  await clearCamera();
  await phone.context().grantPermissions(['camera']);
}
