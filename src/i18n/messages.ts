import type {ParseKeys, TFunction} from 'i18next';

export type TranslationKey = ParseKeys;

/** Text for the user that is translated when it is shown. */
export interface Message {
  key: TranslationKey;
  values?: Record<string, string | number>;
}

/** Serialises a message, because zod and react-hook-form carry an error as a string. */
export function encodeMessage(key: TranslationKey, values?: Message['values']): string {
  return JSON.stringify({key, values});
}

/** Reverses encodeMessage. One of zod's own English messages becomes a generic message. */
export function decodeMessage(encodedMessage: string): Message {
  return encodedMessage.startsWith('{')
    ? JSON.parse(encodedMessage)
    : {key: 'common.validation.invalid'};
}

export function translateMessage(t: TFunction, message: Message): string {
  // TFunction checks values per key, which it cannot do for the union of all keys.
  const translateKey = t as (key: string, values?: Message['values']) => string;
  return translateKey(message.key, message.values);
}
