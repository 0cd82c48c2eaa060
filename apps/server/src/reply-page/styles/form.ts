import { css } from './css';

export const FORM_STYLES = css`
  fieldset {
    min-width: 0;
    border: 0;
  }
  legend {
    padding: 8px 0 4px;
  }
  legend + .hint {
    margin-bottom: 12px;
    text-wrap: balance;
  }
  /* A link to a control scrolls its label and its error into view too. */
  input,
  textarea {
    scroll-margin-top: 9rem;
  }
  form {
    scroll-margin-top: 12px;
  }
  .person {
    margin-top: 12px;
  }
  .person > .choice {
    min-height: 54px;
    padding: 12px 0;
    font-weight: 600;
  }
  .person-details {
    margin-top: -8px;
    padding-bottom: 16px;
  }
  .person-details .field {
    margin: 8px 0 16px;
  }

  form {
    counter-reset: attendees;
  }
  [name='attendee']:checked {
    counter-increment: attendees;
  }
  .attendee-count {
    display: flex;
    justify-content: space-between;
    padding: 12px 16px;
    border-radius: 14px;
    background: var(--confirmedBackground);
    color: var(--confirmedText);
    font-size: 0.9375rem;
    font-weight: 500;
  }
  .attendee-count::after {
    content: counter(attendees);
    font-weight: 700;
  }

  /* A browser without :has() drops this rule and shows every field. */
  form:not(:has(#attending:checked)) .attending-details,
  .person:not(:has([name='attendee']:checked)) .person-details,
  .plus-one:not(:has([name='attendee']:checked)) + .plus-one:not(:has([name='attendee']:checked)) {
    display: none;
  }

  @media (prefers-reduced-motion: no-preference) {
    .attending-details,
    .person-details,
    .plus-one {
      animation: reveal 0.2s ease-out;
    }
    .option,
    .button {
      transition:
        background-color 0.15s,
        opacity 0.15s;
    }
  }
  @keyframes reveal {
    from {
      opacity: 0;
    }
  }
`;
