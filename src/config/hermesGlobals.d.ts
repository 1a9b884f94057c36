// Globals that exist on the phone but are missing from React Native's types.

declare class TextEncoder {
  encode(text: string): Uint8Array;
}

declare const performance: {now(): number};
