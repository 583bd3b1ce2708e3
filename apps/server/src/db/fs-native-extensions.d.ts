// Version 1.5 has no types, and 1.6, which has, crashes Node 20.
declare module 'fs-native-extensions' {
  /** Takes the system's exclusive lock on an open file, or gives false if another holds it. */
  export function tryLock(fd: number): boolean;
}
