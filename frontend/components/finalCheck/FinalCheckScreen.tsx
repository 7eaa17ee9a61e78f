import { router } from 'expo-router';
import { type ReactElement, useMemo, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { AcceptAllCard } from '@/components/autoSeat/AcceptAllCard';
import {
  AlertCard,
  Button,
  EmptyState,
  HistoryButtons,
  ProgressBar,
  Row,
  Screen,
  Stack,
  Text,
} from '@/components/ui';
import { eventRoute } from '@/constants/routes';
import { adviceCards, type CheckCard, issueCards } from '@/domain/checks/cards';
import { countGuests } from '@/domain/guests/counts';
import { tableNames } from '@/domain/event/naming';
import { findIssues } from '@/domain/seating/rules';
import { useEvent } from '@/hooks/useEvent';
import { useT } from '@/hooks/useT';
import { space } from '@/theme';

import { IssueCard, UnseatedCard } from './IssueCard';
import { useFixer } from './useFixer';

const ADVICE_HEADING = { kind: 'adviceHeading', key: 'adviceHeading' } as const;

export function FinalCheckScreen(): ReactElement {
  const t = useT();
  const doc = useEvent();
  const issues = findIssues(doc);
  const { fixes, progress, cancel } = useFixer();
  const [isExpanded, setExpanded] = useState(false);

  // The list stands still while Seat all reports its progress.
  const list = useMemo(() => {
    function cardOf(card: CheckCard | typeof ADVICE_HEADING): ReactElement {
      switch (card.kind) {
        case 'finding':
          return <IssueCard finding={card.finding} fixes={fixes} />;
        case 'allUnseated':
          return (
            <UnseatedCard
              findings={card.findings}
              fixes={fixes}
              isExpanded={isExpanded}
              onToggle={() => setExpanded(!isExpanded)}
            />
          );
        case 'acceptAll':
          return <AcceptAllCard remedy={card.remedy} onTake={fixes.take} />;
        case 'misplaced':
          return (
            <AlertCard
              icon="map-outline"
              title={t(`finalCheck.${card.misplacement}`, {
                tables: tableNames(card.tables, t),
                count: card.tables.length,
              })}
              actions={[
                {
                  label: t('common.screen.roomPlan'),
                  onPress: () => router.push(eventRoute(doc.event.id, 'plan')),
                },
              ]}
            />
          );
        case 'adviceHeading':
          return (
            <Stack gap="none" style={styles.heading}>
              <Text role="heading" variant="heading">
                {t('finalCheck.advice.title')}
              </Text>
              <Text variant="meta" tone="quiet">
                {t('finalCheck.advice.hint')}
              </Text>
            </Stack>
          );
      }
    }
    const [cards, advice] = [issueCards(doc, isExpanded, t), adviceCards(doc)];
    return (
      <FlatList
        data={advice.length > 0 ? [...cards, ADVICE_HEADING, ...advice] : cards}
        renderItem={({ item }) => cardOf(item)}
        ListHeaderComponent={cards.length === 0 && advice.length > 0 ? AllClear : undefined}
        ListEmptyComponent={AllClear}
        initialNumToRender={6}
        windowSize={5}
        contentContainerStyle={styles.content}
      />
    );
  }, [doc, isExpanded, fixes, t]);

  const working = progress !== null && (
    <Row gap="md">
      <Stack gap="sm" grow>
        <Text variant="small">{t('finalCheck.working')}</Text>
        <ProgressBar label={t('finalCheck.working')} fraction={progress} />
      </Stack>
      <Button compact label={t('common.cancel')} onPress={cancel} />
    </Row>
  );

  return (
    <Screen
      title={t('common.screen.finalCheck')}
      subtitle={issues.length > 0 ? t('finalCheck.count', { count: issues.length }) : undefined}
      layout="list"
      actions={<HistoryButtons />}
      footer={working}
    >
      {list}
    </Screen>
  );
}

function AllClear(): ReactElement {
  const t = useT();
  const doc = useEvent();
  const hasGuests = countGuests(doc).attending > 0;
  return (
    <EmptyState
      icon="checkmark-circle-outline"
      title={t('finalCheck.clean.title')}
      message={t(hasGuests ? 'finalCheck.clean.message' : 'finalCheck.clean.noGuests')}
      action={{
        label: t(hasGuests ? 'finalCheck.clean.export' : 'finalCheck.clean.addGuests'),
        onPress: () => router.push(eventRoute(doc.event.id, hasGuests ? 'exports' : 'guests')),
      }}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: space.sm },
  // The foot leaves room to scroll the last card's actions clear of a toast.
  content: { flexGrow: 1, gap: 12, padding: space.md, paddingTop: space.sm, paddingBottom: 5 * space.xl },
});
