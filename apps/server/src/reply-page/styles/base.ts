import { css } from './css';

export const BASE_STYLES = css`
  *,
  ::before,
  ::after {
    box-sizing: border-box;
    margin: 0;
    padding: 0;
  }
  html {
    -webkit-text-size-adjust: 100%;
    -webkit-tap-highlight-color: transparent;
  }
  body {
    display: flex;
    flex-direction: column;
    max-width: var(--pageWidth);
    min-height: 100vh;
    min-height: 100svh;
    margin: 0 auto;
    padding: var(--pageMargin);
    background: var(--background);
    color: var(--text);
    font: 1rem/1.4 var(--textFont);
    /* Scripts that have no italic, such as Arabic and Chinese, stay upright. */
    font-synthesis: weight;
    overflow-wrap: anywhere;
  }
  @media (min-width: 48rem) {
    body {
      padding-top: 56px;
    }
  }
  main {
    flex: 1;
  }
  main,
  .stack {
    display: flex;
    flex-direction: column;
    gap: 16px;
  }
  h1,
  h2 {
    font: 600 1.75rem/1.15 var(--displayFont);
    font-variant-numeric: lining-nums;
    text-wrap: balance;
  }
  a {
    color: inherit;
    text-underline-offset: 0.15em;
  }
  :focus-visible {
    outline: 2px solid var(--primary);
    outline-offset: 2px;
  }
  /* These receive focus only so that screen readers announce them. */
  [tabindex='-1']:focus {
    outline: 0;
  }
  .hint {
    color: var(--textSecondary);
    font-size: 0.9375rem;
  }
  .card {
    padding: 0 16px;
    border: 1px solid var(--border);
    border-radius: 20px;
    background: var(--surface);
  }
  .icon {
    flex: none;
    width: 1.5rem;
    height: 1.5rem;
    background: currentColor;
    -webkit-mask: var(--icon) center / contain no-repeat;
    mask: var(--icon) center / contain no-repeat;
  }
  footer {
    margin-top: 24px;
    color: var(--textSecondary);
    font-size: 0.8125rem;
    text-align: center;
  }
  footer a {
    display: inline-block;
    padding: 13px 6px;
  }
  footer p a {
    margin: -13px 0;
    padding-inline: 0;
  }
  footer a:hover,
  footer a:active {
    color: var(--text);
  }
  footer nav {
    margin-top: 13px;
    border-top: 1px solid var(--border);
    text-wrap: balance;
  }
  @media (max-width: 23rem) {
    footer nav a {
      padding-inline: 3px;
      font-size: 0.75rem;
    }
  }
`;
