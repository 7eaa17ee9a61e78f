import type { ReactElement } from 'react';

import { Icon, type IconName, Row, Stack, StatTile, Text } from '@/components/ui';
import { byId } from '@/domain/event/lookup';
import { isSplit } from '@/domain/seating/preview/causes';
import { tableNames } from '@/domain/seating/preview/causeWording';
import type { Review } from '@/domain/seating/preview/review';
import type { Figure } from '@/domain/seating/preview/summary';
import { useT } from '@/hooks/useT';
import type { Translate } from '@/locales';
import type { Tone } from '@/theme';

function headline({ draft, after, summary, changesEvent }: Review, t: Translate): string {
  const group = byId(after.groups).get(draft.options.regroupId ?? '');
  if (group?.keepTogether)
    return t(`autoSeat.verdict.${isSplit(after, group) ? 'apart' : 'together'}`, { group: group.name });
  if (!changesEvent) return t('autoSeat.verdict.unchanged');
  const { seated, unseated } = summary;
  if (unseated.after === 0) return t('autoSeat.setup.allSeated');
  return t('autoSeat.verdict.partly', { seated: seated.after, total: seated.after + unseated.after });
}

function Note({ icon, tone, children }: { icon: IconName; tone: Tone; children: string }): ReactElement {
  return (
    <Row>
      <Icon name={icon} size={18} tone={tone} />
      <Text variant="small" tone={tone}>
        {children}
      </Text>
    </Row>
  );
}

function FigureTile(props: { label: string; figure: Figure; moreIsBetter?: boolean }): ReactElement {
  const t = useT();
  const { before, after } = props.figure;
  const tile = { label: props.label, value: t.number(after) };
  if (after === before) return <StatTile {...tile} context={t('autoSeat.figure.same')} />;
  const isBetter = props.moreIsBetter ? after > before : after < before;
  const context = t('autoSeat.figure.was', { number: before });
  return <StatTile {...tile} context={context} tone={isBetter ? 'success' : 'warning'} />;
}

export function SummaryPanel({ review }: { review: Review }): ReactElement {
  const t = useT();
  const { summary, proposal, constraints } = review;
  const { spareTables, seated, staying } = summary;
  const isNarrowed = Boolean(constraints.tableIds || constraints.choices?.size || constraints.staying?.size);
  return (
    <Stack>
      <Stack gap="xs">
        <Text role="heading" variant="title" aria-live="polite">
          {headline(review, t)}
        </Text>
        {proposal.proven && (
          <Note icon="checkmark-circle" tone="success">
            {t(isNarrowed ? 'autoSeat.verdict.provenWithin' : 'autoSeat.verdict.proven')}
          </Note>
        )}
        {spareTables.length > 0 && (
          <Note icon="information-circle" tone="quiet">
            {t('autoSeat.verdict.spare', { count: spareTables.length, tables: tableNames(spareTables, t) })}
          </Note>
        )}
      </Stack>
      <Row wrap>
        <FigureTile label={t('common.seated')} figure={seated} moreIsBetter />
        <StatTile
          label={t('autoSeat.figure.moved')}
          value={t.number(summary.moved)}
          context={
            seated.before > 0
              ? t('autoSeat.figure.staying', { count: staying })
              : t('autoSeat.figure.noneSeated')
          }
        />
        <FigureTile label={t('autoSeat.figure.unseated')} figure={summary.unseated} />
        <FigureTile label={t('autoSeat.figure.splitGroups')} figure={summary.splitGroups} />
      </Row>
    </Stack>
  );
}
