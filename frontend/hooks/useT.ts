import { type Translate, translator } from '@/locales';
import { usePreferences } from '@/stores/preferences';

export const useT = (): Translate => translator(usePreferences((state) => state.language));
