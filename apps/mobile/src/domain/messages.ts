import { formatCalendarDate } from '@rsvp/contract';
import type { WeddingEvent } from './event';

export type MessageKind = 'invitation' | 'reminder';

export const MAX_TEMPLATE_LENGTH = 1000;
export const PLACEHOLDERS = ['{names}', '{event}', '{date}', '{deadline}', '{link}'] as const;
type Placeholder = (typeof PLACEHOLDERS)[number];

/** Literal text, or the value of a placeholder. */
export interface MessageSegment {
  text: string;
  placeholder: Placeholder | undefined;
}

export interface MessageRecipient {
  names: string;
  link: string;
}

export const DEFAULT_TEMPLATES: Record<MessageKind, string> = {
  invitation:
    'Dear {names}, we’re getting married on {date} and would love you to be there! Please let us know if you can come: {link}',
  reminder:
    'Hi {names}! We’d love to know if you can join us on {date}. You can reply here: {link}',
};

export function getTemplate(event: WeddingEvent, kind: MessageKind): string {
  return event[`${kind}Template`] ?? DEFAULT_TEMPLATES[kind];
}

/** Adds the link and a reminder's reply-by date where `template` lacks them. */
function completeTemplate(template: string, kind: MessageKind, event: WeddingEvent): string {
  // Text that touches the link would become part of its address.
  const lines = [
    template.replace(/(\S)(\{link\})/gi, '$1 $2').replace(/(\{link\})(\S)/gi, '$1 $2'),
  ];
  if (!/\{link\}/i.test(template)) lines.push('{link}');
  if (kind === 'reminder' && event.replyByDate !== undefined && !/\{deadline\}/i.test(template)) {
    lines.push('Please reply {deadline}.');
  }
  return lines.join('\n').trim();
}

export function getMessageSegments(
  template: string,
  kind: MessageKind,
  event: WeddingEvent,
  recipient: MessageRecipient,
): MessageSegment[] {
  const values: Record<Placeholder, string> = {
    '{names}': recipient.names,
    '{event}': event.name,
    '{date}': formatCalendarDate(event.date),
    '{deadline}':
      event.replyByDate === undefined
        ? 'as soon as you can'
        : `by ${formatCalendarDate(event.replyByDate, 'dayMonth')}`,
    '{link}': recipient.link,
  };
  return completeTemplate(template, kind, event)
    .split(/(\{[a-z]+\})/i)
    .map((part) => {
      const placeholder = PLACEHOLDERS.find((candidate) => candidate === part.toLowerCase());
      return { text: placeholder === undefined ? part : values[placeholder], placeholder };
    });
}

export function createMessage(
  kind: MessageKind,
  event: WeddingEvent,
  recipient: MessageRecipient,
): string {
  const segments = getMessageSegments(getTemplate(event, kind), kind, event, recipient);
  return segments.map((segment) => segment.text).join('');
}
