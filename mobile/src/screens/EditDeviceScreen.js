export const EditDeviceScreen = () => null;
