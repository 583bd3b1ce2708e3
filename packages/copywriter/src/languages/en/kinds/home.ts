export const home = `
mug: mug/coffee mug s | coffee, tea, hot chocolate
  | Every cupboard has a favourite, and {this} could be yours.
    // At the kitchen table or beside the keyboard, {it} turns a hot drink into a proper break.
    // {it} is for the first coffee of the morning and the last tea at night.
    // Pour your usual into {them} and take five minutes for yourself.
    // Start the day with {them} and something hot.
  | Warm it with a splash of hot water and your drink stays hot for longer.
    // Rinse it soon after tea or coffee, and it stays easier to clean.
  | coffee mug, tea mug, coffee cup, coffee lover gift, drinkware, tea lover gift
  | Take {them} to work and there is no doubt about whose drink is whose.
    // On a cold morning, {it} is as good for warming your hands as for drinking from.
    // Used every single day, {it} may as well be one that makes you smile.
    // Left out on a shelf or a hook, {it} is part of how the kitchen looks.
    // Hand {them} to a visitor and the conversation has already started.
    // Fill {them} with something made just the way you like, and sit down for a minute.
  | Both hands around {this}, and five minutes of quiet.
    // The best part of the morning comes in {this}.
    // Put the kettle on. {it} is ready.
    // Rainy afternoons were made for a good book and {this}.
  | Same coffee, better morning. It must be {this}.
    // You do not need another mug. You need {this}.
    // Fair warning: everyone in the house will want {this}.
    // Your tea will still go cold, but it will look lovely in {this}.

cup: cup/teacup/coffee cup/espresso cup s | tea, coffee, hot chocolate
  | {it} is a reason to sit down with your drink for once.
  | Mix it with the cups you already have, as they need not match.
    // Warm it first, and your drink stays hot for longer.
  | coffee cup, tea cup, drinkware
  | {it} makes a small occasion of an ordinary hot drink.
    // Bring {them} out when someone calls round, or keep it just for you.
    // Between drinks, {it} looks at home on an open shelf.
    // Carried to a sunny step, {it} is ten minutes off.
    // After dinner, {it} keeps people at the table a little longer.
  | A sunny windowsill and {this}, freshly filled.
  | Some drinks are for rushing. The one in {this} is not.

teapot: teapot s | afternoon tea, everyday use, slow breakfasts, rainy Sundays
  | With {them}, tea has time to brew properly and you have time to sit down.
    // Set in the middle of the table, {it} invites everyone to stay a little longer.
    // {it} turns a quick cup of tea into a proper pause.
  | Warm the pot first, then give the leaves a few minutes.
    // Rinse it after each brew, and leave the lid off while it dries.
  | tea pot, teaware, tea lover gift
  | {it} gives loose leaves room to open, as a bag never does.
    // Between brews, {it} is worth leaving out on the shelf.
    // Nobody has to get up for a second cup when {it} is on the table.
  | Leaves in, lid on, and {this} does the rest.
    // Four o'clock, and {this} is on the table.
  | A mug is a drink. {it} is an afternoon.
    // Whatever the problem is, start by filling {this}.

coffee maker: coffee maker/french press/moka pot/coffee machine s | everyday use, slow mornings, weekend brunches, days working from home
  | With {them} in the kitchen, the nearest coffee is a few steps away.
  | Match the grind to the method, and use fresh water.
    // Clean it soon after use, as old coffee spoils new.
  | coffee brewer, home coffee, coffee lover gift
  | On a slow Sunday or a rushed Tuesday, {this} lets you make it just as you like it.
    // Making the first cup with {them} soon becomes the part of the morning you look forward to.
    // With {them} you choose the beans, the strength and the cup.
    // When friends come round, {it} lets you offer something better than instant.
    // The smell from {them} will get the rest of the house out of bed.
  | The morning officially begins with {this}.
  | Skip the queue. You have {this}.

kettle: kettle s | tea, coffee, bedtime drinks
  | First on in the morning and last at night, {it} earns its place in the kitchen.
  | Boil only what you need, and descale it from time to time.
    // Empty it at night, and start the day with fresh water.
  | tea kettle, water kettle, kitchen kettle
  | For tea, coffee and everything else that starts with hot water, {it} is in use all day.
    // {it} is the first thing to go on when someone comes through the door.
    // Out on show all day, {it} is part of how the kitchen looks.
    // On moving day, {it} is the first thing to unpack.
    // Waiting for {them} is a two-minute break that nobody can argue with.
  | Whatever has happened, put {this} on.
  | Most problems look smaller once {this} is on.

travel mug: travel mug s | commuting, travel, road trips, dog walks, match days
  | When there is no time to finish your coffee, {this} lets you take it along.
  | Rinse it with hot water before you fill it.
    // Wash the lid as well as the cup, and leave both to dry apart.
  | reusable cup, commuter mug, travel cup
  | On the platform or in the park, {it} saves you a throwaway cup.
    // Fill {them} at home and you can walk past the café queue.
    // On a cold touchline or an early train, {it} brings your own drink along.
    // With {them}, the drink you take out is made just the way you like it.
    // In an office full of cups, {it} is easy to know as yours.
  | Made at home, finished on the way, in {this}.
  | Late again? Pour it into {this} and run.

coffee: coffee s* | breakfast, home brewing, mid-morning breaks, weekend brunches
  | {it} is a good reason to get up.
  | Keep it sealed, somewhere cool and dark.
    // Use water that is just off the boil.
  | morning coffee, coffee lover gift, home brew coffee
  | However you like to brew it, {this} gives the morning something to start from.
    // Opening {them} is the first pleasure, before the water has even boiled.
    // With {them} in the cupboard, you have something good to offer whoever calls.
    // A cup of {them} is a good way to end a long lunch.
    // Add a mug to {them} and you have a present.
  | The kitchen smells of {this} and the day can begin.
  | First {this}, then the inbox.

tea: tea s* | breakfast, afternoon breaks, quiet evenings, rainy days
  | Put the kettle on: {it} is worth stopping for.
  | Use freshly drawn water, and keep an eye on the steeping time.
    // Keep it sealed, away from light and strong smells.
  | tea lover gift, tea time, cup of tea
  | By the cup or by the pot, {it} puts a few quiet minutes in the day.
    // Keep {them} at work and the afternoon has something to look forward to.
    // Brewed light or strong, {it} is yours to get just right.
    // A pot of {them} gives a conversation time to get going.
    // Add a cup to {them} and you have a present.
  | Put your phone down while {this} brews.
  | It can wait until you have had some of {this}.

bowl: bowl s | everyday meals, serving, snacks, side dishes
  | From breakfast to the last snack of the evening, {it} will rarely see the cupboard.
  | Between meals, leave it out with a little fruit in it.
    // Check the width against one you use often, as photos can mislead.
  | serving bowl, breakfast bowl, snack bowl
  | In your hands on the sofa or in the middle of the table, {it} suits the way people really eat.
    // {it} makes even a five-minute meal look inviting.
    // Even empty on a shelf, {it} is worth looking at.
    // Mix {them} with what you already have, as a table need not match.
    // Passed round with something to nibble, {it} gets a party started.
  | Yoghurt, berries and {this}. Breakfast is served.
    // Something simple for lunch, served in {this}.
  | Somehow, everything tastes better out of {this}.

plate: plate/platter s | everyday meals, serving, long lunches, dinner parties
  | {it} gives even a quick supper a proper setting.
  | Mix it with the plates you already own for a relaxed table.
    // Check the width against your cupboard and your other plates.
  | dinnerware, serving plate, dish
  | {it} makes a meal of anything, whether you cooked for hours or made toast.
    // Set {them} in the middle of the table and let everyone help themselves.
    // Stood on a shelf between meals, {it} is part of the room.
    // A shop-bought cake looks much more your own on {them}.
    // Used every day, {it} is worth choosing because you like it.
  | Whatever is for dinner, it is going on {this}.
  | Leftovers, but on {this}.

drinking glass: drinking glass/tumbler s | water, juice, cold drinks
  | Even tap water feels like a proper drink in {them}.
  | Dry it straight after washing to avoid water marks.
    // Avoid sudden changes from hot to cold.
  | tumbler, drinkware, water glass
  | On the table, the desk or the bedside, {it} is in use from morning to night.
    // With ice and a slice of something, {it} is ready for company.
    // Picked up many times a day, {it} is worth choosing well.
    // Beside a guest bed, {it} is a small sign that they were expected.
    // {it} can join the ones you have, as a table need not match.
  | All that {this} needs is ice and a slice of lemon.
  | Drink more water. {it} makes it tempting.

wine glass: wine glass s | dinner parties, celebrations, quiet evenings, weekend lunches
  | {it} makes an occasion of whatever you have opened.
  | Fill it only a third of the way, to leave room for the aroma.
    // Dry it straight after washing to avoid water marks.
  | stemware, wine lover gift, barware
  | At a full table or on a quiet night in, {it} gives what you pour its due.
    // Set beside a plate, {it} makes a weeknight table look laid.
    // Even sparkling water feels like a celebration in {them}.
    // When there is good news, {it} is the first thing to fetch.
    // {it} can join the ones you have, as a table need not match.
  | Something good, poured into {this}.
  | Do not save {this} for best. Tuesday counts.

jug: jug/pitcher/carafe s | water, juice, lemonade, cut flowers
  | With {them} on the table, nobody has to get up for a refill.
  | Between meals, it doubles as a vase.
    // Check that it fits your fridge door, if that is where it will live.
  | pitcher, water jug, serving jug
  | Filled with water, ice and a little mint, {it} makes a table look looked after.
    // Fill {them} with juice or milk, and the carton can stay in the kitchen.
    // On a shelf between meals, {it} is a good shape to have around.
    // Carried out to the garden, {it} saves several trips to the tap.
    // A few stems look at ease in {them}, with no arranging.
  | Long lunch, full table, {this} going round.
  | Water today, tulips tomorrow: {this}.

cutlery set: cutlery set s | everyday meals, dinner parties, Sunday lunches, celebrations
  | In your hands at every meal, {it} is one of the most used things in the house.
  | Dry each piece after washing to keep it looking its best.
    // Rinse off salt and lemon soon after a meal.
  | flatware, cutlery, knives and forks
  | Laid beside plain plates, {it} makes the whole table look more thought through.
    // Lay {them} out, and the table is half ready.
    // In a new home, {it} is needed from the first night.
    // With {them}, everyone at the table gets a fork that matches.
    // {it} is a change that you will notice three times a day.
  | Table laid with {this}, dinner in five.
  | Still eating with forks that do not match? Meet {this}.

tray: tray/serving tray s | serving, breakfast in bed, drinks, afternoon tea
  | {it} turns three trips from the kitchen into one.
  | Group a few small things on it and clutter becomes a display.
    // Put the heaviest things in the middle.
  | serving tray, decorative tray, drinks tray
  | Carrying tea or holding keys and candles, {it} is useful even when it stays put.
    // Load {them} up and lunch can move to the garden.
    // On a dressing table, {it} gives bottles and small things a boundary.
    // By the front door, {it} gives keys and post a place to land.
    // When the table is needed, {it} clears it in one lift.
  | Coffee, toast and {this}, delivered to bed.
  | Put it on {this} and it counts as styling.

coaster: coaster s | coffee, tea, cold drinks
  | {it} gives your drink a place of its own, off the tabletop.
  | Leave it wherever your cup usually ends up.
    // Wipe up spills before they dry.
  | drink coaster, drinks mat, table coaster
  | Under a hot mug or a cold drink, {it} takes the ring so that the table does not.
    // Put {them} out and guests know where their drink can go.
    // Between drinks, {it} is a small piece of decoration.
    // On a desk, {it} keeps your cup in one place and away from the keyboard.
    // Small enough to post, {it} turns a card into a present.
  | A place for your cup, on {this}.
  | No need to say anything. Just slide {this} across.

salt and pepper mills: salt and pepper mills/salt and pepper grinders/salt and pepper shakers p | everyday meals, dinner parties, Sunday lunches, weekend brunches
  | {it} let everyone season their own plate, just as they like it.
  | Keep them away from the steam of the hob, so that the salt stays dry.
    // Make sure that they are completely dry before you fill them.
  | salt and pepper set, seasoning set, cruet set
  | Beside the cooker or in the middle of the table, {it} are reached for at every meal.
    // Left out between meals, {it} are part of how the table looks.
    // With {them} to hand, the packets can stay in the cupboard.
    // Almost every dish gets its last touch from {them}.
    // Carried out to the garden, {it} make a sandwich feel like lunch.
  | Dinner is served. Could someone pass {this}?
    // The table is not laid until {this} are on it.
  | The most passed-around pair at the table: {this}.

tablecloth: tablecloth s | everyday meals, celebrations, Sunday lunches, meals outside
  | Spread {this} and the everyday table is ready for company.
  | Measure your table and allow for a drop on every side.
    // Deal with spills straight away, in cold water.
  | table cloth, table cover, dining decor
  | Over a table that has seen better days, {it} changes the whole room in a minute.
    // Everyday plates look like the good ones on {them}.
    // Take {them} outside and a garden table is ready for lunch.
    // Brought out for every birthday, {it} becomes part of the tradition.
    // {it} makes a folding table look as though it lives there.
  | Friends are on their way, so out comes {this}.
  | Same table, same pasta, but with {this} it is a dinner party.

cutting board: cutting board/chopping board s | everyday cooking, serving, sharing platters, weekend baking
  | Nearly every meal starts on {them}.
  | Put a damp cloth underneath to keep it steady.
    // Dry it upright after washing, so that air reaches both sides.
  | chopping board, serving board, kitchen board
  | From chopping onions to carrying cheese to the table, {it} rarely gets put away.
    // With {them} under the knife, the worktop is spared.
    // Propped against the wall, {it} is always within reach.
    // Pile bread and cheese on {them} and there is no need for a serving dish.
    // {it} carries the chopped vegetables to the pan in one trip.
  | Bread, tomatoes and {this}. Lunch is under way.
  | Dinner starts here, on {this}.

kitchen knife: kitchen knife s | everyday cooking, meal prep, weeknight dinners, weekend feasts
  | Most of cooking is cutting, and {this} is there for that part.
  | Wash and dry it by hand, and store it away from other cutlery.
    // Always cut on a board, never on a plate.
  | cooking knife, cooks knife, knife
  | For onions, herbs and everything after, {it} is the tool that you pick up first.
    // Use {them} daily and your hand soon knows it by heart.
    // Add a board, and {it} is all the equipment that many meals need.
    // After ten minutes with {them}, a bag of vegetables is nearly soup.
    // If you have been making do for years, {it} is the place to start.
  | Dinner starts with an onion and {this}.
  | Forget the gadgets. Start with {this}.

frying pan: frying pan/skillet s | everyday cooking, quick suppers, weekend breakfasts, pancakes
  | From breakfast to supper, {it} will spend more time on the hob than in the cupboard.
  | Check that it suits your hob before you order.
    // Let it cool before it goes in the sink.
  | skillet, fry pan, cookware
  | For meals that take ten minutes, {it} is often the only pan you need.
    // Start some onions in {them} and dinner is already under way.
    // In a first kitchen, {it} is the pan to buy before any other.
    // On the nights with no plan, {it} turns two eggs into dinner.
    // Yesterday's potatoes get a second chance in {them}.
  | Butter melting in {this}. Good things follow.
  | What is for dinner? Whatever fits in {this}.

cooking pot: cooking pot/saucepan s | soups, stews, sauces, pasta
  | {it} is for the meals that bring people into the kitchen to ask what is cooking.
  | Check that it suits your hob before you order.
    // Let it cool before it goes in the sink.
  | cookware, kitchen pot, stew pot
  | Left to simmer on a Sunday, {it} does most of the work for you.
    // From morning porridge to evening soup, {it} stays near the hob.
    // When dinner all goes into {them}, there is only one thing to wash.
    // Cook once in {them}, and tomorrow's lunch is made too.
    // In a first kitchen, {it} is needed from the first night.
  | Lid on {this}, and an hour to wait.
  | Soup weather calls for {this}.

storage jar: storage jar/jar/canister s | pantry staples, tea, coffee, odds and ends
  | {it} replaces a half-open packet with something you do not mind seeing.
  | Make sure it is completely dry before you fill it.
    // Write the date on a label when you fill it.
  | kitchen canister, pantry jar, kitchen storage
  | For pasta, tea or buttons, {it} keeps things together and easy to find.
    // Stand {them} on an open shelf and storage becomes part of the decoration.
    // Refilled again and again, {it} outlasts any packet.
    // Filled with something you baked, {it} is a present and its wrapping.
    // With {them}, a crowded cupboard has one less bag to spill.
  | One shelf sorted, starting with {this}.
  | Decanting things into {this} counts as tidying.

pepper mill: pepper mill/pepper grinder s | everyday cooking, family meals, dinner parties, weekend breakfasts
  | A turn or two of {them} finishes almost any dish.
  | Grind at the last moment, when the aroma is strongest.
    // Keep it away from the steam of the hob.
  | pepper grinder, table pepper mill, kitchen pepper mill
  | Kept within reach of the plate, {it} puts the seasoning in your hands.
    // With {them}, every dish gets its pepper just ground.
    // Between the hob and the table, {it} rarely stays in one place.
    // Even a boiled egg is better for a turn of {them}.
    // Left out between meals, {it} is part of how the table looks.
  | One last twist of {this} and it is ready.
  | Say when. {it} can keep going.

apron: apron s | cooking, baking, barbecues, gardening, messy projects
  | Tie on {this} and you can cook in the clothes you plan to eat in.
  | Hang it where you can see it, or you will remember it too late.
    // Wash splashes out before they set.
  | kitchen apron, cooking apron, baking gift
  | Between you and the flour, the sauce or the paint, {it} takes what comes.
    // Putting {them} on is the moment when cooking really starts.
    // On its hook, {it} makes a kitchen look used and loved.
    // With {them} on, you can answer the door and still look ready for guests.
    // Add a recipe to {them}, and you have a present for a keen cook.
  | Tie on {this} and see what is in the fridge.
  | You look as if you can cook as soon as {this} goes on.

tea towel: tea towel s | drying up, baking days, everyday use
  | {it} is the hardest-working bit of decoration in a kitchen.
  | Hang it open so that it dries between uses.
    // Wash it before first use, and skip the fabric softener.
  | dish towel, kitchen towel, dish cloth
  | Over your shoulder or on a hook, {it} is always wanted for something.
    // Folded over the oven door, {it} is the quickest change you can make to a kitchen.
    // Wrap {them} around a loaf or a bottle, and the wrapping is part of the present.
    // Laid over a bowl of dough, {it} keeps watch while it rises.
    // {it} folds flat enough to post, so it is an easy thing to give.
  | Washing-up, slightly improved by {this}.
  | You wash, {this} dries.

lunch box: lunch box/bento box s | work, school, picnics, day trips
  | With {them}, last night's dinner becomes today's lunch.
  | Pack it the evening before and the morning is easier.
    // Wash it as soon as you get home, and leave it open to dry.
  | lunchbox, packed lunch box, meal prep box
  | At a desk or on a park bench, {it} means eating what you chose and not what was left.
    // In a shared fridge, {it} is easy to recognise as yours.
    // Fill {them} at home and the lunchtime queue is someone else's problem.
    // On a long train journey, {it} saves you from the trolley.
    // With {them}, a sandwich arrives in the shape that it left.
  | Midday, and {this} has something good inside.
  | Your future self says thanks for packing {this}.

toaster: toaster s | breakfast, quick lunches, late-night snacks, weekend brunches
  | {it} looks after the toast while you see to the coffee.
  | Unplug it and shake out the crumbs now and then.
    // Give it some space, away from curtains and cupboards.
  | bread toaster, kitchen toaster, kitchen appliance
  | For breakfast and for the evenings when toast is dinner, {it} earns its place on the worktop.
    // On the busiest morning, {it} has breakfast ready in minutes.
    // Out on the worktop all day, {it} is part of how the kitchen looks.
    // Yesterday's bread is worth eating again after a minute in {them}.
    // In a first kitchen, {it} is needed from the first morning.
  | Butter ready, waiting on {this}.
  | Toast solves a lot. {it} supplies the toast.

blender: blender s | smoothies, soups, sauces, pancake batter, milkshakes
  | {it} turns what is left in the fruit bowl into breakfast.
  | Put the liquid in first and the rest on top.
    // Let hot soup cool a little before you blend it.
  | smoothie maker, kitchen appliance, liquidiser
  | From a morning smoothie to an evening soup, {it} does the work in moments.
    // Vegetables, stock and a moment in {them} add up to soup.
    // With {them}, you know exactly what went into your drink.
    // A sauce that came out lumpy can be rescued in {them}.
    // On a hot day, {it} turns fruit and milk into something worth sitting down for.
  | Breakfast takes a minute with {this}.
  | Those spotty bananas have a future in {this}.

candle: candle s | quiet evenings, relaxing, long baths, dinners with friends, slow Sundays
  | Light {them}, turn the lamps down, and the room feels different.
    // On the table, by the bath or beside a book, {it} marks the point where the day slows down.
    // {it} brings a soft glow to the table, the bathroom or a quiet corner.
    // End the day by the light of {them}.
  | Trim the wick before each use, and never leave it burning unattended.
    // Stand it on a heatproof surface, away from draughts, and stay in the room while it burns.
  | home candle, decorative candle, candle lover gift
  | Even unlit, {it} makes a shelf or a side table look finished.
    // When the afternoons turn dark, {it} gives you something to look forward to.
    // Watching {them} burn is more restful than any screen.
    // Lit as guests arrive, {it} makes the house look ready for them.
    // Even a weeknight supper feels like an occasion beside {them}.
  | Turn the lamps off, light {this} and let the evening begin.
    // Rain at the window is a good reason to light {this}.
    // The dishes are done, and it is time to light {this}.
  | The quickest way to change a room is a match and {this}.
    // Tidying up is optional. Just light {this} and dim the lamps.
    // Too nice to burn? Light {this} anyway.

candle holder: candle holder/candlestick s | the dining table, the mantelpiece, a sideboard, a shelf
  | {it} gives candlelight a proper place to stand.
  | Check which size of candle it takes, and set it on a steady surface.
    // Never leave a candle burning unattended.
  | candle stand, table candle holder, decorative candle holder
  | Lit or unlit, {it} gives a table or a shelf something to gather around.
    // With a change of candle, {it} has a different look for each season.
    // Put {them} on the table and people stay sitting a little longer.
    // On a dark afternoon, {it} is a reason to leave the big light off.
    // Grouped with others of different heights, {it} makes a centrepiece.
  | Dinner by the light of {this}.
  | Even a takeaway looks romantic next to {this}.

reed diffuser: reed diffuser s | the hallway, the bathroom, the bedroom, the living room, a home office
  | With no flame to watch, {it} scents a room while you get on with the day.
  | Turn the reeds now and then to refresh the scent.
    // Stand it on a mat, out of reach of children and pets.
  | home fragrance, room diffuser, scent diffuser
  | Left on a shelf, {it} is the first thing you notice when you come in.
    // Set {them} up once and there is nothing to switch on or off.
    // In a room where a candle would be forgotten, {it} carries on by itself.
    // Put {them} in the spare room, and it is always ready for a guest.
    // Because it gets used up, {it} is a present that never becomes clutter.
  | Coming home to {this}.
  | Nothing to light and nothing to remember. Just {this}.

wax melts: wax melts p | quiet evenings, relaxing, slow Sundays, nights in
  | Warmed in a burner, {it} scent a room while you get on with the evening.
  | Use a burner meant for wax, and never leave it unattended.
    // Let the burner cool before you move it.
  | scented wax, home fragrance, wax tarts
  | {it} make it easy to try a scent without buying a whole candle.
    // With {them}, you decide how much scent a room gets.
    // Warm {them} before guests arrive and the house feels ready.
    // After cooking, {it} give the kitchen something else to smell of.
    // Tucked in with a card, {it} are a small present that gets used.
  | Warm {this}, put your feet up, and breathe in.
  | Want the house to smell as if you cleaned? Try {this}.

jewellery box: jewellery box/jewelry box s | rings, earrings, necklaces, keepsakes
  | {it} gives rings, chains and earrings one place to come home to.
  | Fasten chains before you put them away, and they tangle less.
    // Keep it somewhere dry, and not in the bathroom.
  | jewelry box, jewellery storage, keepsake box
  | With everything together in {them}, you wear more of what you own.
    // On a dressing table, {it} turns a tangle into something to look at.
    // Along with the jewellery, {it} tends to collect the small things you cannot part with.
    // Getting ready is quicker when everything is in {them}.
    // Put a first piece inside, and {it} is two presents in one.
  | Everything that sparkles, finally together in {this}.
  | The other earring would still be here if you had owned {this}.

trinket dish: trinket dish/ring dish/trinket tray s | rings, jewellery, keys, loose change
  | {it} catches the small things that you take off at the end of the day.
  | Put it where your rings already end up.
    // Wipe it out with a soft cloth now and then.
  | ring dish, jewellery dish, catchall tray
  | By the bed, the sink or the front door, {it} makes odds and ends look arranged.
    // Leave {them} by the sink and your rings have somewhere to wait.
    // Even empty, {it} adds a little detail to a shelf.
    // On a desk, {it} gathers the clips and pins that wander.
    // With a pair of earrings in it, {it} is a present and its wrapping.
  | Rings off and into {this}. Goodnight.
  | Where did you leave your ring? From now on, in {this}.

wreath: wreath s | the front door, the hallway, the mantelpiece, a bare wall
  | {it} says welcome before anyone has opened the door.
  | Hang it at eye level, somewhere sheltered from the weather.
    // Measure your door, and allow some space on either side.
  | door wreath, wall wreath, seasonal decor
  | Hung on a wall or laid on a table, {it} decorates a room with one piece.
    // Put {them} up and the whole entrance looks cared for.
    // One hook is all that {it} asks of a wall or a door.
    // {it} is the first thing that you see when you come home.
    // Above a fireplace, {it} takes the place of a picture.
  | One hook, {this}, and the house is dressed.
  | Your front door has nothing to wear. Try {this}.

vase: vase s | the living room, the dining table, the mantelpiece, a hallway shelf
  | With flowers or without, {it} gives a table something to look at.
    // A full bunch or one branch from a walk looks arranged in {them}.
    // {it} gives a few stems a place to be admired.
  | Cut the stems at an angle, and change the water every other day.
    // Put a mat under it on a polished surface.
  | flower vase, decorative vase, table decor
  | Even a few everyday flowers look like a florist's work in {them}.
    // Stand {them} beside a few books and a bare shelf is finished.
    // With {them} in the house, a surprise bouquet never has to go in the sink.
    // Change what is in {them} and the room follows the seasons.
  | The flowers from the market are going straight into {this}.
    // Three stems and {this}. Nothing more needed.
  | Buy yourself the flowers. {it} is ready for them.
    // No flowers yet? {it} can manage on its own.

figurine: figurine/sculpture/statuette s | a bookshelf, a desk, the mantelpiece, a windowsill
  | {it} gives a shelf a bit of personality.
  | Stand it on a short stack of books to give it height.
    // Dust it with a soft brush, and keep it back from the edge.
  | ornament, statuette, shelf decor
  | Among books and plants, {it} is the piece that visitors pick up and ask about.
    // Move {them} from room to room until it finds its place.
    // {it} has no job except to be looked at, and a home needs a few such things.
    // For someone who collects, {it} shows that you were paying attention.
    // Seen every day, {it} soon feels like one of the household.
  | The shelf has a new resident: {this}.
    // A quiet corner, and {this} keeping watch.
  | Every shelf needs one thing that is just for looking at. Try {this}.

picture frame: picture frame/photo frame s | family photos, postcards, small prints, wedding photos, children's drawings
  | {it} gets a favourite picture off your phone and into the room.
  | Measure your picture before you order.
    // Keep it out of direct sun, so that the picture does not fade.
  | photo frame, photo display, frame
  | Around a holiday snap or a child's drawing, {it} says that this one matters.
    // Put a shared memory in {them} and you have a present nobody else could give.
    // When you want a change, {it} stays and only the picture moves on.
    // A ticket or a postcard looks like art once it is in {them}.
    // On a desk, {it} keeps someone you love in view all day.
  | A good day, kept in {this}.
  | Thousands of photos on your phone, and one of them deserves {this}.

basket: basket s | the living room, the hallway, the bedroom, the bathroom
  | {it} makes tidying up a matter of dropping things in.
  | Put it where the clutter already gathers.
    // Measure the shelf or the corner before you order.
  | storage basket, home storage, decorative basket
  | By the sofa or in the hall, {it} keeps things close without keeping them on show.
    // Full or empty, {it} looks better than the pile it replaces.
    // {it} simply takes on another job as the household changes.
    // With {them}, a whole pile goes upstairs in one trip.
    // Fill {them} with a few good things, and it is a present and its wrapping.
  | The secret of this tidy room is {this}.
  | Guests in five minutes? Everything goes in {this}.

alarm clock: alarm clock s | early starts, workdays, school mornings, early flights
  | With {them} by the bed, your phone can spend the night in another room.
  | Put it out of arm's reach if you are a serial snoozer.
    // Try the alarm once in daylight before you rely on it.
  | bedside clock, table clock, bedroom clock
  | With one job and no notifications, {it} makes for a calmer start and end to the day.
    // One look at {them} tells you the time, and nothing else that might keep you awake.
    // On a bedside table, {it} is as much an ornament as a timekeeper.
    // Set {them} at night, and you can stop thinking about the morning.
    // In the spare room, {it} saves a guest from wondering what time it is.
  | Last thing at night, first thing in the morning: {this}.
    // Set {this}, turn out the light, and leave tomorrow until tomorrow.
  | Wake up to {this} instead of to your inbox.

clock: clock/wall clock s | the living room, the kitchen, the bedroom, a home office, the hallway
  | {it} tells you the time without showing you your messages.
  | Put it where you can see it from the door.
    // Check the size against the spot that you have in mind.
  | decorative clock, home clock, clock decor
  | Looked at many times a day, {it} is as much decoration as timekeeper.
    // With {them} in view, you can leave your phone in another room.
    // On a busy morning, one glance at {them} keeps everyone moving.
    // In the kitchen or the hall, {it} keeps the whole household to the same time.
    // With {them} on show, children have something to learn the time from.
  | Even a slow afternoon looks good on {this}.
    // Keeping the whole house on time: {this}.
  | You may still be late, but {this} will make it look good.
    // Check the time without checking your messages. Get {this}.

ornament: ornament/bauble s | a shelf, the mantelpiece, a windowsill, a display cabinet
  | {it} is the sort of small thing that gets kept for years.
  | Wrap it well whenever you put it away.
    // Dust it with a soft brush.
  | decoration, keepsake, decorative ornament
  | Among the pieces you already have, {it} adds one more with a story.
    // Given to mark a year or a place, {it} is a reminder every time you pass.
    // It takes only a little space for {them} to change a corner.
    // For someone who collects, {it} shows that you were paying attention.
    // Set among plainer things, {it} is the one that gets noticed.
  | Finding just the right spot for {this}.
  | Traditions have to start somewhere. Try {this}.

art print: art print/poster s | the living room, the hallway, a home office, the bedroom, a gallery wall
  | {it} gives a bare wall something to say.
  | Hang it with its centre at eye level, out of direct sun.
    // Check the measurements before you buy a frame.
  | wall art, wall print, art print gift
  | On its own or among other pictures, {it} makes a room look lived in and chosen.
    // In a rented room, {it} is a big change that leaves with you.
    // Lean {them} on a shelf if you would rather not put up a hook.
    // Pick out one colour from {them} for a cushion, and the room hangs together.
    // Above a desk, {it} gives you somewhere to look between emails.
  | That empty spot above the sofa, solved by {this}.
    // Up on the wall at last: {this}.
  | One nail and {this}. Room changed.

painting: painting s | the living room, the bedroom, the hallway, the dining room, a study
  | {it} gives a room somewhere for the eye to rest.
  | Hang it at eye level, away from radiators and direct sun.
    // Use a fixing that suits both the weight and the wall.
  | wall art, artwork, art lover gift
  | Seen every day in different light, {it} keeps giving you something to notice.
    // Start with {them} and let the room's colours follow.
    // Visitors will stop in front of {them}, and so will you.
    // In a plain room, {it} is all the decoration you need.
    // Move house, and {it} is what makes the new place feel like yours.
  | The wall was waiting for {this}.
  | Buy the art that you keep coming back to. Such as {this}.

wall hanging: wall hanging/tapestry s | the bedroom, the living room, the hallway, a reading corner, a home office
  | {it} gives a bare wall some warmth and interest.
  | Hang it out of direct sun, and check the drop before you order.
    // Shake it out gently now and then to keep the dust off.
  | wall decor, wall art, hanging decor
  | Above a bed or a sofa, {it} gives the room a centre.
    // Among framed pictures, {it} brings a change of texture.
    // In a rented room, {it} is a big change that leaves with you.
    // {it} fills a space that would take several pictures.
    // Take one colour from {them} for a cushion, and the room hangs together.
  | The wall above the bed, finished with {this}.
  | One hook and {this}. Room changed.

mirror: mirror s | the hallway, the bedroom, the living room, a dressing area
  | {it} passes light around a room and gives you a last look before you leave.
  | Place it opposite a window to make the most of the daylight.
    // Use a fixing that suits both the weight and the wall.
  | decorative mirror, home mirror, hallway mirror
  | In a narrow hall or a small room, {it} gives a feeling of more space.
    // Put {them} behind a lamp and you get the light twice.
    // Useful every morning, {it} is decoration for the rest of the day.
    // Above a shelf or a fireplace, {it} doubles whatever you put in front of it.
    // {it} suits a wall where no picture seems quite right.
  | Afternoon light, doubled by {this}.
  | The nearest thing to another window is {this}.

cushion: cushion/throw pillow/pillow/cushion cover s | the sofa, the bed, a reading chair, a window seat, the guest room
  | {it} is a quick way to freshen up a sofa or a bed.
    // {it} makes a sofa, a chair or a bed look more inviting.
  | Mix it with cushions of other sizes for a relaxed look.
    // Plump it and turn it now and then, so that it wears evenly.
  | throw pillow, scatter cushion, decorative pillow
  | Add {them} and the sofa you have had for years looks different.
    // {it} lets you try a colour without committing a wall to it.
    // Move {them} from the sofa to the bed whenever you want a change.
    // Behind your back or just for show, {it} earns its corner.
  | Claim the best corner of the sofa, and bring {this}.
    // The corner seat, improved by {this}.
  | Too many cushions? There is always room for {this}.

blanket: blanket/throw/quilt s | cold evenings, film nights, afternoon naps, slow Sundays
  | Keep {this} within reach of the sofa and see who gets to it first.
  | Fold it over an armrest when it is not in use.
    // Shake it out and air it between washes.
  | throw blanket, sofa throw, bed throw
  | Draped over a chair or pulled up to your chin, {it} makes a room feel more welcoming.
    // Take {them} outside and a summer evening lasts another hour.
    // Across the end of a bed, {it} adds a layer and finishes the room.
    // For an afternoon nap, {it} is the only equipment needed.
    // Keep {them} in the spare room for the guest who feels the cold.
  | Rain outside is good news when you have {this}.
  | Before you touch the heating, try {this}.

rug: rug s | the living room, the bedroom, the hallway, a home office, a reading corner
  | {it} pulls the furniture together and makes a room feel finished.
  | Mark out the size on the floor with tape before you order.
    // Turn it round now and then, so that it wears evenly.
  | area rug, floor rug, carpet
  | Under a table or beside a bed, {it} marks out a space and softens a bare floor.
    // In a rented home, {it} is a new floor that you can take with you.
    // Choose {them} first and the rest of the room's colours follow.
    // On a cold morning, {it} is a kinder first step than the floor.
    // In an open room, {it} shows where the sitting area begins.
  | Everything in the room makes sense around {this}.
  | The room was not missing furniture. It was missing {this}.

towel: towel/bath towel s | everyday use, travel, weekend guests, trips to the pool
  | {it} is the first thing you reach for after a shower, and part of the room the rest of the day.
  | Hang it spread out so that it dries between uses.
    // Wash it before first use, and go easy on the fabric softener.
  | bath towel, bathroom towel, guest towel
  | On the rail or folded for a guest, {it} is an easy way to freshen up the bathroom.
    // Leave {them} folded on the spare bed and a guest feels expected.
    // Used every day, {it} is a good reason to retire the oldest one in the cupboard.
    // In a first home, {it} is needed from the first morning.
    // With {them} as the spare, wash day can wait.
  | Hot shower, then {this}.
  | The quickest bathroom makeover is {this}.

bedding set: bedding set/duvet cover s | the bedroom, the guest room, a child's room, a student room
  | The bed is the biggest thing in the room, so {it} changes the whole look.
  | Check the measurements of your duvet and pillows first.
    // Wash it inside out before the first night.
  | bed set, bedroom bedding, bedroom decor
  | Seen every morning and every night, {it} is a change that you really notice.
    // With {them} on, making the bed is all the decorating that the room needs.
    // Keep {them} as a second set and wash day no longer has a deadline.
    // The first night in {them} is something to look forward to all day.
    // In a rented room, {it} is one big thing that you get to choose.
  | An early night is hard to resist with {this}.
  | Getting up just got harder. Blame {this}.

sofa: sofa/couch s | everyday lounging, family life, film nights, Sunday naps
  | {it} is the seat that the rest of the living room arranges itself around.
    // From the first coffee to the last episode, {it} is where most of home life happens.
    // {it} is where the household will end up at the end of the day.
  | Add a throw and a few cushions, and put a lamp at one end.
    // Leave a little space behind it, and the room will feel larger.
  | couch, settee, living room sofa
  | As the biggest thing in the room, {it} sets the style for everything else.
    // With a change of cushions, {it} takes on a different look each season.
    // When friends come round, they will head straight for {them}.
  | Shoes off, feet up, room for everyone on {this}.
    // Sunday afternoon, as seen from {this}.
  | Going out is overrated once you have {this}.

armchair: armchair/accent chair/lounge chair s | the living room, the bedroom, a reading corner, a study
  | {it} turns an empty corner into the seat that everyone wants.
  | Give it a lamp and somewhere to put a cup.
    // Check the seat height and depth against a chair that you like sitting in.
  | accent chair, lounge chair, reading chair
  | Pulled up to a window or set beside the sofa, {it} gives you a seat of your own.
    // {it} need not match the sofa, and often looks better if it does not.
    // In a bedroom, {it} gives you somewhere to sit that is not the bed.
    // Turned to face the sofa, {it} makes a room easier to talk in.
    // {it} is where you will take the first coffee of the day.
  | A book, a lamp and {this}. Do not disturb.
  | Every home has a best seat. Here it is {this}.

chair: chair s | the living room, the bedroom, a home office, a spare corner
  | {it} adds a seat, and some character, to whichever room needs one.
  | Check the seat height against whatever it will stand beside.
    // Pads under the feet are kind to a hard floor.
  | accent chair, occasional chair, side chair
  | On its own or beside others, {it} changes the look of a room as well as the seating.
    // You will be glad of {them} when one more person turns up.
    // Chairs need not match, so {it} can join the ones you already have.
    // Near a window, {it} gives you somewhere to take your coffee.
    // In a hall or a bedroom, {it} is somewhere to sit and put your shoes on.
  | That empty corner has found its purpose in {this}.
    // A patch of sun, and {this} right in it.
  | Pull up {this} and stay a while.
    // Officially, {this} is for sitting on. Unofficially, for yesterday's clothes.

stool: stool s | the kitchen, the bedroom, a workspace, a spare corner
  | A seat one minute and a side table the next, {it} is always being borrowed.
  | Check the height against the surface it will sit beside.
    // Pads under the feet are kind to a hard floor.
  | kitchen stool, small seat, occasional stool
  | Tucked away until it is wanted, {it} adds a seat without taking over the room.
    // Pull {them} up to the worktop and the cook has company.
    // {it} fits where a chair would crowd the room.
    // In the hall, {it} is somewhere to perch while you do up your shoes.
    // {it} can be carried to whichever room is short of a seat.
  | One more for dinner? Fetch {this}.
  | Seat, plant stand, bedside table: {this} does not mind which.

table: table s | everyday use, family meals, homework, evenings with friends
  | Put {them} in a room and people have somewhere to gather.
  | Leave enough space around it to pull out the chairs.
    // Use mats under anything hot or wet.
  | home table, table furniture
  | Laid for a meal or covered in projects, {it} soon becomes the busiest surface in the house.
    // With a lamp or a jug of flowers on top, {it} looks settled from the first day.
    // Breakfast, homework and the post will all find their way to {them}.
    // Between meals, {it} is a desk, a workshop and a place to fold the washing.
    // Chairs need not match {them}, so the ones you have can stay.
  | Everyone home, everyone around {this}.
  | The good conversations will happen at {this}.

coffee table: coffee table s | the living room, a snug, a small flat
  | {it} gives the sofa something to face and your cup somewhere to land.
  | It works best at about the height of your sofa's seat.
    // Leave enough room to walk between it and the sofa.
  | living room table, low table, sofa table
  | With a few books and a candle on top, {it} becomes the centre of the living room.
    // On a film night, {it} keeps the snacks within everyone's reach.
    // A group of seats becomes a place to talk once {it} is in the middle.
    // On a wet Sunday, {it} is where the board game goes.
    // With {them}, supper on the sofa no longer means a plate on your knees.
  | Sunday morning spreads itself out across {this}.
  | Somewhere for the snacks at last: {this}.

side table: side table/bedside table/nightstand s | the living room, the bedroom, a reading corner, the hallway
  | {it} keeps a lamp, a book and a drink within arm's reach.
  | Aim for about the height of the armrest or mattress beside it.
    // A coaster will keep the top looking its best.
  | end table, bedside table, accent table
  | {it} goes wherever a surface is missing.
    // With a lamp on top, {it} turns a dark corner into a useful one.
    // Beside a guest bed, {it} gives visitors somewhere for their things.
    // With a plant on top, {it} fills the corner that nothing else would.
    // {it} is easy to try in another room whenever you want a change.
  | Tea within reach, thanks to {this}.
  | Stop putting your cup on the floor. Get {this}.

desk: desk s | working from home, studying, homework, creative projects
  | {it} gives work a place of its own, so that you can walk away from it.
  | Set it side-on to a window to keep glare off your screen.
    // Check that your chair fits underneath.
  | writing desk, home office desk, study desk
  | With a lamp and a chair, {it} turns a spare corner into an office.
    // You can leave things out on {them} and pick up where you stopped.
    // Sitting down at {them} each morning tells your head that work has begun.
    // With {them} in the house, dinner no longer means moving the laptop.
    // In a bedroom, {it} can be a dressing table too.
  | A new project deserves a clear space, like {this}.
  | The kitchen table would like its job back. Get {this}.

bookcase: bookcase/bookshelf s | the living room, a study, the bedroom, a home office, the hallway
  | {it} gets the books off the floor and back where you can see them.
  | Put the heaviest books at the bottom, and fix it to the wall.
    // Measure your tallest books against the shelves.
  | bookshelf, shelving unit, book storage
  | With photos and plants among the spines, {it} tells visitors who lives here.
    // By going upwards, {it} finds storage in very little floor.
    // With a few baskets, {it} hides as much as it shows.
    // With {them}, you can find the book that you promised to lend.
    // Behind you on a video call, {it} is all the background you need.
  | By colour or by author? {it} is ready either way.
  | You do not have too many books. You just need {this}.

chest of drawers: chest of drawers/dresser s | the bedroom, the hallway, a guest room, a child's room
  | {it} hides the clutter and gives you a surface for the things you like.
  | Allow room for the drawers to open, and fix it to the wall.
    // Keep the heaviest things in the bottom drawer.
  | dresser, drawer unit, bedroom storage
  | With everything folded away inside, {it} makes the rest of the room feel calmer.
    // With a mirror above it, {it} doubles as a dressing table.
    // Sort {them} with one job to each drawer, and mornings go faster.
    // In a hall, {it} takes in the gloves, the post and the spare keys.
    // {it} can move from room to room as the household changes.
  | A place for everything, most of it in {this}.
  | The chair can stop holding your clothes now that there is {this}.

lamp: lamp/table lamp/desk lamp s | the living room, the bedroom, a reading corner, the hallway
  | {it} puts light where you need it and lets the ceiling light have the evening off.
  | A warm bulb makes for a softer evening.
    // Check where the nearest socket is before you choose its spot.
  | accent lamp, home lamp, room lighting
  | Switched on at dusk, {it} makes a room feel more welcoming.
    // Put {them} in the darkest corner and the whole room feels larger.
    // With {them} beside you, there is no getting up to turn out the light.
    // By day {it} is an ornament, and by night it is the centre of the room.
    // Leave {them} on, and you come home to a lit window.
  | Turn off the big light and switch on {this}.
  | Evenings look better by the light of {this}.

floor lamp: floor lamp s | the living room, the bedroom, a reading corner, a home office
  | {it} lights a corner without taking up a table.
  | Stand it just behind your shoulder for reading.
    // Run the lead along a wall, where nobody will trip.
  | standing lamp, standard lamp, living room lamp
  | Moved wherever it is needed, {it} adds height as well as light.
    // With no wiring to do, {it} puts light where the ceiling cannot.
    // Beside an armchair, {it} turns a seat into a reading spot.
    // In a rented home, {it} is lighting that leaves with you.
    // On a dark afternoon, {it} makes the sofa the best place in the house.
  | Your reading corner is only missing {this}.
  | That gloomy corner just needs {this}.

pendant light: pendant light/ceiling light/chandelier s | the dining room, the kitchen, the hallway, the bedroom, the living room
  | On or off, {it} gives a room a centre.
  | Check the drop against your ceiling height.
    // Have it fitted by someone who is qualified.
  | ceiling light, hanging lamp, pendant lamp
  | Hung low over a table or high in a hall, {it} is the first thing that people look up at.
    // Up out of the way, {it} changes a room without using any of the floor.
    // Swap a tired fitting for {them} and the whole ceiling looks newer.
    // {it} leaves every table and shelf free for other things.
    // Seen through the window at dusk, {it} is the first sign of home.
  | Dinner under {this}.
  | Still living with a bare bulb? Look up and picture {this}.

lantern: lantern s | quiet evenings, dinners with friends, dark afternoons, parties
  | {it} brings a small glow to wherever the evening has moved.
  | Stand it on a level surface, clear of curtains.
    // Check what it takes to light it before you order.
  | decorative lantern, lantern light, home lantern
  | On a step, a shelf or a table, {it} makes people want to stay a little longer.
    // Unlit, {it} is still a good shape to have on a shelf.
    // {it} is for the evenings when the main light is too much.
    // In the middle of a table, {it} gives everyone something to gather round.
    // {it} can follow the evening from one room to the next.
  | Dusk, and {this} comes into its own.
  | Stay out a bit longer. Bring {this}.

plant: plant/houseplant/potted plant s | the living room, a home office, the bedroom, a bright corner
  | {it} softens the hard edges of a room as only greenery can.
  | Find out how much light it likes before you choose its spot.
    // Check the soil with a finger before you water.
  | potted plant, plant decor, plant gift
  | Among books, screens and furniture, {it} is the thing that makes a room feel alive.
    // A bare corner looks finished once {it} has moved in.
    // Put {them} where you work and your eyes have somewhere to rest.
    // On its own or among others, {it} brings a little of the garden closer.
    // Looking after {them} is a quiet pleasure, and each new leaf is an event.
  | The newest member of the household: {this}.
    // A little more green around here, thanks to {this}.
  | The room was fine. Then {this} moved in and it was better.

succulent: succulent/cactus s | a windowsill, a desk, a bright shelf, a student room
  | {it} brings a bit of greenery to the smallest space.
  | Give it plenty of light, and go easy on the water.
    // Let the soil dry out between waterings.
  | small plant, desk plant, indoor plant
  | Asking for little more than light, {it} suits busy and forgetful people.
    // Slow to change, {it} keeps its shape for a long time.
    // Group {them} with a few others and a windowsill becomes a small garden.
    // Go away for a week, and {it} will hardly notice.
    // As a thank-you, {it} lasts far longer than flowers.
  | That sunny sill has a vacancy for {this}.
  | Not good with plants? Start with {this}.

plant pot: plant pot/planter/flower pot s | houseplants, herbs, cuttings, spring bulbs
  | {it} makes a plant look as if it has moved in for good.
  | Choose a size a little wider than the pot your plant is in now.
    // Check whether it drains before you plant straight into it.
  | planter, flower pot, plant pot gift
  | On a sill or a shelf, {it} makes greenery part of the decor.
    // {it} will outlast several plants, and be ready for the next.
    // An old plant looks new again in {them}.
    // Grouped with others of different heights, {it} starts an indoor garden.
    // Put a cutting in {them}, and you have a present that grows.
  | Moving day for one lucky plant, into {this}.
  | Your plant has outgrown its nursery pot. Offer it {this}.

bouquet: bouquet s | birthdays, anniversaries, thank-yous, celebrations
  | {it} says it for you when the words are hard to find.
  | Keep it out of direct sun and away from radiators.
    // Choose a vase about half as tall as the stems.
  | flowers, flower bouquet, flower arrangement
  | On the kitchen table or in someone's arms, {it} changes the mood of the day.
    // Put {them} by the door and it greets everyone who comes in.
    // Send {them} when you cannot be there yourself.
    // There does not have to be an occasion for {them}.
    // On a desk or a bedside table, {it} is the first thing that anyone notices.
  | No occasion, just {this}.
  | Someone you know would love {this} today.

watering can: watering can s | houseplants, seedlings, herbs, window boxes
  | Left in plain sight, {it} reminds you that the plants are thirsty.
  | Water the soil, not the leaves.
    // Empty it before a frost.
  | plant care, garden tool, gardening gift
  | For the weekly round of pots, {it} makes a chore into a small ritual.
    // With {them}, the water goes into the pot and not across the sill.
    // Left among the plants, {it} looks as if it belongs there.
    // With {them} filled and ready, a drooping plant is a ten-second job.
    // Add a packet of seeds to {them}, and you have a present.
  | Sunday morning rounds with {this}.
  | Your plants have been hinting about {this}.

placemat: placemat s | everyday meals, dinner parties, Sunday lunches, meals outside
  | {it} gives a plate its own place at the table.
    // Everyday plates look like the good ones on {them}.
  | Repeat one colour elsewhere on the table, in a flower or a candle.
    // Check the size against your largest plate.
  | table mat, place mat, dining mat
  | Laying {them} takes a moment, and shows that you were expecting company.
    // {it} catches the crumbs, so that clearing up is quicker.
    // Even lunch for one feels like a proper meal on {them}.
    // Between meals, {it} can sit under a vase or a fruit bowl.
  | The table is nearly ready. It only needs {this}.
  | Same pasta as usual, but with {this} it is a dinner party.

cake stand: cake stand s | birthdays, afternoon tea, weddings, parties
  | {it} lifts a cake to where everyone can admire it.
    // Whether you baked or bought it, a cake looks like an occasion on {them}.
  | Check the width against your usual cake tin.
    // Carry it with both hands once it is loaded.
  | cake plate, dessert stand, cake display
  | Between birthdays, {it} can hold the fruit.
    // On a crowded table, {it} adds height and leaves room underneath.
    // Brought out every year, {it} will be in all the birthday photographs.
    // A few biscuits on {them} are enough to call it afternoon tea.
  | The candles are lit, and {this} is on its way in.
  | Get {this}, and we will expect cake.

air fryer: air fryer s | weeknight dinners, quick lunches, snacks, side dishes
  | {it} is for the meals that do not seem worth heating the oven for.
    // On the nights when time is short, {it} helps to get dinner on the table.
  | Leave some space around the food, and turn it halfway through.
    // Give it room on the worktop, away from the wall.
  | airfryer, kitchen appliance, countertop cooker
  | Chips, vegetables and yesterday's pizza can all go into {them}.
    // When the oven is full of Sunday lunch, {it} takes the potatoes.
    // In a small kitchen, {it} can take on a good share of the cooking.
    // Once you know {them}, you will think of more and more to make.
  | Tonight's dinner is down to {this}.
  | What is for dinner? Ask {this}.

stand mixer: stand mixer s | baking, cakes, batters, icing
  | {it} does the beating while you weigh out the next thing.
    // With {them} on the worktop, a cake is a smaller undertaking.
  | Start on a low speed, so that the flour stays in the bowl.
    // Check which attachments come with it before you order.
  | food mixer, cake mixer, kitchen mixer
  | Egg whites and cream no longer cost you an arm with {them}.
    // Birthdays come round every year, and {it} will be needed for each.
    // For a big batch, {it} keeps going long after you would have stopped.
    // With {them}, a wet afternoon can end in something from the oven.
  | The oven is warming up, and {this} is already at work.
  | Your whisking arm would like you to have {this}.

doormat: doormat/door mat s | the front door, the back door, the hallway, the porch
  | {it} gives shoes somewhere to stop before they come in.
    // {it} is the first thing that visitors see of your home.
  | Check that the door clears it.
    // Shake it out every week or so, and let it dry after rain.
  | door mat, entrance mat, welcome mat
  | Whatever {it} catches does not end up in the hall.
    // In a new home, {it} is useful from the first day.
    // In a row of identical doors, {it} shows which is yours.
    // After a muddy walk, you will be glad of {them}.
  | Coming home starts with {this}.
  | Make a good first impression without being in. Get {this}.

fridge magnet: fridge magnet s | shopping lists, photos, postcards, children's drawings
  | {it} keeps the shopping list where everyone can see it.
    // {it} gives the fridge door a little personality.
  | Keep magnets away from small children.
    // Check that your fridge door takes magnets, as some do not.
  | kitchen magnet, refrigerator magnet, decorative magnet
  | Put a photograph under {them} and you will see it every day.
    // Small enough to post, {it} turns a card into a present.
    // At work, {it} brightens a locker or a filing cabinet.
    // You will pass {them} every time you go for the milk.
  | The fridge door has a new resident: {this}.
  | Your fridge is looking bare. Give it {this}.

curtains: curtains p | the living room, the bedroom, the dining room, a guest room
  | {it} frame the window by day and close the room at night.
    // Covering so much of a wall, {it} change a room as much as paint would.
  | Measure the pole and the drop, not just the window.
    // Check that the heading suits your pole or track.
  | drapes, window curtains, window dressing
  | Draw {them} at dusk and the room feels closer and calmer.
    // Hang {them} high and wide, and the window looks larger.
    // In a new home, {it} are what makes a room look moved into.
    // Pick up a colour from {them} in a cushion, and the room hangs together.
  | Draw {this} and let the evening begin.
  | The neighbours have seen enough. Get {this}.

bed: bed/bed frame s | the main bedroom, the guest room, a first flat
  | {it} is the piece that a bedroom starts with.
    // The rest of the bedroom will arrange itself around {this}.
  | Check the mattress size that it takes.
    // Leave room to walk round it, and to open the wardrobe.
  | bedstead, bed frame, bedroom furniture
  | Every day will start and end in {them}.
    // Change the bedding, and {it} takes on a different look.
    // With {them} in the spare room, you can say yes to visitors.
    // On a Sunday morning, {it} is the best seat in the house.
  | The best part of the day ends in {this}.
  | Five more minutes, says everyone who owns {this}.

sideboard: sideboard s | the dining room, the living room, the hallway
  | {it} hides what you use and shows off what you like.
    // {it} gives a home to the things that have been living in piles.
  | Check where the sockets are before you choose its wall.
    // Fix heavy furniture to the wall, especially if there are children about.
  | credenza, buffet cabinet, storage cabinet
  | With a lamp at one end and a picture above, {it} finishes a whole wall.
    // When people come to dinner, {it} takes the dishes that the table cannot.
    // With the clutter put away in {them}, the whole room feels calmer.
    // As the household changes, {it} can move to another room and another job.
  | There is a place for everything now, thanks to {this}.
  | You do not have too much stuff. You just need {this}.

lampshade: lampshade/lamp shade s | the living room, the bedroom, the hallway, a reading corner
  | {it} changes both the look of a lamp and its light.
    // With {them}, a lamp that you already own looks like a different one.
  | Check the fitting and the size against your lamp.
    // Keep to the bulb strength that it is meant for.
  | light shade, lamp shade, replacement shade
  | Lit or unlit, {it} sets the character of a corner.
    // Swapping a tired shade for {them} takes a couple of minutes.
    // In a rented home, {it} is a change that leaves with you.
    // A bare bulb becomes a proper light with {them}.
  | The old lamp has a new look, thanks to {this}.
  | Your lamp needs a new hat. Try {this}.

string lights: string lights/fairy lights p | parties, dark evenings, weddings, nights in
  | {it} make a shelf, a wall or a window look festive.
    // Switch on {this}, and the big light can stay off.
  | Measure the run, and allow extra for the loops.
    // Check whether they are meant for outdoors before you hang them there.
  | fairy lights, decorative lights, party lights
  | {it} need not come down when the party is over.
    // Along a headboard, {it} make a bedroom feel like a hideaway.
    // Heaped in a jar, {it} are a lamp.
    // On a winter afternoon, {it} give you a reason to welcome the dark.
  | Hang up {this} and the party has started.
  | You will put up {this} for one evening and leave them there all year.
`;
