import type { ReactNode } from 'react';

import type { Services } from '@/services/services';

import { createRequiredContext } from './create-required-context';

const [ServicesContext, useServices] = createRequiredContext<Services>('ServicesProvider');

export { useServices };

export function ServicesProvider({
  services,
  children,
}: {
  services: Services;
  children: ReactNode;
}): ReactNode {
  return <ServicesContext value={services}>{children}</ServicesContext>;
}
