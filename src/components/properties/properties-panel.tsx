import type { ReactNode } from 'react';

import { DetailPanel } from '@/components/workspace/detail-panel';
import { type ResolvedSubject, resolveSubject } from '@/lib/properties/resolve-subject';
import type { Subject } from '@/lib/workspace/workspace-state';
import { useTranslator } from '@/store/language-store';
import { useWorkspace, useWorkspaceActions } from '@/store/workspace-store';

import { OccurrenceBar } from './occurrence-bar';
import { PropertiesHeader } from './properties-header';
import { PropertiesList } from './properties-list';
import { useSubjectNavigation } from './use-subject-navigation';

export function PropertiesPanel(): ReactNode {
  const { model, subjects, visiblePanels } = useWorkspace();
  const subject = subjects.at(-1);
  const isVisible = visiblePanels.includes('properties');
  const resolvedSubject = subject && isVisible && resolveSubject(model, subject);
  if (!resolvedSubject) return null;
  return <SubjectPanel subject={subject} resolvedSubject={resolvedSubject} />;
}

interface SubjectPanelProps {
  subject: Subject;
  resolvedSubject: ResolvedSubject;
}

function SubjectPanel({ subject, resolvedSubject }: SubjectPanelProps): ReactNode {
  const { t } = useTranslator();
  const { subjects } = useWorkspace();
  const { closePanel } = useWorkspaceActions();
  const navigation = useSubjectNavigation(subject, resolvedSubject);
  const closeProperties = (): void => closePanel('properties');

  const header = (
    <>
      <PropertiesHeader
        subject={resolvedSubject}
        onBack={subjects.length > 1 ? navigation.goBack : undefined}
        onClose={closeProperties}
      />
      <OccurrenceBar subject={resolvedSubject} navigation={navigation} />
    </>
  );
  return (
    <DetailPanel label={t('properties.label')} header={header} onClose={closeProperties}>
      <PropertiesList
        key={JSON.stringify([subjects.length, subject])}
        subject={subject}
        resolvedSubject={resolvedSubject}
        navigation={navigation}
      />
    </DetailPanel>
  );
}
