export { CopyScreen as default } from '@/components/copy/copy-screen';
