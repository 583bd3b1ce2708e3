import type { LanguagePack } from '../../grammar/pack';

export const voices: LanguagePack['voices'] = {
  plain: {
    intros: [
      'Ti presentiamo {this}.',
      'Oggi ti mostriamo {this}.',
      'Ora in negozio: {this}.',
      'Guarda da vicino {this}.',
    ],
    pitches: [
      'Per {use} o per {use2}, {it} [fa|fanno] al caso tuo.',
      '{it} {is} una buona scelta per {use} e per {use2}.',
      '{it} {is} adatt{o} per {use} o per {use2}.',
      '{it} ti [servirà|serviranno] per {use} e per {use2}.',
    ],
    captions: [
      '{a} per {use} e per {use2}.',
      'La nostra proposta per {use}: {this}.',
      'Ora in negozio: {this}, per {use} o per {use2}.',
    ],
    listHeads: [
      '{it} {is} [ideale|ideali]:',
      'Tieni a mente {this}:',
      'Tre idee per {this}:',
      'Consigliamo {this}:',
    ],
    closers: [],
    linkCalls: [
      'Tutti i dettagli al link in bio.',
      '{lo} trovi al link in bio.',
      'Link in bio.',
      'Per ordinare, segui il link in bio.',
      '{lo} trovi da {shop}, link in bio.',
      'Scopri {shop} al link in bio.',
    ],
    replyCalls: [
      'Rispondi qui sotto e scrivici per qualsiasi domanda.',
      'Diccelo qui. Per ordinare, mandaci un messaggio.',
      'Diccelo nei commenti e scrivici se vuoi ordinare.',
      'Diccelo qui. Per ordinare, scrivi a {shop}.',
    ],
  },
  warm: {
    intros: [
      'Abbiamo un debole per {this}.',
      'Vieni a scoprire {this}.',
      "Non vedevamo l'ora di mostrarti {this}.",
      'Lascia che ti presentiamo {this}.',
    ],
    pitches: [
      '{it} [sarebbe|sarebbero] una bella idea per {use} o per {use2}.',
      '{it} ci [piace|piacciono] soprattutto per {use}.',
      '{it} ci [piace|piacciono] molto per {use} e per {use2}.',
    ],
    captions: [
      'Abbiamo un debole per {this}, soprattutto per {use}.',
      'La nostra scelta del cuore per {use}: {this}.',
      'Una bella idea per {use} o per {use2}: {this}.',
      "Non vedevamo l'ora di mostrarti {this}, che amiamo per {use}.",
    ],
    listHeads: [
      'Amiamo {this}:',
      'Le nostre idee preferite per {this}:',
      'Abbiamo pensato a {this}:',
    ],
    closers: ['Con affetto, tutti noi di {shop}.', 'Grazie della visita da {shop}.'],
    linkCalls: [
      'Passa a trovarci, il link è in bio.',
      'Con calma: il link ti aspetta in bio.',
      "C'è altro da vedere al link in bio.",
      'Passa a trovarci da {shop}, link in bio.',
      'Da {shop} la porta è sempre aperta. Link in bio.',
    ],
    replyCalls: [
      'Raccontacelo nei commenti, ci piace tanto leggerti.',
      'Diccelo qui, e se hai dubbi ti aiutiamo volentieri.',
      "Non vediamo l'ora di leggerti.",
      'Raccontacelo: noi di {shop} leggiamo ogni risposta.',
    ],
  },
  playful: {
    intros: [
      'Guarda chi si vede: {this}!',
      'Largo, [arriva|arrivano] {this}!',
      'Rullo di tamburi per {this}!',
      'Interrompiamo il tuo scroll per mostrarti {this}.',
    ],
    pitches: [
      'Ti serve una scusa? {it} ne [ha|hanno] tre: {use}, {use2} e {use3}.',
      'Se qualcuno chiede, {it} {is} per {use}. E per {use2}. E per {use3}.',
    ],
    captions: [
      '{this}, a rapporto per {use}!',
      'La cotta del momento: {this}. La scusa del momento: {use}.',
      'Non diciamo che ti [serva|servano] {this} per {use}. La buttiamo lì e basta.',
      "Ti abbiamo già parlato di {this}? È che per {use} {is} proprio l'ideale.",
    ],
    listHeads: [
      'Le nostre scuse per prendere {this}:',
      'POV: trovi {this} e hai già dei piani:',
      '{it} si [candida|candidano]:',
      'Motivi serissimi per prendere {this}:',
    ],
    closers: [
      'Dai, che ne hai voglia.',
      'Se hai letto fin qui, un motivo ci sarà.',
      'Aspettavi un segno? Eccolo.',
      'Aspettavi un segno? Te lo manda {shop}.',
      '{shop} declina ogni responsabilità per i colpi di fulmine.',
    ],
    linkCalls: [
      'Link in bio. Sai già cosa fare!',
      'Il link è in bio e fa finta di niente.',
      'Link in bio, senza pressioni. Quasi.',
      'Corri da {shop}, link in bio!',
      '{shop} è a un tocco da te, link in bio!',
    ],
    replyCalls: [
      'Confessa nei commenti!',
      'Rispondi e tagga chi deve assolutamente vederlo!',
      'Ti leggiamo, e qui non si giudica!',
      'Confessa nei commenti e poi passa da {shop}!',
    ],
  },
  luxurious: {
    intros: [
      'Presentiamo {this}.',
      'Un momento per {this}.',
      'Permettici di presentarti {this}.',
      'Scopri {this}.',
    ],
    pitches: [
      'Per {use} o per {use2}, {it} [aggiunge|aggiungono] una nota raffinata.',
      '{it} {is} particolarmente indicat{o} per {use} e per {use2}.',
      '{it} si [fa|fanno] apprezzare soprattutto per {use}.',
    ],
    captions: [
      'Per {use}, proponiamo {this}.',
      'Possiamo suggerirti {this} per {use}?',
      'Presentiamo {this}, per {use} e per {use2}.',
      'Il nostro consiglio per {use}: {this}.',
    ],
    listHeads: ['Consigliamo {this}:', 'Scopri {this}:', 'Presentiamo {this}:'],
    closers: ['Una selezione firmata {shop}.', 'Da {shop} saremo lieti di consigliarti.'],
    linkCalls: [
      'Scopri di più dal link nel nostro profilo.',
      'Ti invitiamo a guardare da vicino. Il link è nel profilo.',
      'I dettagli ti aspettano al link nel nostro profilo.',
      'Scopri{lo} da {shop}, dal link nel nostro profilo.',
      'Visita {shop} dal link nel nostro profilo.',
    ],
    replyCalls: [
      'Raccontacelo. Per un consiglio, scrivici in privato.',
      'Saremo lieti di leggerti, qui o in privato.',
      'Saremo lieti di leggerti. {shop} è a tua disposizione anche in privato.',
    ],
  },
  bold: {
    intros: [
      '{this}. Non serve altro.',
      '{this}. Punto.',
      'Largo a {this}.',
      'Tutti gli occhi su {this}.',
    ],
    pitches: [
      'Per {use}. Per {use2}. {it} non si [tira|tirano] indietro.',
      '{use}. {use2}. {use3}. {it} {is} pront{o}.',
      '{use}? Sì. {use2}? Anche. {it} ci [sta|stanno].',
    ],
    captions: [
      '{this}. Per {use}. Per {use2}. Per te.',
      '{use}? Risolto, con {this}.',
      'Vuoi qualcosa per {use}. Vuoi {this}.',
      'Largo a {this}. Per {use} e non solo.',
    ],
    listHeads: ['{this}. Pront{o}:', 'Stop. Scegli {this}:', '{this}. Tre motivi:'],
    closers: [
      'Prendi{lo}.',
      'Tocca a te.',
      'Senza pensarci due volte.',
      'Ora da {shop}.',
      'Da {shop}. Tocca a te.',
    ],
    linkCalls: [
      'Link in bio. Vai.',
      '{lo} vuoi? Link in bio.',
      'Un tocco. Link in bio.',
      '{shop}. Link in bio. Vai.',
      'Ora da {shop}. Link in bio.',
    ],
    replyCalls: [
      'Rispondi qui. Per ordinare, scrivici.',
      'Rispondi qui. Poi prendi{lo}.',
      'Rispondi qui. Per ordinare, scrivi a {shop}.',
    ],
  },
};
