import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {listBulletinKinds} from '../../../domain/bulletins/bulletinState';
import type {BulletinKind} from '../../../domain/codes';
import type {WorkDay} from '../../../domain/records';
import {ActionButton} from '../../../shared/components/ui/ActionButton';
import {spacing} from '../../../theme';
import type {PdfGeneration} from '../hooks/usePdfGeneration';

interface GenerateButtonsProps {
  workDay: WorkDay;
  pdfGeneration: PdfGeneration;
  /** The bulletin whose button is the screen's main action. */
  primaryKind?: BulletinKind;
}

export function GenerateButtons({
  workDay,
  pdfGeneration: {generatePdf, activeRequest},
  primaryKind,
}: GenerateButtonsProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={styles.buttons}>
      {listBulletinKinds(workDay.activity).map(kind => {
        const isBusy = activeRequest?.kind === kind && activeRequest.workDayId === workDay.id;
        return (
          <ActionButton
            key={kind}
            label={t('bulletins.generate', {kind: t(`bulletins.kinds.${kind}`)})}
            icon="document-text-outline"
            variant={kind === primaryKind ? 'primary' : 'secondary'}
            isBusy={isBusy}
            isDisabled={activeRequest !== null && !isBusy}
            onPress={() => generatePdf({kind, workDayId: workDay.id})}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {gap: spacing.sm},
});
