export { NameStep as default } from '@/components/capture/name-step';
