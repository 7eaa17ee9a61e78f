import type { ReactElement } from 'react';

import { Row, Sheet, Text, Touchable } from '@/components/ui';
import { ELEMENT_KINDS, type ElementKind } from '@/domain/event/schema';
import { scaleGlyph } from '@/domain/floorPlan/drawing/glyphs';
import { ICONS } from '@/domain/floorPlan/drawing/icons';
import type { RoomPoint } from '@/domain/floorPlan/geometry';
import { addElement } from '@/domain/floorPlan/itemEdits';
import { useEdit } from '@/hooks/useEdit';
import { useT } from '@/hooks/useT';
import { radius, space, themedStyles } from '@/theme';

import { Drawing } from '../Drawing';
import { usePlanColours } from '../usePlanColours';

interface AddElementSheetProps {
  near: () => RoomPoint;
  onAdded: () => void;
  onClose: () => void;
}

export function AddElementSheet({ near, onAdded, onClose }: AddElementSheetProps): ReactElement {
  const styles = useStyles();
  const t = useT();
  const edit = useEdit();
  const { elements } = usePlanColours();

  function add(kind: ElementKind): void {
    const label = t('roomPlan.step.add', { name: t(`room.element.${kind}`) });
    onClose();
    if (edit(label, (doc) => addElement(doc, kind, near())) === 'changed') onAdded();
  }

  return (
    <Sheet title={t('roomPlan.addElement')} onClose={onClose}>
      <Row wrap>
        {ELEMENT_KINDS.map((kind) => (
          <Touchable
            key={kind}
            label={t(`room.element.${kind}`)}
            onPress={() => add(kind)}
            style={styles.tile}
          >
            <Drawing
              width={36}
              height={36}
              primitives={[
                {
                  type: 'path',
                  d: scaleGlyph(ICONS[kind], 36),
                  stroke: elements[kind],
                  strokeWidth: 2.25,
                },
              ]}
            />
            <Text variant="small" bold centered>
              {t(`room.element.${kind}`)}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Sheet>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: {
    flexBasis: '30%',
    flexGrow: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.md,
    paddingHorizontal: space.xs,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.subtle,
  },
}));
