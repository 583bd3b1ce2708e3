import type { Wording } from '../../grammar/pack';

export const materialNotes: Wording['materialNotes'] = {
  cotton: 'O algodão fica mais macio a cada lavagem.',
  linen: 'O linho amacia com o uso, e os amassados fazem parte do charme.',
  wool: 'A lã conserva bem o calor.',
  silk: 'A seda reflete a luz com um brilho suave.',
  leather: 'O couro ganha pátina própria com o tempo.',
  canvas: 'A lona fica mais maleável com o uso.',
  velvet: 'O veludo muda de tom conforme a luz.',
  straw: 'A palha traz textura e leveza.',
  wood: 'Os veios da madeira variam de uma peça para outra.',
  oak: 'O carvalho se reconhece pelos veios marcados.',
  glass: 'O vidro não pega cheiro.',
  stoneware: 'O grês é queimado em alta temperatura, por isso é tão denso.',
  porcelain: 'A porcelana se destaca pela textura fina.',
  'stainless steel': 'O aço inoxidável resiste bem à ferrugem.',
  'cast iron': 'O ferro fundido conserva o calor por muito tempo.',
  brass: 'O latão ganha pátina com o tempo.',
  copper: 'O cobre escurece com o tempo.',
  'sterling silver': 'A prata de lei recupera o brilho com uma flanela macia.',
  'soy wax': 'A cera de soja é de origem vegetal.',
};
