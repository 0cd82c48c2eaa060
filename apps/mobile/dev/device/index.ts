import 'expo-dev-client';
import { deviceServices } from '../../src/platform/device-services';
import { parseServerUrl } from '../../src/platform/server-url';
import { deleteTemporaryFiles } from '../../src/platform/temporary-files';
import { registerApp } from '../../src/register-app';
import { createFakePurchaseService } from '../fake-purchase-service';

deleteTemporaryFiles();
registerApp({
  ...deviceServices,
  serverUrl: parseServerUrl(process.env.EXPO_PUBLIC_SERVER_URL, ['http', 'https']),
  purchases: createFakePurchaseService(),
});
