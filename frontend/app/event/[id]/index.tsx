export { HubScreen as default } from '@/components/hub/HubScreen';
