// The sheet's own input throws on blur in a browser, where the page makes room for the keyboard anyway.
export { TextInput as SheetInput } from 'react-native';
