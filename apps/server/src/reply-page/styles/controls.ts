import { css } from './css';

export const CONTROL_STYLES = css`
  .choice {
    display: flex;
    align-items: center;
    gap: 12px;
    cursor: pointer;
  }
  .choice input {
    display: grid;
    flex: none;
    place-content: center;
    border: 1px solid var(--inputBorder);
    appearance: none;
    cursor: inherit;
  }
  .choice input:checked {
    border-color: var(--primary);
    background: var(--primary);
  }
  [type='radio'] {
    width: 1.25rem;
    height: 1.25rem;
    border-radius: 50%;
  }
  [type='checkbox'] {
    width: 1.5rem;
    height: 1.5rem;
    border-radius: 0.4375rem;
  }
  /* The marks are borders, which forced colours mode keeps visible. */
  [type='radio']:checked::before {
    content: '';
    border: 0.25rem solid var(--onPrimary);
    border-radius: 50%;
  }
  [type='checkbox']:checked::before {
    content: '';
    width: 0.8125rem;
    height: 0.4375rem;
    border: solid var(--onPrimary);
    border-width: 0 0 2px 2px;
    transform: translateY(-20%) rotate(-45deg);
  }

  .option,
  .text-input {
    width: 100%;
    min-height: 48px;
    margin-top: 8px;
    padding: 12px 14px;
    border: 1px solid var(--inputBorder);
    border-radius: 12px;
    background: var(--surface);
  }
  .option:active {
    background: var(--surfaceMuted);
  }
  .option:has(:checked) {
    border-color: var(--primary);
    background: var(--confirmedBackground);
  }
  .option.kept-meal {
    border: 1px dashed var(--inputBorder);
    background: var(--surfaceMuted);
    color: var(--textSecondary);
  }
  .text-input {
    display: block;
    color: inherit;
    font: inherit;
  }
  .text-input:focus-visible {
    outline-offset: -1px;
  }
  textarea.text-input {
    min-height: 6rem;
    resize: vertical;
  }
  @supports (field-sizing: content) {
    textarea.text-input {
      max-height: 70vh;
      field-sizing: content;
      resize: none;
    }
  }
  .field-label {
    font-size: 0.9375rem;
    font-weight: 600;
  }
  .field-label .footnote {
    display: inline;
    font-weight: 400;
  }
  .field-error {
    margin-top: 4px;
    color: var(--declinedText);
    font-size: 0.9375rem;
    font-weight: 600;
  }
  .field-error ~ .text-input,
  .field-error ~ .option {
    border-color: var(--declinedText);
  }
  fieldset:has(> .option :checked) > .option:not(:has(:checked)) {
    border-color: var(--inputBorder);
  }

  .button {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 8px;
    width: 100%;
    min-height: 52px;
    padding: 12px 20px;
    border: 1px solid transparent;
    border-radius: 26px;
    background: var(--primary);
    color: var(--onPrimary);
    font: inherit;
    font-weight: 600;
    text-align: center;
    text-decoration: none;
    cursor: pointer;
  }
  .button.secondary {
    background: var(--surfaceMuted);
    color: var(--primary);
  }
  .button .icon {
    width: 1.25rem;
    height: 1.25rem;
  }
  .actions {
    display: grid;
    gap: 12px;
  }
  @media (hover: hover) {
    .button:hover {
      opacity: 0.92;
    }
    .option:hover {
      border-color: var(--primary);
    }
  }
  .button:active {
    opacity: 0.8;
  }
`;
