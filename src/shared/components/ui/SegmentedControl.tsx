import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radii, sizes, spacing, tones} from '../../../theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import type {SingleChoiceProps} from './Option';
import {Touchable} from './Touchable';

const HIT_SLOP = {top: spacing.xs, bottom: spacing.xs};

/** An option's icon and tone show while it is selected. */
export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        const selectedColor = option.tone ? tones[option.tone].text : colors.text;
        const color = isSelected ? selectedColor : colors.secondaryText;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            hitSlop={HIT_SLOP}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            {isSelected && option.icon && (
              <Icon name={option.icon} size={sizes.smallIcon} color={color} />
            )}
            <AppText
              variant="label"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              style={styles.label}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.divider,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.chip,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
  },
  selectedSegment: {backgroundColor: colors.surface},
  label: {flexShrink: 1},
});
