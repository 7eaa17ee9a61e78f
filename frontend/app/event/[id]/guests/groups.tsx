export { GroupsScreen as default } from '@/components/guests/groups/GroupsScreen';
