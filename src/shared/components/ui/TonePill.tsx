import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {radii, sizes, spacing, tones, type Tone} from '../../../theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

interface TonePillProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function TonePill({label, tone, icon}: TonePillProps): ReactElement {
  const {text, tint} = tones[tone];
  return (
    <View style={styles.bounds}>
      <View style={[styles.pill, {backgroundColor: tint}]}>
        {icon && <Icon name={icon} size={sizes.smallIcon} color={text} />}
        <AppText variant="captionStrong" color={text} style={styles.label}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the pill as wide as its text in a column, without overriding alignment in a row.
  bounds: {flexDirection: 'row', maxWidth: '100%'},
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm + spacing.xxs,
    paddingVertical: spacing.xs,
    borderRadius: radii.overlay,
  },
  label: {flexShrink: 1},
});
