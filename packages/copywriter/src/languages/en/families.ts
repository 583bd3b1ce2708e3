export const families = `
handbags: The right bag makes leaving the house simpler.
    // The bag is usually the last thing you pick up, and the first thing people see.
  | A favourite bag goes everywhere with you and hears all the news.
    // Some things come along for every ordinary day, and become dear for it.
  | Keys, phone, eleven old receipts: they all need somewhere to live.
    // A bag is just a portable junk drawer with good manners.
  | An outfit is only finished once the bag is chosen.
    // What one carries says as much as what one wears.
  | The bag sets the tone.
    // Carry it like you mean it.
  | What is the one thing you never leave home without?
    // One bag for everything, or a different one for every outfit?
    // What is the oddest thing in your bag right now?
  | For someone whose style you know, {it} {is} a present that will go everywhere.
    // To judge the size, compare the measurements with a bag that you already use.
    // Think of what you carry on an ordinary day, and check the size against that.
  | everyday bag, fashion bag, bags and purses
  | bagoftheday, baglover, whatsinmybag, ootd
  | {it} give[s|] the things you carry one place to be.
    // Plain clothes look more finished with {them}.

travel: Packing is easier when everything has its place.
    // Getting out of the door is easier with the right kit.
  | Half the joy of going somewhere is packing for it.
    // The best days often start with picking up a bag.
  | Chronic overpackers, this is a safe space.
    // We pack light. We just pack a lot of it.
  | Travelling well begins before the front door closes.
    // To travel well is to carry only what one has chosen.
  | Pack up. Move out.
    // Places to be.
  | Do you pack the night before, or five minutes before you leave?
    // What do you always forget to pack?
    // Where are you off to next?
  | Anyone who is always on the move would be glad to be given {them}.
    // Check the measurements against the largest thing that you need to carry.
  | travel gear, travel accessories, travel essentials
  | onthego, packingtips, travelgear, everydaycarry
  | One less thing needs thinking about on the way when you have {them}.
    // Keep {them} with the rest of your travel things, ready for next time.

pocket: The small things you carry get the most use.
    // The things you handle every day are worth choosing well.
  | It is often the little things that go everywhere with us.
    // Small things, carried daily, become old friends.
  | For everyone who does the pocket pat at the front door.
    // Keys, phone, the other thing. You know the drill.
  | Taste shows most in the things one carries every day.
    // The smallest possessions are the most personal.
  | Small thing. Daily duty.
    // Every day. Everywhere.
  | What is always in your pockets?
    // What do you check for before you shut the front door?
  | Small presents are often the most used, and {it} {is} that kind.
    // {it} {is} easy to wrap and easy to post, if you are thinking of someone else.
  | small accessories, everyday carry, small gift
  | everydaycarry, whatsinmybag, accessories, smallgifts
  | {it} {is} the kind of small thing that ends up going everywhere with you.
    // Used often, {it} soon feel[s|] like your own.

eyewear: Frames are the first thing people notice.
    // A new frame is a quick change of look.
  | The right frames feel like part of your face within a week.
    // It is a good feeling, finding a frame that looks like you.
  | Warning: may cause lingering at shop windows.
    // Yes, we are looking at ourselves in every window.
  | Few things alter a face as subtly as a frame.
    // The right frame needs no introduction.
  | Eyes up. Frames on.
    // Look sharp.
  | Are you loyal to one pair, or do you change with your mood?
    // How many pairs have you lost, and where did they turn up?
    // Round frames or square ones?
  | To judge the fit, compare the width with a pair that already suits you.
    // If you like to change frames with your outfit, {it} give[s|] you one more choice.
  | eyewear, frames, fashion eyewear
  | eyewear, eyewearfashion, frames, ootd
  | {it} change[s|] your look without changing your clothes.
    // Worn at eye level, {it} {is} noticed first.

shoes: Most outfits are decided by the shoes.
    // The same clothes look different in different shoes.
  | Good days tend to start with a favourite pair by the door.
    // A favourite pair remembers a lot of good days.
  | There is always room for one more pair. We checked.
    // The shoe rack is full. The shoe rack will cope.
  | Elegance is settled from the ground up.
    // One can tell a great deal from the shoes.
  | Start from the ground up.
    // Step out.
  | Do you choose the shoes first, or the outfit?
    // How many pairs live by your front door?
    // Which pair have you owned the longest?
  | Sizes vary between makers, so compare with a pair that already fits you well.
    // If you are between sizes, measure your foot in the evening, when it is at its largest.
  | footwear, shoes, shoe style
  | shoesoftheday, shoelover, shoestyle, ootd
  | Swap your usual pair for {them} and familiar clothes look different.
    // Start with {them} and the rest of the outfit is easier to choose.

outdoors: Time outside starts with the right kit.
    // A free day goes further outdoors.
  | Fresh air has a way of putting the week right.
    // Some of the best days end with tired legs.
  | The sofa will still be there when you get back.
    // Outside: like a screensaver, but with weather.
  | Open air and unhurried hours are the rarest luxuries.
    // There is no finer room than the open air.
  | Get out there.
    // Outside. Now.
  | Where are you heading on your next free day?
    // Early start, or out until dark?
  | Anyone who would rather be outside will be glad to unwrap {them}.
    // Try {them} out close to home before a longer trip.
  | outdoor gear, outdoor equipment, outdoors
  | getoutside, outdoorlife, outdoorgear, weekendadventure
  | With {them} ready, it is easier to say yes to a day outside.
    // Keep {them} with the rest of your kit, and setting off takes minutes.

sport: Training is easier to keep up with kit of your own.
    // The hardest part of training is starting.
  | Every session counts, even the slow ones.
    // It feels good to have an hour that is only about moving.
  | One excuse fewer. Sorry about that.
    // We came for the kit. The exercise just happened.
  | Discipline has an elegance of its own.
    // Practice is its own reward.
  | Show up. Put the work in.
    // No excuses today.
  | Morning session or evening session?
    // What gets you out of the door when you would rather not?
  | Whether you are starting out or starting again, it helps to have your own kit.
    // Give {them} to someone who has just started, as a vote of confidence.
  | sports gear, training gear, fitness gear
  | training, fitnessmotivation, workout, activelife
  | With {them} ready to go, there is one excuse fewer.
    // Kit of your own, like {this}, makes a habit easier to keep.

jewellery: One piece of jewellery can change a whole outfit.
    // Jewellery is the quickest way to finish an outfit.
  | Jewellery has a way of holding on to the day you first wore it.
    // The pieces we wear most are the ones that mean something.
  | Magpies, gather round.
    // We came for one thing and got distracted by something shiny.
  | The smallest detail is often the one remembered.
    // Jewellery is the punctuation of an outfit.
  | Small piece. Big entrance.
    // Put it on. Get noticed.
  | Do you wear the same jewellery every day, or change it with your outfit?
    // Which piece do you never take off?
    // Do you buy your own jewellery, or wait to be given it?
  | Given on a birthday or an anniversary, {it} will always bring back the day.
    // You could give {them} to someone you love, but there is no rule against keeping {object}.
    // {it} would be a lovely way to mark a new job, a graduation or a year together.
  | jewellery, jewelry, jewellery gift
  | jewellery, jewelryaddict, jewelleryoftheday, accessories
  | Against plain clothes, {it} {is} all the decoration you need.
    // Put {them} on last, and a familiar outfit looks freshly chosen.

tops: A good top earns its place several times a week.
    // Most outfits start with the top.
  | We all have one top we reach for as soon as it is out of the wash.
    // There is comfort in knowing what you will wear tomorrow.
  | A full wardrobe and nothing to wear? We can help with half of that.
    // The laundry basket has all your favourites again.
  | A well-chosen wardrobe begins with its simplest pieces.
    // Simplicity, worn well, is never plain.
  | Top half, handled.
    // Put it on. Get going.
  | Tucked in or left loose?
    // What would you wear with {object}?
    // How many of your tops do you really wear?
  | To check the fit, compare the measurements with a top you already like.
    // Sizes vary between makers, so go by measurements where you can.
  | tops, clothing, everyday top
  | ootd, outfitideas, everydaystyle, wardrobestaples
  | {it} give[s|] the trousers you already own something new to go with.
    // Under a jacket or alone, {it} fit[s|] in with what you wear now.

layers: An extra layer settles most arguments with the weather.
    // Dressing in layers takes the guesswork out of the day.
  | There is a particular comfort in pulling on a favourite layer.
    // Cooler days have their own pleasures.
  | Four seasons in one day? Dress accordingly.
    // The forecast is only a suggestion.
  | The outer layer makes the first impression.
    // A good outer layer finishes the sentence.
  | Layer up. Head out.
    // Weather? Handled.
  | What is the first layer you reach for when it turns cold?
    // Are you always too warm, or always too cold?
    // What would you wear under {object}?
  | If you like to layer, allow a little room when you check the size.
    // To check the fit, compare the chest and sleeve with something you already wear.
  | layering piece, outfit idea, layered look
  | layering, ootd, outfitideas, everydaystyle
  | On a day that could go either way, {it} {is} good to have along.
    // The clothes you already own look different with {them}.

dresses: One piece, and the outfit is decided.
    // Getting dressed can be a single decision.
  | Some outfits put you in a good mood before you have left the house.
    // Some clothes make you look forward to the day.
  | A whole outfit in one move. Practically cheating.
    // Maximum outfit, minimum thinking.
  | One piece, one gesture, and the room takes notice.
    // There is an ease in being dressed all at once.
  | One piece. Whole look.
    // Walk in. Own it.
  | Where would you wear this first?
    // Flat shoes or smart ones with this?
    // What is the next date in your diary that needs an outfit?
  | To check the fit, compare the measurements with something you already love wearing.
    // Sizes vary between makers, so go by measurements where you can.
  | fashion, occasion wear, outfit idea
  | ootd, outfitinspo, whattowear, styleinspo
  | With {them}, most of the outfit is already decided.
    // A change of shoes takes {them} from the day to the evening.

bottoms: Get the bottom half right and the rest is easy.
    // Half of every outfit is below the waist.
  | The clothes we wear most are the ones that feel like us.
    // It is a good day when you find the ones that feel right.
  | Your tops have been asking for someone new to go out with.
    // Legs: dressed. Day: under control.
  | A silhouette begins at the waist.
    // Proportion is everything.
  | Build the look from here.
    // Start here. Add anything.
  | What do you wear most: the same favourite, or something different every day?
    // What would you wear on top?
  | Compare the waist and length with something that already fits you.
    // Sizes vary between makers, so go by measurements where you can.
  | bottoms, casual wear, everyday outfit
  | ootd, outfitideas, everydaystyle, wardrobestaples
  | Every top you own is another outfit with {them}.
    // A change of shoes gives {them} a different mood.

lounge: Time off deserves its own clothes.
    // Evenings in are worth dressing for.
  | The best part of the day often starts when you get home.
    // There is nowhere you need to be.
  | Plans for tonight: absolutely none.
    // Our social battery is on charge.
  | Hours at home deserve as much thought as hours out.
    // Rest, too, can be done beautifully.
  | Off duty. On purpose.
    // Staying in. Proudly.
  | What does your ideal slow Sunday look like?
    // Early night, or one more episode?
  | Wrap {them} up for the friend whose favourite plan is staying in.
    // If you know someone who never sits down, {it} might be the hint.
  | loungewear, homewear, cosy gift
  | loungewear, slowsunday, cosyathome, nightin
  | {it} belong[s|] to the part of the day when nothing more is expected of you.
    // With {them}, staying in feels like a plan.

underwear: Getting dressed starts with the first layer.
    // The basics get worn more than anything else.
  | A good day starts with something that feels like you.
    // Looking after yourself starts with small things.
  | Your top drawer called. It wants a refresh.
    // Nobody will see it. You will know.
  | What is worn closest deserves the most thought.
    // The first layer is the most personal.
  | First layer first.
    // Basics, sorted.
  | When did you last clear out your top drawer?
    // Do you fold the top drawer, or just close it?
  | Check your measurements before ordering, as sizes vary between makers.
  | underwear, everyday underwear, basics
  | underwear, basics, topdrawer, everydayessentials
  | As the first thing on, {it} {is} worth choosing well.
    // {it} {is} a good reason to retire the oldest thing in the drawer.

beach: Warm days need very little packing.
    // Summer packing starts here.
  | Here is to long days by the water.
    // We are already dreaming of warm sand.
  | Out of office: on.
    // Mentally, we are already by the pool.
  | Summer is best taken slowly, and near the sea.
    // A day by the water asks for very little.
  | Sun is out. So are you.
    // Dive in.
  | Beach or pool?
    // First in the water, or guarding the towels?
  | Put {them} at the top of the holiday packing list.
    // Check the size in good time, so that nothing is left to the night before you go.
  | beachwear, holiday wear, summer style
  | beachwear, summerstyle, beachday, holidaymode
  | Pack {them} first, and the holiday feels closer.
    // On a hot day by the water, {it} {is} just what you want to have brought.

winter: Cold days are easier when you dress for them.
    // A little extra makes a cold day easier.
  | Wrapping up is one of the small pleasures of winter.
    // Cold cheeks, warm drinks and a long walk home.
  | Winter called. We told it you are ready.
    // We dress for the weather we have, sadly.
  | Winter rewards those who dress for it.
    // Cold air lends everything a certain clarity.
  | Bring on the cold.
    // Cold out. Go anyway.
  | Are you a winter person, or counting the days until spring?
    // What is the best thing about a cold day?
  | We all know someone who feels the cold, and {it} would be a kind thing to give them.
    // When the first frost comes, you will be glad to have {them} ready.
  | winter accessories, cold weather, winter gift
  | winterstyle, winteraccessories, wrapupwarm, coldweather
  | Keep {them} by the door from autumn onwards.
    // With a plain coat, {it} {is} the detail that people notice.

accessories: One accessory can change the clothes you already own.
    // A small change can refresh a whole outfit.
  | It is the finishing touches that make an outfit yours.
    // The little extras are often what we love longest.
  | Same outfit, new accessory, nobody will ever know.
    // Outfit repeating is fine if you change one thing.
  | Style is a matter of details.
    // The detail is where taste is found.
  | Details decide it.
    // One addition. Big difference.
  | Which accessory do you feel lost without?
    // What would you wear with {object}?
  | Buying for someone who notices the details? They will notice {them}.
    // If you are buying for someone else, think of the colours that they already wear.
  | accessories, fashion accessory, style accessory
  | accessories, styledetails, ootd, finishingtouch
  | The clothes you already own look different with {them}.
    // Keep the rest simple and let {them} be the detail.

baby: Small people get through a surprising amount of kit.
    // Life with a baby runs on small, useful things.
  | They are only this little for a little while.
    // The days are long, and the months fly by.
  | For the smallest boss in the house.
    // Sleep is cancelled, but everything is adorable.
  | First things are remembered the longest.
    // Beginnings deserve care.
  | Tiny person. Big plans.
    // Small person. Big day.
  | What is the one thing you would tell every new parent to have?
    // What surprised you most about the first few months?
  | Take {them} to a baby shower, or on a first visit to the new arrival.
    // Check the age guidance before you order.
  | baby gift, baby shower gift, new baby
  | newbaby, babyshower, babygift, babyessentials
  | In a house with a baby, {it} will soon be part of the routine.
    // {it} {is} a useful thing to have ready for a little one.

fragrance: Scent is the last thing you put on and the first thing remembered.
    // A scent is a small part of the day that lasts.
  | A scent can bring back a whole afternoon, years later.
    // Some people we would know anywhere by their scent.
  | Prepare to be asked what you are wearing.
    // Smelling good counts as having your life together.
  | Fragrance is the most private of signatures.
    // A scent arrives quietly and stays in the memory.
  | Be remembered.
    // Leave an impression.
  | Do you have one signature scent, or a whole shelf?
    // Which scent takes you straight back somewhere?
  | Few presents are as personal as a scent, if you know their taste.
    // If someone you love already wears {them}, the next birthday is taken care of.
  | fragrance, scent, fragrance gift
  | fragrance, scentoftheday, perfumelover, fragrancecollection
  | {it} {is} the last step in getting ready.
    // Wear {them} often and people will come to know you by the scent.

care: A routine is easier to keep when it is simple.
    // Small habits are the ones that last.
  | A few minutes to yourself can be the nicest part of the day.
    // Be as kind to yourself as you are to everyone else.
  | The bathroom is occupied. It may be a while.
    // Do not disturb. Important bathroom business.
  | The daily ritual deserves its time.
    // Unhurried minutes are the real indulgence.
  | Your routine. Your rules.
    // Make time. Take it.
  | Is your routine two minutes or twenty?
    // Are you a morning-routine person or an evening one?
    // Which step do you never skip?
  | Give {them} to someone who could do with a few minutes to themselves.
    // Add a card, and {it} {is} ready for a birthday or a thank-you.
  | self care, beauty, personal care
  | selfcare, beautyroutine, bathroomshelf, metime
  | {it} fit[s|] into the routine you already have.
    // Keep {them} where you will see {object}, and the habit looks after itself.

makeup: One product is enough to change a look.
    // A small change is often enough.
  | Getting ready is often the best part of going out.
    // A few minutes at the mirror can be time well spent.
  | Running late, but make it gorgeous.
    // We said a natural look. We got carried away.
  | The final touch is made at the mirror.
    // A light hand is the most assured.
  | Make up your own rules.
    // Your face. Your call.
  | Five-minute face or the full routine?
    // Which product would you keep if you could have only one?
  | Screens show shades differently, so ask if you are matching a particular one.
    // Treat yourself to {them}, or the friend who always takes longest to get ready.
  | makeup, cosmetics, beauty
  | makeup, makeuplover, beauty, getreadywithme
  | {it} slot[s|] in beside the makeup you already use.
    // With {them}, you can try a different look without starting again.

teaCoffee: Most days go better with a proper break.
    // A hot drink is a good reason to stop for ten minutes.
  | Some mornings deserve ten more minutes at the kitchen table.
    // Put the kettle on, and tell us everything.
  | No talking until the first cup, please.
    // Today's forecast: mostly hot drinks.
  | The first cup of the day deserves a little ceremony.
    // A pause, properly taken, restores the day.
  | Mornings start here.
    // Brew first. Everything else second.
  | Who makes the first cup in your house?
    // Tea or coffee first thing?
    // How many cups have you had so far today?
  | Give {them} to someone who takes their break seriously, and they will think of you daily.
    // As a housewarming present, {it} will be in use before the boxes are unpacked.
    // If a colleague is leaving or a friend is moving house, keep {them} in mind.
  | hot drinks, kitchen gift, housewarming gift
  | morningritual, hotdrinks, cuppa, slowmorning
  | {it} make[s|] a little more of the daily break.
    // Keep {them} near the kettle, where the day begins.

table: A table is laid one piece at a time.
    // Everyday meals deserve a nice table.
  | The best conversations happen around a table.
    // There is always room for one more at the table.
  | Even toast feels fancy at a well-laid table.
    // It counts as a dinner party if you sit down.
  | A well-laid table is the first course.
    // Hospitality is in the details.
  | Set the table like you mean it.
    // Dinner is on.
  | Do you save things for best, or use them every day?
    // Who would you invite to dinner first?
  | Given for a wedding or a new home, {it} will see a lot of good meals.
    // Take {them} to the friend who always ends up hosting.
  | tableware, table setting, housewarming gift
  | tableware, tablesetting, tablescape, onthetable
  | An ordinary meal looks more cared for with {them} on the table.
    // {it} can join what you already own, as a table need not match.

kitchen: The most useful things in a kitchen are the ones used daily.
    // Cooking is easier when the right thing is to hand.
  | The kitchen is where everyone ends up.
    // Something good is usually about to happen in a kitchen.
  | Chef mode: on. Washing-up: someone else.
    // We followed the recipe. Loosely.
  | Good cooking begins with well-chosen things.
    // A well-kept kitchen is a quiet pleasure.
  | Run your kitchen.
    // Get cooking.
  | What do you cook when you cannot be bothered to think?
    // Do you follow the recipe, or make it up?
  | Any keen cook would be pleased to be given {them}.
    // If someone you know is setting up a kitchen, keep {them} in mind.
  | kitchenware, kitchen essentials, gift for cooks
  | kitchenware, homecooking, inthekitchen, kitchenessentials
  | {it} {is} the kind of thing that a working kitchen finds a use for.
    // Give {them} a place within reach and {pronoun} will not be idle.

decor: Small things make a room feel finished.
    // A room rarely needs more than one new thing.
  | Home is made of little things you are glad to see each day.
    // It is lovely to come home to things you chose.
  | Your shelf called. It is feeling a bit empty.
    // We only came in to dust, and now we are restyling.
  | A room is defined by the few things chosen for it.
    // A few things, well placed, are enough.
  | Change one thing. Change the room.
    // Make the room yours.
  | Which corner of your home is your favourite?
    // Where would you put {object}?
    // Do you rearrange your shelves, or leave them be?
  | Take {them} to a housewarming, and {pronoun} will have a place by the end of the evening.
    // If you never know what to take to a friend's house, keep {them} in mind.
    // Anyone who takes pride in their home will enjoy finding a place for {them}.
  | home decor, home accessories, housewarming gift
  | homedecor, shelfie, interiorstyling, homedetails
  | It takes only a little space for {them} to change a corner.
    // Move {them} around until {pronoun} find[s|] the right spot.

wall: A bare wall is the easiest part of a room to change.
    // Walls are the largest empty space in most homes.
  | What we hang on our walls is what makes a place ours.
    // The things on our walls keep us company.
  | That blank wall has been staring at you for months.
    // Your wall has been very patient.
  | One well-placed piece can compose an entire room.
    // A wall is an invitation.
  | No more blank walls.
    // Hang it. Own the room.
  | Gallery wall, or one piece on its own?
    // Which wall would you choose?
  | A new home has a lot of bare walls, so keep {them} in mind for a housewarming.
    // Mark out the size on the wall with tape before you order.
  | wall decor, home decor, gallery wall
  | walldecor, gallerywall, homedecor, interiorinspo
  | {it} give[s|] a bare wall a purpose.
    // A room looks lived in once {it} {is} up.

textiles: Textiles are the quickest way to change a room.
    // Soft furnishings change a room in minutes.
  | It is the soft things that make a house feel like home.
    // Home should be the softest place you know.
  | Redecorating, for people who hate painting.
    // We call it styling. It is mostly nesting.
  | Comfort, composed layer by layer.
    // Texture is what makes a room inviting.
  | New look. No paint.
    // Same room. New mood.
  | Do you change things around with the seasons?
    // Do you match your colours, or mix them?
  | Someone setting up a new home would be glad of {them}.
    // Screens show colours differently, so ask if you are matching a particular shade.
  | home textiles, soft furnishings, home decor
  | hometextiles, cosyhome, homedecor, interiorinspo
  | {it} change[s|] a room without a drop of paint.
    // Start with {them} and let the other colours follow.

furniture: The right piece makes sense of a whole room.
    // One piece can change how a room is used.
  | Furniture is where family life quietly happens.
    // A home comes together one piece at a time.
  | Time to rearrange the room. Again.
    // Yes, it will fit. Probably. Fetch the tape measure.
  | A room is composed around a few good pieces.
    // Good rooms are gathered slowly.
  | Give the room a backbone.
    // Anchor the room.
  | Which room are you working on next?
    // Where would {pronoun} go in your home?
  | Measure the space, and the doorway, before you order.
    // To picture {them} at home, mark out the size on the floor with tape.
  | furniture, home furniture, interior design
  | furniture, interiordesign, homeinspo, interiors
  | The right spot for {them} may change how you use the whole room.
    // {it} need not match the rest of your furniture to belong with it.

lighting: Light changes a room more than paint does.
    // Good light makes a room easier to be in.
  | Evenings feel kinder in a pool of lamplight.
    // There is nothing like a lit window at the end of the day.
  | The big light has had its day.
    // Everyone looks better in this light. We checked.
  | Atmosphere is, above all, a matter of light.
    // Evening is when a room shows its character.
  | Light it your way.
    // Switch on the mood.
  | One bright light, or lots of little ones?
    // Which room in your home needs better light?
  | If a room is nearly right but not quite, the light is often the reason.
    // Check what kind of bulb or power {pronoun} need[s|] before you order.
  | lighting, home lighting, home decor
  | lighting, lightingdesign, cosyhome, interiorinspo
  | After dark, {it} change[s|] a room more than any furniture could.
    // {it} let[s|] you choose where the light falls.

plants: A bit of greenery changes any room.
    // Most rooms are better with something green.
  | There is something steadying about having growing things around.
    // Looking after something green is good company.
  | Just one more for the jungle. Last one, promise.
    // We talk to the plants. They are excellent listeners.
  | Nothing furnishes a room quite like nature.
    // Nature is the finest decorator.
  | Bring the outside in.
    // Go greener.
  | How many plants is too many?
    // Which plant have you kept alive the longest?
  | Anyone who loves growing things will find room for {them}.
    // Take {them} to a housewarming, or leave {object} on a doorstep to say thank you.
  | plant lover gift, botanical, greenery
  | plantlover, plantsofinstagram, greenery, botanical
  | {it} {is} for anyone who is happier with something growing nearby.
    // {it} {is} a good reason to spend more time among plants.

stationery: A desk works better with a few things you like using.
    // Writing things down still works.
  | There is a quiet pleasure in a desk set up just your way.
    // A fresh page is a small new beginning.
  | You can never have too much stationery. That is just science.
    // Buying stationery counts as being organised.
  | Some thoughts deserve better than a screen.
    // The hand remembers what the keyboard forgets.
  | Make your mark.
    // Get it written.
  | Are you a list-maker, or do you keep it all in your head?
    // What is on your desk right now?
  | A student, a teacher or a colleague would be pleased to find {them} on their desk.
    // The start of a term or a new job is a good moment for {this}.
  | stationery, desk accessories, school supplies
  | stationery, stationeryaddict, desksetup, studygram
  | Desk work is a little more pleasant with {them} to hand.
    // {it} {is} the kind of thing that people borrow, so keep an eye out.

paper: Some words are better on a page.
    // Print stays around longer than a screen does.
  | A few words on a page can stay with someone for years.
    // It is a lovely thing to hold something in your hands.
  | No charger required.
    // Works offline. Always has.
  | The printed page asks for nothing but time.
    // Print has a permanence that screens do not.
  | Put it in print.
    // Real pages. No screen.
  | What is the last thing you read that stayed with you?
    // When did you last get something good in the post?
  | {it} {is} easy to wrap, and personal to give.
    // If someone came to mind as you read this, {it} may be meant for them.
  | gift idea, thoughtful gift, small gift
  | giftideas, smallgifts, thoughtfulgifts, slowliving
  | Unlike anything on a screen, {it} can be held, kept and passed on.
    // {it} ask[s|] only for a few quiet minutes.

tech: Good tech is the kind you use every day.
    // The right gadget saves a little time every day.
  | The best gadgets are the ones that quietly fit into your day.
    // It is nice when something simply makes the day easier.
  | You do not need another gadget. And yet, here we are.
    // It is not a toy. It is equipment.
  | Technology is at its best when it is discreet.
    // The best technology leaves room for everything else.
  | Switch on. Get going.
    // Power up.
  | Which gadget could you not get through a day without?
    // What is the oldest gadget that you still use?
  | If you are unsure whether {pronoun} will suit your setup, just ask.
    // Compare the specification with what you need before you order.
  | electronics, gadgets, tech accessories
  | tech, gadgets, techgear, everydaytech
  | Whether as an upgrade or a spare, {it} {is} worth comparing with what you have.
    // Set {them} up once, and {pronoun} soon become[s|] part of the routine.

photo: Taking pictures makes you look twice.
    // A camera is a reason to go for a walk.
  | The pictures we treasure are mostly of ordinary days.
    // One day, today's pictures will be the old ones.
  | Say cheese. No, properly this time.
    // Just one more. And one for luck.
  | To photograph is to pay attention.
    // Light, and the patience to wait for it.
  | See it. Shoot it.
    // Get the shot.
  | What do you photograph most: people or places?
    // What is your favourite picture that you have ever taken?
  | Give {them} to someone who is always stopping to take a picture.
    // If you need a particular specification, ask before you order.
  | photography, camera gear, photographer gift
  | photography, cameragear, photographylovers, shootmore
  | A new piece of kit, like {this}, is a good reason to go out and shoot.
    // The more you use {them}, the less you have to think about {object}.

music: Music is better when you make time for it.
    // There is always time for one more song.
  | Some evenings only need a little music.
    // A house with music in it feels lived in.
  | Apologies in advance to the neighbours.
    // The neighbours have excellent taste, whether they like it or not.
  | Music rewards those who give it their full attention.
    // Some things are best heard slowly.
  | Turn it up.
    // Play it loud.
  | Which song would you play first?
    // What was the first album that you bought?
  | If you know someone who always has a tune in their head, keep {them} in mind.
    // If you need to know more about the sound or the setup, just ask.
  | music, music lover gift, music gift
  | music, musiclover, nowplaying, musicislife
  | {it} {is} a reason to make more time for music.
    // An evening goes quickly with {them} for company.

toys: The best toys leave room for imagination.
    // Play needs very little to get started.
  | Favourite toys are remembered long after they are outgrown.
    // Small hands, big stories.
  | For the children. Obviously. Definitely not for you.
    // We are only testing it. For quality.
  | Childhood has its own treasures.
    // The first things we love stay with us.
  | Playtime starts now.
    // Game on, small people.
  | Which toy do you still remember from your childhood?
    // What was your favourite toy called?
  | There does not have to be an occasion to bring {them} home.
    // Birthday coming up? Start looking for the wrapping paper.
  | toys, kids gift, birthday gift
  | toys, playtime, kidsgifts, playroom
  | {it} only need[s|] a bit of floor and some imagination.
    // Bring out {this} on a wet afternoon and the day has a plan.

games: A table and a free evening are all it takes.
    // It is good to do something together.
  | The best evenings end with everyone still around the table.
    // Stay a bit longer, and we will play another.
  | Friendships may be tested.
    // It is only a game, says the person who is losing.
  | An unhurried evening is a pleasure of its own.
    // Leisure is best taken in good company.
  | Screens off. Game on.
    // Your turn.
  | Who is the most competitive person in your house?
    // Do you play to win, or just to play?
  | For someone who is hard to buy for, {it} may be the answer.
    // If you need to know exactly what is included, just ask.
  | games, family activity, rainy day activity
  | gamenight, familytime, tabletop, screenfree
  | {it} {is} a good reason to put the phones away.
    // A wet afternoon goes quickly with {them}.

pets: Pets need a few things of their own.
    // Their things get used every day.
  | They give us so much, and ask for so little.
    // Home is wherever they are waiting for you.
  | For the one who really runs the house.
    // They do not pay rent, and they get all the presents.
  | The most loyal member of the household deserves some thought.
    // Devotion deserves to be returned.
  | Their turn.
    // Spoil them.
  | Who is the boss in your house? Photos welcome.
    // What is your pet called, and what do you really call them?
  | Check that the size suits your pet before you order.
    // If you are unsure whether {pronoun} will suit your pet, just ask.
  | pet supplies, pet accessories, pet gift
  | petsofinstagram, petlovers, petaccessories, petlife
  | Your pet cannot do their own shopping, so {it} {is} up to you.
    // Give them a day or two to get to know {this}.

sweets: Some days call for something sweet.
    // A small treat improves most days.
  | Something sweet tastes even better shared.
    // Go on, sit down for a minute.
  | Sharing is optional.
    // We were going to save some. We did not.
  | Indulgence is best taken slowly.
    // A little sweetness, at the right moment.
  | Dessert first.
    // Treat first. Questions later.
  | Would you share, or keep it all to yourself?
    // What would you have to drink with {object}?
  | If you have an allergy, ask about the ingredients before ordering.
  | sweet treats, dessert, treats
  | sweettooth, dessert, treatyourself, foodie
  | {it} turn[s|] an ordinary break into a treat.
    // Bring {this} along and you will be a popular guest.

pantry: Simple meals depend on what is in the kitchen.
    // Good meals start with good shopping.
  | The simplest food is often the food we remember.
    // Feeding people is one way of loving them.
  | Snack o'clock comes round so fast.
    // We think about lunch from about nine.
  | A good table asks for only a few well-chosen things.
    // The simplest food leaves nowhere to hide.
  | Eat well. Keep it simple.
    // Hungry yet?
  | What would you put on the table with {object}?
    // How would you serve {object}?
  | If you have a food allergy, please check with us before ordering.
  | groceries, food shopping, foodie
  | foodie, goodfood, onthetable, foodlover
  | With {them} in the kitchen, the next meal is a little closer.
    // {it} {is} good to have in for simple, everyday meals.

drinks: It helps to have something good to pour.
    // It is good to have something in for visitors.
  | Pour a little, and stay a while longer.
    // Here is to the people around the table.
  | Scrolling is thirsty work.
    // It is five o'clock somewhere, or at least time for a sit-down.
  | Some moments deserve to be poured slowly.
    // The occasion is in the pouring.
  | Open. Pour. Enjoy.
    // Raise one.
  | What would you serve {object} with?
    // Who would you share {object} with?
  | Have {them} ready for the next time that people come round.
    // If you need to know the ingredients, ask before you order.
  | drinks, beverages, party drinks
  | drinks, cheers, drinkstagram, refreshing
  | With {them} in the house, you have something to offer a guest.
    // Pour {them} properly, sit down, and take your time.

craft: Every project starts with the right supplies.
    // Most jobs are easier with the right things to hand.
  | There is nothing quite like saying you made it yourself.
    // Making something is a good way to spend an afternoon.
  | Just one more project. The others will wait.
    // How hard can it be?
  | Patient work deserves well-chosen means.
    // Good work is never hurried.
  | Do it yourself.
    // Make it happen.
  | What are you working on at the moment?
    // Which job has been on your list the longest?
  | Anyone with a project on the go will find a use for {them}.
    // If you need an exact measurement for your project, just ask.
  | diy, diy supplies, project supplies
  | diy, maker, diyprojects, weekendproject
  | The project you have been putting off could start with {them}.
    // Keep {them} with the rest of your kit, ready for the next free weekend.

household: A home runs on its most ordinary things.
    // The useful things are the ones that get used.
  | Looking after a home is a way of looking after the people in it.
    // It is a good feeling when the house just works.
  | Being a grown-up means getting excited about this sort of thing.
    // Not glamorous. Extremely useful.
  | A well-run house is a quiet luxury.
    // Even the most everyday things deserve to be chosen.
  | Get it sorted.
    // One more job, done.
  | Which job around the house do you always put off?
    // What is the most useful thing that you have bought for your home?
  | If you are unsure whether {pronoun} will suit your home, just ask.
  | household, home essentials, home supplies
  | homeessentials, hometips, homelife, organisedhome
  | {it} {is} one of those things that a home is easier to run with.
    // In a new home, you will want {them} sooner than you think.

motoring: A little upkeep keeps the wheels turning.
    // Small jobs are easier before they become big ones.
  | Look after it, and it will get you home.
    // The best trips start with everything in order.
  | Your car has been dropping hints.
    // That noise is not going to fix itself.
  | A well-kept vehicle is a pleasure of its own.
    // Good journeys begin in the garage.
  | Fit it. Drive it.
    // Back on the road.
  | Do you do your own repairs, or leave them to the garage?
    // What was your first car?
  | If you are unsure whether {pronoun} will suit your vehicle, just ask.
  | automotive, car supplies, motoring
  | carcare, automotive, motoring, garagelife
  | With {them} sorted, there is one less thing to think about on the road.
    // {it} {is} worth comparing with what your vehicle has now.

general:
  | We have something lovely to show you today.
    // We thought of you when we saw this.
  | You were not looking for this, and yet here we are.
    // Plot twist: you need one.
  | Some things deserve a moment of your time.
    // Consider this, for a moment.
  | Stop right here.
    // Eyes here.
  | Who do you know who would like {object}?
    // What would you like to know about {object}?
  |
  | online shop, buy online
  | onlineshop, shoponline, shopfinds, forsale

any child: Children's clothes work hard.
  | They are only this size for a little while.
  | Clean for a whole five minutes. A record.
  | Childhood deserves to be well dressed.
  | Small size. Big plans.
  | Who chooses the outfit in your house: you or them?
  | Children grow in spurts, so it is worth measuring again before you order.
  | kids clothes, childrenswear, kids outfit
  | kidsfashion, kidsclothes, kidsstyle, childrenswear
`;
