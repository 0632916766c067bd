import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { ServicesProvider } from '@/store/services-store';

import { createBrowserServices } from './services/browser-services';

const routeContext = require.context('../src/app', true, /^(?!.*__tests__).*\.tsx$/);
const services = createBrowserServices();

function App(): ReactElement {
  return (
    <ServicesProvider services={services}>
      <ExpoRoot context={routeContext} />
    </ServicesProvider>
  );
}

registerRootComponent(App);
