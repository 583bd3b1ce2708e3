export { ArrangeScreen as default } from '@/components/catalogue/arrange-screen';
