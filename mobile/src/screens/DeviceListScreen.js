export const DeviceListScreen = () => null;
