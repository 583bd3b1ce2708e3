// The whole of #imaging would take twice as long to load, in each process.
export { cutOutFile } from '#imaging/cutout';
