import type { LanguagePack } from '../../grammar/pack';

export const voices: LanguagePack['voices'] = {
  plain: {
    intros: [
      'Découvrez {this}.',
      "Aujourd'hui, gros plan sur {this}.",
      'En boutique en ce moment : {this}.',
      'Nous vous présentons {this}.',
    ],
    pitches: [
      'Pour {use} ou pour {use2}, {it} [a|ont] toute [sa|leur] place.',
      '{it} {est} un bon choix pour {use} et pour {use2}.',
      'Pour {use} ou pour {use2}, {it} {est} tout indiqué{e}.',
      '{it} vous [servira|serviront] pour {use} et pour {use2}.',
    ],
    captions: [
      '{a} pour {use} et pour {use2}.',
      'Notre suggestion pour {use} : {this}.',
      'En boutique en ce moment : {this}, pour {use} ou pour {use2}.',
    ],
    listHeads: [
      'Pensez à {this} pour :',
      'Trois idées pour {this} :',
      'Nous conseillons {this} pour :',
      'On choisit {this} pour :',
    ],
    closers: [],
    linkCalls: [
      'Tous les détails via le lien en bio.',
      'Retrouvez-{le} via le lien en bio.',
      'Lien en bio.',
      'Pour commander, suivez le lien en bio.',
      'À retrouver chez {shop}, lien en bio.',
      'Commandez chez {shop} via le lien en bio.',
    ],
    replyCalls: [
      'Dites-le-nous en commentaire, et écrivez-nous pour toute question.',
      'Répondez en commentaire. Pour commander, envoyez-nous un message.',
      'Les commentaires sont ouverts, notre messagerie aussi.',
      'Dites-le-nous en commentaire. Pour commander, écrivez à {shop}.',
    ],
  },
  warm: {
    intros: [
      'Nous avons un faible pour {this}.',
      'Venez découvrir {this}.',
      'Nous avions hâte de vous montrer {this}.',
      'Laissez-nous vous présenter {this}.',
    ],
    pitches: [
      "C'est surtout pour {use} que {it} nous [plaît|plaisent].",
      '{it} nous [plaît|plaisent] beaucoup pour {use} et pour {use2}.',
      'Pour {use} ou pour {use2}, {it} [sera|seront] vite adopté{e}.',
    ],
    captions: [
      'Nous avons un faible pour {this}, surtout pour {use}.',
      'Notre coup de cœur pour {use} : {this}.',
      'Une jolie idée pour {use} ou pour {use2} : {this}.',
      'Nous avions hâte de vous montrer {this}, que nous aimons pour {use}.',
    ],
    listHeads: [
      'On aime {this} pour :',
      'Nos idées préférées pour {this} :',
      'Nous avons un faible pour {this}, surtout pour :',
      'On a pensé à {this} pour :',
    ],
    closers: ['À bientôt chez {shop}.', "Toute l'équipe {shop} vous remercie de votre visite."],
    linkCalls: [
      'Passez nous voir, le lien est en bio.',
      'Prenez votre temps, le lien vous attend en bio.',
      'Il y a plus à voir via le lien en bio.',
      'Passez nous voir chez {shop}, lien en bio.',
      'Vous êtes toujours les bienvenus chez {shop}, lien en bio.',
    ],
    replyCalls: [
      'Racontez-nous en commentaire, nous adorons vous lire.',
      'Dites-nous tout, nous répondons avec plaisir.',
      'Racontez-nous, et écrivez-nous si nous pouvons vous aider.',
      "Dites-nous tout, l'équipe {shop} vous répond avec plaisir.",
    ],
  },
  playful: {
    intros: [
      'Tiens, tiens, regardez qui voilà : {this} !',
      'Roulement de tambour pour {this} !',
      'Nous interrompons votre fil pour vous montrer {this}.',
      'Tout le monde dit bonjour à {this} !',
    ],
    pitches: [
      "{it} vous [fait|font] de l'œil ? Voici trois excuses : {use}, {use2} et {use3}.",
      '{it} {est} déjà volontaire{s} pour {use} et pour {use2}.',
      'Si on vous demande, {it} {est} pour {use}. Et pour {use2}. Et pour {use3}.',
    ],
    captions: [
      "{this}, présent{e} à l'appel pour {use} !",
      "Le craquage du moment : {this}. L'excuse du moment : {use}.",
      "On ne dit pas qu'il vous faut {this} pour {use}. On pose juste ça là.",
      'On vous a déjà parlé de {this} ? Pour {use}, on y pense beaucoup.',
    ],
    listHeads: [
      'Nos excuses pour craquer sur {this} :',
      'POV : vous tombez sur {this} et vous pensez déjà à tout ça :',
      '{it} [postule|postulent] pour :',
      'Trois raisons très sérieuses de prendre {this} :',
    ],
    closers: [
      "Allez, vous en mourez d'envie.",
      "Vous avez lu jusqu'ici, c'est un signe.",
      'Vous attendiez un signe ? Le voici.',
      "Vous attendiez un signe ? {shop} vous l'envoie.",
      '{shop} décline toute responsabilité en cas de coup de foudre.',
    ],
    linkCalls: [
      'Lien en bio. Vous savez quoi faire !',
      "Le lien est en bio, l'air de rien.",
      'Lien en bio, sans pression. Enfin, presque.',
      'Filez chez {shop}, lien en bio !',
      '{shop} est à un clic, lien en bio !',
    ],
    replyCalls: [
      'Avouez tout en commentaire !',
      "Répondez, puis identifiez quelqu'un qui devrait voir ça !",
      'On attend vos réponses, et on ne juge pas !',
      'Avouez tout en commentaire, puis filez chez {shop} !',
    ],
  },
  luxurious: {
    intros: [
      'Découvrez {this}.',
      'Arrêtons-nous un instant sur {this}.',
      'Permettez-nous de vous présenter {this}.',
      'Regard sur {this}.',
    ],
    pitches: [
      "{it} [s'impose|s'imposent] avec naturel pour {use} et pour {use2}.",
      'Pour {use} ou pour {use2}, {it} [apporte|apportent] une note de raffinement.',
      "{it} [s'apprécie|s'apprécient] tout particulièrement pour {use}.",
    ],
    captions: [
      'Pour {use}, nous vous proposons {this}.',
      'Pouvons-nous vous suggérer {this} pour {use} ?',
      'Notre choix pour {use} : {this}.',
    ],
    listHeads: [
      'Nous recommandons {this} pour :',
      'Découvrez {this}, pour :',
      "{it} [s'impose|s'imposent] pour :",
    ],
    closers: ['Une sélection signée {shop}.', '{shop} se fera un plaisir de vous conseiller.'],
    linkCalls: [
      'À découvrir depuis le lien de notre profil.',
      'Nous vous invitons à suivre le lien de notre profil.',
      'Tous les détails vous attendent sur notre profil.',
      'À découvrir chez {shop}, depuis le lien de notre profil.',
      '{shop} vous accueille depuis le lien de notre profil.',
    ],
    replyCalls: [
      'Dites-le-nous. Pour un conseil, écrivez-nous en privé.',
      'Nous serons ravis de vous lire, ici ou en message privé.',
      'Nous serons ravis de vous lire. {shop} vous conseille aussi en message privé.',
    ],
  },
  bold: {
    intros: [
      '{this}. Tout est dit.',
      '{this}. Point final.',
      'Place à {this}.',
      'Tous les regards sur {this}.',
    ],
    pitches: [
      'Pour {use}. Pour {use2}. {it} [assure|assurent].',
      '{use}. {use2}. {use3}. {it} [répond|répondent] présent.',
      '{use} ? {use2} ? {it} {est} là pour ça.',
    ],
    captions: [
      '{this}. Pour {use}. Pour {use2}. Pour vous.',
      "{use} ? C'est réglé, avec {this}.",
      'Il vous faut quelque chose pour {use}. Il vous faut {this}.',
      'Place à {this}. Pour {use}, et pas seulement.',
    ],
    listHeads: ['{this}. Prêt{e} pour :', 'Stop. Adoptez {this} pour :', '{this}. Trois raisons :'],
    closers: [
      'Adoptez-{le}.',
      'À vous de jouer.',
      "N'hésitez plus.",
      "C'est chez {shop}.",
      'Chez {shop}. À vous de jouer.',
    ],
    linkCalls: [
      'Lien en bio. Foncez.',
      'Vous {le} voulez ? Lien en bio.',
      'Un clic. Lien en bio.',
      '{shop}. Lien en bio. Foncez.',
      "C'est chez {shop}. Lien en bio.",
    ],
    replyCalls: [
      'Répondez ici. Pour commander, écrivez-nous.',
      'On attend votre réponse. Et votre message.',
      'Répondez ici. Pour commander, écrivez à {shop}.',
    ],
  },
};
