// Each screen is loaded when it is first opened, so a cold start runs no chart or camera code.

export const SIGNED_OUT_SCREENS = {
  SignIn: () => require('../screens/SignInScreen').SignInScreen,
  SignUp: () => require('../screens/SignUpScreen').SignUpScreen,
  ForgotPassword: () => require('../screens/ForgotPasswordScreen').ForgotPasswordScreen,
  Server: () => require('../screens/ServerScreen').ServerScreen,
};

export const SIGNED_IN_SCREENS = {
  DeviceList: () => require('../screens/DeviceListScreen').DeviceListScreen,
  AddDevice: () => require('../screens/AddDeviceScreen').AddDeviceScreen,
  MyAccount: () => require('../screens/MyAccountScreen').MyAccountScreen,
  ChangePassword: () => require('../screens/ChangePasswordScreen').ChangePasswordScreen,
  DeleteAccount: () => require('../screens/DeleteAccountScreen').DeleteAccountScreen,
};

/** These take the route param `deviceId`. */
export const DEVICE_SCREENS = {
  DeviceDetail: () => require('../screens/DeviceDetailScreen').DeviceDetailScreen,
  Graphs: () => require('../screens/GraphsScreen').GraphsScreen,
  EditDevice: () => require('../screens/EditDeviceScreen').EditDeviceScreen,
  SensorDetail: () => require('../screens/SensorDetailScreen').SensorDetailScreen,
};
