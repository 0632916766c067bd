import { type ReactNode, type Ref, useEffect } from 'react';
import {
  Platform,
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';

import { MAX_TOOLBAR_FONT_SCALE, Radius, Sizes, Spacing } from '@/constants/theme';
import { FontFamilies } from '@/constants/typography';
import { useTranslator } from '@/store/language-store';
import { useServices } from '@/store/services-store';
import { useTheme } from '@/store/theme-store';

import { Icon } from './icon';
import { IconButton } from './icon-button';

interface SearchFieldProps extends Omit<TextInputProps, 'style' | 'onBlur'> {
  ref?: Ref<TextInput>;
  /** The accessibility label, and the default placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** Replaces the clear button. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({
  label,
  value,
  onChangeText,
  trailing,
  style,
  ...inputProps
}: SearchFieldProps): ReactNode {
  const { colors, isDark } = useTheme();
  const { t } = useTranslator();
  const { hardwareKeys } = useServices();
  // A field that unmounts with the focus reports no blur.
  useEffect(() => () => hardwareKeys.resumeListening(), [hardwareKeys]);
  const clearButton = value !== '' && (
    <IconButton
      icon="x"
      size={Sizes.smallIcon}
      color="textMuted"
      label={t('common.clearText')}
      onPress={() => onChangeText('')}
    />
  );

  return (
    <View style={[styles.field, { backgroundColor: colors.controlFill }, style]}>
      <Icon name="search" size={18} color="textMuted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textMuted}
        // Android would use this color as the opaque background of selected text.
        selectionColor={Platform.OS === 'ios' ? colors.accent : undefined}
        cursorColor={colors.accent}
        selectionHandleColor={colors.accent}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        disableFullscreenUI
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_TOOLBAR_FONT_SCALE}
        {...inputProps}
        value={value}
        onChangeText={onChangeText}
        onBlur={() => hardwareKeys.resumeListening()}
        style={[styles.input, { color: colors.text }]}
      />
      {trailing ?? clearButton}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: Spacing.md,
    borderRadius: Radius.lg - Spacing.xxs,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: Sizes.touchTarget,
    paddingHorizontal: Spacing.sm,
    paddingVertical: 0,
    fontFamily: FontFamilies.regular,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
