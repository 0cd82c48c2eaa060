/** @jsxRuntime automatic @jsxImportSource preact */
import type { VNode } from 'preact';
import type { IconName } from '../assets/images';
import { Icon } from './Icon';

interface StatusHeaderProps {
  icon: IconName;
  heading: string;
  hint: string;
}

export function StatusHeader({ icon, heading, hint }: StatusHeaderProps): VNode {
  return (
    <header class="status-header">
      <div class="wreath">
        <Icon name={icon} />
      </div>
      <h1>{heading}</h1>
      <p class="hint" dir="auto">
        {hint}
      </p>
    </header>
  );
}
