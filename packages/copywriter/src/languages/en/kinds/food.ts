export const food = `
cake: cake/cheesecake s | birthdays, celebrations, afternoon tea, family gatherings, the office
  | Put {this} on the table and it becomes an occasion.
  | Wipe the knife between cuts for neat slices.
  | celebration cake, party cake, birthday cake
  | With candles or just with coffee, {it} gives people a reason to gather.
    // Arrive with {them} and you are the most welcome guest.
    // With {them} taken care of, you can get on with the rest of the party.
  | Fetch the plates. {it} has arrived.
  | There does not have to be a birthday to have {this}.

cupcake: cupcake s | parties, coffee breaks, small celebrations, birthdays, thank-yous
  | {it} is a whole cake that you do not have to share.
  | Give it a plate, and five minutes of your full attention.
  | fairy cake, bakery, party cake
  | With nothing to slice, {it} is easy to hand out and easy to say yes to.
    // With one candle on top, {it} is a birthday.
    // Left on a colleague's desk, {it} says thank you very clearly.
  | A small celebration, in the form of {this}.
  | You got through the morning. Have {this}.

pie: pie/tart s | Sunday lunch, family gatherings, weekend treats, dinner with friends, celebrations
  | Bring {this} to the table and everyone finds room for a slice.
  | Use a sharp knife, and wipe it between slices.
  | bakery pie, pie to share
  | For a full table or just for two, {it} is the part of the meal people remember.
    // Order {them}, and one course is already taken care of.
    // Take {them} to a friend's and you will be asked again.
    // If any of {them} is left, tomorrow is off to a good start.
  | Get the forks ready for {this}.
    // Who wants the first slice of {this}?
  | Just a small slice of {this}. And perhaps one more.

doughnut: doughnut/donut s | coffee breaks, parties, weekend mornings, office treats, a small celebration
  | {it} is what your coffee has been waiting for.
  | It is best eaten on the day, with a napkin nearby.
  | donut, sweet treat, bakery treat
  | Eaten with your fingers and without apology, {it} improves an ordinary morning.
    // No plate or fork is needed for {them}, only a free hand.
    // Bring {them} back for someone and watch their day improve.
  | Elevenses, in the form of {this}.
    // A coffee break is better with {this}.
  | Today's plan has room for {this}.
    // We only went out for coffee. {it} had other ideas.

cookies: cookies/biscuits p | tea breaks, lunch boxes, thank-yous, visitors, picnics
  | {it} make it worth putting the kettle on.
  | Keep them in an airtight tin, if they last that long.
  | biscuits, bakery, cookie gift
  | On a plate for guests or straight from the packet, {it} disappear quickly.
    // Take {them} to work and see how many friends you have.
    // With {them} in the tin, there is always something to offer.
  | Tea poured, {this} within reach.
  | We dare you to stop at one of {this}.

chocolate: chocolate s* | sharing, birthdays, thank-yous, film nights, a quiet treat
  | A little of {this} rounds off the day.
  | Keep it somewhere cool, and eat it at room temperature.
  | chocolate gift, chocolate lover, confectionery
  | Shared after dinner or kept in a private drawer, {it} is always welcome.
    // When you do not know what to bring, bring {them}.
    // Eaten slowly, {it} makes five minutes feel like a proper break.
  | One piece of {this}. Perhaps two.
  | In case of a long day, open {this}.

sweets: sweets p | film nights, party bags, long journeys, birthdays, the office
  | Open {this} and see how quickly you have company.
  | Keep them somewhere cool and dry.
  | candy, confectionery, sweet gift
  | Tipped into a bowl or kept in a drawer, {it} are a small treat that is easy to share.
    // Add {them} to a present, or let them be the present.
    // Passed round the car, {it} make the last hour go faster.
  | Choose the film, and we will open {this}.
  | We meant to share {this}. We really did.

bread: bread s* | breakfast, sandwiches, soup, toast, picnics
  | With {this} in the house, you are never far from a meal.
  | Keep it out of the fridge, and toast whatever is left.
  | loaf, bakery, baked goods
  | With butter, with cheese or beside a bowl of soup, {it} makes a meal of very little.
    // Put {them} in the middle of the table and let people help themselves.
    // The last of {them} is tomorrow's toast.
  | Get the butter out for {this}.
  | Who gets the end piece of {this}?

honey: honey s* | toast, tea, yoghurt, porridge, baking
  | A spoonful of {this} improves most breakfasts.
  | If it sets, stand the jar in warm water.
    // Honey is not suitable for babies under a year old.
  | jar of honey, honey gift, honey lover
  | Stirred into a drink or drizzled over cheese, {it} is useful well beyond breakfast.
    // Whisk {them} into a dressing, or brush it over roasting carrots.
    // Taken to a friend's house, {it} lasts longer than flowers.
  | Warm toast and a slow drizzle of {this}.
  | Toast is just a way of getting to {this}.

jam: jam/marmalade s* | toast, scones, baking, porridge, weekend breakfasts
  | {it} is the best reason to put on another slice of toast.
  | Use a clean spoon, and keep it in the fridge once opened.
  | preserve, fruit spread, jam jar
  | On bread, in a cake or stirred into yoghurt, {it} adds something sweet in a spoonful.
    // With {them} in the cupboard, plain bread is never dull.
    // Add a loaf to {them} and you have a present for any host.
  | A slow breakfast needs toast, tea and {this}.
  | Spread {this} right to the edges.

olive oil: olive oil s* | salads, pasta, dipping bread, roast vegetables, everyday cooking
  | A drizzle of {this} finishes the simplest dish.
  | Keep it away from heat and light.
  | cooking oil, salad oil, olive oil gift
  | Kept beside the cooker, {it} goes into almost everything.
    // With a little vinegar and salt, {it} is a dressing.
    // Put {them} on the table with some bread and the meal has begun.
  | Bread, tomatoes and {this}. Nothing else.
  | The recipe says a drizzle of {this}. We say a bit more.

sauce: sauce s | weeknight dinners, barbecues, sandwiches, leftovers, quick lunches
  | {it} is the quick way to wake up a plain meal.
  | Start with a little, taste, then add more.
  | condiment, table sauce, cooking sauce
  | On the side or stirred through, {it} saves dinner on the nights with no plan.
    // Keep {them} to hand and yesterday's leftovers have a second chance.
    // Put {them} on the table and let everyone decide how much.
  | Pass {this} this way, please.
  | Dinner is fine. With {this}, it is good.

spices: spices p | weeknight dinners, weekend cooking, a new recipe, marinades, soups
  | A pinch of {this} takes a familiar dish somewhere else.
  | Keep them sealed, away from light and the heat of the hob.
  | seasoning, cooking spices, gift for cooks
  | Added a little at a time, {it} let you cook to your own taste.
    // The same few vegetables make a different dinner with {them}.
    // Keep {them} near the front of the cupboard and you will find uses all week.
  | A hot pan and a pinch of {this}, and the kitchen smells like dinner.
  | Dinner is missing something. Try {this}.

cheese: cheese s* | the cheeseboard, picnics, sandwiches, guests, a late supper
  | Add some bread and {this} is lunch.
  | Take it out of the fridge a little before serving.
  | cheeseboard cheese, cheese lover gift, deli cheese
  | After dinner or in place of it, {this} needs very little on the side.
    // With {them} in the fridge, unexpected guests are no trouble.
    // Put {them} out with some fruit and nobody will miss dessert.
  | A few crackers are all the company that {this} needs.
  | There is always room for a bit of {this}.

grapes: grapes p | the cheeseboard, lunch boxes, snacking, picnics, the fruit bowl
  | With nothing to peel or slice, {it} are the easiest snack there is.
  | Keep them in the fridge, and rinse them just before eating.
  | table grapes, bunch of grapes, grape bunch
  | In a bowl on the table or beside some cheese, {it} go a handful at a time.
    // Halve {them} into a salad for something sweet among the leaves.
    // Put {them} in the middle of the table and soon only the stalks are left.
  | Rinsed and ready for the table: {this}.
  | Just one more of {this}. And one more.

fruit: fruit s* | breakfast, lunch boxes, desserts, snacking, picnics
  | Kept in sight, {it} is the snack you will reach for first.
  | Wash it just before eating.
  | fruit snack, breakfast fruit, dessert fruit
  | Sliced over breakfast or eaten on the go, {it} needs no recipe.
    // Add {them} to yoghurt and breakfast is done.
    // After a big meal, {it} is all the dessert you need.
  | Today's snack: {this}.
  | Dessert, no cooking required: {this}.

juice: juice s* | breakfast, brunch, picnics, lunch, parties
  | With {this} in the fridge, you always have something to offer a guest.
    // Served cold, {it} is welcome at breakfast and for the rest of the day.
  | Serve it over ice, or top it up with sparkling water.
    // Once it is open, keep it in the fridge.
  | juice drink, breakfast drink, cold drink
  | Pour {them} into a jug and breakfast looks like brunch.
    // At a party, {it} gives everyone a change from water.
  | Something cold for the table: {this}.
    // Find a sunny table and pour {this} over ice.
  | Breakfast is not quite ready until {this} is on the table.

wine: wine s | dinner parties, celebrations, a present for the host, Sunday lunch, anniversaries
  | {it} is for a table with good food and time to spare.
  | Store it somewhere cool and dark, and enjoy it responsibly.
  | bottle of wine, wine gift, wine lover
  | Opened with dinner or taken to someone else's, {it} gives the evening a starting point.
    // Keep {them} in the rack and you are ready for good news.
    // Shared over a slow meal, {it} gives everyone something to talk about.
  | Friends are on their way, so it is time to open {this}.
  | Do not arrive empty-handed. Bring {this}.

beer: beer s | barbecues, match nights, evenings with friends, the weekend, dinner at home
  | {it} goes best with good company.
  | Serve it cool, and enjoy it responsibly.
  | beer gift, beer lover gift, party beer
  | With something off the grill or a bowl of crisps, {it} marks the end of the working day.
    // Keep {them} cool and you have something to offer whoever calls round.
    // Poured properly and drunk slowly, {it} is worth paying attention to.
  | It is Friday, and {this} is in the fridge.
  | Make some room in the fridge for {this}.

spirits: spirit/whisky/whiskey/gin/rum/vodka/liqueur s* | the drinks cabinet, celebrations, a present for the host, cocktails, after dinner
  | {it} is one to pour slowly and in good company.
  | Store it upright and out of the sun, and enjoy it responsibly.
  | drinks gift, home bar gift, spirits gift
  | Over ice or with a mixer, {it} can be served the way each guest likes it.
    // Opened for an occasion, {it} will still be there for the next one.
    // For someone who knows what they like, {it} is a present that gets shared.
  | Good company deserves a little of {this}.
  | Make some room in the cabinet for {this}.

soft drink: soft drink/soda/lemonade s | picnics, parties, hot afternoons, lunch, barbecues
  | Straight from the fridge, {it} is a small break in the day.
  | Serve it over plenty of ice with a slice of lemon.
  | soda, pop, cold drink
  | With lunch or on its own, {it} is good to have cold and ready.
    // At a party, {it} gives the drivers something better than water.
    // Pack {them} with the sandwiches and it is a picnic.
  | Pour {this} over ice and sit somewhere shady.
  | Hot afternoon, meet {this}.
`;
