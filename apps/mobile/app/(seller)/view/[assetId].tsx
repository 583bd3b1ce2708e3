export { ViewerScreen as default } from '@/components/viewer/viewer-screen';
