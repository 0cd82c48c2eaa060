import { CONTROL_HEIGHT, createStylesHook, RADIUS, SPACING } from '../theme';

/** The box that text inputs, the date field and radio options share. */
export const useInputStyles = createStylesHook((colors) => ({
  box: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: RADIUS.input,
    backgroundColor: colors.surface,
  },
  padded: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  // A shadow thickens the border without moving the content.
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.declinedText, boxShadow: `0 0 0 1px ${colors.declinedText}` },
  value: { flex: 1 },
}));
