export const beauty = `
perfume: perfume/fragrance s | everyday wear, special occasions, dinners out, date nights, work, weekends away
  | A little of {this} at the wrists and neck, and you are ready to go.
    // Worn often enough, {it} becomes the scent that people know you by.
    // {it} is the last step in getting ready, and the one that lingers.
    // Wear {them} for a special evening, or make it part of every morning.
  | Let it settle without rubbing, and keep the bottle away from heat and sunlight.
    // Give it half an hour on your skin before you make up your mind.
  | signature scent, perfume gift, everyday perfume
  | Take {them} on a trip, and the scent will bring the trip back for years.
    // {it} is the one thing you wear that goes with every outfit.
    // Scent develops differently on everyone, so {it} will be a little your own.
    // On the dressing table, {it} is a daily reminder to take one more moment.
  | Coat on, keys found, one last touch of {this}.
    // The last step before the door: {this}.
    // Getting ready, and saving {this} for last.
  | The part of the outfit that nobody sees and everybody notices: {this}.
    // Dressed, but not finished until {this}.
    // Prepare to be asked what you are wearing. It is {this}.

cologne: cologne s | everyday wear, evenings out, the office, special occasions, weekends away
  | After the shower and before the door, {it} is the last step in getting ready.
  | Start with a little on the neck, and give it a few minutes to develop on your skin.
    // Keep the bottle somewhere cool and dark, not on a sunny sill.
  | signature scent, cologne gift, everyday cologne
  | Under a work shirt or before an evening out, {it} is a quiet way to feel put together.
    // With a suit or a T-shirt, {it} is the part of the outfit that never needs ironing.
    // Wear {them} regularly and people will come to know you by it.
    // Scent develops differently on everyone, so {it} will be a little your own.
  | A clean shirt and a little of {this}, and you are ready.
    // One last step before the door: {this}.
  | Dressed, but not quite ready? Add {this}.
    // Nobody can see {this}, and everybody notices.

skincare product: skincare product s | daily use, travel, the bathroom shelf, weekends away
  | {it} is for the few minutes of the day that you spend on your skin.
  | Follow the directions on the label, and try anything new on a small patch first.
  | skincare, beauty product, skincare gift
  | Kept by the sink, {it} is easy to make a habit of.
    // Add {them} to the routine you already have, one step at a time.
    // At the start or the end of a day, {it} is a moment that is only for you.
  | Two quiet minutes at the mirror with {this}.
  | There is a space on the bathroom shelf just right for {this}.

face cream: face cream/moisturiser/moisturizer s | daily use, travel, the bathroom shelf, weekends away
  | After cleansing, {it} is the step that rounds off a routine.
  | Smooth on a little at a time, and remember your neck.
  | moisturiser, moisturizer, skincare
  | {it} makes a small daily ritual of looking after your face.
    // Keep {them} next to your toothbrush and you will not forget it.
    // {it} takes only a minute, however short your routine.
  | A quiet minute at the mirror with {this}.
    // Wash your face, smooth on {this}, and call it a day.
  | If you only keep one step, make it {this}.

serum: serum/face serum s | daily skincare, pamper nights, the bathroom shelf, weekends away
  | {it} slots in between cleansing and moisturising.
  | Introduce one new product at a time, so you can tell what suits you.
  | face serum, skincare, facial serum
  | A few drops at a time, {it} adds a step without adding much time.
    // There is no need to change the rest of your routine to make room for {them}.
    // Keep {them} beside your moisturiser and it soon becomes a habit.
  | A few drops of {this} and a minute to yourself.
    // The step between washing and moisturising: {this}.
  | Cleanse, then {this}, then carry on.

cleanser: cleanser/face wash s | daily use, travel, mornings, bedtime, the gym bag
  | {it} is where the rest of your routine begins.
  | Use lukewarm water, and pat your face dry.
  | face wash, facial cleanser, skincare
  | At the end of a long day, {it} marks the moment that you are off duty.
    // {it} comes first, whatever else you put on your face.
    // Leave {them} by the tap, where even a tired person will find it.
  | Washing the day off with {this}.
  | Yes, even when you are tired. Use {this}.

facial mask: face mask/facial mask/sheet mask/clay mask s | pamper nights, Sunday evenings, a weekend away, quiet evenings, self-care days
  | {it} gives you a good reason to sit still for a while.
  | Start with a clean face, and keep to the time given on the pack.
  | facial mask, skincare mask, pamper gift
  | With the bath running or a film on, {it} turns an ordinary evening into time off.
    // Add {them} to your routine whenever you have a little longer.
    // Share {them} with a friend and a night in has a theme.
    // Before a big day or after a long one, {it} is time set aside for you.
  | Tonight's plan is {this} and very little else.
  | Sorry, we cannot come to the door. We are wearing {this}.

sunscreen: sunscreen/sun cream/sunblock s* | beach days, holidays, days outdoors, gardening, picnics
  | When the day is going to be spent outside, {this} goes in the bag first.
  | Follow the label on how much to use and how often to reapply.
  | sun cream, sun care, sun lotion
  | Kept by the front door, {it} is harder to forget on a bright morning.
    // Pack {them} before you travel and there is no hunt for a chemist on the first morning.
    // For a picnic or an afternoon in the garden, {it} belongs next to the hat.
  | No beach bag is packed until {this} is in it.
  | The forecast says sun. Pack {this}.

body lotion: body lotion/lotion/body cream s | daily use, travel, mornings, bedtime, bath nights
  | {it} turns the minute after a shower into a bit of time for yourself.
  | Smooth it on while your skin is still slightly damp.
  | body moisturiser, body cream, body care
  | From shoulders to heels, {it} is an easy habit to keep.
    // Keep {them} next to the towel and it becomes part of drying off.
    // {it} gives the rest of you the attention that your face usually gets.
  | Shower, towel, {this} and pyjamas.
  | Your elbows would like to hear about {this}.

body oil: body oil s | massage, bath nights, slow Sundays, pamper days, quiet evenings
  | Smooth on {this} after a shower, and the end of the day feels less hurried.
    // {it} turns a minute of body care into time for yourself.
  | Give it a few minutes to sink in before you dress.
    // Warm a little between your palms first.
  | bath and body, body care, skin oil
  | {it} takes a minute or two to smooth in, and those minutes are the point.
    // Keep {them} beside the bath and an ordinary evening has a small ritual in it.
    // From shoulders to ankles, {it} is for the skin that tends to get forgotten.
  | Run a bath, and leave {this} where you can reach it.
    // Ten minutes to yourself go further with {this}.
  | Five unhurried minutes, in a bottle: {this}.

hand cream: hand cream s | daily use, travel, your desk, the bedside table, the kitchen sink
  | Hands work all day, and {this} is a small way to thank them.
  | Keep it by the sink, where you will remember it.
  | hand lotion, hand care, hand moisturiser
  | After washing up or coming in from the cold, {it} is good to have close.
    // Rubbing {them} in is a half-minute break that you can take anywhere.
    // Last thing at night, {it} is an easy habit to keep.
  | A small pause in the day, with {this}.
  | Your hands did a lot today. Pass them {this}.

lip balm: lip balm s | daily use, travel, coat pockets, the bedside table, winter walks
  | {it} is the small thing you will reach for all day.
  | Put a little on last thing at night.
  | lip care, lip salve, everyday lip balm
  | In a pocket, a bag or a drawer, {it} takes up no room at all.
    // {it} needs no mirror, so you can put it on anywhere.
    // Keep {them} in your coat and you will find it just when the wind gets up.
  | Never leave the house without {this}.
  | You will ask where {this} is ten times a day.

soap: soap/hand soap s* | the bathroom, the kitchen sink, guests, the cloakroom, everyday washing
  | {it} makes something pleasant of a thing you do many times a day.
  | Take your time over the lather, then rinse well.
  | hand soap, bathroom soap, bath and body
  | Left by the basin, {it} is a small thing that everybody uses.
    // Put {them} out before guests arrive and the bathroom looks ready.
    // Because it gets used up, {it} is a present that never becomes clutter.
    // Changing to {them} is a small way to make the daily wash feel new.
  | Even washing your hands can be a pleasure with {this}.
    // The basin is looking its best, thanks to {this}.
  | You are going to wash your hands anyway. Do it with {this}.

shampoo: shampoo s* | wash days, everyday use, the gym bag, holidays
  | Wash day starts with {this}.
  | Work it into the scalp more than the ends, and rinse well.
  | hair care, hair shampoo, hair wash
  | On the edge of the bath, {it} is the first step to hair that feels like yours again.
    // Whatever you do with your hair afterwards, {it} comes first.
    // Keep {them} in reserve and you will never be caught with an empty bottle.
  | Lather, rinse and sing a little, with {this}.
  | Wash day, now featuring {this}.

conditioner: conditioner/hair conditioner s* | wash days, everyday use, the gym bag, holidays
  | After the shampoo, {it} is the second half of wash day.
  | Work it through the lengths and ends, and follow the label on timing.
  | hair conditioner, hair care, wash day conditioner
  | {it} gives you a reason to spend another minute on your hair.
    // Keep {them} beside the shampoo and the routine is complete.
    // While {it} does its part, you get another moment under the hot water.
  | Wash day, part two: {this}.
  | Shampoo gets the credit, but do not forget {this}.

hair oil: hair oil s* | wash days, styling, the travel bag, mornings, evenings out
  | A little of {this} is a quick last step for your hair.
  | Start with less than you think you need, and begin at the ends.
  | hair care, hair treatment, hair styling
  | Warmed between your palms, {it} takes only a moment to work through.
    // {it} fits into the routine you already have.
    // Keep {them} beside your brush, where you will remember it.
  | A drop or two of {this} and out of the door.
  | Your ends have been asking about {this}.

deodorant: deodorant s | daily use, travel, the gym bag, weekends away
  | {it} is the quickest step between the shower and getting dressed.
  | Put it on clean, dry skin, and give it a moment before you dress.
  | body care, toiletries, daily deodorant
  | As something you use every day, {it} is worth choosing with care.
    // Keep {them} in your gym bag and it is one less thing to remember.
    // With {them} as the spare, you will not be caught out on a Monday.
  | Shower, {this}, clean shirt, go.
  | The one step that nobody should skip: {this}.

essential oil: essential oil s | a diffuser, an oil burner, quiet evenings, the living room, slow Sundays
  | A few drops of {this} change how a room smells.
  | Follow the label, and keep it away from children and pets.
  | aromatherapy oil, diffuser oil, home fragrance
  | Alone or in a blend of your own, {it} lets you decide how strong the scent is.
    // Used a drop at a time, {it} goes a long way.
    // Save {them} for the end of the day and the scent starts to mean evening.
  | Lights low, and a few drops of {this} in the diffuser.
  | Small bottle, whole room. That is {this}.

shower gel: shower gel/body wash s* | morning showers, the gym, evening baths, holidays, guests
  | {it} is for the five minutes of the day when nobody can reach you.
  | A little goes further on a sponge or a flannel.
  | body wash, bath and body, shower wash
  | First thing or after a workout, {it} helps to draw a line under whatever came before.
    // Swap your usual one for {them} and the morning feels a little different.
    // Keep {them} in your gym bag and you can skip whatever is on the wall there.
  | Mornings start with hot water and {this}.
  | The best ideas happen in the shower. Bring {this}.

bath bomb: bath bomb s | Sunday evenings, pamper nights, stocking fillers, birthdays, the end of a long week
  | Drop {this} into warm water and an ordinary bath becomes the evening's plan.
  | Keep it somewhere dry until bath night.
  | bath fizzer, bath gift, bath treat
  | With the door locked and the phone elsewhere, {it} is all the entertainment you need.
    // Watching {them} fizz is half the pleasure.
    // Add {them} to a card and you have given someone an evening off.
  | Taps running, {this} at the ready.
  | Tonight's plans: hot water and {this}.

hairbrush: hairbrush s | daily use, travel, the gym bag, your desk drawer
  | {it} is where a good hair day begins.
  | Start at the ends and work upwards to ease out tangles.
  | hair brush, hair care, styling brush
  | Morning and night, {it} is one of the few things that you use without fail.
    // Keep {them} by the mirror and there is no morning search.
    // Before a ponytail or after a windy walk, {it} puts things back in order.
  | A few slow strokes with {this} before bed.
  | Tangles, meet {this}.

razor: razor s | everyday shaving, travel, the gym bag
  | Whether you shave daily or now and then, {this} is the tool that the job depends on.
  | Rinse it after each use and let it dry.
  | shaving razor, shaver, grooming gift
  | On the bathroom shelf, {it} turns a chore into more of a routine.
    // Keep {them} in your wash bag and it is one less thing to pack.
    // With warm water and a few unhurried minutes, {it} is most of what a shave needs.
  | Take your time this morning, with {this}.
  | You have to shave anyway. Do it with {this}.

hair dryer: hair dryer s | busy mornings, blow-dries at home, nights out, wash days, cold mornings
  | {it} gets you from wet hair to the front door.
  | Towel-dry first, then point the air down the length of the hair.
  | hairdryer, blow dryer, hair styling
  | Smooth or full of volume, {it} lets you decide how your hair dries.
    // In winter, {it} means not leaving the house with damp hair.
    // Add a round brush to {them} and you can do your own blow-dry.
  | Wet hair at eight, out by half past, thanks to {this}.
  | Air-drying is for people with time. For the rest of us there is {this}.

lipstick: lipstick s | everyday makeup, evenings out, date nights, parties, weddings
  | When there is only time for one thing, {this} is the one.
  | Dab it on with a finger for a softer look, or layer it up for the evening.
  | lip colour, lip makeup, everyday lipstick
  | Kept in your bag, {it} takes you from the working day to the evening in one swipe.
    // With {them} on, a plain outfit needs no other colour.
    // {it} is the smallest thing in your bag that can change your whole look.
  | Some days, {this} is all the makeup you need.
  | Instant outfit, no changing required: {this}.

lip gloss: lip gloss s | everyday makeup, nights out, touch-ups, holidays, parties
  | {it} adds shine in one swipe, with or without a mirror.
  | Wear it on bare lips, or over a lipstick you already own.
  | lip makeup, glossy lips, lip shine
  | Small enough for any bag, {it} is the quickest touch-up there is.
    // On a day with no other makeup, {it} is enough.
    // The lipsticks you own each have a second look with {them} on top.
  | One swipe of {this} and we are ready.
  | Five seconds to get ready? Use them on {this}.

foundation: foundation s | everyday makeup, evenings out, photographs, work, weddings
  | {it} is the base that the rest of your makeup goes on.
  | Check the shade along your jaw, in daylight.
  | face makeup, base makeup, makeup base
  | All over or only where you want it, {it} lets you decide how much to wear.
    // With fingers, a brush or a sponge, {it} goes on the way you prefer.
    // Apply {them} lightly, and add more only where you want it.
  | Getting ready starts with {this}.
  | First things first: {this}.

mascara: mascara s | everyday makeup, evenings out, five-minute makeup, work, parties
  | A coat or two of {this} puts the focus on your eyes.
  | Wiggle the wand from root to tip.
  | eye makeup, lash makeup, everyday mascara
  | Alone or with a full face, {it} is the step that few people skip.
    // On a rushed morning, {it} is the one step to keep.
    // Wear {them} in a single coat for the day, and add another for the evening.
  | Lashes up, with {this}.
  | Desert island makeup? We would take {this}.

nail polish: nail polish s* | home manicures, parties, holidays, weddings, a night in
  | {it} is the smallest change of outfit there is.
  | Two thin coats look better than one thick one.
  | nail varnish, nail colour, manicure polish
  | On fingers or toes, {it} adds colour that you get to look at all day.
    // Match {them} to an outfit, or wear it just because you like it.
    // Waiting for {them} to dry is a good excuse to do nothing at all.
  | Do not touch anything. {it} is drying.
  | Ten tiny reasons to smile, painted with {this}.

eyeshadow palette: eyeshadow palette s | daytime looks, evenings out, experimenting, travel, parties
  | {it} puts several looks in one place.
  | Start with the lightest shade and build up slowly.
  | eyeshadow, eye makeup, makeup palette
  | One shade for work and a few more for the evening: {it} lets you decide each day.
    // {it} lays the shades side by side, so you can see what goes together.
    // Pack {them} for a trip and the loose pots can stay at home.
  | A brush, a mirror and {this} to play with.
  | Which shade first? {it} makes it hard to choose.

makeup brush: makeup brush s | everyday makeup, blending, touch-ups, evening looks, travel
  | {it} gives you more control than fingertips do.
  | Wash it regularly and lay it flat to dry.
  | cosmetic brush, beauty tool, makeup tool
  | With the products you already own, {it} helps you place and blend them.
    // Using {them} keeps the makeup off your hands.
    // Stand {them} in a pot by the mirror and it is ready every morning.
  | Blend, blend and blend again with {this}.
  | It may not be your makeup. You may just need {this}.
`;
