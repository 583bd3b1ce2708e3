export { ShootStep as default } from '@/components/capture/shoot-step';
