import { css } from './css';

export const STATUS_STYLES = css`
  .notice {
    display: flex;
    gap: 12px;
    padding: 14px 16px;
    border-radius: 16px;
    font-size: 0.9375rem;
  }
  .notice strong {
    display: block;
    padding-top: 1px;
    font-weight: 600;
    text-wrap: balance;
  }
  .notice p,
  .notice ul {
    margin-top: 2px;
    list-style: none;
  }
  .notice a {
    display: block;
    padding: 12px 0;
  }
  .notice ul {
    margin-bottom: -8px;
  }
  .notice.success {
    background: var(--confirmedBackground);
    color: var(--confirmedText);
  }
  .notice.warning {
    background: var(--awaitingBackground);
    color: var(--awaitingText);
  }
  .notice.error {
    background: var(--declinedBackground);
    color: var(--declinedText);
  }
  .notice.neutral {
    background: var(--surfaceMuted);
  }
  .notice.neutral p {
    color: var(--textSecondary);
  }

  .status {
    margin: auto 0;
    padding-bottom: 4vh;
  }
  .status-header {
    margin-bottom: 8px;
    text-align: center;
    text-wrap: balance;
  }
  .status-header h1 {
    margin: 12px 0 10px;
    font-size: 2.125rem;
    line-height: 1.1;
  }
  .wreath {
    display: grid;
    place-content: center;
    height: 156px;
    background: var(--wreath) center / contain no-repeat;
    color: var(--primary);
  }
  .wreath .icon {
    width: 38px;
    height: 38px;
    margin-top: -6px;
  }

  .privacy section {
    padding: 18px 4px;
  }
  .privacy section + section {
    border-top: 1px solid var(--border);
  }
  .privacy h2 {
    margin-bottom: 6px;
    font-size: 1.5rem;
  }
  .privacy p {
    line-height: 1.5;
  }
`;
