import type { Wording } from '../../grammar/pack';

export const materialNotes: Wording['materialNotes'] = {
  cotton: 'El algodón se suaviza con los lavados.',
  linen: 'El lino se ablanda con el uso, y sus arrugas son parte de su encanto.',
  wool: 'La lana conserva bien el calor.',
  silk: 'La seda refleja la luz con un brillo suave.',
  leather: 'El cuero adquiere su propia pátina con el tiempo.',
  canvas: 'La lona se vuelve más flexible con el uso.',
  velvet: 'El terciopelo cambia de matiz según la luz.',
  straw: 'La paja aporta textura y ligereza.',
  wood: 'La veta de la madera varía de una pieza a otra.',
  oak: 'El roble se reconoce por su veta marcada.',
  glass: 'El vidrio no retiene olores.',
  stoneware: 'El gres se cuece a alta temperatura, y por eso es tan denso.',
  porcelain: 'La porcelana destaca por su grano fino.',
  'stainless steel': 'El acero inoxidable resiste bien el óxido.',
  'cast iron': 'El hierro fundido conserva el calor mucho tiempo.',
  brass: 'El latón adquiere pátina con el tiempo.',
  copper: 'El cobre se oscurece con el tiempo.',
  'sterling silver': 'La plata de ley recupera el brillo con un paño suave.',
  'soy wax': 'La cera de soja es de origen vegetal.',
};
