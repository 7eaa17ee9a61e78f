import { useConnection } from '@/stores/connection';

export const useOnline = (): boolean => useConnection((state) => state.online);
