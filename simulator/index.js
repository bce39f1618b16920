export { startCable } from './cable.js';
export { createFirmware } from './firmware.js';
export { LOAD_NAMES } from './loads.js';
export { pastReadings } from './pastReadings.js';
