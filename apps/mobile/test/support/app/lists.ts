import { screen } from '@testing-library/react-native';
import { CardList } from '../../../src/ui/layout/CardList';

const VIEWPORT_LAYOUT = { x: 0, y: 0, width: 390, height: 700 };
const ROW_LAYOUT = { ...VIEWPORT_LAYOUT, height: 69 };
const measuredViews = new WeakSet();

/** The test renderer has no layout pass. LegendList needs one to render rows and accept presses. */
export function measureLists() {
  for (const list of screen.UNSAFE_queryAllByType(CardList)) {
    for (const view of list.findAll(
      ({ type, props }) => typeof type === 'string' && props.onLayout,
    )) {
      if (measuredViews.has(view)) continue;
      measuredViews.add(view);
      const layout = view.type === 'RCTScrollView' ? VIEWPORT_LAYOUT : ROW_LAYOUT;
      view.props.onLayout({ nativeEvent: { layout } });
    }
  }
}

/** A list recycles its rows, so their order in the tree is not their order on the screen. */
export function getListItemLabels() {
  const { items } = screen.UNSAFE_getAllByType(CardList).at(-1).props;
  return items.map((item) => item.label);
}
