import App from '@wingcall/app/App.js';
import { createServices } from '@wingcall/app/src/services/createServices.js';
import { registerRootComponent } from 'expo';
import { createLocalPushReceiver } from './localPushReceiver.js';

const real = createServices({ apiUrl: process.env.EXPO_PUBLIC_API_URL });
const services = { ...real, pushGateway: createLocalPushReceiver(real) };

function WingcallDev() {
  return <App services={services} />;
}

registerRootComponent(WingcallDev);
