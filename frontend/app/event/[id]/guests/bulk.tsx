export { BulkAddScreen as default } from '@/components/guests/BulkAddScreen';
