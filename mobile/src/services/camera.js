export { openSettings as openCameraSettings } from 'expo-linking';

/** A phone's QR decoder is part of the app. */
export async function loadQrDecoder() {}
