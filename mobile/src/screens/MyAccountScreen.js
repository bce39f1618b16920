export const MyAccountScreen = () => null;
