/** @jsxRuntime automatic @jsxImportSource preact */
import type { VNode } from 'preact';
import type { IconName } from '../assets/images';

export function Icon({ name }: { name: IconName }): VNode {
  return <span class={`icon icon-${name}`} />;
}
