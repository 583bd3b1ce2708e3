import type { LanguagePack } from '../../grammar/pack';

export const voices: LanguagePack['voices'] = {
  plain: {
    intros: [
      'One to look at today: {this}.',
      'Today in the spotlight: {this}.',
      'In the shop now: {this}.',
    ],
    pitches: [
      '{it} {is} a good choice for {use}, {use2} or {use3}.',
      'Choose {them} for {use}, {use2} or {use3}.',
      '{it} work[s|] as well for {use} as for {use2}.',
      'Keep {them} in mind for {use} or {use2}.',
      'For {use} or {use2}, {it} {is} an easy choice.',
      '{it} {is} well suited to {use}, and to {use2} too.',
      'Meet {name}, {a}. Choose {object} for {use} or {use2}.',
    ],
    captions: [
      '{a} for {use} and {use2}.',
      'We picked out {this} for {use} and {use2}.',
      'Our pick for {use}: {this}.',
      '{name}: {a} for {use} and {use2}.',
    ],
    listHeads: ['Choose {this} for:', '{this} {is} a good choice for:', '{this}, ready for:'],
    closers: [],
    linkCalls: [
      'Details at the link in our bio.',
      'Find {object} through the link in our bio.',
      'Link in bio.',
      'Find {object} at {shop}, link in bio.',
      'More from {shop} at the link in our bio.',
    ],
    replyCalls: [
      'Let us know below, and message us with any questions.',
      'Let us know below. To order, send us a message.',
      'Tell us in the comments, and message us if you would like to order.',
      'Tell us below, and message {shop} if you would like to order.',
    ],
  },
  warm: {
    intros: ['We have a soft spot for {this}.', 'Come and have a look at {this}.'],
    pitches: [
      'We love {them} for {use}, and just as much for {use2}.',
      '{it} would be lovely for {use} or {use2}.',
      'We picked {them} out with {use} and {use2} in mind.',
      'Say hello to {name}, {a} we love for {use} and {use2}.',
    ],
    captions: [
      'We have a soft spot for {this}, especially for {use}.',
      'One of our favourites for {use}: {this}.',
      'Say hello to {name}, {a} for {use}.',
    ],
    listHeads: ['We love {this} for:', '{this} would be lovely for:', 'We picked out {this} for:'],
    closers: [
      'We hope you enjoy {object} as much as we do.',
      'We think you will be glad you chose {object}.',
      'With love from all of us at {shop}.',
    ],
    linkCalls: [
      'Come and have a look through the link in our bio.',
      'Whenever you are ready, the link is in our bio.',
      'Come and see us at {shop}, link in bio.',
    ],
    replyCalls: [
      'We would love to hear from you, so leave a comment or send us a message.',
      'Tell us below. We love reading your answers.',
      'Tell us below. All of us at {shop} love reading your answers.',
    ],
  },
  playful: {
    intros: ['Well, hello there, {query}!', 'Look who just turned up: {this}!'],
    pitches: [
      'Need an excuse for {them}? We have three: {use}, {use2} and {use3}.',
      'You will say {it} {is} just for {use}. Then there is the small matter of {use2}.',
      'Officially, {it} {is} for {use}. Unofficially, for {use2} too.',
      'Meet {name}, {a} with big plans for {use} and {use2}!',
    ],
    captions: [
      '{this}, reporting for duty. First assignment: {use}!',
      'Current crush: {this}. Current excuse: {use}.',
      'Meet {name}, {a} with big plans for {use}!',
    ],
    listHeads: [
      'Our excuses for {this}, in no particular order:',
      'POV: you spot {this} and start making plans for:',
      'Things we would pick {this} for, in a heartbeat:',
    ],
    closers: [
      'Go on, you know you want to.',
      'We will not tell if you keep {object} for yourself.',
      'Consider this your sign.',
      'Consider this your sign, from {shop}.',
    ],
    linkCalls: [
      'Link in bio. You know what to do!',
      'The link is in our bio. Just saying.',
      'Hop over to {shop}, link in bio!',
    ],
    replyCalls: [
      'Confess in the comments, or tag someone who needs to see this!',
      'Tell us, then tag a friend who needs a hint!',
      'Confess in the comments, then come and find us at {shop}!',
    ],
  },
  luxurious: {
    intros: ['Presenting {this}.', 'A moment for {this}.'],
    pitches: [
      '{it} {is} a fine choice for {use}, and no less so for {use2}.',
      'Choose {them} for {use}, and enjoy {object} just as much for {use2}.',
      'For {use} or {use2}, {it} {is} a considered choice.',
      'Presenting {name}: {a}, chosen for {use} and {use2}.',
    ],
    captions: [
      '{this}, chosen with {use} in mind.',
      'May we suggest {this} for {use}?',
      'Presenting {name}: {a} for {use}.',
    ],
    listHeads: ['We recommend {this} for:', '{this}, chosen for:', 'Presenting {this}, for:'],
    closers: [
      'A quiet pleasure, and entirely your own.',
      'For those who choose slowly, and choose well.',
      'Selected for you by {shop}.',
    ],
    linkCalls: [
      'Discover more through the link in our profile.',
      'We invite you to look closer. The link is in our profile.',
      'Discover {object} at {shop}, through the link in our profile.',
    ],
    replyCalls: [
      'We would love to know. For personal advice, send us a message.',
      'Do tell us below. Enquiries are welcome by message.',
      'Do tell us below. For personal advice, write to {shop}.',
    ],
  },
  bold: {
    intros: ['{this}. Front and centre.', '{this}. Enough said.'],
    pitches: [
      'Get {them} for {use}. Keep {object} for {use2}.',
      '{use}. {use2}. {use3}. Choose {them} for all three.',
      '{use}? {use2}? {it} {is} the answer to both.',
      'This is {name}. {a} for {use}.',
    ],
    captions: [
      '{this}. For {use}. For {use2}. For you.',
      '{use}? Sorted, with {this}.',
      '{name}. {a}. All in for {use}.',
    ],
    listHeads: ['{this}. Ready for:', 'Stop scrolling. Get {this} for:', '{this}. Our pick for:'],
    closers: ['Make {object} yours.', 'Your move.', 'Go for it.', 'Get {object} at {shop}.'],
    linkCalls: ['Link in bio. Go.', 'Want {object}? Link in bio.', '{shop}. Link in bio. Go.'],
    replyCalls: [
      'Tell us below. Message us to order.',
      'Answer below. Then make {object} yours.',
      'Tell us below. Message {shop} to order.',
    ],
  },
};
