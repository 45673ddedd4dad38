import { registerRootComponent } from 'expo';
import { App } from './App';
import { readConfig } from './src/config';
import { createNativeServices } from './src/native/services';

const services = createNativeServices(readConfig());

registerRootComponent(() => <App services={services} />);
