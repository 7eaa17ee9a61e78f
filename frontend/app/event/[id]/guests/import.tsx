export { ImportScreen as default } from '@/components/guests/import/ImportScreen';
