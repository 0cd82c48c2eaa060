import { DARK_COLORS, LIGHT_COLORS, type ColorName } from '@rsvp/contract';

/** Defines each colour token as a CSS variable of the same name, for the preview's stylesheets. */
export function defineColorVariables(): void {
  const { style } = document.documentElement;
  style.colorScheme = 'light dark';
  for (const name of Object.keys(LIGHT_COLORS) as ColorName[]) {
    style.setProperty(`--${name}`, `light-dark(${LIGHT_COLORS[name]}, ${DARK_COLORS[name]})`);
  }
}
