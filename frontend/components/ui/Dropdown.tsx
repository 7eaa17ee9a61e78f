import { type ReactElement, useMemo, useRef, useState } from 'react';
import { AccessibilityInfo, Keyboard, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Dropdown as Picker, type IDropdownRef } from 'react-native-element-dropdown';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { foldText, searchFor } from '@/domain/guests/names';
import { useT } from '@/hooks/useT';
import { useTapGuard } from '@/hooks/useTapGuard';
import { useKeyboard } from '@/stores/keyboard';
import { radius, size, space, themedStyles, useTheme } from '@/theme';

import type { Option } from './Chip';
import { FieldFrame, type FieldFrameProps, useFieldStyles } from './FieldFrame';
import { Icon } from './Icon';
import { Row } from './Layout';
import { OptionSheet } from './OptionSheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** From this many options on, the list has a search box. */
const LONG_LIST = 12;
const LIST_WIDTH = 320;

interface DropdownProps<Value> extends FieldFrameProps {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  placeholder?: string;
}

export function Dropdown<Value extends string | number | null>(props: DropdownProps<Value>): ReactElement {
  const { options, value, onChange, placeholder = '', ...frame } = props;
  const t = useT();
  const colors = useTheme();
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const picker = useRef<IDropdownRef>(null);
  const [isOpen, setOpen] = useState(false);
  const [isSheetOpen, setSheetOpen] = useState(false);
  const isStray = useTapGuard(`${isOpen}`);
  // The library centres its list on the whole screen, and a keyboard would cover the last matches.
  const keyboard = useKeyboard((state) => (isOpen ? state.height : 0));
  const { top } = useSafeAreaInsets();
  const width = Math.min(LIST_WIDTH, useWindowDimensions().width - 2 * space.md);
  // The library writes into its items and takes a null value for no choice, so it gets copies by position.
  const items = useMemo(
    () => options.map(({ label }, index) => ({ label, position: `${index}` })),
    [options],
  );
  const chosen = options.findIndex((option) => option.value === value);
  const shown = options[chosen]?.label ?? placeholder;

  async function open(): Promise<void> {
    Keyboard.dismiss();
    if (Platform.OS === 'ios' && (await AccessibilityInfo.isScreenReaderEnabled())) setSheetOpen(true);
    else picker.current?.open();
  }

  return (
    <FieldFrame {...frame}>
      <View>
        {/* The library's own button has no role, so it only anchors the list, under a button of ours. */}
        <View aria-hidden style={styles.anchor}>
          <Picker
            ref={picker}
            data={items}
            labelField="label"
            valueField="position"
            value={`${chosen}`}
            placeholder=""
            selectedTextStyle={styles.hidden}
            onChange={({ position }) => isStray() || onChange(options[Number(position)].value)}
            onFocus={() => setOpen(true)}
            onBlur={() => setOpen(false)}
            mode="modal"
            autoScroll={false}
            search={options.length >= LONG_LIST}
            searchQuery={(query, label) => searchFor(query)(foldText(label))}
            searchPlaceholder={t('common.search')}
            searchPlaceholderTextColor={colors.quiet}
            inputSearchStyle={styles.search}
            accessibilityLabel={frame.label}
            flatListProps={{ accessibilityLabel: frame.label }}
            backgroundColor={colors.backdrop}
            activeColor={colors.tint.action}
            containerStyle={[styles.list, { width, marginTop: top, marginBottom: keyboard + space.sm }]}
            style={styles.picker}
            renderRightIcon={() => null}
            renderItem={({ label }, selected) => (
              <Row role="button" aria-label={label} style={styles.option}>
                <Text tone={selected ? 'action' : 'text'} style={styles.grow}>
                  {label}
                </Text>
                {selected && <Icon name="checkmark" tone="action" />}
              </Row>
            )}
          />
        </View>
        <Touchable
          role="combobox"
          label={frame.label}
          accessibilityValue={{ text: shown }}
          aria-expanded={isOpen}
          onPress={open}
          style={[fieldStyles.box, styles.button, Boolean(frame.error) && fieldStyles.invalid]}
        >
          <Text tone={chosen < 0 ? 'quiet' : 'text'} numberOfLines={1} style={styles.grow}>
            {shown}
          </Text>
          <Icon name="chevron-down" size={18} tone="quiet" />
        </Touchable>
      </View>
      {isSheetOpen && (
        <OptionSheet
          title={frame.label}
          options={options}
          chosen={chosen}
          onChoose={(index) => onChange(options[index].value)}
          onClose={() => setSheetOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

const useStyles = themedStyles((colors) => ({
  anchor: { ...StyleSheet.absoluteFill, opacity: 0, overflow: 'hidden' },
  picker: { height: size.field },
  hidden: { display: 'none' },
  button: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  grow: { flex: 1 },
  list: {
    maxHeight: '80%',
    overflow: 'hidden',
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  option: { minHeight: size.field, paddingHorizontal: space.md, paddingVertical: space.sm },
  search: { color: colors.text, borderColor: colors.border, borderRadius: radius.md },
}));
