export { ExportsScreen as default } from '@/components/exports/ExportsScreen';
