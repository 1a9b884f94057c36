import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Columns} from '../../../shared/components/layout/Columns';
import {AppText} from '../../../shared/components/ui/AppText';
import {CountField} from './CountField';
import {TREATMENT_COLUMN_WEIGHTS} from './ProductFields';
import {RowErrors} from './RowErrors';
import {TreatedLimitHint} from './TreatedLimitHint';

const FIELD_NAME = 'treatment.treatedDepositCount';

interface TreatedCountRowProps {
  isDisabled: boolean;
}

export function TreatedCountRow({isDisabled}: TreatedCountRowProps): ReactElement {
  const {t} = useTranslation();
  const label = t('visits.treatment.treatedDeposits');
  return (
    <>
      <Columns weights={TREATMENT_COLUMN_WEIGHTS}>
        <View style={styles.texts}>
          <AppText>{label}</AppText>
          <TreatedLimitHint />
        </View>
        <CountField name={FIELD_NAME} label={label} isDisabled={isDisabled} />
      </Columns>
      <RowErrors names={[FIELD_NAME]} />
    </>
  );
}

const styles = StyleSheet.create({
  texts: {flexGrow: 1, justifyContent: 'center'},
});
