import type { LanguagePack } from '../../grammar/pack';

export const voices: LanguagePack['voices'] = {
  plain: {
    intros: ['Conheça {this}.', 'Hoje o destaque vai para {this}.', 'Agora na loja: {this}.'],
    pitches: [
      '{it} {is} uma boa escolha para {use}, {use2} ou {use3}.',
      '{it} serve{m} tanto para {use} quanto para {use2}.',
      'Para {use} ou para {use2}, {it} {is} uma escolha certeira.',
      '{it} funciona{m} bem para {use} e também para {use2}.',
      'Conheça {this}, para {use}, {use2} e {use3}.',
      'Conheça {name}: {a} para {use} e {use2}.',
    ],
    captions: [
      '{a} para {use} e {use2}.',
      'Separamos {this} para {use}.',
      'Na foto, {this} para {use}.',
      '{name}: {a} para {use} e {use2}.',
    ],
    listHeads: [
      '{this} [vai|vão] bem para:',
      'Lembre de {this} para:',
      '{this}, uma boa escolha para:',
    ],
    closers: [],
    linkCalls: [
      'Todos os detalhes no link da bio.',
      'Você encontra no link da bio.',
      'Link na bio.',
      'Você encontra na loja {shop}, link na bio.',
    ],
    replyCalls: [
      'Responda aqui embaixo e mande uma mensagem se tiver dúvidas.',
      'Conte aqui. Para fazer o pedido, mande uma mensagem.',
      'Conte nos comentários e mande uma mensagem se quiser pedir.',
      '[Disponível|Disponíveis] na loja {shop}. Qualquer dúvida, fale com a gente.',
    ],
  },
  warm: {
    intros: ['Temos um carinho especial por {this}.', 'Venha conhecer {this}.'],
    pitches: [
      '{it} {is} um amor para {use}, e também para {use2}.',
      '{it} seria{m} uma ideia linda para {use} ou {use2}.',
      'Para {use} ou para {use2}, {it} [tem|têm] tudo para agradar.',
      'Com carinho, apresentamos {name}, {a} para {use} e {use2}.',
    ],
    captions: [
      'Temos um carinho especial por {this}, principalmente para {use}.',
      'Nosso xodó para {use}: {this}.',
      'Com carinho, apresentamos {name}, {a} para {use}.',
    ],
    listHeads: [
      'A gente ama {this} para:',
      'Escolhemos com carinho {this} para:',
      '{this}, que boa ideia para:',
    ],
    closers: [
      'Tomara que você goste tanto quanto a gente.',
      'A gente acha que você vai adorar.',
      'Com carinho, toda a equipe {shop}.',
    ],
    linkCalls: [
      'Passe para ver, o link está na bio.',
      'Sem pressa: o link espera por você na bio.',
      'Venha visitar a loja {shop}, link na bio.',
    ],
    replyCalls: [
      'Conte nos comentários, a gente adora ler.',
      'Conte para a gente. Se tiver dúvidas, vai ser um prazer ajudar.',
      'Escreva para a equipe {shop}, vai ser um prazer ajudar.',
    ],
  },
  playful: {
    intros: ['Olha só quem apareceu: {this}!', 'Abram alas para {this}!'],
    pitches: [
      'Precisa de uma desculpa para levar {this}? Temos três: {use}, {use2} e {use3}.',
      'Você vai dizer que {it} {is} só para {use}, mas serve{m} para {use2} também.',
      'Oficialmente, {it} {is} para {use}. Cá entre nós, para {use2} também.',
      'Conheça {name}, {a} com grandes planos para {use}!',
    ],
    captions: [
      '{this}, às ordens para {use}!',
      'A paixão do momento: {this}. A desculpa do momento: {use}.',
      'Conheça {name}, {a} com grandes planos para {use}!',
    ],
    listHeads: [
      'Nossas desculpas para levar {this}:',
      'POV: você encontra {this} e já pensa em tudo isto:',
      '{this} se candidata{m} para:',
    ],
    closers: [
      'Vai, a gente sabe que você quer.',
      'Prometemos não contar para ninguém.',
      'Estava esperando um sinal? Aqui está.',
      'Estava esperando um sinal? {shop} mandou este.',
    ],
    linkCalls: [
      'Link na bio. Você já sabe o que fazer!',
      'O link está na bio, com cara de inocente.',
      'Corre para a loja {shop}, link na bio!',
    ],
    replyCalls: [
      'Pode confessar nos comentários!',
      'Marque aquela pessoa que nunca entende as suas indiretas!',
      'Confesse nos comentários e passe na loja {shop}!',
    ],
  },
  luxurious: {
    intros: ['Apresentamos {this}.', 'Um momento para {this}.'],
    pitches: [
      '{it} {is} uma escolha criteriosa, tanto para {use} quanto para {use2}.',
      'Para {use}, assim como para {use2}, {it} {is} uma escolha de bom gosto.',
      '{it} {is} uma bela escolha para {use}, e também para {use2}.',
      'Apresentamos {name}: {a}, escolhid{o} para {use} e {use2}.',
    ],
    captions: [
      '{this}, escolhid{o} para {use}.',
      'Sugerimos {this} para {use}.',
      'Apresentamos {name}: {a} para {use}.',
    ],
    listHeads: [
      '{this}, reservad{o} para:',
      '{this}, escolhid{o} para:',
      'Apresentamos {this}, para:',
    ],
    closers: [
      'Um prazer discreto, e só seu.',
      'Porque escolher bem leva tempo.',
      'Uma seleção {shop}.',
    ],
    linkCalls: [
      'Descubra mais no link do nosso perfil.',
      'Convidamos você a olhar de perto. O link está no perfil.',
      'Descubra na loja {shop}, pelo link do nosso perfil.',
    ],
    replyCalls: [
      'Conte para nós. Será um prazer atender você por mensagem.',
      'Vamos adorar saber. Para mais informações, mande uma mensagem.',
      'A equipe {shop} está à sua disposição por mensagem privada.',
    ],
  },
  bold: {
    intros: ['{this}. Sem mais.', '{this}. Ponto final.'],
    pitches: [
      'Para {use}. Para {use2}. {it} [dá|dão] conta.',
      '{use}. {use2}. {use3}. {it} [está|estão] pront{o}.',
      '{use}? {use2}? {it} resolve{m}.',
      'Conheça {name}. {a} para {use}.',
    ],
    captions: [
      '{this}. Para {use}. Para {use2}. Para você.',
      '{use}? Resolvido com {this}.',
      '{name}. {a}. Tudo para {use}.',
    ],
    listHeads: [
      '{this}. Pront{o} para:',
      'Pare tudo. Leve {this} para:',
      '{this}. Nossa aposta para:',
    ],
    closers: [
      'Garanta [o seu|a sua|os seus|as suas].',
      'Agora é com você.',
      'Sem pensar duas vezes.',
      'Já na loja {shop}.',
    ],
    linkCalls: ['Link na bio. Vai.', 'Quer? Link na bio.', '{shop}. Link na bio. Vai.'],
    replyCalls: [
      'Responda aqui. Para pedir, mande uma mensagem.',
      'Responda aqui. Depois, é só pedir.',
      'Responda aqui. Para pedir, fale com a loja {shop}.',
    ],
  },
};
