export { AdScreen as default } from '@/components/ad/ad-screen';
