export { stretch, type Work } from '../../work';
