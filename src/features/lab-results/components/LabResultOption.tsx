import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '../../../shared/components/ui/AppText';
import {Icon, type IconName} from '../../../shared/components/ui/Icon';
import {Touchable} from '../../../shared/components/ui/Touchable';
import {colors, radii, sizes, spacing, tones, type Tone} from '../../../theme';

interface LabResultOptionProps {
  label: string;
  /** The icon and the tone show while the option is selected. */
  icon: IconName;
  tone: Tone;
  isSelected: boolean;
  onPress(): void;
}

export function LabResultOption({
  label,
  icon,
  tone,
  isSelected,
  onPress,
}: LabResultOptionProps): ReactElement {
  const {text, tint} = tones[tone];
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.option,
        isSelected && [styles.selectedOption, {backgroundColor: tint, borderColor: text}],
      ]}
    >
      {isSelected && <Icon name={icon} size={sizes.smallIcon} color={text} />}
      <AppText
        variant="bodyStrong"
        color={isSelected ? text : colors.text}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: sizes.touchHeight,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  selectedOption: {borderWidth: 2},
  label: {flexShrink: 1},
});
