import type { ReactElement } from 'react';
import { HouseholdLoader } from '../../../features/household/HouseholdLoader';
import { ReplyEditorScreen } from '../../../features/reply-editor/ReplyEditorScreen';

export default function ReplyEditorRoute(): ReactElement {
  return <HouseholdLoader screen={ReplyEditorScreen} />;
}
