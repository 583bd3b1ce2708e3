export const relatives = `
luggage tag: etiqueta de equipaje f
packing cube: organizador de maleta m
travel pillow: almohada de viaje f
camera bag: bolsa para cámara f
garment bag: portatrajes m
money clip: pinza para billetes f
lanyard: cordón para el cuello m
glasses case: funda de gafas f
key holder: portallaves m
pocket knife: navaja f
lighter: mechero m
hip flask: petaca f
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
cleats: botas de tacos fp
shin guards: espinilleras fp
jersey: camiseta deportiva f
tiara: tiara f
nose ring: piercing de nariz m
toe ring: anillo de pie m
ear cuff: ear cuff m
tie clip: pisacorbatas m
jewellery, jewelry: joya f
poncho: poncho m
cape: capa f
shrug: torera f
overshirt: sobrecamisa f
kaftan: caftán m
romper: mono corto m
sari: sari m
nightdress, nightgown: camisón m
eye mask: antifaz m
hot water bottle: bolsa de agua caliente f
briefs: slip m
knickers, panties: braguita f
underwear: ropa interior f*
lingerie: lencería f*
stockings: medias fp
sarong: pareo m
cover up: kaftán de playa m
earmuffs, ear muffs: orejeras fp
balaclava: pasamontañas m
leg warmers: calentadores mp
beret: boina f
visor: visera f
braces, suspenders: tirantes mp
pocket square: pañuelo de bolsillo m
hand fan: abanico m
pacifier, dummy: chupete m
teether: mordedor m
baby bottle: biberón m
baby hat: gorro de bebé m
baby carrier: portabebés m
baby dress: vestido de bebé m
baby toy: juguete de bebé m
high chair: trona f
crib, cot: cuna f
face oil: aceite facial m
eye cream: contorno de ojos m
hair spray, hairspray: laca f
beard oil: aceite para barba m
body butter: manteca corporal f
bath salts: sales de baño fp
toothbrush: cepillo de dientes m
toothpaste: pasta de dientes f
comb: peine m
shaving brush: brocha de afeitar f
shaving cream: crema de afeitar f
aftershave: aftershave m
curling iron: rizador de pelo m
concealer: corrector m
bronzer: bronceador facial m
highlighter: iluminador m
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
table runner: camino de mesa m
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
mixer: batidora f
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
wall shelf: balda de pared f
dreamcatcher: atrapasueños m
map: mapa m
sign: letrero m
bedspread: colcha f
duvet, comforter: edredón m
pillowcase: funda de almohada f
bed sheet: sábana f
bath mat: alfombrilla de baño f
shower curtain: cortina de ducha f
bench: banco m
ottoman, pouf, pouffe: puf m
footstool: reposapiés m
cabinet: armario m
wardrobe: armario ropero m
shelf: estante m
tv stand: mueble de TV m
coat rack: perchero m
bean bag: puf pera m
console table: consola f
dressing table: tocador m
wall light, wall lamp, sconce: aplique de pared m
night light: luz nocturna f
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
router: router m
webcam: webcam f
printer: impresora f
projector: proyector m
usb drive: memoria USB f
e reader: lector de libros electrónicos m
console: consola f
remote control: mando a distancia m
computer: ordenador m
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
knitting needles: agujas de punto fp
crochet hook: aguja de ganchillo f
thread: hilo m
fabric: tela f
beads: abalorios mp
ribbon: cinta f
costume: disfraz m
hair extensions: extensiones de pelo fp
soap dispenser: dispensador de jabón m
soap dish: jabonera f
magnet: imán m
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
wetsuit: traje de neopreno m
ski suit: mono de esquí m
snowsuit: buzo de nieve m
lab coat: bata de laboratorio f
hi vis vest: chaleco de señalización m
leotard: maillot de danza m
tutu: tutú m
pointe shoes: zapatillas de punta fp
corset: corsé m
kilt: kilt m
kurta: kurta f
abaya: abaya f
hijab: hiyab m
turban: turbante m
bonnet: gorro m
veil: velo m
top hat: sombrero de copa m
cycling jersey: maillot de ciclismo m
cycling shoes: zapatillas de ciclismo fp
ice skates: patines de hielo mp
ski boots: botas de esquí fp
rosary: rosario m
medal: medalla f
trophy: trofeo m
belly ring: piercing de ombligo m
drawstring bag: mochila de cuerdas f
nappy bag: bolso cambiador m
golf bag: bolsa de golf f
cool bag: bolsa térmica f
pannier: alforja f
bin: cubo de basura m
bucket: cubo m
mop: fregona f
broom: escoba f
dustpan: recogedor m
sponge: esponja f
scrubbing brush: cepillo de fregar m
toilet brush: escobilla de baño f
spray bottle: pulverizador m
clothes hanger: percha f
clothes pegs: pinzas de la ropa fp
clothes airer: tendedero m
ironing board: tabla de planchar f
garment steamer: vaporizador de ropa m
storage box: caja de almacenaje f
storage chest: baúl m
crate: cajón m
shoe rack: zapatero m
magazine rack: revistero m
coat hook: colgador m
wine rack: botellero m
dish rack: escurreplatos m
knife block: taco de cuchillos m
utensil holder: portautensilios m
room divider: biombo m
headboard: cabecero m
mattress: colchón m
filing cabinet: archivador m
safe: caja fuerte f
step ladder: escalera de tijera f
deckchair: tumbona f
parasol: sombrilla f
window blind: estor m
door handle: manilla de puerta f
door knocker: aldaba f
drawer knob: pomo de cajón m
letterbox: buzón m
tap: grifo m
shower head: alcachofa de ducha f
sink: fregadero m
toilet seat: tapa de inodoro f
doorbell: timbre m
doorstop: tope de puerta m
padlock: candado m
bike lock: candado de bici m
toilet paper: papel higiénico m
paper towels: papel de cocina m
tissues: pañuelos mp
laundry detergent: detergente m
cleaning spray: limpiador en espray m
washing up liquid: lavavajillas a mano m
air freshener: ambientador m
matches: cerillas fp
battery: pila f
nappies: pañales mp
wet wipes: toallitas fp
cotton pads: discos desmaquillantes mp
hand sanitiser: gel de manos m
mouthwash: enjuague bucal m
plasters: tiritas fp
bathroom scales: báscula de baño f
thermometer: termómetro m
smoke alarm: detector de humo m
fire extinguisher: extintor m
first aid kit: botiquín m
crystal: cristal m
seashell: concha f
bell: campana f
ashtray: cenicero m
incense sticks: varitas de incienso fp
oil burner: quemador de esencias m
wind chime: carillón de viento m
birdhouse: casita para pájaros f
bird feeder: comedero para pájaros m
flag: bandera f
bunting: guirnalda de banderines f
balloons: globos mp
wrapping paper: papel de regalo m
gift bag: bolsa de regalo f
christmas tree: árbol de Navidad m
christmas stocking: calcetín de Navidad m
advent calendar: calendario de Adviento m
photo album: álbum de fotos m
cardboard box: caja de cartón f
fridge: frigorífico m
washing machine: lavadora f
dishwasher: lavavajillas m
oven: horno m
hob: placa de cocina f
slow cooker: olla de cocción lenta f
rice cooker: arrocera f
pressure cooker: olla a presión f
waffle maker: gofrera f
sandwich toaster: sandwichera f
food processor: procesador de alimentos m
knife sharpener: afilador de cuchillos m
garlic press: prensa de ajos f
pizza cutter: cortapizzas m
ice cream scoop: cuchara para helado f
kitchen timer: temporizador de cocina m
cookie cutters: cortadores de galletas mp
muffin tin: molde para magdalenas m
food container: recipiente para alimentos m
water filter: filtro de agua m
ice cube tray: cubitera f
cocktail shaker: coctelera f
ice bucket: cubo para hielo m
goblet: copa f
tankard: jarra de cerveza f
drinking straws: pajitas fp
barbecue: barbacoa f
air purifier: purificador de aire m
humidifier: humidificador m
air conditioner: aire acondicionado m
robot vacuum: robot aspirador m
thermostat: termostato m
electric shaver: afeitadora f
hair clippers: cortapelos m
nail clippers: cortaúñas m
tweezers: pinzas de depilar fp
massage gun: pistola de masaje f
face roller: rodillo facial m
eye patches: parches para ojos mp
false eyelashes: pestañas postizas fp
false nails: uñas postizas fp
graphics card: tarjeta gráfica f
motherboard: placa base f
processor: procesador m
memory module: módulo de memoria m
circuit board: placa de circuito f
power supply: fuente de alimentación f
computer fan: ventilador de PC m
memory card: tarjeta de memoria f
extension lead: alargador m
plug adapter: adaptador de enchufe m
usb hub: hub USB m
stylus: lápiz táctil m
screen protector: protector de pantalla m
tablet case: funda para tableta f
ink cartridge: cartucho de tinta m
soundbar: barra de sonido f
cd player: reproductor de CD m
cassette player: reproductor de casetes m
mp3 player: reproductor MP3 m
walkie talkie: walkie-talkie m
telephone: teléfono fijo m
security camera: cámara de vigilancia f
sat nav: navegador GPS m
dash cam: cámara para coche f
joystick: joystick m
handheld console: consola portátil f
game cartridge: cartucho de juego m
graphics tablet: tableta gráfica f
scanner: escáner m
3d printer: impresora 3D f
selfie stick: palo de selfi m
ring light: aro de luz m
camera film: carrete m
microscope: microscopio m
magnifying glass: lupa f
pocket watch: reloj de bolsillo m
stopwatch: cronómetro m
whistle: silbato m
solar panel: panel solar m
golf ball: pelota de golf f
bowling ball: bola de bolos f
hockey stick: palo de hockey m
table tennis bat: pala de pimpón f
shuttlecock: volante de bádminton m
archery bow: arco m
exercise ball: pelota de pilates f
barbell: barra de pesas f
weight plate: disco de pesas m
treadmill: cinta de correr f
exercise bike: bicicleta estática f
dartboard: diana f
frisbee: disco volador m
hula hoop: aro de hula hoop m
sledge: trineo m
trampoline: cama elástica f
tricycle: triciclo m
water pistol: pistola de agua f
puzzle cube: cubo rompecabezas m
marbles: canicas fp
fidget spinner: spinner m
play kitchen: cocinita f
fishing reel: carrete de pesca m
fishing lure: señuelo m
carabiner: mosquetón m
rope: cuerda f
life jacket: chaleco salvavidas m
snorkel: tubo de buceo m
flippers: aletas fp
knee pads: rodilleras fp
horse saddle: silla de montar f
bike saddle: sillín m
bike pump: bomba de bicicleta f
cello: violonchelo m
banjo: banjo m
mandolin: mandolina f
accordion: acordeón m
clarinet: clarinete m
tambourine: pandereta f
xylophone: xilófono m
guitar pedal: pedal de efectos m
guitar picks: púas fp
dj controller: controladora DJ f
aquarium: acuario m
spirit level: nivel de burbuja m
angle grinder: amoladora f
soldering iron: soldador m
multimeter: multímetro m
clamp: sargento m
vice: tornillo de banco m
socket set: juego de llaves de vaso m
hex keys: llaves hexagonales fp
drill bits: brocas fp
utility knife: cúter m
paint roller: rodillo de pintura m
screws: tornillos mp
bolts: pernos mp
hinge: bisagra f
duct tape: cinta americana f
spray paint: pintura en espray f
axe: hacha f
spade: pala f
rake: rastrillo m
lawn mower: cortacésped m
chainsaw: motosierra f
pressure washer: hidrolimpiadora f
tyre: neumático m
car wheel: rueda de coche f
steering wheel: volante m
headlight: faro m
car battery: batería de coche f
motor oil: aceite de motor m
spark plug: bujía f
brake disc: disco de freno m
car: coche m
motorcycle: moto f
child car seat: silla de coche f
walking stick: bastón m
wheelchair: silla de ruedas f
envelopes: sobres mp
hole punch: perforadora f
paper clips: clips mp
sticky tape: cinta adhesiva f
glue: pegamento m
pencil sharpener: sacapuntas m
rubber stamp: sello m
ink: tinta f
chalk: tiza f
easel: caballete m
watercolour set: estuche de acuarelas m
chalkboard: pizarra f
buttons: botones mp
zip: cremallera f
embroidered patch: parche bordado m
embroidery hoop: bastidor de bordado m
gift card: tarjeta regalo f
tarot cards: cartas del tarot fp
vitamins: vitaminas fp
protein powder: proteína en polvo f
stethoscope: estetoscopio m
popcorn: palomitas fp
pretzels: pretzels mp
snack bar: barrita f
dried fruit: fruta deshidratada f
marshmallows: nubes fp
chewing gum: chicle m
lentils: lentejas fp
beans: alubias fp
oats: copos de avena mp
sugar: azúcar m
noodles: fideos mp
canned food: conserva f
yoghurt: yogur m
chocolate spread: crema de cacao f
mustard: mostaza f
mayonnaise: mayonesa f
sausages: salchichas fp
ham: jamón m
steak: filete m
fish: pescado m
soup: sopa f
burger: hamburguesa f
sushi: sushi m
salad: ensalada f
bagel: bagel m
oranges: naranjas fp
melon: melón m
mango: mango m
kiwi fruit: kiwi m
raspberries: frambuesas fp
plums: ciruelas fp
coconut: coco m
carrots: zanahorias fp
potatoes: patatas fp
onions: cebollas fp
garlic: ajo m
peppers: pimientos mp
mushrooms: setas fp
pumpkin: calabaza f
herbs: hierbas aromáticas fp
`;
