import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui';
import type { Colouring } from '@/domain/floorPlan/colouring';
import type { PeopleMarks } from '@/domain/floorPlan/drawing/drawPeople';
import { isTable } from '@/domain/floorPlan/items';
import { useDismissKey } from '@/hooks/useDismissKey';
import { useT } from '@/hooks/useT';
import { size } from '@/theme';

import type { PlanCamera } from '../canvas/useCamera';
import type { Carry } from '../carry/useCarry';
import { type Focus, focusOnNewChair, type Subject } from '../focus';
import type { Search } from '../useFind';
import type { Marks } from '../usePlanMarks';
import type { PlanState } from '../usePlanState';
import { ChairSheet } from './ChairSheet';
import { FindSheet } from './FindSheet';
import { ItemSheet } from './ItemSheet';
import { PickSheet } from './PickSheet';
import { SwapTablesPick } from './SwapTablesPick';
import { Tray } from './Tray';
import { useDockHeight } from './useDockHeight';

interface DockProps {
  state: PlanState;
  focus: Focus;
  subject: Subject;
  marks: Marks;
  people: PeopleMarks;
  /** Null while the dots show replies, which need no key. */
  colouring: Colouring | null;
  camera: PlanCamera;
  carry: Carry;
  search: Search;
  onDuplicated: (list: 'tables' | 'roomElements') => void;
}

/** The sheet under the plan. It takes its space from the canvas, so it never covers what it edits. */
export function Dock({ focus, subject, people, carry, search, ...itemSheet }: DockProps): ReactElement {
  const { setFocus } = itemSheet.state;
  const t = useT();
  const [isEnlarged, setEnlarged] = useState(false);
  const { item, seatIndex, sitter, guests } = subject;
  const mayEnlarge = focus.on === 'tray' || focus.on === 'find' || focus.on === 'item';
  const height = useDockHeight(isEnlarged && mayEnlarge);
  const onClose = (): void => setFocus(null);
  useDismissKey(onClose);

  const enlarge = (
    <IconButton
      icon={isEnlarged ? 'chevron-down' : 'chevron-up'}
      tone="quiet"
      label={t(isEnlarged ? 'roomPlan.collapse' : 'roomPlan.expand')}
      onPress={() => setEnlarged(!isEnlarged)}
    />
  );
  const hasRoom = [...(people.suitability?.values() ?? [])].some((fit) => fit.hasRoom);
  const table = item && isTable(item) ? item : null;

  function sheet(): ReactElement | null {
    switch (focus.on) {
      case 'tray': {
        const onPick = (guestIds: readonly string[]): void => setFocus({ on: 'tray', guestIds });
        return <Tray picked={guests} actions={enlarge} {...{ height, hasRoom, carry, onPick, onClose }} />;
      }
      case 'find':
        return <FindSheet shown={sitter} actions={enlarge} {...{ search, height, setFocus }} />;
      case 'move':
      case 'swap': {
        const onDone = (): void => setFocus(focusOnNewChair(guests[0]));
        return <PickSheet purpose={focus.on} {...{ guests, hasRoom, onDone, onClose }} />;
      }
      case 'swapTables':
        return table && <SwapTablesPick what={focus.what} {...{ table, setFocus }} />;
      case 'chair':
        return (
          table && (
            <ChairSheet
              seatIndex={seatIndex ?? 0}
              ties={people.ties ?? []}
              {...{ table, sitter, setFocus }}
            />
          )
        );
      case 'item':
        return item && <ItemSheet {...itemSheet} {...{ item, enlarge }} />;
    }
  }

  return <View style={[styles.dock, { maxHeight: height }]}>{sheet()}</View>;
}

const styles = StyleSheet.create({ dock: { width: '100%', maxWidth: size.column, alignSelf: 'center' } });
