export { boundByCount, type LowerBound } from './byCount';
export { boundBySize } from './bySize';
