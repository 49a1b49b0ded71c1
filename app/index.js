import { registerRootComponent } from 'expo';
import App from './App.js';
import StartupFault from './src/components/shell/StartupFault.js';
import { createServices } from './src/services/createServices.js';
import { keepAppOffline } from './src/services/OfflineShellService';
import { releaseServerAddress } from './src/services/ServerAddressService';
import { addressFault } from './src/utils/serverAddress.js';

const apiUrl = releaseServerAddress();
const fault = addressFault(apiUrl);
const services = fault ? null : createServices({ apiUrl });

function Wingcall() {
  return fault ? <StartupFault message={fault} /> : <App services={services} />;
}

keepAppOffline();
registerRootComponent(Wingcall);
