const OWN_DECODER = { locateFile: (name) => `/${name}` };

/** No page can open a browser's settings, so the refusal says where they are. */
export async function openCameraSettings() {
  throw new Error('Open the site settings beside the address bar, and allow the camera');
}

/** Left alone, the decoder would fetch its WebAssembly from a CDN. The web build has a copy. */
export async function loadQrDecoder() {
  const { setZXingModuleOverrides } = await import('barcode-detector');
  setZXingModuleOverrides(OWN_DECODER);
}
