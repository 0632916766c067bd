import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

/** iOS reports the app's container under /var and under /private/var. */
function getCanonicalUri(uri: string): string {
  return Paths.join(uri).replace('file:///private/', 'file:///');
}

/** The directory into which iOS copies a file for "Open in". */
function getInbox(): Directory {
  return new Directory(Paths.document, 'Inbox');
}

/** iOS copies a picked or handed-over file into the app's container. Android passes the original. */
function isTemporaryCopy(uri: string): boolean {
  if (Platform.OS !== 'ios') return false;
  return [getInbox().uri, Paths.join(Paths.document, '..', 'tmp')].some((directoryUri) =>
    getCanonicalUri(uri).startsWith(getCanonicalUri(directoryUri).replace(/\/?$/, '/')),
  );
}

/** Removes the file at `uri` if it is a copy that the system made for Loggia. Never throws. */
export function removeTemporaryCopy(uri: string): void {
  try {
    if (isTemporaryCopy(uri)) new File(uri).delete();
  } catch {
    // The copy is already gone, or `removeStaleCopies` or the system removes it later.
  }
}

/** Removes the inbox copies that an interrupted run left, except the one at `launchUri`. Never throws. */
export function removeStaleCopies(launchUri: string | null): void {
  try {
    const inbox = getInbox();
    if (!inbox.exists) return;
    // Names are compared decoded and normalized, because two URIs can encode the same name differently.
    const launchName = launchUri && Paths.basename(launchUri).normalize();
    for (const entry of inbox.list()) {
      if (entry.name.normalize() !== launchName) removeTemporaryCopy(entry.uri);
    }
  } catch {
    // The next launch tries again.
  }
}
