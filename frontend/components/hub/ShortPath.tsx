import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Icon, type IconName, Text, Touchable } from '@/components/ui';
import { eventRoute, type EventScreen } from '@/constants/routes';
import type { NextStep } from '@/domain/event/nextStep';
import { countGuests } from '@/domain/guests/counts';
import { useEvent } from '@/hooks/useEvent';
import { useT } from '@/hooks/useT';
import { radius, size, space, themedStyles } from '@/theme';

const STAGE_OF: Record<NextStep, number> = { addGuests: 0, addTables: 1, autoSeat: 2, check: 2, print: 3 };
/** From this text size on, four labels no longer fit side by side. */
const LARGE_TEXT = 1.2;

interface Stage {
  label: string;
  spokenLabel?: string;
  icon: IconName;
  screen: EventScreen;
  figure: string;
}

/** Guests, Room, Seat, Print: the whole job, with how far it has come. */
export function ShortPath({ step }: { step: NextStep }): ReactElement {
  const t = useT();
  const doc = useEvent();
  const styles = useStyles();
  const isWrapped = useWindowDimensions().fontScale >= LARGE_TEXT;
  const { attending, seated, unseated } = countGuests(doc);
  const stages: Stage[] = [
    {
      label: t('common.screen.guests'),
      icon: 'people-outline',
      screen: 'guests',
      figure: t.number(attending),
    },
    {
      label: t('events.hub.path.room'),
      spokenLabel: t('common.screen.roomPlan'),
      icon: 'map-outline',
      screen: 'plan',
      figure: t('common.tables', { count: doc.tables.length }),
    },
    {
      label: t('events.hub.path.seat'),
      icon: 'sparkles-outline',
      screen: seated > 0 && unseated === 0 ? 'tables' : 'auto-seat',
      figure: t('events.hub.path.share', { percent: Math.floor((100 * seated) / Math.max(1, attending)) }),
    },
    {
      label: t('events.hub.path.print'),
      icon: 'print-outline',
      screen: 'exports',
      figure: t('events.hub.path.pdf'),
    },
  ];
  const reached = STAGE_OF[step];

  return (
    <View role="list" style={styles.path}>
      {stages.map(({ label, spokenLabel, icon, screen, figure }, index) => (
        <View key={label} role="listitem" style={isWrapped ? styles.half : styles.quarter}>
          {index > 0 && !isWrapped && <View style={[styles.link, index <= reached && styles.linkDone]} />}
          <Touchable
            label={spokenLabel ?? label}
            aria-current={index === reached ? 'step' : undefined}
            onPress={() => router.push(eventRoute(doc.event.id, screen))}
            style={styles.stage}
          >
            <View style={[styles.disc, index === reached && styles.current]}>
              <Icon name={icon} tone={index === reached ? 'action' : index < reached ? 'text' : 'quiet'} />
              {index < reached && (
                <View style={styles.tick}>
                  <Icon name="checkmark-circle" size={18} tone="success" />
                </View>
              )}
            </View>
            <Text variant="meta" tone={index === reached ? 'action' : 'text'} bold centered>
              {label}
            </Text>
          </Touchable>
          <Text variant="meta" tone="quiet" centered>
            {figure}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  path: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.md, marginHorizontal: -space.sm },
  quarter: { width: '25%' },
  half: { width: '50%' },
  stage: { alignItems: 'center', gap: 6 },
  disc: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.subtle,
  },
  current: { borderColor: colors.action, backgroundColor: colors.tint.action },
  tick: {
    position: 'absolute',
    right: -5,
    bottom: -4,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  // From the edge of the disc before to the edge of this one.
  link: {
    position: 'absolute',
    top: size.touch / 2 - 1,
    left: '-50%',
    right: '50%',
    height: 2,
    marginHorizontal: size.touch / 2 + space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  linkDone: { backgroundColor: colors.success },
}));
