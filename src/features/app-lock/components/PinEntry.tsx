import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../shared/components/ui/AppText';
import {TonePill} from '../../../shared/components/ui/TonePill';
import {useAnnouncement} from '../../../shared/hooks/useAnnouncement';
import {colors, sizes, spacing} from '../../../theme';
import {PinDots} from './PinDots';
import {PinKeypad} from './PinKeypad';

interface PinEntryProps {
  prompt: string;
  hint?: string;
  /** Shown until the user starts another PIN. */
  errorText?: string;
  isDisabled?: boolean;
  isBusy: boolean;
  onSubmit(pin: string): void;
}

export function PinEntry({
  prompt,
  hint,
  errorText,
  isDisabled = false,
  isBusy,
  onSubmit,
}: PinEntryProps): ReactElement {
  const [pin, setPin] = useState('');
  const visibleErrorText = pin === '' && !isBusy ? errorText : undefined;
  useAnnouncement(visibleErrorText ?? prompt);

  function submitPin(): void {
    setPin('');
    onSubmit(pin);
  }

  return (
    <View style={styles.entry}>
      <View style={styles.status}>
        <AppText variant="title" role="heading" style={styles.text}>
          {prompt}
        </AppText>
        <PinDots digitCount={pin.length} />
        <View style={styles.messages}>
          {visibleErrorText !== undefined && (
            <View accessible role="alert">
              <TonePill icon="alert-circle" tone="danger" label={visibleErrorText} />
            </View>
          )}
          {hint !== undefined && (
            <AppText variant="detail" color={colors.secondaryText} style={styles.text}>
              {hint}
            </AppText>
          )}
        </View>
      </View>
      <PinKeypad
        pin={pin}
        isDisabled={isDisabled}
        isBusy={isBusy}
        onChange={setPin}
        onSubmit={submitPin}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  entry: {flexGrow: 1, gap: spacing.sm, padding: spacing.lg},
  status: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg},
  // Reserves the space, so that a message does not move the dots.
  messages: {minHeight: sizes.button, maxWidth: '100%', alignItems: 'center', gap: spacing.xs},
  text: {textAlign: 'center'},
});
