import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

/** Loggia has no deep links, so an unknown path leads to Home. */
export default function NotFoundRoute(): ReactNode {
  return <Redirect href="/" />;
}
