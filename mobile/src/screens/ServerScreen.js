export const ServerScreen = () => null;
