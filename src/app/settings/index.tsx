import type { ReactNode } from 'react';

import { SettingsScreen } from '@/components/settings/settings-screen';
import { Screen } from '@/components/ui/screen';

export default function SettingsRoute(): ReactNode {
  return (
    <Screen>
      <SettingsScreen />
    </Screen>
  );
}
