import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {sizes, spacing, tones} from '../../../theme';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {AppText} from '../ui/AppText';
import {Icon} from '../ui/Icon';

interface FieldErrorProps {
  message: string;
}

export function FieldError({message}: FieldErrorProps): ReactElement {
  useAnnouncement(message);
  return (
    <View style={styles.error}>
      <Icon name="alert-circle" size={sizes.smallIcon} color={tones.danger.text} />
      <AppText
        role="alert"
        variant="captionStrong"
        color={tones.danger.text}
        style={styles.message}
      >
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  error: {flexDirection: 'row', gap: spacing.xs},
  message: {flex: 1},
});
