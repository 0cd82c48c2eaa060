/** Marks a template literal as CSS for Prettier and editors. */
export const css = String.raw;
