export const leisure = `
hiking boots: hiking boots/walking boots p | hill walks, camping trips, weekend rambles, walking holidays
  | Where the pavement ends, {this} take over.
  | Break them in on short walks, in the socks you plan to hike in.
    // Brush off the mud, and let them dry away from the radiator.
  | walking boots, trekking boots, trail boots
  | With a map and a free morning, {it} are most of what you need.
    // Keep {them} in the car, and any spare afternoon can become a walk.
    // With every path you take, {it} become a little more your own.
    // With {them} on, the longer way round starts to look tempting.
    // {it} spare your everyday shoes from the mud.
  | The view is better when you walked there in {this}.
  | Less scrolling, more hills. Start with {this}.

rain boots: rain boots/wellies p | dog walks, festivals, gardening, wet school runs
  | With {them} by the door, a muddy path is no reason to stay in.
  | Leave room for thick socks when you check the size.
    // Rinse off the mud, and store them out of the sun.
  | wellies, wellington boots, garden boots
  | On soggy fields and school runs, {it} spare your other shoes.
    // With {them} on, you can go through the puddles instead of round them.
    // After a wet walk, {it} stay at the door and the mess stays with them.
    // At a festival, {it} are what everyone else will wish they had packed.
    // By the back door, {it} are ready for the trip to the bins or the vegetable patch.
  | There are puddles ahead, and {this} are ready.
  | Rain forecast all weekend. {it} are delighted.

bicycle: bicycle/bike s | everyday riding, commuting, weekend rides, errands
  | {it} makes getting there the good part.
  | Check the frame size against your height.
    // Check the tyres and the brakes before each ride.
  | bike, push bike, everyday bike
  | With no timetable and no parking to find, {it} makes the town feel smaller.
    // Ride {them} to work, and the journey and the exercise are the same half-hour.
    // Places too far to walk come within reach with {them}.
    // On a free Sunday, {it} is a plan in itself.
    // With {them}, the trip to the shop no longer needs the car.
  | Taking the long way on {this}.
  | Traffic is something that you ride past on {this}.

helmet: helmet s | daily use, weekend outings, lessons, training
  | {it} is the thing to put on before you set off.
  | Measure your head, and check that it meets the standard for your activity.
    // Replace any helmet after a hard knock, even if it looks fine.
  | headgear, riding helmet, sports helmet
  | Hung by the door, {it} soon becomes part of leaving the house.
    // Owning {them} means no more hiring or borrowing.
    // Keep {them} with the rest of your kit and it never gets left behind.
    // With {them} as your own, the straps are always set for you.
    // Put {them} on every time, and it soon feels odd to go without.
  | Fasten {this} and off you go.
  | Helmet hair is a small price. Wear {this}.

skateboard: skateboard/longboard s | cruising, learning tricks, park sessions, summer evenings
  | With {them}, every smooth bit of ground looks like an invitation.
  | Start somewhere flat and quiet, and wear a helmet.
    // Keep it out of the rain, and check the nuts now and then.
  | skate board, skater gift, street skateboard
  | For getting around or for landing something new, {it} rewards every hour that you give it.
    // On rough ground, {it} simply goes under your arm.
    // With {them} by the door, an empty afternoon has a plan.
    // The first trick that you land on {them} is one you will remember.
    // {it} turns the walk to a friend's into the best part of the visit.
  | There is an hour of daylight left, and {this} is by the door.
  | Fall off, get up and go again. {it} can wait.

tent: tent s | camping, festivals, road trips, summer holidays
  | {it} lets you choose the view you wake up to.
  | Pitch it once at home, and always pack it away dry.
    // Allow room for bags as well as people when you check the size.
  | camping tent, camping gear, festival tent
  | In a field, a forest or the back garden, {it} is a room of your own for the night.
    // With {them} in the car, a good forecast is all the notice you need.
    // Wake up in {them} and even a plain breakfast tastes better.
    // With {them}, a weekend away needs only a pitch.
    // Put {them} up in the garden, and the children have had a holiday.
  | Morning view, from the door of {this}.
  | This weekend's address: {this}.

running shoes: running shoes p | everyday training, morning runs, brisk walks, gym sessions
  | Left by the door, {it} are a daily reminder to get out and run.
  | Allow a thumb's width at the toe, and build up the distance gradually.
    // Let them air between runs, away from the radiator.
  | running trainers, jogging shoes, sports shoes
  | Whether you are starting out or starting again, {it} give the habit a pair of its own.
    // Round the block or round the park, {it} are the main piece of kit you need.
    // Save {them} for running, and putting them on becomes the signal to start.
    // Pack {them} for a trip, and you can see a new town before breakfast.
    // When the old pair has done its miles, {it} are ready to take over.
  | The hardest part is the front door. {it} are waiting there.
    // The streets are empty at this hour, apart from {this}.
  | No need to be fast. Just put on {this} and go.

sports bra: sports bra s | workouts, training, classes, long walks
  | {it} is the first thing to put on for a workout.
  | Measure your band and bust, and choose the support to suit your sport.
    // Wash it after each session, and let it dry in the air.
  | workout bra, gym top, activewear
  | Under a loose tee or with leggings alone, {it} is the start of your kit.
    // With {them} clean and ready, there is one excuse fewer.
    // Keep {them} in your gym bag and an unplanned class is possible.
    // With {them} as the second one, there is always one out of the wash.
    // Pack {them} for a trip, and the routine can come too.
  | Today's workout starts with {this}.
  | Putting on {this} counts as the warm-up.

yoga mat: yoga mat/exercise mat s | yoga, Pilates, stretching, home workouts, classes
  | Unroll {this} and any patch of floor becomes your studio.
  | Let it air before you roll it up.
    // Wipe it down after each session.
  | exercise mat, pilates mat, workout mat
  | At home or in class, {it} gives your practice a space of its own.
    // Take {them} to class and you never have to borrow one.
    // Left unrolled, {it} is an invitation to stretch for five minutes.
    // Rolled up, {it} waits behind a door until the next session.
    // Roll {them} out in front of a video, and the class comes to you.
  | Ten minutes on {this} before the day begins.
  | The hardest pose is unrolling {this}.

dumbbell: dumbbell s | home workouts, strength training, circuits, warm-ups
  | {it} puts a workout a few steps from the sofa.
  | Get the movement right before you add weight.
    // Put it down gently, on a mat if you can.
  | hand weight, free weights, home gym
  | For presses, rows and squats, {it} does a lot in very little space.
    // Keep {them} in sight and a spare ten minutes becomes a session.
    // With {them} at home, bad weather is no longer an excuse.
    // Between sessions, {it} tucks under a bed or behind a door.
    // Squats and lunges ask a little more of you with {them} in hand.
  | One more set with {this}.
  | No queue for the weights when you own {this}.

boxing gloves: boxing gloves p | training, boxing classes, bag work, pad sessions, home workouts
  | Pull on {this} and the session has really started.
  | Wear hand wraps underneath, and air them after every session.
    // Check the weight with your coach, as it depends on the kind of training.
  | training gloves, boxing gear, boxing equipment
  | From a first lesson to regular training, {it} are the kit that makes it your sport.
    // With {them} in your bag, you can stop borrowing the gym's pair.
    // Hung by the door, {it} are a reminder of which night is training night.
    // {it} are with you for every round, from the first jab to the last.
    // After a long day at a desk, a few rounds in {them} clear the head.
  | Wrap your hands, pull on {this} and start round one.
    // Round one starts when you pull on {this}.
  | Long day? Take it out on the bag with {this}.

ball: ball/football/basketball/volleyball s | practice, training, games with friends, holidays
  | Bring {this} and a game usually follows.
  | Keep it by the door, ready for the next dry afternoon.
    // Wipe it down after a muddy game.
  | sports ball, training ball, play ball
  | With two people or twenty, {it} is all the equipment that you need.
    // Keep {them} in the car and any patch of ground will do.
    // Ten minutes a day with {them} is how the skill gets learned.
    // On holiday, {it} is how the children make friends.
    // With {them} in the house, there is always a reason to go outside.
  | Meet at the park. We will bring {this}.
  | Whoever brings {this} picks the teams.

tennis racket: tennis racket s | lessons, club nights, weekend matches, summer evenings, holidays
  | {it} is a good reason to book a court.
  | Check the grip size before you order.
    // Keep it out of a hot car, which is hard on the strings.
  | tennis racquet, tennis gear, tennis gift
  | For a first lesson or a regular doubles, {it} beats borrowing one.
    // Play with {them} every week and you get to know exactly how it feels.
    // Keep {them} as a spare and a friend can always join you.
    // With {them} in the hall, a fine evening is hard to waste.
    // Take {them} on holiday, and the hotel court is yours.
  | The court is booked, and {this} is coming along.
  | New excuse needed. It cannot be {this} any more.

water bottle: water bottle s | the gym, work, school, long walks
  | With {them} in sight, you are more likely to remember to drink.
  | Rinse it daily and leave it open to dry.
    // Wash the lid as carefully as the bottle.
  | drink bottle, reusable bottle, gym bottle
  | Filled before you leave, {it} saves buying a drink on the way.
    // Take {them} through the airport empty and fill it on the other side.
    // On a shared desk or a gym bench, {it} is easy to know as yours.
    // By the bed, {it} saves a trip to the tap in the night.
    // With {them} in your bag, any tap or fountain will do.
  | Refill number three for {this}.
    // Filled up and ready to go: {this}.
  | This is your reminder to drink some water, from {this}.

notebook: notebook/journal/sketchbook s | journalling, work, lists, study notes, travel plans
  | {it} gives your thoughts somewhere to go that does not need charging.
    // {it} is a place for lists, plans and the ideas that turn up on the bus.
  | Leave the first page blank and use it later as an index.
    // Date each page. You will be glad of it later.
  | journal, notepad, writing notebook
  | Nothing pops up while you are writing in {them}.
    // Once full, {it} is a record of a year that no app would have kept.
    // Open {them} in a meeting and people can see that you are listening.
    // Kept by the bed, {it} catches the things that you would otherwise forget.
  | First page of {this}. Deep breath.
    // A sharp pencil and a clean page in {this}.
  | You will not remember it later. Write it in {this}.
    // Too nice to write in? Write in {this} anyway.

planner: planner/diary s | work, study, family plans, appointments
  | {it} gets the week out of your head and onto the page.
  | Ten minutes with it on Sunday makes Monday easier.
    // Put the birthdays in first.
  | diary, organiser, agenda
  | With everything written in one place, {it} shows you where the free time is.
    // Crossing something off in {them} is more satisfying than any tap on a screen.
    // Left open on the desk, {it} reminds you without a single notification.
    // With {them} to hand, you can say yes or no to a date on the spot.
    // Looking back through {them}, you can see where the year went.
  | Coffee, a pen and a fresh week in {this}.
  | Busy is easier when it is all in {this}.

pen: pen s | everyday writing, journalling, notes, letters
  | {it} makes writing by hand something to look forward to.
  | Keep it with your notebook, and be careful who you lend it to.
    // Try it on a scrap first, to see how it takes to the page.
  | writing pen, office pen, writer gift
  | For a shopping list or a letter, {it} makes you slow down a little.
    // Use {them} for cards and thank-you notes, which always mean more by hand.
    // Keep {them} in your bag and you will never have to ask for one.
    // When there is something important to sign, {it} is the one to reach for.
    // For a new job or a graduation, {it} is a present that gets used.
  | A blank page is a good start. {it} is a better one.
  | Yes, you can borrow a pen. No, not {this}.

pencil case: pencil case s | school, college, work, exam days
  | {it} keeps pens out of the bottom of your bag.
  | It is just as useful for cables or makeup brushes.
    // Check the length against your longest pencil or ruler.
  | pen case, pencil pouch, school pencil case
  | On a desk or in a school bag, {it} means that there is always something to write with.
    // Moving from one desk to the next takes a second with {them}.
    // Among a classroom of others, {it} is easy to know as yours.
    // At the start of term, {it} is one more thing off the list.
    // On a train, {it} keeps everything for a sketch in one place.
  | Sharpened, sorted and packed in {this}.
  | Where do all the pens go? From now on, in {this}.

sticker: sticker s | laptops, notebooks, phone cases, journals, parcels
  | {it} marks your things as unmistakably yours.
  | Stick it to a clean, dry surface and smooth from the middle outwards.
    // Hold it in place first, to check the position.
  | decal, laptop sticker, journal sticker
  | On a bottle, a lid or a cover, {it} adds some personality in seconds.
    // Slip {them} into a card and there is a small present inside.
    // Start a collection with {them}, or fill the last gap on the lid.
    // In a room full of identical laptops, {it} shows which is yours.
    // On the back of an envelope, {it} makes the post more fun to get.
  | The hardest part is deciding where {this} goes.
  | Your laptop is looking bare. Give it {this}.

greeting card: greeting card/birthday card s | friends, family, colleagues, neighbours
  | {it} will stay on the shelf long after a text has scrolled away.
  | One honest line inside is plenty.
    // Draft your message on a scrap first.
  | greetings card, note card, card to send
  | With a few words in your own handwriting, {it} becomes something to keep.
    // Among the bills on the doormat, {it} is the envelope that gets opened first.
    // Keep {them} in a drawer and you are ready when the day comes round.
    // Some things are easier to write in {them} than to say.
    // Add {them} to the simplest present, and it becomes personal.
  | Someone is about to find {this} on the doormat.
  | You could send a text. Or you could send {this}.

book: book/novel/paperback s | quiet evenings, holidays, long journeys, slow Sundays
  | {it} is a reason to put your phone down for an hour.
  | Check the edition if you are after a particular one.
    // Store it upright, out of the sun.
  | reading book, book lover gift, books
  | On the train or under the covers, {it} needs no signal and no charger.
    // Write a line inside the cover and {it} becomes a personal present.
    // When you have finished {them}, you have something to lend.
    // With {them} in your bag, a delay is no longer wasted time.
    // A few pages of {them} are a good way to end the day.
  | Put the kettle on and open {this}.
  | Your reading pile has room for {this}.

bookmark: bookmark s | everyday reading, book club, holidays, study
  | {it} keeps your place and spares the corners of the page.
  | Slip it inside a book that you are giving, and the present is complete.
    // Take it out before you lend the book.
  | book lover gift, page marker, reading gift
  | Moved from book to book, {it} keeps you company through them all.
    // With {them} in place, the book can be closed and not left face down.
    // Flat enough to post, {it} turns a card into a present.
    // In a cookbook, {it} takes you straight back to the favourite.
    // If you read three books at once, there is always a job for {them}.
  | One more chapter, then {this} takes over.
  | A receipt is not a bookmark. {it} is.

headphones: headphones p | music, podcasts, films, audiobooks
  | Put on {this} and the journey has a soundtrack.
    // {it} put your music, podcasts and films where only you can hear them.
  | Check how they connect before you order.
    // Keep the volume moderate, and give your ears a break now and then.
  | music headphones, travel headphones, audio gear
  | An album you know by heart is worth hearing again through {them}.
    // With a podcast playing in {them}, the housework goes faster.
    // At a desk, {it} tell people that you are concentrating.
    // In a shared house, {it} let everyone listen to their own thing.
  | Press play. {it} will take it from here.
    // A favourite album and a window seat call for {this}.
  | Nothing says busy as politely as {this}.
    // Sorry, did you say something? We had {this} on.

earbuds: earbuds/earphones p | music, podcasts, audiobooks, videos
  | Small enough for a pocket, {it} take your music wherever you go.
  | Wipe them clean now and then, and keep the volume kind to your ears.
    // Check how they connect to your phone before you order.
  | earphones, in-ear headphones, travel earbuds
  | On a walk or over the washing-up, {it} give the dull parts of the day a soundtrack.
    // Keep {them} in your coat and a delay is just time for another episode.
    // With no band over your head, {it} fit under a hat or a hood.
    // On a packed train, {it} give you a little space of your own.
    // {it} let you watch one more episode while the house sleeps.
  | Take the long way home, with {this} for company.
  | Any queue is shorter with {this}.

speaker: speaker s | music, podcasts, radio, audiobooks
  | {it} gets the music out of your phone and into the room.
  | Try it at about ear height, a little away from the wall.
    // Check how it connects before you order.
  | music speaker, home audio, home speaker
  | While you cook or when friends come round, {it} lets everyone hear the same song.
    // With {them} playing, the washing-up takes about three songs.
    // Turn {them} up a little and the whole house can join in.
    // With {them} on, a podcast can keep you company and leave your ears free.
    // An album you know by heart is worth hearing again through {them}.
  | Kitchen disco, powered by {this}.
  | Your playlist deserves better than a phone. Give it {this}.

smartwatch: smartwatch s | everyday wear, workouts, workdays, weekend walks
  | With {them} on your wrist, a glance does the job of reaching for your phone.
  | Check that it works with your phone before you order.
    // Charge it at the same time each day, and you will not have to think about it.
  | smart watch, wearable tech, everyday smartwatch
  | Through meetings, walks and workouts, {it} keeps the time and more in view.
    // With your hands full, {it} needs only a turn of the wrist.
    // Worn from morning to night, {it} is as much an accessory as a gadget.
    // Unlike a phone, {it} never has to be dug out of a bag.
    // Put {them} on each morning, and it soon becomes part of getting dressed.
  | A quick glance at {this}, and on with the day.
  | Leave the phone in your pocket. Check {this}.

phone: phone/smartphone s | everyday use, work, travel
  | {it} keeps you in touch, wherever the day goes.
  | Check that it works with your network before you order.
    // Back up your old phone before you make the move.
  | mobile phone, cell phone, handset
  | For calls and messages, {it} is the thing that you will reach for most.
    // As a main phone or a backup, {it} keeps you within reach.
    // Keep {them} as a second phone, and work can be switched off at six.
    // If the old one has given up, {it} can take over.
    // With {them} in a drawer as the spare, a lost phone is less of a crisis.
  | Everything you need for the day comes along with {this}.
  | Time for a change of phone? Have a look at {this}.

laptop: laptop s | work, study, everyday browsing, streaming
  | With {them}, the office is wherever you sit down.
  | Compare the specification with what your software needs.
    // Use it on a hard surface, so that air can get underneath.
  | notebook computer, portable computer, work laptop
  | At a desk, on a train or on the sofa, {it} brings your work and your films along.
    // Close {them} at the end of the day and the table is a table again.
    // From the lecture hall to the kitchen, {it} keeps your work in one place.
    // With {them}, the bills, the emails and the holiday booking can all be done from the sofa.
    // For a student, {it} is the notebook and the library in one.
  | Today's office is a window seat and {this}.
  | The office is wherever you open {this}.

tablet: tablet s | reading, streaming, browsing, video calls
  | {it} is for the times when a phone is too small and a laptop too much.
  | A stand turns it into a recipe book.
    // Check that it runs the apps you need before you order.
  | tablet computer, touchscreen tablet, portable device
  | On the sofa or in the kitchen, {it} is easy to pick up and pass around.
    // On a long journey, {it} stands in for a stack of books and a television.
    // Propped on the worktop, {it} keeps the recipe in view.
    // Holiday photos are easier to pass round on {them} than on a phone.
    // In a waiting room, {it} makes the time go faster.
  | Put your feet up and catch up on {this}.
  | Bigger than a phone, lazier than a laptop: {this}.

keyboard: keyboard s | work, writing, study, everyday typing
  | Under your fingers all day, {it} is the part of a desk that you notice most.
  | Check the layout and the connection before you order.
    // Turn it over and tap out the crumbs now and then.
  | computer keyboard, pc keyboard, desk keyboard
  | For long emails or long games, {it} changes how your whole desk feels.
    // With {them} on the desk, a laptop can be raised to eye level.
    // You will type every message on {them}, so choose one that you like.
    // When the old one starts to stick, {it} is ready to take over.
    // In view all day, {it} may as well be to your taste.
  | Desk refresh, starting with {this}.
  | You type all day. Do it on {this}.

computer mouse: computer mouse s | work, study, everyday browsing, days working from home
  | {it} gives your hand a break from the trackpad.
  | Keep it close to the keyboard, so that you are not reaching.
    // Check how it connects before you order.
  | pc mouse, laptop mouse, desk mouse
  | Through spreadsheets and long afternoons, {it} keeps the pointer where you want it.
    // Beside a laptop, {it} makes any table feel more like a desk.
    // Under your hand for hours at a time, {it} is worth choosing well.
    // Selecting, dragging and scrolling all take less effort with {them}.
    // Keep {them} as the second one, and there is one less thing to carry between desks.
  | Small change to the desk: {this}.
  | Still on the trackpad? Meet {this}.

game controller: game controller/gamepad s | game nights, solo campaigns, weekend sessions, matches with friends
  | With {them}, nobody has to wait their turn.
  | Check that it works with your console or computer.
    // Wipe it down now and then with a barely damp cloth.
  | gamepad, gaming controller, gamer gift
  | For a quick round or a whole weekend, {it} is the part of the game that you hold.
    // Keep {them} as the spare and a visitor can join in.
    // {it} is ready to take over from a pad that has seen better days.
    // Take {them} to a friend's, and you play with one that you know.
    // For anyone who games, {it} is a present that will not sit in a drawer.
  | Player two has entered, holding {this}.
  | No more blaming the controller. You have {this}.

game console: games console/game console s | gaming, evenings in, rainy weekends, school holidays
  | With {them} in the house, a night in needs no planning.
  | Check which games and accessories it takes before you order.
    // Give it some space, so that air can move around it.
  | gaming console, video games, gamer gift
  | For ten spare minutes or a whole weekend, {it} is ready to play.
    // Set {them} up and visitors have something to do besides watch television.
    // With {them}, a shelf of games becomes something to do.
    // On a wet Saturday, {it} gets everyone onto the same sofa.
    // After work, half an hour with {them} is a clean break from the day.
  | Draw the curtains and switch on {this}.
  | Just one more level on {this}, then bed.

video game: video game s | evenings in, rainy weekends, school holidays, days off
  | {it} is a plan for the next free evening.
  | Check the platform and the region before you order.
    // Check the age rating if it is for someone young.
  | computer game, gamer gift, video games
  | Whether you missed it the first time or want another go, {this} is ready when you are.
    // Keep {them} for the nights when there is nothing on television.
    // For a player or a collector, {it} is one more for the shelf.
    // When the weather cancels everything else, there is {this}.
    // For someone who has been hinting, {it} is an easy present to get right.
  | Clear your evening for {this}.
  | The backlog can wait. Play {this}.

charger: charger s | everyday use, travel, workdays
  | {it} is the spare that saves carrying one from room to room.
  | Check that the connector and the power suit your device.
    // Unplug it by the plug, never by the lead.
  | device charger, spare charger, charging accessory
  | Left where you need it most, {it} is one less thing to hunt for.
    // Keep {them} in your travel bag and it is always packed.
    // With {them} in the house, there is one less thing to argue over.
    // With {them} at work, the one at home can stay plugged in.
    // When a guest has forgotten theirs, you have {them} to lend.
  | Plugged in and topping up, with {this}.
  | Who has taken the charger? Nobody, now that you have {this}.

power bank: power bank s | travel, festivals, camping, long days out
  | {it} tops up your phone when there is no socket in sight.
  | Check your airline's rules on batteries before you fly with it.
    // Top it up the night before you need it.
  | portable charger, battery pack, travel charger
  | Charged the night before, {it} lets you use the map without watching the battery.
    // {it} is good to have in the bag when your ticket is on your phone.
    // Carry {them} and you can choose a seat for the view, not the socket.
    // With {them} along, you can take photographs all day and still call a taxi.
    // In a power cut, {it} keeps you in touch.
  | It is going to be a long day, so pack {this}.
  | Low battery, no socket, no panic. You packed {this}.

camera: camera s | travel, everyday photography, days out, family gatherings
  | Carry {them} and you start to notice pictures everywhere.
    // With no messages to distract you, {it} lets you concentrate on what is in front of you.
    // {it} is for the pictures that you want to take your time over.
  | Early morning and late afternoon give the kindest light.
    // Carry it with you, as the best pictures are rarely planned.
  | photography gear, camera gear, photography gift
  | A walk you have done a hundred times is new again with {them} in your hand.
    // {it} invites you to slow down and choose each picture.
    // The days that you photograph with {them} are the ones you will look back on.
  | Out for a walk, with {this} for company.
    // Good light and no plans are all that {this} needs.
  | Leave your phone in your pocket and take {this} instead.
    // Just one more shot with {this}, and then we really will go.

instant camera: instant camera s | parties, weddings, birthdays, trips with friends
  | {it} turns a moment into a picture that you can hand to someone.
  | Check which film it takes, and get a spare pack.
    // Stand fairly close, with the light behind you.
  | instant film camera, party camera, instant photography
  | With one try for each shot, {it} makes pictures that end up on the fridge and not in a folder.
    // Pass {them} round at a party and the guests make the album.
    // Every picture that {it} takes is a keepsake within minutes.
    // With {them} on the table, a guest book fills up with faces as well as names.
    // With {them}, waiting for the picture to appear is part of the pleasure.
  | Click, wait, pass it round. That is the fun of {this}.
  | No filters, no retakes, just {this}.

camera lens: camera lens s | everyday photography, travel, personal projects, weekend walks
  | {it} changes how your camera sees.
  | Check the mount against your camera body before you order.
    // Change lenses with the camera facing down, to keep the dust out.
  | lens, photography lens, photo lens
  | On a body that you already know, {it} opens up pictures you could not take before.
    // Leave {them} on for a month and you will learn exactly what it can do.
    // {it} gives you a different way of looking at familiar things.
    // If your pictures have all started to look alike, {it} is a way out.
    // Walk for an afternoon with {them} on the camera, and you will see differently by the end of it.
  | Same street, seen through {this}.
  | Before you change your camera, try {this}.

guitar: guitar s | practice, lessons, songwriting, playing with friends
  | Left out on a stand, {it} will get played every time you walk past.
  | Ten minutes a day does more than an hour a week.
    // Keep it away from radiators and sunny windows.
  | musical instrument, guitarist gift, string instrument
  | With three chords and an evening, {it} is enough for a great many songs.
    // Pick {them} up for five minutes and an hour tends to go by.
    // Between songs, {it} is a fine thing to have in the corner of a room.
    // The first song that you get right on {them} is one you will remember.
    // Half an hour with {them} is a good way to end a working day.
  | One more song on {this}, then bed.
  | You always said you would learn. Here is {this}.

microphone: microphone s | recording, rehearsals, home projects, practice
  | {it} is for when you have something to say, or to sing.
  | Check that its connection suits your equipment.
    // Keep the same distance from it as you speak or sing.
  | mic, audio equipment, recording gear
  | Set up and left ready, {this} makes it easier to catch an idea while it is fresh.
    // Sit down in front of {them} and you start to take your own voice seriously.
    // {it} is the first link in any recording that you make.
    // With {them}, you can hear yourself as other people do.
    // If you have been making do with your phone, {it} is the next step.
  | Quiet, please. {it} is on.
  | Testing, testing. Say hello to {this}.

vinyl record: vinyl record s | listening nights, slow Sundays, evenings with friends
  | {it} asks you to sit down and hear a whole side through.
  | Hold it by the edges and store it upright.
    // Brush off the dust before each play.
  | vinyl, record, record collector
  | From the sleeve to the first drop of the needle, {it} makes listening an event.
    // Unlike a stream, {it} is something you can hold, lend and keep.
    // Turn the sleeve to face the room and {it} is artwork too.
    // {it} could be the one that your shelf is missing.
    // For a fan, {it} is a present that shows you know them.
  | Needle down on {this}.
  | No skipping, no shuffle. Just {this}.

record player: record player/turntable s | home listening, slow Sundays, evenings with friends
  | {it} makes an event of putting on an album.
  | Set it on a level, steady surface.
    // Check whether it needs separate speakers before you order.
  | turntable, vinyl player, hifi
  | With a few favourite albums beside it, {it} becomes the heart of the room.
    // With {them}, the records on the shelf become music again.
    // Choosing a side to play on {them} is a good way to start an evening.
    // With {them} at home, a box of second-hand albums is worth going through.
    // When friends come round, {it} gives everyone a turn at choosing.
  | Side one, on {this}.
  | Those records are not going to play themselves. Get {this}.

soft toy: soft toy/plush toy/stuffed animal/cuddly toy s | playtime, cuddles, story time, long car journeys
  | {it} is ready to be given a name and taken everywhere.
  | Let its new owner choose the name.
    // Check the age guidance if it is for a young child.
  | plush toy, stuffed animal, plushie, cuddly toy
  | On the pillow or under an arm, {it} is the sort of friend that ends up in all the photos.
    // On a first night away from home, {it} is a familiar face.
    // Nobody is too old for {them}, as plenty of grown-up shelves can show.
    // At the end of the bed, {it} makes a room look friendlier.
    // Send {them} when you cannot give a hug in person.
  | Looking for a best friend: {this}.
    // Waiting to be given a name: {this}.
  | Cuddles are the speciality of {this}. References available.

teddy bear: teddy bear s | playtime, cuddles, story time, long journeys
  | {it} is a good listener and keeps every secret.
    // Through first nights away and long journeys, {it} is steady company.
    // {it} is ready to be named, hugged and taken everywhere.
  | Add a note with the date, as bears tend to be kept.
    // Check the age guidance if it is for a young child.
  | teddy, plush bear, stuffed bear
  | Sat at the end of the bed, {it} makes a room look friendlier.
    // {it} is the sort of toy that still moves house with you years later.
    // Send {them} when you cannot give a hug in person.
  | Tucked in and ready for a story: {this}.
    // Sitting patiently until someone comes along: {this}.
  | Nobody is too old for {this}.
    // Excellent listener, available immediately: {this}.

doll: doll s | pretend play, playtime, tea parties, rainy afternoons
  | {it} is ready for a leading part in whatever story comes next.
  | A shoebox makes a very good first bed.
    // Check the age guidance if it is for a young child.
  | toy doll, play doll, doll gift
  | At the table, in the pram or on an adventure, {it} goes along with every idea.
    // Give {them} a name and the stories will follow.
    // Played with daily or kept on a shelf, {it} soon has a character of its own.
    // With {them} to look after, a wet afternoon goes quickly.
    // Taken along on a visit, {it} is a familiar face.
  | Tea is served, and {this} is the guest of honour.
  | Today's story stars {this}.

toy car: toy car/model car s | playtime, floor races, rainy afternoons
  | With {them}, every hallway is a racetrack.
  | A strip of masking tape makes a good road.
    // Check the age guidance if it is for a young child.
  | model car, toy vehicle, car lover gift
  | Pushed along the floor or parked on a shelf, {it} appeals to drivers of every age.
    // Line {them} up with the others and the collection is one better.
    // A cardboard box is all the garage that {it} needs.
    // A plank and a few books are all that {it} needs for a ramp.
    // On a grown-up's desk, {it} is hard to leave parked.
  | Sofa to kitchen in record time, in {this}.
  | No licence needed for {this}.

building blocks: building blocks p | playtime, rainy days, quiet afternoons, playing together
  | A tower today and a town tomorrow, {it} are never the same toy twice.
  | Knocking it all down is half the fun.
    // Check the age guidance if they are for a young child.
  | toy blocks, construction toy, stacking blocks
  | With no right answer, {it} leave it to the builder to decide.
    // Tip {them} out on the floor and the grown-ups soon join in.
    // What gets built with {them} changes as the builder grows.
    // {it} give the toy cars a garage and the animals a farm.
    // With {them}, a tower that falls is only the start of the next one.
  | How high can {this} go today?
  | Planning permission granted for {this}.

rubber duck: rubber duck s | bath time, water play, paddling pool days
  | {it} is cheerful company at the edge of the tub.
  | Let it dry out between baths.
    // Check the age guidance if it is for a young child.
  | bath duck, bath toy, rubber ducky
  | In the water or beside the computer, {it} is hard not to smile at.
    // With {them} waiting, getting into the bath takes less persuasion.
    // On a shelf, {it} stops a bathroom from taking itself too seriously.
    // For someone who collects, {it} is one more for the row.
    // On a desk, {it} will listen to any problem without interrupting.
  | Bath is ready, and so is {this}.
  | Tell your problems to {this}. It has heard worse.

toy: toy/action figure s | playtime, rainy days, school holidays, family visits
  | {it} only needs a bit of floor and some imagination.
  | Join in for five minutes and the game will run for an hour.
    // Check the age guidance if it is for a young child.
  | kids toy, childrens toy, toy gift
  | Alone or with friends, {it} becomes whatever the game needs it to be.
    // Bring {them} out on a wet afternoon and the day has a plan.
    // Unwrapped on a birthday, {it} is likely to be in use before the cake.
    // Kept at the grandparents', {it} is something to look forward to.
    // With {them} on the floor, the screens can stay off a little longer.
  | Playtime, featuring {this}.
  | Bored, you say? Here comes {this}.

jigsaw puzzle: jigsaw puzzle/puzzle s | rainy afternoons, holidays, quiet evenings, winter weekends, time with family
  | One piece at a time, {it} makes an evening disappear.
  | Start with the edges, then sort by colour.
    // Check the finished size against your table.
  | jigsaw, puzzle, puzzle lover gift
  | Left out on the table, {it} draws in everyone who walks past.
    // With {them} to look at, conversation comes easily or not at all.
    // Finishing {them} is a small, complete satisfaction.
    // {it} keeps your hands busy and your phone in the other room.
    // Once it is finished, {it} can go on to a friend.
  | Just one more piece of {this}, then bed.
  | This weekend's only plan: {this}.

board game: board game/chess set s | game nights, family time, holidays, rainy afternoons
  | {it} gets everyone around one table and off their phones.
  | Let one person learn the rules before the others sit down.
    // Check the age guidance and the number of players.
  | tabletop game, family game, game night
  | After dinner or on a wet afternoon, {it} gives everyone something to do together.
    // Take {them} on holiday and a wet day is no loss.
    // Play {them} often enough and it becomes a family tradition.
    // With {them} in the cupboard, visitors are never hard to entertain.
    // One round of {them} has a way of becoming three.
  | Clear the table and bring out {this}.
  | Loser does the washing-up. Bring {this}.

trading card: trading card s | collecting, trading, display
  | {it} could be the one that your collection is missing.
  | Handle it by the edges, and keep it in a sleeve out of the sun.
    // Zoom in on the corners and edges in the photos.
  | collectible card, card collector, single card
  | In a binder or on a stand, {it} is there to be looked at.
    // Buying {them} on its own saves opening pack after pack in hope.
    // For someone who collects, {it} shows that you were paying attention.
    // For anyone who collected as a child, {it} brings it all back.
    // Flat enough to post, {it} turns a birthday card into a present.
  | One gap in the binder, and {this} to fill it.
  | Got, got, need: {this}.

pet collar: pet collar/dog collar/cat collar s | everyday wear, walks, days out, family photographs
  | {it} is the one thing your pet wears everywhere.
  | You should be able to slip two fingers underneath.
    // Measure around the neck, and check the fit as they grow.
  | dog collar, cat collar, collar
  | Add a name tag to {them}, and everyone knows that your pet has a home.
    // {it} will be in every photograph that you take of your pet.
    // Keep {them} as the spare for when the other one is muddy.
    // For a new arrival, {it} is one of the first things on the list.
    // Swap the old one for {them}, and someone looks very smart.
  | Someone is looking very smart in {this}.
  | Their entire wardrobe, in one piece: {this}.

dog lead: dog lead/dog leash s | daily walks, training, trips to town, holidays
  | Pick up {this} and someone will be at the door before you.
  | Hang it by the door, next to the bags.
    // Check that it suits your dog's weight.
  | dog leash, dog walking, puppy lead
  | In every kind of weather, {it} is the thing that joins the two of you.
    // You hold {them} every day, so it may as well be one that you like.
    // Keep {them} in the car and an unplanned walk is always possible.
    // For a new puppy, {it} is one of the first things on the list.
    // With {them} as the spare, the muddy one has time to dry.
  | Somebody heard {this} come off the hook.
  | Do not say the W word. Just pick up {this}.

pet bed: pet bed/dog bed/cat bed s | the living room, the bedroom, the kitchen, a quiet corner
  | {it} gives your pet a spot of their own, and may even win you back the sofa.
  | Measure your pet stretched out asleep.
    // Add something that smells familiar for the first few nights.
  | dog bed, cat bed, pet furniture
  | Out of the draught and close to the family, {it} is somewhere to sleep the day away.
    // Take {them} along when you travel, and somewhere new smells like home.
    // Out on the floor all day, {it} is part of your furniture too.
    // For a new arrival, {it} is the first place that is theirs.
    // Put {them} beside your desk, and you have company all day.
  | Fast asleep in {this}.
  | They may still choose your bed, but {this} is a strong offer.

pet bowl: pet bowl/dog bowl/cat bowl s | food, water, treats
  | {it} is where the best moment of your pet's day takes place.
  | Wash it daily, and give it a quiet spot of its own.
    // A mat underneath will catch the splashes.
  | dog bowl, cat bowl, pet feeding
  | Out on the floor all day, {it} may as well be one that you like to look at.
    // With {them} in the same spot each day, everyone knows where dinner is.
    // Keep {them} as a second bowl, and one can always be in the wash.
    // For a new arrival, {it} is needed from the first evening.
    // Leave {them} at the sitter's, and there is one less thing to pack.
  | Dinner is at six. Someone has been beside {this} since four.
  | They heard you pick up {this} from three rooms away.

pet toy: pet toy/dog toy/cat toy s | playtime, training, rainy days
  | {it} gives all that energy somewhere to go.
  | Stay close during play, and replace any toy once it is damaged.
    // Choose a size that is too big to swallow.
  | dog toy, cat toy, pet play
  | For a few minutes or a whole afternoon, {it} is something to do together.
    // Put {them} away for a week and it comes back as good as a new discovery.
    // A few minutes with {them} is a good way to say hello after work.
    // When it is too wet to go out, {it} gives them something to do.
    // On their birthday, {it} is a present that will be opened with enthusiasm.
  | Guess who has claimed {this}.
  | Spare your slippers. Offer {this}.

yarn: yarn s* | knitting, crochet, weaving
  | {it} is the start of whatever you make next.
  | Buy enough for the whole project at once, as shades vary between batches.
    // Keep the label, in case you need more.
  | knitting yarn, crochet yarn, craft supplies
  | For a first scarf or a long project, {it} is hours of quiet work waiting to happen.
    // Whatever you make from {them}, nobody else will have one quite the same.
    // Try {them} in a small test square before you choose a pattern.
    // A few rows with {them} are a calm way to end the day.
    // Whatever is left of {them} will do for a pompom or a stripe.
  | Casting on with {this}.
  | You do have enough yarn. You just do not have {this}.

hammer: hammer s | home repairs, DIY jobs, hanging pictures, flat-pack furniture
  | Every toolbox starts with something like {this}.
  | Hold it near the end of the handle and let its weight do the work.
    // Protect your eyes, and start each nail with a few light taps.
  | hand tool, diy hammer, household hammer
  | Kept in a drawer, {it} is ready for the jobs that every home comes up with.
    // With {them} in the house, a loose nail is a one-minute job.
    // Moving into a new place, you will want {them} on the first day.
    // Owning {them} saves asking the neighbour again.
    // For someone leaving home, {it} is the present that they will not think to buy.
  | That picture is finally going up, thanks to {this}.
  | Stop using a shoe. Get {this}.

screwdriver: screwdriver s | home repairs, DIY jobs, flat-pack furniture, loose hinges
  | {it} is for all the two-minute jobs that you have been putting off.
  | Match the tip to the screw so that neither gets chewed.
    // Press in firmly as you turn.
  | hand tool, diy screwdriver, household screwdriver
  | From a wobbly handle to a battery cover, {it} is the tool that gets borrowed most.
    // Keep {them} in the kitchen drawer and small repairs get done on the spot.
    // Flat-pack furniture goes together more calmly with {them}.
    // With {them} to hand, the cupboard door gets fixed the day you notice it.
    // For someone leaving home, {it} is the present that they will not think to buy.
  | One loose screw fewer, thanks to {this}.
  | A butter knife is not a tool. {it} is.

drill: drill s | home repairs, DIY jobs, renovations, weekend projects
  | With {them}, the shelves might finally go up.
  | Check for pipes and cables before you start, and protect your eyes.
    // Match the bit to the wall, and start slowly.
  | power tool, power drill, diy drill
  | For one hook or a whole room, {it} means not waiting for someone else to do it.
    // Jobs that take an afternoon by hand take minutes with {them}.
    // Once you own {them}, the list of things to put up gets shorter.
    // In a new home, {it} will be out every weekend for a month.
    // With {them}, the curtain rail and the mirror can go up on the same morning.
  | Measure twice, then reach for {this}.
  | That shelf has been on the floor long enough. Get {this}.

football shirt: football shirt/football jersey s | match days, training, five-a-side, weekends
  | {it} shows whose side you are on.
    // Wear {this} to the match, or to watch from the sofa.
  | Wash it inside out, to be kind to any print.
    // Sizes vary between seasons, so measure from armpit to armpit.
  | football jersey, soccer jersey, football top
  | With jeans, {it} works on the other six days too.
    // For a supporter, {it} can bring back a whole season.
    // Over a hoodie, {it} will do for a cold night in the stands.
    // On holiday, {it} starts conversations in any language.
  | Match day calls for {this}.
  | Win or lose, you will look the part in {this}.

football boots: football boots p | training, match days, a new season
  | Pulling on {this} is when the match starts to feel real.
    // {it} are for training nights and weekend kick-offs.
  | Check that the soles suit the pitch that you play on.
    // Knock off the mud, and let them dry away from the radiator.
  | soccer cleats, soccer boots, football shoes
  | With {them} in the kit bag, you are ready when the team needs one more.
    // A new season is a good moment to start with {them}.
    // When last year's pair has been outgrown, {it} can take over.
    // Every pass and every shot will go through {them}.
  | Match day starts with {this}.
  | Put {this} in the bag. The team is a player short.

sleeping bag: sleeping bag s | camping, festivals, sleepovers, road trips
  | {it} is a bed for the night, wherever the night happens to be.
    // Unroll {this} and the bed is made.
  | Check that it suits the season before you set off.
    // Air it after each trip, and store it loose and dry.
  | camping gear, camp bedding, camping sleeping bag
  | Between trips, {it} is the spare bed for an extra guest.
    // After a day outside, climbing into {them} is the best part.
    // With {them} in the car, staying the night is always an option.
    // On a friend's floor, {it} saves anyone hunting for a duvet.
  | A night under the stars starts with {this}.
  | The hardest part of camping is getting out of {this}.

monitor: monitor/computer monitor s | work, study, days working from home, everyday browsing
  | {it} gives your work more room than a laptop can.
    // With {them} on the desk, two windows can sit side by side.
  | Check the connections against your computer.
    // Set the top of the screen at about eye level, an arm's length away.
  | computer screen, pc monitor, desktop display
  | {it} helps to turn a corner of the house into a place to work.
    // With the call on one screen and your notes on {them}, meetings are easier.
    // After hours, {it} will do for a film.
    // With {them}, you can look ahead instead of down.
  | The home office is coming together, with {this}.
  | You spend all day at that desk. Give it {this}.

television: television/TV s | film nights, match days, box sets, quiet evenings
  | {it} is for film nights, big matches and one more episode.
    // With {them}, everyone can watch the same thing for once.
  | Check the connections, and measure the space.
    // Keep it out of the window's reflection, with its centre at eye level.
  | tv, tv set, home entertainment
  | A film deserves more than a phone screen, and {it} gives it more.
    // Add a sofa and some snacks to {them}, and the evening is planned.
    // As the second set in the house, {it} settles a lot of arguments.
    // On a wet Sunday, {it} is all the plan you need.
  | Film night is at yours, thanks to {this}.
  | Going out is overrated once you have {this}.

hard drive: hard drive s | backups, photos, videos, work files
  | {it} gives your files another place to live.
    // Keep a second copy of what matters on {them}, before you need one.
  | Check the connector and the capacity before you order.
    // Keep anything precious in at least two places.
  | hard disk, backup drive, data storage
  | With {them}, your files are there even when the internet is not.
    // Move old photos on to {them}, and your computer has room again.
    // When it is time for a new computer, {it} carries everything across.
    // Finished projects can go on to {them}, out of the way but not gone.
  | Today is a good day to copy those photos on to {this}.
  | You keep meaning to back things up. {it} is waiting.

mouse pad: mouse pad/mouse mat s | work, gaming, study, days working from home
  | {it} gives your mouse a surface of its own.
    // In view all day, {it} is a small change that makes a desk nicer to work at.
  | Check the measurements against the space beside your keyboard.
    // Wipe it now and then with a barely damp cloth.
  | mouse mat, mousepad, desk accessory
  | On a shared desk, {it} marks out your corner.
    // {it} takes the wear, so that the desktop does not.
    // With {them}, the kitchen table feels a little more like a desk.
    // For a colleague or a student, {it} is a present that gets used daily.
  | The desk is coming together, with {this}.
  | Your mouse has been roughing it. Get it {this}.

drone: drone s | first flights, practice, weekends outdoors, calm evenings
  | {it} is a reason to find an open field on a still day.
    // Each flight with {them} teaches you a little more.
  | Check the local rules before you fly.
    // Start in open ground, well away from people and trees.
  | quadcopter, rc drone, remote control drone
  | The first smooth landing with {them} is one you will remember.
    // Get {them} out, and everyone wants a turn.
    // With {them}, you will start reading the forecast for the wind.
    // For anyone who has always wanted to fly something, {it} is a way in.
  | The wind has dropped, so fetch {this}.
  | Just one more flight with {this}, and then we really will go.

dog harness: dog harness s | daily walks, training, days out, holidays
  | {it} lets the lead hold your dog by the body and not the neck.
    // Pick up {this} and someone will be at the door before you.
  | Measure around the widest part of the chest.
    // You should be able to slip two fingers under each strap.
  | walking harness, puppy harness, dog walking
  | Worn on every walk, {it} will be in most of the photographs.
    // Keep {them} as the spare for when the other one is muddy.
    // For a new arrival, {it} is one of the first things on the list.
    // Your dog will soon know that {it} means going out.
  | Somebody heard {this} come off the hook.
  | Do not say the W word. Just pick up {this}.

sewing machine: sewing machine s | dressmaking, mending, alterations, home projects
  | {it} is for anyone who would rather make it or mend it than buy it.
    // With {them}, a seam that takes an evening by hand takes a minute.
  | Try each stitch on a scrap first.
    // Change the needle often, and brush out the fluff.
  | dressmaking, sewing equipment, home sewing
  | Whatever you make with {them}, nobody else will have one quite the same.
    // The trousers that have always been too long are ten minutes' work with {them}.
    // Start with a cushion cover, and {it} will take you on from there.
    // Left set up in a corner, {it} gets used far more often.
  | The next project starts with {this}.
  | You do not need another project. You need {this}, and then another project.
`;
