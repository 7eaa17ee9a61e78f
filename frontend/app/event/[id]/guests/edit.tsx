export { GuestEditor as default } from '@/components/guests/editor/GuestEditor';
