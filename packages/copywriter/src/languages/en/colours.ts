import type { Wording } from '../../grammar/pack';

const either = (...advice: string[]) => advice.join(' // ');

export const colours: Wording['colours'] = {
  black: [
    'black',
    'black',
    either(
      'Black goes with nearly everything you already wear.',
      'Black looks sharp with white and lets brighter colours stand out.',
      'In black, {it} {is} as right for the evening as for the day.',
    ),
    either(
      'Black stands out against pale surfaces and anchors brighter colours.',
      'Black looks sharp beside white and pale browns.',
      'Black suits a modern home and an old one alike.',
    ),
  ],
  white: [
    'white',
    'white',
    either(
      'White looks crisp against dark colours and relaxed with pale ones.',
      'White freshens up navy, khaki and blue jeans.',
      'There is hardly a colour that white does not go with.',
    ),
    either(
      'White sits easily beside whatever you already own.',
      'White looks fresh, and never clashes with anything.',
      'Against a dark surface, the white stands out cleanly.',
    ),
  ],
  grey: [
    'grey',
    'grey',
    either(
      'Grey is softer than black and just as simple to match.',
      'Grey looks calm with navy and white, and sets off one bright colour well.',
      'In grey, {it} will go with most of your wardrobe.',
    ),
    either(
      'Grey is a calm neutral that lets other colours stand out.',
      'Grey looks soft beside white and warmer beside yellow or pink.',
      'In grey, {it} will outlast a few changes of colour scheme.',
    ),
  ],
  red: [
    'red',
    'red',
    either(
      'The red stands out best against black, navy or cream.',
      'A touch of red is enough to wake up a dark outfit.',
      'Red always looks good with blue jeans.',
    ),
    either(
      'A touch of red warms up greys, whites and creams.',
      'Red draws the eye, so put {them} where you want people to look.',
      'The red looks cheerful against white and richer against dark colours.',
    ),
  ],
  pink: [
    'pink',
    'pink',
    either(
      'Pink softens grey and navy, and looks fresh with white.',
      'Try the pink with olive green or chocolate brown.',
      'Against black, the pink looks sharper than you might expect.',
    ),
    either(
      'Pink looks gentle beside white and livelier next to green.',
      'A little pink takes the chill off grey and white.',
      'The pink sits well with cream and warm browns.',
    ),
  ],
  orange: [
    'orange',
    'orange',
    either(
      'Orange comes alive next to navy, cream or brown.',
      'Keep the other colours quiet and let the orange lead.',
      'Orange looks especially good with blue jeans.',
    ),
    either(
      'Orange brings warmth to white, grey and deep blue.',
      'One spot of orange is enough to cheer up quieter colours.',
      'The orange glows beside dark green.',
    ),
  ],
  yellow: [
    'yellow',
    'yellow',
    either(
      'Yellow brightens navy, grey and white.',
      'On a dull day, the yellow does a lot of cheering up.',
      'Try the yellow with blue jeans and something white.',
    ),
    either(
      'Yellow brightens a corner even on a dull day.',
      'The yellow looks fresh against white and smart against grey.',
      'Next to blue, the yellow looks sunnier still.',
    ),
  ],
  green: [
    'green',
    'green',
    either(
      'Green pairs easily with cream, tan and navy.',
      'Green makes a change from black, and is nearly as easy to wear.',
      'The green looks fresh with white and deeper with brown.',
    ),
    either(
      'Green sits well with cream, brown and a few plants.',
      'Green is a restful colour to have around.',
      'The green looks fresh against white and richer beside dark colours.',
    ),
  ],
  blue: [
    'blue',
    'blue',
    either(
      'Blue is easy to wear with white, grey and tan.',
      'Blue goes with other blues, so there is no need to match shades.',
      'The blue looks crisp with white and warmer with brown.',
    ),
    either(
      'Blue looks calm beside white and rich beside warm browns.',
      'Blue is an easy colour to live with.',
      'A touch of yellow or orange nearby brings out the blue.',
    ),
  ],
  purple: [
    'purple',
    'purple',
    either(
      'Purple looks its best against grey, black or cream.',
      'Keep the other colours quiet and let the purple lead.',
      'Try the purple with navy, or with olive green.',
    ),
    either(
      'Purple adds depth to a scheme of greys and creams.',
      'The purple looks richer next to green.',
      'A little purple goes a long way among pale colours.',
    ),
  ],
  brown: [
    'brown',
    'brown',
    either(
      'Brown works well with cream, olive and every shade of blue.',
      'Brown is gentler than black and goes with just as much.',
      'The brown looks especially good with white and blue jeans.',
    ),
    either(
      'Brown brings warmth, and sits well with cream and green.',
      'The brown looks warm beside white and deep blue.',
      'Earthy browns are easy to mix, so there is no need to match shades.',
    ),
  ],
  beige: [
    'beige',
    'beige',
    either(
      'Beige is a quiet neutral that suits white, black and blue alike.',
      'Beige lightens a dark outfit without the glare of white.',
      'Wear the beige with cream and brown for a soft, tonal look.',
    ),
    either(
      'Beige keeps things light and goes with most colour schemes.',
      'Beige is warmer than white and just as easy to place.',
      'The beige lets bolder colours nearby stand out.',
    ),
  ],
  gold: [
    'gold-tone',
    'gold-tone',
    either(
      'The gold tone looks warm against black, white and deep green.',
      'The gold tone brings a little warmth to cream, navy and brown.',
      'Against something plain and dark, the gold tone shows at its best.',
    ),
    either(
      'The gold tone adds a warm accent, especially against dark colours.',
      'The gold tone looks its best by lamplight.',
      'One gold-tone detail is enough to dress up plainer things.',
    ),
  ],
  silver: [
    'silver-tone',
    'silver-tone',
    either(
      'The silver tone looks cool and clean with black, white and blue.',
      'The silver tone is quiet by day and stands out against dark evening clothes.',
      'With grey or navy, the silver tone looks especially crisp.',
    ),
    either(
      'The silver tone suits modern and traditional homes alike.',
      'The silver tone goes with any colour scheme.',
      'The silver tone looks crisp against both dark and pale surfaces.',
    ),
  ],
  clear: [
    'clear',
    'clear',
    'There is no colour to clash with whatever you are wearing.',
    either(
      'There is no colour to clash with what you already have.',
      'Nothing clashes with clear, whatever your colour scheme.',
    ),
  ],
  multicoloured: [
    'multicoloured',
    'multicoloured',
    either(
      'Pick out one of the colours and match the rest of your outfit to it.',
      'With this much colour, everything else you wear can stay plain.',
      'The mix of colours stands out best beside black, white or navy.',
    ),
    either(
      'The colours show at their best against a plain background.',
      'With several colours in the mix, one is likely to match something you already have.',
      'The mix of colours livens up a plain corner.',
    ),
  ],
};
