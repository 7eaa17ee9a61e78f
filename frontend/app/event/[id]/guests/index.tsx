export { GuestsScreen as default } from '@/components/guests/list/GuestsScreen';
