import { LIMITS } from '@/constants/limits';
import type { Translate } from '@/locales';

import { LARGEST_PARTY } from '../guests/party';

export type Fault =
  | { kind: 'noFirstName' | 'longName' | 'longNote' | 'manyCircles' | 'largeParty' | 'extraCells' | 'title' }
  | { kind: 'status' | 'meal' | 'count' | 'notAName' | 'unsure'; value: string };

function explainFault(fault: Fault, t: Translate): string {
  if ('value' in fault)
    return t(`csvImport.fault.${fault.kind}`, { value: fault.value.slice(0, LIMITS.nameLength) });
  switch (fault.kind) {
    case 'longName':
      return t('common.limit.name', { limit: LIMITS.nameLength });
    case 'longNote':
      return t('common.limit.note', { limit: LIMITS.noteLength });
    case 'manyCircles':
      return t('common.limit.circlesOfGuest', { limit: LIMITS.circlesOfGuest });
    case 'largeParty':
      return t('csvImport.fault.largeParty', { limit: LARGEST_PARTY });
    default:
      return t(`csvImport.fault.${fault.kind}`);
  }
}

export const explainFaults = (faults: readonly Fault[], t: Translate): string =>
  faults.map((fault) => explainFault(fault, t)).join(' ');
