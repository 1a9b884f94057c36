/* global globalThis, print */
// The globals that React Native provides and that the stand-alone Hermes VM lacks.

globalThis.global = globalThis;
globalThis.console = {log: print, warn: print, error: print};

globalThis.TextEncoder = class {
  encode(text) {
    return Uint8Array.from(unescape(encodeURIComponent(text)), character =>
      character.charCodeAt(0),
    );
  }
};

globalThis.crypto = {
  getRandomValues(bytes) {
    bytes.set(bytes.map(() => Math.random() * 256));
    return bytes;
  },
};
