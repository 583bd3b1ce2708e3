export const relatives = `
luggage tag: etichetta per valigia f
packing cube: organizer per valigia m
travel pillow: cuscino da viaggio m
camera bag: borsa fotografica f
garment bag: porta abiti m
money clip: fermasoldi m
lanyard: laccetto da collo m
glasses case: portaocchiali m
key holder: portachiavi m
pocket knife: coltellino m
lighter: accendino m
hip flask: fiaschetta f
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
cleats: scarpe con tacchetti fp
shin guards: parastinchi mp
jersey: maglia sportiva f
tiara: diadema m
nose ring: piercing al naso m
toe ring: anello da piede m
ear cuff: ear cuff m
tie clip: fermacravatta m
jewellery, jewelry: gioiello m
poncho: poncho m
cape: mantella f
shrug: coprispalle m
overshirt: sovracamicia f
kaftan: caftano m
romper: tutina f
sari: sari m
nightdress, nightgown: camicia da notte f
eye mask: mascherina per dormire f
hot water bottle: borsa dell'acqua calda f
briefs: slip m
knickers, panties: slip m
underwear: capo intimo m
lingerie: lingerie f*
stockings: calze fp
sarong: pareo m
cover up: copricostume m
earmuffs, ear muffs: paraorecchie m
balaclava: passamontagna m
leg warmers: scaldamuscoli mp
beret: basco m
visor: visiera f
braces, suspenders: bretelle fp
pocket square: fazzoletto da taschino m
hand fan: ventaglio m
pacifier, dummy: ciuccio m
teether: massaggiagengive m
baby bottle: biberon m
baby hat: cappellino da neonato m
baby carrier: marsupio porta bebè m
baby dress: vestitino da neonata m
baby toy: gioco per neonati m
high chair: seggiolone m
crib, cot: lettino m
face oil: olio viso m
eye cream: contorno occhi m
hair spray, hairspray: lacca f
beard oil: olio da barba m
body butter: burro corpo m
bath salts: sali da bagno mp
toothbrush: spazzolino m
toothpaste: dentifricio m
comb: pettine m
shaving brush: pennello da barba m
shaving cream: crema da barba f
aftershave: dopobarba m
curling iron: arricciacapelli m
concealer: correttore m
bronzer: terra abbronzante f
highlighter: illuminante m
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
table runner: runner da tavola m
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
mixer: sbattitore m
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
wall shelf: mensola f
dreamcatcher: acchiappasogni m
map: mappa f
sign: insegna f
bedspread: copriletto m
duvet, comforter: trapunta f
pillowcase: federa f
bed sheet: lenzuolo m
bath mat: tappeto da bagno m
shower curtain: tenda da doccia f
bench: panca f
ottoman, pouf, pouffe: pouf m
footstool: poggiapiedi m
cabinet: mobiletto m
wardrobe: armadio m
shelf: scaffale m
tv stand: mobile TV m
coat rack: appendiabiti m
bean bag: poltrona sacco f
console table: consolle f
dressing table: toeletta f
wall light, wall lamp, sconce: applique f
night light: luce notturna f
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
router: router m
webcam: webcam f
printer: stampante f
projector: proiettore m
usb drive: chiavetta USB f
e reader: e-reader m
console: console f
remote control: telecomando m
computer: computer m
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
knitting needles: ferri da maglia mp
crochet hook: uncinetto m
thread: filo m
fabric: tessuto m
beads: perline fp
ribbon: nastro m
costume: travestimento m
hair extensions: extension per capelli fp
soap dispenser: dosatore di sapone m
soap dish: portasapone m
magnet: calamita f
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
wetsuit: muta f
ski suit: tuta da sci f
snowsuit: tuta da neve f
lab coat: camice m
hi vis vest: gilet ad alta visibilità m
leotard: body da danza m
tutu: tutù m
pointe shoes: scarpette da punta fp
corset: corsetto m
kilt: kilt m
kurta: kurta f
abaya: abaya f
hijab: hijab m
turban: turbante m
bonnet: cuffia f
veil: velo m
top hat: cappello a cilindro m
cycling jersey: maglia da ciclismo f
cycling shoes: scarpe da ciclismo fp
ice skates: pattini da ghiaccio mp
ski boots: scarponi da sci mp
rosary: rosario m
medal: medaglia f
trophy: trofeo m
belly ring: piercing per ombelico m
drawstring bag: sacca con coulisse f
nappy bag: borsa fasciatoio f
golf bag: sacca da golf f
cool bag: borsa frigo f
pannier: borsa da bici f
bin: pattumiera f
bucket: secchio m
mop: mocio m
broom: scopa f
dustpan: paletta f
sponge: spugna f
scrubbing brush: spazzola per pulizie f
toilet brush: scopino m
spray bottle: spruzzino m
clothes hanger: gruccia f
clothes pegs: mollette da bucato fp
clothes airer: stendino m
ironing board: asse da stiro m
garment steamer: stiratrice verticale f
storage box: scatola portaoggetti f
storage chest: baule m
crate: cassetta f
shoe rack: scarpiera f
magazine rack: portariviste m
coat hook: gancio appendiabiti m
wine rack: portabottiglie m
dish rack: scolapiatti m
knife block: ceppo portacoltelli m
utensil holder: portautensili m
room divider: paravento m
headboard: testiera f
mattress: materasso m
filing cabinet: schedario m
safe: cassaforte f
step ladder: scaletta f
deckchair: sedia a sdraio f
parasol: ombrellone m
window blind: tenda a rullo f
door handle: maniglia f
door knocker: battiporta m
drawer knob: pomello m
letterbox: cassetta della posta f
tap: rubinetto m
shower head: soffione doccia m
sink: lavello m
toilet seat: copriwater m
doorbell: campanello m
doorstop: fermaporta m
padlock: lucchetto m
bike lock: lucchetto per bici m
toilet paper: carta igienica f
paper towels: carta da cucina f
tissues: fazzoletti mp
laundry detergent: detersivo per bucato m
cleaning spray: spray detergente m
washing up liquid: detersivo per piatti m
air freshener: deodorante per ambienti m
matches: fiammiferi mp
battery: batteria f
nappies: pannolini mp
wet wipes: salviette fp
cotton pads: dischetti struccanti mp
hand sanitiser: gel mani m
mouthwash: collutorio m
plasters: cerotti mp
bathroom scales: bilancia pesapersone f
thermometer: termometro m
smoke alarm: rilevatore di fumo m
fire extinguisher: estintore m
first aid kit: kit di pronto soccorso m
crystal: cristallo m
seashell: conchiglia f
bell: campana f
ashtray: posacenere m
incense sticks: bastoncini d'incenso mp
oil burner: bruciaessenze m
wind chime: campana a vento f
birdhouse: casetta per uccelli f
bird feeder: mangiatoia per uccelli f
flag: bandiera f
bunting: festone di bandierine m
balloons: palloncini mp
wrapping paper: carta da regalo f
gift bag: sacchetto regalo m
christmas tree: albero di Natale m
christmas stocking: calza di Natale f
advent calendar: calendario dell'Avvento m
photo album: album fotografico m
cardboard box: scatola di cartone f
fridge: frigorifero m
washing machine: lavatrice f
dishwasher: lavastoviglie f
oven: forno m
hob: piano cottura m
slow cooker: pentola a cottura lenta f
rice cooker: cuociriso m
pressure cooker: pentola a pressione f
waffle maker: piastra per waffle f
sandwich toaster: piastra per toast f
food processor: robot da cucina m
knife sharpener: affilacoltelli m
garlic press: spremiaglio m
pizza cutter: rotella tagliapizza f
ice cream scoop: porzionatore per gelato m
kitchen timer: timer da cucina m
cookie cutters: formine per biscotti fp
muffin tin: stampo per muffin m
food container: contenitore per alimenti m
water filter: filtro per acqua m
ice cube tray: vaschetta per ghiaccio f
cocktail shaker: shaker m
ice bucket: secchiello per ghiaccio m
goblet: calice m
tankard: boccale m
drinking straws: cannucce fp
barbecue: barbecue m
air purifier: purificatore d'aria m
humidifier: umidificatore m
air conditioner: condizionatore m
robot vacuum: robot aspirapolvere m
thermostat: termostato m
electric shaver: rasoio elettrico m
hair clippers: tagliacapelli m
nail clippers: tagliaunghie m
tweezers: pinzetta f
massage gun: pistola massaggiante f
face roller: rullo viso m
eye patches: patch occhi mp
false eyelashes: ciglia finte fp
false nails: unghie finte fp
graphics card: scheda grafica f
motherboard: scheda madre f
processor: processore m
memory module: modulo di memoria m
circuit board: scheda elettronica f
power supply: alimentatore m
computer fan: ventola per PC f
memory card: scheda di memoria f
extension lead: prolunga f
plug adapter: adattatore di presa m
usb hub: hub USB m
stylus: pennino m
screen protector: pellicola per schermo f
tablet case: custodia per tablet f
ink cartridge: cartuccia d'inchiostro f
soundbar: soundbar f
cd player: lettore CD m
cassette player: lettore di cassette m
mp3 player: lettore MP3 m
walkie talkie: walkie-talkie m
telephone: telefono fisso m
security camera: telecamera di sorveglianza f
sat nav: navigatore m
dash cam: dash cam f
joystick: joystick m
handheld console: console portatile f
game cartridge: cartuccia di gioco f
graphics tablet: tavoletta grafica f
scanner: scanner m
3d printer: stampante 3D f
selfie stick: bastone per selfie m
ring light: luce ad anello f
camera film: rullino m
microscope: microscopio m
magnifying glass: lente d'ingrandimento f
pocket watch: orologio da tasca m
stopwatch: cronometro m
whistle: fischietto m
solar panel: pannello solare m
golf ball: pallina da golf f
bowling ball: palla da bowling f
hockey stick: bastone da hockey m
table tennis bat: racchetta da ping pong f
shuttlecock: volano m
archery bow: arco m
exercise ball: palla da ginnastica f
barbell: bilanciere m
weight plate: disco per pesi m
treadmill: tapis roulant m
exercise bike: cyclette f
dartboard: bersaglio per freccette m
frisbee: frisbee m
hula hoop: hula hoop m
sledge: slittino m
trampoline: trampolino m
tricycle: triciclo m
water pistol: pistola ad acqua f
puzzle cube: cubo rompicapo m
marbles: biglie fp
fidget spinner: fidget spinner m
play kitchen: cucina giocattolo f
fishing reel: mulinello m
fishing lure: esca artificiale f
carabiner: moschettone m
rope: corda f
life jacket: giubbotto di salvataggio m
snorkel: boccaglio m
flippers: pinne fp
knee pads: ginocchiere fp
horse saddle: sella f
bike saddle: sella per bici f
bike pump: pompa per bici f
cello: violoncello m
banjo: banjo m
mandolin: mandolino m
accordion: fisarmonica f
clarinet: clarinetto m
tambourine: tamburello m
xylophone: xilofono m
guitar pedal: pedale per chitarra m
guitar picks: plettri mp
dj controller: console DJ f
aquarium: acquario m
spirit level: livella f
angle grinder: smerigliatrice f
soldering iron: saldatore m
multimeter: multimetro m
clamp: morsetto m
vice: morsa f
socket set: set di bussole m
hex keys: chiavi a brugola fp
drill bits: punte da trapano fp
utility knife: taglierino m
paint roller: rullo per pittura m
screws: viti fp
bolts: bulloni mp
hinge: cerniera f
duct tape: nastro telato m
spray paint: vernice spray f
axe: ascia f
spade: vanga f
rake: rastrello m
lawn mower: tosaerba m
chainsaw: motosega f
pressure washer: idropulitrice f
tyre: pneumatico m
car wheel: ruota per auto f
steering wheel: volante m
headlight: faro m
car battery: batteria per auto f
motor oil: olio motore m
spark plug: candela di accensione f
brake disc: disco freno m
car: automobile f
motorcycle: moto f
child car seat: seggiolino auto m
walking stick: bastone da passeggio m
wheelchair: sedia a rotelle f
envelopes: buste fp
hole punch: perforatrice f
paper clips: graffette fp
sticky tape: nastro adesivo m
glue: colla f
pencil sharpener: temperamatite m
rubber stamp: timbro m
ink: inchiostro m
chalk: gesso m
easel: cavalletto m
watercolour set: set di acquerelli m
chalkboard: lavagna f
buttons: bottoni mp
zip: cerniera lampo f
embroidered patch: toppa ricamata f
embroidery hoop: telaio da ricamo m
gift card: carta regalo f
tarot cards: tarocchi mp
vitamins: vitamine fp
protein powder: proteine in polvere fp
stethoscope: stetoscopio m
popcorn: popcorn mp
pretzels: salatini mp
snack bar: barretta f
dried fruit: frutta essiccata f
marshmallows: marshmallow mp
chewing gum: gomma da masticare f
lentils: lenticchie fp
beans: fagioli mp
oats: fiocchi d'avena mp
sugar: zucchero m
noodles: noodles mp
canned food: conserva f
yoghurt: yogurt m
chocolate spread: crema spalmabile f
mustard: senape f
mayonnaise: maionese f
sausages: salsicce fp
ham: prosciutto m
steak: bistecca f
fish: pesce m
soup: zuppa f
burger: hamburger m
sushi: sushi m
salad: insalata f
bagel: bagel m
oranges: arance fp
melon: melone m
mango: mango m
kiwi fruit: kiwi m
raspberries: lamponi mp
plums: prugne fp
coconut: cocco m
carrots: carote fp
potatoes: patate fp
onions: cipolle fp
garlic: aglio m
peppers: peperoni mp
mushrooms: funghi mp
pumpkin: zucca f
herbs: erbe aromatiche fp
`;
