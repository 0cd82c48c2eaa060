import * as ExpoIap from 'expo-iap';
import { deviceServices } from './src/platform/device-services';
import { createPurchaseService } from './src/platform/purchase-service';
import { parseServerUrl } from './src/platform/server-url';
import { deleteTemporaryFiles } from './src/platform/temporary-files';
import { registerApp } from './src/register-app';

deleteTemporaryFiles();
registerApp({
  ...deviceServices,
  serverUrl: parseServerUrl(process.env.EXPO_PUBLIC_SERVER_URL, ['https']),
  purchases: createPurchaseService(ExpoIap),
});
