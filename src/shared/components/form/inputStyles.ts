import {StyleSheet} from 'react-native';
import {colors, opacities, radii, sizes, spacing, tones, typography} from '../../../theme';

/** The outlined box that every input shares. */
export const inputStyles = StyleSheet.create({
  box: {
    minHeight: sizes.touchHeight + 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  // An outline thickens the border without moving the content.
  focusedBox: {
    borderColor: colors.text,
    outlineColor: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalidBox: {
    borderColor: tones.danger.solid,
    outlineColor: tones.danger.solid,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  disabledBox: {opacity: opacities.disabled},
  text: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchHeight,
    padding: 0,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
});
