import { css } from './css';

export const INVITATION_STYLES = css`
  .invitation {
    --archRadius: calc(min(100vw, var(--pageWidth)) / 2 - var(--pageMargin));
    position: relative;
    padding: 19% 8% 36px;
    border: 1px solid var(--border);
    border-radius: var(--archRadius) var(--archRadius) 14px 14px;
    background: var(--surface);
    text-align: center;
    text-wrap: balance;
  }
  .invitation::before {
    content: '';
    display: block;
    width: 64%;
    height: 28px;
    margin: 0 auto 14px;
    background: var(--sprig) center / contain no-repeat;
  }
  .invitation::after {
    content: '';
    position: absolute;
    inset: 7px;
    border: 1px solid var(--ornamentAccent);
    border-radius: var(--archRadius) var(--archRadius) 7px 7px;
    pointer-events: none;
  }
  .overline {
    color: var(--textAccent);
    font-size: 0.75rem;
    font-weight: 600;
    letter-spacing: 0.1em;
    text-transform: uppercase;
  }
  .invitation h1 {
    margin: 8px 0 12px;
    font-size: clamp(2.375rem, 12vw, 3.375rem);
    line-height: 1.05;
  }
  .invitation h1.long {
    font-size: clamp(1.75rem, 8.5vw, 2.375rem);
    line-height: 1.1;
  }
  .event-date::first-letter {
    text-transform: uppercase;
  }
  .venue {
    color: var(--textSecondary);
  }
  .guest-names,
  .couple-message {
    font: italic 500 1.5rem/1.2 var(--displayFont);
    font-variant-numeric: lining-nums;
  }
  .guest-names.long,
  .couple-message {
    font-size: 1.3125rem;
    line-height: 1.3;
  }
  .guest-names::before {
    content: '';
    display: block;
    width: 40px;
    margin: 16px auto 14px;
    border-top: 1px solid var(--ornamentAccent);
  }
  /* A date or a name breaks across lines only if it is wider than the card. */
  .event-date time,
  .guest-names span {
    display: inline-block;
  }
  .couple-message {
    padding: 8px 12px;
    text-align: center;
    white-space: pre-line;
  }

  .summary > div {
    display: flex;
    flex-wrap: wrap;
    justify-content: space-between;
    gap: 2px 16px;
    padding: 12px 0;
    font-size: 0.9375rem;
  }
  .summary > div + div {
    border-top: 1px solid var(--border);
  }
  .summary dt,
  .summary .muted {
    color: var(--textSecondary);
  }
  .summary .attendee-name {
    color: var(--text);
    font-weight: 600;
  }
  .summary dd {
    white-space: pre-line;
  }
  .summary .footnote {
    width: 100%;
    text-align: end;
  }
  .footnote {
    display: block;
    color: var(--textSecondary);
    font-size: 0.8125rem;
  }
`;
