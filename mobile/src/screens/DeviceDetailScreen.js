export const DeviceDetailScreen = () => null;
