import type { ReactNode } from 'react';

import { ShortcutsScreen } from '@/components/settings/shortcuts-screen';
import { Screen } from '@/components/ui/screen';

export default function ShortcutsRoute(): ReactNode {
  return (
    <Screen>
      <ShortcutsScreen />
    </Screen>
  );
}
