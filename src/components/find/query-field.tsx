import { type ComponentProps, type ReactNode, useEffect, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { SearchField } from '@/components/ui/search-field';

type QueryFieldProps = Omit<ComponentProps<typeof SearchField>, 'ref' | 'selectTextOnFocus'>;

/**
 * A search field that keeps the keyboard open on Enter. With `autoFocus` it selects the query with which it
 * mounts, so that typing replaces it. Change its `key` to focus it again.
 */
export function QueryField(props: QueryFieldProps): ReactNode {
  const inputRef = useRef<TextInput>(null);
  // Constant while mounted: Android selects the text at the next layout after `selectTextOnFocus` turns true.
  const [selectsQuery] = useState(Boolean(props.autoFocus) && props.value !== '');

  useEffect(() => {
    // iOS applies `selectTextOnFocus` to the focus command, but not to `autoFocus`.
    if (selectsQuery) inputRef.current?.focus();
  }, [selectsQuery]);

  return (
    <SearchField
      {...props}
      ref={inputRef}
      selectTextOnFocus={selectsQuery}
      submitBehavior="submit"
      blurOnSubmit={false}
    />
  );
}
