import { router } from 'expo-router';
import { type ReactElement, useMemo, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { AcceptAllCard } from '@/components/autoSeat/AcceptAllCard';
import { Button, EmptyState, HistoryButtons, ProgressBar, Row, Screen, Stack, Text } from '@/components/ui';
import { eventRoute } from '@/constants/routes';
import { findIssues, type Issue, type UnseatedIssue } from '@/domain/checks';
import type { EventDocument, Group } from '@/domain/event/schema';
import { countGuests } from '@/domain/guests/counts';
import { splitsToAcceptAtOnce } from '@/domain/seating/preview/explain';
import { useEvent } from '@/hooks/useEvent';
import { useT } from '@/hooks/useT';
import { space } from '@/theme';

import { IssueCard, UnseatedCard } from './IssueCard';
import { useFixer } from './useFixer';

const MOST_UNSEATED_CARDS = 3;

type Card =
  | Issue
  | { kind: 'allUnseated'; key: string; issues: UnseatedIssue[] }
  | { kind: 'acceptAll'; key: string; groups: Group[] };

function cardsFor(doc: EventDocument, isExpanded: boolean): Card[] {
  const issues = findIssues(doc);
  const splits = issues.filter((issue) => issue.kind === 'split');
  const groups = splitsToAcceptAtOnce(doc, splits);
  const unseated = issues.filter((issue) => issue.kind === 'unseated');
  const all: Card = { kind: 'allUnseated', key: 'allUnseated', issues: unseated };
  return issues.flatMap((issue): Card[] => {
    if (issue === splits[0] && groups.length > 0)
      return [{ kind: 'acceptAll', key: 'acceptAll', groups }, issue];
    if (issue.kind !== 'unseated' || unseated.length <= MOST_UNSEATED_CARDS) return [issue];
    const own = isExpanded ? [issue] : [];
    return issue === unseated[0] ? [all, ...own] : own;
  });
}

export function FinalCheckScreen(): ReactElement {
  const t = useT();
  const doc = useEvent();
  const issues = findIssues(doc);
  const { fixes, progress, cancel } = useFixer();
  const [isExpanded, setExpanded] = useState(false);

  // The list stands still while a fix reports its progress.
  const list = useMemo(
    () => (
      <FlatList
        data={cardsFor(doc, isExpanded)}
        renderItem={({ item }) =>
          item.kind === 'allUnseated' ? (
            <UnseatedCard
              issues={item.issues}
              fixes={fixes}
              isExpanded={isExpanded}
              onToggle={() => setExpanded(!isExpanded)}
            />
          ) : item.kind === 'acceptAll' ? (
            <AcceptAllCard groups={item.groups} onRemedy={fixes.take} />
          ) : (
            <IssueCard issue={item} fixes={fixes} />
          )
        }
        ListEmptyComponent={AllClear}
        initialNumToRender={6}
        windowSize={5}
        contentContainerStyle={styles.content}
      />
    ),
    [doc, isExpanded, fixes],
  );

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
  // The foot leaves room to scroll the last card's actions clear of a toast.
  content: { flexGrow: 1, gap: 12, padding: space.md, paddingTop: space.sm, paddingBottom: 5 * space.xl },
});
