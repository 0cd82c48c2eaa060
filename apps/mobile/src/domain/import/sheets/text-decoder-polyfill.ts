import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

// ensure-string uses the global TextDecoder. The one on Hermes decodes UTF-8 only, and the one in
// Node 20 decodes bytes 0x80 to 0x9F of Windows-1252 incorrectly.
Object.assign(globalThis, { TextDecoder });
