import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Dialog} from '../../../shared/components/overlay/Dialog';
import {ActionButton} from '../../../shared/components/ui/ActionButton';
import {spacing} from '../../../theme';

interface CorrectionOfferDialogProps {
  workDayCount: number;
  onAnswer(isAccepted: boolean): void;
  onDismiss(): void;
}

export function CorrectionOfferDialog({
  workDayCount,
  onAnswer,
  onDismiss,
}: CorrectionOfferDialogProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Dialog
      icon="create-outline"
      tone="info"
      title={t('settings.correction.title')}
      message={t('settings.correction.message')}
      onDismiss={onDismiss}
    >
      <View style={styles.actions}>
        <ActionButton
          label={t('settings.correction.accept', {count: workDayCount})}
          onPress={() => onAnswer(true)}
        />
        <ActionButton
          label={t('settings.correction.decline')}
          variant="secondary"
          onPress={() => onAnswer(false)}
        />
        <ActionButton label={t('common.actions.cancel')} variant="text" onPress={onDismiss} />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  actions: {gap: spacing.sm},
});
