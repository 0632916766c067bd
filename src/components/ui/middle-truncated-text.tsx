import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, type AppTextProps } from './app-text';

const MAX_TAIL_LENGTH = 10;
const NO_BREAK_SPACE = '\u00a0';
const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08ff]/;

/** One line that keeps its end when it overflows, because many view names differ only there. */
export function MiddleTruncatedText({
  text,
  isCentered = false,
  ...textProps
}: AppTextProps & { text: string; isCentered?: boolean }): ReactNode {
  // No-break spaces keep the space between head and tail, which a text would otherwise drop.
  const characters = [...text.replace(/\s+/g, NO_BREAK_SPACE)];
  const isSplit = characters.length > 1.5 * MAX_TAIL_LENGTH && !RIGHT_TO_LEFT_LETTER.test(text);
  const minTailIndex = characters.length - MAX_TAIL_LENGTH;
  // The tail starts at a word if one starts within it.
  const tailIndex = isSplit
    ? Math.max(minTailIndex, characters.indexOf(NO_BREAK_SPACE, minTailIndex))
    : characters.length;
  return (
    <View style={[styles.line, isCentered && styles.centered]}>
      <AppText {...textProps} numberOfLines={1} style={styles.head}>
        {characters.slice(0, tailIndex).join('')}
      </AppText>
      {isSplit && (
        <AppText {...textProps} numberOfLines={1} style={styles.tail}>
          {characters.slice(tailIndex).join('')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row' },
  centered: { justifyContent: 'center' },
  head: { flexShrink: 1 },
  tail: { flexShrink: 0, maxWidth: '60%' },
});
