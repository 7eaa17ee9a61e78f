export { EventStack as default } from '@/components/shell/EventStack';
