import type { ReactElement } from 'react';
import { HouseholdLoader } from '../../../features/household/HouseholdLoader';
import { EditHouseholdScreen } from '../../../features/household-editor/EditHouseholdScreen';

export default function EditHouseholdRoute(): ReactElement {
  return <HouseholdLoader screen={EditHouseholdScreen} />;
}
