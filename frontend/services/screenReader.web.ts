import type * as Phone from './screenReader';

/** A browser announces the roles `alert` and `status` by itself. */
export const announce: typeof Phone.announce = () => {};

/** A modal sheet has taken the focus already. A docked one gets it when the control that opened it is gone. */
export const readFrom: typeof Phone.readFrom = (heading) => {
  if (document.activeElement === document.body)
    (heading as unknown as HTMLElement).focus({ preventScroll: true });
};
