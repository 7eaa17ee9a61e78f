export { RoomPlanScreen as default } from '@/components/roomPlan/RoomPlanScreen';
