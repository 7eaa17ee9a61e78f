import type { Translate } from '@/locales';

import { idsOf } from '../../event/lookup';
import { addToCircle, reserveTable } from '../../circles/edits';
import { makeCircleOfGroup, outgrowsTables } from '../../circles/fromGroup';
import { groupNames, guestNames, tableNames } from '../../event/naming';
import { Refusal } from '../../event/refusal';
import type { Edit, EventDocument, Group } from '../../event/schema';
import { setKeepTogether } from '../../guests/groups';
import { deleteSeparation } from '../../guests/separations';
import { deleteWishes } from '../../wishes/edits';
import { describeSeparation, describeWish } from '../../wishes/wording';
import type { Finding } from '../rules';
import { whyNeverWhole } from './causes';
import type { Attempt, Remedy, Situation } from './types';

type Waiver = Omit<Attempt, 'after'> & { edit: Edit };

const accepting = (groups: readonly Group[], t: Translate): Waiver => ({
  kind: 'acceptSplit',
  action:
    groups.length > 1
      ? t('autoSeat.remedy.acceptAll', { count: groups.length })
      : t('autoSeat.remedy.acceptSplit'),
  title: t('autoSeat.choice.split', { groups: groupNames(groups, t) }),
  note: t('autoSeat.accepted', { groups: groupNames(groups, t) }),
  edit: (doc) => groups.reduce((accepted, { id }) => setKeepTogether(accepted, id, false), doc),
});

function waiversOf({ plan, t }: Situation, finding: Finding): Waiver[] {
  switch (finding.kind) {
    case 'split': {
      const { group } = finding;
      const circle: Waiver = {
        kind: 'makeCircle',
        action: t('circles.makeCircle.action'),
        title: t('autoSeat.choice.circle', { group: group.name }),
        edit: (doc) => makeCircleOfGroup(doc, group.id),
      };
      return [...(outgrowsTables(plan, group) ? [circle] : []), accepting([group], t)];
    }
    case 'wish':
      return [
        {
          kind: 'dropWish',
          action: t('autoSeat.remedy.dropWish'),
          title: t('autoSeat.choice.drop', { what: describeWish(plan, finding.wish, t) }),
          edit: (doc) => deleteWishes(doc, [finding.wish.id]),
        },
      ];
    case 'separation':
      return [
        {
          kind: 'dropSeparation',
          action: t('autoSeat.remedy.dropSeparation'),
          title: t('autoSeat.choice.drop', { what: describeSeparation(plan, finding.separation, t) }),
          edit: (doc) => deleteSeparation(doc, finding.separation.guestAId, finding.separation.guestBId),
        },
      ];
    case 'outsider': {
      const { guests, circle } = finding;
      const action = t('autoSeat.remedy.joinCircle', { names: guestNames(guests, t), circle: circle.name });
      const edit: Edit = (doc) => addToCircle(doc, idsOf(guests), circle.id);
      return [{ kind: 'joinCircle', action, edit }, releasing([finding.table], t)];
    }
    case 'reservation':
      return [
        releasing(
          plan.tables.filter((table) => table.reservedFor === finding.circle.id),
          t,
        ),
      ];
    default:
      return [];
  }
}

const releasing = (tables: EventDocument['tables'], t: Translate): Waiver => ({
  kind: 'releaseTable',
  action: t('autoSeat.remedy.releaseTable', { tables: tableNames(tables, t) }),
  edit: (doc) => tables.reduce((released, { id }) => reserveTable(released, id, null), doc),
});

/** The ways to end a finding by asking for less. Nobody moves. */
export function byAskingLess(situation: Situation): Attempt[] {
  const { plan, findings } = situation;
  if (findings.length > 1) return [];
  return waiversOf(situation, findings[0]).flatMap((waiver) => {
    try {
      return { ...waiver, after: waiver.edit(plan) };
    } catch (error) {
      // One that would pass a limit, such as that on circles, is no remedy.
      if (error instanceof Refusal) return [];
      throw error;
    }
  });
}

/** One answer for all the splits that no seating avoids; null unless there are several. */
export function acceptingAll(plan: EventDocument, issues: readonly Finding[], t: Translate): Remedy | null {
  const findings = issues.flatMap((issue) =>
    issue.kind === 'split' && whyNeverWhole(plan, issue) ? issue : [],
  );
  if (findings.length < 2) return null;
  const waiver = accepting(
    findings.map((split) => split.group),
    t,
  );
  return { ...waiver, label: waiver.action, findings, after: waiver.edit(plan) };
}
