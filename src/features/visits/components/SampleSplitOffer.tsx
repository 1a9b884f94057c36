import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {getSplitCount} from '../../../domain/visits/sampleSequence';
import type {SampleFormValues} from '../../../domain/visits/visitSchema';
import {Banner} from '../../../shared/components/ui/Banner';

interface SampleSplitOfferProps {
  sampleIndex: number;
  onSplit(): void;
}

export function SampleSplitOffer({
  sampleIndex,
  onSplit,
}: SampleSplitOfferProps): ReactElement | null {
  const {t} = useTranslation();
  // Undefined between the removal of the sample and the unmount of this component.
  const sample: SampleFormValues | undefined = useWatch({name: `samples.${sampleIndex}`});
  const sampleCount = sample && getSplitCount(sample);
  if (!sampleCount) {
    return null;
  }
  return (
    <Banner
      icon="git-branch-outline"
      tone="lab"
      message={t('visits.samples.split', {sampleCount})}
      onPress={onSplit}
    />
  );
}
