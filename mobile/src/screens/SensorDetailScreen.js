export const SensorDetailScreen = () => null;
