import { createContext, useContext } from 'react';

export const ScreenFocusContext = createContext(true);

/** False while another screen covers this one. */
export const useScreenFocus = (): boolean => useContext(ScreenFocusContext);
