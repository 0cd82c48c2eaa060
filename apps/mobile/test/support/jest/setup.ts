import { AccessibilityInfo } from 'react-native';

beforeEach(() => {
  jest.clearAllMocks();
  // With Reduce Motion on, no animation is still running when a test asserts or ends.
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(true);
});

// A phone has no Buffer. If @exodus/bytes finds one while it loads, it assumes Node's TextDecoder,
// which jest-expo has replaced with the phone's.
const nodeBuffer = globalThis.Buffer;
globalThis.Buffer = undefined;
jest.requireActual('@exodus/bytes/utf16.js');
globalThis.Buffer = nodeBuffer;
