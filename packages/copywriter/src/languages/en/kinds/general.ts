export const general = `
any: item s |
  | If {this} {is} what you have been looking for, the search can stop here.
    // Whether as a first one, a replacement or a spare, {it} {is} worth a look.
  | Check the details against what you need, and ask us about anything that is missing.
    // If you need a measurement or another photo, send us a message.
  |
  | Zoom in on the photos for a closer look at the shape and the finish.
    // The photos are the best guide to how {pronoun} look[s|], so take your time over them.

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
    // Please read the condition of {them} before you order.
  | If you need another photo of any part, just ask.
  |
  | Look closely at the photos, too.
    // Questions are welcome before you decide.

any child: garment s | everyday wear, days out, family visits, holidays, weekends
  | Children get through a lot of clothes, and {this} {is} a useful addition.
    // With {them} ready the night before, the morning goes a little more smoothly.
    // Mixed with what they already have, {it} make[s|] several outfits.
    // Pack {them} for a stay with the grandparents, or keep {object} for every day.
  | Ages on labels are only a guide, so go by measurements where you can.
    // If they are between sizes, the larger one will be worn for longer.
  |
  |
  | Ready for a busy day of being small: {this}.
  | They grow while you watch, so enjoy {this} now.
`;
