/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { formatCalendarDate, LIGHT_COLORS as COLORS, type Guest } from '@rsvp/contract';
import type { VNode } from 'preact';
import type { PrintDocument } from '../../services/printing';
import type { WeddingEvent } from '../event';
import type { HouseholdLink } from '../household-link';
import { createQrCode } from '../qr-code';
import { formatList } from '../text-format';
import { PrintedSprig, renderDocument } from './render-document';

const CARDS_PER_PAGE = 6;
/** More characters than this do not fit on a card. */
const MAX_NAMES_LENGTH = 130;

const STYLESHEET = `
  .page { display: flex; flex-wrap: wrap; break-inside: avoid; }
  .page + .page { break-before: page; }
  .card {
    width: 50%;
    height: 84mm;
    padding: 3mm;
    outline: 0.25pt dashed ${COLORS.inputBorder};
    outline-offset: -0.25pt;
    break-inside: avoid;
  }
  .frame {
    height: 100%;
    padding: 3mm 4mm;
    display: flex;
    flex-direction: column;
    align-items: center;
    justify-content: space-evenly;
    border: 0.5pt solid ${COLORS.ornamentAccent};
    border-radius: 2mm;
    text-align: center;
  }
  h2 { font-size: 18pt; }
  h2.long { font-size: 11pt; }
  .names { font-size: 12pt; font-style: italic; }
  .names.long { font-size: 9pt; }
  .code { width: 34mm; height: 34mm; flex: none; }
  .link { font-size: 6pt; }
`;

/** The household's label is private to the couple, so a card names the guests. */
function formatCardNames(guests: readonly Guest[]): string {
  const names = guests.map((guest) => guest.name);
  while (names.length > 1 && formatList(names).length > MAX_NAMES_LENGTH) names.pop();
  const omittedCount = guests.length - names.length;
  return formatList(omittedCount === 0 ? names : [...names, `${omittedCount} more`]);
}

function QrCard({ event, household, link }: HouseholdLink & { event: WeddingEvent }): VNode {
  const { viewBox, path } = createQrCode(link);
  const names = formatCardNames(household.guests);
  const deadline = event.replyByDate && ` by ${formatCalendarDate(event.replyByDate)}`;
  return (
    <div class="card">
      <div class="frame">
        <PrintedSprig />
        <h2 dir="auto" class={event.name.length > 24 ? 'long' : undefined}>
          {event.name}
        </h2>
        <p dir="auto" class={names.length > 40 ? 'serif names long' : 'serif names'}>
          {names}
        </p>
        <svg class="code" viewBox={viewBox} shape-rendering="crispEdges">
          <path d={path} />
        </svg>
        <p class="eyebrow">Scan to reply{deadline}</p>
        <p class="link secondary">{link}</p>
      </div>
    </div>
  );
}

export function createQrCards(event: WeddingEvent, links: readonly HouseholdLink[]): PrintDocument {
  const pages = Array.from({ length: Math.ceil(links.length / CARDS_PER_PAGE) }, (_, pageIndex) => (
    <div key={pageIndex} class="page">
      {links.slice(pageIndex * CARDS_PER_PAGE, (pageIndex + 1) * CARDS_PER_PAGE).map((entry) => (
        <QrCard key={entry.link} event={event} {...entry} />
      ))}
    </div>
  ));
  return {
    fileName: 'qr-cards.pdf',
    html: renderDocument(`QR cards: ${event.name}`, STYLESHEET, pages),
  };
}
