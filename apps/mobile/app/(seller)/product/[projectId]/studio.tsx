export { StudioScreen as default } from '@/components/studio/studio-screen';
