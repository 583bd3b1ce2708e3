import type { Wording } from '../../grammar/pack';

export const materialNotes: Wording['materialNotes'] = {
  cotton: 'Il cotone si ammorbidisce lavaggio dopo lavaggio.',
  linen: "Il lino si ammorbidisce con l'uso, e le pieghe fanno parte del suo fascino.",
  wool: 'La lana trattiene bene il calore.',
  silk: 'La seta riflette la luce con una lucentezza morbida.',
  leather: 'La pelle acquista con il tempo una sua patina.',
  canvas: "La tela diventa più morbida con l'uso.",
  velvet: 'Il velluto cambia sfumatura a seconda della luce.',
  straw: 'La paglia è leggera e ha una trama viva.',
  wood: "Le venature del legno cambiano da un pezzo all'altro.",
  oak: 'Il rovere si riconosce dalle venature marcate.',
  glass: 'Il vetro non trattiene gli odori.',
  stoneware: 'Il gres è cotto ad alta temperatura, e per questo è così compatto.',
  porcelain: 'La porcellana si distingue per la grana fine.',
  'stainless steel': "L'acciaio inox resiste bene alla ruggine.",
  'cast iron': 'La ghisa trattiene a lungo il calore.',
  brass: "L'ottone acquista una patina con il tempo.",
  copper: 'Il rame si scurisce con il tempo.',
  'sterling silver': "L'argento sterling torna a brillare con un panno morbido.",
  'soy wax': 'La cera di soia è di origine vegetale.',
};
