import type { LanguagePack } from '../../grammar/pack';

export const voices: LanguagePack['voices'] = {
  plain: {
    intros: ['Hier siehst du {thisObject}.', 'Heute im Fokus: {this}.', 'Jetzt im Shop: {this}.'],
    pitches: [
      '{it} {ist} eine gute Wahl für {use}, {use2} oder {use3}.',
      '{it} [eignet|eignen] sich für {use} ebenso wie für {use2}.',
      'Für {use} oder {use2} {ist} {it} genau richtig.',
      'Für {use} [passt|passen] {it} genauso gut wie für {use2}.',
      'Hier [kommt|kommen] {a} für {use}, {use2} und {use3}.',
      'Das ist {name}: {a} für {use} und {use2}.',
    ],
    captions: [
      '{a} für {use} und {use2}.',
      'Wir haben {thisObject} für {use} ausgesucht.',
      'Im Bild: {this}, bereit für {use}.',
      '{name}: {a} für {use} und {use2}.',
    ],
    listHeads: [
      'Drei gute Gründe für {thisObject}:',
      '{this} {ist} eine gute Wahl:',
      'Merk dir {thisObject}:',
    ],
    closers: [],
    linkCalls: [
      'Alle Details über den Link in der Bio.',
      'Du findest {object} über den Link in der Bio.',
      'Link in der Bio.',
      'Erhältlich bei {shop}, Link in der Bio.',
    ],
    replyCalls: [
      'Schreib es in die Kommentare. Fragen beantworten wir gern per Nachricht.',
      'Verrat es uns. Zum Bestellen genügt eine Nachricht.',
      'Verrat es uns in den Kommentaren, und schreib uns, wenn du bestellen möchtest.',
      'Erhältlich bei {shop}. Bei Fragen schreib uns.',
    ],
  },
  warm: {
    intros: ['Wir haben eine Schwäche für {thisObject}.', 'Schau dir {thisObject} in Ruhe an.'],
    pitches: [
      'Wir mögen {them} für {use} und genauso für {use2}.',
      '{it} [wäre|wären] eine schöne Idee für {use} oder {use2}.',
      'Wir haben {them} mit Liebe für {use} und {use2} ausgesucht.',
      'Dürfen wir vorstellen? {name}, {a} für {use} und {use2}.',
    ],
    captions: [
      'Wir haben eine Schwäche für {thisObject}, besonders für {use}.',
      'Unser Liebling für {use}: {this}.',
      'Dürfen wir vorstellen? {name}, {a} für {use}.',
    ],
    listHeads: [
      'Wir lieben {thisObject}:',
      '{this} [wäre|wären] so schön:',
      'Für dich ausgesucht, {this}:',
    ],
    closers: [
      'Wir hoffen, du magst {object} so sehr wie wir.',
      'Wir wünschen dir viel Freude damit.',
      'Herzliche Grüße von uns allen bei {shop}.',
    ],
    linkCalls: [
      'Schau gern vorbei, der Link ist in der Bio.',
      'Lass dir Zeit, der Link wartet in der Bio.',
      'Schau gern bei {shop} vorbei, Link in der Bio.',
    ],
    replyCalls: [
      'Erzähl es uns in den Kommentaren, wir lesen so gern mit.',
      'Erzähl es uns, und bei Fragen helfen wir dir gern.',
      'Schreib uns, wir von {shop} helfen dir gern.',
    ],
  },
  playful: {
    intros: ['Na, wen haben wir denn da? {thisObject}!', 'Guck mal, wer da ist: {this}!'],
    pitches: [
      'Du brauchst eine Ausrede, um {them} zu bestellen? Sag einfach: für {use}. Oder für {use2}.',
      '{it} [hat|haben] sich schon freiwillig für {use} und {use2} gemeldet.',
      'Offiziell {ist} {it} für {use} da. Inoffiziell auch für {use2}.',
      'Das ist {name}, {a} mit großen Plänen für {use}!',
    ],
    captions: [
      '{this} [meldet|melden] sich zum Dienst. Zuständig für {use}!',
      'Aktueller Schwarm: {this}. Aktuelle Ausrede: Ist doch für {use}.',
      'Das ist {name}, {a} mit großen Plänen für {use}!',
    ],
    listHeads: [
      'Unsere Ausreden für {thisObject}:',
      'POV: Du entdeckst {thisObject} und hast sofort Pläne:',
      '{this} [bewirbt|bewerben] sich:',
    ],
    closers: [
      'Na los, du willst es doch auch.',
      'Wir verraten es auch niemandem.',
      'Du wartest auf ein Zeichen? Hier ist es.',
      'Du wartest auf ein Zeichen? Hier ist es, von {shop}.',
    ],
    linkCalls: [
      'Link in der Bio. Du weißt, was zu tun ist!',
      'Der Link steht in der Bio und tut ganz unschuldig.',
      'Husch, husch zu {shop}, Link in der Bio!',
    ],
    replyCalls: [
      'Geständnisse bitte in die Kommentare!',
      'Markier jemanden, der keinen Wink mit dem Zaunpfahl versteht!',
      'Erst in den Kommentaren gestehen, dann ab zu {shop}!',
    ],
  },
  luxurious: {
    intros: ['Wir präsentieren {thisObject}.', 'Ein Moment für {thisObject}.'],
    pitches: [
      '{it} {ist} eine schöne Wahl, für {use} wie für {use2}.',
      'Für {use} wie für {use2} {ist} {it} eine stilvolle Wahl.',
      '{it} [empfiehlt|empfehlen] sich für {use} und nicht minder für {use2}.',
      'Wir präsentieren {name}: {a}, ausgewählt für {use} und {use2}.',
    ],
    captions: [
      '{this}, ausgewählt für {use}.',
      'Wir empfehlen {thisObject} für {use}.',
      '{name}: {a}, ausgewählt für {use}.',
    ],
    listHeads: [
      '{this}, mit Bedacht gewählt:',
      'Ein Moment für {thisObject}:',
      'Wir präsentieren {thisObject}:',
    ],
    closers: [
      'Ein stilles Vergnügen, ganz für dich.',
      'Für alle, die mit Bedacht wählen.',
      'Für dich ausgewählt von {shop}.',
    ],
    linkCalls: [
      'Mehr entdecken über den Link im Profil.',
      'Wir laden zum näheren Hinsehen ein. Der Link steht im Profil.',
      'Zu entdecken bei {shop}, über den Link im Profil.',
    ],
    replyCalls: [
      'Wir sind gespannt. Persönlich beraten wir dich gern per Nachricht.',
      'Verrate es uns gern. Anfragen beantworten wir per Nachricht.',
      '{shop} berät dich gern persönlich per Nachricht.',
    ],
  },
  bold: {
    intros: ['{this}. Mehr muss man nicht sagen.', '{this}. Punkt.'],
    pitches: [
      'Für {use}. Für {use2}. {it} {ist} dabei.',
      'Für {use}. Für {use2}. Für {use3}. {it} {ist} bereit.',
      'Hol dir {thisObject} für {use}. Und für {use2} gleich mit.',
      'Das ist {name}. {a} für {use}.',
    ],
    captions: [
      '{this}. Für {use}. Für {use2}. Für dich.',
      'Bereit für {use}: {this}.',
      '{name}. {a}. Alles für {use}.',
    ],
    listHeads: ['{this}. Bereit:', 'Stopp. Hol dir {thisObject}:', '{this}. Unsere Wahl:'],
    closers: ['Hol {object} dir.', 'Du bist dran.', 'Nicht lange überlegen.', 'Jetzt bei {shop}.'],
    linkCalls: [
      'Link in der Bio. Los.',
      'Du willst {object}? Link in der Bio.',
      '{shop}. Link in der Bio. Los.',
    ],
    replyCalls: [
      'Antworte hier. Bestell per Nachricht.',
      'Antworte hier. Dann hol {object} dir.',
      'Antworte hier. Bestell bei {shop}.',
    ],
  },
};
