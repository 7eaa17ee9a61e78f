export { countFloor, type Floor } from './countFloor';
export { raiseFloor } from './sizeFloor';
