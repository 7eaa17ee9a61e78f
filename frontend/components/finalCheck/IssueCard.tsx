import { memo, type ReactElement } from 'react';

import { AlertCard, type ButtonProps, type IconName, Text } from '@/components/ui';
import type { Issue, UnseatedIssue } from '@/domain/checks';
import { alternativesTo, helpFor, obstacleTo } from '@/domain/checks/obstacles';
import { explainIssue, issueTitle } from '@/domain/checks/wording';
import { countGuests } from '@/domain/guests/counts';
import { type Cause, seatShortage } from '@/domain/seating/preview/causes';
import { describeCause, describeFlaw, guestNames } from '@/domain/seating/preview/causeWording';
import { type Remedy, remediesFor } from '@/domain/seating/preview/remedies';
import { describeRemedy } from '@/domain/seating/preview/remedyWording';
import { useEvent } from '@/hooks/useEvent';
import { useT } from '@/hooks/useT';
import type { Tone } from '@/theme';

import type { Fixes } from './useFixer';

const LOOKS: Record<Issue['kind'], { icon: IconName; tone: Tone }> = {
  overfull: { icon: 'alert-circle', tone: 'danger' },
  separation: { icon: 'flash', tone: 'danger' },
  unseated: { icon: 'person', tone: 'warning' },
  split: { icon: 'git-branch', tone: 'warning' },
};

type Action = Pick<ButtonProps, 'label' | 'icon' | 'onPress'>;

interface CardProps {
  kind: Issue['kind'];
  title: string;
  message: string;
  /** What stands in the way of a fix. */
  cause: Cause | null;
  fix: Action | null;
  remedies: readonly Remedy[];
  fixes: Fixes;
  more?: Action;
}

function CheckCard({ kind, title, message, cause, fix, remedies, fixes, more }: CardProps): ReactElement {
  const t = useT();
  const offers = remedies.map((remedy) => ({
    label: describeRemedy(remedy, t),
    onPress: () => fixes.take(remedy),
  }));
  const actions = [fix ?? [], offers, more ?? []].flat().map((action) => ({
    ...action,
    spokenLabel: t('seating.about', { action: action.label, subject: title }),
  }));
  return (
    <AlertCard {...LOOKS[kind]} title={title} message={message} actions={actions}>
      {cause && (
        <Text variant="small" tone="quiet">
          {describeCause(cause, t)}
        </Text>
      )}
    </AlertCard>
  );
}

/** One issue with its fix, or where there is none, with the reason and what would help. */
export const IssueCard = memo(function IssueCard({
  issue,
  fixes,
}: {
  issue: Issue;
  fixes: Fixes;
}): ReactElement {
  const t = useT();
  const doc = useEvent();
  const cause = obstacleTo(doc, issue);
  return (
    <CheckCard
      kind={issue.kind}
      title={issueTitle(doc, issue, t)}
      message={explainIssue(doc, issue, t)}
      cause={cause}
      fix={
        cause ? null : { label: t('finalCheck.fix'), icon: 'build-outline', onPress: () => fixes.fix(issue) }
      }
      remedies={cause ? helpFor(doc, issue, cause) : alternativesTo(doc, issue)}
      fixes={fixes}
    />
  );
});

interface UnseatedCardProps {
  issues: readonly UnseatedIssue[];
  fixes: Fixes;
  isExpanded: boolean;
  onToggle: () => void;
}

/** Many unseated guests as one card. */
export function UnseatedCard({ issues, fixes, isExpanded, onToggle }: UnseatedCardProps): ReactElement {
  const t = useT();
  const doc = useEvent();
  const flaw = { kind: 'unseated', guests: issues.map((issue) => issue.guest) } as const;
  const cause = seatShortage(doc, countGuests(doc).unseated);
  const isAnySeatFree = seatShortage(doc, 1) === null;
  return (
    <CheckCard
      kind="unseated"
      title={describeFlaw(flaw, t)}
      message={guestNames(flaw.guests, t)}
      cause={cause}
      fix={
        isAnySeatFree
          ? { label: t('finalCheck.seatAll'), icon: 'build-outline', onPress: fixes.seatAll }
          : null
      }
      remedies={cause ? remediesFor(doc, { flaw, cause }) : []}
      fixes={fixes}
      more={{
        label: t(isExpanded ? 'finalCheck.hideEach' : 'finalCheck.showEach'),
        icon: isExpanded ? 'chevron-up' : 'chevron-down',
        onPress: onToggle,
      }}
    />
  );
}
