import type { LanguagePack } from '../../grammar/pack';

export const voices: LanguagePack['voices'] = {
  plain: {
    intros: ['Ecco {this}.', 'Oggi ti mostriamo {this}.', 'Ora in negozio: {this}.'],
    pitches: [
      '{it} {is} una buona scelta per {use}, {use2} o {use3}.',
      '{it} [va|vanno] bene sia per {use} sia per {use2}.',
      'Per {use} o per {use2}, {it} {is} la scelta giusta.',
      '{it} {is} adatt{o} per {use} come per {use2}.',
      'Ecco {a} per {use}, {use2} e {use3}.',
      'Ti presentiamo {name}: {a} per {use} e {use2}.',
    ],
    captions: [
      '{a} per {use} e {use2}.',
      'Abbiamo scelto {this} per {use}.',
      'In foto, {this} per {use}.',
      '{name}: {a} per {use} e {use2}.',
    ],
    listHeads: [
      '{this} [va|vanno] bene per:',
      'Tieni a mente {this} per:',
      '{this}, una buona scelta per:',
    ],
    closers: [],
    linkCalls: [
      'Tutti i dettagli al link in bio.',
      '{lo} trovi al link in bio.',
      'Link in bio.',
      '{lo} trovi da {shop}, link in bio.',
    ],
    replyCalls: [
      'Rispondi qui sotto, e scrivici per qualsiasi domanda.',
      'Diccelo qui. Per ordinare, mandaci un messaggio.',
      'Diccelo nei commenti, e scrivici se vuoi ordinare.',
      '[Disponibile|Disponibili] da {shop}. Scrivici per qualsiasi domanda.',
    ],
  },
  warm: {
    intros: ['Abbiamo un debole per {this}.', 'Vieni a scoprire {this}.'],
    pitches: [
      '{it} ci [piace|piacciono] tanto per {use}, e altrettanto per {use2}.',
      '{it} [sarebbe|sarebbero] una bella idea per {use} o {use2}.',
      'Per {use} o per {use2}, {it} [ha|hanno] tutto per piacerti.',
      'Ti presentiamo {name}, {a} che amiamo per {use} e {use2}.',
    ],
    captions: [
      'Abbiamo un debole per {this}, soprattutto per {use}.',
      'La nostra scelta del cuore per {use}: {this}.',
      'Ti presentiamo {name}, {a} per {use}.',
    ],
    listHeads: [
      'Amiamo {this} per:',
      'Abbiamo scelto con affetto {this} per:',
      '{this}, che bella idea per:',
    ],
    closers: [
      'Speriamo che ti [piaccia|piacciano] quanto [piace|piacciono] a noi.',
      "Non vediamo l'ora di saper{lo} a casa tua.",
      'Con affetto, tutti noi di {shop}.',
    ],
    linkCalls: [
      'Passa a trovarci, il link è in bio.',
      'Con calma: il link ti aspetta in bio.',
      'Passa a trovarci da {shop}, link in bio.',
    ],
    replyCalls: [
      'Raccontacelo nei commenti, ci piace tanto leggerti.',
      'Diccelo qui, e se hai dubbi ti aiutiamo volentieri.',
      'Scrivici, noi di {shop} ti aiutiamo volentieri.',
    ],
  },
  playful: {
    intros: ['Guarda chi si vede: {this}!', 'Largo, [arriva|arrivano] {this}!'],
    pitches: [
      'Cerchi una scusa per regalarti {this}? Ne abbiamo tre: {use}, {use2} e {use3}.',
      'Dirai che {it} {is} solo per {use}, ma [va|vanno] bene anche per {use2}.',
      'Ufficialmente, {it} {is} per {use}. Detto tra noi, anche per {use2}.',
      'Ti presentiamo {name}, {a} con grandi progetti per {use}!',
    ],
    captions: [
      '{this}, a rapporto per {use}!',
      'La cotta del momento: {this}. La scusa del momento: {use}.',
      'Ti presentiamo {name}, {a} con grandi progetti per {use}!',
    ],
    listHeads: [
      'Le nostre scuse per prendere {this}:',
      'POV: trovi {this} e hai già in mente:',
      '{this} si [candida|candidano] per:',
    ],
    closers: [
      'Dai, che ne hai voglia.',
      'Non lo diremo a nessuno.',
      'Aspettavi un segno? Eccolo.',
      'Aspettavi un segno? Te lo manda {shop}.',
    ],
    linkCalls: [
      'Link in bio. Sai già cosa fare!',
      'Il link è in bio e fa finta di niente.',
      'Corri da {shop}, link in bio!',
    ],
    replyCalls: [
      'Confessa nei commenti!',
      'Tagga chi non coglie mai i tuoi suggerimenti!',
      'Confessa nei commenti e poi passa da {shop}!',
    ],
  },
  luxurious: {
    intros: ['Presentiamo {this}.', 'Un momento per {this}.'],
    pitches: [
      '{it} {is} una scelta raffinata, per {use} come per {use2}.',
      'Per {use} come per {use2}, {it} {is} una scelta di stile.',
      '{it} {is} una bella scelta per {use}, come per {use2}.',
      'Presentiamo {name}: {a}, scelt{o} per {use} e {use2}.',
    ],
    captions: [
      '{this}, scelt{o} per {use}.',
      'Proponiamo {this} per {use}.',
      'Presentiamo {name}: {a} per {use}.',
    ],
    listHeads: ['Consigliamo {this} per:', '{this}, scelt{o} per:', 'Presentiamo {this}, per:'],
    closers: [
      'Un piacere discreto, e soltanto tuo.',
      'Perché scegliere bene richiede tempo.',
      'Una selezione firmata {shop}.',
    ],
    linkCalls: [
      'Scopri di più dal link nel nostro profilo.',
      'Ti invitiamo a guardare da vicino. Il link è nel profilo.',
      'Scopri{lo} da {shop}, dal link nel nostro profilo.',
    ],
    replyCalls: [
      'Raccontacelo. Per un consiglio, scrivici in privato.',
      'Saremo lieti di leggerti, qui o in privato.',
      '{shop} è a tua disposizione in privato.',
    ],
  },
  bold: {
    intros: ['{this}. Non serve altro.', '{this}. Punto.'],
    pitches: [
      'Per {use}. Per {use2}. {it} non si [tira|tirano] indietro.',
      '{use}. {use2}. {use3}. {it} {is} pront{o}.',
      '{use}? {use2}? Ci [pensa|pensano] {this}.',
      'Ecco {name}. {a} per {use}.',
    ],
    captions: [
      '{this}. Per {use}. Per {use2}. Per te.',
      '{use}? Risolto, con {this}.',
      '{name}. {a}. Tutto per {use}.',
    ],
    listHeads: [
      '{this}. Pront{o} per:',
      'Stop. Scegli {this} per:',
      '{this}. La nostra scelta per:',
    ],
    closers: ['Prendi{lo}.', 'Tocca a te.', 'Senza pensarci due volte.', 'Ora da {shop}.'],
    linkCalls: ['Link in bio. Vai.', '{lo} vuoi? Link in bio.', '{shop}. Link in bio. Vai.'],
    replyCalls: [
      'Rispondi qui. Per ordinare, scrivici.',
      'Rispondi qui. Poi prendi{lo}.',
      'Rispondi qui. Per ordinare, scrivi a {shop}.',
    ],
  },
};
