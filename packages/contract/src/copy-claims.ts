import type { Facts } from './copy';

/** General environmental claims, which EU Directive 2024/825 bans whoever makes them. */
export const greenClaim =
  /(eco|environmentally|earth|planet|climate)[ -]?(friendly|conscious)|(climate|carbon|co2)[ -]?neutral|sustainabl[ey]|biod[eé]grad[a-zá]+|[eé]co-?(responsable|logique)s?|neutre en carbone|umwelt(freundlich|schonend)\w*|klimaneutral\w*|nachhaltig\w*|biologisch abbaubar\w*|ecol[oó]gic(?:[oa]s?|i|he)|(eco)?sostenib\w+|sustent[aá]ve(l|is)/i;

/** The seller's words that no card will repeat, for the app and the command to say so. */
export function claimsLeftOut({ material, size, condition, care, notes }: Facts): string[] {
  const text = [material, size, condition, care, notes].join('\n');
  return [...new Set(text.match(new RegExp(greenClaim, 'gi')))];
}
