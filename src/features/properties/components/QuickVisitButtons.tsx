import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {PropertyTarget} from '../../../database/repositories/quickVisitRepository';
import {ActionButton} from '../../../shared/components/ui/ActionButton';
import {spacing} from '../../../theme';
import type {SuggestionActions} from '../hooks/useSuggestionActions';

interface QuickVisitButtonsProps {
  target: PropertyTarget;
  actions: SuggestionActions;
  isTargetValid?: boolean;
}

export function QuickVisitButtons({
  target,
  actions,
  isTargetValid = true,
}: QuickVisitButtonsProps): ReactElement {
  const {t} = useTranslation();
  const isDisabled = !actions.isEnabled || !isTargetValid;
  return (
    <View style={styles.buttons}>
      <View style={styles.button}>
        <ActionButton
          label={t('properties.bar.closed')}
          variant="secondary"
          isDisabled={isDisabled}
          onPress={() => actions.recordVisit({target, pendingStatus: 'CLOSED'})}
        />
      </View>
      <View style={[styles.button, styles.wrappingButton]}>
        <ActionButton
          label={t('properties.bar.noDeposits')}
          variant="secondary"
          isDisabled={isDisabled}
          onPress={() => actions.recordVisit({target, pendingStatus: 'NONE'})}
        />
      </View>
      <View style={styles.button}>
        <ActionButton
          label={t('properties.bar.visit')}
          isDisabled={isDisabled}
          onPress={() => actions.openVisitForm(target)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  button: {flexGrow: 1},
  // On a narrow screen only the two-word label can wrap without breaking a word.
  wrappingButton: {flexShrink: 1},
});
