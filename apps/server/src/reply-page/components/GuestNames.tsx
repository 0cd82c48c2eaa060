/** @jsxRuntime automatic @jsxImportSource preact */
import type { Guest } from '@rsvp/contract';
import { Fragment, type VNode } from 'preact';
import type { Language } from '../localization/language';

/** Names with a greater total length are set in a smaller size. */
const SHORT_LIST_LENGTH = 70;

/** Each name shares a `span` with its comma or conjunction, so that lines break between names. */
export function GuestNames({ language, guests }: { language: Language; guests: Guest[] }): VNode {
  const totalLength = guests.reduce((length, guest) => length + guest.name.length, 0);
  const { getConjunction } = language.texts.invitation;
  const lastIndex = guests.length - 1;
  return (
    <p class={totalLength > SHORT_LIST_LENGTH ? 'guest-names long' : 'guest-names'}>
      {guests.map(({ id, name }, index) => (
        <Fragment key={id}>
          {index > 0 && ' '}
          <span>
            {index > 0 && index === lastIndex && `${getConjunction(name)} `}
            <bdi>{name}</bdi>
            {index < lastIndex - 1 && ','}
          </span>
        </Fragment>
      ))}
    </p>
  );
}
