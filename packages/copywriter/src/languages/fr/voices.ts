import type { LanguagePack } from '../../grammar/pack';

export const voices: LanguagePack['voices'] = {
  plain: {
    intros: [
      'Voici {this}.',
      "Aujourd'hui, gros plan sur {this}.",
      'En boutique en ce moment : {this}.',
    ],
    pitches: [
      '{it} {est} un bon choix pour {use}, {use2} ou {use3}.',
      '{it} [convient|conviennent] aussi bien pour {use} que pour {use2}.',
      'Pour {use} comme pour {use2}, {it} [a|ont] toute [sa|leur] place.',
      'Pour {use} ou pour {use2}, {it} {est} tout indiqué{e}.',
      'Voici {a} pour {use}, {use2} et {use3}.',
      'Voici {name}, {a} à choisir pour {use} ou {use2}.',
    ],
    captions: [
      '{a} pour {use} et {use2}.',
      'Nous avons retenu {this} pour {use}.',
      'En photo : {this}, pour {use}.',
      '{name} : {a} pour {use} et {use2}.',
    ],
    listHeads: [
      '{this}, on {le} choisit pour :',
      'Pensez à {this} pour :',
      '{this}, une bonne idée pour :',
    ],
    closers: [],
    linkCalls: [
      'Tous les détails via le lien en bio.',
      'Retrouvez-{le} via le lien en bio.',
      'Lien en bio.',
      'À retrouver chez {shop}, lien en bio.',
    ],
    replyCalls: [
      'Dites-le-nous en commentaire, et écrivez-nous pour toute question.',
      'Dites-le-nous ici. Pour commander, envoyez-nous un message.',
      'Répondez en commentaire, et écrivez-nous pour commander.',
      'Disponible chez {shop}. Écrivez-nous pour toute question.',
    ],
  },
  warm: {
    intros: ['Nous avons un faible pour {this}.', 'Venez découvrir {this}.'],
    pitches: [
      '{it} nous [plaît|plaisent] autant pour {use} que pour {use2}.',
      '{it} [serait|seraient] une jolie idée pour {use} ou {use2}.',
      'Pour {use} comme pour {use2}, {it} [a|ont] tout pour vous plaire.',
      'Nous vous présentons {name}, {a} que nous aimons pour {use} et {use2}.',
    ],
    captions: [
      'Nous avons un faible pour {this}, surtout pour {use}.',
      'Notre coup de cœur pour {use} : {this}.',
      'Nous vous présentons {name}, {a} pour {use}.',
    ],
    listHeads: [
      'On aime {this} pour :',
      'Nous avons choisi {this} pour :',
      'Notre coup de cœur, {this}, pour :',
    ],
    closers: [
      'Nous espérons que vous {le} aimerez autant que nous.',
      'Nous avons hâte de {le} savoir chez vous.',
      "Avec toute l'affection de l'équipe {shop}.",
    ],
    linkCalls: [
      'Passez nous voir, le lien est en bio.',
      'Prenez votre temps, le lien vous attend en bio.',
      'Passez nous voir chez {shop}, lien en bio.',
    ],
    replyCalls: [
      'Racontez-nous en commentaire, nous adorons vous lire.',
      'Dites-nous tout, nous répondons avec plaisir.',
      "Écrivez-nous, l'équipe {shop} vous répond avec plaisir.",
    ],
  },
  playful: {
    intros: ['Tiens, tiens, regardez qui voilà : {this} !', 'Coucou, voici {this} !'],
    pitches: [
      "{it} vous [fait|font] de l'œil ? Voici trois excuses : {use}, {use2} et {use3}.",
      '{it} {est} déjà volontaire{s} pour {use} et {use2}.',
      'Officiellement, {it} {est} là pour {use}. Officieusement, pour {use2} aussi.',
      'Voici {name}, {a} qui [a|ont] de grands projets pour {use} !',
    ],
    captions: [
      "{this}, présent{e} à l'appel pour {use} !",
      "Le craquage du moment : {this}. L'excuse du moment : {use}.",
      'Voici {name}, {a} qui [a|ont] de grands projets pour {use} !',
    ],
    listHeads: [
      'Nos excuses pour craquer sur {this} :',
      'POV : vous tombez sur {this} et vous pensez déjà à tout ça :',
      '{this} [postule|postulent] pour :',
    ],
    closers: [
      "Allez, vous en mourez d'envie.",
      'Promis, on ne dira rien.',
      'Vous attendiez un signe ? Le voici.',
      "Vous attendiez un signe ? {shop} vous l'envoie.",
    ],
    linkCalls: [
      'Lien en bio. Vous savez quoi faire !',
      "Le lien est en bio, l'air de rien.",
      'Filez chez {shop}, lien en bio !',
    ],
    replyCalls: [
      'Avouez tout en commentaire !',
      'Identifiez la personne qui ne comprend jamais vos allusions !',
      'Avouez tout en commentaire, puis filez chez {shop} !',
    ],
  },
  luxurious: {
    intros: ['Découvrez {this}.', 'Un instant pour {this}.'],
    pitches: [
      '{it} {est} un beau choix, pour {use} comme pour {use2}.',
      'Pour {use} autant que pour {use2}, {it} [apporte|apportent] une distinction discrète.',
      "{it} [s'impose|s'imposent] avec naturel pour {use}, et tout autant pour {use2}.",
      'Découvrez {name} : {a}, choisi{e} pour {use} et {use2}.',
    ],
    captions: [
      '{this}, choisi{e} pour {use}.',
      'Nous vous proposons {this} pour {use}.',
      'Découvrez {name} : {a} pour {use}.',
    ],
    listHeads: [
      '{this}, une évidence pour :',
      '{this}, choisi{e} pour :',
      'Découvrez {this}, pour :',
    ],
    closers: [
      "Un plaisir discret, qui n'appartient qu'à vous.",
      'Pour qui prend le temps de bien choisir.',
      'Une sélection signée {shop}.',
    ],
    linkCalls: [
      'À découvrir depuis le lien de notre profil.',
      'Nous vous invitons à suivre le lien de notre profil.',
      'À découvrir chez {shop}, depuis le lien de notre profil.',
    ],
    replyCalls: [
      'Dites-le-nous. Pour un conseil, écrivez-nous en privé.',
      'Nous serons ravis de vous lire, ici ou en message privé.',
      '{shop} se tient à votre disposition en message privé.',
    ],
  },
  bold: {
    intros: ['{this}. Tout est dit.', '{this}. Point final.'],
    pitches: [
      'Pour {use}. Pour {use2}. {it} [assure|assurent].',
      '{use}. {use2}. {use3}. {it} [répond|répondent] présent.',
      '{use} ? {use2} ? {it} {est} là pour ça.',
      'Voici {name}. {a} pour {use}.',
    ],
    captions: [
      '{this}. Pour {use}. Pour {use2}. Pour vous.',
      "{use} ? C'est réglé, avec {this}.",
      '{name}. {a}. À fond pour {use}.',
    ],
    listHeads: [
      '{this}. Prêt{e} pour :',
      'Stop. Adoptez {this} pour :',
      '{this}. Notre choix pour :',
    ],
    closers: ['Adoptez-{le}.', 'À vous de jouer.', 'Sans hésiter.', "C'est chez {shop}."],
    linkCalls: [
      'Lien en bio. Foncez.',
      'Vous {le} voulez ? Lien en bio.',
      '{shop}. Lien en bio. Foncez.',
    ],
    replyCalls: [
      'Répondez ici. Pour commander, écrivez-nous.',
      'Répondez ici. Puis adoptez-{le}.',
      'Répondez ici. Pour commander, écrivez à {shop}.',
    ],
  },
};
