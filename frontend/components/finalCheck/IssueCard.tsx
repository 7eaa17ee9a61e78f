import { memo, type ReactElement, useCallback } from 'react';

import { FINDING_LOOKS } from '@/components/autoSeat/findingLooks';
import { AlertCard, type ButtonProps, Text } from '@/components/ui';
import { type Fix, fixInSlices } from '@/domain/checks/fixes';
import { describeFix, explainIssue } from '@/domain/checks/wording';
import type { EventDocument } from '@/domain/event/schema';
import { countGuests } from '@/domain/guests/counts';
import { guestNames } from '@/domain/event/naming';
import {
  causeOf,
  describeCause,
  remediesInEvent,
  type Remedy,
  seatShortage,
} from '@/domain/seating/remedies';
import { describeFinding, type Finding } from '@/domain/seating/rules';
import type { Work } from '@/domain/work';
import { useBackgroundWork } from '@/hooks/useBackgroundWork';
import { useEvent } from '@/hooks/useEvent';
import { useT } from '@/hooks/useT';

import type { Fixes } from './useFixer';

type Action = Pick<ButtonProps, 'label' | 'icon' | 'onPress' | 'busy'>;

interface CardProps {
  kind: Finding['kind'];
  title: string;
  message: string;
  /** What the fix will do, or what stands in its way. */
  detail: string;
  isGrave?: boolean;
  actions: readonly Action[];
}

function CheckCard({ kind, title, message, detail, isGrave, actions }: CardProps): ReactElement {
  const t = useT();
  const spoken = actions.map((action) => ({
    ...action,
    spokenLabel: t('seating.about', { action: action.label, subject: title }),
  }));
  return (
    <AlertCard {...FINDING_LOOKS[kind]} title={title} message={message} actions={spoken}>
      {detail !== '' && (
        <Text variant="small" tone={isGrave ? 'danger' : 'quiet'}>
          {detail}
        </Text>
      )}
    </AlertCard>
  );
}

const actionsFor = (remedies: readonly Remedy[], fixes: Fixes): Action[] =>
  remedies.map((remedy) => ({ label: remedy.label, onPress: () => fixes.take(remedy) }));

/** Wrapped, so that "no fix" differs from "not known yet". */
function* lookForFix(doc: EventDocument, finding: Finding): Work<{ fix: Fix | null }> {
  return { fix: finding.isAdvice ? null : yield* fixInSlices(doc, finding) };
}

/** A finding with what its fix will do, or where there is none, with the reason and what would help. */
export const IssueCard = memo(function IssueCard({
  finding,
  fixes,
}: {
  finding: Finding;
  fixes: Fixes;
}): ReactElement {
  const t = useT();
  const doc = useEvent();
  const title = describeFinding(finding, doc, t);
  const search = useBackgroundWork(useCallback(() => lookForFix(doc, finding), [doc, finding]));
  const remedies = useBackgroundWork(
    useCallback(
      // Every card's fix comes before any card's remedies.
      function* (): Work<Remedy[] | null> {
        return search ? yield* remediesInEvent(doc, finding, t) : null;
      },
      [doc, finding, search, t],
    ),
  );
  const fix = search?.fix;
  const cause = search && !fix ? causeOf(doc, finding) : null;
  const fixAction: Action = {
    label: t(fix ? 'finalCheck.fix' : 'finalCheck.working'),
    icon: 'build-outline',
    busy: !fix,
    onPress: () => fix && fixes.fix(fix, title),
  };
  const others = (remedies ?? []).filter(({ kind }) => !fix || kind !== 'move');
  return (
    <CheckCard
      kind={finding.kind}
      title={title}
      message={explainIssue(doc, finding, t)}
      detail={fix ? describeFix(doc, fix, t) : cause ? describeCause(cause, doc, t) : ''}
      isGrave={Boolean(fix?.losing.length)}
      // The busy action holds the row until the remedies come, so that the cards below stay under the finger.
      actions={[...(fix || !remedies ? [fixAction] : []), ...actionsFor(others, fixes)]}
    />
  );
});

interface UnseatedCardProps {
  findings: readonly Finding[];
  fixes: Fixes;
  isExpanded: boolean;
  onToggle: () => void;
}

/** Many unseated guests as one card. */
export function UnseatedCard({ findings, fixes, isExpanded, onToggle }: UnseatedCardProps): ReactElement {
  const t = useT();
  const doc = useEvent();
  const shortage = seatShortage(doc);
  const remedies = useBackgroundWork(
    useCallback(
      function* (): Work<Remedy[]> {
        return seatShortage(doc) ? yield* remediesInEvent(doc, findings, t) : [];
      },
      [doc, findings, t],
    ),
  );
  const isAnySeatFree = (shortage?.missing ?? 0) < countGuests(doc).unseated;
  const seatAll: Action = { label: t('finalCheck.seatAll'), icon: 'build-outline', onPress: fixes.seatAll };
  const toggle: Action = {
    label: t(isExpanded ? 'finalCheck.hideEach' : 'finalCheck.showEach'),
    icon: isExpanded ? 'chevron-up' : 'chevron-down',
    onPress: onToggle,
  };
  const others = (remedies ?? []).filter(({ kind }) => kind !== 'move');
  return (
    <CheckCard
      kind="unseated"
      title={t('finalCheck.unseated', { count: findings.length })}
      message={guestNames(
        findings.flatMap(({ guests }) => guests),
        t,
      )}
      detail={shortage ? describeCause(shortage, doc, t) : ''}
      actions={[...(isAnySeatFree ? [seatAll] : []), toggle, ...actionsFor(others, fixes)]}
    />
  );
}
