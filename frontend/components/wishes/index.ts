export { AddWishSheet } from './AddWishSheet';
