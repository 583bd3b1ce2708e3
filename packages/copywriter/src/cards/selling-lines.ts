import { echoes, opensAlike, present, wordsIn } from '../grammar/words';
import type { Narrator } from '../plan/narrator';

/** The order in which cards are served. The two where a buyer decides come first. */
const cards = ['description', 'listing', 'facebook', 'instagram', 'x'] as const;
const CARDS_WITH_A_LEAD = 2;

/** The description has the first tip, where there are several. */
export function facebookTip({ deck, subject }: Narrator): string | undefined {
  return deck.deal(subject.kind.tips).slice(0, 2).at(-1);
}

/** The card's share of the sentences on why to want the product, which no other card has. */
export function sellingLines(narrator: Narrator, card: (typeof cards)[number]): string[] {
  const { deck, subject } = narrator;
  const { kind, noun } = subject;
  const leads = deck.deal(kind.leads);
  const [first, second = first] = leads;
  // What each card's reason will stand next to.
  const neighbours = [first, second, facebookTip(narrator), deck.deal(kind.captions).at(0)];
  const left = [...deck.deal(kind.reasons), ...leads.slice(CARDS_WITH_A_LEAD)];
  const reasons = cards.map((served, place) => {
    const neighbour = neighbours.at(place) ?? '';
    const isFresh = (line: string) =>
      // Only Facebook opens with its reason; anywhere else {this} would repeat the noun.
      (served === 'facebook' || !line.includes('{this')) &&
      !opensAlike(line, neighbour) &&
      echoes(line, neighbour).every((word) => wordsIn(noun.text).includes(word));
    return left.splice(Math.max(0, left.findIndex(isFresh)), 1).at(0);
  });
  const place = cards.indexOf(card);
  return present([place < CARDS_WITH_A_LEAD && neighbours[place], reasons[place]]);
}
