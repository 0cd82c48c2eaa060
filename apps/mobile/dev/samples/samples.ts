import { EXTREME_WEDDING } from './extreme-wedding';
import { generateWedding } from './generate-wedding';
import { WEDDING_WITH_REPLIES, WEDDING_WITHOUT_LINKS } from './nora-and-elias';
import type { SampleWedding } from './sample-wedding';

/** The panel's samples, by button label. */
export const SAMPLES = {
  'Nora & Elias': WEDDING_WITH_REPLIES,
  'Nothing sent yet': WEDDING_WITHOUT_LINKS,
  Extremes: EXTREME_WEDDING,
  '1,500 households': generateWedding(1500),
} satisfies Record<string, SampleWedding>;
