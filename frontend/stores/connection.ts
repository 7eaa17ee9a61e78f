import { create } from 'zustand';

import { watchConnection } from '@/services/network';

export const useConnection = create<{ online: boolean }>(() => ({ online: true }));

export const followConnection = (): (() => void) =>
  watchConnection((online) => useConnection.setState({ online }));
