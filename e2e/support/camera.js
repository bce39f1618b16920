import assert from 'node:assert/strict';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { eventually } from '../../testing/eventually.js';
import { launchBrowser } from './browser.js';

// As a hand would hold it: small in the frame, tilted and a little out of focus.
const SCENE = `<style>
  body { margin: 0; height: 100vh; display: grid; place-items: center; background: #8a8078 }
  svg { width: 200px; height: auto; transform: rotate(-7deg); filter: blur(0.6px) }
</style>`;

/** Options for `openApp` that allow the camera, and have it film the SVG picture `svg`. */
export async function cameraShowing(t, svg) {
  const folder = await mkdtemp(join(tmpdir(), 'smart-cable-camera-'));
  t.after(() => rm(folder, { recursive: true, force: true }));
  // One JPEG is a Motion JPEG film of one frame, which Chromium loops.
  const path = join(folder, 'film.mjpeg');

  const studio = await launchBrowser();
  try {
    const page = await studio.newPage({ viewport: { width: 640, height: 480 } });
    await page.setContent(`${SCENE}${svg}`);
    await page.screenshot({ path, type: 'jpeg' });
  } finally {
    await studio.close();
  }

  return {
    args: ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${path}`],
    permissions: ['camera'],
  };
}

/**
 * Watches the page's use of the camera. `becomes` waits for all tracks to be 'live' or 'ended'.
 * A `slow` camera does not finish starting until `finishStarting()`.
 */
export async function watchCamera(page, { slow = false } = {}) {
  const watch = await page.evaluateHandle((held) => {
    const { promise: gate, resolve: release } = Promise.withResolvers();
    const tracks = [];
    const open = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async (constraints) => {
      const stream = await open(constraints);
      tracks.push(...stream.getTracks());
      if (held) await gate;
      return stream;
    };
    return { tracks, release };
  }, slow);
  const states = () =>
    watch.evaluate(({ tracks }) => [...new Set(tracks.map((track) => track.readyState))]);

  return {
    becomes: (state) => eventually(async () => assert.deepEqual(await states(), [state])),
    finishStarting: () => watch.evaluate(({ release }) => release()),
  };
}

export const tab = (page, name) => page.getByRole('tab', { name, exact: true });
