export const general = `
any: item s |
  | If you have been looking for something like {this}, here {pronoun} {is}.
    // Take a closer look at {this}.
  | Questions are welcome before you order.
    // If you need a measurement or another photo, send us a message.
  |
  | Keep {them} for yourself, or pass {object} on to someone who will appreciate {object}.
    // Zoom in on the photos to see the shape and the finish.

any clothing: garment s |
  | {it} bring[s|] something different to the clothes you already own.
    // Keep the rest of the outfit simple and let {them} lead.
    // A change of shoes is often all it takes to wear {them} another way.
    // When the wardrobe feels too familiar, {this} {is} a fresh place to start.
  | Compare the size with something that already fits you well.
    // Sizes vary between makers, so go by measurements where you can.
  | clothing, fashion, outfit idea

any jewellery: jewellery s* |
  | {it} add[s|] a finishing touch to whatever you are wearing.
    // Against plain clothes, {it} {is} all the decoration you need.
    // Given to mark a day, {it} soon [has|have] a story attached.
    // Put {them} on last, and a familiar outfit looks freshly chosen.
  | Wear {object} alone, or alongside the pieces you never take off.
    // Put jewellery on after perfume, and store each piece apart.
  | fashion jewellery, accessory

any broken: item s |
  | {it} {is} offered in the condition described.
    // Please read the condition of {this} before you order.
  | If you need another photo of any part, just ask.
  |
  | Look closely at the photos, too.
    // Questions are welcome before you decide.

any child: garment s | everyday wear, days out, family visits, holidays, weekends
  | Children get through a lot of clothes, and {this} {is} a useful addition.
    // With {this} ready the night before, the morning goes a little more smoothly.
    // Mixed with what they already have, {it} make[s|] several outfits.
    // Pack {them} for a stay with the grandparents, or keep {object} for every day.
  | Ages on labels are only a guide, so go by measurements where you can.
    // If they are between sizes, the larger one will be worn for longer.
  |
  |
  | Ready for a busy day of being small: {this}.
  | They grow while you watch, so enjoy {this} now.
`;
