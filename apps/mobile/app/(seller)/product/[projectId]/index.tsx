export { ProjectScreen as default } from '@/components/project/project-screen';
