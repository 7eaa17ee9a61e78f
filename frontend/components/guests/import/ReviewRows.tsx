import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  Button,
  type ButtonProps,
  Dropdown,
  Icon,
  type Option,
  Row,
  Stack,
  Text,
  Touchable,
} from '@/components/ui';
import { size, space } from '@/theme';

/** A line of the review. A wrong mapping can give thousands, so each is drawn only when it scrolls into view. */
export interface ReviewItem {
  key: string;
  draw: () => ReactElement;
}

/** The items under a title, or nothing when there are none. */
export const section = (title: string, items: ReviewItem[], hint?: string): ReviewItem[] =>
  items.length === 0
    ? []
    : [{ key: title, draw: () => <SectionTitle title={title} hint={hint} /> }, ...items];

function SectionTitle({ title, hint }: { title: string; hint?: string }): ReactElement {
  return (
    <Stack gap="xs" style={styles.title}>
      <Text role="heading" variant="label" tone="quiet">
        {title}
      </Text>
      {Boolean(hint) && (
        <Text variant="meta" tone="quiet">
          {hint}
        </Text>
      )}
    </Stack>
  );
}

/** Buttons that settle many lines at once. */
export const buttonsItem = (buttons: readonly ButtonProps[]): ReviewItem => ({
  key: buttons[0].label,
  draw: () => (
    <Row wrap style={styles.buttons}>
      {buttons.map((button) => (
        <Button key={button.label} {...button} compact />
      ))}
    </Row>
  ),
});

interface ChoiceRowProps<Value> {
  label: string;
  sample?: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Something of the file's on the left, and what the planner says it is on the right. */
export function ChoiceRow<Value extends string | null>({
  sample,
  ...choice
}: ChoiceRowProps<Value>): ReactElement {
  return (
    <Row style={styles.choice}>
      <Stack gap="none" grow>
        <Text variant="small" bold numberOfLines={2}>
          {choice.label}
        </Text>
        {Boolean(sample) && (
          <Text variant="meta" tone="quiet" numberOfLines={1}>
            {sample}
          </Text>
        )}
      </Stack>
      <Stack style={styles.dropdown}>
        <Dropdown {...choice} hideLabel />
      </Stack>
    </Row>
  );
}

interface TickRowProps {
  label: string;
  spokenLabel: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isLocked?: boolean;
}

export function TickRow({ label, spokenLabel, value, onChange, isLocked }: TickRowProps): ReactElement {
  if (isLocked) {
    return (
      <Row style={styles.tick}>
        <Icon name="lock-closed" size={22} tone="quiet" />
        <Text variant="small" tone="quiet">
          {label}
        </Text>
      </Row>
    );
  }
  return (
    <Touchable
      role="checkbox"
      label={spokenLabel}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.tick}
    >
      <Icon name={value ? 'checkbox' : 'square-outline'} size={22} tone={value ? 'action' : 'quiet'} />
      <Text variant="small">{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: space.lg, paddingBottom: space.xs },
  choice: { paddingVertical: space.xs },
  buttons: { paddingVertical: space.sm },
  dropdown: { flex: 1, minWidth: 170 },
  tick: { flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: size.touch },
});
