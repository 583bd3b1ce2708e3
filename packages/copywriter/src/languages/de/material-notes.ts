import type { Wording } from '../../grammar/pack';

export const materialNotes: Wording['materialNotes'] = {
  cotton: 'Baumwolle wird mit jeder Wäsche weicher.',
  linen: 'Leinen wird mit der Zeit weicher, und die Knitter gehören dazu.',
  wool: 'Wolle hält die Wärme gut.',
  silk: 'Seide fängt das Licht mit sanftem Glanz ein.',
  leather: 'Leder bekommt mit der Zeit eine eigene Patina.',
  canvas: 'Canvas wird im Gebrauch geschmeidiger.',
  velvet: 'Samt wirkt je nach Licht heller oder dunkler.',
  straw: 'Stroh ist leicht und hat eine lebendige Struktur.',
  wood: 'Die Maserung von Holz fällt bei jedem Stück anders aus.',
  oak: 'Eiche erkennt man an ihrer markanten Maserung.',
  glass: 'Glas nimmt keine Gerüche an.',
  stoneware: 'Steinzeug wird bei hoher Temperatur gebrannt und ist dadurch besonders dicht.',
  porcelain: 'Porzellan hat einen feinen, dichten Scherben.',
  'stainless steel': 'Edelstahl ist wenig anfällig für Rost.',
  'cast iron': 'Gusseisen speichert Wärme lange.',
  brass: 'Messing bekommt mit der Zeit eine Patina.',
  copper: 'Kupfer dunkelt mit der Zeit nach.',
  'sterling silver': 'Sterlingsilber glänzt nach dem Polieren mit einem weichen Tuch wieder.',
  'soy wax': 'Sojawachs wird aus Pflanzen gewonnen.',
};
