export { ElementName } from './ElementName';
export { ItemMeasures } from './ItemMeasures';
export { TableFormFields } from './TableFormFields';
