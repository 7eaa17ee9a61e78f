export { FinalCheckScreen as default } from '@/components/finalCheck/FinalCheckScreen';
