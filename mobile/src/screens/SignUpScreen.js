export const SignUpScreen = () => null;
