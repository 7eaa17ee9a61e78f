import type { ReactElement } from 'react';

import { FieldLabel, Icon, Stack, Text, Touchable } from '@/components/ui';
import type { SeatingMode } from '@/domain/seating/solver';
import { useT } from '@/hooks/useT';
import { radius, space, themedStyles } from '@/theme';

const MODES: SeatingMode[] = ['fewestChanges', 'fillEmpty', 'startOver'];

interface ModePickerProps {
  value: SeatingMode;
  onChange: (mode: SeatingMode) => void;
}

export function ModePicker({ value, onChange }: ModePickerProps): ReactElement {
  const styles = useStyles();
  const t = useT();
  const label = t('autoSeat.mode.label');
  return (
    <Stack gap="sm" role="radiogroup" aria-label={label}>
      <FieldLabel>{label}</FieldLabel>
      {MODES.map((mode) => {
        const isChosen = mode === value;
        const title = t(`autoSeat.mode.${mode}.title`);
        const detail = t(`autoSeat.mode.${mode}.detail`);
        return (
          <Touchable
            key={mode}
            role="radio"
            label={`${title}, ${detail}`}
            aria-checked={isChosen}
            onPress={() => onChange(mode)}
            style={[styles.option, isChosen && styles.chosen]}
          >
            <Icon
              name={isChosen ? 'radio-button-on' : 'radio-button-off'}
              size={22}
              tone={isChosen ? 'action' : 'quiet'}
            />
            <Stack gap="none" grow>
              <Text bold>{title}</Text>
              <Text variant="meta" tone="quiet">
                {detail}
              </Text>
            </Stack>
          </Touchable>
        );
      })}
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: space.md,
    paddingVertical: 10,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.action, backgroundColor: colors.tint.action },
}));
