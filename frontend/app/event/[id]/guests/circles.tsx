export { CirclesScreen as default } from '@/components/circles/CirclesScreen';
