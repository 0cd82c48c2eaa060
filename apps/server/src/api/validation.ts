import {
  eventSchema,
  getCalendarDate,
  getEventDateRange,
  type VersionedEvent,
} from '@rsvp/contract';
import type { z } from 'zod';
import { ApiError } from './errors';

const MAX_REPORTED_ISSUES = 5;
/** No phone's date is later than the date in this zone. */
const EASTERNMOST_ZONE = 'UTC+14';

function formatIssue({ path, message }: z.core.$ZodIssue): string {
  return `${path.join('.') || 'body'}: ${message}`;
}

/** Throws a 400 error that names the invalid fields. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const issues = result.error.issues.slice(0, MAX_REPORTED_ISSUES);
  throw new ApiError(400, 'invalid_request', issues.map(formatIssue).join('; '));
}

/** Also checks the range of both dates, which depends on `now`. */
export function parseEvent(body: unknown, now: number): VersionedEvent {
  const event = parseInput(eventSchema, body);
  const { minimumDate, maximumDate } = getEventDateRange(getCalendarDate(now, EASTERNMOST_ZONE));
  for (const field of ['date', 'replyByDate'] as const) {
    const date = event[field];
    if (date !== undefined && (date < minimumDate || date > maximumDate)) {
      const message = `${field}: must be between ${minimumDate} and ${maximumDate}, received ${date}`;
      throw new ApiError(400, 'invalid_request', message);
    }
  }
  return event;
}
