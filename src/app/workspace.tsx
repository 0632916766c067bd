import { Redirect, router } from 'expo-router';
import { type ReactNode, useEffect, useEffectEvent } from 'react';

import { Screen } from '@/components/ui/screen';
import { ErrorScreen } from '@/components/workspace/error-screen';
import { WorkspaceScreen } from '@/components/workspace/workspace-screen';
import { useOpenModel } from '@/store/open-model-store';
import { useRecentModels } from '@/store/recent-models-store';
import { useWorkspace, WorkspaceProvider } from '@/store/workspace-store';

export default function WorkspaceRoute(): ReactNode {
  const { openedModel } = useOpenModel();
  if (!openedModel) return <Redirect href="/" />;
  const { file, model } = openedModel;

  return (
    <Screen background="canvasBackground">
      <WorkspaceProvider
        key={file.id}
        model={model}
        modelName={file.displayName}
        lastViewId={file.lastViewId}
      >
        <WorkspaceScreen />
        <LastViewRecorder fileId={file.id} />
      </WorkspaceProvider>
    </Screen>
  );
}

export function ErrorBoundary(): ReactNode {
  return <ErrorScreen onLeave={() => router.dismissTo('/')} />;
}

/** A view is recorded only after it has rendered, so a view that throws cannot lock the user out of its model. */
function LastViewRecorder({ fileId }: { fileId: string }): null {
  const { setLastView } = useRecentModels();
  const viewId = useWorkspace().view?.id;
  const recordView = useEffectEvent((id: string) => setLastView(fileId, id));

  useEffect(() => {
    if (viewId !== undefined) recordView(viewId);
  }, [viewId]);

  return null;
}
