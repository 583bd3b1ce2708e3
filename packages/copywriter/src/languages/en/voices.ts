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
      'If you need something for {use} or {use2}, {it} fit[s|] the bill.',
      'For {use} or {use2}, {it} {is} an easy choice.',
      'Whether it is for {use} or for {use2}, {it} fit[s|] right in.',
      'Meet {name}, {a}. Choose {object} for {use} or {use2}.',
    ],
    captions: [
      '{a} for {use} and {use2}.',
      'We picked out {this} for {use} and {use2}.',
      'Pictured: {this}, ready for {use}.',
      '{name}: {a} for {use} and {use2}.',
    ],
    listHeads: [
      'Three reasons to choose {this}:',
      'Where {this} fit[s|] in:',
      '{this}, ready for:',
    ],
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
      'Comments are open, and you can message us to order.',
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
      'A little something for {use} and {use2}: {this}.',
      'Say hello to {name}, {a} for {use}.',
    ],
    listHeads: [
      'We love {this} for:',
      '{this} would be so lovely for:',
      'We picked out {this} for:',
    ],
    closers: [
      'We hope you enjoy {object} as much as we do.',
      'We would love to see {object} find a good home.',
      'With love from all of us at {shop}.',
    ],
    linkCalls: [
      'Come and have a look, the link is in our bio.',
      'Whenever you are ready, the link is in our bio.',
      'Come and see us at {shop}, link in bio.',
    ],
    replyCalls: [
      'We would love to hear from you, so leave a comment or send us a message.',
      'Drop us a line any time. We are always glad to help.',
      'Drop us a line at {shop}. We are always glad to help.',
    ],
  },
  playful: {
    intros: ['Well, hello there, {query}!', 'Look who just turned up: {this}!'],
    pitches: [
      'Need an excuse for {them}? We have three: {use}, {use2} and {use3}.',
      '{it} [has|have] already volunteered for {use} and {use2}.',
      'Officially, {it} {is} for {use}. Unofficially, for {use2} too.',
      'Meet {name}, {a} with big plans for {use} and {use2}!',
    ],
    captions: [
      '{this}, reporting for {use}!',
      'Current crush: {this}. Current excuse: {use}.',
      'Meet {name}, {a} with big plans for {use}!',
    ],
    listHeads: [
      'Our excuses for {this}, in no particular order:',
      'POV: you found {this} and now you have plans:',
      '{this} would like to apply for:',
    ],
    closers: [
      'Go on, you know you want to.',
      'We will not tell if you keep {object} for yourself.',
      'Consider this your sign.',
      'Consider this your sign, from {shop}.',
    ],
    linkCalls: [
      'Link in bio. You know what to do!',
      'The link is in our bio, looking innocent.',
      'Hop over to {shop}, link in bio!',
    ],
    replyCalls: [
      'Confess in the comments, or tag someone who needs to see this!',
      'Tag a friend who is terrible at taking hints!',
      'Confess in the comments, then come and find us at {shop}!',
    ],
  },
  luxurious: {
    intros: ['Presenting {this}.', 'A moment for {this}.'],
    pitches: [
      '{it} {is} a discerning choice for {use}, and equally so for {use2}.',
      'Reserve {them} for {use}, or enjoy {object} just as much for {use2}.',
      'For {use}, as for {use2}, {it} [brings|bring] a quiet distinction.',
      'Presenting {name}: {a}, chosen for {use} and {use2}.',
    ],
    captions: [
      '{this}, chosen with {use} in mind.',
      'May we suggest {this} for {use}?',
      'Presenting {name}: {a} for {use}.',
    ],
    listHeads: ['{this}, reserved for:', '{this}, chosen for:', 'Presenting {this}, for:'],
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
      'We would be delighted to advise you by private message.',
      'For enquiries, we are at your disposal by message.',
      '{shop} would be delighted to advise you by private message.',
    ],
  },
  bold: {
    intros: ['{this}. Front and centre.', '{this}. Enough said.'],
    pitches: [
      'Get {them} for {use}. Keep coming back for {use2}.',
      '{use}. {use2}. {use3}. {it} {is} ready.',
      '{use}? {use2}? {it} [has|have] it covered.',
      'This is {name}. {a} for {use}.',
    ],
    captions: [
      '{this}. For {use}. For {use2}. For you.',
      '{use}, sorted. {this}.',
      '{name}. {a}. All in for {use}.',
    ],
    listHeads: ['{this}. Ready for:', 'Stop scrolling. {this}. For:', '{this}. One choice covers:'],
    closers: [
      'Make {object} yours.',
      'Your move.',
      'No second thoughts.',
      'Get {object} at {shop}.',
    ],
    linkCalls: ['Link in bio. Go.', 'Want {object}? Link in bio.', '{shop}. Link in bio. Go.'],
    replyCalls: [
      'Want {object}? Message us now.',
      'Answer below. Then make {object} yours.',
      'Want {object}? Message {shop} now.',
    ],
  },
};
