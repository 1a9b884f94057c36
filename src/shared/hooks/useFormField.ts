import {useContext, useImperativeHandle, useRef, type RefObject} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {TextInput, View} from 'react-native';
import {decodeMessage, translateMessage} from '../../i18n/messages';
import {RevealFieldContext} from '../components/form/FormScrollView';

interface FormField<Value> {
  value: Value;
  errorText: string | undefined;
  /** Attach to the view that a blocked save scrolls to. */
  containerRef: RefObject<View | null>;
  /** Attach to the input that a blocked save or `setFocus` focuses, if the field has one. */
  inputRef: RefObject<TextInput | null>;
  onChange(value: Value): void;
  onFocus(): void;
  onBlur(): void;
}

/** Binds one field of the surrounding FormProvider. Only its own changes render the caller. */
export function useFormField<Value = string>(name: string): FormField<Value> {
  const {t} = useTranslation();
  const {field, fieldState} = useController({name});
  const revealField = useContext(RevealFieldContext);
  const containerRef = useRef<View>(null);
  const inputRef = useRef<TextInput>(null);

  useImperativeHandle(field.ref, () => ({
    focus: () => {
      inputRef.current?.focus();
      revealField(containerRef);
    },
  }));

  const encodedError = fieldState.error?.message;
  return {
    value: field.value,
    errorText: encodedError ? translateMessage(t, decodeMessage(encodedError)) : undefined,
    containerRef,
    inputRef,
    onChange: field.onChange,
    onFocus: () => revealField(containerRef),
    onBlur: field.onBlur,
  };
}
