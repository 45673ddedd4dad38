import { Platform } from 'react-native';

// iOS's decimal pad has no minus key. Android's numeric pad has one, and Android
// shows its text keyboard for 'numbers-and-punctuation'.
export const KEYBOARD_TYPES = {
  money: 'decimal-pad',
  signedMoney: Platform.select({
    ios: 'numbers-and-punctuation',
    default: 'numeric',
  }),
  percent: 'decimal-pad',
  abn: 'number-pad',
  date: 'numbers-and-punctuation',
  year: 'numbers-and-punctuation',
  text: 'default',
};
