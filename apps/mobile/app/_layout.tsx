export { AppRoot as default } from '@/components/layout/app-root';
export { CrashScreen as ErrorBoundary } from '@/components/layout/crash-screen';
