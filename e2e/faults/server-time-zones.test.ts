import { afterAll, afterEach, describe, expect, test, vi } from 'vitest';
import { publishInvite, registerEvent } from '../../apps/server/test/support/app-client';
import { getReplyPage } from '../../apps/server/test/support/guest-client';
import { createTestClock } from '../../apps/server/test/support/test-clock';
import { startTestServer } from '../../apps/server/test/support/test-server';

/** From UTC-12 to UTC+14. The sign in an `Etc/GMT` name is inverted. */
const ZONES = [
  'Etc/GMT+12',
  'America/Los_Angeles',
  'UTC',
  'Europe/Berlin',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
];

const ORDINARY_DAYS = ZONES.flatMap((zone) =>
  ['2025-06-01T23:30', '2025-06-02T00:30'].map((localTime) => ({
    zone,
    localTime,
    date: '2025-09-13',
    expectedText: '13 September 2025',
  })),
);

/** In Santiago the day has no midnight. */
const DAYLIGHT_SAVING_DAYS = [
  { zone: 'Europe/Berlin', date: '2025-03-30', expectedText: '30 March 2025' },
  { zone: 'Europe/Berlin', date: '2025-10-26', expectedText: '26 October 2025' },
  { zone: 'America/Santiago', date: '2025-09-07', expectedText: '7 September 2025' },
].map((day) => ({ ...day, localTime: `${day.date}T00:30` }));

const clock = createTestClock('2025-06-01');
const server = await startTestServer({ clock });
afterEach(() => vi.unstubAllEnvs());
afterAll(server.close);

describe.each([...ORDINARY_DAYS, ...DAYLIGHT_SAVING_DAYS])(
  'on a server in $zone at $localTime',
  ({ zone, localTime, date, expectedText }) => {
    function registerEventInZone() {
      // Node applies a change of TZ at once.
      vi.stubEnv('TZ', zone);
      clock.setTime(localTime);
      return registerEvent(server, { date });
    }

    test(`the page shows ${expectedText}`, async () => {
      const { token } = await publishInvite(await registerEventInZone());

      expect((await getReplyPage(server, token)).html).toContain(expectedText);
    });

    test(`the app reads back ${date}`, async () => {
      const client = await registerEventInZone();

      expect((await client.getEvent()).body.event.date).toBe(date);
    });
  },
);
