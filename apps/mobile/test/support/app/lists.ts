import { act, screen } from '@testing-library/react-native';
import type { ReactTestInstance } from 'react-test-renderer';
import { CardList } from '../../../src/ui/layout/CardList';

const VIEWPORT_LAYOUT = { x: 0, y: 0, width: 390, height: 700 };
const ROW_LAYOUT = { ...VIEWPORT_LAYOUT, height: 69 };
const measuredViews = new WeakSet();

function measureList(list: ReactTestInstance) {
  const views = list.findAll(
    (view) => typeof view.type === 'string' && !measuredViews.has(view) && view.props.onLayout,
  );
  if (views.length === 0) return;
  act(() => {
    for (const view of views) {
      measuredViews.add(view);
      const layout = view.type === 'RCTScrollView' ? VIEWPORT_LAYOUT : ROW_LAYOUT;
      view.props.onLayout({ nativeEvent: { layout } });
    }
  });
  // Measuring the viewport mounts the rows, which need measuring too.
  measureList(list);
}

/** The test renderer has no layout pass. LegendList needs one to render rows and accept presses. */
export function measureLists() {
  screen.UNSAFE_queryAllByType(CardList).forEach(measureList);
}

/** A list recycles its rows, so their order in the tree is not their order on the screen. */
export function getListItemLabels() {
  const { items } = screen.UNSAFE_getAllByType(CardList).at(-1).props;
  return items.map((item) => item.label);
}
