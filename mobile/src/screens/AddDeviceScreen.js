export const AddDeviceScreen = () => null;
