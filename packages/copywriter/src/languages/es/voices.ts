import type { LanguagePack } from '../../grammar/pack';

export const voices: LanguagePack['voices'] = {
  plain: {
    intros: ['Aquí tienes {this}.', 'Hoy te enseñamos {this}.', 'Ahora en la tienda: {this}.'],
    pitches: [
      '{it} {es} una buena opción para {use}, {use2} o {use3}.',
      '{it} va{n} igual de bien para {use} que para {use2}.',
      'Para {use} o para {use2}, {it} {es} un acierto.',
      '{it} viene{n} bien tanto para {use} como para {use2}.',
      'Aquí tienes {a} para {use}, {use2} y {use3}.',
      'Te presentamos {name}: {a} para {use} y {use2}.',
    ],
    captions: [
      '{a} para {use} y {use2}.',
      'Hemos elegido {this} para {use}.',
      'En la foto, {this} para {use}.',
      '{name}: {a} para {use} y {use2}.',
    ],
    listHeads: [
      '{this} va{n} bien para:',
      'Ten en cuenta {this} para:',
      '{this}, una buena opción para:',
    ],
    closers: [],
    linkCalls: [
      'Todos los detalles en el enlace de la bio.',
      'Encuéntra{lo} en el enlace de la bio.',
      'Enlace en la bio.',
      'Encuéntra{lo} en {shop}, enlace en la bio.',
    ],
    replyCalls: [
      'Te leemos en los comentarios, y resolvemos tus dudas por mensaje.',
      'Te leemos. Para hacer tu pedido, envíanos un mensaje.',
      'Cuéntanoslo en los comentarios y escríbenos si quieres hacer un pedido.',
      'Disponible en {shop}. Escríbenos si tienes dudas.',
    ],
  },
  warm: {
    intros: ['Tenemos debilidad por {this}.', 'Ven a conocer {this}.'],
    pitches: [
      '{it} nos encanta{n} para {use}, y también para {use2}.',
      '{it} sería{n} una idea preciosa para {use} o {use2}.',
      'Para {use} o para {use2}, {it} tiene{n} todo para gustarte.',
      'Te presentamos {name}, {a} que nos encanta{n} para {use} y {use2}.',
    ],
    captions: [
      'Tenemos debilidad por {this}, sobre todo para {use}.',
      'Nuestra debilidad para {use}: {this}.',
      'Te presentamos {name}, {a} para {use}.',
    ],
    listHeads: [
      'Nos encanta{n} {this} para:',
      'Hemos elegido con cariño {this} para:',
      '{this}, qué buena idea para:',
    ],
    closers: [
      'Ojalá {lo} disfrutes tanto como nosotros.',
      'Creemos que te va{n} a encantar.',
      'Con cariño, todo el equipo de {shop}.',
    ],
    linkCalls: [
      'Pásate a vernos, el enlace está en la bio.',
      'Sin prisa: el enlace te espera en la bio.',
      'Pásate por {shop}, enlace en la bio.',
    ],
    replyCalls: [
      'Cuéntanoslo en los comentarios, nos encanta leerte.',
      'Cuéntanos, y si tienes dudas te ayudamos con mucho gusto.',
      'Escríbenos, en {shop} te ayudamos con mucho gusto.',
    ],
  },
  playful: {
    intros: ['¡Mira quién ha llegado: {this}!', '¡Atención, que viene{n} {this}!'],
    pitches: [
      '¿Buscas una excusa para llevarte {this}? Tenemos tres: {use}, {use2} y {use3}.',
      'Dirás que {it} {es} solo para {use}, pero también vale{n} para {use2}.',
      'Oficialmente, {it} {es} para {use}. Entre tú y yo, también para {use2}.',
      '¡Te presentamos {name}, {a} con grandes planes para {use}!',
    ],
    captions: [
      '¡{this}, a tus órdenes para {use}!',
      'El flechazo del momento: {this}. La excusa del momento: {use}.',
      '¡Te presentamos {name}, {a} con grandes planes para {use}!',
    ],
    listHeads: [
      'Nuestras excusas para llevarnos {this}:',
      'POV: encuentras {this} y ya estás pensando en:',
      '{this} se presenta{n} para:',
    ],
    closers: [
      'Venga, si lo estás deseando.',
      'No se lo contaremos a nadie.',
      '¿Esperabas una señal? Aquí la tienes.',
      '¿Esperabas una señal? Te la manda {shop}.',
    ],
    linkCalls: [
      'Enlace en la bio. ¡Ya sabes qué hacer!',
      'El enlace está en la bio, haciéndose el inocente.',
      '¡Corre a {shop}, enlace en la bio!',
    ],
    replyCalls: [
      '¡Confiesa en los comentarios!',
      '¡Etiqueta a esa persona que nunca entiende tus indirectas!',
      '¡Confiesa en los comentarios y pásate por {shop}!',
    ],
  },
  luxurious: {
    intros: ['Presentamos {this}.', 'Un momento para {this}.'],
    pitches: [
      '{it} {es} una elección cuidada, tanto para {use} como para {use2}.',
      'Tanto para {use} como para {use2}, {it} {es} una elección con estilo.',
      'Recomendamos {this} para {use}, y también para {use2}.',
      'Presentamos {name}: {a}, elegid{o} para {use} y {use2}.',
    ],
    captions: [
      '{this}, elegid{o} para {use}.',
      'Proponemos {this} para {use}.',
      'Presentamos {name}: {a} para {use}.',
    ],
    listHeads: [
      '{this}, reservad{o} para:',
      '{this}, elegid{o} para:',
      'Presentamos {this}, para:',
    ],
    closers: [
      'Un placer discreto, y solo tuyo.',
      'Porque elegir bien lleva su tiempo.',
      'Una selección de {shop}.',
    ],
    linkCalls: [
      'Descubre más en el enlace de nuestro perfil.',
      'Te invitamos a mirar de cerca. El enlace está en nuestro perfil.',
      'Descúbre{lo} en {shop}, desde el enlace de nuestro perfil.',
    ],
    replyCalls: [
      'Cuéntanoslo. Será un placer asesorarte por mensaje privado.',
      'Nos encantará leerte. Para cualquier consulta, escríbenos.',
      'En {shop} será un placer asesorarte por mensaje privado.',
    ],
  },
  bold: {
    intros: ['{this}. Sobran las palabras.', '{this}. Y punto.'],
    pitches: [
      'Para {use}. Para {use2}. {it} no falla{n}.',
      '{use}. {use2}. {use3}. {it} {es} la respuesta.',
      '¿{use}? ¿{use2}? {it} puede{n} con todo.',
      'Esto es {name}. {a} para {use}.',
    ],
    captions: [
      '{this}. Para {use}. Para {use2}. Para ti.',
      '¿{use}? Resuelto con {this}.',
      '{name}. {a}. Todo para {use}.',
    ],
    listHeads: [
      '{this}. A punto para:',
      'Alto ahí. Elige {this} para:',
      '{this}. Nuestra apuesta para:',
    ],
    closers: ['Haz{lo} tuy{o}.', 'Te toca.', 'Sin pensarlo dos veces.', 'Ya en {shop}.'],
    linkCalls: [
      'Enlace en la bio. Ya.',
      '¿{lo} quieres? Enlace en la bio.',
      '{shop}. Enlace en la bio. Ya.',
    ],
    replyCalls: [
      'Responde aquí. Para pedir, escríbenos.',
      'Responde aquí. Y haz{lo} tuy{o}.',
      'Responde aquí. Para pedir, escribe a {shop}.',
    ],
  },
};
