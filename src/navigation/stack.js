import { createNativeStackNavigator } from '@react-navigation/native-stack';

export const Stack = createNativeStackNavigator();

// Each screen draws its own ScreenHeader.
export const SCREEN_OPTIONS = { headerShown: false };

// A form rises like a modal but stays a card: on iOS a native modal would be
// drawn above sheets, toasts and the app lock.
export const FORM_OPTIONS = {
  animation: 'slide_from_bottom',
  gestureEnabled: false,
};
