export { ProVideoScreen as default } from '@/components/film/pro-video-screen';
