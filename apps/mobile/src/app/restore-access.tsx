import type { ReactElement } from 'react';
import { RestoreScreen } from '../features/backup/RestoreScreen';
import { closeScreen } from '../features/navigation/navigation';

export default function RestoreAccessRoute(): ReactElement {
  return <RestoreScreen onRestored={closeScreen} />;
}
