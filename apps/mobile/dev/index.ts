import '@expo/metro-runtime';
import { registerApp } from '../src/register-app';
import { createBrowserServices } from './browser/browser-services';
import { defineColorVariables } from './browser/color-variables';
import { subscribeToPanelCommands } from './browser/panel-commands';
import './browser/switch.css';
import { PreviewFrame } from './panel/PreviewFrame';

const services = createBrowserServices();

defineColorVariables();
subscribeToPanelCommands({
  restartApp: () => window.location.replace('/'),
  approvePurchase: services.purchases.approvePurchase,
});
registerApp(services, PreviewFrame);
