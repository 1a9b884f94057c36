import {useState} from 'react';
import type {UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {findNextUnreadOvitrap} from '../../../database/repositories/ovitrapListRepository';
import {
  findConflictingReading,
  saveReading,
  type ReadingInput,
} from '../../../database/repositories/ovitrapReadingRepository';
import type {Database} from '../../../database/tables';
import type {OvitrapSummary} from '../../../domain/ovitraps/ovitrapSummary';
import {
  createReadingSchema,
  toReadingFormValues,
  type ReadingFormValues,
} from '../../../domain/ovitraps/readingSchema';
import type {OvitrapReading} from '../../../domain/records';
import {formatLocalizedDate} from '../../../i18n/dateFormats';
import {useDatabaseMutation} from '../../../shared/hooks/useDatabaseMutation';
import {useDiscardGuard} from '../../../shared/hooks/useDiscardGuard';
import {useFeedback} from '../../../shared/hooks/useFeedback';
import {useLanguage} from '../../../shared/hooks/useLanguage';
import {useSchemaForm} from '../../../shared/hooks/useSchemaForm';
import {useToday} from '../../../shared/hooks/useToday';
import {CancellationError} from '../../../shared/utils/errors';
import {formatReadingResult} from '../utils/ovitrapTexts';

type SubmitMode = 'CLOSE' | 'NEXT';

export interface ReadingFormOptions {
  ovitrap: OvitrapSummary;
  /** The reading to edit. Without one, the form records a new reading. */
  reading?: OvitrapReading;
  onClose(): void;
}

interface ReadingFormState {
  form: UseFormReturn<ReadingFormValues>;
  /** Changes with each "Save and next". */
  currentOvitrap: OvitrapSummary;
  /** Confirms the previous "Save and next", since a toast would be under the bottom sheet. */
  savedMessage: string | null;
  /** The mode of the save that is running. */
  savingMode: SubmitMode | null;
  submitForm(mode: SubmitMode): Promise<void>;
  requestClose(): Promise<void>;
}

export function useReadingForm({ovitrap, reading, onClose}: ReadingFormOptions): ReadingFormState {
  const {t} = useTranslation();
  const language = useLanguage();
  const today = useToday();
  const {requestConfirmation, showToast} = useFeedback();
  const [currentOvitrap, setCurrentOvitrap] = useState(ovitrap);
  const [savedMessage, setSavedMessage] = useState<string | null>(null);
  const [submitMode, setSubmitMode] = useState<SubmitMode | null>(null);
  const form = useSchemaForm(
    createReadingSchema(today, reading?.collectedOn),
    toReadingFormValues(
      reading ?? {collectedOn: today, installedOn: null, eggCount: null, status: 'OK'},
    ),
  );
  const {isDirty} = form.formState;
  const {confirmDiscard} = useDiscardGuard(isDirty);
  const {id: ovitrapId, code} = currentOvitrap;

  async function confirmReplacement(database: Database, input: ReadingInput): Promise<boolean> {
    const conflictingReading = await findConflictingReading(database, input);
    if (!conflictingReading) {
      return false;
    }
    const isConfirmed = await requestConfirmation({
      icon: 'swap-horizontal',
      tone: 'warning',
      title: t('ovitraps.reading.replaceTitle'),
      message: t('ovitraps.reading.replaceMessage', {
        code,
        date: formatLocalizedDate(conflictingReading.collectedOn, 'numeric', language),
        result: formatReadingResult(t, conflictingReading),
      }),
      confirmLabel: t('ovitraps.reading.replace'),
    });
    if (!isConfirmed) {
      throw new CancellationError();
    }
    return true;
  }

  const saveAction = useDatabaseMutation(
    async (database, {values, mode}: {values: ReadingFormValues; mode: SubmitMode}, now) => {
      const input = {ovitrapId, readingId: reading?.id, values};
      const canReplace = await confirmReplacement(database, input);
      const nextOvitrap =
        mode === 'NEXT'
          ? await findNextUnreadOvitrap(database, currentOvitrap, values.collectedOn)
          : null;
      return {nextOvitrap, savedReading: await saveReading(database, {...input, canReplace}, now)};
    },
    {
      onSuccess: ({nextOvitrap, savedReading}, {values, mode}) => {
        const message = t('ovitraps.reading.saved', {
          code,
          result: formatReadingResult(t, savedReading),
        });
        if (nextOvitrap) {
          // The next ovitrap keeps `collectedOn` and `installedOn`.
          form.reset({...values, eggCount: '', status: 'OK'}, {keepFieldsRef: true});
          setCurrentOvitrap(nextOvitrap);
          setSavedMessage(message);
        } else {
          onClose();
          showToast({
            kind: 'success',
            message: mode === 'NEXT' ? t('ovitraps.reading.lastSaved', {code}) : message,
          });
        }
      },
    },
  );

  function submitForm(mode: SubmitMode): Promise<void> {
    setSubmitMode(mode);
    return form.handleSubmit(values => saveAction.runAction({values, mode}))();
  }

  async function requestClose(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) {
      onClose();
    }
  }

  return {
    form,
    currentOvitrap,
    savedMessage,
    savingMode: saveAction.isRunning ? submitMode : null,
    submitForm,
    requestClose,
  };
}
