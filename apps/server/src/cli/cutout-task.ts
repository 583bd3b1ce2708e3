export { cutOutFile } from '#imaging';
