import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createCatererSheet } from '../../apps/mobile/src/domain/print/caterer-sheet';
import { createQrCards } from '../../apps/mobile/src/domain/print/qr-cards';
import {
  ANNA,
  BEEF,
  buildAttendee,
  buildEnteredReply,
  buildEvent,
  buildGuestReply,
  buildHousehold,
  DECLINED,
} from '../../apps/mobile/test/support/records';
import { launchBrowser } from '../support/browser';
import { scanQrCode } from '../support/qr-code';

const MARKUP = `</title><img src=x> "a" & 'b' 💍 שלום`;
const LINK = 'https://rsvp.example/r/k3v9Qw7ZpL2mXc8RtY5uNb1HdG6sJf4A';
/** A4 without its margins, in CSS pixels. */
const PRINTABLE_AREA = { width: 703, height: 1032 };

let browser;

beforeAll(async () => {
  browser = await launchBrowser();
});

afterAll(() => browser.close());

async function openDocument({ html }) {
  const page = await browser.newPage({ viewport: PRINTABLE_AREA, deviceScaleFactor: 2 });
  await page.setContent(html);
  return page;
}

function openSheet(households, event = buildEvent()) {
  return openDocument(createCatererSheet(event, households, Date.parse('2025-08-01T12:00Z')));
}

function openCards(households, event = buildEvent()) {
  return openDocument(
    createQrCards(
      event,
      households.map((household) => ({ household, link: LINK })),
    ),
  );
}

describe('the caterer’s sheet', () => {
  const households = [
    buildHousehold({ guestReply: buildGuestReply({ dietary: 'No nuts', note: 'A private note' }) }),
    buildHousehold({
      label: 'By phone',
      enteredReply: buildEnteredReply({ attendees: [buildAttendee(ANNA, BEEF)] }),
    }),
    buildHousehold({ label: 'Absent', guestReply: buildGuestReply(DECLINED) }),
  ];

  test('totals the meals of confirmed households', async () => {
    const page = await openSheet(households);

    expect(await page.locator('.meal').allTextContents()).toEqual([
      'Braised beef 2',
      'Sea bass 1',
      'Risotto 0',
      'Total 3',
    ]);
  });

  test('lists each attendee with their meal', async () => {
    const page = await openSheet(households);

    expect(await page.locator('.household .line').allTextContents()).toEqual([
      'Anna Weber Braised beef',
      'Ben Weber Sea bass',
      'Anna Weber Braised beef',
    ]);
  });

  test('repeats a dietary note beside its household', async () => {
    const page = await openSheet(households);

    expect(await page.getByText('No nuts').count()).toBe(2);
  });

  test('leaves out notes to the couple', () => {
    expect(createCatererSheet(buildEvent(), households, 0).html).not.toContain('A private note');
  });

  test('shows markup in every field as text', async () => {
    const event = buildEvent({ name: MARKUP, venue: MARKUP, meals: [{ ...BEEF, label: MARKUP }] });
    const guestReply = buildGuestReply({ attendees: [buildAttendee(ANNA, BEEF)], dietary: MARKUP });
    const household = buildHousehold({
      label: MARKUP,
      guests: [{ ...ANNA, name: MARKUP }],
      guestReply,
    });

    const text = await (await openSheet([household], event)).locator('body').textContent();

    // The name, the venue and the guest appear once. The meal, the label and the diet appear twice.
    expect(text.split(MARKUP).length - 1).toBe(9);
  });
});

describe('QR cards', () => {
  test('a rendered code decodes to its link', async () => {
    const page = await openCards([buildHousehold()]);

    expect(await scanQrCode(page.locator('.card'))).toBe(LINK);
  });

  test('thirteen cards fill three pages', async () => {
    const page = await openCards(Array.from({ length: 13 }, () => buildHousehold()));

    const pdf = await page.pdf({ preferCSSPageSize: true });

    expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(3);
  });

  test('the longest names fit on a card', async () => {
    const guests = Array.from({ length: 20 }, () => ({
      ...ANNA,
      name: 'Wilhelmina '.repeat(5).trim(),
    }));
    const event = buildEvent({
      name: 'Wilhelmina '.repeat(8).slice(0, 80),
      replyByDate: '2025-09-10',
    });

    const frame = (await openCards([buildHousehold({ guests })], event)).locator('.frame');

    expect(await frame.evaluate((element) => element.scrollHeight - element.clientHeight)).toBe(0);
  });

  test('the household’s private label is not printed', () => {
    expect(
      createQrCards(buildEvent(), [{ household: buildHousehold(), link: LINK }]).html,
    ).not.toContain('The Webers');
  });

  test('markup in names is shown as text', async () => {
    const page = await openCards(
      [buildHousehold({ guests: [{ ...ANNA, name: MARKUP }] })],
      buildEvent({ name: MARKUP }),
    );

    expect(await page.locator('h2, .names').allTextContents()).toEqual([MARKUP, MARKUP]);
  });
});
