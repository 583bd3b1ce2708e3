import type { Wording } from '../../grammar/pack';

export const materialNotes: Wording['materialNotes'] = {
  cotton: "Le coton s'adoucit au fil des lavages.",
  linen: "Le lin s'assouplit avec le temps, et ses plis font partie de son charme.",
  wool: 'La laine garde bien la chaleur.',
  silk: 'La soie accroche doucement la lumière.',
  leather: 'Le cuir se patine avec le temps.',
  canvas: "La toile s'assouplit à l'usage.",
  velvet: 'Le velours change de nuance selon la lumière.',
  straw: 'La paille apporte sa texture et sa légèreté.',
  wood: "Le veinage du bois varie d'une pièce à l'autre.",
  oak: 'Le chêne se reconnaît à son veinage marqué.',
  glass: 'Le verre ne retient pas les odeurs.',
  stoneware: 'Le grès est cuit à haute température, ce qui le rend dense.',
  porcelain: 'La porcelaine se distingue par la finesse de son grain.',
  'stainless steel': "L'acier inoxydable résiste bien à la rouille.",
  'cast iron': 'La fonte garde longtemps la chaleur.',
  brass: 'Le laiton se patine avec le temps.',
  copper: 'Le cuivre fonce et se patine avec le temps.',
  'sterling silver': "L'argent sterling retrouve son éclat avec un chiffon doux.",
  'soy wax': "La cire de soja est d'origine végétale.",
};
