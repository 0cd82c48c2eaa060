/** @jsxRuntime automatic @jsxImportSource preact */
import type { ComponentChildren, VNode } from 'preact';
import type { IconName } from '../assets/images';
import { Icon } from './Icon';

const ICON_BY_TONE = {
  success: 'circle-check',
  neutral: 'lock',
  warning: 'circle-alert',
  error: 'circle-alert',
} satisfies Record<string, IconName>;

interface NoticeProps {
  tone: keyof typeof ICON_BY_TONE;
  heading: string;
  /** Scrolls the notice into view and has screen readers announce it when the page loads. */
  autofocus?: boolean;
  children?: ComponentChildren;
}

export function Notice({ tone, heading, autofocus, children }: NoticeProps): VNode {
  return (
    <div
      class={`notice ${tone}`}
      role={tone === 'error' ? 'alert' : 'status'}
      tabindex={-1}
      autofocus={autofocus}
    >
      <Icon name={ICON_BY_TONE[tone]} />
      <div>
        <strong>{heading}</strong>
        {children}
      </div>
    </div>
  );
}
