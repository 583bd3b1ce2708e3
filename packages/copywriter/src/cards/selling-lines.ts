import { present } from '../grammar/words';
import type { Narrator } from '../plan/narrator';

/** The order in which cards are served. The two where a buyer decides come first. */
const cards = ['description', 'listing', 'facebook', 'instagram', 'x'] as const;
const CARDS_WITH_A_LEAD = 2;

/** The card's share of the sentences on why to want the product, which no other card has. */
export function sellingLines(narrator: Narrator, card: (typeof cards)[number]): string[] {
  const { kind } = narrator.subject;
  const place = cards.indexOf(card);
  const leads = narrator.deck.deal(kind.leads);
  const others = [...narrator.deck.deal(kind.reasons), ...leads.slice(CARDS_WITH_A_LEAD)];
  const lead = place < CARDS_WITH_A_LEAD && leads[place % leads.length];
  return present([lead, others[place]]);
}
