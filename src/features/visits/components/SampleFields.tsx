import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Sample} from '../../../domain/records';
import {ActionButton} from '../../../shared/components/ui/ActionButton';
import {AppText} from '../../../shared/components/ui/AppText';
import {SectionHeading} from '../../../shared/components/ui/SectionHeading';
import {colors} from '../../../theme';
import {useSampleList} from '../hooks/useSampleList';
import {SampleFieldset} from './SampleFieldset';

interface SampleFieldsProps {
  otherSamples: readonly Sample[];
  /** False while the agent is at the property, because the lab has not seen the samples yet. */
  canHaveResult: boolean;
  isDisabled: boolean;
}

export function SampleFields({
  otherSamples,
  canHaveResult,
  isDisabled,
}: SampleFieldsProps): ReactElement {
  const {t} = useTranslation();
  const {sampleKeys, addSample, removeSample, splitSample, raiseInspectedCount} =
    useSampleList(otherSamples);
  return (
    <>
      <SectionHeading
        icon="flask-outline"
        title={t('visits.samples.title')}
        trailing={
          <AppText variant="caption" color={colors.secondaryText}>
            {t('visits.samples.hint')}
          </AppText>
        }
      />
      {sampleKeys.map((sampleKey, sampleIndex) => (
        <SampleFieldset
          key={sampleKey}
          sampleIndex={sampleIndex}
          canHaveResult={canHaveResult}
          onCategoryChange={raiseInspectedCount}
          onRemove={() => removeSample(sampleIndex)}
          onSplit={() => splitSample(sampleIndex)}
        />
      ))}
      <ActionButton
        variant="secondary"
        icon="add"
        label={t('visits.samples.add')}
        isDisabled={isDisabled}
        onPress={addSample}
      />
    </>
  );
}
