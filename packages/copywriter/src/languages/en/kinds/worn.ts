export const worn = `
sneakers: sneakers/trainers/plimsolls p | everyday wear, weekends, city walks, travel days, casual workdays, errands
  | {it} are the kind of shoes that end up living by the front door.
    // Right for Saturday and for most of the week, {it} go with much of what you already own.
    // {it} are an everyday pair, for the days when you just want to put on shoes and go.
    // Wear {them} with jeans on Saturday and with something smarter on Monday.
  | Let the hem of your trousers sit just above them, so that they show.
    // Wipe off marks while they are fresh, and let them air between wears.
  | trainers, casual sneakers, casual shoes, streetwear shoes
  | Pack {them} for a trip and you may not need a second pair.
    // On the mornings when you have no time to think, {it} settle the question of shoes.
    // Worn with smart clothes, {it} take the edge off the formality.
    // From the morning coffee run to the last train home, {it} fit in everywhere.
  | Pull on {this} and take the long way home.
    // Today's outfit started at the bottom, with {this}.
    // A free Saturday is best spent walking in {this}.
  | When in doubt about shoes, the answer is {this}.
    // We were going to wear the smart shoes. Then we saw {this}.
    // There is always room in the hall for {this}.

high-tops: high-tops p | everyday wear, weekends, gigs, days in town, festivals
  | Cut up to the ankle, {it} give a simple outfit some attitude.
  | Show them off with cropped or cuffed trousers.
    // Loosen the top before you pull them on, and the heel keeps its shape.
  | high top sneakers, high top trainers, hi tops
  | With jeans or shorts, {it} become the part of the outfit that people notice.
    // A higher cut gives {them} more presence than an ordinary trainer.
    // Keep everything else plain and let {them} do the work.
    // When the weather cools, {it} sit nicely between a trainer and a boot.
    // {it} take the formality out of a dress or a smart coat.
  | Cuff the jeans. {it} deserve to be seen.
    // Lace up {this} and go and find something to do.
  | A plain tee, old jeans and {this}. Done.
    // Ordinary trainers stop short. {it} keep going.

loafers: loafers/moccasins p | work, everyday wear, weekends, lunches out, dinner with friends
  | Quick to slip on, {it} sit neatly between smart and casual.
  | Wear them with bare ankles in summer and a good pair of socks when it cools.
    // Wear them indoors for an evening before their first full day.
  | slip-on shoes, smart casual shoes, flat shoes
  | With chinos or jeans, {it} look smart without looking formal.
    // On days when trainers are too little and formal shoes too much, {it} are just right.
    // You can step into {them} and leave, with no stopping at the door.
    // {it} will still look right long after this season.
    // On a trip, {it} will do for both the journey and the dinner.
  | Desk at nine, dinner at eight, {this} throughout.
    // Turn your trousers up once and let {this} show.
  | Smart or casual? With {this}, you can stop choosing.

ballet flats: ballet flats p | work, everyday wear, days in town, weekends, lunch dates
  | {it} look dressed without asking you to wear a heel.
  | They go with cropped trousers and midi skirts alike.
    // If you are between sizes, go by the length of your foot.
  | flats, ballet pumps, flat shoes
  | Slipped into a bag, {it} are the pair to change into when the heels have had their turn.
    // With jeans or a dress, {it} keep the whole look light.
    // On a busy morning, {it} are on in a moment and right for most places.
    // {it} take up hardly any room in a suitcase.
    // With a long skirt or cropped trousers, {it} keep the line simple.
  | A day in town, taken lightly in {this}.
  | All of the outfit, none of the heel: {this}.

dress shoes: dress shoes/brogues/oxfords p | weddings, work, interviews, formal dinners, graduations
  | When the occasion calls for a suit, {this} finish it properly.
  | Give them a day's rest between wears to help them keep their shape.
    // Wear them around the house before a long day on your feet.
  | formal shoes, smart shoes, suit shoes
  | Kept ready in the wardrobe, {it} take the worry out of every formal invitation.
    // Worn with dark jeans, {it} smarten up an evening without a suit in sight.
    // On a day with a lot riding on it, {it} are one thing you need not think about.
    // Even an old suit looks sharper with {them}.
    // {it} will see you through the interview, and then the job.
  | The suit is pressed and {this} are waiting.
  | People do look at your shoes. Give them {this}.

heels: heels/high heels/stilettos/court shoes p | parties, weddings, dinners out, date nights, celebrations
  | {it} add height and turn a simple outfit into an evening one.
  | Wear them around the house before their first long night out.
    // Compare the heel height with a pair that you can happily walk in.
  | high heels, heeled shoes, party shoes
  | Even with jeans, {it} make it look as though you have somewhere to be.
    // The dress you have worn a dozen times looks new with {them}.
    // Keep {them} ready, and a last-minute invitation is no trouble.
    // With tailored trousers, {it} lengthen the whole line.
    // At a wedding, {it} are what turns a nice dress into an outfit.
  | The plan was one drink. Then {this} came out.
    // Getting ready, and saving {this} for last.
  | Same dress, different evening. Just add {this}.

sandals: sandals p | summer days, holidays, warm weekends, garden parties, seaside strolls
  | From the first warm morning to the last late sunset, {it} are the pair you will keep reaching for.
    // {it} are for the months when socks stay in the drawer.
    // Once the weather warms up, {this} go with nearly everything you put on.
  | Give them a few short outings before the first long day of a holiday.
    // Brush off sand and dust before you put them away.
  | summer sandals, summer shoes, holiday shoes
  | Packing for somewhere hot is simpler once {it} are in the case.
    // On a day too warm for closed shoes, {it} let the air in.
    // Lunch outside, an evening stroll: {it} belong to the best parts of summer.
  | Long evenings and sunny streets were made for {this}.
    // It is finally warm enough for {this}.
  | Socks are cancelled until further notice, thanks to {this}.

wedge sandals: wedge sandals/wedges p | summer days, holidays, garden parties, dinners outside
  | {it} give you height on a broader base than a stiletto.
  | Pair them with a midi dress or wide-leg trousers.
    // Compare the heel height with a pair that you can happily walk in.
  | wedges, wedge heels, summer sandals
  | On a lawn or a terrace, {it} are easier going than a narrow heel.
    // With a long dress or wide trousers, {it} lift the hem and the whole look.
    // For a summer invitation, {it} are dressier than flats and more relaxed than heels.
    // On holiday, {it} go from a day in town to a table by the sea.
    // {it} dress up a pair of jeans as easily as a sundress.
  | Dinner on the terrace calls for {this}.
  | Height for the garden party, without the sinking: {this}.

espadrilles: espadrilles p | summer days, holidays, terrace lunches, seaside strolls, picnics
  | Few shoes say summer as plainly as {this}.
  | Save them for dry days, with shorts or loose trousers.
    // If they do get wet, let them dry slowly in the shade.
  | summer shoes, holiday shoes, espadrille shoes
  | Relaxed but never sloppy, {it} go from the beach to a lunch table.
    // With loose trousers and a shirt, {it} bring a little of the holiday home.
    // Leave {them} by the door from May onwards.
    // When sandals feel too bare and trainers too warm, {it} are the answer.
    // {it} go with nearly everything else in a holiday suitcase.
  | Slow lunches and sea air call for {this}.
  | If summer were a pair of shoes, it would be {this}.

mules: mules p | summer days, work, warm evenings, lunch dates, holidays
  | Open at the back, {it} are on your feet in a second.
  | Cropped trousers show them off best.
    // Your heel should sit just inside the edge of the sole.
  | backless shoes, slip-on shoes, mule shoes
  | Halfway between a shoe and a slipper, {it} look dressed and feel off duty.
    // When you are already late, {it} are the pair that will not hold you up.
    // With jeans or a long skirt, {it} give a relaxed outfit a neat finish.
    // {it} are off again just as quickly when you get home.
    // Between sandal weather and boot weather, {it} fill the gap.
  | Slide into {this} and you are already on your way.
  | No bending, no fuss, no delay. Just {this}.

clogs: clogs p | everyday wear, weekends, errands, days at home
  | Step in and go: {it} make short work of leaving the house.
  | Wear them with thick socks when the weather turns.
    // Leave a little room behind your heel when you check the size.
  | slip on clogs, clog shoes, casual clogs
  | For all the quick trips in and out, {it} are the pair to leave by the door.
    // With their rounded shape, {it} give jeans an easy, off-duty look.
    // Even with your arms full of shopping, you can step into {them}.
    // {it} take a summer dress down to earth.
    // With bare feet in June and socks in October, {it} have a long season.
  | Bakery run, garden, back again, all in {this}.
  | The least effort ever put into putting on shoes: {this}.

boots: boots/cowboy boots p | autumn days, cold days, evenings out, weekends, commuting
  | As soon as the temperature drops, {this} become the base of most outfits.
    // Under a long coat or with plain jeans, {it} give an outfit some weight.
    // {it} are the pair to reach for when the weather turns.
  | Let them dry away from the radiator, and store them upright.
    // Check the size with the socks that you plan to wear.
  | autumn boots, fall boots, everyday boots
  | On a grey morning, {it} are a reason to look forward to getting dressed.
    // Summer clothes last further into autumn with {them} on your feet.
    // Build the outfit up from {them} and the rest follows.
  | Cold mornings have one thing going for them: {this}.
    // Leaves underfoot, and {this} back in service.
  | The best thing about the weather turning is wearing {this}.

ankle boots: ankle boots/chelsea boots p | everyday wear, work, weekends, evenings out, city breaks
  | {it} carry a wardrobe from the first cool morning right through to spring.
  | Try them under straight jeans, with the hem just touching the top.
    // Check the size with the socks that you plan to wear.
  | short boots, autumn boots, booties
  | Neither too casual nor too smart, {it} are the answer on most mornings.
    // Stopping at the ankle, {it} work under long trousers and with short hems alike.
    // Take {them} on a weekend away and they will do for the day and the dinner.
    // With tights, {it} keep your dresses in use all winter.
    // {it} smarten up jeans without looking as though you tried.
  | Jeans today, dress tomorrow, {this} both days.
  | Three seasons, one decision: {this}.

shoes: shoes p | everyday wear, weekends, going out, days in town, meeting friends
  | Swap your usual pair for {them} and familiar clothes look different.
    // From a working day to a weekend plan, {it} give the clothes you own somewhere new to go.
    // {it} give the outfits you already wear a new starting point.
  | Pick up their colour in a bag or a top to tie the outfit together.
    // Give them a day off between wears, and they will keep their shape for longer.
  | footwear, casual shoes, fashion shoes
  | Wear {them} in turn with your old favourites, and both pairs will last longer.
    // Keep your clothes plain and let {them} be the point of interest.
    // When you are not sure what to wear, start with {them} and work upwards.
  | Today's outfit started with {this} and went from there.
    // Best foot forward, in {this}.
  | One more pair? When it is {this}, yes.

t-shirt: T-shirt/tee s | everyday wear, summer days, weekends, holidays, days at home
  | {it} is where a lot of easy outfits begin.
    // {it} is an everyday piece that goes with jeans, shorts and most other things.
    // Wear {them} on its own when it is warm, and under a layer when it is not.
  | Wear it alone with jeans, or under an open shirt or a blazer.
    // Turn it inside out before washing, to be kind to the colour.
    // For the right size, measure a T-shirt you like from armpit to armpit.
  | tee, tshirt, casual tee, everyday tee
  | Under a jacket, {it} takes the formality down a notch.
    // Roll {them} into a weekend bag and it takes up next to no room.
    // {it} needs no occasion, so it will be worn again and again.
    // Tucked in or left loose, {it} gives you two different looks.
  | Day off, and dressed for it in {this}.
    // Keeping it simple today with {this}.
    // Your favourite jeans have been waiting for {this}.
  | Nothing to wear? Start with {this}.
    // You can have too many T-shirts, in theory. {it} is the exception.
    // With {this}, getting dressed takes nine seconds.

shirt: shirt s | everyday wear, work, weekends, dinners out, holidays, family occasions
  | Worn on its own or open over a tee, {it} gives you two looks in one.
    // Under a jacket by day and without one in the evening, {it} sees the whole day through.
    // {it} is a step up from a T-shirt, and no harder to wear.
    // Dress {them} up with smart trousers, or down with jeans.
  | Tuck it in to smarten it up, or leave it loose with jeans.
    // Hang it up straight from the wash and there will be less to iron.
  | casual shirt, everyday shirt, smart casual shirt
  | Layer {them} under a jumper when it turns cold and it works all year.
    // Keep {them} ready on a hanger, and a last-minute plan is no trouble.
    // Pack {them} for a trip and you have something to wear to dinner.
  | Fresh off the hanger: {this}.
    // The weekend starts when {this} goes on.
    // Add {this} to your best jeans and you can go anywhere.
  | One hanger, several outfits: {this}.
    // Looks as if you tried, even when you did not: {this}.
    // Dress code unclear? Wear {this}.

blouse: blouse/tunic s | work, evenings out, lunch dates, family occasions
  | {it} is the quick way to look put together, even in jeans.
  | Tuck it into a high waistband, or wear it loose over slim trousers.
    // Hang it up straight from the wash and there will be less to iron.
  | smart top, work top, everyday blouse
  | Under a jacket or on its own, {it} goes from the desk to dinner.
    // On a video call or across a table, {it} is the part of the outfit that people see.
    // With a skirt one day and trousers the next, {it} never looks quite the same.
    // Reach for {them} on the days when a T-shirt feels too casual.
    // Pack {them} for a weekend away, and you have something to wear to dinner.
  | Jeans and a nice top? {it} is the nice top.
    // Today needed a little effort, and {this} supplied it.
  | Looks like effort, takes ten seconds: {this}.

polo shirt: polo shirt s | summer days, golf, casual Fridays, holidays, weekends
  | Smarter than a tee and easier than a shirt, {it} covers the ground in between.
  | Wear it with chinos or shorts, with the top button undone.
    // Dry it with the collar laid flat, so that it keeps its shape.
  | polo, polo top, collared tee
  | {it} is rarely wrong when the dress code is unclear.
    // The collar lets {them} go to places where a T-shirt would feel underdressed.
    // Under a jumper or a jacket, {it} carries on well past summer.
    // On a warm day at work, {it} looks tidy without a jacket.
    // Pack {them} for a holiday, and you are dressed for the beach and the restaurant.
  | Collar on, tie off. It is a day for {this}.
  | Smart casual, solved by {this}.

tank top: tank top/camisole s | summer days, holidays, warm weekends, days at home
  | On its own in summer or under a shirt the rest of the year, {it} is rarely out of use.
  | Pair it with high-waisted jeans or loose trousers.
    // Check the length against a top you like, from shoulder to hem.
  | vest top, sleeveless top, summer top
  | {it} leaves your arms bare, which is the simplest answer to a hot day.
    // Under a cardigan or a blazer, {it} adds a layer without bulky sleeves.
    // {it} takes up hardly any room in a suitcase and goes with everything else in it.
    // With shorts by day and wide trousers at night, {it} covers a whole summer.
    // Tucked into a long skirt, {it} is ready for the evening.
  | Too warm for sleeves, just right for {this}.
    // Warm evenings are what {this} is for.
  | Hot-weather dressing starts with {this}.
    // Sleeves can take the day off. We have {this}.

crop top: crop top s | summer days, festivals, nights out, holidays
  | Cut short, {it} is the natural partner for anything high-waisted.
  | Add an open shirt or a blazer for a little more cover.
    // Check the length from shoulder to hem, as crops vary a lot.
  | cropped top, summer top, festival top
  | Paired with wide trousers or a long skirt, {it} balances the shape.
    // Under an open jacket, {it} carries on after summer is over.
    // With {them} there is nothing to tuck in, and the waistband gets to show.
    // {it} takes up hardly any room in a holiday bag.
    // With jeans by day and a skirt at night, {it} needs no changing.
  | Summer plans are coming together, starting with {this}.
  | Your high-waisted jeans have been waiting for {this}.

top: top s | everyday wear, weekends, evenings out, work, holidays
  | {it} gives the jeans and skirts you already own something different to go with.
  | Change the shoes and it goes from day to evening.
    // Measure a top you like from armpit to armpit, and compare.
  | casual top, fashion top, going out top
  | Under a jacket or on its own, {it} slots straight into what you already wear.
    // Add {them} to your wardrobe and you have several new outfits.
    // Across a table or on a screen, {it} is the part of the outfit that people see.
    // Keep the rest simple and let {them} set the mood.
    // Pack {them} for a weekend away, and one pair of trousers will do.
  | Same favourite jeans, fresh company in {this}.
    // Today's outfit begins with {this}.
  | Nothing to wear? You had not met {this}.

sweater: sweater/jumper/pullover s | autumn days, cold days, workdays, weekend walks, evenings in
  | Over a shirt for work or with jeans at home, {it} sees you through the colder months.
    // {it} is the layer that you will pull on most mornings once it turns cold.
    // Reach for {them} as soon as there is a chill in the air.
  | Store it folded, not hung, to keep the shoulders in shape.
    // Air it between wears and it will need washing less often.
  | jumper, pullover, knitwear
  | Pull {them} on over whatever you are wearing and you look dressed.
    // Under a coat in January and instead of one in April, {it} has a long season.
    // On a summer evening, {it} is the layer you will be glad you brought.
    // With {them} on, the heating can wait a little longer.
  | First cool day of the year, first outing for {this}.
    // Cold mornings are easier to face in {this}.
  | It is finally cool enough for {this}.
    // Cold outside? Good. We wanted to wear {this}.

cardigan: cardigan s | everyday wear, work, cool evenings, travel, days at home
  | Easy on and easy off, {it} suits days that cannot settle on a temperature.
  | Wear it open over a tee or a dress.
    // Store it folded, not hung, to keep the shoulders in shape.
  | knitwear, layering cardigan, everyday cardigan
  | Left on the back of a chair, {it} is ready whenever the room turns cool.
    // {it} keeps summer clothes in use for another month or two.
    // Indoors, {it} does the job of a jacket without the formality.
    // You can take {them} off without disturbing your hair.
    // On a plane or in an over-cooled office, you will be glad of {them}.
  | One more layer for a cool morning: {this}.
    // An afternoon with a book calls for {this}.
  | Bring a layer, they said. Bring {this}.

hoodie: hoodie s | everyday wear, weekends, travel days, evenings in
  | {it} is what you pull on when the day has no dress code.
    // On the sofa, on the train or on a cold morning, {it} is the layer that gets borrowed most.
    // {it} is the layer for days off, early starts and long journeys.
  | Layer it under a coat with the hood out.
    // Turn it inside out before washing, to be kind to the colour.
  | hooded sweatshirt, casual hoodie, everyday hoodie, hoody
  | Under a coat or on its own, {it} is in use for most of the year.
    // When the wind picks up, {it} has a hood ready.
    // With joggers {it} is for staying in, and with jeans for going out.
  | Sunday, as dressed by {this}.
    // Nothing on the calendar today, so it is a day for {this}.
  | Fair warning: someone will try to borrow {this}.
    // Plans cancelled? {it} is thrilled.

sweatshirt: sweatshirt s | everyday wear, weekends, cool evenings, travel days, dog walks
  | {it} makes getting dressed on a day off a one-step job.
  | Let a shirt collar show to smarten it up.
    // Turn it inside out before washing, to be kind to the colour.
  | sweat top, casual sweatshirt, everyday sweatshirt
  | With joggers at home or jeans outside, {it} does the job either way.
    // Over a T-shirt, {it} is just enough for a cool morning.
    // Keep {them} on the back of a chair and it will rarely stay there long.
    // With no fuss about it, {it} goes under any coat you own.
    // On an early train, {it} is the next best thing to staying in bed.
  | Slow mornings belong to {this}.
    // A day off starts with pulling on {this}.
  | The weekend has a dress code, and it is {this}.

jacket: jacket s | everyday wear, weekends, commuting, city breaks, cool evenings
  | {it} goes over whatever you are wearing and makes it look finished.
    // Keep {them} by the door, as you will reach for it most days.
  | Wear it open over a tee now, and over a sweater later in the year.
    // Check the size across the shoulders, with a jumper in mind.
  | casual jacket, everyday jacket, outerwear
  | As the first thing that people see, {it} sets the tone for everything under it.
    // The same jeans and T-shirt look different with {them} on top.
    // Take {them} along for the evening, and the walk home is taken care of.
    // A jacket is worn more often than almost anything else, so {it} will earn its hook.
    // On a day that could go either way, {it} is the layer to take.
  | Throw on {this} and the outfit is finished.
    // One look in the hall mirror, and {this} wins again.
  | Take a jacket, they said. Gladly, if it is {this}.
    // Whatever is underneath, {this} has it covered.

blazer: blazer s | work, weddings, dinners out, interviews
  | Worn over almost anything, {it} makes the outfit look intended.
  | Check the shoulders first, as they are the hardest part to alter.
    // Hang it on a broad hanger, with the pockets empty.
  | smart jacket, work blazer, occasion blazer
  | With smart trousers or with jeans, {it} adds shape to whatever is underneath.
    // Keep {them} at the office and a surprise meeting is no trouble.
    // Over a T-shirt, {it} is smart enough for dinner and relaxed enough for the walk there.
    // Over a dress, {it} takes the place of a coat on a mild evening.
    // On a video call, {it} does most of the work.
  | T-shirt, jeans and {this}. Meeting handled.
  | The fastest way to look as if you have a plan: {this}.

coat: coat/trench coat/parka/overcoat s | autumn days, cold days, commuting, evenings out, city breaks
  | For months of the year, {it} is the outfit that everyone sees.
  | Hang it on a broad hanger to keep the shoulders in shape.
    // Check the size with a jumper in mind.
  | outerwear, everyday coat, cold weather coat
  | Over a suit or over a sweatshirt, {it} makes you look ready for the day.
    // Put on every cold morning, {it} gets more wear than anything else you own.
    // On the platform or at the school gate, {it} makes the wait easier.
    // Add a scarf to {them} and nobody will ask what is underneath.
    // Arrive anywhere in {them}, and the first impression is taken care of.
  | The first frost is a good excuse for {this}.
    // A brisk walk is a pleasure in {this}.
  | Wear whatever you like underneath. They will only see {this}.

raincoat: raincoat/rain jacket s | rainy days, commuting, dog walks, festivals, school runs
  | {it} is the one to take when the sky looks doubtful.
  | Let it dry on a hanger before you put it away.
    // Allow room for a jumper underneath when you check the size.
  | rain jacket, mac, rainwear
  | Kept by the door, {it} means that grey skies do not have to cancel anything.
    // With {them} on, you have both hands free and no umbrella to lose.
    // Over work clothes or weekend ones, {it} is the layer for changeable days.
    // The dog needs walking whatever the sky is doing, and {it} is by the door.
    // On a city break, {it} saves you packing an umbrella.
  | Clouds are gathering, and with {this} the plans still stand.
  | The forecast says maybe. {it} says go anyway.

waistcoat: waistcoat/vest s | everyday wear, work, weekends, dinners out
  | {it} adds a layer and leaves your arms free.
  | Wear it over a shirt, or over a plain tee to keep things casual.
    // Go by your chest measurement, taken over a shirt.
  | vest, sleeveless layer, layering vest
  | Between a shirt and a jacket, or in place of one, {it} gives an outfit some depth.
    // Wear {them} on the days when a jacket would be too much.
    // Plain clothes look more deliberate with {them} on top.
    // Open or fastened, {it} gives the same shirt two looks.
    // When the jacket comes off, {it} keeps the outfit together.
  | One more layer, no more sleeves: {this}.
  | The missing piece was a third one. Try {this}.

dress: dress/sundress s | days out, parties, holidays, dinner dates, family celebrations
  | With {them}, the only thing left to decide is the shoes.
    // Dressed up with heels or down with trainers, {it} is ready for more than one kind of day.
    // {it} makes getting dressed a single decision.
    // Wear {them} to lunch, to a party or just because the day deserves it.
  | Keep it casual with flat shoes, or add a jacket when the evening cools.
    // Check the length against a dress you own, measured from shoulder to hem.
  | day dress, occasion dress, everyday dress
  | With a jacket and boots, {it} carries on into the cooler months.
    // Pack {them} for a weekend away and one outfit is already settled.
    // Keep {them} in the wardrobe, and you are ready for the next invitation.
  | All you need now is somewhere to wear {this}.
    // One hanger, one decision: {this}.
    // Today's outfit took one decision, and it was {this}.
  | Outfit planning, finished in one step: {this}.
    // No plans yet, but {this} is ready when you are.
    // Wear {this} and let people assume you are going somewhere.

evening dress: evening dress/evening gown/gown s | parties, weddings, formal dinners, proms
  | When the invitation says to dress up, {this} is the answer.
  | Check the length with the shoes you plan to wear.
    // Try it on in good time, in case the hem needs taking up.
  | evening gown, formal dress, prom dress
  | For the nights that end up in frames, {it} is something to look forward to wearing.
    // Once you have chosen {them}, the rest of the look can stay simple.
    // Save {them} for an evening that deserves an entrance.
    // Putting {them} on is the moment when the evening begins.
    // One pair of earrings is all that {it} asks for.
  | Some nights you remember by what you wore. Make it {this}.
  | Find the occasion later. First, {this}.

jumpsuit: jumpsuit/playsuit s | parties, holidays, days in town, dinners out, weekends
  | {it} has the ease of a dress and the freedom of trousers.
  | Add a belt to change the shape.
    // Check the length through the body as well as the leg.
  | all in one, one piece, party jumpsuit
  | With top and bottom already matched, {it} leaves only the shoes to choose.
    // With trainers {it} is for the day, and with smarter shoes for the evening.
    // Nothing comes untucked in {them}, however long the day.
    // For the party where everyone else is in a dress, there is {this}.
    // Add a jacket to {them}, and it carries on into autumn.
  | Step in, step out, in {this}.
  | One decision and you are dressed: {this}.

suit: suit s | weddings, work, interviews, graduations, formal dinners
  | With {them} in the wardrobe, a formal invitation is nothing to worry about.
  | Check the shoulders first, as they are the hardest part to alter.
    // Give it a day on a broad hanger between wears.
  | formal wear, tailoring, smart suit
  | Worn together or as separates, {it} gives you more than one outfit.
    // A different shirt is all that {it} needs to be ready for a different day.
    // On a morning that matters, {it} settles the question of what to wear.
    // With an open collar, {it} is relaxed enough for dinner.
    // In the photographs afterwards, you will be glad that you wore {them}.
  | Big day ahead? {it} is ready when you are.
  | You will stand a little straighter in {this}.

jeans: jeans p | everyday wear, weekends, casual Fridays, travel days, evenings out
  | {it} go with almost every top you own.
    // {it} are the starting point for most of the week's outfits.
  | Turn them inside out before washing to be kind to the colour.
    // Sizes vary, so compare the waist and inside leg with a pair you own.
  | casual jeans, everyday jeans, pair of jeans
  | Trainers, boots or smart shoes: {it} get along with all of them.
    // {it} have no season, so they never need putting away.
    // The more you wear {them}, the more they feel like yours.
    // With a tee today and a blazer tomorrow, {it} do for both.
  | Whatever the top, the answer is {this}.
    // Another day, another outing for {this}.
  | Half of every good outfit is {this}.
    // Another pair of jeans? Yes, when it is {this}.

trousers: trousers/chinos/pants p | work, everyday wear, dinners out, weekends
  | With a shirt or with a tee, {it} set how smart the day is going to be.
  | Check the inside leg against the shoes you wear most.
    // Measure the waist of a pair you like, laid flat, and compare.
  | pants, everyday trousers, slacks
  | A change of shoes takes {them} from the working week to the weekend.
    // If you are tired of jeans, {it} give the same tops a fresh start.
    // Pack {them} with three tops and you have three outfits.
    // With a jumper in winter and a tee in summer, {it} are in use all year.
    // When the dress code is unclear, {it} are a safe place to start.
  | Giving the jeans a day off, in {this}.
  | Your tops have been hoping for something like {this}.

shorts: shorts p | summer days, holidays, weekends, days at home
  | When it is too warm for anything longer, {this} take over.
  | Add a loose shirt and sandals, and you are dressed.
    // Compare the waist and length with a pair you already like.
  | summer shorts, casual shorts, holiday shorts
  | At the beach, in the park or at home, {it} are what hot days are for.
    // Add two T-shirts to {them} and a weekend's packing is nearly done.
    // On the first really warm morning, you will be glad to find {them} in the drawer.
    // Add a jumper to {them} and you can stay out after sunset.
    // {it} take up far less of the suitcase than jeans do.
  | The sun is out, and so are {this}.
  | It is officially warm enough for {this}.

skirt: skirt s | work, weekends, evenings out, holidays, lunch dates
  | {it} changes character with whatever you put on top.
  | Try it with a tucked-in tee now, and with tights and boots later.
    // Check the length against a skirt you own, from waist to hem.
  | everyday skirt, fashion skirt, casual skirt
  | With trainers by day and heels by night, {it} does more than one job.
    // Every top you own is another outfit with {them}.
    // Bare legs in summer and tights in winter keep {them} in use all year.
    // On a day when trousers feel dull, {it} is the change.
    // With a big jumper and boots, {it} is ready for autumn.
  | A simple top, and {this} doing the rest.
    // Giving the jeans a day off, in {this}.
  | Your plainest T-shirt is about to look much better with {this}.

leggings: leggings p | everyday wear, yoga, travel days, days at home
  | {it} are for days when you want to move without thinking about your clothes.
  | Wear them with an oversized sweatshirt or a long shirt.
    // Go by your hip measurement for the size.
  | everyday leggings, casual leggings, yoga leggings
  | From a morning stretch to an evening on the sofa, {it} never need changing out of.
    // Under a long jumper or a dress, {it} add a layer without bulk.
    // Rolled up small, {it} fit into the corner of any bag.
    // On a long journey, {it} let you curl up in the seat.
    // On the coldest days, {it} can go under your trousers.
  | Mat, errands, sofa, all in {this}.
  | Workout optional. {it} are not judging.

joggers: joggers/sweatpants p | everyday wear, lounging, travel days, lazy Sundays, dog walks
  | {it} are what you change into the moment you get home.
  | Add clean trainers and a coat, and they can go out too.
    // Turn them inside out before washing, to be kind to the colour.
  | jogging bottoms, sweatpants, track pants
  | On long journeys and short walks to the shop, {it} are the obvious choice.
    // With a hoodie or a plain tee, {it} are the whole plan for a day off.
    // For a day of working from home, {it} are all the trousers you need.
    // {it} pull on over your kit for the trip home from the gym.
    // When the dog wants to go out early, {it} are on in seconds.
  | Home at last, and straight into {this}.
  | Today's ambition: staying in {this}.

pyjamas: pyjamas/pajamas p | early nights, slow mornings, weekends away, film nights, lazy Sundays
  | Changing into {them} is the signal that the day is done.
  | If you are between sizes, the larger one is usually better for sleeping.
    // Wash them before the first night.
  | pajamas, sleepwear, nightwear, pjs
  | For sleeping in and for the long breakfast after, {it} make staying home feel like a plan.
    // You spend a third of your life in bed, so {it} will get plenty of wear.
    // Pack {them} for a night away and a strange room feels more like home.
    // When guests are staying, {it} are fit to be seen at breakfast.
    // Leave {them} on the pillow, and bedtime has something going for it.
  | An early night sounds better in {this}.
  | Cancel something tonight. {it} are waiting.

bathrobe: bathrobe/robe/dressing gown s | slow mornings, bath nights, spa days, weekends away, evenings in
  | Between the shower and getting dressed, {it} buys you a little more time.
  | Hang it on the bathroom door, where you will want it.
    // Allow a little room when you check the size, so that it wraps well over.
  | dressing gown, robe, house robe
  | With a coffee and nowhere to be, {it} makes home feel a bit like a hotel.
    // {it} is the quickest way to be decent when the doorbell rings early.
    // Over pyjamas, {it} makes the trip from bed to kettle easier.
    // On the back of the guest room door, {it} makes a visitor feel expected.
    // {it} makes the minutes after a bath the best part of it.
  | Still in {this} at eleven, and proud of it.
  | Getting dressed can wait. {it} said so.

socks: socks p | everyday wear, work, weekends, nights in
  | {it} are a small way to start the day well.
  | Wash them together so that they stay a pair.
    // Turn them inside out before washing.
  | pair of socks, everyday socks, sock gift
  | Hidden in boots or on show at the ankle, {it} are the easiest thing in the drawer to refresh.
    // Take your shoes off, and {it} are what everyone sees.
    // Everybody needs them and few people buy enough, which makes {them} a safe present.
    // With a plain outfit, {it} are where you can have some fun.
    // Tuck {them} into your bag as the spare for a wet day.
  | Put your feet up and admire {this}.
  | Retire the odd ones. Bring in {this}.

slippers: slippers p | evenings in, cold days, slow mornings, lazy Sundays
  | Shoes off, {this} on: now you are home.
  | Keep them by the bed for the first steps of the day.
    // If you will wear them with socks, allow a little room.
  | house shoes, indoor shoes, house slippers
  | On cold floors and slow mornings, {it} are the first thing that your feet look for.
    // Leave {them} by the front door and the outdoor shoes stop there.
    // If you work from home, {it} may be the pair you wear most.
    // Pack {them} for a night away, and any floor feels like home.
    // Stepping into {them} is how you know that the day is over.
  | The best commute is bed to kettle in {this}.
  | Home is wherever you left {this}.

bra: bra/bralette s | everyday wear, work, weekends, evenings out
  | {it} is the layer that the rest of an outfit is built on.
  | Measure both band and cup, as sizes change over time.
    // A new bra should fit on its loosest setting.
  | lingerie, everyday bra, intimates
  | As the first thing you put on, {it} deserves as much thought as anything over it.
    // With {them} in the drawer, an old favourite can have a day off.
    // Seen or unseen, {it} is worth choosing well.
    // A different neckline often needs a different bra, and {it} gives you one more choice.
    // Start with {them}, and the rest of getting dressed is easier.
  | Starting the day with {this}.
  | Still wearing the same old one? Meet {this}.

boxer shorts: boxer shorts/boxers p | everyday wear, travel, weekends, work
  | {it} are a good reason to retire the oldest pair in the drawer.
  | Go by your waist measurement for the size.
    // Wash them before the first wear.
  | boxers, underpants, everyday boxers
  | As the first thing on every morning, {it} are worth getting right.
    // One more pair in the drawer, and {it} put off laundry day a little longer.
    // Pack {them} as the spare, and you will be glad on the last day of a trip.
    // {it} are one of the few things that you wear every single day.
    // Nobody thinks to buy their own, which makes {them} a practical present.
  | Top drawer, topped up with {this}.
  | You know which pair needs to go. Replace it with {this}.

swimsuit: swimsuit s | holidays, swimming, beach days, spa weekends
  | {it} is the first thing to pack when there is water at the other end.
  | Rinse it in cool water after a swim and dry it in the shade.
    // Check the length through the body as well as the chest and hips.
  | swimming costume, bathing suit, swimwear
  | With shorts or a skirt on top, {it} goes from the water to lunch.
    // Keep {them} in your bag and you can say yes to any swim.
    // For a hotel pool or a day on the sand, {it} is the whole outfit.
    // {it} takes up so little room that it is always worth packing.
    // With {them} as the second one, you never have to pull on a wet costume.
  | Towel, book and {this}. That is the packing done.
  | Last one in buys the ice creams. First one in is wearing {this}.

bikini: bikini s | holidays, beach days, pool days, boat trips
  | {it} takes up next to no room in a suitcase and gets worn the most.
  | Throw a loose shirt over it for lunch.
    // Rinse it in cool water after a swim and dry it in the shade.
  | two piece swimsuit, swimwear, bikini set
  | By the pool or on the sand, {it} is most of a holiday wardrobe.
    // With shorts and an open shirt, {it} is ready for the walk back from the beach.
    // Pack {them} in your hand luggage and the holiday can start on arrival.
    // Mix the halves of {them} with ones you own, and the choice doubles.
    // Under a sundress, {it} means that you are always ready for a swim.
  | All that {this} needs now is the sea.
  | Book the trip. You already have {this}.

swim shorts: swim shorts/swim trunks p | holidays, beach days, pool days, lake swims
  | Add a T-shirt and {this} go from the water to the beach bar.
  | Rinse out the salt or chlorine after each swim.
    // Go by your waist measurement for the size.
  | swim trunks, swimwear, beach shorts
  | On holiday, {it} may be all you need from breakfast to sunset.
    // Keep {them} in the car and no swim has to be turned down.
    // Rolled in a towel, {it} are all the packing that a beach day needs.
    // With {them} as the second pair, one is always dry.
    // {it} are as right for the local pool as for the far end of a flight.
  | Straight from the towel to the sea in {this}.
  | Packing list: {this}. The rest is optional.

sun hat: sun hat s | holidays, summer days, beach days, gardening, picnics
  | On bright days, {it} brings its own patch of shade.
  | Fill the crown with socks to pack it in a suitcase.
    // Measure around your head, just above the ears, to check the size.
  | summer hat, beach hat, holiday hat
  | With a swimsuit or a summer dress, {it} makes any day look like a holiday.
    // For a long lunch outside, {it} saves you chasing the parasol.
    // On day three of a holiday, {it} takes care of your hair.
    // In the garden, {it} lets you carry on for another hour.
    // Under {them}, you can read outside without squinting.
  | Find a deckchair, and bring {this}.
  | Shade to go, courtesy of {this}.

flip-flops: flip-flops p | holidays, summer days, beach days, pool days, camping trips
  | {it} are as close to barefoot as shoes get.
  | Keep them at the top of the beach bag, ready for hot sand.
    // Rinse them in fresh water, and keep them out of the sun between wears.
  | beach sandals, pool shoes, summer sandals
  | On and off in a second, {it} are right for anywhere with sand or a poolside.
    // Flat enough for the side of a suitcase, {it} are always worth taking.
    // Leave {them} at the back door for quick trips into the garden.
    // In a gym or campsite shower, {it} keep your feet off the floor.
    // Sand shakes out of {them} in a second.
  | You can hear summer coming in {this}.
  | The only shoes invited on holiday: {this}.

beanie: beanie/bobble hat s | cold days, autumn days, cold commutes, dog walks, ski trips
  | {it} deals with cold ears and bad hair days in one go.
  | Keep it in your coat pocket from autumn onwards.
    // Dry it flat, so that it keeps its shape.
  | winter hat, beanie hat, cold weather hat
  | With a parka or a smart coat, {it} adds an easy finish to winter clothes.
    // Pull {them} down over your ears and the walk to the station feels shorter.
    // Beside a dark and sensible coat, {it} is where you can have some fun.
    // Indoors, {it} goes into a pocket until it is needed again.
    // On an early dog walk, {it} is the first thing you will look for.
  | Frost on the pavement? Pull on {this}.
    // It is cold enough to see your breath, so bring {this}.
  | Hair not cooperating? {it} has it covered.

trapper hat: trapper hat s | winter days, ski trips, snowy walks, cold commutes
  | With its ear flaps down, {it} covers the parts that other hats leave out in the cold.
  | Wear it with a parka or your biggest coat.
    // Measure around your head, just above the ears, to check the size.
  | ear flap hat, winter hat, ushanka
  | You will be glad you took {them} when the wind has an edge.
    // Flaps up or flaps down, {it} has more character than the average winter hat.
    // For standing about on a freezing touchline, {it} is hard to beat.
    // At a bus stop in January, {it} makes the wait feel shorter.
    // On a winter trip, {it} will be in all the photographs.
  | Let it snow. We have {this}.
  | Your ears have requested {this}.

scarf: scarf s | everyday wear, travel, cool mornings, weekend walks
  | {it} changes the look of a coat you wear every day.
  | Loop it once, knot it, or let it hang loose.
    // Store it folded or rolled, away from anything that could snag it.
  | neck scarf, wrap, everyday scarf
  | Worn close to the face, {it} is the first thing that people notice.
    // With no size to guess, {it} is simple to give.
    // Keep {them} in your bag for draughty trains and cool evenings.
    // Tied a different way each day, {it} gives plain clothes some variety.
    // On a trip, {it} makes the same few clothes look like more.
  | Same coat as yesterday, plus {this}.
  | Outfit missing something? It is probably {this}.

neck warmer: neck warmer/snood s | cold days, skiing, cycling, dog walks, cold commutes
  | With no loose ends to tie, {it} closes the gap between collar and chin.
  | Pull it up when the wind picks up.
    // Keep it in a coat pocket from autumn onwards.
  | snood, neck gaiter, tube scarf
  | Pulled on in a second, {it} stays put where a scarf would flap.
    // Under a jacket, {it} takes up less room than a scarf.
    // When the day warms up, {it} goes into a pocket.
    // On a bike or a chairlift, {it} has no ends to catch.
    // With {them}, the coat you already own feels ready for a colder day.
  | Pull {this} up to your chin and head out.
  | All of the scarf, none of the tangle: {this}.

gloves: gloves p | cold days, commuting, frosty mornings, dog walks
  | With {them}, your hands can come out of your pockets.
  | Measure around your palm to check the size.
    // Let them dry flat, away from the radiator.
  | winter gloves, pair of gloves, cold weather gloves
  | At the bus stop or on a long walk, {it} make the cold easier to ignore.
    // Keep {them} in your coat pockets and the first cold morning is no surprise.
    // With a plain coat, {it} are the finishing detail.
    // Scraping the windscreen is a less miserable job in {them}.
    // Keep {them} as the spare pair for the day that one goes missing.
  | There is frost on the railings, so it is time for {this}.
  | Cold hands are optional. See {this}.

mittens: mittens p | cold days, snow days, frosty mornings, cold commutes
  | {it} keep your fingers together when the cold sets in.
  | Tuck the cuffs under your sleeves to keep the draught out.
    // Let them dry flat, away from the radiator.
  | mitts, winter mittens, pair of mittens
  | For snowballs and sledges, {it} are the classic choice.
    // There are no fingers to line up, so {it} go on in a moment.
    // Waiting for a bus in January is easier with {them}.
    // On a long walk, {it} let you swing your arms and forget your pockets.
    // Beside a dark winter coat, {it} are where you can have some fun.
  | A hot drink, held in {this}.
  | Fingers are happier together. Ask {this}.

baby bodysuit: baby bodysuit s | everyday wear, playtime, naps, first photos
  | In the early months, {it} is the outfit and the layer under it.
  | If in doubt, go up a size, as babies soon catch up.
    // Wash it before the first wear.
  | baby grow, baby clothes, newborn outfit
  | With several changes a day, {it} will never sit in the drawer for long.
    // Keep {them} in the changing bag as the spare that saves the day.
    // New parents can never have too many, so {it} is a present that gets used.
    // On its own on a warm day or under layers on a cold one, {it} is always in use.
    // Unlike a top, {it} does not ride up when they are picked up.
  | Tiny outfit of the day: {this}.
  | Small clothes, big day. Starring {this}.

bib: bib s | mealtimes, weaning, teething days, meals out
  | {it} takes the mess so that the outfit does not have to.
  | Always take it off before a nap.
    // Rinse it straight after the meal, before anything dries on.
  | baby bib, feeding bib, weaning bib
  | From milk to first spoonfuls, {it} saves a change of clothes.
    // Keep {them} in your bag and lunch out is less of a gamble.
    // At several meals a day, {it} will be in a lot of photographs.
    // With {them} on, they can try the spoon themselves.
    // Leave {them} at the grandparents' and there is one less thing to pack.
  | Dinner is served, mostly on {this}.
  | Purée happens. {it} is ready.

baby shoes: baby shoes/baby booties p | first photos, special occasions, family visits, days out
  | {it} finish the smallest outfit in the house.
  | Measure the foot before you order, as ages are only a guide.
    // Small feet grow fast, so check the fit every few weeks.
  | baby booties, infant shoes, baby gift
  | Long after they are outgrown, {it} are the kind of thing that gets kept.
    // Wrapped up for a baby shower, {it} are the present that gets passed round the room.
    // In the photographs, {it} show just how small those feet once were.
    // For a first party or a family gathering, {it} complete the outfit.
    // Set beside a grown-up pair, {it} are a lovely way to share the news.
  | Ten small toes, tucked into {this}.
  | Nowhere to be, and {this} to get there in.

baby blanket: baby blanket s | pram rides, cuddles, tummy time, first photos, family visits
  | {it} goes wherever the baby goes, and may well become the favourite.
  | Keep it in the changing bag, so that there is always somewhere familiar to lie.
    // Wash it before first use, and follow safer sleep advice.
  | pram blanket, nursery blanket, newborn gift
  | On the floor, in the pram or in your arms, {it} brings a bit of home along.
    // Over your shoulder or across your knees, {it} is in use all day.
    // Long after the baby days, {it} is the kind of thing that families keep.
    // Spread on a friend's floor, {it} is a familiar place to kick.
    // Photograph them on {them} each month, and watch how they grow.
  | All wrapped up in {this}.
  | First favourite thing, possibly: {this}.

rattle: rattle s | playtime, tummy time, pram rides, car journeys
  | {it} rewards a small shake with a satisfying noise.
  | Check the age guidance, and stay close while they play.
    // Wipe it clean often, and look it over for wear.
  | baby rattle, baby toy, first toy
  | For hands that are just learning to hold on, {it} is a first discovery.
    // Shake {them} gently to one side and watch a small head turn.
    // Tucked into the changing bag, {it} is ready for the next long wait.
    // During a nappy change, {it} gives busy hands something to do.
    // Once it is outgrown, {it} is the kind of thing that goes in the memory box.
  | Shake, listen, repeat, with {this}.
  | Their first musical instrument: {this}.

kimono: kimono s | layering, holidays, summer evenings, slow mornings
  | Thrown over plain clothes, {it} becomes the outfit.
    // Much of the pleasure of {them} is in the way that it moves.
  | Keep what is underneath simple.
    // Check the length from shoulder to hem, and the width across the sleeves.
  | kimono jacket, kimono robe, cover up
  | Reach for {them} when a jacket would be too stiff.
    // Open or tied at the waist, {it} gives you two different shapes.
    // Pack {them} for a trip, and cool evenings are taken care of.
    // At home, {it} makes a slow breakfast feel like an occasion.
  | Throw on {this} and the outfit is done.
  | Jeans and a T-shirt were fine. Then came {this}.

fleece: fleece/fleece jacket s | layering, dog walks, camping trips, cold mornings
  | {it} adds a layer without the bulk of a coat.
    // On a day between seasons, {it} is just enough.
  | Allow room for a layer underneath when you check the size.
    // Wash it inside out, and skip the fabric softener.
  | fleece jacket, fleece top, mid layer
  | Wear {them} on top in autumn, and under a coat in winter.
    // Keep {them} by the door for the quick trips outside.
    // At a chilly desk, {it} lets the heating wait a little longer.
    // On a campsite, {it} is what you reach for as the sun goes down.
  | A cool morning is all the reason you need for {this}.
  | Too warm for a coat and too cool without? Enter {this}.

gilet: gilet/body warmer s | layering, autumn days, dog walks, weekends outdoors
  | {it} adds a layer where you need it and leaves your arms free.
    // When a coat is too much and a jumper too little, there is {this}.
  | Check the size with a jumper in mind.
    // Try it under a coat on the coldest days.
  | body warmer, sleeveless jacket, layering vest
  | Driving or gardening, you can keep {them} on and still move.
    // Over a shirt or a hoodie, {it} keeps the same clothes in use for longer.
    // Keep {them} by the door for the quick trips outside.
    // From the first cool morning to the last, {it} has a long season.
  | A bright, cold morning calls for {this}.
  | All of the layer, none of the sleeves: {this}.

dungarees: dungarees/overalls p | everyday wear, weekends, days out, festivals
  | {it} are a relaxed answer to the question of what to wear.
    // With {them}, most of the outfit is settled in one go.
  | Check the length through the body as well as the leg.
    // Turn up the hems to show a little ankle or a good sock.
  | overalls, bib overalls, all in one
  | Change the top underneath, and {it} are a different outfit.
    // Nothing comes untucked in {them}, however busy the day.
    // Over a vest in July or a jumper in November, {it} work all year.
    // {it} go with trainers, boots and sandals alike.
  | A busy Saturday calls for {this}.
  | One piece, no decisions. Thank goodness for {this}.

wedding dress: wedding dress/wedding gown s | church weddings, civil ceremonies, garden weddings, vow renewals
  | {it} is for a day that you will look back on for the rest of your life.
    // Once {this} is chosen, the shoes, the flowers and the rest can follow.
  | Go by measurements, and leave time for alterations.
    // Try it on with the shoes that you will wear on the day.
  | bridal gown, bridal dress, wedding gown
  | Picture {them} in your venue, with your hair as you plan to wear it.
    // Years from now, {it} will be what everyone looks at in the album.
    // From the first look to the last dance, {it} is with you all day.
    // Putting {them} on is the moment when the day becomes real.
  | Picture the moment when you walk in wearing {this}.
  | You said yes once already. Now look at {this}.

tracksuit: tracksuit s | everyday wear, travel days, weekends, warm-ups
  | {it} is a whole outfit for the days with no dress code.
    // With top and bottom already matched, {it} needs no thought at all.
  | Check the measurements of both halves.
    // Wash both halves together, so that they stay the same shade.
  | jogging suit, matching set, two piece set
  | Worn together or apart, {it} gives you more than one outfit.
    // For an early flight or a cold touchline, {it} is the obvious thing to wear.
    // {it} goes on over your kit for the trip to training and back.
    // Add clean trainers and a coat, and {it} can go out for coffee.
  | Today's dress code is {this}.
  | Running is optional in {this}.

sleep mask: sleep mask s | travel, naps, light mornings, long flights
  | {it} is for when the room will not get dark.
    // Pull down {this}, and bedtime is whenever you say it is.
  | Leave it under your pillow, where you can find it by feel.
    // Give it a few nights, as it can take a little getting used to.
  | eye mask, sleeping mask, travel mask
  | Keep {them} in your hand luggage for the overnight flight.
    // On a summer morning, {it} stands between you and the sunrise.
    // With {them} on, someone else can carry on reading.
    // After a night shift, {it} makes up for thin curtains.
  | Pull down {this} and let the world carry on without you.
  | The sun is up at five. With {this}, you need not be.

tights: tights p | everyday wear, work, evenings out, cooler days
  | {it} finish an outfit from hem to shoe.
    // {it} keep skirts and dresses in use when the weather turns.
  | Take off your rings before you put them on.
    // Wash them in a mesh bag, so that nothing catches.
  | hosiery, legwear, pantyhose
  | Keep {them} as the spare pair, and a ladder will not spoil the day.
    // The same dress looks different with {them} underneath.
    // On the coldest days, {it} can go under trousers too.
    // With boots or with heels, {it} tie the top of an outfit to the bottom.
  | Your summer dresses can stay out, thanks to {this}.
  | Too cold for a skirt? Not with {this}.

shawl: shawl s | weddings, cool evenings, travel, dinners outside
  | {it} is the layer to take when you do not want a coat.
    // Over bare shoulders, {it} lets you stay outside a little longer.
  | Fold it for storage, as a hanger can pull it out of shape.
    // A brooch will hold it just where you want it.
  | wrap, shoulder wrap, evening wrap
  | Worn open or wound like a scarf, {it} is useful all year.
    // With no size to guess, {it} is simple to give.
    // On a plane or a train, {it} doubles as a small blanket.
    // A plain dress is ready for the evening once you add {them}.
  | When the evening cools, you will be glad of {this}.
  | Bring a layer, they said. Bring {this}.

stroller: stroller/pram/pushchair s | daily walks, errands, days out, nursery runs
  | {it} is for every outing with a small passenger.
    // With {them}, the two of you can get out of the house.
  | Check the age and weight guidance before you order.
    // Measure your hallway and your car boot first.
  | pushchair, buggy, baby travel
  | {it} will be part of most days for a good while.
    // A walk round the block with {them} can rescue a long afternoon.
    // On a long day out, {it} gives small legs, and your arms, a rest.
    // Kept at the grandparents', {it} is one less thing to load into the car.
  | Fresh air for two, thanks to {this}.
  | Leaving the house takes an hour now, but {this} is ready.
`;
