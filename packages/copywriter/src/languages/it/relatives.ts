export const relatives = `
passport holder, passport cover: portapassaporto m
luggage tag: etichetta per valigia f
packing cube: organizer per valigia m
travel pillow: cuscino da viaggio m
camera bag: borsa fotografica f
garment bag: porta abiti m
laptop sleeve: custodia per portatile f
money clip: fermasoldi m
lanyard: laccetto da collo m
glasses case: portaocchiali m
key holder: portachiavi m
pocket knife: coltellino m
lighter: accendino m
hip flask: fiaschetta f
sleeping bag: sacco a pelo m
hammock: amaca f
camping stove: fornello da campeggio m
camping chair: sedia da campeggio f
torch, flashlight: torcia f
headlamp: lampada frontale f
compass: bussola f
binoculars: binocolo m
telescope: telescopio m
cooler: frigo portatile m
fishing rod: canna da pesca f
kayak: kayak m
surfboard: tavola da surf f
snowboard: snowboard m
skis: sci mp
ski goggles: maschera da sci f
scooter: monopattino m
roller skates: pattini a rotelle mp
bike light: luce per bici f
hiking pole: bastoncino da trekking m
kettlebell: kettlebell m
resistance band: banda elastica f
jump rope, skipping rope: corda per saltare f
foam roller: rullo da massaggio m
yoga block: blocco yoga m
punching bag: sacco da boxe m
golf club: mazza da golf f
baseball bat: mazza da baseball f
cricket bat: mazza da cricket f
baseball glove: guantone da baseball m
badminton racket: racchetta da badminton f
swimming goggles: occhialini da nuoto mp
football boots: scarpe da calcio fp
cleats: scarpe con tacchetti fp
shin guards: parastinchi mp
jersey: maglia sportiva f
charm: charm m
tiara: diadema m
nose ring: piercing al naso m
toe ring: anello da piede m
ear cuff: ear cuff m
tie clip: fermacravatta m
jewellery, jewelry: gioiello m
poncho: poncho m
cape: mantella f
kimono: kimono m
gilet: smanicato m
fleece: pile m
shrug: coprispalle m
overshirt: sovracamicia f
kaftan: caftano m
dungarees, overalls: salopette f
romper: tutina f
sari: sari m
nightdress, nightgown: camicia da notte f
tracksuit: tuta f
sleep mask, eye mask: mascherina per dormire f
hot water bottle: borsa dell'acqua calda f
briefs: slip m
knickers, panties: slip m
underwear: capo intimo m
lingerie: lingerie f*
tights: collant mp
stockings: calze fp
sarong: pareo m
cover up: copricostume m
earmuffs, ear muffs: paraorecchie m
balaclava: passamontagna m
leg warmers: scaldamuscoli mp
beret: basco m
visor: visiera f
shawl: scialle m
braces, suspenders: bretelle fp
pocket square: fazzoletto da taschino m
watch strap, watch band: cinturino per orologio m
hair bow: fiocco per capelli m
hand fan: ventaglio m
pacifier, dummy: ciuccio m
teether: massaggiagengive m
baby bottle: biberon m
baby hat: cappellino da neonato m
baby carrier: marsupio porta bebè m
baby dress: vestitino da neonata m
baby toy: gioco per neonati m
stroller, pram, pushchair: passeggino m
high chair: seggiolone m
crib, cot: lettino m
toner: tonico viso m
face oil: olio viso m
eye cream: contorno occhi m
hair spray, hairspray: lacca f
beard oil: olio da barba m
body scrub: scrub corpo m
body butter: burro corpo m
bath salts: sali da bagno mp
toothbrush: spazzolino m
toothpaste: dentifricio m
comb: pettine m
shaving brush: pennello da barba m
shaving cream: crema da barba f
aftershave: dopobarba m
hair straightener: piastra per capelli f
curling iron: arricciacapelli m
concealer: correttore m
blush, blusher: blush m
bronzer: terra abbronzante f
highlighter: illuminante m
eyeliner: eyeliner m
lip liner: matita labbra f
face powder: cipria f
makeup sponge: spugnetta da trucco f
makeup: cosmetico m
coffee grinder: macinacaffè m
milk frother: montalatte m
tea infuser: infusore per tè m
tea strainer: colino da tè m
tea set: servizio da tè m
tea caddy: barattolo da tè m
sugar bowl: zuccheriera f
saucer: piattino m
coffee pot: caffettiera f
napkin: tovagliolo m
napkin ring: portatovagliolo m
placemat: tovaglietta f
table runner: runner da tavola m
cake stand: alzata per dolci f
butter dish: burriera f
egg cup: portauovo m
gravy boat: salsiera f
decanter: decanter m
champagne flute: flûte m
shot glass: bicchierino m
beer glass: bicchiere da birra m
cocktail glass: bicchiere da cocktail m
chopsticks: bacchette fp
fork: forchetta f
spoon: cucchiaio m
salt shaker: saliera f
trivet: sottopentola m
whisk: frusta da cucina f
spatula: spatola f
ladle: mestolo m
grater: grattugia f
colander: scolapasta m
sieve: setaccio m
rolling pin: mattarello m
wok: wok m
baking tray: teglia f
baking dish: pirofila f
cake tin: tortiera f
measuring cup: misurino m
kitchen scale: bilancia da cucina f
oven mitt, oven glove: guanto da forno m
mortar and pestle: mortaio m
corkscrew: cavatappi m
bottle opener: apribottiglie m
can opener: apriscatole m
peeler: pelapatate m
tongs: pinza da cucina f
stand mixer: planetaria f
mixer: sbattitore m
air fryer: friggitrice ad aria f
microwave: microonde m
juicer: estrattore di succo m
bread bin: portapane m
spice rack: portaspezie m
bookends: fermalibri mp
garland: festone m
incense holder: portaincenso m
snow globe: palla di neve f
globe: mappamondo m
hourglass: clessidra f
music box: carillon m
piggy bank: salvadanaio m
terrarium: terrario m
doormat: zerbino m
wall shelf: mensola f
dreamcatcher: acchiappasogni m
map: mappa f
sign: insegna f
curtains: tende fp
bedspread: copriletto m
duvet, comforter: trapunta f
pillowcase: federa f
bed sheet: lenzuolo m
bath mat: tappeto da bagno m
shower curtain: tenda da doccia f
bed: letto m
bed frame: struttura letto f
bench: panca f
ottoman, pouf, pouffe: pouf m
footstool: poggiapiedi m
cabinet: mobiletto m
sideboard: credenza f
wardrobe: armadio m
shelf: scaffale m
tv stand: mobile TV m
coat rack: appendiabiti m
bean bag: poltrona sacco f
console table: consolle f
dressing table: toeletta f
lampshade, lamp shade: paralume m
wall light, wall lamp, sconce: applique f
night light: luce notturna f
string lights, fairy lights: catena luminosa f
light bulb: lampadina f
orchid: orchidea f
bonsai: bonsai m
fern: felce f
monstera: monstera f
flower: fiore m
rose: rosa f
tulip: tulipano m
seeds: semi mp
plant stand: portapiante m
trowel: paletta da giardino f
garden shears: cesoie fp
pencil: matita f
marker: pennarello m
crayons: pastelli mp
eraser: gomma da cancellare f
ruler: righello m
stapler: cucitrice f
scissors: forbici fp
washi tape: washi tape m
sticky notes: foglietti adesivi mp
calendar: calendario m
folder: cartellina f
binder: raccoglitore m
clipboard: portablocco m
pen holder: portapenne m
desk organiser: organizer da scrivania m
calculator: calcolatrice f
postcard: cartolina f
magazine: rivista f
comic: fumetto m
invitation: invito m
cable: cavo m
monitor: monitor m
television, tv: televisore m
router: router m
webcam: webcam f
printer: stampante f
projector: proiettore m
hard drive: disco rigido m
usb drive: chiavetta USB f
e reader: e-reader m
console: console f
remote control: telecomando m
computer: computer m
drone: drone m
radio: radio f
vr headset: visore VR m
tripod: treppiede m
camera strap: tracolla per fotocamera f
camera flash: flash m
camcorder: videocamera f
action camera: action cam f
ukulele: ukulele m
violin: violino m
piano: pianoforte m
drum: tamburo m
flute: flauto m
trumpet: tromba f
saxophone: sassofono m
harmonica: armonica f
amplifier: amplificatore m
synthesizer, synthesiser: sintetizzatore m
cassette: musicassetta f
robot: robot m
toy robot: robot giocattolo m
puppet: burattino m
kite: aquilone m
dollhouse: casa delle bambole f
train set, toy train: trenino m
toy boat: barchetta giocattolo f
toy plane: aeroplanino m
rocking horse: cavallo a dondolo m
spinning top: trottola f
yo yo: yo-yo m
playing cards: carte da gioco fp
card game: gioco di carte m
dice: dadi mp
dominoes: domino m
backgammon set: backgammon m
dog coat: cappottino per cani m
dog sweater: maglioncino per cani m
dog harness: pettorina per cani f
harness: pettorina f
dog treats: snack per cani mp
dog food: cibo per cani m*
cat food: cibo per gatti m*
scratching post: tiragraffi m
cat tree: albero per gatti m
pet carrier: trasportino m
bird cage: gabbia per uccelli f
brownie: brownie m
muffin: muffin m
macaron: macaron m
croissant: croissant m
pastry: pasticcino m
waffle: waffle m
pancake: pancake m
ice cream: gelato m
fudge: fudge m*
lollipop: lecca-lecca m
dessert: dolce m
pasta: pasta f*
rice: riso m*
flour: farina f*
granola: granola f*
cereal: cereali mp
nuts: frutta secca f*
salt: sale m*
vinegar: aceto m
syrup: sciroppo m
peanut butter: burro di arachidi m*
butter: burro m*
olives: olive fp
pickles: sottaceti mp
crisps: patatine fp
crackers: cracker mp
eggs: uova fp
pizza: pizza f
sandwich: panino m
vegetables: verdure fp
tomatoes: pomodori mp
apple: mela f
banana: banana f
lemon: limone m
pear: pera f
peach: pesca f
pineapple: ananas m
avocado: avocado m
strawberries: fragole fp
blueberries: mirtilli mp
cherries: ciliegie fp
water: acqua f*
milk: latte m*
smoothie: frullato m
kombucha: kombucha m
cider: sidro m
champagne: spumante m
cocktail: cocktail m
energy drink: energy drink m
drink: bevanda f
wrench, spanner: chiave inglese f
pliers: pinza f
saw: sega f
chisel: scalpello m
tape measure: metro a nastro m
toolbox: cassetta degli attrezzi f
sander: levigatrice f
paintbrush, paint brush: pennello m
paint: vernice f
glue gun: pistola per colla f
sewing machine: macchina da cucire f
knitting needles: ferri da maglia mp
crochet hook: uncinetto m
thread: filo m
fabric: tessuto m
beads: perline fp
ribbon: nastro m
wedding dress: abito da sposa m
costume: travestimento m
football shirt: maglia da calcio f
wig: parrucca f
hair extensions: extension per capelli fp
soap dispenser: dosatore di sapone m
soap dish: portasapone m
fridge magnet: calamita da frigo f
magnet: calamita f
mouse pad, mouse mat: tappetino per mouse m
phone stand: supporto per telefono m
laptop stand: supporto per portatile m
iron: ferro da stiro m
vacuum cleaner: aspirapolvere m
fan: ventilatore m
heater: stufetta f
cd: CD m
dvd: DVD m
gift box: confezione regalo f
hamper: cesto regalo m
coin: moneta f
stamp: francobollo m
microwave oven: microonde m
closet: armadio m
armoire: armadio m
cupboard: credenza f
hose, garden hose: tubo da giardino m
wheelbarrow: carriola f
measuring tape: metro a nastro m
handsaw: sega a mano f
typewriter: macchina da scrivere f
hard hat: casco da cantiere m
gnome, garden gnome: nano da giardino m
light fixture: lampada f
`;
