import {useFieldArray, useFormContext} from 'react-hook-form';
import type {DepositCategory} from '../../../domain/codes';
import type {Sample} from '../../../domain/records';
import {createNextSample, createSplitSamples} from '../../../domain/visits/sampleSequence';
import {listCountedCategories, readTypedCount} from '../../../domain/visits/typedFindings';
import type {VisitFormValues} from '../../../domain/visits/visitSchema';

/** A new sample is already filled in, so it must not open the keyboard. */
const NO_FOCUS = {shouldFocus: false};

/**
 * A blocked save focuses the first error in registration order. Any `rules` object registers the
 * array at once, which puts samples that are added later ahead of the treatment fields.
 */
const NO_RULES = {};

interface SampleList {
  sampleKeys: string[];
  addSample(): void;
  removeSample(sampleIndex: number): void;
  splitSample(sampleIndex: number): void;
  /** Raises the category's inspected count to at least its number of samples. */
  raiseInspectedCount(category: DepositCategory | null): void;
}

export function useSampleList(otherSamples: readonly Sample[]): SampleList {
  const {clearErrors, control, getValues, setValue} = useFormContext<VisitFormValues>();
  const {fields, append, insert, remove} = useFieldArray({
    control,
    name: 'samples',
    rules: NO_RULES,
  });

  function raiseInspectedCount(category: DepositCategory | null): void {
    if (category === null) {
      return;
    }
    const name = `deposits.${category}.inspectedCount` as const;
    const samples = getValues('samples').filter(sample => sample.depositCategory === category);
    if (readTypedCount(getValues(name)) < samples.length) {
      setValue(name, String(samples.length));
    }
  }

  function addSample(): void {
    const {deposits, samples} = getValues();
    const categories = listCountedCategories(deposits);
    const category = categories.length === 1 ? categories[0] : null;
    append(createNextSample(otherSamples, samples, category), NO_FOCUS);
    raiseInspectedCount(category);
  }

  function removeSample(sampleIndex: number): void {
    // The removed sample may be the cause of another sample's tube error.
    clearErrors('samples');
    remove(sampleIndex);
  }

  function splitSample(sampleIndex: number): void {
    const samples = getValues('samples');
    const {tubeStart, depositCategory} = samples[sampleIndex];
    const newSamples = createSplitSamples(otherSamples, samples, sampleIndex);
    setValue(`samples.${sampleIndex}.tubeEnd`, tubeStart);
    insert(sampleIndex + 1, newSamples, NO_FOCUS);
    raiseInspectedCount(depositCategory);
  }

  const sampleKeys = fields.map(field => field.id);
  return {sampleKeys, addSample, removeSample, splitSample, raiseInspectedCount};
}
