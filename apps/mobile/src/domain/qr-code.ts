import { encode } from 'uqr';

/** An SVG drawing: fill `path` in black on a white `viewBox`, in both colour schemes. */
export interface QrCode {
  viewBox: string;
  path: string;
}

/** The blank margin that the QR standard requires, in modules. */
const QUIET_ZONE = 4;
/** Scoring all eight masks takes most of the encoding time, and any suits a random token. */
const MASK_PATTERN = 2;

export function createQrCode(link: string): QrCode {
  const { size, data: rows } = encode(link, {
    ecc: 'M',
    border: QUIET_ZONE,
    maskPattern: MASK_PATTERN,
  });
  let path = '';
  // One rectangle for each horizontal run of dark modules. The quiet zone ends every run.
  rows.forEach((row, y) => {
    row.forEach((isDark, x) => {
      if (isDark && !row[x - 1]) path += `M${x} ${y}v1`;
      if (!isDark && row[x - 1]) path += `H${x}v-1z`;
    });
  });
  return { viewBox: `0 0 ${size} ${size}`, path };
}
