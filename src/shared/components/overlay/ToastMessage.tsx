import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing, tones} from '../../../theme';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import type {VisibleToast} from '../../stores/toastStore';
import {InlineStack} from '../layout/InlineStack';
import {AppText} from '../ui/AppText';
import {Icon} from '../ui/Icon';
import {IconButton} from '../ui/IconButton';
import {Touchable} from '../ui/Touchable';

const TOAST_DURATION_MS = 6_000;

interface ToastMessageProps {
  toast: VisibleToast;
  onDismiss(id: number): void;
}

export function ToastMessage({toast, onDismiss}: ToastMessageProps): ReactElement {
  const {t} = useTranslation();
  const {id, kind, message, action} = toast;

  useAnnouncement(message);
  useEffect(() => {
    const timer = setTimeout(() => onDismiss(id), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [id, onDismiss]);

  function runToastAction(): void {
    onDismiss(id);
    action?.onPress();
  }

  return (
    <InlineStack style={styles.toast}>
      <Icon name={kind === 'success' ? 'checkmark-circle' : 'warning'} color={tones[kind].tint} />
      <AppText
        role="alert"
        variant="label"
        color={colors.inverseText}
        numberOfLines={3}
        style={styles.message}
      >
        {message}
      </AppText>
      {action ? (
        <Touchable onPress={runToastAction} style={styles.action}>
          <AppText variant="bodyStrong" color={colors.inverseText}>
            {action.label}
          </AppText>
        </Touchable>
      ) : (
        <IconButton
          icon="close"
          label={t('common.actions.dismiss')}
          color={colors.inverseText}
          onPress={() => onDismiss(id)}
        />
      )}
    </InlineStack>
  );
}

const styles = StyleSheet.create({
  toast: {
    paddingLeft: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.inverseSurface,
  },
  message: {flex: 1, paddingVertical: spacing.sm},
  action: {minHeight: sizes.touchHeight, justifyContent: 'center', paddingHorizontal: spacing.md},
});
