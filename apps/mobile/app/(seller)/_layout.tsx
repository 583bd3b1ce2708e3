export { SellerNavigator as default } from '@/components/layout/seller-navigator';
