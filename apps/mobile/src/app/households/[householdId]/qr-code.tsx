import type { ReactElement } from 'react';
import { HouseholdLoader } from '../../../features/household/HouseholdLoader';
import { QrCodeScreen } from '../../../features/household/QrCodeScreen';

export default function QrCodeRoute(): ReactElement {
  return <HouseholdLoader screen={QrCodeScreen} />;
}
