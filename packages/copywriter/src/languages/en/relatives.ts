export const relatives = `
luggage tag: | holidays, business trips, school trips
  | {it} mark[s|] a bag as yours, wherever it ends up.
    // On a carousel of look-alike cases, {it} help[s|] you spot your own.
  | A phone number is enough. Leave your home address off.
  | bag tag, suitcase tag
  | If a bag goes astray, {it} tell[s|] the finder whose it is.
    // Move {them} from the suitcase to a school or sports bag between trips.
  | Add {this} and the bag is ready to fly.
  | Every case on the carousel looks the same, except the one with {this}.

packing cube: | holidays, business trips, weekends away
  | {it} keep[s|] one part of your suitcase in order for the whole trip.
    // With {them}, you can find one T-shirt without unpacking the rest.
  | Roll your clothes before they go in.
  | packing organiser, suitcase organiser
  | On arrival, {it} can go straight from the case into a drawer.
    // On the way home, {it} can keep the worn clothes apart from the clean ones.
  | This time the suitcase stays tidy, thanks to {this}.
  | Become the person who can find their socks. Pack {this}.

travel pillow: | long flights, train journeys, road trips
  | {it} {is} for the journeys that you would rather sleep through.
    // {it} give[s|] your head somewhere to go that is not a stranger's shoulder.
  | Try it at home first, to find the position that suits you.
  | flight pillow, travel comfort
  | On an overnight journey, you will be glad that you packed {them}.
    // In the passenger seat or by the train window, {it} help[s|] the hours pass.
  | The long flight looks shorter with {this}.
  | Wake us when we land. We have {this}.

camera bag: | travel, days out, photo walks
  | {it} give[s|] your camera a place of its own, at home and on the way.
    // {it} keep[s|] the camera apart from your keys and your lunch.
  | Measure your camera with its lens on before you order.
  | camera case, photography bag
  | Left packed, {it} {is} ready when the light turns good.
    // A camera that is easy to take along gets used more, and {this} see[s|] to that.
  | Pack {this} tonight and catch the morning light.
  | Your camera has been riding with the sandwiches for long enough. Get it {this}.

money clip: | nights out, travel, everyday use
  | {it} keep[s|] your notes folded and together.
    // If a wallet feels like too much, {it} hold[s|] just the notes.
  | Fold the notes once, with the smallest on the outside.
  | cash clip, note holder
  | In a jacket pocket, {it} take[s|] up hardly any room.
    // With {them}, paying takes one movement.
  | A night out needs only your keys and {this}.
  | All of the cash and none of the old receipts. That is {this}.

lanyard: | work passes, keys, events
  | With {them}, your pass is never at the bottom of a bag.
    // {it} keep[s|] a pass or a key where you can reach it.
  | Hang it by the door, so that it leaves when you do.
  | id holder, neck strap
  | Worn every working day, {it} may as well be to your taste.
    // Among a roomful of office-issue ones, {it} {is} easy to know as yours.
  | Monday's pass looks better on {this}.
  | Never pat your pockets at the office door again. Wear {this}.

glasses case: | travel, work, everyday use
  | {it} keep[s|] a pair of spectacles safe between wears.
    // {it} give[s|] your spectacles somewhere to be other than under a cushion.
  | Measure your frames, folded, before you order.
  | spectacle case, eyewear case
  | In a full bag, {it} keep[s|] lenses away from keys.
    // Put {them} on the bedside table and you can find your frames by feel.
  | Last thing at night, the specs go into {this}.
  | Sat on your specs once already? Meet {this}.

hammock: | lazy afternoons, camping trips, summer weekends
  | {it} turn[s|] the space between two trees into the best seat in the garden.
    // All that {it} need[s|] is two strong supports and a free hour.
  | Check the supports and the weight limit before you climb in.
  | garden relaxing, camping gear
  | Take a book into {them}, and do not expect to finish the chapter.
    // When summer is over, {it} pack[s|] away until the next one.
  | The afternoon's only plan is {this}.
  | The lawn can wait. {it} cannot.

torch, flashlight, headlamp, bike light: | dark evenings, camping, power cuts
  | {it} put[s|] light just where you need it.
    // When the daylight runs out, {it} let[s|] you carry on.
  | Check the power before you set out.
  | portable light, night gear
  | Keep {them} where you can find {object} in the dark.
    // On a dark evening, {it} help[s|] you to see and to be seen.
  | The evening need not end at dusk with {this}.
  | Your phone's battery would like you to own {this}.

binoculars, telescope: | stargazing, holidays, clear nights
  | With {them}, there is much more to see from the same spot.
    // {it} bring[s|] far-off things close enough to study.
  | Never point {object} at the sun.
  | optics, stargazing gift
  | One look through {them} and everyone wants a turn.
    // Take {them} somewhere dark on a clear night and start with the moon.
  | Take a closer look at the view, through {this}.
  | Is that a bird or a branch? Ask {this}.

kayak, surfboard, fishing rod: | weekends, holidays, early mornings
  | {it} {is} a reason to spend more time by the water.
    // With {them}, a day by the water has a purpose.
  | Rinse everything in fresh water afterwards.
  | water sports, outdoor hobby
  | Owning {them} means going when the conditions are right, not when the hire shop is open.
    // Each outing with {them} teaches you a little more.
  | The water is calling, and {this} {is} ready.
  | Gone to the water. Blame {this}.

snowboard, skis, ski goggles: | ski trips, winter holidays, snow days
  | {it} {is} for the days on the mountain that you wait all year for.
    // With {them}, there is one thing fewer to hire when you arrive.
  | Dry everything fully before it is put away.
  | winter sports, snow gear
  | Get {them} out in autumn and the countdown to the first snow begins.
    // With {them}, you start each trip on kit that you already know.
  | The first snow cannot come soon enough for {this}.
  | Get {this} and you will check the snow forecast four times a day.

scooter, roller skates: | the park, weekends, summer evenings
  | {it} make[s|] getting there the fun part.
    // On {this}, a smooth path is a reason to go out.
  | Start somewhere flat and quiet, and wear a helmet.
  | outdoor fun, wheeled sports
  | Every outing on {them} feels more natural than the last.
    // A sunny evening and {this} are all the plan you need.
  | Find some smooth ground and bring {this}.
  | Walking is fine, but have you tried {this}?

kettlebell, resistance band, jump rope, skipping rope: | home workouts, warm-ups, circuits
  | {it} bring[s|] a piece of the gym home.
    // With {them}, a workout needs only a little floor.
  | Get the movement right before you add speed or load.
  | home gym, workout equipment
  | Keep {them} in sight and a spare ten minutes becomes a session.
    // Rain is no reason to skip a session when you have {them}.
  | Today's workout is ten minutes and {this}.
  | The gym is too far. {it} {is} right here.

foam roller, yoga block: | stretching, home workouts, rest days
  | {it} earn[s|] [its|their] place in any stretching routine.
    // Beside your mat, {it} add[s|] to what you can do on it.
  | Go gently at first, and stop if anything hurts.
  | stretching aid, home gym
  | With {them} at home, the routine from class can carry on all week.
    // Leave {them} by the sofa, and five spare minutes get used.
  | Make time for a stretch today, with {this}.
  | You keep saying that you should stretch more. {it} heard.

golf club, baseball bat, cricket bat, baseball glove, badminton racket: | practice, match days, lessons
  | {it} {is} for the player who wants kit of their own.
    // Play with {them} every week and you get to know exactly how {pronoun} feel[s|].
  | Check that the size suits the player.
  | sports equipment, club kit
  | With {them}, there is no more borrowing from the club bag.
    // Keep {them} in the car and an unplanned game is possible.
  | Practice starts again, with {this}.
  | You will need a new excuse now that you have {this}.

cleats, shin guards: | training, match days, a new season
  | {it} {is} part of the kit for training nights and match days.
    // Pulling on {this} is when the match starts to feel real.
  | Let {object} dry in the air, away from the radiator.
  | match kit, team sports
  | With {them} in the kit bag, you are ready when the team needs one more.
    // A new season is a good moment to start with {them}.
  | Match day starts with {this}.
  | Put {this} in the bag. The team is a player short.

swimming goggles: | lane swimming, lessons, holidays
  | {it} let[s|] you swim with your eyes open.
    // With {them}, you can see where the wall is.
  | Rinse {object} in fresh water after each swim.
  | swim gear, pool goggles
  | Keep {them} in the swimming bag and it is always packed.
    // On holiday, {it} show[s|] you what is under the surface.
  | A few lengths before breakfast call for {this}.
  | Stop swimming into people. Wear {this}.

nose ring, toe ring, ear cuff: | everyday wear, festivals, holidays
  | {it} {is} a small way to change your look.
    // {it} put[s|] a detail where people do not expect one.
  | Check the measurements against a piece that fits you.
  | body jewellery, small jewellery
  | Wear {them} alone, or with the pieces you never take off.
    // Keep the rest of your jewellery simple and {it} will be noticed.
  | A small change, and all it took was {this}.
  | See how long it takes them to notice {this}.

tiara: | weddings, proms, birthdays
  | {it} {is} the finishing touch for a day that will be photographed.
    // With {them} on, nobody has to ask whose day it is.
  | Try it with your hairstyle before the day.
  | headpiece, hair jewellery
  | The simplest hairstyle is ready for photographs once {it} {is} in place.
    // Afterwards, {it} {is} a keepsake of the whole occasion.
  | Today calls for {this}.
  | There is no law against wearing {this} to do the washing-up.

poncho, cape, shrug: | layering, cool evenings, travel
  | {it} {is} an easy layer to throw on over whatever you are wearing.
    // Thrown over plain clothes, {it} become[s|] the outfit.
  | Keep what is underneath simple.
  | cover up, outer layer
  | Reach for {them} when a coat would be too much.
    // Pack {them} for a trip and cool evenings are taken care of.
  | Throw on {this} and the outfit is done.
  | Not quite coat weather? That is what {this} {is} for.

overshirt: | layering, dog walks, weekends
  | {it} add[s|] a layer without the bulk of a coat.
    // On a day between seasons, {it} {is} just enough.
  | Allow room for a layer underneath when you check the size.
  | mid layer, casual layer
  | Wear {them} on top in autumn, and under a coat in winter.
    // Keep {them} by the door for the quick trips outside.
  | A cool morning is all the reason you need for {this}.
  | Too warm for a coat and too cool without. Enter {this}.

romper: | weekends, days out, holidays
  | {it} {is} a relaxed answer to the question of what to wear.
    // With {them}, most of the outfit is settled in one go.
  | Check the length from shoulder to hem.
  | all in one, casual outfit
  | A change of shoes gives {them} a different mood.
    // Nothing comes untucked in {them}, however busy the day.
  | A busy Saturday calls for {this}.
  | One piece, no decisions. Thank goodness for {this}.

kaftan, sari: | celebrations, family occasions, summer evenings
  | {it} make[s|] an occasion of getting dressed.
    // Much of the pleasure of {them} is in the way {pronoun} move[s|].
  | Store it somewhere dry, out of the sun.
  | occasion outfit, flowing outfit
  | With {them}, a pair of earrings is all there is to add.
    // In the photographs afterwards, {it} {is} what people will ask about.
  | Some days deserve {this}.
  | Wear {this} and the occasion will find you.

nightdress, nightgown: | early nights, slow mornings, weekends away
  | {it} {is} for early nights and unhurried mornings.
    // Changing into {them} is the signal that the day is done.
  | If you are between sizes, the larger one is usually better for sleeping.
  | nightwear, sleepwear
  | Pack {them} for a night away and a strange room feels more like home.
    // With a dressing gown on top, {it} will do for a long breakfast too.
  | An early night sounds better in {this}.
  | Cancel something tonight. {it} {is} waiting.

eye mask: | travel, naps, light mornings
  | {it} shut[s|] out the light, wherever you are trying to sleep.
    // {it} {is} for when the room will not get dark.
  | Leave it under your pillow, where you can find it by feel.
  | sleep accessory, travel accessory
  | Keep {them} in your hand luggage for the overnight flight.
    // On a summer morning, {it} can buy you another hour.
  | Pull down {this} and let the world carry on without you.
  | The sun is up at five. With {this}, you need not be.

hot water bottle: | cold nights, the sofa, working from home
  | {it} {is} the old answer to cold feet, and still a good one.
    // Slip {them} under the covers ten minutes before you go up.
  | Fill it with hot water, never boiling, and check it for wear each winter.
  | bed warmer, winter comfort
  | On a cold evening, {it} warm[s|] you without heating the whole house.
    // Keep {them} on your lap at a chilly desk.
  | Put the kettle on, this time for {this}.
  | Your cold feet have asked for {this}.

stockings: | work, evenings out, cooler days
  | {it} finish[es|] an outfit from hem to shoe.
    // {it} keep[s|] skirts and dresses in use when the weather turns.
  | Take off your rings before you put {object} on.
  | hosiery, legwear
  | Keep {them} as a spare, and a snag will not spoil the day.
    // The same dress looks different with {them} underneath.
  | Your summer dresses can stay out, thanks to {this}.
  | Too cold for a skirt? Not with {this}.

beret, visor: | days out, weekends, holidays
  | {it} {is} the last thing you put on and the first thing that people see.
    // {it} give[s|] plain clothes some character in one move.
  | Measure around your head, just above the ears, to check the size.
  | headwear, fashion hat
  | In a crowd, {it} make[s|] you easy for your friends to find.
    // On a day when your hair has other plans, reach for {them}.
  | Today's outfit starts at the top, with {this}.
  | Not a hat person? You have yet to try {this}.

pocket square, tie clip, braces, suspenders: | weddings, formal dinners, the office
  | {it} add[s|] some character to a shirt and jacket.
    // {it} {is} the detail that shows you enjoyed getting dressed.
  | Let it pick up one colour from the rest of the outfit.
  | suit accessories, formal wear
  | The suit you always wear looks different with {them}.
    // In a room full of dark suits, {it} {is} where your own taste shows.
  | The last detail before the big day is {this}.
  | A suit is a uniform until you add {this}.

baby carrier: | daily walks, errands, days out
  | {it} {is} for every outing with a small passenger.
    // With {them}, the two of you can get out of the house.
  | Check the age and weight guidance before you order.
  | baby travel, baby gear
  | {it} will be part of most days for a good while.
    // A walk round the block with {them} can rescue a long afternoon.
  | Fresh air for two, thanks to {this}.
  | Leaving the house takes an hour now, but {this} {is} ready.

face oil, eye cream: | daily use, pamper nights, travel
  | {it} {is} one more way to make a routine your own.
    // {it} add[s|] one short step to the routine you already have.
  | Try anything new on a small patch first.
  | skincare, face care
  | Keep {them} beside your moisturiser, where you will remember.
    // A minute at the mirror is all that {it} ask[s|] for.
  | Take one more minute at the mirror, with {this}.
  | There is a space on the bathroom shelf just right for {this}.

body butter, bath salts: | bath nights, slow Sundays, pamper days
  | {it} {is} for the evenings when you have time to lock the bathroom door.
    // With {them}, an ordinary wash becomes half an hour to yourself.
  | Close the lid between uses, to keep the water out.
  | body care, pamper gift
  | Save {them} for the end of a long week, or do not wait that long.
    // Because {pronoun} get[s|] used up, {this} never become[s|] clutter.
  | Run the water and reach for {this}.
  | The bathroom is occupied until further notice. Blame {this}.

beard oil, shaving brush, shaving cream, aftershave: | the morning routine, travel, evenings out
  | {it} {is} for anyone who takes a little pride in their grooming.
    // {it} make[s|] a small ritual of the minutes at the mirror.
  | Warm water first makes the whole job easier.
  | grooming, grooming gift
  | Keep {them} by the basin and the habit looks after itself.
    // Pack {them} for a trip and the routine comes along.
  | Take your time this morning, with {this}.
  | You are at the mirror anyway. Bring {this}.

curling iron, hair spray, hairspray: | nights out, weddings, everyday styling
  | {it} give[s|] you more say in how your hair looks.
    // With {them}, you can do your own hair for the occasion.
  | Work in small sections, starting with dry hair.
  | hair styling, hair care
  | A little practice with {them} goes a long way.
    // Before a night out, {it} {is} part of the fun of getting ready.
  | Getting ready starts with {this}.
  | Your hair had its own plans. {it} {has} others.

concealer, bronzer, highlighter, face powder: | everyday makeup, evenings out, touch-ups
  | {it} {is} a small step that you can add to any look.
    // Start with a little of {them}, and build up only where you want more.
  | Check the result in daylight.
  | face makeup, complexion makeup
  | {it} slot[s|] in beside the makeup you already use.
    // Keep {them} in your bag for a touch-up before the evening.
  | A light touch of {this}, and you are ready.
  | Five minutes to get ready? Spend one on {this}.

lip liner: | everyday makeup, evenings out, parties
  | {it} let[s|] you draw the look that you want.
    // One line of {them} gives a look its definition.
  | Rest your elbow on the table for a steadier hand.
  | makeup liner, defining makeup
  | Drawn sharp or smudged, {it} can be as quiet or as bold as you like.
    // With a little practice, {it} take[s|] less than a minute.
  | Today's look is drawn with {this}.
  | Nobody speak. We are using {this}.

coffee grinder, milk frother, coffee pot: | morning coffee, weekend brunch, visitors
  | {it} {is} for anyone who likes to make coffee properly.
    // {it} bring[s|] a little of the café to your own kitchen.
  | Clean it soon after use, while that is still easy.
  | coffee accessories, coffee lover gift
  | Using {them} soon becomes part of the pleasure of the first cup.
    // When friends come round, {it} let[s|] you offer something better than instant.
  | A slow morning is the time for {this}.
  | The café will miss you now that you have {this}.

tea infuser, tea strainer, tea caddy: | loose leaf tea, afternoon breaks, slow mornings
  | {it} {is} a small help to anyone who takes tea seriously.
    // With {them}, loose leaves are hardly more trouble than a bag.
  | Let it dry fully between uses.
  | tea accessories, tea lover gift
  | Keep {them} beside the kettle, ready for the next brew.
    // Add a packet of good leaves to {them} and you have a present.
  | Make the next cup properly, with {this}.
  | That good tea at the back of the cupboard has been waiting for {this}.

tea set, sugar bowl, saucer: | afternoon tea, slow breakfasts, family visits
  | {it} belong[s|] on a table laid for tea.
    // Bring out {this} and a cup of tea becomes an occasion.
  | Mix it with the pieces you already have.
  | teaware, tea party
  | Between visitors, {it} {is} worth keeping on show.
    // With {them} out, visitors tend to stay for a second cup.
  | Someone is coming for tea, so out come[s|] {this}.
  | Do not save {this} for best. Tuesday counts.

napkin, napkin ring, table runner: | dinner parties, Sunday lunch, everyday meals
  | {it} make[s|] a table look properly laid.
    // Everyday plates look like the good ones next to {them}.
  | Repeat one colour elsewhere on the table, in a flower or a candle.
  | table decor, dining decor
  | Laying {them} takes a moment, and shows that you were expecting company.
    // There is no need to wait for guests to use {them}.
  | The table is nearly ready. It only needs {this}.
  | Same pasta as usual, but with {this} it is a dinner party.

butter dish, gravy boat, egg cup: | weekend meals, family lunches, celebrations
  | {it} bring[s|] a little ceremony to the table.
    // {it} {has} one job, and the table looks better for it.
  | Mix it with the pieces you already have.
  | serveware, serving piece
  | Between meals, {it} {is} worth a place on an open shelf.
    // Once you have {them}, you will find more reasons to lay the table.
  | Lay the table properly this weekend, with {this}.
  | Do you need {this}? Your table thinks so.

decanter, champagne flute, shot glass, beer glass, cocktail glass: | celebrations, dinner parties, evenings with friends
  | {it} {is} for the drinks that deserve some ceremony.
    // Whatever you pour looks more of an occasion in {them}.
  | Dry straight after washing to avoid water marks.
  | barware, drinkware
  | Set {them} out before guests arrive and the evening has begun.
    // On a tray or a shelf, {it} {is} the start of a home bar.
  | There is something to celebrate, so fetch {this}.
  | Whatever you are pouring, it looks dearer in {this}.

whisk, spatula, ladle, tongs, peeler, grater, colander, sieve: | everyday cooking, weekend cooking, family meals
  | {it} {is} one of those simple tools that a kitchen relies on.
    // Plenty of recipes assume that you own something like {this}.
  | Rinse straight after use, before anything has time to dry on.
  | kitchen utensil, cooking tool
  | Keep {them} within reach of the worktop and you will use {object} most days.
    // If your old one has seen better days, {it} {is} ready to take over.
  | Dinner is under way, with a little help from {this}.
  | You can stop improvising now. Here {is} {this}.

rolling pin, baking tray, baking dish, cake tin, measuring cup, kitchen scale: | baking, weekend cooking, birthdays
  | {it} {is} for anyone who likes to bake, or means to start.
    // With {them} in the kitchen, a wet afternoon can end in something from the oven.
  | Read the recipe through, and set everything out before you start.
  | baking equipment, baker gift
  | A recipe you make often goes more smoothly with {them}.
    // Birthdays come round every year, and {this} will be needed for each.
  | The oven is warming up, and {this} {is} out.
  | Get {this}, and we will expect cake.

oven mitt, oven glove, trivet: | baking, Sunday roasts, everyday cooking
  | {it} {is} there for the moment that dinner comes out of the oven.
    // When the dish is too hot to handle, {it} {is} what you look round for.
  | Keep it dry, and away from open flames.
  | kitchen accessory, baker gift
  | Keep {them} beside the oven, where the need is always sudden.
    // Between meals, {it} add[s|] a little character to the kitchen.
  | Dinner is ready, so reach for {this}.
  | A folded tea towel is not the answer. {it} {is}.

corkscrew, bottle opener: | parties, picnics, dinners with friends
  | {it} {has} one job, and the evening cannot start until it is done.
    // {it} {is} what everyone is looking for five minutes into a party.
  | Give it a fixed home, and put it back there.
  | bar tool, bar accessory
  | Keep {them} in the picnic bag and you will never be caught out.
    // Add a bottle to {them} and you have a present for any host.
  | Friends are on their way, and {this} {is} ready.
  | Be the person at the picnic who remembered {this}.

microwave, microwave oven, wok: | weeknight dinners, quick lunches, late suppers
  | {it} {is} for getting a meal ready without much fuss.
    // On the nights when time is short, {it} help[s|] to get dinner on the table.
  | Check that you have room for it before you order.
  | quick cooking, kitchen equipment
  | Once you know {them}, you will think of more and more to make.
    // In a small kitchen, {it} can take on a good share of the cooking.
  | Tonight's dinner is down to {this}.
  | What is for dinner? Ask {this}.

mortar and pestle: | spices, pesto, marinades
  | {it} let[s|] you crush spices and herbs just before you need them.
    // Spices crushed in {them} smell of far more than the ready-ground kind.
  | Work in small amounts, with a pinch of coarse salt.
  | spice grinder, herb crusher
  | Left on the worktop, {it} look[s|] as useful as {pronoun} {is}.
    // A few minutes with {them} is a satisfying way to start cooking.
  | The kitchen smells wonderful, thanks to {this}.
  | Long day? Take it out on some peppercorns with {this}.

bookends: | a bookshelf, your desk, the mantelpiece
  | {it} stop[s|] a row of books from sliding over.
    // With {them}, any flat surface can be a bookshelf.
  | Put the tallest books at the ends.
  | book holder, shelf decor
  | {it} keep[s|] a few favourites upright and on show.
    // Even with only a few books between, {it} make[s|] a shelf look arranged.
  | Your favourite books deserve {this}.
  | Your books have been lying down on the job. Get them {this}.

garland: | parties, birthdays, celebrations
  | {it} make[s|] a shelf, a wall or a window look festive.
    // Drape {them} along a shelf and the room is ready for a celebration.
  | Measure the run, and allow extra for the loops.
  | party decor, room decor
  | {it} need not come down when the party is over.
    // Pack {them} away with care, and {pronoun} will be ready for the next occasion.
  | Hang up {this} and the party has started.
  | You will put up {this} for one evening and leave {object} there all year.

snow globe, globe, hourglass, music box: | a bookshelf, your desk, a collection
  | {it} give[s|] a shelf something to be curious about.
    // Few visitors can walk past {this} without reaching out a hand.
  | Keep it out of direct sun.
  | keepsake, shelf decor
  | {it} {is} the kind of thing that people remember from a childhood home.
    // Given to mark a birth or a journey, {it} {is} likely to be kept.
  | The shelf has a new resident: {this}.
  | Try walking past {this} without touching.

piggy bank: | pocket money, loose change, a holiday fund
  | {it} give[s|] loose change somewhere to add up.
    // Saving is easier to stick to when you can hear it rattle in {them}.
  | Decide what it is for, and the coins come faster.
  | money box, coin bank
  | Empty your pockets into {them} each evening and see what a year brings.
    // On a child's shelf, {it} {is} a first lesson in waiting for something.
  | The holiday fund starts today, in {this}.
  | The coins down the sofa could be living in {this}.

incense holder: | quiet evenings, relaxing, slow Sundays
  | {it} make[s|] a small ritual of lighting incense.
    // {it} give[s|] burning incense a proper place to stand.
  | Use it on a heatproof surface, and stay in the room.
  | incense burner, home fragrance
  | Between uses, {it} {is} a small ornament.
    // Put {them} where you like to unwind, and give it ten minutes.
  | Slow the evening down with {this}.
  | A plant pot is not an incense holder. {it} {is}.

bedspread, duvet, comforter, pillowcase, bed sheet: | the bedroom, the guest room, a new home
  | {it} {is} a simple way to freshen up a bed.
    // You spend a third of your life in bed, so {it} will get plenty of use.
  | Check the measurements of your bed, as size names vary.
  | bedding, bedroom textiles
  | With {them}, the spare bed is closer to being ready for anyone.
    // Keep {them} as a spare, and wash day no longer has a deadline.
  | An early night is hard to resist with {this}.
  | Getting up just got harder. Blame {this}.

bath mat, shower curtain: | the bathroom, a guest bathroom, a new home
  | {it} {is} a quick way to freshen up a bathroom.
    // {it} change[s|] a bathroom without a plumber.
  | Spread it out to dry after use.
  | bathroom decor, bathroom accessory
  | In a rented home, {it} {is} one part of the bathroom that you get to choose.
    // Pick up a colour from {them} in your towels, and the room hangs together.
  | The bathroom has a new look, and all it took was {this}.
  | The quickest bathroom makeover is {this}.

bench, ottoman, pouf, pouffe, footstool, bean bag: | the living room, the bedroom, a spare corner
  | {it} give[s|] a room one more place to sit.
    // When the chairs run out, there is {this}.
  | Check the height against the seats around it.
  | extra seating, occasional seating
  | {it} add[s|] a place to sit without another chair in the room.
    // Try {them} under a window, or at the end of a bed.
  | That empty spot has found its purpose in {this}.
  | One more guest? Fetch {this}.

cabinet, wardrobe, closet, armoire, cupboard, tv stand: | a new home, a family home, a first flat
  | {it} add[s|] storage, and a good deal of the room's character with it.
    // {it} give[s|] a home to the things that have been living in piles.
  | Fix tall or heavy furniture to the wall.
  | storage furniture, home storage
  | With the clutter put away in {them}, the whole room feels calmer.
    // As the household changes, {it} can move to another room and another job.
  | There is a place for everything now, thanks to {this}.
  | You do not have too much stuff. You just need {this}.

shelf, wall shelf, coat rack: | the hallway, the bedroom, a small room
  | {it} give[s|] everyday things a place of their own.
    // {it} get[s|] things off the floor and within reach.
  | If it is to be fixed up, use fixings that suit your wall.
  | home storage, home organiser
  | In a small home, {it} find[s|] storage where there was none.
    // Put {them} where the clutter already gathers.
  | The clutter has somewhere to go at last: {this}.
  | The floor is not storage. {it} {is}.

wall light, wall lamp, sconce: | the hallway, the bedside, the living room
  | {it} bring[s|] light down to where people are.
    // {it} light[s|] a room without taking up a table or the floor.
  | Check how it is powered and fixed before you order.
  | wall lighting, accent lighting
  | Light from the side is kinder than light from above, and {it} give[s|] you that.
    // Beside a bed or a mirror, {it} leave[s|] the surface below it clear.
  | Turn off the big light and switch on {this}.
  | No room for a lamp? There is room for {this}.

orchid, bonsai, fern, monstera: | the living room, a home office, a new home
  | {it} bring[s|] something living into the room.
    // Looking after {them} is a quiet pleasure, and each new leaf is an event.
  | Find out how much light and water it likes before you choose its spot.
  | houseplant, indoor plant
  | Put {them} where you will pass every day, and watch for changes.
    // On a shelf or a table, {it} need[s|] no other decoration nearby.
  | Meet the newest member of the household: {this}.
  | Just one more plant. It is {this}, so it hardly counts.

flower, rose, tulip: | birthdays, thank-yous, anniversaries
  | {it} brighten[s|] whichever room [it is|they are] in.
    // {it} can say thank you, sorry or nothing in particular.
  | Keep {object} out of direct sun and away from radiators.
  | flowers, floral gift
  | A jug and {this} are all that a table needs.
    // There does not have to be an occasion for {them}.
  | No occasion, just {this}.
  | Someone you know would love {this} today.

trowel, garden shears, hose, garden hose, wheelbarrow: | the garden, the allotment, the vegetable patch
  | {it} {is} for the small, regular jobs that keep a garden going.
    // With {them} to hand, ten spare minutes turn into gardening.
  | Put {object} away clean and dry.
  | garden tool, gardening gift
  | Most small jobs in a garden start with something like {this}.
    // Every season will find some work for {them}.
  | An hour in the garden starts with {this}.
  | The garden will not do itself. Take {this}.

pencil, marker, crayons: | drawing, school, rainy afternoons
  | {it} {is} for notes, sketches and anything else that starts on a page.
    // A blank page is less daunting with {them} in your hand.
  | Try {object} on a scrap first.
  | art supplies, drawing supplies
  | Keep {them} in your bag for the next idea or the next long wait.
    // Add a sketchbook to {them} and you have a present.
  | A blank page is a good start. {it} {is} a better one.
  | You said that you would draw more. Here {is} {this}.

washi tape, sticky notes: | journalling, planning, study
  | {it} {is} a small thing that makes planning more fun.
    // {it} make[s|] the important page easy to find again.
  | Give each colour one meaning, and keep to it.
  | journal supplies, planner supplies
  | A plain notebook becomes your own with a little help from {them}.
    // Keep {them} in your pencil case and you will find uses all week.
  | This week's pages are brighter with {this}.
  | Buying {this} counts as getting organised.

pen holder, desk organiser, folder, binder: | the office, study, a home desk
  | {it} bring[s|] a little order to a desk.
    // {it} turn[s|] a loose pile into something you can find things in.
  | Sort through it at the end of each month.
  | desk storage, office supplies
  | Five minutes with {them} and the desk is clear.
    // With {them}, the day starts with working and not with searching.
  | A clear desk starts with {this}.
  | There is a desk under there somewhere. {it} will help you find it.

calendar: | the kitchen, the office, the hallway
  | {it} put[s|] the weeks ahead where you can see them.
    // With {them} in view, everyone knows what is coming.
  | Put the birthdays in first.
  | planning, date planner
  | Turning {them} to a new month is a small fresh start.
    // Unlike the one on your phone, {it} {is} there for the whole household.
  | Give yourself something to look forward to, and write it on {this}.
  | Never miss a birthday again, provided that you look at {this}.

postcard, invitation: | friends, family, someone far away
  | {it} say[s|] more than a message on a screen ever does.
    // Among the bills on the doormat, {it} get[s|] read first.
  | Use a pen that will not smudge.
  | stationery, happy post
  | Long after it arrives, {it} may still be on the fridge.
    // A few words in your own handwriting make {them} personal.
  | Someone is about to find {this} on the doormat.
  | You could send a text. Or you could send {this}.

magazine, comic: | quiet evenings, long journeys, slow Sundays
  | {it} {is} something to read with your feet up.
    // {it} can be read in one sitting and kept for years.
  | Check the issue if you are after a particular one.
  | reading, back issue
  | For a reader or a collector, {it} {is} one more for the shelf.
    // Unlike a web page, {it} will look just the same in twenty years.
  | Put the kettle on and open {this}.
  | No charger is needed for {this}.

cable: | everyday use, travel, work
  | {it} {is} the sort of thing that you only miss when you need one.
    // With {them} as the spare, one can stay plugged in where it belongs.
  | Check the connector at each end, and the length.
  | lead, connector cable
  | Keep {them} in your travel bag and it is one less thing to pack.
    // When the old one gives up, {this} {is} ready to take over.
  | One less thing to borrow, now that there is {this}.
  | Who has taken the cable? It hardly matters, when you have {this}.

computer, printer, webcam, router: | a home office, study, a small business
  | {it} {is} for a desk that gets real use.
    // {it} help[s|] to turn a corner of the house into a place to work.
  | Check the connections against the equipment you have.
  | home office, computer equipment
  | Set {them} up once, and get on with the work.
    // As an upgrade or a replacement, {it} {is} worth comparing with what you have.
  | The home office is coming together, with {this}.
  | You spend all day at that desk. Give it {this}.

projector: | film nights, match days, box sets
  | {it} {is} for film nights, big matches and one more episode.
    // With {them}, everyone can watch the same thing for once.
  | Check the connections, and measure the space.
  | home cinema, home entertainment
  | A film deserves more than a phone screen, and {it} give[s|] it more.
    // Add a sofa and some snacks to {them}, and the evening is planned.
  | Film night is at yours, thanks to {this}.
  | Going out is overrated once you have {this}.

usb drive: | backups, photos, moving files
  | {it} give[s|] your files another place to live.
    // Keep a second copy of what matters on {them}, before you need one.
  | Check the connector and the capacity before you order.
  | data storage, backup drive
  | With {them}, your files can travel without a signal.
    // Move old photos on to {them}, and your computer has room again.
  | Today is a good day to copy those photos on to {this}.
  | You keep meaning to back things up. {it} {is} waiting.

e reader: | holidays, the commute, bedtime reading
  | {it} let[s|] you carry a shelf of books in one hand.
    // With {them}, you no longer have to choose which book to pack.
  | Check which book formats it reads.
  | ebook reader, reader gift
  | A long novel weighs no more than a short one on {them}.
    // Keep {them} in your bag and any wait becomes a chapter.
  | The holiday reading is packed, all of it on {this}.
  | One more chapter on {this}, then lights out.

radio: | the kitchen, the workshop, the bedside
  | {it} bring[s|] music and voices into the room, with nothing to scroll.
    // Switch {them} on and someone else chooses the music.
  | Reception is often better near a window.
  | radio receiver, home audio
  | In a quiet house, {it} {is} company that asks nothing of you.
    // While you cook or work, {it} keep[s|] your hands and eyes free.
  | Sunday morning sounds better with {this}.
  | No playlist to choose and nothing to skip. Just {this}.

tripod: | landscapes, group photos, video
  | {it} keep[s|] a camera steadier than any pair of hands.
    // With the camera on {them}, you can finally be in the picture.
  | Check that it takes the weight of your camera and lens.
  | camera stand, camera support
  | {it} hold[s|] the frame still while you think about it.
    // At dusk, {it} let[s|] you carry on after others have packed up.
  | Set up {this} and wait for the light.
  | Your arm is not that long. Use {this}.

ukulele, violin, piano, drum, flute, trumpet, saxophone, harmonica, synthesizer, synthesiser: | practice, lessons, playing with friends
  | {it} {is} ready for a first lesson or a return to playing.
    // Kept within reach, {it} will be played far more often.
  | Ten minutes a day does more than an hour a week.
  | musical instrument, musician gift
  | The first tune you get right on {them} is one you will remember.
    // Half an hour with {them} is a good way to end a working day.
  | One more tune on {this}, then bed.
  | You always said that you would learn. Here {is} {this}.

kite: | the beach, the park, windy days
  | {it} {is} a reason to get everyone outside.
    // With {them}, a blustery day is good news.
  | Fly it in open ground, well away from power lines.
  | outdoor toy, flying toy
  | Getting {them} into the air takes two people and some laughing.
    // Keep {them} in the car for the next trip to the coast.
  | The wind is up, so fetch {this}.
  | Terrible day for a picnic, wonderful day for {this}.

dollhouse, train set, puppet, rocking horse, toy train, toy boat, toy plane, toy robot: | pretend play, birthdays, rainy afternoons
  | {it} leave[s|] plenty of room for a child's own ideas.
    // The story changes every time {it} come[s|] out.
  | Check the age guidance before you order.
  | imaginative play, kids toy
  | Grown-ups tend to be drawn in by {them} as well.
    // Bring {them} out on a wet afternoon and the day has a plan.
  | Today's story stars {this}.
  | {it} {is} for the children. You may have a turn afterwards.

playing cards, card game, dice, dominoes, backgammon set: | game nights, holidays, rainy afternoons
  | {it} get[s|] people round a table and off their phones.
    // Take {them} along and any table is somewhere to play.
  | Agree on the house rules before you start.
  | tabletop game, travel game
  | One quick round with {them} has a way of becoming five.
    // After dinner, {it} keep[s|] everyone sitting a little longer.
  | Clear the table and bring out {this}.
  | Loser does the washing-up. Bring {this}.

dog coat, dog sweater: | winter walks, cold mornings, days out
  | {it} {is} for the dog who feels the cold, or just likes to be admired.
    // On a raw morning, {it} {is} an extra layer for the one who insists on going out.
  | Measure the back, from collar to tail, and around the chest.
  | dog clothes, dog walking
  | Expect to be stopped in the park about {them}.
    // Keep {them} by the lead, ready for when the weather turns.
  | Someone is ready for their walk, in {this}.
  | The best-dressed one on this walk is wearing {this}.

scratching post, cat tree: | indoor cats, kittens, older cats
  | {it} give[s|] your cat something in the house that is officially theirs.
    // {it} give[s|] those claws somewhere to go other than the sofa.
  | Stand it on a level floor, where it cannot tip.
  | cat furniture, cat scratcher
  | Put {them} near a favourite sleeping spot, ready for the first stretch.
    // A little patience and a few treats will help them take to {them}.
  | Your cat has something new to inspect: {this}.
  | Your sofa would like you to buy {this}.

brownie, muffin, macaron, croissant, pastry, waffle, pancake: | coffee breaks, weekend mornings, visitors
  | {it} turn[s|] an ordinary break into a treat.
    // A cup of coffee is better company with {them} beside it.
  | Enjoy {object} soon, while at [its|their] best.
  | baked goods, bakery treat
  | Put {them} on a plate, sit down, and make a proper break of it.
    // Bring {them} along and you will be a popular guest.
  | A coffee break is better with {this}.
  | You got through the morning. Have {this}.

pasta, rice: | weeknight dinners, batch cooking, feeding friends
  | {it} {is} the start of a great many dinners.
    // With {them} in the cupboard, there is always something for dinner.
  | Keep the rest sealed, somewhere dry.
  | store cupboard, pantry staple
  | Whatever is left in the fridge becomes a meal with {them}.
    // When friends stay on unexpectedly, {it} will stretch to feed them.
  | Tonight's dinner starts with {this}.
  | Nothing in the house? There is {this}.

granola, cereal: | breakfast, snacks, busy mornings
  | {it} make[s|] breakfast the quickest meal of the day.
    // Add milk or yoghurt to {them} and breakfast is ready.
  | Close the pack well between breakfasts.
  | breakfast food, pantry staple
  | On a rushed morning, {it} need[s|] only a bowl.
    // Top {them} with whatever fruit is in the bowl.
  | Mornings are simple with {this}.
  | Breakfast for dinner is allowed when it is {this}.

nuts, olives, pickles, crisps, crackers: | snacks, picnics, drinks with friends
  | {it} {is} good to have in for the hour before dinner.
    // Tip {them} into a bowl and you are ready for visitors.
  | If you have an allergy, ask about the ingredients before ordering.
  | nibbles, savoury snack
  | While dinner is still cooking, {it} keep[s|] everyone happy.
    // Pack {them} with a picnic, or keep {object} in your desk drawer.
  | Friends are on their way, so open {this}.
  | We opened {this} for the guests. The guests are late.

strawberries, blueberries, cherries: | breakfast, desserts, snacking
  | Scatter {them} over yoghurt or porridge and breakfast is done.
    // With nothing to peel, {it} go[es|] a handful at a time.
  | Keep {object} cool, and rinse just before eating.
  | fruit, summer fruit
  | A little cream turns {them} into dessert.
    // Baked into muffins or a crumble, {it} go[es|] further still.
  | Breakfast is looking good, thanks to {this}.
  | You will mean to bake with {this}. You will eat them instead.

apple, banana, pear, peach, pineapple: | breakfast, snacking, desserts
  | {it} need[s|] no recipe, only a moment to enjoy.
    // Kept in sight, {it} {is} the snack you will reach for first.
  | Keep an eye on ripeness, and use the ripest first.
  | fruit, produce
  | Sliced over breakfast or baked for pudding, {it} need[s|] very little help.
    // Add {them} to a fruit salad, or serve {object} with a little yoghurt.
  | Today's snack is {this}.
  | Dessert, with no cooking required: {this}.

wrench, spanner, pliers, saw, chisel, tape measure, measuring tape, handsaw, sander: | home repairs, DIY jobs, weekend projects
  | {it} earn[s|] a place in any toolbox.
    // With {them} to hand, a small job gets done the day you notice it.
  | Wipe tools down, and store them somewhere dry.
  | workshop tool, home repair
  | The right tool makes a job shorter, and for some jobs that is {this}.
    // Owning {them} saves asking the neighbour again.
  | That job is finally getting done, thanks to {this}.
  | How hard can it be? Less hard, with {this}.

thread, fabric, ribbon: | sewing, mending, making presents
  | {it} {is} for anyone who would rather make it or mend it than buy it.
    // The project you have been putting off could start with {them}.
  | Try things out on a scrap first.
  | sewing supplies, haberdashery
  | Whatever you make with {them}, nobody else will have one quite the same.
    // A free afternoon and {this} are a good start.
  | The next project starts with {this}.
  | You do not need another project. You need {this}, and then another project.

knitting needles, crochet hook: | quiet evenings, long journeys, making presents
  | {it} {is} for quiet hours that leave you with something to show.
    // With {them} and some yarn, your hands have something to do all evening.
  | Check the size against your pattern.
  | yarn craft, craft tools
  | One project on {them} tends to lead to the next.
    // Keep {them} in your bag and a long journey becomes useful.
  | A quiet evening is better with {this} in your hands.
  | Just one more row with {this}, then bed.

beads: | jewellery making, craft afternoons, decorating
  | {it} {is} the start of whatever you make next.
    // Half the pleasure of {them} is laying out the pattern.
  | Work over a tray or a cloth, so that nothing rolls away.
  | beading, craft supplies
  | Whatever you make with {them}, nobody else will have one quite the same.
    // Mix {them} with what is already in your craft box.
  | Tip out {this} and see what comes to mind.
  | You do have enough beads. You just do not have {this}.

briefs, knickers, panties, underwear, lingerie: | everyday wear, travel, weekends
  | As the first thing you put on, {it} {is} worth choosing well.
    // {it} {is} a good reason to retire the oldest thing in the drawer.
  | Go by your measurements, as sizes vary between makers.
  | intimates, everyday underwear
  | One more in the drawer, and {this} put[s|] off laundry day a little longer.
    // Seen or unseen, {it} can set the mood for the day.
  | Start the day with {this}.
  | Your top drawer has been asking for {this}.

jersey: | match days, training, weekends
  | {it} show[s|] whose side you are on.
    // Wear {them} to the match, or to watch from the sofa.
  | Wash it inside out, to be kind to any print.
  | sports shirt, fan shirt
  | With jeans, {it} work[s|] on the other six days too.
    // For a supporter, {it} can bring back a whole season.
  | Match day calls for {this}.
  | Win or lose, you will look the part in {this}.

costume: | parties, fancy dress, school plays
  | {it} settle[s|] the question of what to go as.
    // Put {them} on and be someone else for the evening.
  | Try it on in good time before the day.
  | fancy dress, dress up
  | In the photographs afterwards, {it} {is} what people will remember.
    // Keep {them} in the dressing-up box for the next invitation.
  | The party is on Saturday, and {this} {is} ready.
  | Who are you going as? Whoever wears {this}.

hair extensions: | parties, weddings, everyday wear
  | {it} change[s|] your hair without a visit to the salon.
    // With {them}, you can try a different style and still change your mind.
  | Screens show shades differently, so ask if you are matching your own hair.
  | hair piece, hair styling
  | Style {them} the night before, and the morning is quicker.
    // For a party or a photograph, {it} make[s|] the biggest change of all.
  | Today's look is down to {this}.
  | A whole new you, and no appointment needed, with {this}.

earmuffs, ear muffs, balaclava, leg warmers: | winter walks, cold commutes, frosty mornings
  | {it} cover[s|] what a coat leaves out in the cold.
    // On a freezing morning, {it} make[s|] leaving the house easier.
  | Let {object} dry away from the radiator.
  | winter wear, cold weather gear
  | Keep {them} by the door from autumn onwards.
    // With plain winter clothes, {it} {is} the detail that people notice.
  | There is frost on the railings, so it is time for {this}.
  | Winter called. We told it about {this}.

sarong, cover up: | the beach, the pool, holidays
  | {it} take[s|] you from the water to the lunch table.
    // Over a swimsuit, {it} make[s|] an outfit in a moment.
  | Rinse out the salt and sand, and dry it in the shade.
  | beach cover up, beach wrap
  | In a suitcase, {it} take[s|] up hardly any room.
    // Keep {them} at the top of the beach bag for the walk back.
  | All that {this} need[s|] now is the sea.
  | Book the trip. You already have {this}.

camping stove, camping chair, cooler: | camping, festivals, picnics
  | {it} make[s|] a day outdoors feel a little more like home.
    // With {them} in the car, any good view is a place to stop.
  | Try it out at home before the first trip.
  | camping gear, camp kit
  | On a campsite, {it} {is} what the neighbours will wish they had brought.
    // Keep {them} with the tent and packing takes minutes.
  | This weekend's plans include a field and {this}.
  | Roughing it is optional with {this}.

toothbrush, toothpaste, comb: | daily use, travel, weekends away
  | {it} {is} one of the few things that you use every single day.
    // Keep {them} in your wash bag and it is one less thing to pack.
  | Keep it somewhere clean and dry.
  | daily care, toiletries
  | With {them} as a spare, an overnight guest is no trouble.
    // When the old one is past its best, {this} {is} ready.
  | The morning starts with {this}.
  | When did you last replace yours? Exactly. Here {is} {this}.

soap dispenser, soap dish: | the bathroom, the kitchen sink, a cloakroom
  | {it} tid[ies|y] up the edge of the sink.
    // With {them}, the soap looks like part of the room.
  | Rinse it out now and then, before soap builds up.
  | bathroom accessory, sink accessory
  | Used many times a day, {it} {is} worth choosing well.
    // Put {them} beside a fresh towel and the basin is ready for guests.
  | The basin is looking its best, thanks to {this}.
  | Guests will judge the bathroom. Let them see {this}.

fork, spoon, chopsticks: | everyday meals, dinner parties, packed lunches
  | {it} will be in your hand at a great many meals.
    // Lay {them} beside a plain plate and the table looks more thought through.
  | Dry straight after washing.
  | cutlery, eating utensil
  | {it} can join what is already in the drawer.
    // Keep {them} at work, and lunch is a little more civilised.
  | Dinner is served, and {this} {is} ready.
  | Even leftovers deserve {this}.

iron, vacuum cleaner, fan, heater: | a family home, a first flat, a student room
  | {it} {is} one of those things that a home is easier to run with.
    // When the old one gives up, {this} {is} ready to take over.
  | Check that the plug and the voltage suit your country.
  | home appliance, household appliance
  | In a first home, you will want {them} sooner than you think.
    // Keep {them} where {pronoun} {is} easy to reach, and {pronoun} will be used more.
  | The house runs a little more smoothly with {this}.
  | Nobody dreams of buying {this}, and everybody is glad that they did.

magnet: | the fridge, a noticeboard, a collection
  | {it} keep[s|] the shopping list where everyone can see it.
    // {it} give[s|] the fridge door a little personality.
  | Keep magnets away from small children.
  | kitchen magnet, small gift
  | Put a photograph under {them} and you will see it every day.
    // Small enough to post, {it} turn[s|] a card into a present.
  | The fridge door has a new resident: {this}.
  | Your fridge is looking bare. Give it {this}.

sign, map, dreamcatcher: | the hallway, the bedroom, a home office
  | {it} give[s|] a bare wall something to say.
    // Hang {them} alone, or among the pictures you already have.
  | Hang it at eye level, out of direct sun.
  | wall decor, hanging decor
  | In a rented room, {it} {is} a change that leaves with you.
    // Visitors will stop for a second look at {them}.
  | That empty spot on the wall was waiting for {this}.
  | One hook and {this}. Room changed.

gift box, hamper: | birthdays, thank-yous, celebrations
  | {it} make[s|] an occasion of giving.
    // Half the pleasure of a present is opening it, and {this} see[s|] to that half.
  | Ask us if you need to know exactly what is included.
  | gift giving, present box
  | Add a card to {them} and you are ready for the party.
    // Keep {them} in the cupboard for the birthday that you nearly forgot.
  | Someone is about to be very pleased with {this}.
  | Not good at wrapping? Nobody need know, with {this}.

coin, stamp: | collecting, display, trading
  | {it} could be the one that your collection is missing.
    // {it} {is} a small piece of history to hold.
  | Handle it by the edges, and do not try to clean it.
  | collectible, collector gift
  | Look at {them} under a magnifier and there is more to see.
    // For someone who collects, {it} show[s|] that you were paying attention.
  | One gap in the collection, and {this} to fill it.
  | The collection is complete, apart from {this}.

cd, dvd, cassette: | evenings in, long journeys, slow weekends
  | Unlike a stream, {it} {is} yours to keep, lend and play again.
    // {it} could be the one that is missing from your shelf.
  | Check that you have something to play it on.
  | physical media, collector gift
  | Put {them} on and let it play right through.
    // For a fan, {it} {is} a present that shows you know them.
  | Tonight's entertainment is {this}.
  | No subscription is needed for {this}.

phone stand, laptop stand: | work, study, days working from home
  | {it} {is} a small change that makes a desk nicer to work at.
    // In view all day, {it} may as well be to your taste.
  | Check the measurements against your desk and your device.
  | desk accessory, desk setup
  | On a shared desk, {it} mark[s|] out your corner.
    // With {them} in place, the desk looks set up and not just used.
  | The desk is coming together, with {this}.
  | You spend all day at that desk. Give it {this}.

action camera, camcorder: | travel, days out, video projects
  | {it} {is} for the footage that a phone would miss.
    // Take {them} on a trip and come home with a film.
  | Check the local rules on filming before you start.
  | video gear, filming equipment
  | A place you know well looks different through {them}.
    // The more you use {them}, the better the results get.
  | The weekend will look good on {this}.
  | Just one more take with {this}, and then we really will go.

scissors, stapler, ruler, eraser, calculator, clipboard: | school, the office, a home desk
  | {it} {is} one of those things that every desk needs sooner or later.
    // With {them} to hand, there is no need to go borrowing.
  | Put your name on anything that other people like to borrow.
  | desk supplies, office supplies
  | Give {them} a fixed place and you will always know where to look.
    // At the start of term, {it} {is} one more thing off the list.
  | The desk is ready for anything, with {this}.
  | Yes, you can borrow {this}. No, you cannot keep {object}.

paint, paintbrush, paint brush, glue gun: | weekend projects, craft afternoons, decorating
  | {it} {is} for the project that you have been meaning to start.
    // A free afternoon and {this} can change the look of something old.
  | Cover the table, and try things out on a scrap first.
  | craft supplies, project supplies
  | Whatever you make with {them}, nobody else will have one quite the same.
    // Keep {them} with the rest of your supplies, ready for the next idea.
  | The weekend project starts with {this}.
  | How hard can it be? Find out with {this}.

dog treats, dog food, cat food: | mealtimes, busy weeks, trips away
  | Open {them} and someone will be at your feet in seconds.
    // {it} {is} for the member of the family who never misses a meal.
  | Introduce any new food gradually, and follow the label.
  | pet food, pet feeding
  | With {them} in the cupboard, there is no last-minute trip to the shop.
    // Pack {them} when you travel, so that something is familiar.
  | Somebody has noticed {this} in the shopping bag.
  | They heard you open {this} from three rooms away.

champagne, cider, cocktail: | celebrations, parties, evenings with friends
  | Served cold, {it} {is} a good way to start an evening.
    // Keep {them} in the fridge and you are ready for good news.
  | Serve it chilled, and enjoy it responsibly.
  | drinks gift, party drink
  | Taken to a friend's, {it} {is} always welcome.
    // Pour {them} slowly, and make a toast to something.
  | There is something to celebrate, so open {this}.
  | Make some room in the fridge for {this}.

water, smoothie, kombucha, energy drink, drink: | lunch, picnics, days out
  | Straight from the fridge, {it} {is} a small break in the day.
    // Keep {them} cold and you always have something to offer a guest.
  | Keep it cool, and check the label once it is open.
  | cold drink, refreshment
  | Pack {them} with your lunch and skip the queue at the shop.
    // Over ice, {it} feel[s|] like more of an occasion.
  | Take a break, and take {this} with you.
  | Scrolling is thirsty work. Have {this}.

wetsuit: | surfing, open-water swimming, paddling
  | {it} is for the days when the water is colder than it looks.
    // Once you own {them}, there is no more hiring a damp one.
  | Rinse it in fresh water, and dry it in the shade.
  | water sports, surf gear
  | Keep {them} in the car, and a good forecast is all the notice you need.

ski suit, snowsuit: | snow days, ski trips, winter holidays
  | {it} is for a whole day out in the snow.
    // With {them} on, there is no gap at the waist for snow to find.
  | Allow room for layers underneath when you check the size.
  | snow gear, winter wear
  | Get {them} out in autumn, and the countdown to the first snow begins.

lab coat, hi vis vest, hard hat: | work, training, site visits
  | {it} is part of getting dressed for the job.
    // Once you own {them}, there is no need to borrow from the spares.
  | Check that it meets the rules of your workplace.
  | workwear, work gear
  | Keep {them} at work or in the van, where it is needed.

leotard, tutu, pointe shoes: | dance classes, rehearsals, performances
  | {it} {is} for the studio, and for the day of the show.
    // Putting {them} on is the moment when practice begins.
  | Go by your measurements, as dancewear sizes vary.
  | dancewear, ballet wear
  | Keep {them} in the dance bag, ready for the next class.

corset: | evenings out, parties, special occasions
  | {it} gives an outfit its shape from the waist outwards.
    // Over a shirt or on its own, {it} is what people will notice.
  | Go by your waist measurement, not your dress size.
  | corset top, bustier
  | With jeans or a long skirt, {it} needs little else.

kilt, kurta, abaya: | celebrations, family occasions, everyday wear
  | {it} makes an occasion of getting dressed.
    // For a gathering of family or friends, {it} settles what to wear.
  | Check the length against something that you already wear.
  | occasion outfit, traditional wear
  | In the photographs afterwards, you will be glad that you chose {them}.

hijab, turban, bonnet: | everyday wear, work, special occasions
  | Worn close to the face, {it} sets the tone for the whole outfit.
    // {it} gives the clothes that you already own something new to go with.
  | Store it folded, away from anything that could snag it.
  | headwear, head covering
  | Keep the rest of the outfit simple, and let {them} lead.

veil, top hat: | weddings, ceremonies, photographs
  | {it} is the last thing to go on before a big day begins.
    // With {them} on, nobody has to ask whether it is an occasion.
  | Try it with your outfit and your hair before the day.
  | headwear, wedding accessory
  | Afterwards, {it} is a keepsake of the whole day.

cycling jersey, cycling shoes: | weekend rides, training, club runs
  | {it} {is} for the rides that you plan the weekend around.
    // Putting {them} on is the signal that you are really going.
  | Go by your measurements, as cycling sizes vary a lot.
  | cycling gear, cycling kit
  | Lay {them} out the night before, and an early start is easier.

ice skates, ski boots: | lessons, practice, winter holidays
  | Once you own {them}, there is no queue at the hire desk.
    // Each outing in {them} starts where the last one left off.
  | Try them with the socks that you will wear, and dry them after each use.
  | winter sports, winter sports gear
  | Keep {them} packed, and you can say yes at short notice.

rosary: | prayer, quiet reflection, pilgrimages
  | {it} is for the quiet minutes of the day.
    // Passed through the fingers daily, {it} soon feels like your own.
  | Keep it in a small pouch, so that it does not tangle.
  | prayer beads, religious gift
  | Given to mark an occasion, {it} is likely to be kept for life.

medal, trophy: | a shelf, a cabinet, a collection
  | {it} stands for something that was worth the effort.
    // On a shelf or in a cabinet, {it} always gets asked about.
  | Handle it by the edges, and dust it with a soft cloth.
  | award, memorabilia
  | Long after the day itself, {it} brings it back.

belly ring: | summer days, holidays, everyday wear
  | {it} is a small way to change your look.
    // With a cropped top or a bikini, {it} is the only detail you need.
  | Check the length and thickness against a piece that fits you.
  | navel jewellery, body jewellery
  | Swap your usual one for {them}, and summer clothes feel different.

drawstring bag, nappy bag, golf bag, cool bag, pannier: | days out, weekends, trips away
  | {it} keeps everything for the outing in one place.
    // Left packed by the door, {it} makes setting off quicker.
  | Check the size against what you need to carry.
  | kit bag, carry bag
  | With everything in {them}, there is only one thing to remember.

garment bag: | weddings, business trips, storage
  | {it} keeps the outfit that matters apart from everything else.
    // With {them}, clothes can travel on their hanger.
  | Check the length against your longest garment.
  | suit carrier, clothes cover
  | Between occasions, {it} keeps the dust off.

bin: | the kitchen, the bathroom, a home office
  | Every room runs better with somewhere for the rubbish, and {it} is that place.
    // In view all day, {it} may as well be one that you chose.
  | Measure the space, and check which liners fit.
  | waste bin, rubbish bin
  | Put {them} where the rubbish already gathers.

bucket, mop, broom, dustpan, sponge, scrubbing brush, toilet brush, spray bottle: | everyday cleaning, spills, spring cleaning
  | With {them} to hand, a small mess is dealt with on the spot.
    // {it} is one of those things that every home needs sooner or later.
  | Let it dry before you put it away.
  | cleaning supplies, cleaning tool
  | When the old one is past its best, {it} is ready to take over.

clothes hanger, clothes pegs, clothes airer, ironing board, garment steamer: | laundry days, everyday use, busy mornings
  | {it} make[s|] looking after your clothes a little simpler.
    // Between the washing machine and the wardrobe, {it} {has} a job to do.
  | Deal with clothes soon after washing, and they crease less.
  | laundry supplies, clothes care
  | In a first home, you will want {them} sooner than you think.

storage box, storage chest, crate, shoe rack, magazine rack, coat hook, key holder: | the hallway, the living room, the spare room
  | {it} gives everyday things a place of their own.
    // {it} gets things off the floor and easy to find again.
  | Measure the space before you order.
  | home storage, home organiser
  | Put {them} where the clutter already gathers.

wine rack, dish rack, knife block, utensil holder, bread bin, spice rack: | the kitchen, the worktop, the pantry
  | {it} gives one more part of the kitchen a place of its own.
    // With {them}, what you use most is always in the same spot.
  | Measure the space before you order.
  | kitchen storage, kitchen organiser
  | Out on show all day, {it} is part of how the kitchen looks.

room divider, headboard, dressing table: | the bedroom, the guest room, a first flat
  | {it} changes how a bedroom works, and how it looks.
    // One piece can finish a bedroom, and {it} may be that piece.
  | Measure the room, and allow space to walk past.
  | bedroom furniture, bedroom decor
  | With {them} in place, the rest of the room is easier to arrange.

mattress: | the main bedroom, the guest room, a first flat
  | You spend a third of your life in bed, so {it} deserves some thought.
    // When the old one has had its day, {it} is ready to take over.
  | Check the measurements of your bed, as size names vary.
  | bed mattress, bedroom essentials
  | With {them} in the spare room, you can say yes to visitors.

console table: | the hallway, the living room, a landing
  | {it} gives a stretch of wall a purpose.
    // By the front door, {it} is where keys and post can land.
  | Check that there is room to walk past it.
  | hall table, entryway table
  | With a lamp on top and a picture above, {it} finishes a whole wall.

filing cabinet, safe: | a home office, a small business, a study
  | {it} keeps what matters where you can find it.
    // With {them}, important papers have one place to be.
  | Check the inside measurements against what you need to store.
  | office storage, document storage
  | When a form asks for an old document, you will be glad of {them}.

step ladder: | decorating, home repairs, high shelves
  | {it} puts the top shelf and the light fitting within reach.
    // With {them} in the house, nobody has to stand on a chair.
  | Stand it on level ground, and check its weight limit.
  | stepladder, household ladder
  | Owning {them} saves asking the neighbour again.

deckchair, parasol: | the garden, the terrace, the beach
  | {it} is for the afternoons when the only plan is to be outside.
    // Set up {this}, and summer has started.
  | Let it dry fully before you put it away for the winter.
  | garden furniture, outdoor living
  | Add a book and a cold drink to {them}, and the day is planned.

window blind: | the bedroom, the kitchen, a home office
  | {it} lets you decide how much of the day comes in.
    // {it} finishes a window without taking up any wall.
  | Measure the recess at the top, the middle and the bottom.
  | window shade, window covering
  | In a new home, {it} is needed from the first night.

door handle, door knocker, drawer knob, letterbox, tap, shower head, sink, toilet seat,
  doorbell, light fixture: | renovations, repairs, quick updates
  | {it} is a small change that you will notice every day.
    // Swap a tired one for {them}, and what is around it looks newer too.
  | Check the measurements and the fixings before you order.
  | home hardware, home fittings
  | {it} is the kind of detail that makes a home look cared for.

doorstop: | the hallway, the kitchen, the bedroom
  | {it} keeps a door where you left it.
    // With {them} on the floor, both hands are free for the shopping.
  | Keep it out of the way of bare feet.
  | door stop, door stopper
  | On a breezy day, {it} spares everyone the slam.

padlock, bike lock: | everyday use, travel, storage
  | {it} is one more thing between your belongings and a passer-by.
    // With {them}, locking up takes a moment.
  | Check that it fits what you want to lock.
  | lock, security lock
  | Keep {them} with the thing that it locks, and you will not leave without it.

toilet paper, paper towels, tissues, laundry detergent, cleaning spray, washing up liquid, air
  freshener, matches, battery, light bulb, nappies, wet wipes, cotton pads, hand sanitiser,
  mouthwash, plasters: |
  | {it} {is} the kind of thing that you only think about at the last minute.
    // With {them} in the cupboard, there is one less thing on the shopping list.
  | Store {object} somewhere dry, and follow any directions on the pack.
  | household supplies, household essentials
  | Keep {them} in reserve, and there is no last-minute trip to the shop.

bathroom scales, thermometer: | everyday use, travel, quick checks
  | With {them}, you can check instead of guessing.
    // {it} {is} worth having in the house before the day that you need {object}.
  | Read the instructions before first use.
  | home essentials, measuring
  | Give {them} a fixed place, so that everyone knows where to look.

smoke alarm, fire extinguisher, first aid kit: | a new home, a rented flat, a workshop
  | {it} is the kind of thing that is best bought before it is needed.
    // With {them} in place, one more job is off the list.
  | Check that it meets local rules, and test or inspect it regularly.
  | home safety, safety equipment
  | Make sure that everyone in the house knows where to find {them}.

crystal, seashell, bell, ashtray, terrarium: | a shelf, a sideboard, a desk
  | {it} gives a shelf something to be curious about.
    // Few visitors can walk past {this} without a closer look.
  | Dust it with a soft brush, and keep it back from the edge.
  | shelf decor, decorative object
  | Set among books and plants, {it} is the piece that gets asked about.

incense sticks, oil burner: | quiet evenings, relaxing, slow Sundays
  | With {them}, scenting a room becomes a small ritual.
    // {it} {is} for the part of the day when things slow down.
  | Use a heatproof surface, and stay in the room.
  | home fragrance, room scent
  | Before guests arrive, {it} help[s|] the house to feel ready.

wind chime, birdhouse, bird feeder, gnome, garden gnome: | the garden, the balcony, the porch
  | {it} gives you one more reason to look out of the window.
    // A corner outside looks cared for once {it} is there.
  | Choose a spot out of the worst of the weather.
  | garden decor, garden gift
  | Put {them} where you can see it from the kitchen.

flag, bunting, balloons: | parties, celebrations, special days
  | Put up {this}, and everyone knows that there is something to celebrate.
    // {it} make[s|] an ordinary room or garden look ready for the day.
  | Work out how you will hang {object} before the day.
  | party decor, celebration decor
  | In the photographs afterwards, {it} will be right there in the background.

wrapping paper, gift bag: | birthdays, celebrations, thank-yous
  | Half the pleasure of a present is opening it, and {it} sees to that half.
    // Even a small present looks like an occasion in {them}.
  | Check the size against the present before you start.
  | gift wrap, gift wrapping
  | Keep {them} in the cupboard for the birthday that you nearly forgot.

christmas tree, christmas stocking, advent calendar: | Christmas, December evenings, family traditions
  | When {this} comes out, Christmas has really started.
    // {it} is part of what everyone will remember about December.
  | Choose its spot away from candles and heaters.
  | christmas decor, festive decor
  | With {them} in the house, the countdown can begin.

photo album: | holiday photos, wedding photos, family pictures
  | {it} gets your favourite pictures off your phone and into your hands.
    // Years from now, {it} is what people will take down from the shelf.
  | Check the photo size that it takes.
  | picture album, memory book
  | Fill the first few pages of {them}, and you have a present nobody else could give.

cardboard box: | moving house, storage, posting
  | {it} keeps loose things together until they are needed.
    // Bound for the loft or the post, your things can go in {them}.
  | Check the inside measurements before you order.
  | packing box, packaging
  | Label {them} on the side, where it can be read in a stack.

fridge, washing machine, dishwasher, oven, hob: | a family kitchen, a first home, a rented flat
  | {it} is one of the things that a household runs on.
    // When the old one gives up, {it} is ready to take over.
  | Measure the space and the doorway, and check the connections.
  | home appliance, large appliance
  | Once installed, {it} will be in use nearly every day.

slow cooker, rice cooker, pressure cooker, waffle maker, sandwich toaster, food processor,
  mixer, juicer: | everyday cooking, family meals, busy weeks
  | {it} takes over one job in the kitchen while you get on with the rest.
    // Once you know {this}, you will think of more and more to make.
  | Check that you have room for it, and clean it soon after use.
  | kitchen appliance, small appliance
  | Leave {them} out on the worktop, and it will be used far more often.

knife sharpener, garlic press, pizza cutter, ice cream scoop, kitchen timer, can opener: | everyday cooking, weekend cooking, feeding friends
  | {it} {has} one job in the kitchen, and saves you improvising.
    // Once you have {them} in the drawer, you will wonder what you used before.
  | Clean {object} straight after use, and put {object} away dry.
  | kitchen tool, kitchen gadget
  | Keep {them} within reach of the worktop, where the need comes up.

cookie cutters, muffin tin: | baking, birthdays, rainy afternoons
  | With {them} in the kitchen, a wet afternoon can end in something from the oven.
    // {it} {is} for anyone who likes to bake, or means to start.
  | Wash {object} soon after use, and dry {object} well.
  | baking equipment, bakeware
  | Birthdays come round every year, and {it} will be needed for each.

food container: | leftovers, packed lunches, batch cooking
  | With {them}, tonight's dinner can be tomorrow's lunch.
    // {it} keeps a shelf of the fridge in order.
  | Let food cool before it goes in.
  | food storage, meal prep box
  | Cook once, fill {them}, and a busy evening is taken care of.

water filter, ice cube tray: | everyday use, hot days, family meals
  | With {them} in the kitchen, a cold drink is never far away.
    // {it} is a small thing that gets used every day.
  | Wash it regularly, and refill it with fresh water.
  | kitchen accessory, drinks accessory
  | Fill {them} at night, and it is ready for the morning.

cocktail shaker, ice bucket, goblet, tankard, drinking straws: | parties, celebrations, evenings with friends
  | {it} bring[s|] a little ceremony to a drink.
    // Set out {this} before guests arrive, and the evening has begun.
  | Rinse {object} soon after use.
  | barware, drinks accessory
  | On a tray or a shelf, {it} {is} the start of a home bar.

salt shaker: | everyday meals, dinner parties, Sunday lunches
  | {it} lets everyone season their own plate.
    // Left out between meals, {it} is part of how the table looks.
  | Make sure that it is completely dry before you fill it.
  | salt pot, salt cellar
  | With {them} to hand, the packet can stay in the cupboard.

barbecue: | summer evenings, parties, weekend lunches
  | Light {this}, and dinner moves outside.
    // {it} is a good reason to ask the neighbours round.
  | Use it outdoors only, on level ground.
  | bbq, outdoor grill
  | With {them} in the garden, a fine forecast is all the notice you need.

air purifier, humidifier, air conditioner, robot vacuum, thermostat: | the bedroom, the living room, a home office
  | {it} gets on with its job while you get on with yours.
    // Set up {this} once, and it soon becomes part of how the house runs.
  | Check that it suits the size of your room, and clean it regularly.
  | home appliance, household appliance
  | Try {them} first in the room where you spend the most time.

electric shaver, hair clippers, nail clippers, tweezers: | everyday grooming, travel, busy mornings
  | With {them} at home, a tidy-up needs no appointment.
    // {it} {is} for the small jobs at the mirror that make a difference.
  | Clean {object} after each use, and store {object} dry.
  | grooming, grooming tool
  | Keep {them} in your wash bag, and there is one less thing to pack.

massage gun, face roller, eye patches: | quiet evenings, self-care, slow Sundays
  | {it} {is} a reason to sit still for ten minutes.
    // With {them}, an ordinary evening has a small ritual in it.
  | Follow the directions, and go gently at first.
  | self care, pamper gift
  | Keep {them} where you unwind, and the habit looks after itself.

false eyelashes, false nails: | parties, weddings, nights out
  | {it} give[s|] you a different look for the evening, with no appointment.
    // With {them}, getting ready is part of the fun.
  | Try {object} once before the day itself.
  | beauty accessory, party makeup
  | In close-up photographs, {it} {is} the detail that shows.

makeup sponge: | everyday makeup, touch-ups, evening looks
  | {it} blends what fingers leave behind.
    // With {them}, the makeup that you already own goes on your way.
  | Wash it often, and let it dry in the open.
  | beauty sponge, makeup tool
  | Keep {them} as the clean spare, and wash day can wait.

graphics card, motherboard, processor, memory module, circuit board, power supply, computer fan: | upgrades, repairs, new builds
  | {it} could be the part that your setup is waiting for.
    // Replacing one part with {them} may save replacing the whole machine.
  | Check the exact model against your equipment before you order.
  | computer parts, electronic parts
  | Keep {them} as a spare, and a fault need not stop you for long.

memory card, extension lead, plug adapter, usb hub, stylus, screen protector, tablet case, ink
  cartridge, remote control: | everyday use, work, travel
  | {it} is a small thing that the rest of your equipment depends on.
    // With {them} as the spare, there is one less thing to hunt for.
  | Check that it suits your device before you order.
  | tech accessory, device accessory
  | Keep {them} where the need comes up, and it is always ready.

soundbar, cd player, cassette player, mp3 player, amplifier: | music, quiet evenings, slow weekends
  | {it} is a reason to sit down and really listen.
    // An album that you know by heart is worth hearing again with {them}.
  | Check the connections against the equipment you have.
  | audio equipment, home audio
  | With {them} set up, an evening in needs no other plan.

walkie talkie, telephone: | everyday use, work, keeping in touch
  | {it} is for talking, with nothing to scroll.
    // With {them} to hand, someone is only a call away.
  | Check that it works with your other equipment.
  | communication, handset
  | Give {them} a fixed place, and everyone knows where to find it.

security camera: | the front door, the garage, a small business
  | {it} keeps an eye on one spot while you are somewhere else.
    // With {them}, you can look instead of wondering.
  | Check how it connects, and the local rules on filming.
  | home security, surveillance camera
  | Put {them} where you most often wish that you could see.

sat nav, dash cam: | commuting, road trips, everyday driving
  | Set up {this} once, and it comes along on every journey.
    // With {them} in the car, your phone can stay in your pocket.
  | Fit it where it does not block your view.
  | car accessory, car electronics
  | On an unfamiliar road, you will be glad of {them}.

joystick, handheld console, game cartridge, console, vr headset: | gaming, evenings in, rainy weekends
  | With {them} in the house, a night in needs no planning.
    // For ten spare minutes or a whole weekend, {it} is ready to play.
  | Check that it works with what you already have.
  | gaming, gamer gift
  | Get {them} out when friends come round, and everyone wants a turn.

graphics tablet, scanner, 3d printer: | creative projects, study, work
  | {it} is for the project that you have been meaning to start.
    // The more you use {this}, the more you will think of to do with it.
  | Check that it works with your computer and your software.
  | computer equipment, creative tools
  | With {them} on the desk, an idea can be tried the same day.

selfie stick, ring light, camera film, camera strap, camera flash: | portraits, travel, days out
  | {it} is a small addition that changes how you take pictures.
    // With {them} in the bag, there is one more picture that you can get.
  | Check that it suits your camera or phone before you order.
  | camera accessory, photo accessory
  | Try {them} at home first, so that you are ready when it counts.

microscope, magnifying glass: | study, hobbies, close work
  | {it} shows you what your eyes alone would miss.
    // Under {them}, the most ordinary things are worth a second look.
  | Keep the lens clean, and out of direct sun.
  | magnifier, optics
  | One look through {them}, and everyone wants a turn.

pocket watch: | weddings, special occasions, everyday wear
  | {it} makes a small ceremony of checking the time.
    // With a waistcoat or a good coat, {it} is the detail that gets asked about.
  | Give it a pocket of its own, away from keys and coins.
  | fob watch, timepiece
  | Given to mark a day, {it} is the kind of thing that gets handed down.

stopwatch, whistle: | training, coaching, match days
  | {it} is part of the kit for whoever runs the session.
    // With {them} in hand, everyone knows when to start and when to stop.
  | Keep it in the kit bag, so that it is never left at home.
  | coaching equipment, sports accessory
  | At practice or on sports day, {it} puts you in charge.

solar panel: | camping, sheds, off-grid projects
  | {it} puts a sunny day to work.
    // With {them}, power need not come from a socket.
  | Check its output against what you want to run.
  | solar power, solar charger
  | Turn {them} to face the sun, and it gets on with the job.

golf ball, bowling ball, hockey stick, table tennis bat, shuttlecock, archery bow, paddle: | practice, lessons, friendly games
  | {it} is for the player who wants kit of their own.
    // With {them} in the bag, there is no need to borrow.
  | Wipe it down after use, and store it somewhere dry.
  | sports equipment, sports gift
  | Play with {them} every week, and you get to know exactly how it behaves.

exercise ball, barbell, weight plate, treadmill, exercise bike, punching bag: | home workouts, training, rainy days
  | {it} brings a piece of the gym home.
    // With {them} in the house, bad weather is no reason to skip a session.
  | Check that you have the space, and build up gradually.
  | home gym, fitness equipment
  | Keep {them} in sight, and a spare twenty minutes becomes a workout.

dartboard: | game nights, parties, rainy afternoons
  | With {them} on the wall, there is always time for one more game.
    // {it} gives visitors something to do besides sit down.
  | Hang it well clear of doors and walkways.
  | darts, pub game
  | A few minutes with {them} each day is how the aim improves.

frisbee, hula hoop, sledge, trampoline, tricycle, water pistol: | days outside, school holidays, weekends
  | {it} is a reason to get everyone outside.
    // Bring out {this}, and the screens are forgotten for a while.
  | Check the age guidance, and find plenty of space.
  | outdoor toy, outdoor play
  | Grown-ups tend to want a turn with {them} as well.

puzzle cube, marbles, fidget spinner, spinning top, yo yo: | playtime, long journeys, rainy afternoons
  | {it} keep[s|] hands busy and screens off.
    // Pick up {this} for a minute, and a quarter of an hour goes by.
  | Check the age guidance if there are young children about.
  | pocket toy, desk toy
  | Leave {them} on the table, and see who can resist.

play kitchen, robot: | pretend play, playtime, rainy afternoons
  | {it} leaves plenty of room for a child's own ideas.
    // The story changes every time that {this} is in it.
  | Check the age guidance before you order.
  | imaginative play, kids toy
  | Bring {them} out on a wet afternoon, and the day has a plan.

fishing reel, fishing lure: | fishing trips, early mornings, weekends by the water
  | {it} is a reason to spend more time by the water.
    // Every tackle box has room for something like {this}.
  | Rinse it in fresh water, and dry it before you put it away.
  | fishing tackle, fishing gear
  | With {them} along, there is one more thing to try when nothing is biting.

carabiner, rope, life jacket, snorkel, flippers, knee pads, horse saddle, compass, hiking pole: | days outdoors, trips away, weekends
  | {it} {is} part of the kit that is best sorted out before you leave.
    // Once you own {them}, there is no need to hire or borrow.
  | Check that the size and rating suit your activity, and look {object} over before each use.
  | outdoor kit, activity gear
  | Keep {them} with the rest of your gear, and packing takes minutes.

bike saddle, bike pump: | commuting, weekend rides, everyday cycling
  | {it} is one of the small things that keep a bike in use.
    // With {them} sorted, there is one less reason to leave the bike at home.
  | Check that it suits your bike before you order.
  | bike accessory, cycling gear
  | You will be glad of {them} on the first fine morning.

cello, banjo, mandolin, accordion, clarinet, tambourine, xylophone: | practice, lessons, playing with friends
  | {it} is ready for a first lesson or a return to playing.
    // Kept within reach, {it} will be played far more often.
  | Ten minutes a day does more than an hour a week.
  | musical instrument, musician gift
  | Half an hour with {them} is a good way to end a working day.

guitar pedal, guitar picks, dj controller: | practice, rehearsals, gigs
  | {it} give[s|] you something new to try with the music that you already play.
    // An hour goes quickly once you start experimenting with {them}.
  | Try {object} at home before the night that matters.
  | music gear, musician gift
  | Keep {them} with the rest of your gear, ready for the next session.

aquarium, bird cage: | the living room, a study, a quiet corner
  | {it} gives a small companion a home of their own.
    // Set up {this} where the household spends its time, and everyone has company.
  | Check that the size suits your pet, and keep it out of direct sun.
  | pet home, pet habitat
  | Get {them} ready a few days before the new arrival.

pet carrier: | vet visits, travel, moving house
  | {it} is for the journeys that your pet has to make.
    // With {them} at home, an urgent trip to the vet is one problem smaller.
  | Measure your pet standing up and lying down.
  | pet travel, cat carrier
  | Leave {them} open at home for a few days, so that it smells familiar.

spirit level, angle grinder, soldering iron, multimeter, clamp, vice, socket set, hex keys,
  drill bits, utility knife, paint roller: | home repairs, DIY jobs, weekend projects
  | With {them} to hand, a job gets done the day that you notice it.
    // The right tool makes a job shorter, and for some jobs that is {this}.
  | Read any safety advice first, and store your tools somewhere dry.
  | workshop tool, diy tool
  | Owning {them} saves asking the neighbour again.

screws, bolts, hinge, duct tape, spray paint: | home repairs, DIY jobs, weekend projects
  | With {them} in the house, a small job need not wait for a trip to the shop.
    // Many a half-finished project is only waiting for something like {this}.
  | Check that the size and type suit the job.
  | hardware, diy supplies
  | Keep {them} in the toolbox, ready for the next free weekend.

toolbox: | home repairs, DIY jobs, work
  | {it} gives every tool one place to come back to.
    // With everything in {them}, a job starts with doing and not with looking.
  | Check the length against your longest tool.
  | tool box, tool storage
  | Carry {them} to the job, and there is no going back for things.

axe, spade, rake, lawn mower, chainsaw, pressure washer: | garden jobs, weekend work, seasonal tidy-ups
  | {it} is for the outdoor jobs that keep being put off.
    // With {them} in the shed, a free morning is enough to make a difference.
  | Read any safety advice first, and put it away clean and dry.
  | garden tool, garden equipment
  | Owning {them} means doing the job when the weather is right.

tyre, car wheel, steering wheel, headlight, car battery, motor oil, spark plug, brake disc: |
  | {it} could be just what your vehicle is waiting for.
    // With {them} ready, the job can be done on the next free morning.
  | Check the exact specification against your vehicle before you order.
  | car parts, spare parts
  | {it} {is} one of those things that are best seen to before a long trip.

car, motorcycle: | commuting, weekends away, everyday journeys
  | With {them}, you leave when you are ready and not when the timetable says.
    // {it} brings places that were too far within reach.
  | Ask about its history and paperwork before you decide.
  | vehicle, vehicle for sale
  | On a free Sunday, {it} is a plan in itself.

child car seat, high chair, crib, cot: | everyday use, family visits, holidays
  | In a house with a small child, {it} will soon be part of the routine.
    // {it} is one of the things that is best sorted out in good time.
  | Check the age and weight guidance, and that it meets current safety rules.
  | baby equipment, baby gear
  | Kept at the grandparents', {it} is one less thing to load into the car.

pacifier, dummy, teether, baby bottle, baby toy: | everyday use, days out, family visits
  | In a house with a baby, {it} will soon be part of the routine.
    // Keep {this} in the changing bag as the spare that saves the day.
  | Check the age guidance, and clean it before first use.
  | baby essentials, baby accessory
  | Small things go missing, so there is always room for {them}.

baby hat, baby dress: | first photos, family visits, days out
  | {it} is for the smallest wardrobe in the house.
    // Long after it is outgrown, {it} is the kind of thing that gets kept.
  | If in doubt, go up a size, as babies soon catch up.
  | baby clothes, baby outfit
  | In the photographs, {it} will show just how small they once were.

walking stick, wheelchair: | everyday use, days out, travel
  | {it} is for getting out and about on your own terms.
    // With {them}, more of the day is within reach.
  | Check that the size and weight limit suit the person who will use it.
  | mobility aid, daily living aid
  | Keep {them} by the door, ready for the next outing.

envelopes, hole punch, paper clips, sticky tape, glue, pencil sharpener: | the office, school, a home desk
  | Every desk needs something like {this} sooner or later.
    // With {them} in the drawer, there is no need to go borrowing.
  | Give {object} a fixed place, and you will always know where to look.
  | desk supplies, office supplies
  | At the start of term, {it} {is} one more thing off the list.

rubber stamp, ink, chalk, easel, watercolour set: | art projects, creative afternoons, trying something new
  | {it} is for anyone with a picture in their head.
    // A blank surface is less daunting with {them} to hand.
  | Cover the table, and try things out on a scrap first.
  | art supplies, creative gift
  | Leave {them} out, and a spare half-hour gets used.

chalkboard: | lists, menus, messages
  | {it} puts today's message where everyone will see it.
    // Wipe {this} clean, and it is ready for tomorrow.
  | A damp cloth will clear what a dry one leaves behind.
  | blackboard, message board
  | In a kitchen or a café, {it} is both a notice and a decoration.

buttons, zip, embroidered patch, embroidery hoop: | sewing, mending, making presents
  | {it} {is} for anyone who would rather make it or mend it than buy it.
    // The project that you have been putting off could start with {them}.
  | Check the size against your project.
  | sewing supplies, haberdashery
  | Whatever you make with {them}, nobody else will have one quite the same.

typewriter: | letters, stories, display
  | {it} lets you write with nothing popping up to distract you.
    // Every page from {them} is finished the moment that it is typed.
  | Check which ribbon it takes.
  | writing machine, writer gift
  | Between letters, {it} is worth keeping on show.

gift card: | birthdays, thank-yous, celebrations
  | {it} leaves the choosing to the person who knows best.
    // When you are not sure of the size or the colour, there is {this}.
  | Check where and until when it can be used.
  | gift voucher, last minute gift
  | Add a few words of your own, and {it} is personal too.

tarot cards: | readings, quiet evenings, evenings with friends
  | {it} are an invitation to stop and think.
    // Turn over one of {them} each morning, and you will soon know them all.
  | Keep them boxed or wrapped between readings.
  | tarot deck, card deck
  | Bring {them} out after dinner, and everyone wants a turn.

vitamins, protein powder: | daily use, travel, busy weeks
  | Keep {this} where you will see {object}, and the habit is easier to keep.
    // With {them} in the cupboard, there is one less thing on the shopping list.
  | Follow the label, and ask a pharmacist if you are unsure.
  | supplements, food supplement
  | Pack {them} when you travel, and your routine comes too.

stethoscope: | work, training, placements
  | {it} is one of the few tools that go everywhere on a shift.
    // Once you own {them}, there is no need to borrow on the ward.
  | Clean it between uses, and put your name on it.
  | medical equipment, student kit
  | Given at the start of training, {it} will be remembered.

popcorn, pretzels, snack bar, dried fruit: | snacking, film nights, long journeys
  | {it} {is} good to have in for the gap between meals.
    // Open {this}, and see how quickly you have company.
  | Check the label for allergens, and keep {object} somewhere cool and dry.
  | snacks, snack food
  | Keep {them} in your bag or your desk drawer for the middle of the afternoon.

marshmallows, ice cream, fudge, lollipop, dessert: | sharing, film nights, small celebrations
  | {it} turn[s|] an ordinary evening into a treat.
    // There does not have to be an occasion for {them}.
  | Check the label for allergens and for how to store {object}.
  | sweet treat, something sweet
  | Bring out {them}, and everyone finds a little room.

chewing gum: | the car, your bag, your desk
  | {it} is a small thing that is good to have with you.
    // Offer {this} round, and see how many takers there are.
  | Wrap it before it goes in the bin.
  | gum, confectionery
  | With {them} in a pocket, there is one less thing to buy at the till.

lentils, beans, oats, sugar, noodles, canned food, flour, salt, vinegar, butter, eggs, milk: | everyday cooking, family meals, batch cooking
  | With {them} in the kitchen, you are never far from a meal.
    // Plenty of recipes start by assuming that you have {them}.
  | Check the label for how to store {object} once opened.
  | pantry staple, cooking ingredients
  | Keep {them} in, and there is one less trip to the shop.

yoghurt, chocolate spread, syrup, peanut butter: | breakfast, snacks, quick lunches
  | A spoonful of {them} makes something of the plainest food.
    // With {them} in the kitchen, a snack takes a minute.
  | Use a clean spoon, and check the label for how to store it.
  | pantry staple, kitchen staple
  | Put {them} on the table, and let everyone decide how much.

mustard, mayonnaise: | sandwiches, barbecues, dressings
  | A spoonful of {them} gives a sandwich something to say.
    // With {them} in the kitchen, leftovers have a second chance.
  | Use a clean spoon, and check the label for how to store it.
  | condiment, table sauce
  | Put {them} on the table, and let everyone decide how much.

sausages, ham, steak, fish: | weeknight dinners, weekend lunches, feeding friends
  | With {them} in the fridge, the main part of the meal is settled.
    // Add something green to {them}, and dinner is planned.
  | Keep {object} chilled, and follow the date and any cooking advice on the label.
  | fresh food, dinner ideas
  | When friends are coming, {it} {is} a good place to start.

soup, burger, sushi, salad, bagel, pizza, sandwich: | lunch, busy days, evenings in
  | {it} is the answer on the days when you would rather not cook.
    // With {them}, the question of what to eat is settled.
  | If you have an allergy, ask about the ingredients before ordering.
  | lunch ideas, quick meal
  | Sit down with {them}, and make a proper break of it.

oranges, melon, mango, kiwi fruit, raspberries, plums, coconut: | breakfast, snacking, desserts
  | {it} need[s|] no recipe, only a moment to enjoy.
    // Add {them} to a fruit salad, or serve {object} with a little yoghurt.
  | Keep an eye on ripeness, and use the ripest first.
  | fresh fruit, produce
  | After a big meal, {it} {is} all the dessert you need.

carrots, potatoes, onions, garlic, peppers, mushrooms, pumpkin, herbs, vegetables, tomatoes,
  lemon, avocado: | everyday cooking, family meals, weekend recipes
  | A great many dinners are better for {them}.
    // With {them} in the kitchen, the next meal has somewhere to start.
  | Keep {object} somewhere cool, and use {object} while fresh.
  | fresh produce, cooking ingredients
  | Whatever else is in the fridge, {it} will find something to go with.

pocket knife, lighter, hip flask: | camping, picnics, days outdoors
  | {it} is a small thing that is good to have along.
    // Kept for years, {it} picks up a few stories.
  | Keep it away from children, and check the rules before you travel with it.
  | pocket accessory, outdoor accessory
  | Sooner or later someone will ask whether anyone has one, and you will have {them}.

hand fan: | summer days, weddings, festivals
  | {it} brings its own breeze.
    // On a hot train or at a summer wedding, everyone will want to borrow {this}.
  | Put it away gently, and keep it dry.
  | handheld fan, summer accessory
  | Between hot days, {it} is worth keeping on show.

night light: | the bedroom, the nursery, the landing
  | {it} takes the edge off a dark room.
    // With {them} on, a trip across the landing needs no big light.
  | Check how it is powered before you choose its spot.
  | bedside light, nursery light
  | In a strange room, {it} is something familiar.

seeds: | the garden, the balcony, a windowsill
  | {it} are the start of something to look forward to.
    // Sow {this}, and you have a reason to look outside every morning.
  | Check the packet for when and how deep to sow.
  | garden seeds, grow your own
  | Flat enough to post, {it} turn a card into a present.

plant stand: | the living room, the hallway, a bright corner
  | {it} lifts a plant to where it can be seen.
    // With {them}, a bare corner becomes a small garden.
  | Check the size and the weight of your pot.
  | plant holder, plant display
  | Among plants on the floor, {it} adds a change of height.
`;
