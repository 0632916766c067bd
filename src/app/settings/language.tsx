import type { ReactNode } from 'react';

import { LanguageScreen } from '@/components/settings/language-screen';
import { Screen } from '@/components/ui/screen';

export default function LanguageRoute(): ReactNode {
  return (
    <Screen>
      <LanguageScreen />
    </Screen>
  );
}
