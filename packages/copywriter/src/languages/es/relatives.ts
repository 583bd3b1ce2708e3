export const relatives = `
passport holder, passport cover: funda de pasaporte f
luggage tag: etiqueta de equipaje f
packing cube: organizador de maleta m
travel pillow: almohada de viaje f
camera bag: bolsa para cámara f
garment bag: portatrajes m
laptop sleeve: funda para portátil f
money clip: pinza para billetes f
lanyard: cordón para el cuello m
glasses case: funda de gafas f
key holder: portallaves m
pocket knife: navaja f
lighter: mechero m
hip flask: petaca f
sleeping bag: saco de dormir m
hammock: hamaca f
camping stove: hornillo de camping m
camping chair: silla de camping f
torch, flashlight: linterna f
headlamp: linterna frontal f
compass: brújula f
binoculars: prismáticos mp
telescope: telescopio m
cooler: nevera portátil f
fishing rod: caña de pescar f
kayak: kayak m
surfboard: tabla de surf f
snowboard: tabla de snowboard f
skis: esquís mp
ski goggles: gafas de esquí fp
scooter: patinete m
roller skates: patines mp
bike light: luz de bicicleta f
hiking pole: bastón de senderismo m
kettlebell: pesa rusa f
resistance band: banda elástica f
jump rope, skipping rope: comba f
foam roller: rodillo de masaje m
yoga block: bloque de yoga m
punching bag: saco de boxeo m
golf club: palo de golf m
baseball bat: bate de béisbol m
cricket bat: bate de críquet m
baseball glove: guante de béisbol m
badminton racket: raqueta de bádminton f
swimming goggles: gafas de natación fp
football boots: botas de fútbol fp
cleats: botas de tacos fp
shin guards: espinilleras fp
jersey: camiseta deportiva f
charm: abalorio m
tiara: tiara f
nose ring: piercing de nariz m
toe ring: anillo de pie m
ear cuff: ear cuff m
tie clip: pisacorbatas m
jewellery, jewelry: joya f
poncho: poncho m
cape: capa f
kimono: kimono m
gilet: chaleco m
fleece: forro polar m
shrug: torera f
overshirt: sobrecamisa f
kaftan: caftán m
dungarees, overalls: peto m
romper: mono corto m
sari: sari m
nightdress, nightgown: camisón m
tracksuit: chándal m
sleep mask, eye mask: antifaz m
hot water bottle: bolsa de agua caliente f
briefs: slip m
knickers, panties: braguita f
underwear: ropa interior f*
lingerie: lencería f*
tights: medias fp
stockings: medias fp
sarong: pareo m
cover up: kaftán de playa m
earmuffs, ear muffs: orejeras fp
balaclava: pasamontañas m
leg warmers: calentadores mp
beret: boina f
visor: visera f
shawl: chal m
braces, suspenders: tirantes mp
pocket square: pañuelo de bolsillo m
watch strap, watch band: correa de reloj f
hair bow: lazo para el pelo m
hand fan: abanico m
pacifier, dummy: chupete m
teether: mordedor m
baby bottle: biberón m
baby hat: gorro de bebé m
baby carrier: portabebés m
baby dress: vestido de bebé m
baby toy: juguete de bebé m
stroller, pram, pushchair: carrito de bebé m
high chair: trona f
crib, cot: cuna f
toner: tónico facial m
face oil: aceite facial m
eye cream: contorno de ojos m
hair spray, hairspray: laca f
beard oil: aceite para barba m
body scrub: exfoliante corporal m
body butter: manteca corporal f
bath salts: sales de baño fp
toothbrush: cepillo de dientes m
toothpaste: pasta de dientes f
comb: peine m
shaving brush: brocha de afeitar f
shaving cream: crema de afeitar f
aftershave: aftershave m
hair straightener: plancha de pelo f
curling iron: rizador de pelo m
concealer: corrector m
blush, blusher: colorete m
bronzer: bronceador facial m
highlighter: iluminador m
eyeliner: delineador de ojos m
lip liner: perfilador de labios m
face powder: polvos de maquillaje mp
makeup sponge: esponja de maquillaje f
makeup: maquillaje m*
coffee grinder: molinillo de café m
milk frother: espumador de leche m
tea infuser: infusor de té m
tea strainer: colador de té m
tea set: juego de té m
tea caddy: lata de té f
sugar bowl: azucarero m
saucer: platillo m
coffee pot: cafetera f
napkin: servilleta f
napkin ring: servilletero m
placemat: mantel individual m
table runner: camino de mesa m
cake stand: soporte para tartas m
butter dish: mantequillera f
egg cup: huevera f
gravy boat: salsera f
decanter: decantador m
champagne flute: copa de cava f
shot glass: vaso de chupito m
beer glass: vaso de cerveza m
cocktail glass: copa de cóctel f
chopsticks: palillos mp
fork: tenedor m
spoon: cuchara f
salt shaker: salero m
trivet: salvamanteles m
whisk: batidor de varillas m
spatula: espátula f
ladle: cucharón m
grater: rallador m
colander: escurridor m
sieve: tamiz m
rolling pin: rodillo de cocina m
wok: wok m
baking tray: bandeja de horno f
baking dish: fuente de horno f
cake tin: molde para tartas m
measuring cup: vaso medidor m
kitchen scale: báscula de cocina f
oven mitt, oven glove: guante de horno m
mortar and pestle: mortero m
corkscrew: sacacorchos m
bottle opener: abrebotellas m
can opener: abrelatas m
peeler: pelador m
tongs: pinzas de cocina fp
stand mixer: batidora amasadora f
mixer: batidora f
air fryer: freidora de aire f
microwave: microondas m
juicer: exprimidor m
bread bin: panera f
spice rack: especiero m
bookends: sujetalibros mp
garland: guirnalda f
incense holder: incensario m
snow globe: bola de nieve f
globe: globo terráqueo m
hourglass: reloj de arena m
music box: caja de música f
piggy bank: hucha f
terrarium: terrario m
doormat: felpudo m
wall shelf: balda de pared f
dreamcatcher: atrapasueños m
map: mapa m
sign: letrero m
curtains: cortinas fp
bedspread: colcha f
duvet, comforter: edredón m
pillowcase: funda de almohada f
bed sheet: sábana f
bath mat: alfombrilla de baño f
shower curtain: cortina de ducha f
bed: cama f
bed frame: estructura de cama f
bench: banco m
ottoman, pouf, pouffe: puf m
footstool: reposapiés m
cabinet: armario m
sideboard: aparador m
wardrobe: armario ropero m
shelf: estante m
tv stand: mueble de TV m
coat rack: perchero m
bean bag: puf pera m
console table: consola f
dressing table: tocador m
lampshade, lamp shade: pantalla de lámpara f
wall light, wall lamp, sconce: aplique de pared m
night light: luz nocturna f
string lights, fairy lights: guirnalda de luces f
light bulb: bombilla f
orchid: orquídea f
bonsai: bonsái m
fern: helecho m
monstera: monstera f
flower: flor f
rose: rosa f
tulip: tulipán m
seeds: semillas fp
plant stand: soporte para plantas m
trowel: pala de jardín f
garden shears: tijeras de podar fp
pencil: lápiz m
marker: rotulador m
crayons: ceras de colores fp
eraser: goma de borrar f
ruler: regla f
stapler: grapadora f
scissors: tijeras fp
washi tape: cinta washi f
sticky notes: notas adhesivas fp
calendar: calendario m
folder: carpeta f
binder: archivador m
clipboard: portapapeles m
pen holder: portalápices m
desk organiser: organizador de escritorio m
calculator: calculadora f
postcard: postal f
magazine: revista f
comic: cómic m
invitation: invitación f
cable: cable m
monitor: monitor m
television, tv: televisor m
router: router m
webcam: webcam f
printer: impresora f
projector: proyector m
hard drive: disco duro m
usb drive: memoria USB f
e reader: lector de libros electrónicos m
console: consola f
remote control: mando a distancia m
computer: ordenador m
drone: dron m
radio: radio f
vr headset: gafas de realidad virtual fp
tripod: trípode m
camera strap: correa de cámara f
camera flash: flash m
camcorder: videocámara f
action camera: cámara de acción f
ukulele: ukelele m
violin: violín m
piano: piano m
drum: tambor m
flute: flauta f
trumpet: trompeta f
saxophone: saxofón m
harmonica: armónica f
amplifier: amplificador m
synthesizer, synthesiser: sintetizador m
cassette: casete m
robot: robot m
toy robot: robot de juguete m
puppet: marioneta f
kite: cometa f
dollhouse: casa de muñecas f
train set, toy train: tren de juguete m
toy boat: barco de juguete m
toy plane: avión de juguete m
rocking horse: caballito balancín m
spinning top: peonza f
yo yo: yoyó m
playing cards: baraja f
card game: juego de cartas m
dice: dados mp
dominoes: dominó m
backgammon set: backgammon m
dog coat: abrigo para perro m
dog sweater: jersey para perro m
dog harness: arnés para perro m
harness: arnés m
dog treats: premios para perro mp
dog food: comida para perro f*
cat food: comida para gato f*
scratching post: rascador m
cat tree: árbol para gatos m
pet carrier: transportín m
bird cage: jaula para pájaros f
brownie: brownie m
muffin: muffin m
macaron: macaron m
croissant: cruasán m
pastry: pastel m
waffle: gofre m
pancake: tortita f
ice cream: helado m
fudge: fudge m*
lollipop: piruleta f
dessert: postre m
pasta: pasta f*
rice: arroz m*
flour: harina f*
granola: granola f*
cereal: cereales mp
nuts: frutos secos mp
salt: sal f*
vinegar: vinagre m
syrup: sirope m
peanut butter: crema de cacahuete f*
butter: mantequilla f*
olives: aceitunas fp
pickles: encurtidos mp
crisps: patatas fritas fp
crackers: galletas saladas fp
eggs: huevos mp
pizza: pizza f
sandwich: sándwich m
vegetables: verduras fp
tomatoes: tomates mp
apple: manzana f
banana: plátano m
lemon: limón m
pear: pera f
peach: melocotón m
pineapple: piña f
avocado: aguacate m
strawberries: fresas fp
blueberries: arándanos mp
cherries: cerezas fp
water: botella de agua f
milk: leche f*
smoothie: smoothie m
kombucha: kombucha f
cider: sidra f
champagne: espumoso m
cocktail: cóctel m
energy drink: bebida energética f
drink: bebida f
wrench, spanner: llave inglesa f
pliers: alicates mp
saw: sierra f
chisel: formón m
tape measure: cinta métrica f
toolbox: caja de herramientas f
sander: lijadora f
paintbrush, paint brush: pincel m
paint: pintura f
glue gun: pistola de pegamento f
sewing machine: máquina de coser f
knitting needles: agujas de punto fp
crochet hook: aguja de ganchillo f
thread: hilo m
fabric: tela f
beads: abalorios mp
ribbon: cinta f
wedding dress: vestido de novia m
costume: disfraz m
football shirt: camiseta de fútbol f
wig: peluca f
hair extensions: extensiones de pelo fp
soap dispenser: dispensador de jabón m
soap dish: jabonera f
fridge magnet: imán de nevera m
magnet: imán m
mouse pad, mouse mat: alfombrilla de ratón f
phone stand: soporte para móvil m
laptop stand: soporte para portátil m
iron: plancha f
vacuum cleaner: aspiradora f
fan: ventilador m
heater: calefactor m
cd: CD m
dvd: DVD m
gift box: caja de regalo f
hamper: cesta de regalo f
coin: moneda f
stamp: sello m
microwave oven: microondas m
closet: armario m
armoire: armario m
cupboard: armario m
hose, garden hose: manguera f
wheelbarrow: carretilla f
measuring tape: cinta métrica f
handsaw: serrucho m
typewriter: máquina de escribir f
hard hat: casco de obra m
gnome, garden gnome: gnomo de jardín m
light fixture: lámpara f
`;
