import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {VisitFilter} from '../../../domain/indicators/VisitFilter';
import {InlineStack} from '../../../shared/components/layout/InlineStack';
import {ActionButton} from '../../../shared/components/ui/ActionButton';
import {useSpreadsheetExport} from '../hooks/useSpreadsheetExport';
import {exportCsv, exportXlsx} from '../utils/exportVisits';

interface VisitExportButtonsProps {
  filter: VisitFilter;
}

export function VisitExportButtons({filter}: VisitExportButtonsProps): ReactElement {
  const {t} = useTranslation();
  const {runAction} = useSpreadsheetExport('visits', (context, format) =>
    format === 'csv' ? exportCsv(context, filter) : exportXlsx(context, filter),
  );
  return (
    <InlineStack style={styles.buttons}>
      <View style={styles.button}>
        <ActionButton
          variant="secondary"
          label={t('fileExport.exportCsv')}
          onPress={() => runAction('csv')}
        />
      </View>
      <View style={styles.button}>
        <ActionButton label={t('fileExport.exportXlsx')} onPress={() => runAction('xlsx')} />
      </View>
    </InlineStack>
  );
}

const styles = StyleSheet.create({
  // Each button is at least as wide as its label, so a large font wraps the row and not the label.
  buttons: {flexWrap: 'wrap'},
  button: {flexGrow: 1},
});
