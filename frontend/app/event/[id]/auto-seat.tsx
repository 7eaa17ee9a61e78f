import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AutoSeatScreen } from '@/components/autoSeat/AutoSeatScreen';

export default function AutoSeatRoute(): ReactElement {
  const { tables, run, regroup } = useLocalSearchParams<{
    tables?: string;
    run?: string;
    regroup?: string;
  }>();
  return (
    <AutoSeatScreen
      key={`${tables} ${run} ${regroup}`}
      tableIds={tables ? String(tables).split(',') : null}
      regroupId={regroup ?? null}
      runsAtOnce={run === '1' || regroup !== undefined}
    />
  );
}
