import { writeFile } from 'node:fs/promises';
import { z } from 'zod';
import { seatingExportSchema } from '../apps/mobile/src/domain/seating-export';

const outputUrl = new URL('../docs/seating-export.schema.json', import.meta.url);
await writeFile(outputUrl, `${JSON.stringify(z.toJSONSchema(seatingExportSchema), null, 2)}\n`);
