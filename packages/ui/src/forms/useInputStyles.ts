import { MIN_TOUCH_SIZE, radii, spacing, typography } from '../theme/tokens';
import { createStylesHook } from '../theme/useAppTheme';

/** The outlined box that text inputs and picker buttons share. */
export const useInputStyles = createStylesHook((palette) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE + 2,
    borderWidth: 1,
    borderRadius: radii.control,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
  focusedBox: { borderColor: palette.primary, boxShadow: `0 0 0 3px ${palette.ripple}` },
  invalidBox: { borderColor: palette.missed },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: palette.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: {
    minHeight: 120,
    // Fits between the header and the footer of a 640-point phone whose keyboard is open.
    maxHeight: 160,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
  leadingIcon: { marginLeft: 14, marginRight: -6 },
  pickerBox: { gap: spacing.xs, paddingHorizontal: 14, paddingVertical: spacing.xs },
  pickerText: { flex: 1 },
}));
