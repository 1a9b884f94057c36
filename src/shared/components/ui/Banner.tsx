import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {radii, sizes, spacing, tones, type Tone} from '../../../theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface BannerProps {
  message: string;
  icon: IconName;
  tone: Tone;
  onPress?(): void;
}

export function Banner({message, icon, tone, onPress}: BannerProps): ReactElement {
  const {text, tint} = tones[tone];
  const content = (
    <View style={[styles.banner, {backgroundColor: tint}]}>
      <Icon name={icon} color={text} />
      <AppText variant="label" color={text} style={styles.message}>
        {message}
      </AppText>
      {onPress && <Icon name="chevron-forward" color={text} />}
    </View>
  );
  return onPress ? (
    <Touchable aria-label={message} onPress={() => onPress()}>
      {content}
    </Touchable>
  ) : (
    content
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.button,
  },
  message: {flex: 1},
});
