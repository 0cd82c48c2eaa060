import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';

/** Renders outside the app's tree, as system UI does, and resolves with the argument of `close`. */
export async function renderUntilClosed<Result>(
  renderElement: (close: (result: Result) => void) => ReactElement,
): Promise<Result> {
  const root = createRoot(document.createElement('div'));
  const result = await new Promise<Result>((resolve) => root.render(renderElement(resolve)));
  root.unmount();
  return result;
}
