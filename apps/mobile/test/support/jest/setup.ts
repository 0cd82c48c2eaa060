import { AccessibilityInfo } from 'react-native';

beforeEach(() => {
  jest.clearAllMocks();
  // With Reduce Motion on, no animation is still running when a test asserts or ends.
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(true);
});
