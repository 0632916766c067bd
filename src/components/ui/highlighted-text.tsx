import { Fragment, type ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import { FontFamilies } from '@/constants/typography';
import type { TextRange } from '@/lib/search/normalize-text';
import { useTheme } from '@/store/theme-store';

interface HighlightedTextProps {
  text: string;
  /** In ascending order, without overlaps. */
  ranges: readonly TextRange[];
}

/** Marks `ranges` by weight and color. It must be nested in a text component, whose style it inherits. */
export function HighlightedText({ text, ranges }: HighlightedTextProps): ReactNode {
  const { colors } = useTheme();
  const markStyle = [styles.mark, { color: colors.accent, backgroundColor: colors.accentContainer }];
  return (
    <Text>
      {ranges.map(({ start, end }, index) => (
        <Fragment key={start}>
          {text.slice(ranges[index - 1]?.end ?? 0, start)}
          <Text testID="highlight" style={markStyle}>
            {text.slice(start, end)}
          </Text>
        </Fragment>
      ))}
      {text.slice(ranges.at(-1)?.end ?? 0)}
    </Text>
  );
}

const styles = StyleSheet.create({
  mark: { fontFamily: FontFamilies.bold },
});
