export { GridVideoScreen as default } from '@/components/film/grid-video-screen';
