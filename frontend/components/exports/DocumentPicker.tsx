import type { ReactElement } from 'react';

import { FieldLabel, Icon, type IconName, Row, Stack, Text, Touchable } from '@/components/ui';
import { DOCUMENT_KINDS, type DocumentKind } from '@/domain/documents/settings';
import { useT } from '@/hooks/useT';
import { radius, size, space, themedStyles } from '@/theme';

const ICONS: Record<DocumentKind, IconName> = {
  floorPlan: 'map-outline',
  byTable: 'list-outline',
  alphabetical: 'text-outline',
  meals: 'restaurant-outline',
  placeCards: 'id-card-outline',
  tents: 'triangle-outline',
  chart: 'easel-outline',
};

interface DocumentPickerProps {
  value: DocumentKind;
  onChange: (kind: DocumentKind) => void;
}

export function DocumentPicker({ value, onChange }: DocumentPickerProps): ReactElement {
  const t = useT();
  const styles = useStyles();
  const label = t('documents.choice.document');
  return (
    <Stack gap="sm">
      <FieldLabel>{label}</FieldLabel>
      <Row wrap role="radiogroup" aria-label={label} style={styles.grid}>
        {DOCUMENT_KINDS.map((kind) => {
          const isChosen = kind === value;
          const name = t(`documents.kind.${kind}`);
          return (
            <Touchable
              key={kind}
              role="radio"
              label={name}
              aria-checked={isChosen}
              onPress={() => onChange(kind)}
              style={[styles.tile, isChosen && styles.chosen]}
            >
              <Icon name={ICONS[kind]} size={18} tone={isChosen ? 'action' : 'quiet'} />
              <Text variant="small" tone={isChosen ? 'action' : 'text'} bold>
                {name}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  grid: { alignItems: 'stretch' },
  tile: {
    flexBasis: '45%',
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.field,
    paddingHorizontal: 12,
    paddingVertical: space.xs,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  chosen: { backgroundColor: colors.tint.action, borderColor: colors.action },
}));
