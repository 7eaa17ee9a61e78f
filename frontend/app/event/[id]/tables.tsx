export { ByTableScreen as default } from '@/components/seating/byTable/ByTableScreen';
