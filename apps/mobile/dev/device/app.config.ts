import 'tsx/cjs';
import { createExpoConfig } from '../../expo-config';

export default createExpoConfig({
  name: 'RSVP Dev',
  applicationId: 'app.weddingrsvp.tracker.dev',
  assetDirectory: '../../assets',
});
