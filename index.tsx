import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { createExpoServices } from '@/services/expo/expo-services';
import { IosKeyListener } from '@/services/expo/hardware-keys';
import { ServicesProvider } from '@/store/services-store';

const routeContext = require.context('./src/app', true, /^(?!.*__tests__).*\.tsx?$/);
const services = createExpoServices();

function App(): ReactElement {
  return (
    <ServicesProvider services={services}>
      {Platform.OS === 'ios' && <IosKeyListener />}
      <ExpoRoot context={routeContext} />
    </ServicesProvider>
  );
}

registerRootComponent(App);
