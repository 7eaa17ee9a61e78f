import type { ReactElement, ReactNode } from 'react';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { radius, size, space, themedStyles, typeScale } from '@/theme';

import { Stack } from './Layout';
import { Text } from './Text';

export interface FieldFrameProps {
  label: string;
  hideLabel?: boolean;
  hint?: string;
  error?: string | null;
  /** Shares a row's width with its neighbours. */
  grow?: boolean;
}

export function FieldLabel({ children }: { children: string }): ReactElement {
  return (
    <Text variant="meta" tone="quiet" bold>
      {children}
    </Text>
  );
}

/** The label above a control and the error or hint under it. */
export function FieldFrame(props: FieldFrameProps & { children: ReactNode }): ReactElement {
  const { label, hideLabel, hint, error, grow, children } = props;
  useAnnouncement(error && `${label}. ${error}`);
  return (
    <Stack gap="xs" grow={grow}>
      {!hideLabel && <FieldLabel>{label}</FieldLabel>}
      {children}
      {Boolean(error || hint) && (
        <Text
          key={error ? 'error' : 'hint'}
          variant="meta"
          tone={error ? 'danger' : 'quiet'}
          role={error ? 'alert' : undefined}
        >
          {error || hint}
        </Text>
      )}
    </Stack>
  );
}

export const useFieldStyles = themedStyles((colors) => ({
  box: {
    minHeight: size.field,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  // No line height: iOS would push a single line of input off centre.
  input: { fontSize: typeScale.body.fontSize, color: colors.text, outlineWidth: 0, outlineStyle: 'solid' },
  focused: { borderColor: colors.action },
  invalid: { borderColor: colors.danger },
}));
