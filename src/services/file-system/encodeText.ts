import {fromByteArray} from 'base64-js';

/** react-native-fs takes base64, and its own UTF-8 conversion is JavaScript at about 0.4 s per MB. */
export function encodeTextAsBase64(text: string): string {
  return fromByteArray(new TextEncoder().encode(text));
}
