export const relatives = `
passport holder, passport cover: | holidays, business trips, a first trip abroad
  | {it} keep[s|] the most important thing you pack easy to find.
    // In a pile of family passports, {it} show[s|] at once which is yours.
  | You may be asked to take the passport out at the border.
  | passport wallet, travel wallet
  | At the check-in desk, {it} {is} easy to find by feel.
    // Between trips, {it} give[s|] your passport a fixed home.
  | The next trip feels closer with {this} in the drawer.
  | Passport, tickets, mild panic. At least {this} look[s|] calm.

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
    // With {this}, you can find one T-shirt without unpacking the rest.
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

laptop sleeve: | commuting, lectures, travel
  | {it} put[s|] a layer between your laptop and the rest of your bag.
    // With {this}, your laptop can ride in whichever bag you are carrying.
  | Measure your laptop before you order, as screen size alone can mislead.
  | laptop case, laptop cover
  | Between one desk and the next, {it} keep[s|] keys away from the lid.
    // For a short walk to a meeting, {it} can go under your arm.
  | Close the lid, slide it into {this}, and go.
  | Your laptop goes everywhere with you. The least you can do is get it {this}.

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
  | With {this}, your pass is never at the bottom of a bag.
    // {it} keep[s|] a pass or a key where you can reach it.
  | Hang it by the door, so that it leaves when you do.
  | id holder, neck strap
  | Worn every working day, {it} may as well be to your taste.
    // Among a roomful of office-issue ones, {it} {is} easy to know as yours.
  | Monday's pass looks better on {this}.
  | Never pat your pockets at the office door again. Wear {this}.

glasses case: | travel, your bag, the bedside table
  | {it} keep[s|] a pair of spectacles safe between wears.
    // {it} give[s|] your spectacles somewhere to be other than under a cushion.
  | Measure your frames, folded, before you order.
  | spectacle case, eyewear case
  | In a full bag, {it} keep[s|] lenses away from keys.
    // Put {them} on the bedside table and you can find your frames by feel.
  | Last thing at night, the specs go into {this}.
  | Sat on your specs once already? Meet {this}.

sleeping bag: | camping, festivals, sleepovers
  | {it} {is} a bed for the night, wherever the night happens to be.
    // Unroll {them} and the bed is made.
  | Check that it suits the season, and store it loose and dry.
  | camping gear, camp bedding
  | Between trips, {it} {is} the spare bed for an extra guest.
    // After a day outside, climbing into {them} is the best part.
  | A night under the stars starts with {this}.
  | The hardest part of camping is getting out of {this}.

hammock: | the garden, camping, lazy afternoons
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

binoculars, telescope: | stargazing, holidays, a new hobby
  | With {this}, there is much more to see from the same spot.
    // {it} bring[s|] far-off things close enough to study.
  | Never point {object} at the sun.
  | optics, stargazing gift
  | One look through {them} and everyone wants a turn.
    // Take {them} somewhere dark on a clear night and start with the moon.
  | Take a closer look at the view, through {this}.
  | Is that a bird or a branch? Ask {this}.

kayak, surfboard, fishing rod: | weekends, holidays, early mornings
  | {it} {is} a reason to spend more time by the water.
    // With {this}, a day by the water has a purpose.
  | Rinse everything in fresh water afterwards.
  | water sports, outdoor hobby
  | Owning {them} means going when the conditions are right, not when the hire shop is open.
    // Each outing with {them} teaches you a little more.
  | The water is calling, and {this} {is} ready.
  | Gone to the water. Blame {this}.

snowboard, skis, ski goggles: | ski trips, winter holidays, snow days
  | {it} {is} for the days on the mountain that you wait all year for.
    // With {this}, there is one thing fewer to hire when you arrive.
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
    // With {this}, a workout needs only a little floor.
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
    // Play with {this} every week and you get to know exactly how {pronoun} feel[s|].
  | Check that the size suits the player.
  | sports equipment, club kit
  | With {them}, there is no more borrowing from the club bag.
    // Keep {them} in the car and an unplanned game is possible.
  | Practice starts again, with {this}.
  | You will need a new excuse now that you have {this}.

football boots, cleats, shin guards: | training, match days, a new season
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
    // With {this}, you can see where the wall is.
  | Rinse {object} in fresh water after each swim.
  | swim gear, pool goggles
  | Keep {them} in the swimming bag and it is always packed.
    // On holiday, {it} show[s|] you what is under the surface.
  | A few lengths before breakfast call for {this}.
  | Stop swimming into people. Wear {this}.

charm: | a bracelet, a necklace, marking an occasion
  | {it} make[s|] a bracelet or a chain more personal.
    // {it} add[s|] one more chapter to a piece you already wear.
  | Check that the fitting suits your chain.
  | jewellery charm, keepsake charm
  | Small as {pronoun} {is}, {this} can stand for a person, a place or a year.
    // Given on a birthday, {it} can be the first of many.
  | One more small story to wear: {this}.
  | There is always room on the chain for {this}.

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
    // With {this} on, nobody has to ask whose day it is.
  | Try it with your hairstyle before the day.
  | headpiece, hair jewellery
  | The simplest hairstyle is ready for photographs once {it} {is} in place.
    // Afterwards, {it} {is} a keepsake of the whole occasion.
  | Today calls for {this}.
  | There is no law against wearing {this} to do the washing-up.

poncho, cape, kimono, shrug: | layering, cool evenings, travel
  | {it} {is} an easy layer to throw on over whatever you are wearing.
    // Thrown over plain clothes, {it} become[s|] the outfit.
  | Keep what is underneath simple.
  | cover up, outer layer
  | Reach for {them} when a coat would be too much.
    // Pack {them} for a trip and cool evenings are taken care of.
  | Throw on {this} and the outfit is done.
  | Not quite coat weather? That is what {this} {is} for.

gilet, fleece, overshirt: | layering, dog walks, weekends
  | {it} add[s|] a layer without the bulk of a coat.
    // On a day between seasons, {it} {is} just enough.
  | Allow room for a layer underneath when you check the size.
  | mid layer, casual layer
  | Wear {them} on top in autumn, and under a coat in winter.
    // Keep {them} by the door for the quick trips outside.
  | A cool morning is all the reason you need for {this}.
  | Too warm for a coat and too cool without. Enter {this}.

dungarees, overalls, romper: | weekends, days out, holidays
  | {it} {is} a relaxed answer to the question of what to wear.
    // With {this}, most of the outfit is settled in one go.
  | Check the length from shoulder to hem.
  | all in one, casual outfit
  | A change of shoes gives {them} a different mood.
    // Nothing comes untucked in {them}, however busy the day.
  | A busy Saturday calls for {this}.
  | One piece, no decisions. Thank goodness for {this}.

kaftan, sari: | celebrations, family occasions, summer evenings
  | {it} make[s|] an occasion of getting dressed.
    // Much of the pleasure of {this} is in the way {pronoun} move[s|].
  | Store it somewhere dry, out of the sun.
  | occasion outfit, flowing outfit
  | With {them}, a pair of earrings is all there is to add.
    // In the photographs afterwards, {it} {is} what people will ask about.
  | Some days deserve {this}.
  | Wear {this} and the occasion will find you.

nightdress, nightgown: | early nights, slow mornings, weekends away
  | {it} {is} for early nights and unhurried mornings.
    // Changing into {this} is the signal that the day is done.
  | If you are between sizes, the larger one is usually better for sleeping.
  | nightwear, sleepwear
  | Pack {them} for a night away and a strange room feels more like home.
    // With a dressing gown on top, {it} will do for a long breakfast too.
  | An early night sounds better in {this}.
  | Cancel something tonight. {it} {is} waiting.

tracksuit: | travel days, weekends, warm-ups
  | {it} {is} a whole outfit for the days with no dress code.
    // With top and bottom already matched, {it} need[s|] no thought at all.
  | Check the measurements of both halves.
  | matching set, casual set
  | Worn together or apart, {it} give[s|] you more than one outfit.
    // For an early flight or a cold touchline, {it} {is} the obvious thing to wear.
  | Today's dress code is {this}.
  | Running is optional in {this}.

sleep mask, eye mask: | travel, naps, light mornings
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

tights, stockings: | work, evenings out, cooler days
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

shawl: | weddings, cool evenings, travel
  | {it} {is} the layer to take when you do not want a coat.
    // Over bare shoulders, {it} let[s|] you stay outside a little longer.
  | Fold it for storage, as a hanger can pull it out of shape.
  | wrap, shoulder wrap
  | Worn open or wound like a scarf, {it} {is} useful all year.
    // There is no size to guess with {them}, which makes {object} simple to give.
  | When the evening cools, you will be glad of {this}.
  | Bring a layer, they said. Bring {this}.

pocket square, tie clip, braces, suspenders: | weddings, formal dinners, the office
  | {it} add[s|] some character to a shirt and jacket.
    // {it} {is} the detail that shows you enjoyed getting dressed.
  | Let it pick up one colour from the rest of the outfit.
  | suit accessories, formal wear
  | The suit you always wear looks different with {them}.
    // In a room full of dark suits, {it} {is} where your own taste shows.
  | The last detail before the big day is {this}.
  | A suit is a uniform until you add {this}.

watch strap, watch band: | everyday wear, a change of look, special occasions
  | {it} {is} a quick way to give a watch a new look.
    // With {this}, the watch you already own looks like another.
  | Check the width and the fitting against your watch.
  | replacement strap, watch accessory
  | A good watch outlasts its strap, and {it} give[s|] it a fresh start.
    // Keep {them} as a second strap, and swap to suit the day.
  | Same watch, different look, with {this}.
  | You do not need a new watch. You need {this}.

hair bow: | parties, everyday wear, photographs
  | {it} dress[es|] up the simplest hairstyle.
    // {it} turn[s|] a plain ponytail into a hairstyle.
  | Try it low at the nape, or above a half-up style.
  | hair accessory, bow
  | Seen from behind, {it} finish[es|] the whole outfit.
    // Match {them} to your outfit, or let {object} be the one bright spot.
  | Tie it all together with {this}.
  | A bad hair day is no match for {this}.

stroller, pram, pushchair, baby carrier: | daily walks, errands, days out
  | {it} {is} for every outing with a small passenger.
    // With {this}, the two of you can get out of the house.
  | Check the age and weight guidance before you order.
  | baby travel, baby gear
  | {it} will be part of most days for a good while.
    // A walk round the block with {them} can rescue a long afternoon.
  | Fresh air for two, thanks to {this}.
  | Leaving the house takes an hour now, but {this} {is} ready.

toner, face oil, eye cream: | your daily routine, pamper nights, the wash bag
  | {it} {is} one more way to make a routine your own.
    // {it} add[s|] one short step to the routine you already have.
  | Try anything new on a small patch first.
  | skincare, face care
  | Keep {them} beside your moisturiser, where you will remember.
    // A minute at the mirror is all that {it} ask[s|] for.
  | Take one more minute at the mirror, with {this}.
  | There is a space on the bathroom shelf just right for {this}.

body scrub, body butter, bath salts: | bath nights, slow Sundays, pamper days
  | {it} {is} for the evenings when you have time to lock the bathroom door.
    // With {this}, an ordinary wash becomes half an hour to yourself.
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

hair straightener, curling iron, hair spray, hairspray: | nights out, weddings, everyday styling
  | {it} give[s|] you more say in how your hair looks.
    // With {this}, you can do your own hair for the occasion.
  | Work in small sections, starting with dry hair.
  | hair styling, hair care
  | A little practice with {them} goes a long way.
    // Before a night out, {it} {is} part of the fun of getting ready.
  | Getting ready starts with {this}.
  | Your hair had its own plans. {it} {has} others.

concealer, blush, blusher, bronzer, highlighter, face powder: | everyday makeup, evenings out, touch-ups
  | {it} {is} a small step that you can add to any look.
    // Start with a little of {this}, and build up only where you want more.
  | Check the result in daylight.
  | face makeup, complexion makeup
  | {it} slot[s|] in beside the makeup you already use.
    // Keep {them} in your bag for a touch-up before the evening.
  | A light touch of {this}, and you are ready.
  | Five minutes to get ready? Spend one on {this}.

eyeliner, lip liner: | everyday makeup, evenings out, parties
  | {it} let[s|] you draw the look that you want.
    // One line of {this} gives a look its definition.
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
    // With {this}, loose leaves are hardly more trouble than a bag.
  | Let it dry fully between uses.
  | tea accessories, tea lover gift
  | Keep {them} beside the kettle, ready for the next brew.
    // Add a packet of good leaves to {them} and you have a present.
  | Make the next cup properly, with {this}.
  | That good tea at the back of the cupboard has been waiting for {this}.

tea set, sugar bowl, saucer: | afternoon tea, visitors, a dresser shelf
  | {it} belong[s|] on a table laid for tea.
    // Bring out {this} and a cup of tea becomes an occasion.
  | Mix it with the pieces you already have.
  | teaware, tea party
  | Between visitors, {it} {is} worth keeping on show.
    // With {them} out, visitors tend to stay for a second cup.
  | Someone is coming for tea, so out come[s|] {this}.
  | Do not save {this} for best. Tuesday counts.

napkin, napkin ring, placemat, table runner: | dinner parties, Sunday lunch, everyday meals
  | {it} make[s|] a table look properly laid.
    // Everyday plates look like the good ones next to {this}.
  | Repeat one colour elsewhere on the table, in a flower or a candle.
  | table decor, dining decor
  | Laying {them} takes a moment, and shows that you were expecting company.
    // There is no need to wait for guests to use {them}.
  | The table is nearly ready. It only needs {this}.
  | Same pasta as usual, but with {this} it is a dinner party.

cake stand, butter dish, gravy boat, egg cup: | weekend meals, guests, celebrations
  | {it} bring[s|] a little ceremony to the table.
    // {it} {has} one job, and the table looks better for it.
  | Mix it with the pieces you already have.
  | serveware, serving piece
  | Between meals, {it} {is} worth a place on an open shelf.
    // Once you have {them}, you will find more reasons to lay the table.
  | Lay the table properly this weekend, with {this}.
  | Do you need {this}? Your table thinks so.

decanter, champagne flute, shot glass, beer glass, cocktail glass: | celebrations, dinner parties, the home bar
  | {it} {is} for the drinks that deserve some ceremony.
    // Whatever you pour looks more of an occasion in {this}.
  | Dry straight after washing to avoid water marks.
  | barware, drinkware
  | Set {them} out before guests arrive and the evening has begun.
    // On a tray or a shelf, {it} {is} the start of a home bar.
  | There is something to celebrate, so fetch {this}.
  | Whatever you are pouring, it looks dearer in {this}.

whisk, spatula, ladle, tongs, peeler, grater, colander, sieve: | everyday cooking, weekend cooking, a first kitchen
  | {it} {is} one of those simple tools that a kitchen relies on.
    // Plenty of recipes assume that you own something like {this}.
  | Rinse straight after use, before anything has time to dry on.
  | kitchen utensil, cooking tool
  | Keep {them} within reach of the worktop and you will use {object} most days.
    // If your old one has seen better days, {it} {is} ready to take over.
  | Dinner is under way, with a little help from {this}.
  | You can stop improvising now. Here {is} {this}.

rolling pin, baking tray, baking dish, cake tin, measuring cup, kitchen scale, stand mixer: | baking, weekend cooking, birthdays
  | {it} {is} for anyone who likes to bake, or means to start.
    // With {this} in the kitchen, a wet afternoon can end in something from the oven.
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

corkscrew, bottle opener: | parties, picnics, the home bar
  | {it} {has} one job, and the evening cannot start until it is done.
    // {it} {is} what everyone is looking for five minutes into a party.
  | Give it a fixed home, and put it back there.
  | bar tool, bar accessory
  | Keep {them} in the picnic bag and you will never be caught out.
    // Add a bottle to {them} and you have a present for any host.
  | Friends are on their way, and {this} {is} ready.
  | Be the person at the picnic who remembered {this}.

air fryer, microwave, microwave oven, wok: | weeknight dinners, quick lunches, a first kitchen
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
    // Spices crushed in {this} smell of far more than the ready-ground kind.
  | Work in small amounts, with a pinch of coarse salt.
  | spice grinder, herb crusher
  | Left on the worktop, {it} look[s|] as useful as {pronoun} {is}.
    // A few minutes with {them} is a satisfying way to start cooking.
  | The kitchen smells wonderful, thanks to {this}.
  | Long day? Take it out on some peppercorns with {this}.

bookends: | a bookshelf, your desk, the mantelpiece
  | {it} stop[s|] a row of books from sliding over.
    // With {this}, any flat surface can be a bookshelf.
  | Put the tallest books at the ends.
  | book holder, shelf decor
  | {it} keep[s|] a few favourites upright and on show.
    // Even with only a few books between, {it} make[s|] a shelf look arranged.
  | Your favourite books deserve {this}.
  | Your books have been lying down on the job. Get them {this}.

garland, string lights, fairy lights: | parties, the bedroom, the mantelpiece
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
    // Saving is easier to stick to when you can hear it rattle in {this}.
  | Decide what it is for, and the coins come faster.
  | money box, coin bank
  | Empty your pockets into {them} each evening and see what a year brings.
    // On a child's shelf, {it} {is} a first lesson in waiting for something.
  | The holiday fund starts today, in {this}.
  | The coins down the sofa could be living in {this}.

incense holder: | quiet evenings, the living room, a yoga corner
  | {it} make[s|] a small ritual of lighting incense.
    // {it} give[s|] burning incense a proper place to stand.
  | Use it on a heatproof surface, and stay in the room.
  | incense burner, home fragrance
  | Between uses, {it} {is} a small ornament.
    // Put {them} where you like to unwind, and give it ten minutes.
  | Slow the evening down with {this}.
  | A plant pot is not an incense holder. {it} {is}.

doormat: | the front door, the back door, a new home
  | {it} give[s|] shoes somewhere to stop before they come in.
    // {it} {is} the first thing that visitors see of your home.
  | Check that the door clears it.
  | door mat, entrance mat
  | Whatever {it} catch[es|] does not end up in the hall.
    // For a new home, {it} {is} useful from the first day.
  | Coming home starts with {this}.
  | Make a good first impression without being in. Get {this}.

curtains: | the living room, the bedroom, a new home
  | {it} frame[s|] the window by day and close[s|] the room at night.
    // Covering so much of a wall, {it} change[s|] a room as much as paint would.
  | Measure the pole and the drop, not just the window.
  | drapes, window dressing
  | Draw {them} at dusk and the room feels closer and calmer.
    // Hang {them} high and wide, and the window looks larger.
  | Draw {this} and let the evening begin.
  | The neighbours have seen enough. Get {this}.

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

bed, bed frame: | the bedroom, the guest room, a new home
  | {it} {is} the piece that a bedroom starts with.
    // The rest of the bedroom will arrange itself around {this}.
  | Check the mattress size that it takes.
  | bedroom furniture, sleep
  | Every day starts and ends in {them}.
    // Change the bedding, and {this} take[s|] on a different look.
  | The best part of the day ends in {this}.
  | Five more minutes, says everyone who owns {this}.

bench, ottoman, pouf, pouffe, footstool, bean bag: | the living room, the bedroom, extra guests
  | {it} give[s|] a room one more place to sit.
    // When the chairs run out, there is {this}.
  | Check the height against the seats around it.
  | extra seating, occasional seating
  | {it} add[s|] a place to sit without another chair in the room.
    // Try {them} under a window, or at the end of a bed.
  | That empty spot has found its purpose in {this}.
  | One more guest? Fetch {this}.

cabinet, sideboard, wardrobe, closet, armoire, cupboard, tv stand: | storage, everyday use, a new home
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

lampshade, lamp shade: | the living room, the bedroom, an old lamp base
  | {it} change[s|] both the look of a lamp and its light.
    // With {this}, a lamp you already own looks like a different one.
  | Check the fitting and the size against your lamp.
  | light shade, replacement shade
  | Lit or unlit, {it} set[s|] the character of the light.
    // Swapping a tired shade for {them} takes a couple of minutes.
  | The old lamp has a new look, thanks to {this}.
  | Your lamp needs a new hat. Try {this}.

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

flower, rose, tulip: | birthdays, thank-yous, the kitchen table
  | {it} brighten[s|] whichever room [it is|they are] in.
    // {it} can say thank you, sorry or nothing in particular.
  | Keep {object} out of direct sun and away from radiators.
  | flowers, floral gift
  | A jug and {this} are all that a table needs.
    // There does not have to be an occasion for {them}.
  | No occasion, just {this}.
  | Someone you know would love {this} today.

trowel, garden shears, hose, garden hose, wheelbarrow: | the garden, the allotment, weekend jobs
  | {it} {is} for the small, regular jobs that keep a garden going.
    // With {this} to hand, ten spare minutes turn into gardening.
  | Put {object} away clean and dry.
  | garden tool, gardening gift
  | Most small jobs in a garden start with something like {this}.
    // Every season will find some work for {them}.
  | An hour in the garden starts with {this}.
  | The garden will not do itself. Take {this}.

pencil, marker, crayons: | drawing, school, rainy afternoons
  | {it} {is} for notes, sketches and anything else that starts on a page.
    // A blank page is less daunting with {this} in your hand.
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

calendar: | the kitchen, the office, family plans
  | {it} put[s|] the weeks ahead where you can see them.
    // With {this} in view, everyone knows what is coming.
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

magazine, comic: | a collection, long journeys, quiet evenings
  | {it} {is} something to read with your feet up.
    // {it} can be read in one sitting and kept for years.
  | Check the issue if you are after a particular one.
  | reading, back issue
  | For a reader or a collector, {it} {is} one more for the shelf.
    // Unlike a web page, {it} will look just the same in twenty years.
  | Put the kettle on and open {this}.
  | No charger is needed for {this}.

cable: | your desk, travel, the bedside
  | {it} {is} the sort of thing that you only miss when you need one.
    // With {this} as the spare, one can stay plugged in where it belongs.
  | Check the connector at each end, and the length.
  | lead, connector cable
  | Keep {them} in your travel bag and it is one less thing to pack.
    // When the old one gives up, {this} {is} ready to take over.
  | One less thing to borrow, now that there is {this}.
  | Who has taken the cable? It hardly matters, when you have {this}.

monitor, computer, printer, webcam, router: | a home office, study, a small business
  | {it} {is} for a desk that gets real use.
    // {it} help[s|] to turn a corner of the house into a place to work.
  | Check the connections against the equipment you have.
  | home office, computer equipment
  | Set {them} up once, and get on with the work.
    // As an upgrade or a replacement, {it} {is} worth comparing with what you have.
  | The home office is coming together, with {this}.
  | You spend all day at that desk. Give it {this}.

television, tv, projector: | film nights, match days, the living room
  | {it} {is} for film nights, big matches and one more episode.
    // With {this}, everyone can watch the same thing for once.
  | Check the connections, and measure the space.
  | home cinema, home entertainment
  | A film deserves more than a phone screen, and {it} give[s|] it more.
    // Add a sofa and some snacks to {them}, and the evening is planned.
  | Film night is at yours, thanks to {this}.
  | Going out is overrated once you have {this}.

hard drive, usb drive: | backups, photos, moving files
  | {it} give[s|] your files another place to live.
    // Keep a second copy of what matters on {this}, before you need one.
  | Check the connector and the capacity before you order.
  | data storage, backup drive
  | With {them}, your files can travel without a signal.
    // Move old photos on to {them}, and your computer has room again.
  | Today is a good day to copy those photos on to {this}.
  | You keep meaning to back things up. {it} {is} waiting.

e reader: | holidays, the commute, bedtime reading
  | {it} let[s|] you carry a shelf of books in one hand.
    // With {this}, you no longer have to choose which book to pack.
  | Check which book formats it reads.
  | ebook reader, reader gift
  | A long novel weighs no more than a short one on {them}.
    // Keep {them} in your bag and any wait becomes a chapter.
  | The holiday reading is packed, all of it on {this}.
  | One more chapter on {this}, then lights out.

radio: | the kitchen, the workshop, the bedside
  | {it} bring[s|] music and voices into the room, with nothing to scroll.
    // Switch on {this} and someone else chooses the music.
  | Reception is often better near a window.
  | radio receiver, home audio
  | In a quiet house, {it} {is} company that asks nothing of you.
    // While you cook or work, {it} keep[s|] your hands and eyes free.
  | Sunday morning sounds better with {this}.
  | No playlist to choose and nothing to skip. Just {this}.

tripod: | landscapes, group photos, video
  | {it} keep[s|] a camera steadier than any pair of hands.
    // With the camera on {this}, you can finally be in the picture.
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
    // With {this}, a blustery day is good news.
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

dog harness: | daily walks, training, days out
  | {it} {is} part of the kit for every walk.
    // Pick up {this} and someone will be at the door before you.
  | Measure around the widest part of the chest.
  | dog walking, walking harness
  | Worn on every walk, {it} will be in most of the photographs.
    // Keep {them} as a spare for when the other one is muddy.
  | Somebody heard {this} come off the hook.
  | Do not say the W word. Just pick up {this}.

scratching post, cat tree: | indoor cats, a new kitten, the living room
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
    // A cup of coffee is better company with {this} beside it.
  | Enjoy {object} soon, while at [its|their] best.
  | baked goods, bakery treat
  | Put {them} on a plate, sit down, and make a proper break of it.
    // Bring {them} along and you will be a popular guest.
  | A coffee break is better with {this}.
  | You got through the morning. Have {this}.

pasta, rice: | weeknight dinners, batch cooking, feeding friends
  | {it} {is} the start of a great many dinners.
    // With {this} in the cupboard, there is always something for dinner.
  | Keep the rest sealed, somewhere dry.
  | store cupboard, pantry staple
  | Whatever is left in the fridge becomes a meal with {them}.
    // When friends stay on unexpectedly, {it} will stretch to feed them.
  | Tonight's dinner starts with {this}.
  | Nothing in the house? There is {this}.

granola, cereal: | breakfast, snacks, busy mornings
  | {it} make[s|] breakfast the quickest meal of the day.
    // Add milk or yoghurt to {this} and breakfast is ready.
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

wrench, spanner, pliers, saw, chisel, tape measure, measuring tape, handsaw, sander: | home repairs, the workshop, weekend projects
  | {it} earn[s|] a place in any toolbox.
    // With {this} to hand, a small job gets done the day you notice it.
  | Wipe tools down, and store them somewhere dry.
  | workshop tool, home repair
  | The right tool makes a job shorter, and for some jobs that is {this}.
    // Owning {them} saves asking the neighbour again.
  | That job is finally getting done, thanks to {this}.
  | How hard can it be? Less hard, with {this}.

sewing machine, thread, fabric, ribbon: | sewing, mending, making presents
  | {it} {is} for anyone who would rather make it or mend it than buy it.
    // The project you have been putting off could start with {this}.
  | Try things out on a scrap first.
  | sewing supplies, haberdashery
  | Whatever you make with {them}, nobody else will have one quite the same.
    // A free afternoon and {this} are a good start.
  | The next project starts with {this}.
  | You do not need another project. You need {this}, and then another project.

knitting needles, crochet hook: | quiet evenings, long journeys, making presents
  | {it} {is} for quiet hours that leave you with something to show.
    // With {this} and some yarn, your hands have something to do all evening.
  | Check the size against your pattern.
  | yarn craft, craft tools
  | One project on {them} tends to lead to the next.
    // Keep {them} in your bag and a long journey becomes useful.
  | A quiet evening is better with {this} in your hands.
  | Just one more row with {this}, then bed.

beads: | jewellery making, craft afternoons, decorating
  | {it} {is} the start of whatever you make next.
    // Half the pleasure of {this} is laying out the pattern.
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

wedding dress: | the ceremony, the photographs, the first dance
  | {it} {is} for a day that you will look back on for the rest of your life.
    // Once {this} {is} chosen, the shoes, the flowers and the rest can follow.
  | Go by measurements, and leave time for alterations.
  | bridal gown, bridal dress
  | Picture {them} in your venue, and with your hair as you plan to wear it.
    // Years from now, {it} will be what everyone looks at in the album.
  | Picture the moment when you walk in wearing {this}.
  | You said yes once already. Now look at {this}.

jersey, football shirt: | match days, training, a collection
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
    // Put on {this} and be someone else for the evening.
  | Try it on in good time before the day.
  | fancy dress, dress up
  | In the photographs afterwards, {it} {is} what people will remember.
    // Keep {them} in the dressing-up box for the next invitation.
  | The party is on Saturday, and {this} {is} ready.
  | Who are you going as? Whoever wears {this}.

wig, hair extensions: | a change of look, parties, everyday wear
  | {it} change[s|] your hair without a visit to the salon.
    // With {this}, you can try a different style and still change your mind.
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
    // With {this} in the car, any good view is a place to stop.
  | Try it out at home before the first trip.
  | camping gear, camp kit
  | On a campsite, {it} {is} what the neighbours will wish they had brought.
    // Keep {them} with the tent and packing takes minutes.
  | This weekend's plans include a field and {this}.
  | Roughing it is optional with {this}.

toothbrush, toothpaste, comb: | daily use, travel, a guest bathroom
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
    // With {this}, the soap looks like part of the room.
  | Rinse it out now and then, before soap builds up.
  | bathroom accessory, sink accessory
  | Used many times a day, {it} {is} worth choosing well.
    // Put {them} beside a fresh towel and the basin is ready for guests.
  | The basin is looking its best, thanks to {this}.
  | Guests will judge the bathroom. Let them see {this}.

fork, spoon, chopsticks: | everyday meals, guests, a first home
  | {it} will be in your hand at a great many meals.
    // Lay {them} beside a plain plate and the table looks more thought through.
  | Dry straight after washing.
  | cutlery, eating utensil
  | {it} can join what is already in the drawer.
    // Keep {them} at work, and lunch is a little more civilised.
  | Dinner is served, and {this} {is} ready.
  | Even leftovers deserve {this}.

iron, vacuum cleaner, fan, heater: | everyday use, a new home, a student room
  | {it} {is} one of those things that a home is easier to run with.
    // When the old one gives up, {this} {is} ready to take over.
  | Check that the plug and the voltage suit your country.
  | home appliance, household appliance
  | In a first home, you will want {them} sooner than you think.
    // Keep {them} where {pronoun} {is} easy to reach, and {pronoun} will be used more.
  | The house runs a little more smoothly with {this}.
  | Nobody dreams of buying {this}, and everybody is glad that they did.

fridge magnet, magnet: | the fridge, a noticeboard, a collection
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

coin, stamp: | a collection, display, a fellow collector
  | {it} could be the one that your collection is missing.
    // {it} {is} a small piece of history to hold.
  | Handle it by the edges, and do not try to clean it.
  | collectible, collector gift
  | Look at {them} under a magnifier and there is more to see.
    // For someone who collects, {it} show[s|] that you were paying attention.
  | One gap in the collection, and {this} to fill it.
  | The collection is complete, apart from {this}.

cd, dvd, cassette: | a collection, evenings in, a fan
  | Unlike a stream, {it} {is} yours to keep, lend and play again.
    // {it} could be the one that is missing from your shelf.
  | Check that you have something to play it on.
  | physical media, collector gift
  | Put {them} on and let it play right through.
    // For a fan, {it} {is} a present that shows you know them.
  | Tonight's entertainment is {this}.
  | No subscription is needed for {this}.

mouse pad, mouse mat, phone stand, laptop stand: | your desk, working from home, study
  | {it} {is} a small change that makes a desk nicer to work at.
    // In view all day, {it} may as well be to your taste.
  | Check the measurements against your desk and your device.
  | desk accessory, desk setup
  | On a shared desk, {it} mark[s|] out your corner.
    // With {them} in place, the desk looks set up and not just used.
  | The desk is coming together, with {this}.
  | You spend all day at that desk. Give it {this}.

drone, action camera, camcorder: | travel, days out, video projects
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
    // With {this} to hand, there is no need to go borrowing.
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

dog treats, dog food, cat food: | mealtimes, the store cupboard, trips away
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
`;
