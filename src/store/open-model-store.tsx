import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import sampleAsset from '@/assets/sample/harbor-books.archimate';
import { readModel } from '@/lib/formats/read-model';
import type { ModelFile } from '@/lib/library/model-file';
import type { Model } from '@/lib/model/model';

import { createRequiredContext } from './create-required-context';
import { useTranslator } from './language-store';
import { useServices } from './services-store';

interface OpenModelStore {
  readonly openedModel: { readonly file: ModelFile; readonly model: Model } | null;
  readonly pickModel: () => void;
  readonly openSample: () => void;
}

const [OpenModelContext, useOpenModel] = createRequiredContext<OpenModelStore>('OpenModelProvider');

export { useOpenModel };

export function OpenModelProvider({ children }: { children: ReactNode }): ReactNode {
  const { filePicker, assetReader } = useServices();
  const { language } = useTranslator();
  const [openedModel, setOpenedModel] = useState<OpenModelStore['openedModel']>(null);

  async function openBytes(bytes: Uint8Array): Promise<void> {
    const { model } = await readModel(bytes, { language });
    setOpenedModel({ model, file: { id: model.id, displayName: model.name, lastViewId: null } });
    router.navigate('/workspace');
  }

  const pickModel = (): void => void filePicker.pickFile().then((file) => file?.readBytes().then(openBytes));
  const openSample = (): void => void assetReader.readBytes(sampleAsset).then(openBytes);

  return <OpenModelContext value={{ openedModel, pickModel, openSample }}>{children}</OpenModelContext>;
}
