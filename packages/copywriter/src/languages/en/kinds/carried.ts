export const carried = `
handbag: handbag s | work, evenings out, weekends in town, lunch with friends, family occasions
  | {it} carries the essentials and finishes the outfit at the same time.
    // From the morning's first errand to a late dinner, {it} keeps phone, keys and wallet in one place.
    // {it} keeps the day's essentials together and makes the rest of the outfit look planned.
    // Take {them} to work in the morning and straight on to dinner afterwards.
  | Match it to your shoes, or let it be the one contrast in what you wear.
    // Empty it now and then, and store it somewhere dry, out of the sun.
  | purse, day bag, everyday handbag, going out bag
  | Set down beside you at a table, {it} is as much a part of the outfit as your shoes.
    // Keep {them} packed by the door and leaving the house takes seconds.
    // {it} takes everything that your pockets cannot.
    // Even your oldest coat looks different beside {them}.
    // With {them} on your arm, the simplest clothes look like a proper outfit.
  | Jeans, a plain top and {this}. That is the whole outfit.
    // Today's outfit was planned around {this}.
    // Wherever today is going, {this} is going too.
  | Getting dressed is quicker when you start with {this} and work backwards.
    // Some days the bag is the outfit. Today it is {this}.
    // You do have a bag already. You do not have {this}.

tote bag: tote bag/tote/shopper/beach bag/shopping bag s | shopping, commuting, errands, market mornings, days out
  | When the day involves a bit of everything, {this} is the one to grab on the way out.
    // One bag instead of three: {it} takes the odds and ends that a day collects.
    // {it} is the bag for days with more than one stop.
    // Shopping, work things or whatever the day hands you, {this} carries it without fuss.
  | Keep a small pouch inside so that your keys are easy to find.
    // Put the heaviest things in first, and it will hang better.
  | shopper bag, carryall, everyday tote, shopping bag
  | Keep {them} by the door, and the trip to the shops needs no carrier bag.
    // A book, a snack and a spare layer can all go in {them}, with no packing plan required.
    // On a weekday {it} goes to work, and on Saturday to the market.
    // Carried with a smart coat or with shorts, {it} never looks out of place.
    // There is nothing to work out with {them}: drop your things in and go.
  | Out for one thing, home with six. Good thing {this} came along.
    // Packed for wherever the day goes: {this}.
    // Off to the market with a short list and high hopes for {this}.
  | A book, lunch and whatever you pick up on the way: it all goes in {this}.
    // You will only need a small bag, you said. Take {this} anyway.
    // Just popping out for milk? Bring {this}. We know how that goes.

shoulder bag: shoulder bag/hobo bag/baguette bag s | work, weekends, lunch with friends, dinners out, shopping trips
  | Carried on the shoulder, {it} keeps your things close and your hands free.
  | It goes as well with a blazer as with a T-shirt and jeans.
    // Swap shoulders now and then on a long day.
  | handbag, shoulder purse, day bag
  | Dressed up or down, {it} moves from daytime to evening without a swap.
    // You can reach into {them} without breaking stride.
    // Over a coat in winter or a bare arm in summer, {it} is in use all year.
    // With {them} on your shoulder, even the plainest clothes look thought about.
    // On a busy street, {it} stays tucked under your arm.
  | Over the shoulder and out of the door with {this}.
    // A slow walk through town with {this}.
  | One bag for the whole week, and it is {this}.
    // Shoulder, meet {this}. You will be seeing a lot of each other.

crossbody bag: crossbody bag/saddle bag/sling bag s | travel, festivals, sightseeing, errands, dog walks
  | Worn across the body, {it} keeps your essentials in reach and both hands free.
  | Swing it round to the front in a crowd.
    // Wear it at hip height, where your hand falls naturally.
  | crossbody purse, cross body bag, hands free bag
  | On a day of walking, {it} stays put while you hold a coffee, a map or someone's hand.
    // On a busy train or in a market, {it} sits where you can keep an eye on it.
    // There is no need to put {them} down, so there is less chance of leaving it behind.
    // Over a coat or a T-shirt, {it} goes on in one move.
    // With a pushchair or a suitcase to steer, {it} is one thing you need not hold.
  | Coffee in one hand, camera in the other, everything else in {this}.
    // Off to see the city, with {this} and not much else.
  | Hands free, keys found, plans open. That is a day with {this}.
    // Two free hands, courtesy of {this}.

clutch: clutch/clutch bag/evening bag s | weddings, parties, dinner dates, nights at the theatre
  | On evenings when you only need the essentials, {it} is all there is to carry.
  | Tuck it under your arm and keep the rest of the outfit simple.
    // Check the size against your phone before the big night.
  | evening bag, clutch purse, occasion bag
  | Held in one hand, {it} dresses up a simple outfit the way a piece of jewellery does.
    // Resting on the table beside your plate, {it} is part of the look all evening.
    // The outfit you wore to the last wedding looks different with {them} in your hand.
    // {it} goes from the ceremony to the dance floor without getting in the way.
    // With no pockets in a party outfit, {it} gives your keys somewhere to go.
  | Phone, lipstick, keys and {this}. The evening can start.
    // All dressed up, with {this} to finish.
  | Pack for the party, not for every emergency. {it} will keep you honest.

bucket bag: bucket bag s | weekends, lunch dates, days in town, shopping trips, holidays
  | With its rounded shape, {it} takes the odds and ends that flat bags struggle with.
  | It softens a tailored jacket and suits a summer dress just as well.
    // Keep your keys in a small pouch, so that they do not sink to the bottom.
  | bucket purse, handbag, day bag
  | Relaxed without being scruffy, {it} looks right on weekdays and weekends alike.
    // Among so many square bags, {it} stands out by shape alone.
    // There is no careful packing with {them}: things simply drop in.
    // A tailored coat looks a little softer with {them} beside it.
    // {it} goes to lunch and the shops without a change of bag in between.
  | Drop it all in {this} and go.
    // Out for the afternoon with {this}.
  | If your packing method is to throw it in, {this} understands.

belt bag: belt bag/bum bag/fanny pack/waist bag s | festivals, dog walks, travel days, sightseeing, concerts
  | {it} keeps the small essentials on you and your hands free.
  | Wear it at the waist, or slung across your chest.
    // Check the strap length over the coat you plan to wear.
  | bum bag, fanny pack, waist bag
  | {it} is the pocket that your outfit came without.
    // With {them} on, there is nothing to hold and nothing to put down.
    // Tickets and keys stay within reach in {them}, even in a crowd.
    // On a dog walk, {it} leaves you a hand for the lead and one for the ball.
    // {it} is enough for the days when a whole bag would be too much.
  | Dancing, walking or running for a train, {this} stays on.
    // Travelling light today, with {this}.
  | No pockets? No problem. {it} goes where you go.

bag: bag s | everyday use, work, weekends, days out, travel
  | {it} gives the things you carry every day one place to be.
  | Keep it packed by the door and mornings get easier.
    // Empty it now and then, and store it somewhere dry.
  | day bag, everyday bag, casual bag
  | Take {them} along, and your hands are free for the rest of the day.
    // Pick {them} up on the way out and your pockets can stay empty.
    // Swap your usual bag for {them} and familiar clothes look different.
    // Packed once, {it} saves you gathering the same few things each morning.
    // Out with you most days, {it} soon becomes part of how you dress.
  | Keys, phone and the rest of the day, all in {this}.
    // Packed and ready by the door: {this}.
  | Somewhere to put everything, and nice to look at too: {this}.

backpack: backpack/rucksack/daypack s | commuting, travel, day trips, weekends away, days in town
  | {it} carries what the day needs and leaves both hands free.
    // With the load spread over both shoulders, {it} makes the walk, the bike or the stairs easier.
    // {it} keeps everything for the day in one place and out of your hands.
    // From the morning commute to a day out of town, {it} is the one bag that does both.
  | Keep the heaviest things closest to your back, and use both straps.
    // Adjust the straps so that it sits high on your back.
  | rucksack, daypack, everyday backpack, commuter backpack, travel backpack
  | On a crowded platform, {it} leaves you a hand for the rail and one for the coffee.
    // Pack {them} the night before and the morning is one job shorter.
    // Lunch, a spare layer and something to read can all come along in {them}.
    // When you are on your feet all day, {it} is easier to carry than a bag on one arm.
  | Packed last night and waiting by the door: {this}.
    // All you need for a day away is a train ticket and {this}.
    // Wherever today goes, {this} is coming too.
  | Both hands free and the whole day on your back, thanks to {this}.
    // Carry it all and still hold a coffee. That is the point of {this}.
    // Office, hills or airport? {it} is ready for any of them.

messenger bag: messenger bag/satchel s | commuting, work, lectures, days in town
  | Worn at your side, {it} lets you reach your things without taking it off.
  | Wear it across the body when you are walking any distance.
    // Shorten the strap for cycling, so that it does not swing round.
  | satchel, courier bag, work bag
  | Between the train, the bike and the desk, {it} keeps the working day within reach.
    // Swing {them} to the front on a busy train, and round to the back for the walk.
    // Less formal than a briefcase and tidier than a backpack, {it} suits most places of work.
    // With {them} across your body, both hands are free for doors and tickets.
    // {it} goes from a morning meeting to an evening out without looking wrong at either.
  | Swing {this} round, grab what you need, keep moving.
    // The morning commute, with {this} across one shoulder.
  | For people who are always on their way somewhere: {this}.

briefcase: briefcase s | work, business trips, client meetings, interviews
  | {it} keeps the working day in order, from the first train to the last meeting.
  | It sharpens up a casual jacket as readily as it goes with a suit.
    // Check the measurements against your laptop and your largest folder.
  | work bag, business bag, document bag
  | Set down beside a meeting table, {it} says that you came prepared.
    // Papers arrive flat and in order when they travel in {them}.
    // Close {them} at the end of the day, and work stays inside until morning.
    // Everything for the meeting stays together in {them}, so nothing is left on the printer.
    // For a first job or a promotion, {it} marks the step up.
  | Monday looks a little more organised with {this}.
    // The working week looks better with {this} beside the desk.
  | Papers in, head clear. {it} is ready for work if you are.

laptop bag: laptop bag s | work, commuting, lectures, business trips
  | When your desk changes from day to day, {this} takes the computer along.
  | Measure your laptop before you order, as screen size alone can mislead.
    // Wrap the charger in something soft, so that it does not press on the lid.
  | computer bag, work bag, laptop carrier
  | By giving your computer a place of its own, {this} keeps it apart from keys and lunch.
    // Pack {them} once and any table can be your desk.
    // Between home and the office, {it} keeps the working day in one piece.
    // With {them}, moving from one meeting to the next is a single trip.
    // {it} saves you carrying a computer under one arm and a coat under the other.
  | Café today, library tomorrow, {this} every time.
  | Your office, ready to leave when you are: {this}.

duffel bag: duffel bag/duffle bag/holdall/gym bag/travel bag/weekend bag/sports bag s | weekends away, travel, gym sessions, road trips, overnight stays
  | For the trips that do not call for a suitcase, {it} is the one to pack.
  | Roll your clothes and put shoes in first to make the most of the space.
    // Air it after each trip before you put it away.
  | holdall, weekender bag, overnight bag, gym bag
  | Easy to swing into a car or onto a luggage rack, {it} suits last-minute plans.
    // There is no system to packing {them}: clothes go in, and off you go.
    // Gym kit on Tuesday and a change of clothes on Friday, {it} takes both.
    // On station stairs, {it} goes up with you and needs no lift.
    // {it} tucks into the gaps in a car boot that a suitcase would waste.
  | Friday evening, {this} and somewhere else to be.
    // Packed in ten minutes, gone for two days, with {this}.
  | Two nights away and ten minutes to pack. {it} was waiting for this.

suitcase: suitcase s | holidays, business trips, city breaks, family visits, weekends away
  | From the bedroom floor to the hotel room, {it} keeps a whole trip in one place.
  | Check your airline's size limits before you fly.
    // Pack heavy things at the bottom, and leave a little room for the journey home.
  | luggage, travel case, holiday luggage
  | Open on the bed a week early, {it} is the first sign that a trip is really happening.
    // With everything folded into {them}, there is only one thing to keep track of.
    // Between trips, {it} is somewhere to keep the out-of-season clothes.
    // When the taxi is outside, {it} is one thing to pick up instead of five.
    // Wherever you stay, {it} doubles as a chest of drawers.
  | The holiday starts the moment {this} comes out.
    // Passport found, tickets booked, and {this} is ready to go.
  | Step one: get {this}. Step two: decide where.

toiletry bag: toiletry bag/wash bag s | travel, holidays, overnight stays, business trips, camping
  | {it} keeps toothbrush, tubes and bottles together and away from your clothes.
  | Leave it packed with travel sizes and you are always half ready to go.
    // Leave it open to dry when you get home.
  | wash bag, dopp kit, travel toiletry bag
  | In an unfamiliar bathroom, {it} keeps your routine exactly where you left it.
    // When everything lives in {them}, packing the bathroom takes a minute.
    // At home, {it} keeps a shared shelf from turning into a muddle.
    // On a campsite, {it} gets everything to the shower block in one trip.
    // With {them}, nothing is left behind on the edge of a hotel basin.
  | Toothbrush, razor, tiny shampoo: all aboard {this}.
  | Never unpack a loose toothbrush again. Use {this}.

makeup bag: makeup bag/cosmetic bag s | travel, everyday use, overnight stays, touch-ups on the go
  | {it} rounds up the lipsticks and brushes that otherwise roam around your bag.
  | Keep your daily favourites in it and leave the rest at home.
    // Empty it now and then, and throw out anything that has dried up.
  | cosmetic bag, makeup pouch, beauty bag
  | At home or away, {it} means no more digging for the one thing you need.
    // With everything in {them}, getting ready somewhere else is easy.
    // With the everyday things in {them}, the edge of the sink stays clear.
    // {it} goes from the bathroom shelf into a suitcase with no repacking.
    // A loose lid matters less when the makeup is in {them} and not among your clothes.
  | All the daily favourites, finally together in {this}.
  | The missing lipstick was never missing. It just needed {this}.

pouch: pouch s | cosmetics, cables, pens, odds and ends
  | {it} gathers up the small things that sink to the bottom of a bag.
  | Move it from one bag to the next and nothing gets left behind.
    // Check the size against the longest thing that you want to keep in it.
  | small pouch, travel pouch, organiser pouch
  | In a tote, a drawer or a suitcase, {it} turns a jumble into one thing to pick up.
    // Give {them} one job, such as cables or cosmetics, and you will always know where to look.
    // Changing bags is one move when the small things are already in {them}.
    // On a flight, {it} keeps the few things you need within reach.
    // Put a small present inside, and {it} is the wrapping too.
  | Charger, lip balm, spare hair tie: {this} has the lot.
  | The fix for the bottom of your bag is {this}.

wallet: wallet s | everyday use, travel, nights out, the commute, weekend errands
  | {it} keeps cards and cash together, so you are not hunting for them at the till.
    // Taken out several times a day, {it} is one of the things you see and handle most.
    // {it} keeps the things you pay with in one tidy place.
    // Used several times a day, {it} is a small thing worth choosing well.
  | Moving in is a good moment to clear out the old receipts.
    // Carry only the cards you use, and it will keep its shape for longer.
  | card wallet, money wallet, everyday wallet
  | With everything in {them}, there is only one thing to check for at the door.
    // On the café table or the shop counter, {it} is seen more often than you might think.
  | Paying is never fun, but {this} helps a little.
    // Keys, phone and {this}. All present.
  | Is your old wallet held together by receipts? {it} would like a word.
    // It will not make the bill any smaller, but {this} makes paying look better.

card holder: card holder s | everyday use, travel, nights out, commuting
  | If you rarely carry cash, {it} is all the wallet you need.
  | Put the card you use most at the front.
    // Count the cards you really use before you choose.
  | card case, card wallet, travel card holder
  | With only what you really use inside, {it} leaves your pockets lighter.
    // At the ticket gate or the till, {it} has the right card close to hand.
    // On a night out, {it} lets the big wallet stay at home.
    // {it} slips into the small bags that a wallet would fill.
    // Keep your travel cards in {them}, and the rest can stay safely at home.
  | Travel light today, with only {this} in your pocket.
  | Carry the cards, lose the clutter. Switch to {this}.

coin purse: coin purse s | loose change, holiday money, parking money, small keepsakes
  | {it} stops coins from rattling around your pockets.
  | It is just as handy for rings or earbuds when you travel.
    // Empty it into a jar now and then, and see how it adds up.
  | change purse, coin pouch, small purse
  | At the market stall or the parking meter, {it} has the right change ready.
    // With the coins in {them}, your wallet can stay flat.
    // Dropped into any bag, {it} keeps the smallest things findable.
    // Abroad, {it} keeps one currency apart from the other.
    // Handed to a child with a few coins inside, {it} makes a trip to the shop an event.
  | A small home for small change: {this}.
  | All those coins in all those coat pockets could be living in {this}.

keyring: keyring/keychain s | house keys, car keys, spare keys, a locker key
  | {it} makes your keys easier to spot, and harder to mix up with anyone else's.
  | Hang it from a bag if your keys already have company.
    // Use the edge of a coin to open the ring, and spare your nails.
  | keychain, key ring, key holder
  | Every time you come home, {it} is the first thing in your hand.
    // Put the spare set on {them} and you will know at a glance which is which.
    // For something so small, {it} gets seen a great many times a day.
    // Handed over with the key to a first home or a first car, {it} marks the day.
    // At the bottom of a bag, {it} gives your fingers something to find.
  | New keys or old, they look better on {this}.
    // Home again, with {this} in the lock.
  | Your keys are in there somewhere. {it} will help you spot them.

phone case: phone case s | everyday use, travel, work, nights out
  | You look at your phone all day, and {this} makes it recognisably yours.
  | Check your exact phone model before you order.
    // Take it off now and then, and wipe away any grit inside.
  | phone cover, mobile case, phone accessory
  | For a change that takes seconds, {it} makes a familiar phone feel different.
    // Face down on the table, a phone in {them} is easy to pick out from the rest.
    // {it} is the one accessory that comes with you whatever you are wearing.
    // {it} puts a layer between your phone and the keys in your bag.
    // In every mirror photo, {it} is right in the middle.
  | Same phone, different outfit, thanks to {this}.
    // New look for an old phone: {this}.
  | Which phone on the table is yours? The one in {this}.

sunglasses: sunglasses p | summer days, holidays, city walks, festivals, weekends away
  | When the sun comes out, {this} finish whatever you are wearing.
    // Worn on your face or pushed up into your hair, {it} make the simplest outfit look ready for a holiday.
    // {it} are the first thing to pick up on a bright morning.
    // Any outfit looks like summer once you add {them}.
  | Keep them in a case between outings, away from your keys.
    // Clean the lenses with a soft cloth, not the hem of your T-shirt.
    // Take them off with both hands, and the frame keeps its shape for longer.
  | shades, summer sunglasses, fashion sunglasses, sunnies
  | Keep {them} in your bag, and a sunny afternoon will never catch you out.
    // {it} change your look in the second that it takes to put them on.
    // There are bright days in every season, so you can wear {them} all year.
    // Even hooked over a collar, {it} add something to an outfit.
  | An afternoon with no plans looks better through {this}.
    // The first table outside this year calls for {this}.
    // Blue sky is all the excuse we need for {this}.
  | The quickest way to look as if you are on holiday: {this}.
    // The sun came out for five minutes. Naturally, so did {this}.
    // Late night? Nobody needs to know. Put on {this}.

glasses: glasses/eyeglasses p | everyday wear, work, weekends, evenings out
  | Worn more often than anything else you own, {it} become part of how people picture you.
  | Compare the measurements with those printed inside your current pair.
    // Ask your optician whether the frame will take your prescription.
  | eyeglasses, spectacles, glasses frames
  | {it} give you a different look without a single new piece of clothing.
    // In every conversation and every photograph, {it} are right at the centre.
    // Keep {them} as a second pair, and you have a choice in the morning.
    // If you have worn one shape for years, {it} are a chance to try another.
    // On the mornings when contact lenses are too much trouble, {it} are ready.
  | A fresh look for a familiar face: {this}.
  | The one accessory you wear all day may as well be {this}.

reading glasses: reading glasses p | close work, books, menus, small print
  | {it} are the pair to keep wherever the small print turns up.
  | Check the strength you need before you order.
    // Keep them in a case, not on the sofa.
  | readers, reading spectacles, reading eyewear
  | By the bed or in your bag, {it} save you holding things at arm's length.
    // Leave {them} where you read most, and stop searching the house.
    // For a label in a shop or a recipe in the kitchen, {it} are good to have close by.
    // Keep {them} as the spare pair, and the search is over.
    // Threading a needle or reading a label is less of a struggle with {them}.
  | One more chapter is no effort with {this}.
  | The menu did not get smaller. Still, {this} will help.

necklace: necklace s | everyday wear, special occasions, dinners out, weddings, date nights
  | {it} draws the eye to the neckline and makes a plain top look dressed.
    // Worn alone or layered with others, {it} is an easy way to finish whatever you have on.
    // {it} is the finishing touch for an open collar, a plain tee or an evening out.
    // Wear {them} by day with a shirt, and leave it on for the evening.
  | Give it an open collar or a simple crew neck to sit against.
    // Keep it clear of perfume, and take it off before bed.
    // Hang it up or lay it flat, away from other pieces, to avoid tangles.
  | fashion necklace, necklace gift, everyday necklace, occasion necklace
  | Against a white shirt or a dark jumper, {it} is all the decoration you need.
    // Put {them} on last, and clothes you have had for years look freshly chosen.
    // Worn often enough, {it} becomes the piece that people know you by.
    // Across a table or on a video call, {it} is right where people look.
  | The last thing on before leaving the house: {this}.
    // A plain neckline, and {this} to finish it.
    // A white shirt needs nothing more than {this}.
  | Outfit missing something? Try {this}.
    // Your plainest top has been waiting for {this}.
    // No time to change? Add {this} and go.

pendant: pendant/pendant necklace/locket s | everyday wear, special occasions, workdays, evenings out
  | Close to the heart and easy to wear, {it} is the kind of piece that gathers meaning.
    // {it} sits at the centre of an outfit and gives it a point of focus.
  | A V-neck frames it especially well.
    // Take it off at night and lay it flat, so that it does not tangle.
  | pendant necklace, everyday necklace, pendant gift
  | Over a jumper or inside an open collar, {it} sits where people look.
    // Given for a birthday or bought for no reason, {it} soon has a story attached.
    // With {them} on, a plain top needs nothing else.
    // Layered with a shorter chain, {it} becomes the point that the eye settles on.
  | One small detail for today: {this}.
    // Leave the collar open today, and let {this} show.
  | Some pieces you put on and forget to take off. {it} may be one.

choker: choker s | parties, evenings out, gigs, date nights, festivals
  | Sitting close to the neck, {it} makes the most of an open neckline.
  | Wear it alone, or above a longer chain.
    // Measure around your neck, and allow a finger's width.
  | choker necklace, short necklace, party choker
  | With an evening outfit or a plain tee, {it} changes the mood in one step.
    // {it} stays in view above necklines that would hide a longer chain.
    // With your hair up, {it} is the only jewellery you need.
    // An off-the-shoulder top looks finished with {them}.
    // {it} gives the longer necklaces you own something to be layered with.
  | Put your hair up and let {this} do the rest.
  | Short necklace, strong opinion: {this}.

earrings: earrings p | everyday wear, special occasions, parties, weddings, dinners out
  | {it} frame the face and make even a T-shirt look dressed.
    // On video calls and across dinner tables, {it} are the jewellery people notice first.
    // {it} are the quickest way to finish an outfit, whatever you are wearing.
    // Put on {this} and a simple top is ready to go out.
  | Put your hair up, or tuck it behind one ear, to show them off.
    // Store them as a pair, and put them on after hairspray and perfume.
  | everyday earrings, occasion earrings, fashion earrings, earrings gift
  | When you have only two minutes to get ready, {it} make the most difference.
    // Scarves and high collars hide a necklace, but {it} stay in view.
    // With your hair up {it} take centre stage, and with it down they show in glimpses.
    // Easy to pack, {it} give a holiday wardrobe an extra look.
  | The finishing touch for today: {this}.
    // Tuck your hair back and let {this} be seen.
    // The plainest top is ready to go out once you add {this}.
  | No time to get ready? Put on {this} and nobody will know.
    // Put your hair up. {it} want to be seen.
    // The outfit was fine. Then came {this}.

hoop earrings: hoop earrings p | everyday wear, nights out, weekends, holidays, parties
  | Hoops never really go out of fashion, and {this} show why.
  | Put your hair up and let them do the rest.
    // Check the diameter against a pair you own, as photos can mislead.
  | hoops, everyday hoops, round earrings
  | With a sweatshirt or with a suit, {it} look as though they belong.
    // With their simple curve, {it} suit almost any neckline.
    // Put {them} on in the morning and they will still look right at midnight.
    // With your hair down, {it} show just enough.
    // Even on a video call in an old jumper, {it} make you look ready.
  | Any outfit, plus {this}. It always works.
    // Hair pulled back to show off {this}.
  | When nothing else is working, try {this}.

stud earrings: stud earrings p | everyday wear, work, travel, special occasions
  | Sitting close to the ear, {it} add a detail without getting in the way.
  | Wear them alone, or next to a hoop.
    // Put the backs on when you take them out, so that nothing goes missing.
  | studs, ear studs, small earrings
  | Quiet enough for work and right for everything after, {it} rarely need changing.
    // With nothing dangling, {it} keep clear of scarves and collars.
    // Beside a bold necklace or on their own, {it} never crowd an outfit.
    // In a second piercing, {it} sit neatly beside whatever is in the first.
    // On a trip, {it} are the one pair that will do for everything.
  | Put on {this} in the morning and forget about them.
    // A small detail, close up: {this}.
  | Small, simple and right with everything: {this}.

bracelet: bracelet s | everyday wear, special occasions, evenings out, holidays, weddings
  | Under a cuff or stacked with others, {it} catches the eye whenever you move your hand.
    // {it} adds a detail at the wrist, where you can enjoy it all day.
    // Wear {them} alone for a simple look, or beside your watch for a fuller one.
  | To check the size, measure your wrist and allow a finger's width.
    // Put it on after hand cream and perfume, and take it off at night.
  | fashion bracelet, stacking bracelet, everyday bracelet, bracelet gift
  | With short sleeves, {it} is the one detail you need.
    // At the keyboard or across a dinner table, {it} is always in view.
    // {it} goes with a jumper as readily as with something for the evening.
    // Even the plainest outfit looks finished with {them}.
    // Given for a birthday or a milestone, {it} is a reminder that can be worn every day.
  | Sleeves pushed up to make room for {this}.
    // Today's finishing touch is {this}.
    // Even holding a coffee looks better with {this}.
  | A small thing to glance at on a long day: {this}.
    // Expect to talk with your hands more in {this}.
    // One wrist is looking a little bare. Try {this}.

bangle: bangle/cuff bracelet s | everyday wear, parties, holidays, weddings
  | {it} draws one clean line around the wrist.
  | Measure around the widest part of your hand to check the size.
    // Store it apart from other pieces, so that they do not rub.
  | bangle bracelet, stacking bangle, fashion bracelet
  | Worn alone or stacked with others, {it} draws the eye whenever you move.
    // Over a close sleeve or on a bare arm, {it} holds its own.
    // {it} is enough on its own, on the days when you want just one piece.
    // Next to a watch, {it} makes the pair look planned.
    // Push up the sleeve of a plain jumper, and {it} does the rest.
  | One bare arm and {this}. Nothing else needed.
  | One is elegant, three is a party. Start with {this}.

anklet: anklet s | summer days, holidays, beach days, festivals, garden parties
  | As soon as ankles are out, {this} comes into its own.
  | Wear it with sandals or bare feet.
    // Measure your ankle, and allow a little extra so that it can move.
  | ankle bracelet, summer jewellery, beach jewellery
  | Glimpsed rather than shown, {it} is jewellery that you wear mostly for yourself.
    // Below a cropped hem or a long skirt, {it} shows with each step.
    // Put {them} on for a holiday and you may not want to take it off at home.
    // {it} makes the simplest flat sandals look dressed.
    // For anyone who has enough necklaces, {it} is something different.
  | Sandal season is not complete without {this}.
  | Summer is officially open once {this} goes on.

ring: ring s | everyday wear, special occasions, anniversaries, dinners out, celebrations
  | {it} catches your eye every time you reach for something.
    // {it} is a small piece of jewellery that you get to enjoy all day long.
    // Wear {them} alone, or let it join the rings you never take off.
  | Measure your finger at the end of the day, when it is at its largest.
    // Take it off for the gym and the washing-up, and always leave it in the same place.
  | everyday ring, fashion ring, ring gift, finger ring
  | Round a cup or over a keyboard, your hands look dressed with {them}.
    // {it} can mark an occasion, or simply be something that you liked.
    // {it} goes with whatever you wear, as no neckline or sleeve gets in the way.
    // Wear {them} every day and you will feel its absence when you do not.
    // Within a week, {it} will feel like part of your hand.
  | A close look at {this}.
    // One hand, one detail: {this}.
    // You will catch yourself looking at {this} all day.
  | You do not need an occasion to wear {this}. A finger will do.
    // Expect to do a lot more pointing in {this}.
    // Ten fingers, and not one of them wearing {this}. Yet.

brooch: brooch s | coats, jackets, scarves, hats
  | Pinned to a coat you have had for years, {this} makes it look different.
  | Try it on a hat or a bag, too.
    // On a fine fabric, pin it through a seam or a double layer.
  | brooch pin, lapel brooch, coat brooch
  | Moved from jacket to jumper to bag, {it} gives you a different look each time.
    // With no size to get right, {it} is simple to give.
    // At the collar of a plain shirt, {it} does the work of a necklace.
    // {it} holds a scarf or a wrap just where you want it.
    // At a wedding, {it} dresses up an outfit that you already own.
  | Old coat, meet {this}.
  | The quickest alteration there is: pin on {this}.

pin badge: pin badge/enamel pin/lapel pin/badge s | jackets, bags, lanyards, hats
  | {it} shows what you like without your having to say a word.
  | Wear it alone on a lapel, or in a cluster with others.
    // Check now and then that the back is on tight.
  | lapel pin, badge, collectible pin
  | Moved from jacket to bag to hat, {it} makes each of them yours.
    // Small enough to post, {it} turns a card into a present.
    // Someone who likes the same things will spot {them} across a room.
    // With no size to guess, {it} is an easy thing to give.
    // When it is not being worn, {it} looks good on a noticeboard.
  | Old jacket, newly decorated with {this}.
  | There is always room on the jacket for {this}.

cufflinks: cufflinks p | weddings, work, formal dinners, graduations
  | {it} add a little character to the most formal shirt.
  | You will need a shirt with buttonholes on both sides of the cuff.
    // Keep them together in a small box, so that you never have just one.
  | cuff links, groom gift, suit accessories
  | Seen only when you reach for something, {it} are a detail for those who notice.
    // Worn for a wedding, {it} bring the day back every time they come out.
    // With a plain white shirt, {it} are where your own taste shows.
    // With no size to guess, {it} are simple to give.
    // Fastening {them} is the moment when getting dressed up starts to feel real.
  | The last step before the big day: {this}.
  | A suit is a uniform until you add {this}.

hat: hat/fedora/panama hat/trilby s | everyday wear, holidays, weekends, days out
  | {it} makes the simplest clothes look like an outfit.
    // {it} is the last thing you put on and the first thing that people see.
  | Measure around your head, just above the ears, to check the size.
    // Hang it up or rest it on a shelf between outings, with nothing on top.
  | casual hat, fashion hat, everyday hat
  | {it} takes care of the days when your hair has its own ideas.
    // Put {them} on with clothes you already own and they look newly chosen.
    // In a crowd, {it} makes you easy for your friends to find.
    // Pack {them} for a holiday, and it will be in all the best photographs.
  | Everything else is simple today. {it} is doing the talking.
    // Some outfits are only waiting for {this}.
  | Not a hat person? You have yet to try {this}.

cap: cap/baseball cap s | everyday wear, weekends, match days, travel, dog walks
  | {it} keeps the sun out of your eyes and asks no questions about your hair.
  | Wear it with a hoodie, or use it to relax a smart coat.
    // Measure around your head, just above the ears, to check the size.
  | baseball cap, peaked cap, casual hat
  | Forwards or backwards, {it} is the quickest way to look off duty.
    // Keep {them} by the door for early starts and quick errands.
    // With a T-shirt or with a long coat, {it} keeps the look relaxed.
    // {it} goes with you from the school run to the touchline.
    // On a bright walk, {it} saves a lot of squinting.
  | Early coffee run in {this}.
  | Five more minutes in bed, brought to you by {this}.

bucket hat: bucket hat s | festivals, summer days, beach days, picnics
  | With its brim all the way round, {it} gives any outfit a day-off feel.
  | It goes best with a loose tee and no plans.
    // Measure around your head, just above the ears, to check the size.
  | festival hat, summer hat, fisherman hat
  | Easy to wear and hard to take too seriously, {it} belongs outdoors.
    // Pull {them} on with a T-shirt and the outfit has a point of view.
    // In a festival crowd, {it} is how your friends will find you.
    // On the third morning of a camping trip, {it} takes care of your hair.
    // {it} makes a plain shirt and shorts look like a summer outfit.
  | Any day in a field is better under {this}.
  | Summer has a shape, and it is {this}.

belt: belt s | everyday wear, work, weekends, smart occasions
  | {it} marks the waist and ties the two halves of an outfit together.
  | To check the size, measure a belt you own from the buckle to the hole you use.
    // Check the width against your belt loops.
  | waist belt, trouser belt, everyday belt
  | Through the loops or over a dress, {it} makes clothes look as though they were meant together.
    // Tuck in your shirt, add {them}, and the same clothes look sharper.
    // Worn most days of the week, {it} is a small thing that is worth getting right.
    // Over a loose jumper or coat, {it} gives it a shape.
    // With {them}, the trousers that nearly fit stay where they should.
  | Shirt tucked in to show off {this}.
  | The outfit was nearly there. Then came {this}.

tie: tie/necktie s | weddings, work, interviews, graduations, formal dinners
  | {it} is the part of a suit where you get to have an opinion.
  | Tie it so that the tip just reaches your belt.
    // Undo the knot after each wear, and roll or hang it.
  | necktie, suit tie, wedding tie
  | With the same suit and shirt, {it} gives you a different look altogether.
    // Against a plain shirt, {it} is where the eye goes first.
    // Keep {them} in a desk drawer and you are ready for any meeting.
    // On a day of handshakes, {it} shows that you took some trouble.
    // {it} packs flat, and makes one suit do for two occasions.
  | Straighten {this}, take a breath, and go in.
  | One suit, many moods. Today's is {this}.

bow tie: bow tie s | weddings, parties, formal dinners, proms
  | {it} tells everyone that you made an effort.
  | A plain shirt gives it the best backdrop.
    // Try it with your shirt before the day.
  | bowtie, wedding bow tie, formal wear
  | In a room full of ordinary ties, {it} is the one that gets remembered.
    // With a jacket or just a shirt, {it} gives the outfit a centre.
    // In the photographs afterwards, {it} is the detail that shows.
    // Unlike a long tie, {it} stays well clear of the soup.
    // The suit you wear to work is ready for a party once you add {them}.
  | The invitation said to dress up, so: {this}.
  | Be the one who wore {this}.

bandana: bandana s | festivals, hikes, summer days, holidays, weekends
  | At the neck, in your hair or tied to a bag, {it} always finds a job.
  | Fold it corner to corner and roll it to make a headband.
    // Wash it on its own the first time, in case the colour runs.
  | neckerchief, square scarf, festival bandana
  | Small enough for a pocket, {it} adds a detail wherever you tie it.
    // Knot {them} loosely over a T-shirt and you have an outfit.
    // On a windy day, {it} keeps your hair where you put it.
    // Tied to a handle, {it} makes your bag easy to spot.
    // On a hot walk, {it} keeps the sun off the back of your neck.
  | Hair today, neck tomorrow: {this} gets around.
  | One square, a dozen ways to wear it: {this}.

watch: watch/wristwatch s | everyday wear, work, weekends, special occasions, travel
  | With {them} on your wrist, you can check the time and leave your phone where it is.
    // Under a shirt cuff or with a T-shirt, {it} is the accessory that also has a job to do.
    // {it} tells the time and finishes the outfit, all day long.
    // Wear {them} to work, to dinner and everywhere in between.
  | Compare the case size with a watch you already wear.
    // Wipe it with a soft cloth now and then, and give it a regular place to spend the night.
  | wristwatch, timepiece, everyday watch
  | In a meeting or at dinner, a glance at {them} is politer than a look at a screen.
    // If you wear no other accessory, {it} is enough.
    // Put {them} on each morning and it soon becomes part of getting dressed.
    // You will look at {them} many times a day, so choose a face that you like.
    // Given for a birthday or a new job, {it} is a daily reminder of the occasion.
  | Right on time, thanks to {this}.
    // The day starts when {this} goes on.
    // Push your sleeve back. {it} deserves to be seen.
  | Check the time without checking everything else. Wear {this}.
    // Still late, but looking good about it in {this}.
    // Ask us the time. Go on. We are wearing {this}.

hair clip: hair clip/claw clip/barrette s | everyday wear, parties, busy mornings, weddings, holidays
  | {it} gets your hair out of the way and makes it look like a decision.
  | Try it with a half-up twist.
    // If your hair is thick, start with a smaller section.
  | hair accessory, barrette, hair slide
  | In a few seconds and without a mirror, {it} takes hair from down to done.
    // Keep {them} in your bag for the moment when your hair has had enough.
    // With {them}, the simplest style has a detail to look at.
    // At your desk, {it} keeps your hair out of your eyes.
    // Seen from behind, {it} finishes the whole outfit.
  | Twist, clip, go, with {this}.
  | Running late looks good with {this}.

scrunchie: scrunchie s | ponytails, buns, plaits, half-up styles
  | {it} turns a quick ponytail into a hairstyle.
  | Keep it on your wrist until you need it.
    // Keep a spare in every bag you use.
  | hair tie, hair accessory, ponytail holder
  | High, low or half up, {it} adds some volume to the simplest style.
    // Match {them} to your outfit, or let it be the one bright spot.
    // Small enough for any pocket, {it} is there when the wind gets up.
    // On a day when there is no time to wash your hair, {it} has it covered.
    // Tucked into a card or a party bag, {it} is a present that gets worn.
  | Put your hair up with {this} and get on with the day.
  | It is a hair tie. It is a bracelet. It is {this}.

headband: headband s | everyday wear, parties, workdays, weddings
  | {it} keeps hair off your face and looks like far more effort than it is.
  | Wear it with your hair down or with a low bun.
    // Set it a little back from your hairline for a softer look.
  | hairband, hair accessory, head band
  | On second-day hair or for a party, {it} is a whole hairstyle in one move.
    // With {them} on, a plain outfit needs little else.
    // On a windy day, {it} keeps things roughly where you left them.
    // While a fringe grows out, {it} keeps the peace.
    // For a wedding guest, {it} is a simpler answer than a hat.
  | Slide on {this} and call it styled.
  | Good hair days on demand, with {this}.

umbrella: umbrella s | rainy days, commuting, school runs, city breaks
  | With {them} to hand, the forecast matters a little less.
  | Leave it open to dry before you put it away.
    // In a gust, tilt it into the wind.
  | rain umbrella, everyday umbrella, brolly
  | When the sky opens, {it} is the difference between arriving and arriving soaked.
    // Keep {them} at work or in the car, where the rain always finds you.
    // Held over two, {it} is a good excuse to walk closer.
    // With {them} along, you can walk the last stretch and skip the taxi.
    // In the stand by the door, {it} is ready to lend to a guest.
  | Grey day, improved by {this}.
  | Take {this} and it probably will not rain. Worth it either way.

passport holder: passport holder/passport cover s | travel, holidays, business trips, city breaks
  | {it} keeps the most important thing you pack easy to find.
    // In a pile of family passports, {it} shows at once which is yours.
  | You may be asked to take the passport out at the border.
    // Check the expiry date while you are moving your passport in.
  | passport cover, passport wallet, passport case
  | At the check-in desk, {it} is easy to find by feel.
    // Between trips, {it} gives your passport a fixed home.
    // In a full bag, {it} keeps the corners of your passport from curling.
    // Given before a first big trip, {it} will come home with stories.
  | The next trip feels closer with {this} in the drawer.
  | Passport, tickets, mild panic. At least {this} looks calm.

laptop sleeve: laptop sleeve/laptop case s | commuting, travel, lectures, days in the office
  | {it} puts a layer between your laptop and the rest of your bag.
    // With {them}, your laptop can ride in whichever bag you are carrying.
  | Measure your laptop before you order, as screen size alone can mislead.
    // Let your laptop go to sleep before you put it away.
  | laptop case, laptop cover, laptop pouch
  | Between one desk and the next, {it} keeps keys away from the lid.
    // For a short walk to a meeting, {it} can go under your arm.
    // In an office full of identical laptops, {it} shows which is yours.
    // Sliding the laptop into {them} is a good way to end the working day.
  | Close the lid, slide it into {this}, and go.
  | Your laptop goes everywhere with you. The least you can do is get it {this}.

charm: charm s | bracelets, necklaces, anklets
  | {it} makes a bracelet or a chain more personal.
    // {it} adds one more chapter to a piece that you already wear.
  | Check that the fitting suits your chain.
    // Check now and then that it is still firmly attached.
  | bracelet charm, necklace charm, keepsake charm
  | Small as it is, {it} can stand for a person, a place or a year.
    // Given on a birthday, {it} can be the first of many.
    // Alone on a plain chain, {it} becomes a pendant.
    // People will ask about {them}, and you can tell them as much as you like.
  | One more small story to wear: {this}.
  | There is always room on the chain for {this}.

watch strap: watch strap/watch band s | everyday wear, work, weekends, special occasions
  | {it} is a quick way to give a watch a new look.
    // With {them}, the watch that you already own looks like another.
  | Check the width and the fitting against your watch.
    // Change it over a soft cloth, so that nothing rolls away.
  | watch band, replacement strap, watch accessory
  | A good watch outlasts its strap, and {it} gives it a fresh start.
    // Keep {them} as a second strap, and swap to suit the day.
    // The watch at the back of the drawer may only be waiting for {them}.
    // On show all day, {it} is as much of the look as the face is.
  | Same watch, different look, with {this}.
  | You do not need a new watch. You need {this}.

hair bow: hair bow s | parties, everyday wear, weddings, photographs
  | {it} dresses up the simplest hairstyle.
    // {it} turns a plain ponytail into something to look twice at.
  | Try it low at the nape, or above a half-up style.
    // Store it on top of other things, so that it keeps its shape.
  | hair accessory, hair ribbon, bow for hair
  | Seen from behind, {it} finishes the whole outfit.
    // Match {them} to your clothes, or let it be the one bright spot.
    // On a morning with no time, {it} looks like effort.
    // At the end of a plait or the top of a bun, {it} needs no other help.
  | Tie it all together with {this}.
  | A bad hair day is no match for {this}.

wig: wig s | everyday wear, parties, photo shoots, nights out
  | {it} changes your hair without a visit to the salon.
    // With {them}, you can try a different style and still change your mind.
  | Measure around your hairline to check the size.
    // Keep it on a stand between wears, and check before you use any heat.
  | hairpiece, full wig, hair wig
  | Style {them} the night before, and the morning is quicker.
    // For a party or a photograph, {it} makes the biggest change of all.
    // With {them}, there is no waiting for anything to grow.
    // {it} lets you live with a look before you commit to it.
  | Today's look is down to {this}.
  | A whole new look, and no appointment needed, with {this}.
`;
