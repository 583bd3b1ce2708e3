import type { LanguagePack } from '../../grammar/pack';

export const voices: LanguagePack['voices'] = {
  plain: {
    intros: [
      'Conheça {this}.',
      'Hoje o destaque vai para {this}.',
      'Agora na loja: {this}.',
      'Veja de perto {this}.',
    ],
    pitches: [
      'Para {use} ou para {use2}, {it} {is} uma boa pedida.',
      '{it} funciona{m} bem para {use} e também para {use2}.',
      '{it} [vai|vão] bem para {use} e para {use2}.',
      '{it} {is} ótim{o} para {use} e para {use2}.',
    ],
    captions: [
      '{a} para {use} e para {use2}.',
      'Nossa sugestão para {use}: {this}.',
      'Agora na loja: {this}, para {use} ou para {use2}.',
      'Conheça {this}, para {use} e para {use2}.',
    ],
    listHeads: [
      '{it} {is} [ideal|ideais]:',
      'Anote {this} na lista:',
      'Três ideias para {this}:',
      'A gente indica {this}:',
    ],
    closers: [],
    linkCalls: [
      'Todos os detalhes no link da bio.',
      'Você encontra no link da bio.',
      'Link na bio.',
      'Faça seu pedido pelo link da bio.',
      'Você encontra na loja {shop}, link na bio.',
      'Veja mais da loja {shop} no link da bio.',
    ],
    replyCalls: [
      'Responda aqui embaixo e mande uma mensagem se tiver dúvidas.',
      'Conte aqui. Para fazer o pedido, mande uma mensagem.',
      'Conte nos comentários e mande uma mensagem se quiser pedir.',
      'Conte aqui. Para fazer o pedido, fale com a loja {shop}.',
    ],
  },
  warm: {
    intros: [
      'Temos um carinho especial por {this}.',
      'Venha conhecer {this}.',
      'Não víamos a hora de mostrar {this}.',
      'Com carinho, apresentamos {this}.',
    ],
    pitches: [
      '{it} fica{m} ótim{o} para {use}, e também para {use2}.',
      '{it} seria{m} uma ideia linda para {use} ou para {use2}.',
      '{it} nos conquist[ou|aram] principalmente para {use}.',
    ],
    captions: [
      'Temos um carinho especial por {this}, principalmente para {use}.',
      'Nosso xodó para {use}: {this}.',
      'Uma ideia linda para {use} ou para {use2}: {this}.',
      'Não víamos a hora de mostrar {this}, que a gente ama para {use}.',
    ],
    listHeads: [
      'A gente ama {this}:',
      'Nossas ideias favoritas para {this}:',
      'Pensamos em {this}:',
    ],
    closers: ['Com carinho, equipe {shop}.', 'Que bom ter você na loja {shop}.'],
    linkCalls: [
      'Passe para ver, o link está na bio.',
      'Sem pressa: o link espera por você na bio.',
      'Tem mais para ver no link da bio.',
      'Venha visitar a loja {shop}, link na bio.',
      'A loja {shop} está sempre de portas abertas. Link na bio.',
    ],
    replyCalls: [
      'Conte nos comentários, a gente adora ler.',
      'Conte para a gente. Se tiver dúvidas, vai ser um prazer ajudar.',
      'Queremos muito saber a sua resposta.',
      'Conte para a gente, a equipe {shop} lê tudo.',
    ],
  },
  playful: {
    intros: [
      'Olha só quem apareceu: {this}!',
      'Abram alas para {this}!',
      'Rufem os tambores para {this}!',
      'Interrompemos o seu feed para mostrar {this}.',
    ],
    pitches: [
      'Precisa de uma desculpa? {it} [tem|têm] três: {use}, {use2} e {use3}.',
      'Se alguém perguntar, {it} {is} para {use}. E para {use2}. E para {use3}.',
    ],
    captions: [
      '{this}, às ordens para {use}!',
      'A paixão do momento: {this}. A desculpa do momento: {use}.',
      'Não estamos dizendo que você precisa de {this} para {use}. Só vamos deixar isso aqui.',
      'A gente já falou de {this}? Para {use}, fica a dica.',
    ],
    listHeads: [
      'Nossas desculpas para levar {this}:',
      'POV: você encontra {this} e já faz planos:',
      '{it} se candidata{m}:',
      'Motivos seríssimos para levar {this}:',
    ],
    closers: [
      'Vai, a gente sabe que você quer.',
      'Se você leu até aqui, já sabe a resposta.',
      'Estava esperando um sinal? Aqui está.',
      'Estava esperando um sinal? A loja {shop} mandou este.',
      'A loja {shop} não se responsabiliza por amor à primeira vista.',
    ],
    linkCalls: [
      'Link na bio. Você já sabe o que fazer!',
      'O link está na bio, com cara de inocente.',
      'Link na bio, sem pressão. Só um pouquinho.',
      'Corre para a loja {shop}, link na bio!',
      'A loja {shop} está a um toque, link na bio!',
    ],
    replyCalls: [
      'Pode confessar nos comentários!',
      'Responda e marque quem precisa ver isso!',
      'Conta aí, que ninguém vai julgar!',
      'Confesse nos comentários e passe na loja {shop}!',
    ],
  },
  luxurious: {
    intros: [
      'Apresentamos {this}.',
      'Um momento para {this}.',
      'Permita-nos apresentar {this}.',
      'Descubra {this}.',
    ],
    pitches: [
      'Para {use} ou para {use2}, {it} [traz|trazem] um toque de distinção.',
      '{it} {is} especialmente indicad{o} para {use} e para {use2}.',
      '{it} [cai|caem] muito bem para {use}.',
    ],
    captions: [
      'Para {use}, sugerimos {this}.',
      'Podemos sugerir {this} para {use}?',
      'Apresentamos {this}, para {use} e para {use2}.',
      'Nossa recomendação para {use}: {this}.',
    ],
    listHeads: ['Recomendamos {this}:', 'Descubra {this}:', 'Apresentamos {this}:'],
    closers: ['Uma seleção {shop}.', 'A equipe {shop} terá prazer em atender você.'],
    linkCalls: [
      'Descubra mais no link do nosso perfil.',
      'Convidamos você a olhar de perto. O link está no perfil.',
      'Os detalhes esperam por você no link do nosso perfil.',
      'Descubra na loja {shop}, pelo link do nosso perfil.',
      'Visite a loja {shop} pelo link do nosso perfil.',
    ],
    replyCalls: [
      'Conte para nós. Será um prazer atender você por mensagem.',
      'Vamos adorar saber. Para mais informações, mande uma mensagem.',
      'Vamos adorar saber. A equipe {shop} também atende por mensagem privada.',
    ],
  },
  bold: {
    intros: [
      '{this}. Sem mais.',
      '{this}. Ponto final.',
      'Abra espaço para {this}.',
      'Todos os olhos em {this}.',
    ],
    pitches: [
      'Para {use}. Para {use2}. {it} [dá|dão] conta.',
      '{use}. {use2}. {use3}. {it} [está|estão] pront{o}.',
      '{use}? {use2}? {it} resolve{m}.',
    ],
    captions: [
      '{this}. Para {use}. Para {use2}. Para você.',
      '{use}? Resolvido com {this}.',
      'Você quer algo para {use}. Você quer {this}.',
      'Abra espaço para {this}. Para {use} e muito mais.',
    ],
    listHeads: ['{this}. Pront{o}:', 'Pare tudo. Leve {this}:', '{this}. Três motivos:'],
    closers: [
      'Peça já [o seu|a sua|os seus|as suas].',
      'Agora é com você.',
      'Sem pensar duas vezes.',
      'Já na loja {shop}.',
      'Na loja {shop}. Agora é com você.',
    ],
    linkCalls: [
      'Link na bio. Vai.',
      'Quer? Link na bio.',
      'Um toque. Link na bio.',
      '{shop}. Link na bio. Vai.',
      'Já na loja {shop}. Link na bio.',
    ],
    replyCalls: [
      'Responda aqui. Para pedir, mande uma mensagem.',
      'Responda aqui. Depois, é só pedir.',
      'Responda aqui. Para pedir, fale com a loja {shop}.',
    ],
  },
};
