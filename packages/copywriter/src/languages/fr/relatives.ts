export const relatives = `
passport holder, passport cover: protège-passeport m
luggage tag: étiquette de bagage f
packing cube: organiseur de valise m
travel pillow: coussin de voyage m
camera bag: sac photo m
garment bag: housse à vêtements f
laptop sleeve: housse d'ordinateur f
money clip: pince à billets f
lanyard: cordon tour de cou m
glasses case: étui à lunettes m
key holder: étui à clés m
pocket knife: couteau de poche m
lighter: briquet m
hip flask: flasque f
sleeping bag: sac de couchage m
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
football boots: chaussures de football fp
cleats: chaussures à crampons fp
shin guards: protège-tibias mp
jersey: maillot m
charm: breloque f
tiara: diadème m
nose ring: piercing de nez m
toe ring: bague d'orteil f
ear cuff: bague d'oreille f
tie clip: pince à cravate f
jewellery, jewelry: bijou m
poncho: poncho m
cape: cape f
kimono: kimono m
gilet: veste sans manches f
fleece: polaire f
shrug: boléro m
overshirt: surchemise f
kaftan: caftan m
dungarees, overalls: salopette f
romper: combishort m
sari: sari m
nightdress, nightgown: chemise de nuit f
tracksuit: survêtement m
sleep mask, eye mask: masque de nuit m
hot water bottle: bouillotte f
briefs: slip m
knickers, panties: culotte f
underwear: sous-vêtement m
lingerie: lingerie f*
tights: collant m
stockings: bas mp
sarong: paréo m
cover up: tunique de plage f
earmuffs, ear muffs: cache-oreilles m
balaclava: cagoule f
leg warmers: guêtres fp
beret: béret m
visor: visière f
shawl: châle m
braces, suspenders: bretelles fp
pocket square: pochette de costume f
watch strap, watch band: bracelet de montre m
hair bow: nœud pour cheveux m
hand fan: éventail m
pacifier, dummy: tétine f
teether: anneau de dentition m
baby bottle: biberon m
baby hat: bonnet bébé m
baby carrier: porte-bébé m
baby dress: robe bébé f
baby toy: jouet d'éveil m
stroller, pram, pushchair: poussette f
high chair: chaise haute f
crib, cot: lit bébé m
toner: lotion tonique f
face oil: huile visage f
eye cream: crème contour des yeux f
hair spray, hairspray: laque f
beard oil: huile à barbe f
body scrub: gommage corps m
body butter: beurre corporel m
bath salts: sels de bain mp
toothbrush: brosse à dents f
toothpaste: dentifrice m
comb: peigne m
shaving brush: blaireau m
shaving cream: crème à raser f
aftershave: après-rasage m
hair straightener: lisseur m
curling iron: fer à boucler m
concealer: anticernes m
blush, blusher: blush m
bronzer: poudre de soleil f
highlighter: enlumineur m
eyeliner: eye-liner m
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
placemat: set de table m
table runner: chemin de table m
cake stand: présentoir à gâteau m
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
stand mixer: robot pâtissier m
mixer: batteur m
air fryer: friteuse à air f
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
doormat: paillasson m
wall shelf: étagère murale f
dreamcatcher: attrape-rêves m
map: carte géographique f
sign: plaque décorative f
curtains: rideaux mp
bedspread: couvre-lit m
duvet, comforter: couette f
pillowcase: taie d'oreiller f
bed sheet: drap m
bath mat: tapis de bain m
shower curtain: rideau de douche m
bed: lit m
bed frame: cadre de lit m
bench: banc m
ottoman, pouf, pouffe: pouf m
footstool: repose-pieds m
cabinet: meuble de rangement m
sideboard: buffet m
wardrobe: armoire f
shelf: étagère f
tv stand: meuble TV m
coat rack: portemanteau m
bean bag: pouf poire m
console table: console f
dressing table: coiffeuse f
lampshade, lamp shade: abat-jour m
wall light, wall lamp, sconce: applique murale f
night light: veilleuse f
string lights, fairy lights: guirlande lumineuse f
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
monitor: écran m
television, tv: téléviseur m
router: routeur m
webcam: webcam f
printer: imprimante f
projector: projecteur m
hard drive: disque dur m
usb drive: clé USB f
e reader: liseuse f
console: console f
remote control: télécommande f
computer: ordinateur m
drone: drone m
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
dog harness: harnais pour chien m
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
sewing machine: machine à coudre f
knitting needles: aiguilles à tricoter fp
crochet hook: crochet m
thread: fil m
fabric: tissu m
beads: perles à enfiler fp
ribbon: ruban m
wedding dress: robe de mariée f
costume: déguisement m
football shirt: maillot de football m
wig: perruque f
hair extensions: extensions de cheveux fp
soap dispenser: distributeur de savon m
soap dish: porte-savon m
fridge magnet: magnet m
magnet: magnet m
mouse pad, mouse mat: tapis de souris m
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
`;
