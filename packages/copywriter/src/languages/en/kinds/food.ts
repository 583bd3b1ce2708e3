export const food = `
cake: cake/cheesecake s | birthdays, celebrations, afternoon tea, family gatherings
  | Put {this} on the table and it becomes an occasion.
  | Wipe the knife between cuts for neat slices.
    // Keep it covered once it is cut.
  | celebration cake, party cake, birthday cake
  | With candles or just with coffee, {it} gives people a reason to gather.
    // Arrive with {them} and you are the most welcome guest.
    // With {them} taken care of, you can get on with the rest of the party.
    // Take {them} to work, and the whole office finds a reason to walk past.
    // Whatever is left of {them} is tomorrow's treat.
  | Fetch the plates. {it} has arrived.
  | There does not have to be a birthday to have {this}.

cupcake: cupcake s | parties, birthdays, coffee breaks, small celebrations
  | {it} is a whole cake that you do not have to share.
  | Give it a plate, and five minutes of your full attention.
    // Carry it level, and keep it somewhere cool.
  | fairy cake, bakery, party cake
  | With nothing to slice, {it} is easy to hand out and easy to say yes to.
    // With one candle on top, {it} is a birthday.
    // Left on a colleague's desk, {it} says thank you very clearly.
    // Beside a cup of tea, {it} makes a proper break of it.
    // {it} is just enough, with nothing left over to tempt you.
  | A small celebration, in the form of {this}.
  | You got through the morning. Have {this}.

pie: pie/tart s | Sunday lunch, family gatherings, dinner with friends, celebrations
  | Bring {this} to the table and everyone finds room for a slice.
  | Use a sharp knife, and wipe it between slices.
    // Keep it covered and cool once it is cut.
  | bakery pie, pie to share
  | For a full table or just for two, {it} is the part of the meal people remember.
    // Order {them}, and one course is already taken care of.
    // Take {them} to a friend's and you will be asked again.
    // Save a slice of {them}, and tomorrow is off to a good start.
    // Unexpected guests are good news when you have {them} in the kitchen.
  | Get the forks ready for {this}.
    // Who wants the first slice of {this}?
  | Just a small slice of {this}. And perhaps one more.

doughnut: doughnut/donut s | coffee breaks, parties, weekend mornings, small celebrations
  | {it} is what your coffee has been waiting for.
  | It is best eaten on the day, with a napkin nearby.
    // Keep it in its bag or box, somewhere cool, until you are ready.
  | donut, sweet treat, bakery treat
  | Eaten with your fingers and without apology, {it} improves an ordinary morning.
    // {it} needs no plate and no fork, only a free hand.
    // Bring {them} back for someone and watch their day improve.
    // Left on a colleague's desk, {it} says thank you very clearly.
    // Add a candle, and {it} will do for a birthday.
  | Elevenses, in the form of {this}.
    // A coffee break is better with {this}.
  | Today's plan has room for {this}.
    // We only went out for coffee. {it} had other ideas.

cookies: cookies/biscuits p | tea breaks, sharing, picnics, packed lunches
  | {it} make it worth putting the kettle on.
  | Keep them in an airtight tin, if they last that long.
    // Try them with something hot to drink.
  | biscuits, bakery, cookie gift
  | On a plate for guests or straight from the packet, {it} disappear quickly.
    // Take {them} to work and see how many friends you have.
    // With {them} in the tin, there is always something to offer.
    // Tied with a ribbon, {it} are a thank-you that needs no card.
    // Crumbled over ice cream, {it} are dessert.
  | Tea poured, {this} within reach.
  | We dare you to stop at one of {this}.

chocolate: chocolate s* | sharing, birthdays, thank-yous, film nights
  | A little of {them} rounds off the day.
  | Keep it somewhere cool, and eat it at room temperature.
    // Store it away from strong smells.
  | chocolate gift, chocolate lover, confectionery
  | Shared after dinner or kept in a private drawer, {it} is always welcome.
    // When you do not know what to bring, {it} is the answer.
    // Eaten slowly, {it} makes five minutes feel like a proper break.
    // With a cup of coffee, {it} takes the place of dessert.
    // With a card tucked in beside it, {it} is a present.
  | One piece of {this}. Perhaps two.
  | In case of a long day, open {this}.

sweets: sweets p | sharing, parties, film nights, long journeys
  | Open {this} and see how quickly you have company.
  | Keep them somewhere cool and dry.
    // Close the pack well, if there are any left.
  | candy, confectionery, sweet gift
  | Tipped into a bowl or kept in a drawer, {it} are a small treat that is easy to share.
    // Add {them} to a present, or let them be the present.
    // Passed round the car, {it} make the last hour go faster.
    // Left on your desk, {it} will bring you a lot of visitors.
    // Shared out into party bags, {it} send everyone home happy.
  | Choose the film, and we will open {this}.
  | We meant to share {this}. We really did.

bread: bread s* | breakfast, lunch, picnics, simple suppers
  | With {them} in the house, you are never far from a meal.
  | Keep it out of the fridge, and toast whatever is left.
    // Slice what you will not eat soon, and freeze it.
  | loaf, bakery, baked goods
  | With butter, with cheese or beside a bowl of soup, {it} makes a meal of very little.
    // Put {them} in the middle of the table and let people help themselves.
    // The last of {them} is tomorrow's toast.
    // Take {them} to a friend's, and lunch is half made.
    // When the plates are nearly empty, {it} takes care of the sauce.
  | Get the butter out for {this}.
  | Who gets the end piece of {this}?

honey: honey s* | breakfast, baking, hot drinks, dressings
  | A spoonful of {them} improves most breakfasts.
  | If it sets, stand the jar in warm water.
    // Honey is not suitable for babies under a year old.
  | jar of honey, honey gift, honey lover
  | Stirred into a drink or drizzled over cheese, {it} is useful well beyond breakfast.
    // Whisk {them} into a dressing, or brush it over roasting carrots.
    // Taken to a friend's house, {it} lasts longer than flowers.
    // A little of {them} turns plain yoghurt into pudding.
    // Beside the cheese, {it} is the thing that guests ask about.
  | Warm toast and a slow drizzle of {this}.
  | Toast is just a way of getting to {this}.

jam: jam/marmalade s* | toast, scones, porridge, baking
  | {it} is the best reason to put on another slice of toast.
  | Use a clean spoon, and keep it in the fridge once opened.
    // Keep it somewhere cool and dark until it is opened.
  | preserve, fruit spread, jam jar
  | On bread, in a cake or stirred into yoghurt, {it} adds something sweet in a spoonful.
    // With {them} in the cupboard, plain bread is never dull.
    // Add a loaf to {them} and you have a present for any host.
    // Spread between two sponges, {it} is what makes it a cake.
    // A spoonful of {them} turns rice pudding into a treat.
  | A slow breakfast needs toast, tea and {this}.
  | Spread {this} right to the edges.

olive oil: olive oil s* | salads, cooking, pasta, roast vegetables
  | A drizzle of {them} finishes the simplest dish.
  | Keep it away from heat and light.
    // Close the bottle well after each use.
  | cooking oil, salad oil, olive oil gift
  | Kept beside the cooker, {it} goes into almost everything.
    // With a little vinegar and salt, {it} is a dressing.
    // Put {them} on the table with some bread and the meal has begun.
    // Sliced tomatoes need only some salt and a little of {them}.
    // Taken to a friend's house, {it} lasts longer than flowers.
  | Bread, tomatoes and {this}. Nothing else.
  | The recipe says a drizzle of {this}. We say a bit more.

sauce: sauce s | weeknight dinners, barbecues, quick lunches, picnics
  | {it} is the quick way to wake up a plain meal.
  | Start with a little, taste, then add more.
    // Check the label for how to keep it once it is open.
  | condiment, table sauce, cooking sauce
  | On the side or stirred through, {it} saves dinner on the nights with no plan.
    // Keep {them} to hand and yesterday's leftovers have a second chance.
    // Put {them} on the table and let everyone decide how much.
    // A spoonful of {them} gives a sandwich something to say.
    // With {them} in the cupboard, dinner is never entirely plain.
  | Could someone pass {this}, please?
  | Dinner is fine. With {this}, it is good.

spices: spices p | everyday cooking, marinades, soups, roasts
  | A pinch of {them} takes a familiar dish somewhere else.
  | Keep them sealed, away from light and the heat of the hob.
    // Shake them into your hand, not over a steaming pan.
  | seasoning, cooking spices, gift for cooks
  | Added a little at a time, {it} let you cook to your own taste.
    // The same few vegetables make a different dinner with {them}.
    // Keep {them} near the front of the cupboard and you will find uses all week.
    // With {them}, the recipe that you bookmarked is one step closer.
    // For a keen cook, {it} are a present that gets used.
  | A hot pan and a pinch of {this}, and the kitchen smells like dinner.
  | Dinner is missing something. Try {this}.

cheese: cheese s* | cheeseboards, picnics, sandwiches, late suppers
  | Add some bread and {this} is lunch.
  | Take it out of the fridge a little before serving.
    // Wrap it again after each use, and keep it in the fridge.
  | cheeseboard cheese, cheese lover gift, deli cheese
  | After dinner or in place of it, {this} needs very little on the side.
    // With {them} in the fridge, unexpected guests are no trouble.
    // Put {them} out with some fruit and nobody will miss dessert.
    // Taken to a friend's, {it} is always welcome.
    // The last of {them} will improve an omelette.
  | A few crackers are all the company that {this} needs.
  | There is always room for a bit of {this}.

grapes: grapes p | snacking, cheeseboards, lunch boxes, picnics
  | With nothing to peel or slice, {it} are the easiest snack there is.
  | Keep them in the fridge, and rinse them just before eating.
    // Cut them lengthways into quarters for young children.
  | table grapes, bunch of grapes, grape bunch
  | In a bowl on the table or beside some cheese, {it} go a handful at a time.
    // Halve {them} into a salad for something sweet among the leaves.
    // Put {them} in the middle of the table and soon only the stalks are left.
    // Straight from the fridge, {it} are just right on a hot afternoon.
    // Taken on a visit, {it} are as welcome as flowers.
  | The simplest thing to put on the table is a bowl of {this}.
  | Just one more of {this}. And one more.

fruit: fruit s* | snacking, breakfast, desserts, picnics
  | Kept in sight, {it} is the snack you will reach for first.
  | Wash it just before eating.
    // Keep an eye on ripeness, and use the ripest first.
  | fruit snack, breakfast fruit, dessert fruit
  | Sliced over breakfast or eaten on the go, {it} needs no recipe.
    // Add {them} to yoghurt and breakfast is done.
    // After a big meal, {it} is all the dessert you need.
    // In a packed lunch, {it} is the part that needs no preparing.
    // Anything left of {them} can go into a crumble or a smoothie.
  | Today's snack: {this}.
  | Dessert, no cooking required: {this}.

juice: juice s* | breakfast, brunch, picnics, parties
  | With {them} in the fridge, you always have something to offer a guest.
    // Served cold, {it} is welcome at breakfast and for the rest of the day.
  | Serve it over ice, or top it up with sparkling water.
    // Once it is open, keep it in the fridge.
  | juice drink, breakfast drink, cold drink
  | Pour {them} into a jug and breakfast looks like brunch.
    // At a party, {it} gives everyone a change from water.
    // Packed with the sandwiches, {it} turns lunch into a picnic.
    // Frozen into lollies, {it} is a treat for a hot afternoon.
  | Something cold for the table: {this}.
    // Find a sunny table and pour {this} over ice.
  | Breakfast is not quite ready until {this} is on the table.

wine: wine s | dinner parties, celebrations, Sunday lunch, anniversaries
  | {it} is for a table with good food and time to spare.
  | Store it somewhere cool and dark, and enjoy it responsibly.
    // Close the bottle again, and keep what is left in the fridge.
  | bottle of wine, wine gift, wine lover
  | Opened with dinner or taken to someone else's, {it} gives the evening a starting point.
    // Keep {them} in the rack and you are ready for good news.
    // Shared over a slow meal, {it} gives everyone something to talk about.
    // When you do not know what to take to dinner, take {this}.
    // Add a card to {them}, and the thank-you is done.
  | Friends are on their way, so it is time to open {this}.
  | Do not arrive empty-handed. Bring {this}.

beer: beer s | barbecues, parties, match nights, evenings with friends
  | {it} goes best with good company.
  | Serve it cool, and enjoy it responsibly.
    // Store it upright, out of the light.
  | beer gift, beer lover gift, party beer
  | With something off the grill or a bowl of crisps, {it} marks the end of the working day.
    // Keep {them} cool and you have something to offer whoever calls round.
    // Poured properly and drunk slowly, {it} is worth paying attention to.
    // Take {them} to a barbecue, and you will be asked again.
    // For someone who likes to try something different, {it} is an easy present.
  | It is Friday, and {this} is in the fridge.
  | Make some room in the fridge for {this}.

spirits: spirit/whisky/whiskey/gin/rum/vodka/liqueur s* | celebrations, dinner parties, evenings with friends
  | {it} is one to pour slowly and in good company.
  | Store it upright and out of the sun, and enjoy it responsibly.
    // Try a little on its own before you add anything.
  | drinks gift, home bar gift, spirits gift
  | Over ice or with a mixer, {it} can be served the way each guest likes it.
    // Opened for an occasion, {it} will still be there for the next one.
    // For someone who knows what they like, {it} is a present that gets shared.
    // On a tray or a shelf, {it} is the start of a home bar.
    // Brought out after dinner, {it} keeps everyone at the table.
  | Good company deserves a little of {this}.
  | Make some room in the cabinet for {this}.

soft drink: soft drink/soda/lemonade s | picnics, parties, hot afternoons, lunch, barbecues
  | Straight from the fridge, {it} is a small break in the day.
  | Serve it over plenty of ice with a slice of lemon.
    // Chill it for a few hours before you need it.
  | soda, pop, cold drink
  | With lunch or on its own, {it} is good to have cold and ready.
    // At a party, {it} gives the drivers something better than water.
    // Pack {them} with the sandwiches and it is a picnic.
    // On a film night, {it} belongs next to the popcorn.
    // After an hour in the garden, {it} is well earned.
  | Pour {this} over ice and sit somewhere shady.
  | Hot afternoon, meet {this}.
`;
