/** A name that every phone and desktop can save, in the seller's own script. */
export function fileNameOf(title: string, ending: string): string {
  const words = title.toLowerCase().match(/[\p{L}\p{M}\p{N}]+/gu) ?? ['product'];
  return `${words.join('-')}${ending}`;
}
