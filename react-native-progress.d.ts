// The package documents this entry point and ships no types for it.
declare module 'react-native-progress/Bar' {
  export { Bar as default } from 'react-native-progress';
}
