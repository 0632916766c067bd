import type { ReactNode } from 'react';

import { HomeScreen } from '@/components/home/home-screen';
import { Screen } from '@/components/ui/screen';

export default function HomeRoute(): ReactNode {
  return (
    <Screen>
      <HomeScreen />
    </Screen>
  );
}
