import {useEffect} from 'react';
import {useFormContext} from 'react-hook-form';
import type {VisitFormValues} from '../../../domain/visits/visitSchema';

/** Keeps a sample's final tube equal to its initial tube until the agent types another one. */
export function useTubeEndDefault(sampleIndex: number): void {
  const {getValues, setValue, subscribe} = useFormContext<VisitFormValues>();

  useEffect(() => {
    const startName = `samples.${sampleIndex}.tubeStart` as const;
    const endName = `samples.${sampleIndex}.tubeEnd` as const;
    let previousStart = getValues(startName);
    return subscribe({
      name: startName,
      exact: true,
      formState: {values: true},
      callback: ({name, type}) => {
        // Inserting or removing a sample also notifies, with another sample at this index.
        if (name !== startName || type !== 'change') {
          return;
        }
        const wasSingleTube = getValues(endName) === previousStart;
        previousStart = getValues(startName);
        if (wasSingleTube) {
          setValue(endName, previousStart);
        }
      },
    });
  }, [getValues, sampleIndex, setValue, subscribe]);
}
