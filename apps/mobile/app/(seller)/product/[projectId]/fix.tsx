export { FixScreen as default } from '@/components/cutout/fix-screen';
