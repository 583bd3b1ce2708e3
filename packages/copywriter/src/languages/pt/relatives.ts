export const relatives = `
luggage tag: tag de mala f
packing cube: organizador de mala m
travel pillow: almofada de viagem f
camera bag: bolsa para câmera f
garment bag: porta-terno m
money clip: prendedor de notas m
lanyard: cordão de crachá m
glasses case: estojo de óculos m
key holder: porta-chaves m
pocket knife: canivete m
lighter: isqueiro m
hip flask: cantil de bolso m
hammock: rede de descanso f
camping stove: fogareiro m
camping chair: cadeira de camping f
torch, flashlight: lanterna f
headlamp: lanterna de cabeça f
compass: bússola f
binoculars: binóculo m
telescope: telescópio m
cooler: cooler m
fishing rod: vara de pesca f
kayak: caiaque m
surfboard: prancha de surfe f
snowboard: prancha de snowboard f
skis: esquis mp
ski goggles: óculos de esqui mp
scooter: patinete m
roller skates: patins mp
bike light: farol de bicicleta m
hiking pole: bastão de caminhada m
kettlebell: kettlebell m
resistance band: faixa elástica f
jump rope, skipping rope: corda de pular f
foam roller: rolo de massagem m
yoga block: bloco de ioga m
punching bag: saco de pancada m
golf club: taco de golfe m
baseball bat: taco de beisebol m
cricket bat: taco de críquete m
baseball glove: luva de beisebol f
badminton racket: raquete de badminton f
swimming goggles: óculos de natação mp
cleats: chuteira f
shin guards: caneleiras fp
jersey: camisa esportiva f
tiara: tiara f
nose ring: piercing de nariz m
toe ring: anel de pé m
ear cuff: ear cuff m
tie clip: prendedor de gravata m
jewellery, jewelry: peça f
poncho: poncho m
cape: capa f
shrug: bolero m
overshirt: sobrecamisa f
kaftan: kaftan m
romper: macaquinho m
sari: sári m
nightdress, nightgown: camisola f
eye mask: máscara de dormir f
hot water bottle: bolsa de água quente f
briefs: roupa íntima f*
knickers, panties: calcinha f
underwear: roupa íntima f*
lingerie: lingerie f
stockings: meias fp
sarong: canga f
cover up: saída de praia f
earmuffs, ear muffs: protetor de orelhas m
balaclava: balaclava f
leg warmers: polainas fp
beret: boina f
visor: viseira f
braces, suspenders: suspensório m
pocket square: lenço de bolso m
hand fan: leque m
pacifier, dummy: chupeta f
teether: mordedor m
baby bottle: mamadeira f
baby hat: touca de bebê f
baby carrier: canguru m
baby dress: vestido de bebê m
baby toy: brinquedo de bebê m
high chair: cadeira de alimentação f
crib, cot: berço m
face oil: óleo facial m
eye cream: creme para os olhos m
hair spray, hairspray: spray de cabelo m
beard oil: óleo para barba m
body butter: manteiga corporal f
bath salts: sais de banho mp
toothbrush: escova de dentes f
toothpaste: creme dental m
comb: pente m
shaving brush: pincel de barba m
shaving cream: creme de barbear m
aftershave: pós-barba m
curling iron: modelador de cachos m
concealer: corretivo m
bronzer: bronzer m
highlighter: iluminador m
lip liner: lápis de boca m
face powder: pó facial m
makeup sponge: esponja de maquiagem f
makeup: maquiagem f*
coffee grinder: moedor de café m
milk frother: espumador de leite m
tea infuser: infusor de chá m
tea strainer: coador de chá m
tea set: jogo de chá m
tea caddy: lata de chá f
sugar bowl: açucareiro m
saucer: pires m
coffee pot: bule de café m
napkin: guardanapo m
napkin ring: anel de guardanapo m
table runner: caminho de mesa m
butter dish: manteigueira f
egg cup: porta-ovo m
gravy boat: molheira f
decanter: decanter m
champagne flute: taça de espumante f
shot glass: copo de shot m
beer glass: copo de cerveja m
cocktail glass: taça de coquetel f
chopsticks: hashi m
fork: garfo m
spoon: colher f
salt shaker: saleiro m
trivet: descanso de panela m
whisk: fouet m
spatula: espátula f
ladle: concha f
grater: ralador m
colander: escorredor m
sieve: peneira f
rolling pin: rolo de massa m
wok: wok f
baking tray: assadeira f
baking dish: travessa f
cake tin: forma de bolo f
measuring cup: copo medidor m
kitchen scale: balança de cozinha f
oven mitt, oven glove: luva de forno f
mortar and pestle: pilão m
corkscrew: saca-rolhas m
bottle opener: abridor de garrafas m
can opener: abridor de latas m
peeler: descascador m
tongs: pegador m
mixer: batedeira f
microwave: micro-ondas m
juicer: espremedor m
bread bin: porta-pão m
spice rack: porta-temperos m
bookends: aparadores de livros mp
garland: varal decorativo m
incense holder: incensário m
snow globe: globo de neve m
globe: globo terrestre m
hourglass: ampulheta f
music box: caixinha de música f
piggy bank: cofrinho m
terrarium: terrário m
wall shelf: prateleira f
dreamcatcher: filtro dos sonhos m
map: mapa m
sign: placa decorativa f
bedspread: colcha f
duvet, comforter: edredom m
pillowcase: fronha f
bed sheet: lençol m
bath mat: tapete de banheiro m
shower curtain: cortina de box f
bench: banco m
ottoman, pouf, pouffe: pufe m
footstool: apoio de pés m
cabinet: armário m
wardrobe: guarda-roupa m
shelf: prateleira f
tv stand: rack de TV m
coat rack: cabideiro m
bean bag: pufe pera m
console table: aparador m
dressing table: penteadeira f
wall light, wall lamp, sconce: arandela f
night light: luz noturna f
light bulb: lâmpada f
orchid: orquídea f
bonsai: bonsai m
fern: samambaia f
monstera: costela-de-adão f
flower: flor f
rose: rosa f
tulip: tulipa f
seeds: sementes fp
plant stand: suporte para plantas m
trowel: pá de jardim f
garden shears: tesoura de poda f
pencil: lápis m
marker: marcador m
crayons: giz de cera m
eraser: borracha f
ruler: régua f
stapler: grampeador m
scissors: tesoura f
washi tape: washi tape f
sticky notes: notas adesivas fp
calendar: calendário m
folder: pasta f
binder: fichário m
clipboard: prancheta f
pen holder: porta-canetas m
desk organiser: organizador de mesa m
calculator: calculadora f
postcard: cartão-postal m
magazine: revista f
comic: gibi m
invitation: convite m
cable: cabo m
router: roteador m
webcam: webcam f
printer: impressora f
projector: projetor m
usb drive: pen drive m
e reader: leitor digital m
console: console m
remote control: controle remoto m
computer: computador m
radio: rádio m
vr headset: óculos de realidade virtual mp
tripod: tripé m
camera strap: alça de câmera f
camera flash: flash m
camcorder: filmadora f
action camera: câmera de ação f
ukulele: ukulele m
violin: violino m
piano: piano m
drum: tambor m
flute: flauta f
trumpet: trompete m
saxophone: saxofone m
harmonica: gaita f
amplifier: amplificador m
synthesizer, synthesiser: sintetizador m
cassette: fita cassete f
robot: robô m
toy robot: robô de brinquedo m
puppet: fantoche m
kite: pipa f
dollhouse: casinha de boneca f
train set, toy train: trenzinho m
toy boat: barquinho de brinquedo m
toy plane: aviãozinho de brinquedo m
rocking horse: cavalinho de balanço m
spinning top: pião m
yo yo: ioiô m
playing cards: baralho m
card game: jogo de cartas m
dice: dados mp
dominoes: dominó m
backgammon set: jogo de gamão m
dog coat: casaco para cachorro m
dog sweater: suéter para cachorro m
harness: peitoral m
dog treats: petiscos para cachorro mp
dog food: ração para cachorro f*
cat food: ração para gato f*
scratching post: arranhador m
cat tree: torre para gatos f
pet carrier: caixa de transporte f
bird cage: gaiola f
brownie: brownie m
muffin: muffin m
macaron: macaron m
croissant: croissant m
pastry: doce m
waffle: waffle m
pancake: panqueca f
ice cream: sorvete m
fudge: fudge m*
lollipop: pirulito m
dessert: sobremesa f
pasta: massa f*
rice: arroz m*
flour: farinha f*
granola: granola f*
cereal: cereal m*
nuts: castanhas fp
salt: sal m*
vinegar: vinagre m
syrup: xarope m
peanut butter: pasta de amendoim f*
butter: manteiga f*
olives: azeitonas fp
pickles: picles mp
crisps: batata chips f*
crackers: biscoitos salgados mp
eggs: ovos mp
pizza: pizza f
sandwich: sanduíche m
vegetables: legumes mp
tomatoes: tomates mp
apple: maçã f
banana: banana f
lemon: limão m
pear: pera f
peach: pêssego m
pineapple: abacaxi m
avocado: abacate m
strawberries: morangos mp
blueberries: mirtilos mp
cherries: cerejas fp
water: água f*
milk: leite m*
smoothie: smoothie m
kombucha: kombucha f
cider: sidra f
champagne: espumante m
cocktail: coquetel m
energy drink: energético m
drink: bebida f
wrench, spanner: chave de boca f
pliers: alicate m
saw: serra f
chisel: formão m
tape measure: trena f
toolbox: caixa de ferramentas f
sander: lixadeira f
paintbrush, paint brush: pincel m
paint: tinta f
glue gun: pistola de cola quente f
knitting needles: agulhas de tricô fp
crochet hook: agulha de crochê f
thread: linha f
fabric: tecido m
beads: miçangas fp
ribbon: fita f
costume: fantasia f
hair extensions: aplique de cabelo m
soap dispenser: porta-sabonete líquido m
soap dish: saboneteira f
magnet: ímã m
phone stand: suporte de celular m
laptop stand: suporte de notebook m
iron: ferro de passar m
vacuum cleaner: aspirador de pó m
fan: ventilador m
heater: aquecedor m
cd: CD m
dvd: DVD m
gift box: caixa de presente f
hamper: cesta de presente f
coin: moeda f
stamp: selo m
microwave oven: micro-ondas m
closet: guarda-roupa m
armoire: armário m
cupboard: armário m
hose, garden hose: mangueira f
wheelbarrow: carrinho de mão m
measuring tape: trena f
handsaw: serrote m
typewriter: máquina de escrever f
hard hat: capacete de segurança m
gnome, garden gnome: anão de jardim m
light fixture: luminária f
wetsuit: roupa de mergulho f
ski suit: macacão de esqui m
snowsuit: macacão de neve m
lab coat: jaleco m
hi vis vest: colete de sinalização m
leotard: collant de dança m
tutu: tutu m
pointe shoes: sapatilha de ponta f
corset: corselet m
kilt: kilt m
kurta: kurta f
abaya: abaya f
hijab: hijab m
turban: turbante m
bonnet: touca f
veil: véu m
top hat: cartola f
cycling jersey: camisa de ciclismo f
cycling shoes: sapatilha de ciclismo f
ice skates: patins de gelo mp
ski boots: bota de esqui f
rosary: terço m
medal: medalha f
trophy: troféu m
belly ring: piercing de umbigo m
drawstring bag: sacochila f
nappy bag: bolsa maternidade f
golf bag: bolsa de golfe f
cool bag: bolsa térmica f
pannier: alforje m
bin: lixeira f
bucket: balde m
mop: esfregão m
broom: vassoura f
dustpan: pá de lixo f
sponge: esponja f
scrubbing brush: escova de limpeza f
toilet brush: escova sanitária f
spray bottle: borrifador m
clothes hanger: cabide m
clothes pegs: prendedores de roupa mp
clothes airer: varal de chão m
ironing board: tábua de passar f
garment steamer: vaporizador de roupas m
storage box: caixa organizadora f
storage chest: baú m
crate: caixote m
shoe rack: sapateira f
magazine rack: revisteiro m
coat hook: gancho de parede m
wine rack: porta-vinhos m
dish rack: escorredor de louça m
knife block: cepo de facas m
utensil holder: porta-utensílios m
room divider: biombo m
headboard: cabeceira f
mattress: colchão m
filing cabinet: arquivo de escritório m
safe: cofre m
step ladder: escada doméstica f
deckchair: espreguiçadeira f
parasol: guarda-sol m
window blind: persiana f
door handle: maçaneta f
door knocker: aldrava f
drawer knob: puxador m
letterbox: caixa de correio f
tap: torneira f
shower head: ducha f
sink: pia f
toilet seat: assento sanitário m
doorbell: campainha f
doorstop: peso de porta m
padlock: cadeado m
bike lock: trava de bicicleta f
toilet paper: papel higiênico m
paper towels: papel-toalha m
tissues: lenços mp
laundry detergent: sabão para roupas m
cleaning spray: limpador em spray m
washing up liquid: detergente m
air freshener: aromatizador m
matches: fósforos mp
battery: pilha f
nappies: fraldas fp
wet wipes: lenços umedecidos mp
cotton pads: discos demaquilantes mp
hand sanitiser: álcool em gel m
mouthwash: enxaguante bucal m
plasters: curativos mp
bathroom scales: balança de banheiro f
thermometer: termômetro m
smoke alarm: detector de fumaça m
fire extinguisher: extintor m
first aid kit: kit de primeiros socorros m
crystal: cristal m
seashell: concha f
bell: sino m
ashtray: cinzeiro m
incense sticks: incensos mp
oil burner: réchaud aromatizador m
wind chime: sino dos ventos m
birdhouse: casinha de passarinho f
bird feeder: comedouro para pássaros m
flag: bandeira f
bunting: varal de bandeirolas m
balloons: balões mp
wrapping paper: papel de presente m
gift bag: sacola de presente f
christmas tree: árvore de Natal f
christmas stocking: meia de Natal f
advent calendar: calendário do Advento m
photo album: álbum de fotos m
cardboard box: caixa de papelão f
fridge: geladeira f
washing machine: máquina de lavar f
dishwasher: lava-louças f
oven: forno m
hob: cooktop m
slow cooker: panela de cozimento lento f
rice cooker: panela de arroz f
pressure cooker: panela de pressão f
waffle maker: máquina de waffle f
sandwich toaster: sanduicheira f
food processor: processador de alimentos m
knife sharpener: afiador de facas m
garlic press: espremedor de alho m
pizza cutter: cortador de pizza m
ice cream scoop: colher de sorvete f
kitchen timer: timer de cozinha m
cookie cutters: cortadores de biscoito mp
muffin tin: forma de muffin f
food container: pote para alimentos m
water filter: filtro de água m
ice cube tray: forma de gelo f
cocktail shaker: coqueteleira f
ice bucket: balde de gelo m
goblet: cálice m
tankard: caneca de chope f
drinking straws: canudos mp
barbecue: churrasqueira f
air purifier: purificador de ar m
humidifier: umidificador m
air conditioner: ar-condicionado m
robot vacuum: robô aspirador m
thermostat: termostato m
electric shaver: barbeador elétrico m
hair clippers: máquina de cortar cabelo f
nail clippers: cortador de unhas m
tweezers: pinça f
massage gun: pistola de massagem f
face roller: rolo facial m
eye patches: adesivos para os olhos mp
false eyelashes: cílios postiços mp
false nails: unhas postiças fp
graphics card: placa de vídeo f
motherboard: placa-mãe f
processor: processador m
memory module: pente de memória m
circuit board: placa de circuito f
power supply: fonte de alimentação f
computer fan: ventoinha f
memory card: cartão de memória m
extension lead: extensão elétrica f
plug adapter: adaptador de tomada m
usb hub: hub USB m
stylus: caneta para tela f
screen protector: película de tela f
tablet case: capa para tablet f
ink cartridge: cartucho de tinta m
soundbar: soundbar f
cd player: tocador de CD m
cassette player: toca-fitas m
mp3 player: tocador de MP3 m
walkie talkie: rádio comunicador m
telephone: telefone fixo m
security camera: câmera de segurança f
sat nav: GPS m
dash cam: câmera veicular f
joystick: joystick m
handheld console: console portátil m
game cartridge: cartucho de jogo m
graphics tablet: mesa digitalizadora f
scanner: scanner m
3d printer: impressora 3D f
selfie stick: bastão de selfie m
ring light: ring light m
camera film: filme fotográfico m
microscope: microscópio m
magnifying glass: lupa f
pocket watch: relógio de bolso m
stopwatch: cronômetro m
whistle: apito m
solar panel: painel solar m
golf ball: bola de golfe f
bowling ball: bola de boliche f
hockey stick: taco de hóquei m
table tennis bat: raquete de tênis de mesa f
shuttlecock: peteca de badminton f
archery bow: arco m
exercise ball: bola de pilates f
barbell: barra de musculação f
weight plate: anilha f
treadmill: esteira f
exercise bike: bicicleta ergométrica f
dartboard: alvo de dardos m
frisbee: frisbee m
hula hoop: bambolê m
sledge: trenó m
trampoline: cama elástica f
tricycle: triciclo m
water pistol: pistola d'água f
puzzle cube: cubo mágico m
marbles: bolinhas de gude fp
fidget spinner: spinner m
play kitchen: cozinha de brinquedo f
fishing reel: molinete m
fishing lure: isca artificial f
carabiner: mosquetão m
rope: corda f
life jacket: colete salva-vidas m
snorkel: snorkel m
flippers: nadadeiras fp
knee pads: joelheiras fp
horse saddle: sela f
bike saddle: selim m
bike pump: bomba de bicicleta f
cello: violoncelo m
banjo: banjo m
mandolin: bandolim m
accordion: acordeão m
clarinet: clarinete m
tambourine: pandeiro m
xylophone: xilofone m
guitar pedal: pedal de guitarra m
guitar picks: palhetas fp
dj controller: controladora de DJ f
aquarium: aquário m
spirit level: nível de bolha m
angle grinder: esmerilhadeira f
soldering iron: ferro de solda m
multimeter: multímetro m
clamp: grampo sargento m
vice: morsa f
socket set: jogo de soquetes m
hex keys: chaves hexagonais fp
drill bits: brocas fp
utility knife: estilete m
paint roller: rolo de pintura m
screws: parafusos mp
bolts: parafusos com porca mp
hinge: dobradiça f
duct tape: fita adesiva reforçada f
spray paint: tinta spray f
axe: machado m
spade: pá f
rake: ancinho m
lawn mower: cortador de grama m
chainsaw: motosserra f
pressure washer: lavadora de alta pressão f
tyre: pneu m
car wheel: roda de carro f
steering wheel: volante m
headlight: farol m
car battery: bateria de carro f
motor oil: óleo de motor m
spark plug: vela de ignição f
brake disc: disco de freio m
car: carro m
motorcycle: moto f
child car seat: cadeirinha de carro f
walking stick: bengala f
wheelchair: cadeira de rodas f
envelopes: envelopes mp
hole punch: furador de papel m
paper clips: clipes mp
sticky tape: fita adesiva f
glue: cola f
pencil sharpener: apontador m
rubber stamp: carimbo m
ink: tinta f
chalk: giz m
easel: cavalete m
watercolour set: estojo de aquarela m
chalkboard: lousa f
buttons: botões mp
zip: zíper m
embroidered patch: patch bordado m
embroidery hoop: bastidor de bordado m
gift card: vale-presente m
tarot cards: cartas de tarô fp
vitamins: vitaminas fp
protein powder: proteína em pó f
stethoscope: estetoscópio m
popcorn: pipoca f
pretzels: pretzels mp
snack bar: barrinha f
dried fruit: frutas secas fp
marshmallows: marshmallows mp
chewing gum: chiclete m
lentils: lentilha f
beans: feijão m
oats: aveia f
sugar: açúcar m
noodles: macarrão m
canned food: enlatado m
yoghurt: iogurte m
chocolate spread: creme de chocolate m
mustard: mostarda f
mayonnaise: maionese f
sausages: linguiças fp
ham: presunto m
steak: bife m
fish: peixe m
soup: sopa f
burger: hambúrguer m
sushi: sushi m
salad: salada f
bagel: bagel m
oranges: laranjas fp
melon: melão m
mango: manga f
kiwi fruit: kiwi m
raspberries: framboesas fp
plums: ameixas fp
coconut: coco m
carrots: cenouras fp
potatoes: batatas fp
onions: cebolas fp
garlic: alho m
peppers: pimentões mp
mushrooms: cogumelos mp
pumpkin: abóbora f
herbs: ervas fp
`;
