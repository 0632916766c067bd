import { router, usePathname } from 'expo-router';
import { type ReactNode, useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';

import sampleAsset from '@/assets/sample/harbor-books.archimate';
import type { Language } from '@/lib/language';
import type { ModelFile } from '@/lib/library/model-file';
import type { OpenedModel } from '@/lib/library/model-library';
import { OpenFlow, type OpenStatus } from '@/lib/library/open-flow';
import type { SourceFile } from '@/services/source-files';
import type { AssetReader } from '@/services/storage';

import { createRequiredContext } from './create-required-context';
import { useTranslator } from './language-store';
import { useModelLibrary } from './recent-models-store';
import { useServices } from './services-store';
import { useShortcuts } from './shortcut-store';

/** Leaves the JavaScript thread to the first view and its fade before the reopen cache is written. */
const CACHE_WRITE_DELAY_MS = 1000;

interface OpenModelStore {
  /** `null` on Home, so that the model's memory is free. */
  readonly openedModel: OpenedModel | null;
  readonly pickModel: () => void;
  readonly openSample: () => void;
  readonly openRecent: (file: ModelFile) => void;
  /** Cancels the opening, or closes its error. */
  readonly dismissOpenStatus: () => void;
}

const [OpenModelContext, useOpenModel] = createRequiredContext<OpenModelStore>('OpenModelProvider');
const [OpenFlowContext, useOpenFlow] = createRequiredContext<OpenFlow>('OpenModelProvider');

export { useOpenModel };

/** Apart from `useOpenModel`, so that progress does not render the screens beneath it. */
export function useOpenStatus(): OpenStatus {
  const flow = useOpenFlow();
  return useSyncExternalStore(flow.subscribe, flow.getStatus);
}

/** Mount it together with the route stack, which it navigates. */
export function OpenModelProvider({ children }: { children: ReactNode }): ReactNode {
  const { filePicker, incomingFiles, assetReader } = useServices();
  const { language } = useTranslator();
  const library = useModelLibrary();
  const [openedModel, setOpenedModel] = useState<OpenedModel | null>(null);
  const [flow] = useState(
    () =>
      new OpenFlow(library, (nextModel) => {
        setOpenedModel(nextModel);
        router.dismissTo('/');
        router.push('/workspace');
      }),
  );

  const pathname = usePathname();
  const [previousPathname, setPreviousPathname] = useState(pathname);
  if (pathname !== previousPathname) {
    setPreviousPathname(pathname);
    if (pathname === '/') setOpenedModel(null);
  }
  useCacheWrite(pathname === '/' ? null : openedModel);
  useLanguageReload(openedModel, language, setOpenedModel);

  const openIncomingFile = useEffectEvent((source: SourceFile) => void flow.openSource(source, language));
  useEffect(() => incomingFiles.subscribe((source) => openIncomingFile(source)), [incomingFiles]);

  const store: OpenModelStore = {
    openedModel,
    pickModel: () => void flow.pickFile(filePicker, language),
    openSample: () => void flow.openSource(createSampleSource(assetReader), language),
    openRecent: (file) => void flow.openRecent(file, language),
    dismissOpenStatus: flow.dismiss,
  };
  useShortcuts({ openModel: store.pickModel });

  return (
    <OpenFlowContext value={flow}>
      <OpenModelContext value={store}>{children}</OpenModelContext>
    </OpenFlowContext>
  );
}

function useCacheWrite(visibleModel: OpenedModel | null): void {
  const library = useModelLibrary();
  useEffect(() => {
    if (!visibleModel) return;
    const abortController = new AbortController();
    const timer = setTimeout(
      () => library.writeCache(visibleModel, abortController.signal),
      CACHE_WRITE_DELAY_MS,
    );
    return () => {
      clearTimeout(timer);
      abortController.abort();
    };
  }, [library, visibleModel]);
}

/** Reads an exchange file again after `language` changes, because it can hold its text in several languages. */
function useLanguageReload(
  openedModel: OpenedModel | null,
  language: Language,
  onReload: (reloadedModel: OpenedModel) => void,
): void {
  const library = useModelLibrary();
  useEffect(() => {
    if (openedModel?.file.format !== 'exchange' || openedModel.language === language) return;
    const abortController = new AbortController();
    const { signal } = abortController;
    library.reopenModel(openedModel.file.id, { language, signal }).then(
      (reloadedModel) => {
        if (!signal.aborted) onReload(reloadedModel);
      },
      // The model stays open in its previous language.
      () => {},
    );
    return () => abortController.abort();
  }, [library, openedModel, language, onReload]);
}

function createSampleSource(assetReader: AssetReader): SourceFile {
  return {
    name: 'harbor-books.archimate',
    sizeBytes: 0,
    readBytes: () => assetReader.readBytes(sampleAsset),
    release: async () => {},
  };
}
