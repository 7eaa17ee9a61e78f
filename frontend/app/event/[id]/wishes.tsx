export { WishesScreen as default } from '@/components/wishes/WishesScreen';
