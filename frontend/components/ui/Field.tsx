import { type ReactElement, type Ref, useLayoutEffect, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { useT } from '@/hooks/useT';
import { size, useTheme } from '@/theme';

import { FieldFrame, type FieldFrameProps, useFieldStyles } from './FieldFrame';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface FieldProps extends FieldFrameProps, TextInputProps {
  value: string;
  onChangeText: (text: string) => void;
  ref?: Ref<TextInput>;
}

export function Field(props: FieldProps): ReactElement {
  const { label, hideLabel, hint, error, grow, value, onChangeText, onFocus, onBlur, style, ...input } =
    props;
  const fieldStyles = useFieldStyles();
  const colors = useTheme();
  const [isFocused, setFocused] = useState(false);
  // In a sheet the new value arrives one render late, and a phone would meanwhile put the old text
  // back, which moves the caret and breaks Chinese input. So the typed text bridges that render.
  const [justTyped, setJustTyped] = useState<string | null>(null);
  // eslint-disable-next-line react-hooks/set-state-in-effect
  useLayoutEffect(() => setJustTyped(null), [justTyped]);

  return (
    <FieldFrame {...{ label, hideLabel, hint, error, grow }}>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.quiet}
        keyboardAppearance={colors.mode}
        maxFontSizeMultiplier={2}
        // On its side, Android would cover the field's error and a search's matches with an editor of its own.
        disableFullscreenUI
        {...input}
        value={justTyped ?? value}
        onChangeText={(text) => {
          setJustTyped(text);
          onChangeText(text);
        }}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          fieldStyles.box,
          fieldStyles.input,
          input.multiline && styles.multiline,
          isFocused && fieldStyles.focused,
          Boolean(error) && fieldStyles.invalid,
          style,
        ]}
      />
    </FieldFrame>
  );
}

type SearchFieldProps = Pick<
  FieldProps,
  'label' | 'value' | 'onChangeText' | 'autoFocus' | 'onFocus' | 'grow'
>;

export function SearchField({ grow, ...field }: SearchFieldProps): ReactElement {
  const t = useT();
  return (
    <View style={grow && styles.grow}>
      <Field
        {...field}
        hideLabel
        // Beside a button, a narrow phone would cut the label short.
        placeholder={grow ? t('common.search') : field.label}
        role="searchbox"
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        style={styles.search}
      />
      <View style={[styles.side, styles.lens]}>
        <Icon name="search" size={18} tone="quiet" />
      </View>
      {field.value !== '' && (
        <View style={[styles.side, styles.clear]}>
          <IconButton
            icon="close-circle"
            tone="quiet"
            label={t('common.clearSearch')}
            onPress={() => field.onChangeText('')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  multiline: { minHeight: 100, paddingVertical: 12, textAlignVertical: 'top' },
  search: { minHeight: size.touch, paddingHorizontal: size.touch },
  side: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
  lens: { left: 0, pointerEvents: 'none' },
  clear: { right: 0 },
});
