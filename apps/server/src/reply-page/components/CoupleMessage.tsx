/** @jsxRuntime automatic @jsxImportSource preact */
import type { EventDetails } from '@rsvp/contract';
import type { VNode } from 'preact';

export function CoupleMessage({ event }: { event: EventDetails }): VNode | null {
  if (!event.replyPageMessage) return null;
  return (
    <p class="couple-message" dir="auto">
      {event.replyPageMessage}
    </p>
  );
}
