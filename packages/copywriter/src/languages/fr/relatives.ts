export const relatives = `
luggage tag: étiquette de bagage f
packing cube: organiseur de valise m
travel pillow: coussin de voyage m
camera bag: sac photo m
garment bag: housse à vêtements f
money clip: pince à billets f
lanyard: cordon tour de cou m
glasses case: étui à lunettes m
key holder: étui à clés m
pocket knife: couteau de poche m
lighter: briquet m
hip flask: flasque f
hammock: hamac m
camping stove: réchaud de camping m
camping chair: chaise de camping f
torch, flashlight: lampe torche f
headlamp: lampe frontale f
compass: boussole f
binoculars: jumelles fp
telescope: télescope m
cooler: glacière f
fishing rod: canne à pêche f
kayak: kayak m
surfboard: planche de surf f
snowboard: snowboard m
skis: skis mp
ski goggles: masque de ski m
scooter: trottinette f
roller skates: patins à roulettes mp
bike light: éclairage de vélo m
hiking pole: bâton de randonnée m
kettlebell: kettlebell m
resistance band: élastique de fitness m
jump rope, skipping rope: corde à sauter f
foam roller: rouleau de massage m
yoga block: brique de yoga f
punching bag: sac de frappe m
golf club: club de golf m
baseball bat: batte de baseball f
cricket bat: batte de cricket f
baseball glove: gant de baseball m
badminton racket: raquette de badminton f
swimming goggles: lunettes de natation fp
cleats: chaussures à crampons fp
shin guards: protège-tibias mp
jersey: maillot m
tiara: diadème m
nose ring: piercing de nez m
toe ring: bague d'orteil f
ear cuff: bague d'oreille f
tie clip: pince à cravate f
jewellery, jewelry: bijou m
poncho: poncho m
cape: cape f
shrug: boléro m
overshirt: surchemise f
kaftan: caftan m
romper: combishort m
sari: sari m
nightdress, nightgown: chemise de nuit f
eye mask: masque de nuit m
hot water bottle: bouillotte f
briefs: slip m
knickers, panties: culotte f
underwear: sous-vêtement m
lingerie: lingerie f*
stockings: bas mp
sarong: paréo m
cover up: tunique de plage f
earmuffs, ear muffs: cache-oreilles m
balaclava: cagoule f
leg warmers: guêtres fp
beret: béret m
visor: visière f
braces, suspenders: bretelles fp
pocket square: pochette de costume f
hand fan: éventail m
pacifier, dummy: tétine f
teether: anneau de dentition m
baby bottle: biberon m
baby hat: bonnet bébé m
baby carrier: porte-bébé m
baby dress: robe bébé f
baby toy: jouet d'éveil m
high chair: chaise haute f
crib, cot: lit bébé m
face oil: huile visage f
eye cream: crème contour des yeux f
hair spray, hairspray: laque f
beard oil: huile à barbe f
body butter: beurre corporel m
bath salts: sels de bain mp
toothbrush: brosse à dents f
toothpaste: dentifrice m
comb: peigne m
shaving brush: blaireau m
shaving cream: crème à raser f
aftershave: après-rasage m
curling iron: fer à boucler m
concealer: anticernes m
bronzer: poudre de soleil f
highlighter: enlumineur m
lip liner: crayon à lèvres m
face powder: poudre pour le teint f
makeup sponge: éponge à maquillage f
makeup: produit de maquillage m
coffee grinder: moulin à café m
milk frother: mousseur à lait m
tea infuser: infuseur à thé m
tea strainer: passoire à thé f
tea set: service à thé m
tea caddy: boîte à thé f
sugar bowl: sucrier m
saucer: soucoupe f
coffee pot: cafetière f
napkin: serviette de table f
napkin ring: rond de serviette m
table runner: chemin de table m
butter dish: beurrier m
egg cup: coquetier m
gravy boat: saucière f
decanter: carafe à décanter f
champagne flute: flûte à champagne f
shot glass: verre à shot m
beer glass: verre à bière m
cocktail glass: verre à cocktail m
chopsticks: baguettes fp
fork: fourchette f
spoon: cuillère f
salt shaker: salière f
trivet: dessous-de-plat m
whisk: fouet m
spatula: spatule f
ladle: louche f
grater: râpe f
colander: passoire f
sieve: tamis m
rolling pin: rouleau à pâtisserie m
wok: wok m
baking tray: plaque de cuisson f
baking dish: plat à four m
cake tin: moule à gâteau m
measuring cup: verre doseur m
kitchen scale: balance de cuisine f
oven mitt, oven glove: gant de cuisine m
mortar and pestle: mortier m
corkscrew: tire-bouchon m
bottle opener: décapsuleur m
can opener: ouvre-boîte m
peeler: éplucheur m
tongs: pince de cuisine f
mixer: batteur m
microwave: micro-ondes m
juicer: extracteur de jus m
bread bin: boîte à pain f
spice rack: étagère à épices f
bookends: serre-livres mp
garland: guirlande f
incense holder: porte-encens m
snow globe: boule à neige f
globe: globe m
hourglass: sablier m
music box: boîte à musique f
piggy bank: tirelire f
terrarium: terrarium m
wall shelf: étagère murale f
dreamcatcher: attrape-rêves m
map: carte géographique f
sign: plaque décorative f
bedspread: couvre-lit m
duvet, comforter: couette f
pillowcase: taie d'oreiller f
bed sheet: drap m
bath mat: tapis de bain m
shower curtain: rideau de douche m
bench: banc m
ottoman, pouf, pouffe: pouf m
footstool: repose-pieds m
cabinet: meuble de rangement m
wardrobe: armoire f
shelf: étagère f
tv stand: meuble TV m
coat rack: portemanteau m
bean bag: pouf poire m
console table: console f
dressing table: coiffeuse f
wall light, wall lamp, sconce: applique murale f
night light: veilleuse f
light bulb: ampoule f
orchid: orchidée f
bonsai: bonsaï m
fern: fougère f
monstera: monstera m
flower: fleur f
rose: rose f
tulip: tulipe f
seeds: graines fp
plant stand: porte-plante m
trowel: transplantoir m
garden shears: sécateur m
pencil: crayon m
marker: marqueur m
crayons: crayons de couleur mp
eraser: gomme f
ruler: règle f
stapler: agrafeuse f
scissors: ciseaux mp
washi tape: masking tape m
sticky notes: notes adhésives fp
calendar: calendrier m
folder: chemise à documents f
binder: classeur m
clipboard: porte-bloc m
pen holder: pot à crayons m
desk organiser: organiseur de bureau m
calculator: calculatrice f
postcard: carte postale f
magazine: magazine m
comic: bande dessinée f
invitation: carte d'invitation f
cable: câble m
router: routeur m
webcam: webcam f
printer: imprimante f
projector: projecteur m
usb drive: clé USB f
e reader: liseuse f
console: console f
remote control: télécommande f
computer: ordinateur m
radio: radio f
vr headset: casque VR m
tripod: trépied m
camera strap: courroie d'appareil photo f
camera flash: flash m
camcorder: caméscope m
action camera: caméra sport f
ukulele: ukulélé m
violin: violon m
piano: piano m
drum: tambour m
flute: flûte f
trumpet: trompette f
saxophone: saxophone m
harmonica: harmonica m
amplifier: amplificateur m
synthesizer, synthesiser: synthétiseur m
cassette: cassette f
robot: robot m
toy robot: robot jouet m
puppet: marionnette f
kite: cerf-volant m
dollhouse: maison de poupée f
train set, toy train: petit train m
toy boat: petit bateau m
toy plane: avion jouet m
rocking horse: cheval à bascule m
spinning top: toupie f
yo yo: yoyo m
playing cards: cartes à jouer fp
card game: jeu de cartes m
dice: dés mp
dominoes: dominos mp
backgammon set: backgammon m
dog coat: manteau pour chien m
dog sweater: pull pour chien m
harness: harnais m
dog treats: friandises pour chien fp
dog food: nourriture pour chien f*
cat food: nourriture pour chat f*
scratching post: griffoir m
cat tree: arbre à chat m
pet carrier: caisse de transport f
bird cage: cage à oiseaux f
brownie: brownie m
muffin: muffin m
macaron: macaron m
croissant: croissant m
pastry: pâtisserie f
waffle: gaufre f
pancake: pancake m
ice cream: glace f
fudge: fudge m*
lollipop: sucette f
dessert: dessert m
pasta: pâtes fp
rice: riz m*
flour: farine f*
granola: granola m*
cereal: céréales fp
nuts: fruits à coque mp
salt: sel m*
vinegar: vinaigre m
syrup: sirop m
peanut butter: beurre de cacahuète m*
butter: beurre m*
olives: olives fp
pickles: pickles mp
crisps: chips fp
crackers: crackers mp
eggs: œufs mp
pizza: pizza f
sandwich: sandwich m
vegetables: légumes mp
tomatoes: tomates fp
apple: pomme f
banana: banane f
lemon: citron m
pear: poire f
peach: pêche f
pineapple: ananas m
avocado: avocat m
strawberries: fraises fp
blueberries: myrtilles fp
cherries: cerises fp
water: eau f*
milk: lait m*
smoothie: smoothie m
kombucha: kombucha m
cider: cidre m
champagne: vin effervescent m
cocktail: cocktail m
energy drink: boisson énergisante f
drink: boisson f
wrench, spanner: clé de serrage f
pliers: pince f
saw: scie f
chisel: ciseau à bois m
tape measure: mètre ruban m
toolbox: boîte à outils f
sander: ponceuse f
paintbrush, paint brush: pinceau m
paint: peinture f
glue gun: pistolet à colle m
knitting needles: aiguilles à tricoter fp
crochet hook: crochet m
thread: fil m
fabric: tissu m
beads: perles à enfiler fp
ribbon: ruban m
costume: déguisement m
hair extensions: extensions de cheveux fp
soap dispenser: distributeur de savon m
soap dish: porte-savon m
magnet: magnet m
phone stand: support de téléphone m
laptop stand: support d'ordinateur m
iron: fer à repasser m
vacuum cleaner: aspirateur m
fan: ventilateur m
heater: chauffage d'appoint m
cd: CD m
dvd: DVD m
gift box: coffret cadeau m
hamper: panier garni m
coin: pièce de monnaie f
stamp: timbre m
microwave oven: micro-ondes m
closet: armoire f
armoire: armoire f
cupboard: placard m
hose, garden hose: tuyau d'arrosage m
wheelbarrow: brouette f
measuring tape: mètre ruban m
handsaw: scie à main f
typewriter: machine à écrire f
hard hat: casque de chantier m
gnome, garden gnome: nain de jardin m
light fixture: luminaire m
wetsuit: combinaison de surf f
ski suit: combinaison de ski f
snowsuit: combinaison de neige f
lab coat: blouse de laboratoire f
hi vis vest: gilet de signalisation m
leotard: justaucorps m
tutu: tutu m
pointe shoes: pointes fp
corset: corset m
kilt: kilt m
kurta: kurta f
abaya: abaya f
hijab: hijab m
turban: turban m
bonnet: bonnet m
veil: voile m
top hat: haut-de-forme m
cycling jersey: maillot de cyclisme m
cycling shoes: chaussures de vélo fp
ice skates: patins à glace mp
ski boots: chaussures de ski fp
rosary: chapelet m
medal: médaille f
trophy: trophée m
belly ring: piercing de nombril m
drawstring bag: sac à cordon m
nappy bag: sac à langer m
golf bag: sac de golf m
cool bag: sac isotherme m
pannier: sacoche de vélo f
bin: poubelle f
bucket: seau m
mop: balai serpillière m
broom: balai m
dustpan: pelle à poussière f
sponge: éponge f
scrubbing brush: brosse à récurer f
toilet brush: brosse WC f
spray bottle: vaporisateur m
clothes hanger: cintre m
clothes pegs: pinces à linge fp
clothes airer: étendoir m
ironing board: planche à repasser f
garment steamer: défroisseur m
storage box: boîte de rangement f
storage chest: coffre de rangement m
crate: caisse f
shoe rack: range-chaussures m
magazine rack: porte-revues m
coat hook: patère f
wine rack: casier à bouteilles m
dish rack: égouttoir m
knife block: bloc à couteaux m
utensil holder: pot à ustensiles m
room divider: paravent m
headboard: tête de lit f
mattress: matelas m
filing cabinet: classeur à tiroirs m
safe: coffre-fort m
step ladder: escabeau m
deckchair: transat m
parasol: parasol m
window blind: store m
door handle: poignée de porte f
door knocker: heurtoir m
drawer knob: bouton de meuble m
letterbox: boîte aux lettres f
tap: robinet m
shower head: pommeau de douche m
sink: évier m
toilet seat: abattant WC m
doorbell: sonnette f
doorstop: cale-porte m
padlock: cadenas m
bike lock: antivol de vélo m
toilet paper: papier toilette m
paper towels: essuie-tout m
tissues: mouchoirs mp
laundry detergent: lessive f
cleaning spray: spray nettoyant m
washing up liquid: liquide vaisselle m
air freshener: désodorisant m
matches: allumettes fp
battery: pile f
nappies: couches fp
wet wipes: lingettes fp
cotton pads: disques démaquillants mp
hand sanitiser: gel pour les mains m
mouthwash: bain de bouche m
plasters: pansements mp
bathroom scales: pèse-personne m
thermometer: thermomètre m
smoke alarm: détecteur de fumée m
fire extinguisher: extincteur m
first aid kit: trousse de secours f
crystal: cristal m
seashell: coquillage m
bell: cloche f
ashtray: cendrier m
incense sticks: bâtons d'encens mp
oil burner: brûle-parfum m
wind chime: carillon m
birdhouse: nichoir m
bird feeder: mangeoire à oiseaux f
flag: drapeau m
bunting: guirlande de fanions f
balloons: ballons mp
wrapping paper: papier cadeau m
gift bag: sac cadeau m
christmas tree: sapin de Noël m
christmas stocking: chaussette de Noël f
advent calendar: calendrier de l'Avent m
photo album: album photo m
cardboard box: carton m
fridge: réfrigérateur m
washing machine: lave-linge m
dishwasher: lave-vaisselle m
oven: four m
hob: plaque de cuisson f
slow cooker: mijoteuse f
rice cooker: cuiseur à riz m
pressure cooker: autocuiseur m
waffle maker: gaufrier m
sandwich toaster: appareil à croque-monsieur m
food processor: robot multifonction m
knife sharpener: aiguiseur m
garlic press: presse-ail m
pizza cutter: roulette à pizza f
ice cream scoop: cuillère à glace f
kitchen timer: minuteur m
cookie cutters: emporte-pièces mp
muffin tin: moule à muffins m
food container: boîte alimentaire f
water filter: filtre à eau m
ice cube tray: bac à glaçons m
cocktail shaker: shaker m
ice bucket: seau à glace m
goblet: coupe f
tankard: chope f
drinking straws: pailles fp
barbecue: barbecue m
air purifier: purificateur d'air m
humidifier: humidificateur m
air conditioner: climatiseur m
robot vacuum: aspirateur robot m
thermostat: thermostat m
electric shaver: rasoir électrique m
hair clippers: tondeuse à cheveux f
nail clippers: coupe-ongles m
tweezers: pince à épiler f
massage gun: pistolet de massage m
face roller: rouleau pour le visage m
eye patches: patchs pour les yeux mp
false eyelashes: faux cils mp
false nails: faux ongles mp
graphics card: carte graphique f
motherboard: carte mère f
processor: processeur m
memory module: barrette de mémoire f
circuit board: carte électronique f
power supply: bloc d'alimentation m
computer fan: ventilateur de PC m
memory card: carte mémoire f
extension lead: rallonge f
plug adapter: adaptateur de prise m
usb hub: hub USB m
stylus: stylet m
screen protector: protection d'écran f
tablet case: étui pour tablette m
ink cartridge: cartouche d'encre f
soundbar: barre de son f
cd player: lecteur CD m
cassette player: lecteur de cassettes m
mp3 player: lecteur MP3 m
walkie talkie: talkie-walkie m
telephone: téléphone fixe m
security camera: caméra de surveillance f
sat nav: GPS m
dash cam: caméra embarquée f
joystick: joystick m
handheld console: console portable f
game cartridge: cartouche de jeu f
graphics tablet: tablette graphique f
scanner: scanner m
3d printer: imprimante 3D f
selfie stick: perche à selfie f
ring light: anneau lumineux m
camera film: pellicule f
microscope: microscope m
magnifying glass: loupe f
pocket watch: montre de poche f
stopwatch: chronomètre m
whistle: sifflet m
solar panel: panneau solaire m
golf ball: balle de golf f
bowling ball: boule de bowling f
hockey stick: crosse de hockey f
table tennis bat: raquette de ping-pong f
shuttlecock: volant de badminton m
archery bow: arc m
exercise ball: ballon de gym m
barbell: barre de musculation f
weight plate: disque de musculation m
treadmill: tapis de course m
exercise bike: vélo d'appartement m
dartboard: cible de fléchettes f
frisbee: frisbee m
hula hoop: cerceau m
sledge: luge f
trampoline: trampoline m
tricycle: tricycle m
water pistol: pistolet à eau m
puzzle cube: cube casse-tête m
marbles: billes fp
fidget spinner: toupie à main f
play kitchen: cuisine pour enfant f
fishing reel: moulinet m
fishing lure: leurre m
carabiner: mousqueton m
rope: corde f
life jacket: gilet de sauvetage m
snorkel: tuba m
flippers: palmes fp
knee pads: genouillères fp
horse saddle: selle f
bike saddle: selle de vélo f
bike pump: pompe à vélo f
cello: violoncelle m
banjo: banjo m
mandolin: mandoline f
accordion: accordéon m
clarinet: clarinette f
tambourine: tambourin m
xylophone: xylophone m
guitar pedal: pédale d'effet f
guitar picks: médiators mp
dj controller: contrôleur DJ m
aquarium: aquarium m
spirit level: niveau à bulle m
angle grinder: meuleuse f
soldering iron: fer à souder m
multimeter: multimètre m
clamp: serre-joint m
vice: étau m
socket set: coffret de douilles m
hex keys: clés hexagonales fp
drill bits: forets mp
utility knife: cutter m
paint roller: rouleau à peinture m
screws: vis fp
bolts: boulons mp
hinge: charnière f
duct tape: ruban adhésif toilé m
spray paint: peinture en bombe f
axe: hache f
spade: bêche f
rake: râteau m
lawn mower: tondeuse à gazon f
chainsaw: tronçonneuse f
pressure washer: nettoyeur haute pression m
tyre: pneu m
car wheel: roue de voiture f
steering wheel: volant m
headlight: phare m
car battery: batterie de voiture f
motor oil: huile moteur f
spark plug: bougie d'allumage f
brake disc: disque de frein m
car: voiture f
motorcycle: moto f
child car seat: siège auto m
walking stick: canne f
wheelchair: fauteuil roulant m
envelopes: enveloppes fp
hole punch: perforatrice f
paper clips: trombones mp
sticky tape: ruban adhésif m
glue: colle f
pencil sharpener: taille-crayon m
rubber stamp: tampon m
ink: encre f
chalk: craie f
easel: chevalet m
watercolour set: boîte d'aquarelle f
chalkboard: tableau à craie m
buttons: boutons mp
zip: fermeture à glissière f
embroidered patch: écusson brodé m
embroidery hoop: tambour à broder m
gift card: carte cadeau f
tarot cards: cartes de tarot fp
vitamins: vitamines fp
protein powder: protéine en poudre f
stethoscope: stéthoscope m
popcorn: pop-corn m
pretzels: bretzels mp
snack bar: barre à grignoter f
dried fruit: fruits secs mp
marshmallows: guimauves fp
chewing gum: chewing-gum m
lentils: lentilles fp
beans: haricots mp
oats: flocons d'avoine mp
sugar: sucre m
noodles: nouilles fp
canned food: conserve f
yoghurt: yaourt m
chocolate spread: pâte à tartiner f
mustard: moutarde f
mayonnaise: mayonnaise f
sausages: saucisses fp
ham: jambon m
steak: steak m
fish: poisson m
soup: soupe f
burger: burger m
sushi: sushis mp
salad: salade f
bagel: bagel m
oranges: oranges fp
melon: melon m
mango: mangue f
kiwi fruit: kiwi m
raspberries: framboises fp
plums: prunes fp
coconut: noix de coco f
carrots: carottes fp
potatoes: pommes de terre fp
onions: oignons mp
garlic: ail m
peppers: poivrons mp
mushrooms: champignons mp
pumpkin: potiron m
herbs: herbes aromatiques fp
`;
