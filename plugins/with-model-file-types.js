const {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withMainActivity,
} = require('expo/config-plugins');

const MODEL_EXTENSION = 'archimate';
const MODEL_TYPE_IDENTIFIER = 'app.loggia.archimate';

// `.archimate` has no registered MIME type. A sender reports the generic one, or guesses from the content.
const MIME_TYPES = [
  'application/octet-stream',
  'application/xml',
  'text/xml',
  'application/zip',
  'application/x-zip-compressed',
];

// Android's `.*` does not backtrack, so each number of dots in a path needs its own pattern.
const MAX_DOTS_IN_PATH = 8;
const PATH_PATTERNS = Array.from({ length: MAX_DOTS_IN_PATH }, (_, index) => ({
  pathPattern: '.*\\\\.'.repeat(index + 1) + MODEL_EXTENSION,
}));

const TYPED_DATA = MIME_TYPES.map((mimeType) => ({ mimeType }));
const NAMED_DATA = [{ scheme: 'content', host: '*' }, ...PATH_PATTERNS];

const INTENT_FILTERS = [
  // The URIs of mail attachments and downloads contain no file name.
  { action: 'VIEW', data: [{ scheme: 'content' }, ...TYPED_DATA] },
  // A filter with a MIME type does not match an intent without one, and the reverse.
  { action: 'VIEW', data: [...NAMED_DATA, { mimeType: '*/*' }] },
  { action: 'VIEW', data: NAMED_DATA },
  { action: 'SEND', data: TYPED_DATA },
].map((filter) => ({ ...filter, category: ['DEFAULT'] }));

/** `nameKey` is a key in assets/locales. It has no spaces, because prebuild writes the keys unquoted. */
function createDocumentType(nameKey, typeIdentifier, handlerRank) {
  return {
    CFBundleTypeName: nameKey,
    CFBundleTypeRole: 'Viewer',
    LSHandlerRank: handlerRank,
    LSItemContentTypes: [typeIdentifier],
  };
}

const INFO_PLIST = {
  // iOS then hands over a copy, so the app never has access to the original.
  LSSupportsOpeningDocumentsInPlace: false,
  UTImportedTypeDeclarations: [
    {
      UTTypeIdentifier: MODEL_TYPE_IDENTIFIER,
      UTTypeDescription: 'ModelFile',
      UTTypeConformsTo: ['public.data', 'public.content'],
      UTTypeTagSpecification: { 'public.filename-extension': [MODEL_EXTENSION] },
    },
  ],
  CFBundleDocumentTypes: [
    createDocumentType('ModelFile', MODEL_TYPE_IDENTIFIER, 'Default'),
    createDocumentType('ModelExchangeFile', 'public.xml', 'Alternate'),
    createDocumentType('ModelArchive', 'public.zip-archive', 'Alternate'),
  ],
};

/**
 * Android restores a destroyed activity with its first intent, which would open that file again. The local module
 * skips a flagged intent, and cannot detect the restore itself: `MainActivity` passes on no saved state.
 */
function withRestoredIntentFlag(config) {
  return withMainActivity(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc:
        '    if (savedInstanceState != null) intent.addFlags(android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY)',
      tag: 'loggia-restored-intent',
      anchor: /super\.onCreate\(/,
      offset: 0,
      comment: '    //',
    }).contents;
    return modConfig;
  });
}

/** expo-file-system holds a file twice in the Java heap while it reads. The default limit is often 192 or 256 MB. */
function withLargeHeap(config) {
  return withAndroidManifest(config, (modConfig) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults).$['android:largeHeap'] = 'true';
    return modConfig;
  });
}

/**
 * Offers Loggia for model files in "Open in" and in the share sheet.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withModelFileTypes(config) {
  config.android = { ...config.android, intentFilters: INTENT_FILTERS };
  config.ios = { ...config.ios, infoPlist: { ...config.ios?.infoPlist, ...INFO_PLIST } };
  return withLargeHeap(withRestoredIntentFlag(config));
};
