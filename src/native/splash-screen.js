import { hide, preventAutoHideAsync } from 'expo-splash-screen';

// The splash screen stays until the preferences and fonts have loaded.
preventAutoHideAsync();

export const splashScreen = { hide };
