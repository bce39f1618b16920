// The sheet's own input throws on blur in a browser, which moves a field into view by itself.
export { TextInput as SheetInput } from 'react-native';
