import { z } from 'zod';
import { TOKEN_LENGTH } from './limits';
import { countCodePoints, normalizeLine, normalizeText } from './text';

// PostgreSQL returns UUIDs in lower case, so ids are compared in lower case everywhere.
export const idSchema = z.guid().toLowerCase();
export const tokenSchema = z.string().regex(new RegExp(`^[A-Za-z0-9]{${TOKEN_LENGTH}}$`));
export const calendarDateSchema = z.iso.date();
/** A version, revision or cursor. */
export const counterSchema = z.int().nonnegative();

function limitLength(schema: z.ZodString, maxLength: number): z.ZodString {
  return schema.refine((text) => countCodePoints(text) <= maxLength, {
    error: (issue) =>
      `must be at most ${maxLength} characters, received ${countCodePoints(String(issue.input))}`,
  });
}

export function createLineSchema(maxLength: number): z.ZodString {
  return limitLength(z.string().overwrite(normalizeLine), maxLength);
}

export function createMultilineSchema(maxLength: number): z.ZodString {
  return limitLength(z.string().overwrite(normalizeText), maxLength);
}

export function hasUniqueIds(items: readonly { id: string }[]): boolean {
  return new Set(items.map((item) => item.id)).size === items.length;
}
