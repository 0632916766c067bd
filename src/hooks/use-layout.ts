import { useWindowDimensions } from 'react-native';

import { getLayout, type Layout } from '@/lib/layout';

export function useLayout(): Layout {
  return getLayout(useWindowDimensions());
}
