import App from '@wingcall/app/App.js';
import { createServices } from '@wingcall/app/src/services/createServices.js';
import { registerRootComponent } from 'expo';

const services = createServices({ apiUrl: process.env.EXPO_PUBLIC_API_URL });

function WingcallDev() {
  return <App services={services} />;
}

registerRootComponent(WingcallDev);
