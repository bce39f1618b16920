export const GraphsScreen = () => null;
