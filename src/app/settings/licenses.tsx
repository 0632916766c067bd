import type { ReactNode } from 'react';

import { LicensesScreen } from '@/components/settings/licenses-screen';
import { Screen } from '@/components/ui/screen';

export default function LicensesRoute(): ReactNode {
  return (
    <Screen>
      <LicensesScreen />
    </Screen>
  );
}
