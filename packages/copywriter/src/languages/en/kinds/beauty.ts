export const beauty = `
perfume: perfume/fragrance s | everyday wear, special occasions, dinners out, date nights, weekends away
  | A little of {them} at the wrists and neck, and you are ready to go.
    // Worn often enough, {it} becomes the scent that people know you by.
    // {it} is the last step in getting ready, and the one that lingers.
    // Wear {them} for a special evening, or make it part of every morning.
  | Let it settle without rubbing, and keep the bottle away from heat and sunlight.
    // Give it half an hour on your skin before you make up your mind.
  | signature scent, perfume gift, everyday perfume
  | Take {them} on a trip, and the scent will bring the trip back for years.
    // {it} is the one thing you wear that goes with every outfit.
    // Scent develops differently on everyone, so {it} will smell a little different on you.
    // On the dressing table, {it} is a daily reminder to take one more moment.
  | Coat on, keys found, one last touch of {this}.
    // The last step before the door: {this}.
    // Getting ready, and saving {this} for last.
  | The part of the outfit that nobody sees and everybody notices: {this}.
    // Dressed, but not finished until {this}.
    // Prepare to be asked what you are wearing. It is {this}.

cologne: cologne s | everyday wear, evenings out, workdays, special occasions, weekends away
  | After the shower and before the door, {it} is the last step in getting ready.
  | Start with a little on the neck, and give it a few minutes to develop on your skin.
    // Keep the bottle somewhere cool and dark, not on a sunny sill.
  | signature scent, cologne gift, everyday cologne
  | Under a work shirt or before an evening out, {it} is a quiet way to feel put together.
    // With a suit or a T-shirt, {it} is the part of the outfit that never needs ironing.
    // Wear {them} regularly and people will come to know you by it.
    // Scent develops differently on everyone, so {it} will smell a little different on you.
    // Pack {them} for a trip, and a hotel bathroom feels more like your own.
  | A clean shirt and a little of {this}, and you are ready.
    // One last step before the door: {this}.
  | Dressed, but not quite ready? Add {this}.
    // Nobody can see {this}, and everybody notices.

skincare product: skincare product s | daily use, travel, slow mornings, pamper nights
  | {it} is for the few minutes of the day that you spend on your skin.
  | Follow the directions on the label, and try anything new on a small patch first.
    // Keep it closed between uses, somewhere cool and out of the sun.
  | skincare, skin care, beauty product, skincare gift
  | Kept by the sink, {it} is easy to make a habit of.
    // {it} can join the routine you already have.
    // At the start or the end of a day, {it} is a moment that is only for you.
    // Pack {them} when you travel, and your routine comes too.
    // On a slow Sunday, {it} is a reason to take longer at the mirror.
  | Two quiet minutes at the mirror with {this}.
  | There is a space on the bathroom shelf just right for {this}.

face cream: face cream/moisturiser/moisturizer s | daily use, travel, slow mornings, pamper nights
  | After cleansing, {it} is the step that rounds off a routine.
  | Smooth on a little at a time, and remember your neck.
    // Use clean fingers, and try anything new on a small patch first.
  | moisturiser, moisturizer, skincare
  | {it} makes a small daily ritual of looking after your face.
    // Keep {them} next to your toothbrush and you will not forget it.
    // {it} takes only a minute, however short your routine.
    // Pack {them} when you travel, and your routine comes too.
    // On a tired evening, {it} is the one step worth staying up for.
  | A quiet minute at the mirror with {this}.
    // Wash your face, smooth on {this}, and call it a day.
  | If you only keep one step, make it {this}.

serum: serum/face serum s | daily use, travel, pamper nights, slow mornings
  | {it} slots in between cleansing and moisturising.
  | Introduce one new product at a time, so you can tell what suits you.
    // Give it a moment to settle before the next step.
  | face serum, skincare, facial serum
  | A few drops at a time, {it} adds a step without adding much time.
    // There is no need to change the rest of your routine to make room for {them}.
    // Keep {them} beside your moisturiser and it soon becomes a habit.
    // {it} takes up very little of the shelf, or of the wash bag.
    // If your routine is only two steps, {it} is a simple third.
  | A few drops of {this} and a minute to yourself.
    // The step between washing and moisturising: {this}.
  | Cleanse, then {this}, then carry on.

cleanser: cleanser/face wash s | daily use, travel, rushed mornings, late nights
  | {it} is where the rest of your routine begins.
  | Use lukewarm water, and pat your face dry.
    // Take it right up to the hairline, and do not forget your jaw.
  | face wash, facial cleanser, skincare
  | At the end of a long day, {it} marks the moment that you are off duty.
    // {it} comes first, whatever else you put on your face.
    // Leave {them} by the tap, where even a tired person will find it.
    // A minute at the basin with {them} is a fresh start to the morning.
    // Keep {them} in your gym bag, and you can leave with a clean face.
  | Washing the day off with {this}.
  | Yes, even when you are tired. Use {this}.

facial mask: face mask/facial mask/sheet mask/clay mask s | pamper nights, self-care, quiet evenings, weekends away
  | {it} gives you a good reason to sit still for a while.
  | Start with a clean face, and keep to the time given on the pack.
    // Try anything new on a small patch first.
  | facial mask, skincare mask, pamper gift
  | With the bath running or a film on, {it} turns an ordinary evening into time off.
    // Add {them} to your routine whenever you have a little longer.
    // Share {them} with a friend and a night in has a theme.
    // Before a big day or after a long one, {it} is time set aside for you.
    // Tucked in with a card, {it} gives someone an evening off.
  | Tonight's plan is {this} and very little else.
  | Sorry, we cannot come to the door. We are wearing {this}.

sunscreen: sunscreen/sun cream/sunblock s* | beach days, holidays, days outdoors, gardening, picnics
  | When the day is going to be spent outside, {this} goes in the bag first.
  | Follow the label on how much to use and how often to reapply.
    // Remember your ears, the back of your neck and the tops of your feet.
  | sun cream, sun care, sun lotion
  | Kept by the front door, {it} is harder to forget on a bright morning.
    // Pack {them} before you travel and there is no hunt for a chemist on the first morning.
    // For a picnic or an afternoon in the garden, {it} belongs next to the hat.
    // On a camping trip or a city break, {it} belongs at the top of the bag.
    // Leave {them} beside your toothbrush, and putting it on becomes a habit.
  | No beach bag is packed until {this} is in it.
  | The forecast says sun. Pack {this}.

body lotion: body lotion/lotion/body cream s | daily use, travel, bath nights, slow mornings
  | {it} turns the minute after a shower into a bit of time for yourself.
  | Smooth it on while your skin is still slightly damp.
    // Give it a minute to sink in before you dress.
  | body moisturiser, body cream, body care
  | From shoulders to heels, {it} is an easy habit to keep.
    // Keep {them} next to the towel and it becomes part of drying off.
    // {it} is for the elbows, knees and heels that tend to be forgotten.
    // Last thing at night, {it} is a way of winding down.
    // Pack {them} for a holiday, for the hour between the beach and dinner.
  | Shower, towel, {this} and pyjamas.
  | Your elbows would like to hear about {this}.

body oil: body oil s | massage, pamper nights, slow Sundays, quiet evenings
  | Smooth on {this} after a shower, and the end of the day feels less hurried.
    // {it} turns a minute of body care into time for yourself.
  | Give it a few minutes to sink in before you dress.
    // Warm a little between your palms first.
  | bath and body, body care, skin oil
  | {it} takes a minute or two to smooth in, and those minutes are the point.
    // Keep {them} beside the bath and an ordinary evening has a small ritual in it.
    // From shoulders to ankles, {it} gives the rest of you the attention that your face usually gets.
    // Pack {them} for a weekend away, when there is time to use it slowly.
  | Run a bath, and leave {this} where you can reach it.
    // Ten minutes to yourself go further with {this}.
  | Five unhurried minutes, in a bottle: {this}.

hand cream: hand cream s | daily use, travel, winter days, long days at work
  | Hands work all day, and {this} is a small way to thank them.
  | Keep it by the sink, where you will remember it.
    // Start with the backs of your hands, and finish with your nails.
  | hand lotion, hand care, hand moisturiser
  | After washing up or coming in from the cold, {it} is good to have close.
    // Rubbing {them} in is a half-minute break that you can take anywhere.
    // Last thing at night, {it} is an easy habit to keep.
    // Keep {them} in your desk drawer, and expect to be asked for some.
    // Small enough to wrap in a minute, {it} is a thank-you that gets used.
  | A small pause in the day, with {this}.
  | Your hands did a lot today. Pass them {this}.

lip balm: lip balm s | daily use, travel, winter walks, long flights
  | {it} is the small thing you will reach for all day.
  | Put a little on last thing at night.
    // Keep it out of hot cars and off sunny sills.
  | lip care, lip salve, everyday lip balm
  | In a pocket, a bag or a drawer, {it} takes up no room at all.
    // {it} needs no mirror, so you can put it on anywhere.
    // Keep {them} in your coat and you will find it just when the wind gets up.
    // Leave {them} by the bed, and it is there when you want it.
    // Tucked into a card or a stocking, {it} is a present that gets used.
  | Never leave the house without {this}.
  | You will ask where {this} is ten times a day.

soap: soap/hand soap s* | the bathroom, the kitchen, the cloakroom, the guest room
  | {it} makes something pleasant of a thing you do many times a day.
  | Take your time over the lather, then rinse well.
    // Keep it where the water can drain away.
  | hand soap, bathroom soap, bath and body
  | Left by the basin, {it} is a small thing that everybody uses.
    // Put {them} out before guests arrive and the bathroom looks ready.
    // Because it gets used up, {it} is a present that never becomes clutter.
    // Changing to {them} is a small way to make the daily wash feel new.
    // After gardening or cooking, {it} is the first thing you will reach for.
  | Even washing your hands can be a pleasure with {this}.
    // The basin is looking its best, thanks to {this}.
  | You are going to wash your hands anyway. Do it with {this}.

shampoo: shampoo s* | everyday use, travel, wash days, weekends away
  | Wash day starts with {them}.
  | Work it into the scalp more than the ends, and rinse well.
    // Wet your hair right through before you start.
  | hair care, hair shampoo, hair wash
  | On the edge of the bath, {it} is the first step to hair that feels like yours again.
    // Whatever you do with your hair afterwards, {it} comes first.
    // Keep {them} in reserve and you will never be caught with an empty bottle.
    // Take {them} on holiday, and you need not rely on the hotel's.
    // Working {them} into a lather is one of the better minutes of the morning.
  | Lather, rinse and sing a little, with {this}.
  | Wash day, now featuring {this}.

conditioner: conditioner/hair conditioner s* | everyday use, travel, wash days, weekends away
  | After the shampoo, {it} is the second half of wash day.
  | Work it through the lengths and ends, and follow the label on timing.
    // Squeeze out some of the water first.
  | hair conditioner, hair care, wash day conditioner
  | {it} gives you a reason to spend another minute on your hair.
    // Keep {them} beside the shampoo and the routine is complete.
    // While {it} does its part, you get another moment under the hot water.
    // Take {them} on holiday, and you need not rely on the hotel's.
    // On a slow Sunday, {it} is a reason not to hurry the shower.
  | Wash day, part two: {this}.
  | Shampoo gets the credit, but do not forget {this}.

hair oil: hair oil s* | daily use, styling, wash days, evenings out
  | A little of {them} is a quick last step for your hair.
  | Start with less than you think you need, and begin at the ends.
    // If your hair is fine, keep it away from the roots.
  | hair care, hair treatment, hair styling
  | Warmed between your palms, {it} takes only a moment to work through.
    // {it} fits into the routine you already have.
    // Keep {them} beside your brush, where you will remember it.
    // Used a drop or two at a time, {it} goes a long way.
    // Before a night out, {it} is the last step at the mirror.
  | A drop or two of {this} and out of the door.
  | Your ends have been asking about {this}.

deodorant: deodorant s | daily use, travel, workdays, weekends away
  | {it} is the quickest step between the shower and getting dressed.
  | Put it on clean, dry skin, and give it a moment before you dress.
    // Put the cap back on, and keep it away from heat.
  | body care, toiletries, daily deodorant
  | As something you use every day, {it} is worth choosing with care.
    // Keep {them} in your gym bag and it is one less thing to remember.
    // With {them} as the spare, you will not be caught out on a Monday.
    // Keep {them} in a desk drawer for the days that run on into the evening.
    // {it} is the first thing on any packing list.
  | Shower, {this}, clean shirt, go.
  | The one step that nobody should skip: {this}.

essential oil: essential oil s | diffusers, oil burners, home fragrance, your own blends
  | A few drops of {them} change how a room smells.
  | Follow the label, and keep it away from children and pets.
    // Keep the bottle closed, somewhere cool and dark.
  | aromatherapy oil, diffuser oil, home fragrance
  | Alone or in a blend of your own, {it} lets you decide how strong the scent is.
    // Used a drop at a time, {it} goes a long way.
    // Save {them} for the end of the day and the scent starts to mean evening.
    // {it} lets you change the scent of a room from one day to the next.
    // Before guests arrive, {it} helps the house to feel ready.
  | Lights low, and a few drops of {this} in the diffuser.
  | Small bottle, whole room. That is {this}.

shower gel: shower gel/body wash s* | daily use, travel, morning showers, evening baths
  | {it} is for the five minutes of the day when nobody can reach you.
  | A little goes further on a sponge or a flannel.
    // Keep the cap closed between showers.
  | body wash, bath and body, shower wash
  | First thing or after a workout, {it} helps to draw a line under whatever came before.
    // Swap your usual one for {them} and the morning feels a little different.
    // Keep {them} in your gym bag and you can skip whatever is on the wall there.
    // Put {them} out for guests, and the bathroom looks ready.
    // Because it gets used up, {it} is a present that never becomes clutter.
  | Mornings start with hot water and {this}.
  | The best ideas happen in the shower. Bring {this}.

bath bomb: bath bomb s | pamper nights, self-care, Sunday evenings, the end of a long week
  | Drop {this} into warm water and an ordinary bath becomes the evening's plan.
  | Keep it somewhere dry until bath night.
    // Run the bath first, and drop it in last.
  | bath fizzer, bath gift, bath treat
  | With the door locked and the phone elsewhere, {it} is all the entertainment you need.
    // Watching {them} fizz is half the pleasure.
    // Add {them} to a card and you have given someone an evening off.
    // Kept on the bathroom shelf, {it} is something to look forward to all week.
    // {it} is the nudge that you need to have a bath and not a shower.
  | Taps running, {this} at the ready.
  | Tonight's plans: hot water and {this}.

hairbrush: hairbrush s | daily use, travel, busy mornings, weekends away
  | {it} is where a good hair day begins.
  | Start at the ends and work upwards to ease out tangles.
    // Clear the hair out of it each week.
  | hair brush, hair care, styling brush
  | Morning and night, {it} is one of the few things that you use without fail.
    // Keep {them} by the mirror and there is no morning search.
    // Before a ponytail or after a windy walk, {it} puts things back in order.
    // Keep {them} in your bag, and you can arrive looking as you did when you left.
    // A minute with {them} is a calm way to end the day.
  | A few slow strokes with {this} before bed.
  | Tangles, meet {this}.

razor: razor s | everyday shaving, travel, weekends away
  | Whether you shave daily or now and then, {this} is the tool that the job depends on.
  | Rinse it after each use and let it dry.
    // Use short, light strokes, and do not press.
  | shaving razor, shaver, grooming gift
  | On the bathroom shelf, {it} turns a chore into more of a routine.
    // Keep {them} in your wash bag and it is one less thing to pack.
    // With warm water and a few unhurried minutes, {it} is most of what a shave needs.
    // When the old one has had its day, {it} is ready to take over.
    // Used so often, {it} is worth choosing with some care.
  | Take your time this morning, with {this}.
  | You have to shave anyway. Do it with {this}.

hair dryer: hair dryer s | everyday styling, busy mornings, wash days, nights out
  | {it} gets you from wet hair to the front door.
  | Towel-dry first, then point the air down the length of the hair.
    // Clear the fluff from the back now and then.
  | hairdryer, blow dryer, hair styling
  | Smooth or full of volume, {it} lets you decide how your hair dries.
    // In winter, {it} means not leaving the house with damp hair.
    // Add a round brush to {them} and you can do your own blow-dry.
    // With {them}, washing your hair no longer has to wait for a free morning.
    // Before a night out, {it} is where the hairstyle starts.
  | Wet hair at eight, out by half past, thanks to {this}.
  | Air-drying is for people with time. For the rest of us there is {this}.

lipstick: lipstick s | everyday makeup, evenings out, date nights, parties, weddings
  | When there is only time for one thing, {this} is the one.
  | Dab it on with a finger for a softer look, or layer it up for the evening.
    // Blot once, then add a second coat.
  | lip colour, lip makeup, everyday lipstick
  | Kept in your bag, {it} takes you from the working day to the evening in one swipe.
    // With {them} on, a plain outfit needs no other colour.
    // {it} is the smallest thing in your bag that can change your whole look.
    // In photographs, {it} is the detail that shows.
    // Putting {them} on is a small way of saying that you are ready.
  | Some days, {this} is all the makeup you need.
  | Instant outfit, no changing required: {this}.

lip gloss: lip gloss s | everyday makeup, nights out, touch-ups, holidays, parties
  | {it} adds shine in one swipe, with or without a mirror.
  | Wear it on bare lips, or over a lipstick you already own.
    // A dab in the centre of the lips is often enough.
  | lip makeup, glossy lips, lip shine
  | Small enough for any bag, {it} is the quickest touch-up there is.
    // On a day with no other makeup, {it} is enough.
    // The lipsticks you own each have a second look with {them} on top.
    // Keep {them} in a coat pocket for the moment before you arrive.
    // In a party bag or a stocking, {it} is always well received.
  | One swipe of {this} and we are ready.
  | Five seconds to get ready? Use them on {this}.

foundation: foundation s | everyday makeup, evenings out, workdays, weddings
  | {it} is the base that the rest of your makeup goes on.
  | Check the shade along your jaw, in daylight.
    // Start in the centre of your face and blend outwards.
  | face makeup, base makeup, makeup base
  | All over or only where you want it, {it} lets you decide how much to wear.
    // With fingers, a brush or a sponge, {it} goes on the way you prefer.
    // Apply {them} lightly, and add more only where you want it.
    // On a day of photographs, {it} is the step to take your time over.
    // Mixed with a little moisturiser, {it} makes a lighter base for the weekend.
  | Getting ready starts with {this}.
  | First things first: {this}.

mascara: mascara s | everyday makeup, evenings out, workdays, parties
  | A coat or two of {them} puts the focus on your eyes.
  | Wiggle the wand from root to tip.
    // Twist the wand out instead of pumping it, and it dries out more slowly.
  | eye makeup, lash makeup, everyday mascara
  | Alone or with a full face, {it} is the step that few people skip.
    // On a rushed morning, {it} is the one step to keep.
    // Wear {them} in a single coat for the day, and add another for the evening.
    // {it} takes up less of your bag than a pen.
    // Before an early video call, {it} is the quickest way to look awake.
  | Lashes up, with {this}.
  | Desert island makeup? We would take {this}.

nail polish: nail polish s* | home manicures, parties, holidays, weddings
  | {it} is the smallest change of outfit there is.
  | Two thin coats look better than one thick one.
    // Roll the bottle between your palms instead of shaking it.
  | nail varnish, nail colour, manicure polish
  | On fingers or toes, {it} adds colour that you get to look at all day.
    // Match {them} to an outfit, or wear it just because you like it.
    // Waiting for {them} to dry is a good excuse to do nothing at all.
    // With {them}, a manicure needs no appointment.
    // Sandal season is a good reason to keep {them} close.
  | Do not touch anything. {it} is drying.
  | Ten tiny reasons to smile, painted with {this}.

eyeshadow palette: eyeshadow palette s | everyday makeup, evenings out, parties, weekends away
  | {it} puts several looks in one place.
  | Start with the lightest shade and build up slowly.
    // Tap the brush first, so that less ends up on your cheeks.
  | eyeshadow, eye makeup, makeup palette
  | One shade for work and a few more for the evening: {it} lets you decide each day.
    // {it} lays the shades side by side, so you can see what goes together.
    // Pack {them} for a trip and the loose pots can stay at home.
    // With {them}, there is always a combination you have not tried.
    // On a free evening, {it} is something to play with.
  | A brush, a mirror and {this} to play with.
  | Which shade first? {it} makes it hard to choose.

makeup brush: makeup brush s | everyday makeup, travel, touch-ups, evening looks
  | {it} gives you more control than fingertips do.
  | Wash it regularly and lay it flat to dry.
    // Hold it near the end for a lighter touch.
  | cosmetic brush, beauty tool, makeup tool
  | With the products you already own, {it} helps you place and blend them.
    // Using {them} keeps the makeup off your hands.
    // Stand {them} in a pot by the mirror and it is ready every morning.
    // If your old one has started to shed, {it} is ready to take over.
    // With {them}, a little product can be placed just where you want it.
  | Blend, then blend a little more, with {this}.
  | It may not be your makeup. You may just need {this}.

hair straightener: hair straightener s | everyday styling, nights out, weddings, busy mornings
  | {it} gives you more say in how your hair looks.
    // With {them}, you can do your own hair for the occasion.
  | Work in small sections, starting with dry hair.
    // Let it cool on a heatproof mat before you put it away.
  | flat iron, hair styler, straightening iron
  | A turn of the wrist, and {it} makes waves as well.
    // Before a night out, {it} is part of the fun of getting ready.
    // A fringe that has slept badly takes a moment with {them}.
    // On second-day hair, {it} tidies up the parts that show.
  | Getting ready starts with {this}.
  | Your hair had its own plans. {it} has others.

toner: toner s* | daily use, travel, slow mornings, pamper nights
  | {it} is the short step between cleansing and moisturising.
    // A few seconds with {them}, and you are ready for the rest of your routine.
  | Try anything new on a small patch first.
    // Pat it on with clean hands, and keep it away from your eyes.
  | face toner, facial toner, skincare
  | Keep {them} beside your moisturiser, where you will remember it.
    // {it} joins the routine you already have without changing the rest.
    // After washing your face, {it} is a moment to slow down.
    // Pack {them} when you travel, and your routine comes too.
  | Take one more minute at the mirror, with {this}.
  | Cleanse, then {this}, then carry on.

body scrub: body scrub s | pamper nights, self-care, slow Sundays, long showers
  | {it} is for the evenings when you have time to lock the bathroom door.
    // With {them}, an ordinary shower becomes ten minutes to yourself.
  | Use it on damp skin, in gentle circles, and rinse well.
    // Close the lid between uses, to keep the water out.
  | body polish, body exfoliator, body care
  | Save {them} for the end of a long week, or do not wait that long.
    // Because it gets used up, {it} never becomes clutter.
    // {it} is for the elbows, knees and heels that a quick wash forgets.
    // The night before a holiday, {it} is part of getting ready.
  | Run the water and reach for {this}.
  | The bathroom is occupied until further notice. Blame {this}.

blusher: blusher/blush s | everyday makeup, evenings out, touch-ups, weddings
  | A little of {them} puts some colour in your cheeks.
    // Start with a touch of {them}, and build up only where you want more.
  | Check the result in daylight.
    // Smile, start on the apples of your cheeks, and blend upwards.
  | blush, cheek colour, face makeup
  | {it} slots in beside the makeup that you already use.
    // Keep {them} in your bag for a touch-up before the evening.
    // On a grey morning, {it} is the quickest way to look as if you have been outside.
    // With a little mascara, {it} is a whole look.
  | A light touch of {this}, and you are ready.
  | Five minutes to get ready? Spend one on {this}.

eyeliner: eyeliner s | everyday makeup, evenings out, parties, date nights
  | {it} lets you draw the look that you want.
    // One line of {them} gives your eyes their definition.
  | Rest your elbow on the table for a steadier hand.
    // Draw in short strokes, and join them up afterwards.
  | eye liner, eye makeup, makeup liner
  | Close to the lashes or out in a wing, {it} can be as quiet or as bold as you like.
    // With a little practice, {it} takes less than a minute.
    // Keep {them} in your bag, and a day look can become an evening one.
    // On a day with no other makeup, {it} is enough.
  | Today's look is drawn with {this}.
  | Nobody speak. We are using {this}.
`;
