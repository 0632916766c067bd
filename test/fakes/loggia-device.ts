import { createEmitter } from '@/services/subscription';

const events = createEmitter<{ name: string; payload: unknown }>();

function createDeviceState() {
  return {
    appLanguageTag: null as string | null,
    deviceLanguageTags: ['en-US'],
    excludedUris: [] as string[],
    incomingUri: null as string | null,
    displayNames: {} as Record<string, string>,
    keyboardHeight: 0,
  };
}

/** The native side of the fake `LoggiaDevice`. */
export const deviceState = createDeviceState();

export function resetDeviceState() {
  Object.assign(deviceState, createDeviceState());
}

export function emitDeviceEvent(name: string, payload?: unknown) {
  events.emit({ name, payload });
}

/** Replaces `@/modules/loggia-device` in the tests of the Expo services. */
export const LoggiaDevice = {
  getAppLanguageTag: () => deviceState.appLanguageTag,
  async setAppLanguageTag(languageTag: string | null) {
    deviceState.appLanguageTag = languageTag;
  },
  getDeviceLanguageTags: () => [...deviceState.deviceLanguageTags],
  excludeFromBackup: (directoryUri: string) => void deviceState.excludedUris.push(directoryUri),
  takeIncomingUri() {
    const { incomingUri } = deviceState;
    deviceState.incomingUri = null;
    return incomingUri;
  },
  getDisplayName: (contentUri: string) => deviceState.displayNames[contentUri],
  getKeyboardHeight: async () => deviceState.keyboardHeight,
  addListener: (name: string, listener: (payload: unknown) => void) => ({
    remove: events.subscribe((event) => event.name === name && listener(event.payload)),
  }),
};
