import { Platform } from 'react-native';

// In a region that writes 1,5 the decimal pad has a comma and no full stop.
const hasDecimalPoint = (1.5).toLocaleString().includes('.');
const decimalType = hasDecimalPoint ? 'decimal-pad' : 'numbers-and-punctuation';

// iOS's decimal pad has no minus key. Android's numeric pad has one, and Android
// shows its text keyboard for 'numbers-and-punctuation'.
export const KEYBOARD_TYPES = {
  money: decimalType,
  signedMoney: Platform.select({
    ios: 'numbers-and-punctuation',
    default: 'numeric',
  }),
  percent: decimalType,
  abn: 'number-pad',
  date: 'numbers-and-punctuation',
  year: 'numbers-and-punctuation',
  text: 'default',
};
