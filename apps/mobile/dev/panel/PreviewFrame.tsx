import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { Panel } from './Panel';
import './panel.css';

const MIN_PANEL_WINDOW_WIDTH = 800;

/**
 * Fills a narrow window with the app. A wide window shows the panel beside a narrow iframe of the
 * same address, in which modals and window dimensions are a phone's. `?panel` omits the app.
 */
export function PreviewFrame({ children }: PropsWithChildren): ReactNode {
  // Decided once: a change would restart the app and discard its screen state.
  const [isNarrow] = useState(window.innerWidth < MIN_PANEL_WINDOW_WIDTH);
  const isPanelOnly = window.location.search === '?panel';

  if (isNarrow && !isPanelOnly) return children;
  return (
    <main className="preview">
      {!isPanelOnly && <iframe className="phone" title="App" src={window.location.href} />}
      <Panel />
    </main>
  );
}
