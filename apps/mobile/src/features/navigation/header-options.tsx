import type { NativeStackHeaderItem, NativeStackNavigationOptions } from 'expo-router';
import type { ReactElement } from 'react';
import { IconButton } from '../../ui/IconButton';
import { ChevronLeftIcon, XIcon } from '../../ui/icons';
import { closeScreen } from './navigation';

// iOS 26 draws a glass capsule behind `headerLeft` and `headerRight`. Header items take
// precedence there and can hide it. Android reads only `headerLeft` and `headerRight`.
function createHeaderItems(element: ReactElement): NativeStackHeaderItem[] {
  return [{ type: 'custom', element, hidesSharedBackground: true }];
}

function createLeftButtonOptions(button: ReactElement): NativeStackNavigationOptions {
  return { headerLeft: () => button, unstable_headerLeftItems: () => createHeaderItems(button) };
}

export function createRightButtonOptions(button: ReactElement): NativeStackNavigationOptions {
  return { headerRight: () => button, unstable_headerRightItems: () => createHeaderItems(button) };
}

export const BACK_BUTTON_OPTIONS = createLeftButtonOptions(
  <IconButton icon={ChevronLeftIcon} accessibilityLabel="Back" onPress={closeScreen} />,
);

const CLOSE_BUTTON_OPTIONS = createLeftButtonOptions(
  <IconButton icon={XIcon} accessibilityLabel="Close" onPress={closeScreen} />,
);

export function createModalOptions(title: string): NativeStackNavigationOptions {
  return { ...CLOSE_BUTTON_OPTIONS, presentation: 'modal', title };
}
