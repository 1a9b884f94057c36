import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {DepositCategory} from '../../../domain/codes';
import {TextField} from '../../../shared/components/form/TextField';
import {Columns} from '../../../shared/components/layout/Columns';
import {IconButton} from '../../../shared/components/ui/IconButton';
import {colors, radii, spacing} from '../../../theme';
import {useTubeEndDefault} from '../hooks/useTubeEndDefault';
import {RowErrors} from './RowErrors';
import {SampleCategoryField} from './SampleCategoryField';
import {SampleResultField} from './SampleResultField';
import {SampleSplitOffer} from './SampleSplitOffer';

const NUMBER_FIELDS = ['sampleNumber', 'tubeStart', 'tubeEnd'] as const;

interface SampleFieldsetProps {
  sampleIndex: number;
  canHaveResult: boolean;
  onCategoryChange(category: DepositCategory | null): void;
  onRemove(): void;
  onSplit(): void;
}

export function SampleFieldset({
  sampleIndex,
  canHaveResult,
  onCategoryChange,
  onRemove,
  onSplit,
}: SampleFieldsetProps): ReactElement {
  const {t} = useTranslation();
  useTubeEndDefault(sampleIndex);
  const names = NUMBER_FIELDS.map(fieldName => `samples.${sampleIndex}.${fieldName}`);
  return (
    <View style={styles.fieldset}>
      <Columns>
        {NUMBER_FIELDS.map((fieldName, index) => (
          <View key={fieldName} style={styles.numberField}>
            <TextField
              name={names[index]}
              label={t(`visits.samples.${fieldName}`)}
              inputMode={fieldName === 'sampleNumber' ? 'text' : 'numeric'}
              autoCapitalize="characters"
              selectTextOnFocus
              isErrorTextHidden
            />
          </View>
        ))}
      </Columns>
      <RowErrors names={names} />
      <SampleSplitOffer sampleIndex={sampleIndex} onSplit={onSplit} />
      <View style={styles.categoryRow}>
        <View style={styles.category}>
          <SampleCategoryField sampleIndex={sampleIndex} onChange={onCategoryChange} />
        </View>
        <IconButton icon="trash-outline" label={t('visits.samples.remove')} onPress={onRemove} />
      </View>
      {canHaveResult && <SampleResultField sampleIndex={sampleIndex} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fieldset: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  // Keeps the inputs on one line when a large font wraps a label.
  numberField: {flexGrow: 1, justifyContent: 'flex-end'},
  categoryRow: {flexDirection: 'row', alignItems: 'flex-end', marginRight: -spacing.sm},
  category: {flex: 1},
});
