export { CropStep as default } from '@/components/capture/crop-step';
