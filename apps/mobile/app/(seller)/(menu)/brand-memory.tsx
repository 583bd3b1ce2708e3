export { BrandScreen as default } from '@/components/brand/brand-screen';
