// The app with the phone's own modules, connected to the emulators on the computer that serves it.
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { App } from '../../App';
import { createNativeServices } from '../../src/native/services';
import { connectToEmulators, getEmulatorOptions } from '../stand-ins/emulators';

const backend = JSON.parse(process.env.EXPO_PUBLIC_DEV_BACKEND);
const [host] = Constants.expoConfig.hostUri.split(':');

const services = createNativeServices({
  firebaseOptions: getEmulatorOptions(backend),
  sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
});
connectToEmulators(services.firebase, { ...backend, host });

registerRootComponent(() => <App services={services} />);
