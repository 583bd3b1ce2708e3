export const leisure = `
hiking boots: hiking boots/walking boots p | hill walks, forest trails, camping trips, weekend rambles, walking holidays
  | Where the pavement ends, {this} take over.
  | Break them in on short walks, in the socks you plan to hike in.
  | walking boots, trekking boots, trail boots
  | With a map and a free morning, {it} are most of what you need.
    // Keep {them} in the car, and any spare afternoon can become a walk.
    // With every path you take, {it} become a little more your own.
  | The view is better when you walked there in {this}.
  | Less scrolling, more hills. Start with {this}.

rain boots: rain boots/wellies p | dog walks, festivals, gardening, muddy walks, wet school runs
  | With {this} by the door, a muddy path is no reason to stay in.
  | Leave room for thick socks when you check the size.
  | wellies, wellington boots, garden boots
  | On soggy fields and school runs, {it} spare your other shoes.
    // With {them} on, you can go through the puddles instead of round them.
    // After a wet walk, {it} stay at the door and the mess stays with them.
  | There are puddles ahead, and {this} are ready.
  | Rain forecast all weekend. {it} are delighted.

bicycle: bicycle/bike s | everyday riding, weekend rides, errands, fresh air
  | {it} makes getting there the good part.
  | Check the frame size against your height.
  | bike, push bike, everyday bike
  | With no timetable and no parking to find, {it} makes the town feel smaller.
    // Ride {them} to work, and the journey and the exercise are the same half-hour.
    // Places too far to walk come within reach with {them}.
  | Taking the long way on {this}.
  | Traffic is something that you ride past on {this}.

helmet: helmet s | daily rides, weekend outings, practice, lessons, regular training
  | {it} is the thing to put on before you set off.
  | Measure your head, and check that it meets the standard for your activity.
  | headgear, riding helmet, sports helmet
  | Hung by the door, {it} soon becomes part of leaving the house.
    // Owning {them} means no more hiring or borrowing.
    // Keep {them} with the rest of your kit and it never gets left behind.
  | Fasten {this} and off you go.
  | Helmet hair is a small price. Wear {this}.

skateboard: skateboard/longboard s | the skatepark, cruising, learning tricks, weekends, summer evenings
  | With {this}, every smooth bit of ground looks like an invitation.
  | Start somewhere flat and quiet, and wear a helmet.
  | skate board, skater gift, street skateboard
  | For getting around or for landing something new, {it} rewards every hour that you give it.
    // On rough ground, {it} simply goes under your arm.
    // With {them} by the door, an empty afternoon has a plan.
  | There is an hour of daylight left, and {this} is by the door.
  | Fall off, get up and go again. {it} can wait.

tent: tent s | camping weekends, festivals, road trips, summer holidays, a night in the garden
  | {it} lets you choose the view you wake up to.
  | Pitch it once at home, and always pack it away dry.
  | camping tent, camping gear, festival tent
  | In a field, a forest or the back garden, {it} is a room of your own for the night.
    // With {them} in the car, a good forecast is all the notice you need.
    // Wake up in {them} and even a plain breakfast tastes better.
  | Morning view, from the door of {this}.
  | This weekend's address: {this}.

running shoes: running shoes p | morning runs, the treadmill, brisk walks, park runs, the gym
  | Left by the door, {it} are a daily reminder to get out and run.
  | Allow a thumb's width at the toe, and build up the distance gradually.
  | running trainers, jogging shoes, sports shoes
  | Whether you are starting out or starting again, {it} give the habit a pair of its own.
    // Round the block or round the park, {it} are the main piece of kit you need.
    // Save {them} for running, and putting them on becomes the signal to start.
  | The hardest part is the front door. {it} are waiting there.
    // The streets are empty at this hour, apart from {this}.
  | No need to be fast. Just put on {this} and go.

sports bra: sports bra s | the gym, yoga, home workouts, classes, walks
  | {it} is the first thing to put on for a workout.
  | Measure your band and bust, and choose the support to suit your sport.
  | workout bra, gym top, activewear
  | Under a loose tee or with leggings alone, {it} is the start of your kit.
    // With {them} clean and ready, there is one excuse fewer.
    // Keep {them} in your gym bag and an unplanned class is possible.
  | Today's workout starts with {this}.
  | Putting on {this} counts as the warm-up.

yoga mat: yoga mat/exercise mat s | yoga, Pilates, stretching, home workouts, classes
  | Unroll {this} and any patch of floor becomes your studio.
  | Let it air before you roll it up.
  | exercise mat, pilates mat, workout mat
  | At home or in class, {it} gives your practice a space of its own.
    // Take {them} to class and you never have to borrow one.
    // Left unrolled, {it} is an invitation to stretch for five minutes.
  | Ten minutes on {this} before the day begins.
  | The hardest pose is unrolling {this}.

dumbbell: dumbbell s | home workouts, strength training, circuits, warm-ups, a garage gym
  | {it} puts a workout a few steps from the sofa.
  | Get the movement right before you add weight.
  | hand weight, free weights, home gym
  | For presses, rows and squats, {it} does a lot in very little space.
    // Keep {them} in sight and a spare ten minutes becomes a session.
    // With {them} at home, bad weather is no longer an excuse.
  | One more set with {this}.
  | No queue for the weights when you own {this}.

boxing gloves: boxing gloves p | training, boxing classes, bag work, pad sessions, home workouts
  | Pull on {this} and the session has really started.
  | Wear hand wraps underneath, and air them after every session.
    // Check the weight with your coach, as it depends on the kind of training.
  | training gloves, boxing gear, boxing equipment
  | From a first lesson to regular training, {it} are the kit that makes it your sport.
    // With {them}, you can stop borrowing the gym's pair.
    // Hung by the door, {it} are a reminder of which night is training night.
    // From a first jab to a full combination, {it} are with you for every round.
  | Wrap your hands, pull on {this} and start round one.
    // Round one starts when you pull on {this}.
  | Long day? Take it out on the bag with {this}.

ball: ball/football/basketball/volleyball s | practice, the park, games with friends, the garden, holidays
  | Bring {this} and a game usually follows.
  | Keep it by the door, ready for the next dry afternoon.
  | sports ball, training ball, play ball
  | With two people or twenty, {it} is all the equipment that you need.
    // Keep {them} in the car and any patch of ground will do.
    // Ten minutes a day with {them} is how the skill gets learned.
  | Meet at the park. We will bring {this}.
  | Whoever brings {this} picks the teams.

tennis racket: tennis racket s | lessons, club nights, weekend matches, summer evenings, holidays
  | {it} is a good reason to book a court.
  | Check the grip size before you order.
  | tennis racquet, tennis gear, tennis gift
  | For a first lesson or a regular doubles, {it} beats borrowing one.
    // Play with {them} every week and you get to know exactly how it feels.
    // Keep {them} as a spare and a friend can always join you.
  | The court is booked, and {this} is coming along.
  | New excuse needed. It cannot be {this} any more.

water bottle: water bottle s | the gym, work, travel, long walks, school
  | With {this} in sight, you are more likely to remember to drink.
  | Rinse it daily and leave it open to dry.
  | drink bottle, reusable bottle, gym bottle
  | Filled before you leave, {it} saves buying a drink on the way.
    // Take {them} through the airport empty and fill it on the other side.
    // On a shared desk or a gym bench, {it} is easy to know as yours.
  | Refill number three for {this}.
    // Filled up and ready to go: {this}.
  | This is your reminder to drink some water, from {this}.

notebook: notebook/journal/sketchbook s | journalling, work, lists, study notes, travel, half-formed ideas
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

planner: planner/diary s | work, study, family plans, appointments, a fresh start
  | {it} gets the week out of your head and onto the page.
  | Ten minutes with it on Sunday makes Monday easier.
  | diary, organiser, agenda
  | With everything written in one place, {it} shows you where the free time is.
    // Crossing something off in {them} is more satisfying than any tap on a screen.
    // Left open on the desk, {it} reminds you without a single notification.
  | Coffee, a pen and a fresh week in {this}.
  | Busy is easier when it is all in {this}.

pen: pen s | notes, journalling, signatures, letters, the office
  | {it} makes writing by hand something to look forward to.
  | Keep it with your notebook, and be careful who you lend it to.
  | writing pen, office pen, writer gift
  | For a shopping list or a letter, {it} makes you slow down a little.
    // Use {them} for cards and thank-you notes, which always mean more by hand.
    // Keep {them} in your bag and you will never have to ask for one.
  | A blank page is a good start. {it} is a better one.
  | Yes, you can borrow a pen. No, not {this}.

pencil case: pencil case s | school, the office, sketching trips, college, exams
  | {it} keeps pens out of the bottom of your bag.
  | It is just as useful for cables or makeup brushes.
  | pen case, pencil pouch, school pencil case
  | On a desk or in a school bag, {it} means that there is always something to write with.
    // Moving from one desk to the next takes a second with {them}.
    // Among a classroom of others, {it} is easy to know as yours.
  | Sharpened, sorted and packed in {this}.
  | Where do all the pens go? From now on, in {this}.

sticker: sticker s | laptops, notebooks, phone cases, journals, parcels
  | {it} marks your things as unmistakably yours.
  | Stick it to a clean, dry surface and smooth from the middle outwards.
  | decal, laptop sticker, journal sticker
  | On a bottle, a lid or a cover, {it} adds some personality in seconds.
    // Slip {them} into a card and there is a small present inside.
    // Start a collection with {them}, or fill the last gap on the lid.
  | The hardest part is deciding where {this} goes.
  | Your laptop is looking bare. Give it {this}.

greeting card: greeting card/birthday card s | friends, family, someone far away, a colleague
  | {it} will stay on the shelf long after a text has scrolled away.
  | One honest line inside is plenty.
  | greetings card, note card, card to send
  | With a few words in your own handwriting, {it} becomes something to keep.
    // Among the bills on the doormat, {it} is the envelope that gets opened first.
    // Keep {them} in a drawer and you are ready when the day comes round.
  | Someone is about to find {this} on the doormat.
  | You could send a text. Or you could send {this}.

book: book/novel/paperback s | quiet evenings, long journeys, the bedside table, holidays, the commute
  | {it} is a reason to put your phone down for an hour.
  | Check the edition if you are after a particular one.
  | reading book, book lover gift, books
  | On the train or under the covers, {it} needs no signal and no charger.
    // Write a line inside the cover and {it} becomes a personal present.
    // When you have finished {them}, you have something to lend.
  | Put the kettle on and open {this}.
  | Your reading pile has room for {this}.

bookmark: bookmark s | bedtime reading, the commute, book club, holiday reading, study
  | {it} keeps your place and spares the corners of the page.
  | Slip it inside a book that you are giving, and the present is complete.
  | book lover gift, page marker, reading gift
  | Moved from book to book, {it} keeps you company through them all.
    // With {them} in place, the book can be closed and not left face down.
    // Flat enough to post, {it} turns a card into a present.
  | One more chapter, then {this} takes over.
  | A receipt is not a bookmark. {it} is.

headphones: headphones p | music, travel, commuting, podcasts, focused work, calls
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

earbuds: earbuds/earphones p | commuting, podcasts, walks, travel, music
  | Small enough for a pocket, {it} take your music wherever you go.
  | Wipe them clean now and then, and keep the volume kind to your ears.
  | earphones, in-ear headphones, travel earbuds
  | On a walk or over the washing-up, {it} give the dull parts of the day a soundtrack.
    // Keep {them} in your coat and a delay is just time for another episode.
    // With no band over your head, {it} fit under a hat or a hood.
  | Take the long way home, with {this} for company.
  | Any queue is shorter with {this}.

speaker: speaker s | the kitchen, parties, Sunday mornings, the living room, podcasts
  | {it} gets the music out of your phone and into the room.
  | Try it at about ear height, a little away from the wall.
  | music speaker, home audio, home speaker
  | While you cook or when friends come round, {it} lets everyone hear the same song.
    // With {them} playing, the washing-up takes about three songs.
    // Turn {them} up a little and the whole house can join in.
  | Kitchen disco, powered by {this}.
  | Your playlist deserves better than a phone. Give it {this}.

smartwatch: smartwatch s | workdays, workouts, travel, everyday wear, walks
  | With {this} on your wrist, a glance does the job of reaching for your phone.
  | Check that it works with your phone before you order.
  | smart watch, wearable tech, everyday smartwatch
  | Through meetings, walks and workouts, {it} keeps the time and more in view.
    // With your hands full, {it} needs only a turn of the wrist.
    // Worn from morning to night, {it} is as much an accessory as a gadget.
  | A quick glance at {this}, and on with the day.
  | Leave the phone in your pocket. Check {this}.

phone: phone/smartphone s | everyday use, work, a spare, travel, a first phone
  | {it} keeps you in touch, wherever the day goes.
  | Check that it works with your network before you order.
  | mobile phone, cell phone, handset
  | For calls and messages, {it} is the thing that you will reach for most.
    // As a main phone or a backup, {it} keeps you within reach.
    // Keep {them} as a second phone, and work can be switched off at six.
  | Everything you need for the day comes along with {this}.
  | Time for a change of phone? Have a look at {this}.

laptop: laptop s | work, study, streaming, travel, working from home
  | With {this}, the office is wherever you sit down.
  | Compare the specification with what your software needs.
  | notebook computer, portable computer, work laptop
  | At a desk, on a train or on the sofa, {it} brings your work and your films along.
    // Close {them} at the end of the day and the table is a table again.
    // From the lecture hall to the kitchen, {it} keeps your work in one place.
  | Today's office is a window seat and {this}.
  | The office is wherever you open {this}.

tablet: tablet s | reading, streaming, travel, video calls, recipes
  | {it} is for the times when a phone is too small and a laptop too much.
  | A stand turns it into a recipe book.
  | tablet computer, touchscreen tablet, portable device
  | On the sofa or in the kitchen, {it} is easy to pick up and pass around.
    // On a long journey, {it} stands in for a stack of books and a television.
    // Propped on the worktop, {it} keeps the recipe in view.
  | Put your feet up and catch up on {this}.
  | Bigger than a phone, lazier than a laptop: {this}.

keyboard: keyboard s | work, writing, gaming, study, a home office
  | Under your fingers all day, {it} is the part of a desk that you notice most.
  | Check the layout and the connection before you order.
  | computer keyboard, pc keyboard, desk keyboard
  | For long emails or long games, {it} changes how your whole desk feels.
    // With {them} on the desk, a laptop can be raised to eye level.
    // You will type every message on {them}, so choose one that you like.
  | Desk refresh, starting with {this}.
  | You type all day. Do it on {this}.

computer mouse: computer mouse s | the office, study, working from home, travel, everyday browsing
  | {it} gives your hand a break from the trackpad.
  | Keep it close to the keyboard, so that you are not reaching.
  | pc mouse, laptop mouse, desk mouse
  | Through spreadsheets and long afternoons, {it} keeps the pointer where you want it.
    // Beside a laptop, {it} makes any table feel more like a desk.
    // Under your hand for hours at a time, {it} is worth choosing well.
  | Small change to the desk: {this}.
  | Still on the trackpad? Meet {this}.

game controller: game controller/gamepad s | game nights, solo campaigns, a second player, weekends, a spare
  | With {this}, nobody has to wait their turn.
  | Check that it works with your console or computer.
  | gamepad, gaming controller, gamer gift
  | For a quick round or a whole weekend, {it} is the part of the game that you hold.
    // Keep {them} as the spare and a visitor can join in.
    // {it} is ready to take over from a pad that has seen better days.
  | Player two has entered, holding {this}.
  | No more blaming the controller. You have {this}.

game console: games console/game console s | evenings in, rainy weekends, a games collection, game nights, school holidays
  | With {this} in the house, a night in needs no planning.
  | Check which games and accessories it takes before you order.
  | gaming console, video games, gamer gift
  | For ten spare minutes or a whole weekend, {it} is ready to play.
    // Set {them} up and visitors have something to do besides watch television.
    // With {them}, a shelf of games becomes something to do.
  | Draw the curtains and switch on {this}.
  | Just one more level on {this}, then bed.

video game: video game s | evenings in, rainy weekends, a collection, school holidays, days off
  | {it} is a plan for the next free evening.
  | Check the platform and the region before you order.
  | computer game, gamer gift, video games
  | Whether you missed it the first time or want another go, {this} is ready when you are.
    // Keep {them} for the nights when there is nothing on television.
    // For a player or a collector, {it} is one more for the shelf.
  | Clear your evening for {this}.
  | The backlog can wait. Play {this}.

charger: charger s | the bedside, your desk, travel, the office, a spare
  | {it} is the spare that saves carrying one from room to room.
  | Check that the connector and the power suit your device.
  | device charger, spare charger, charging accessory
  | Left where you need it most, {it} is one less thing to hunt for.
    // Keep {them} in your travel bag and it is always packed.
    // With {them} in the house, there is one less thing to argue over.
  | Plugged in and topping up, with {this}.
  | Who has taken the charger? Nobody, now that you have {this}.

power bank: power bank s | travel, festivals, long days out, camping, the commute
  | {it} tops up your phone when there is no socket in sight.
  | Check your airline's rules on batteries before you fly with it.
  | portable charger, battery pack, travel charger
  | Charged the night before, {it} lets you use the map without watching the battery.
    // {it} is good to have in the bag when your ticket is on your phone.
    // Carry {them} and you can choose a seat for the view, not the socket.
  | It is going to be a long day, so pack {this}.
  | Low battery, no socket, no panic. You packed {this}.

camera: camera s | travel, everyday photography, portraits, days out, family gatherings, holidays
  | Carry {them} and you start to notice pictures everywhere.
    // With no messages to distract you, {it} lets you concentrate on what is in front of you.
    // {it} is for the pictures that you want to take your time over.
  | Early morning and late afternoon give the kindest light.
    // Carry it with you, as the best pictures are rarely planned.
  | photography camera, camera gear, photography gift
  | A walk you have done a hundred times is new again with {them} in your hand.
    // With {them}, you slow down and choose each picture.
    // The days that you photograph with {them} are the ones you will look back on.
  | Out for a walk, with {this} for company.
    // Good light and no plans are all that {this} needs.
  | Leave your phone in your pocket and take {this} instead.
    // Just one more shot with {this}, and then we really will go.

instant camera: instant camera s | parties, weddings, trips with friends, birthdays, scrapbooks
  | {it} turns a moment into a picture that you can hand to someone.
  | Check which film it takes, and get a spare pack.
  | instant film camera, instant photo, party camera
  | With one try for each shot, {it} makes pictures that end up on the fridge and not in a folder.
    // Pass {them} round at a party and the guests make the album.
    // Each picture from {them} is the only one of its kind.
  | Click, wait, pass it round. That is the fun of {this}.
  | No filters, no retakes, just {this}.

camera lens: camera lens s | travel, personal projects, a new point of view, portraits, weekend walks
  | {it} changes how your camera sees.
  | Check the mount against your camera body before you order.
  | lens, photography lens, photo lens
  | On a body that you already know, {it} opens up pictures you could not take before.
    // Leave {them} on for a month and you will learn exactly what it can do.
    // {it} gives you a different way of looking at familiar things.
  | Same street, seen through {this}.
  | Before you change your camera, try {this}.

guitar: guitar s | first chords, songwriting, playing with friends, practice, evenings at home
  | Left out on a stand, {it} will get played every time you walk past.
  | Ten minutes a day does more than an hour a week.
  | musical instrument, guitarist gift, string instrument
  | With three chords and an evening, {it} is enough for a great many songs.
    // Pick {them} up for five minutes and an hour tends to go by.
    // Between songs, {it} is a fine thing to have in the corner of a room.
  | One more song on {this}, then bed.
  | You always said you would learn. Here is {this}.

microphone: microphone s | recording, rehearsals, speaking, practice, home projects
  | {it} is for when you have something to say, or to sing.
  | Check that its connection suits your equipment.
  | mic, audio equipment, recording gear
  | Set up and left ready, {this} makes it easier to catch an idea while it is fresh.
    // Sit down in front of {them} and you start to take your own voice seriously.
    // {it} is the first link in any recording that you make.
  | Quiet, please. {it} is on.
  | Is this thing on? It is if it is {this}.

vinyl record: vinyl record s | a collection, listening nights, Sunday mornings, a music lover
  | {it} asks you to sit down and hear a whole side through.
  | Hold it by the edges and store it upright.
  | vinyl, record, record collector
  | From the sleeve to the first drop of the needle, {it} makes listening an event.
    // Unlike a stream, {it} is something you can hold, lend and keep.
    // Turn the sleeve to face the room and {it} is artwork too.
  | Needle down on {this}.
  | No skipping, no shuffle. Just {this}.

record player: record player/turntable s | the living room, listening nights, a growing collection, Sunday mornings, a study
  | {it} makes an event of putting on an album.
  | Set it on a level, steady surface.
  | turntable, vinyl player, hifi
  | With a few favourite albums beside it, {it} becomes the heart of the room.
    // With {them}, the records on the shelf become music again.
    // Choosing a side to play on {them} is a good way to start an evening.
  | Side one, on {this}.
  | Those records are not going to play themselves. Get {this}.

soft toy: soft toy/plush toy/stuffed animal/cuddly toy s | cuddles, story time, car journeys, birthdays, a bedroom shelf
  | {it} is ready to be given a name and taken everywhere.
  | Let its new owner choose the name.
  | plush toy, stuffed animal, plushie, cuddly toy
  | On the pillow or under an arm, {it} is the sort of friend that ends up in all the photos.
    // On a first night away from home, {it} is a familiar face.
    // Nobody is too old for {them}, as plenty of grown-up shelves can show.
  | Looking for a best friend: {this}.
    // Waiting to be given a name: {this}.
  | Position wanted, cuddles a speciality. Apply to {this}.

teddy bear: teddy bear s | cuddles, story time, birthdays, a bedroom shelf, long journeys
  | {it} is a good listener and keeps every secret.
    // Through first nights away and long journeys, {it} is steady company.
    // {it} is ready to be named, hugged and taken everywhere.
  | Add a note with the date, as bears tend to be kept.
  | teddy, plush bear, stuffed bear
  | Sat at the end of the bed, {it} makes a room look friendlier.
    // {it} is the sort of toy that still moves house with you years later.
    // Send {them} when you cannot give a hug in person.
  | Tucked in and ready for a story: {this}.
    // Sitting patiently until someone comes along: {this}.
  | Nobody is too old for {this}.
    // Excellent listener, available immediately: {this}.

doll: doll s | pretend play, tea parties, birthdays, a collection, rainy afternoons
  | {it} is ready for a leading part in whatever story comes next.
  | A shoebox makes a very good first bed.
  | toy doll, play doll, doll gift
  | At the table, in the pram or on an adventure, {it} goes along with every idea.
    // Give {them} a name and the stories will follow.
    // Played with daily or kept on a shelf, {it} soon has a character of its own.
  | Tea is served, and {this} is the guest of honour.
  | Today's story stars {this}.

toy car: toy car/model car s | floor races, rainy afternoons, a collector's shelf, birthdays, a desk
  | With {this}, every hallway is a racetrack.
  | A strip of masking tape makes a good road.
  | model car, toy vehicle, car lover gift
  | Pushed along the floor or parked on a shelf, {it} appeals to drivers of every age.
    // Line {them} up with the others and the collection is one better.
    // A cardboard box is all the garage that {it} needs.
  | Sofa to kitchen in record time, in {this}.
  | No licence needed for {this}.

building blocks: building blocks p | rainy days, playing together, birthdays, quiet afternoons, the playroom
  | A tower today and a town tomorrow, {it} are never the same toy twice.
  | Knocking it all down is half the fun.
  | toy blocks, construction toy, stacking blocks
  | With no right answer, {it} leave it to the builder to decide.
    // Tip {them} out on the floor and the grown-ups soon join in.
    // What gets built with {them} changes as the builder grows.
  | How high can {this} go today?
  | Planning permission granted for {this}.

rubber duck: rubber duck s | bath time, your desk, a collection, party bags, a bathroom shelf
  | {it} is cheerful company at the edge of the tub.
  | Let it dry out between baths.
  | bath duck, bath toy, rubber ducky
  | In the water or beside the computer, {it} is hard not to smile at.
    // With {them} waiting, getting into the bath takes less persuasion.
    // On a shelf, {it} stops a bathroom from taking itself too seriously.
  | Bath is ready, and so is {this}.
  | Tell your problems to {this}. It has heard worse.

toy: toy/action figure s | playtime, birthdays, rainy days, school holidays, a visit to grandparents
  | {it} only needs a bit of floor and some imagination.
  | Join in for five minutes and the game will run for an hour.
  | kids toy, childrens toy, toy gift
  | Alone or with friends, {it} becomes whatever the game needs it to be.
    // Bring {them} out on a wet afternoon and the day has a plan.
    // Unwrapped on a birthday, {it} is likely to be in use before the cake.
  | Playtime, featuring {this}.
  | Bored, you say? Here comes {this}.

jigsaw puzzle: jigsaw puzzle/puzzle s | rainy afternoons, holidays, quiet evenings, winter weekends, time with family
  | One piece at a time, {it} makes an evening disappear.
  | Start with the edges, then sort by colour.
  | jigsaw, puzzle, puzzle lover gift
  | Left out on the table, {it} draws in everyone who walks past.
    // With {them} to look at, conversation comes easily or not at all.
    // Finishing {them} is a small, complete satisfaction.
  | Just one more piece of {this}, then bed.
  | This weekend's only plan: {this}.

board game: board game/chess set s | game nights, family weekends, holidays, rainy afternoons, visitors
  | {it} gets everyone around one table and off their phones.
  | Let one person learn the rules before the others sit down.
  | tabletop game, family game, game night
  | After dinner or on a wet afternoon, {it} gives everyone something to do together.
    // Take {them} on holiday and a wet day is no loss.
    // Play {them} often enough and it becomes a family tradition.
  | Clear the table and bring out {this}.
  | Loser does the washing-up. Bring {this}.

trading card: trading card s | a collection, trading, display, a binder, a fellow collector
  | {it} could be the one that your collection is missing.
  | Handle it by the edges, and keep it in a sleeve out of the sun.
  | collectible card, card collector, single card
  | In a binder or on a stand, {it} is there to be looked at.
    // Buying {them} on its own saves opening pack after pack in hope.
    // For someone who collects, {it} shows that you were paying attention.
  | One gap in the binder, and {this} to fill it.
  | Got, got, need: {this}.

pet collar: pet collar/dog collar/cat collar s | everyday wear, outings, a new arrival, walks, photographs
  | {it} is the one thing your pet wears everywhere.
  | You should be able to slip two fingers underneath.
  | dog collar, cat collar, collar
  | Add a name tag to {them}, and everyone knows that your pet has a home.
    // {it} will be in every photograph that you take of your pet.
    // Keep {them} as the spare for when the other one is muddy.
  | Someone is looking very smart in {this}.
  | Their entire wardrobe, in one piece: {this}.

dog lead: dog lead/dog leash s | morning walks, training, trips to town, holidays, a new puppy
  | Pick up {this} and someone will be at the door before you.
  | Hang it by the door, next to the bags.
  | dog leash, dog walking, puppy lead
  | In every kind of weather, {it} is the thing that joins the two of you.
    // You hold {them} every day, so it may as well be one that you like.
    // Keep {them} in the car and an unplanned walk is always possible.
  | Somebody heard {this} come off the hook.
  | Do not say the W word. Just pick up {this}.

pet bed: pet bed/dog bed/cat bed s | naps, night-time, a quiet corner, the living room, a new arrival
  | {it} gives your pet a spot of their own, and may even win you back the sofa.
  | Measure your pet stretched out asleep.
  | dog bed, cat bed, pet furniture
  | Out of the draught and close to the family, {it} is somewhere to sleep the day away.
    // Take {them} along when you travel, and somewhere new smells like home.
    // Out on the floor all day, {it} is part of your furniture too.
  | Fast asleep in {this}.
  | They may still choose your bed, but {this} is a strong offer.

pet bowl: pet bowl/dog bowl/cat bowl s | mealtimes, fresh water, a new arrival, the kitchen, travel
  | {it} is where the best moment of your pet's day takes place.
  | Wash it daily, and give it a quiet spot of its own.
  | dog bowl, cat bowl, pet feeding
  | Out on the floor all day, {it} may as well be one that you like to look at.
    // With {them} in the same spot each day, everyone knows where dinner is.
    // Keep {them} as a second bowl, and one can always be in the wash.
  | Dinner is at six. Someone has been beside {this} since four.
  | They heard you pick up {this} from three rooms away.

pet toy: pet toy/dog toy/cat toy s | playtime, training, rainy days, a new arrival, birthdays
  | {it} gives all that energy somewhere to go.
  | Stay close during play, and replace any toy once it is damaged.
  | dog toy, cat toy, pet play
  | For a few minutes or a whole afternoon, {it} is something to do together.
    // Put {them} away for a week and it comes back as good as a new discovery.
    // A few minutes with {them} is a good way to say hello after work.
  | Guess who has claimed {this}.
  | Spare your slippers. Offer {this}.

yarn: yarn s* | knitting, crochet, weaving, small projects, the stash
  | {it} is the start of whatever you make next.
  | Buy enough for the whole project at once, as shades vary between batches.
  | knitting yarn, crochet yarn, craft supplies
  | For a first scarf or a long project, {it} is hours of quiet work waiting to happen.
    // Whatever you make from {them}, nobody else will have one quite the same.
    // Try {them} in a small test square before you choose a pattern.
  | Casting on with {this}.
  | You do have enough yarn. You just do not have {this}.

hammer: hammer s | hanging pictures, repairs, flat-pack furniture, a first toolbox, the shed
  | Every toolbox starts with something like {this}.
  | Hold it near the end of the handle and let its weight do the work.
  | hand tool, diy hammer, household hammer
  | Kept in a drawer, {it} is ready for the jobs that every home comes up with.
    // With {them} in the house, a loose nail is a one-minute job.
    // Moving into a new place, you will want {them} on the first day.
  | That picture is finally going up, thanks to {this}.
  | Stop using a shoe. Get {this}.

screwdriver: screwdriver s | flat-pack furniture, loose hinges, small repairs, a first toolbox, the kitchen drawer
  | {it} is for all the two-minute jobs that you have been putting off.
  | Match the tip to the screw so that neither gets chewed.
  | hand tool, diy screwdriver, household screwdriver
  | From a wobbly handle to a battery cover, {it} is the tool that gets borrowed most.
    // Keep {them} in the kitchen drawer and small repairs get done on the spot.
    // Flat-pack furniture goes together more calmly with {them}.
  | One loose screw fewer, thanks to {this}.
  | A butter knife is not a tool. {it} is.

drill: drill s | shelves, curtain rails, renovations, flat-pack furniture, weekend projects
  | With {this}, the shelves might finally go up.
  | Check for pipes and cables before you start, and protect your eyes.
  | power tool, power drill, diy drill
  | For one hook or a whole room, {it} means not waiting for someone else to do it.
    // Jobs that take an afternoon by hand take minutes with {them}.
    // Once you own {them}, the list of things to put up gets shorter.
  | Measure twice, then reach for {this}.
  | That shelf has been on the floor long enough. Get {this}.
`;
