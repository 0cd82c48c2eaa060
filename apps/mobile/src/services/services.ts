import type { ComponentType } from 'react';
import type { Clipboard } from './clipboard';
import type { Clock } from './clock';
import type { CreateDatabaseAdapter } from './database-adapter';
import type { DatePickerProps } from './date-picker';
import type { Dialogs } from './dialogs';
import type { FilePicker } from './file-picker';
import type { Haptics } from './haptics';
import type { Printing } from './printing';
import type { PurchaseService } from './purchase-service';
import type { GetRandomBytes } from './random';
import type { SecretStore } from './secret-store';
import type { Sharing } from './sharing';

export type Fetch = (url: string, init: RequestInit) => Promise<Response>;

/** Everything that needs the device or the network. Each entry point passes its own set. */
export interface Services {
  /** The server's origin, without a trailing slash. */
  serverUrl: string;
  fetch: Fetch;
  createDatabaseAdapter: CreateDatabaseAdapter;
  secretStore: SecretStore;
  purchases: PurchaseService;
  sharing: Sharing;
  printing: Printing;
  dialogs: Dialogs;
  DatePicker: ComponentType<DatePickerProps>;
  filePicker: FilePicker;
  clipboard: Clipboard;
  haptics: Haptics;
  getRandomBytes: GetRandomBytes;
  clock: Clock;
}
