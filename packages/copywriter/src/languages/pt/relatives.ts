export const relatives = `
passport holder, passport cover: porta-passaporte m
luggage tag: tag de mala f
packing cube: organizador de mala m
travel pillow: almofada de viagem f
camera bag: bolsa para câmera f
garment bag: porta-terno m
laptop sleeve: capa para notebook f
money clip: prendedor de notas m
lanyard: cordão de crachá m
glasses case: estojo de óculos m
key holder: porta-chaves m
pocket knife: canivete m
lighter: isqueiro m
hip flask: cantil de bolso m
sleeping bag: saco de dormir m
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
football boots: chuteira f
cleats: chuteira f
shin guards: caneleiras fp
jersey: camisa esportiva f
charm: berloque m
tiara: tiara f
nose ring: piercing de nariz m
toe ring: anel de pé m
ear cuff: ear cuff m
tie clip: prendedor de gravata m
jewellery, jewelry: peça f
poncho: poncho m
cape: capa f
kimono: quimono m
gilet: colete m
fleece: fleece m
shrug: bolero m
overshirt: sobrecamisa f
kaftan: kaftan m
dungarees, overalls: jardineira f
romper: macaquinho m
sari: sári m
nightdress, nightgown: camisola f
tracksuit: agasalho m
sleep mask, eye mask: máscara de dormir f
hot water bottle: bolsa de água quente f
briefs: roupa íntima f*
knickers, panties: calcinha f
underwear: roupa íntima f*
lingerie: lingerie f
tights: meia-calça f
stockings: meias fp
sarong: canga f
cover up: saída de praia f
earmuffs, ear muffs: protetor de orelhas m
balaclava: balaclava f
leg warmers: polainas fp
beret: boina f
visor: viseira f
shawl: xale m
braces, suspenders: suspensório m
pocket square: lenço de bolso m
watch strap, watch band: pulseira de relógio f
hair bow: laço de cabelo m
hand fan: leque m
pacifier, dummy: chupeta f
teether: mordedor m
baby bottle: mamadeira f
baby hat: touca de bebê f
baby carrier: canguru m
baby dress: vestido de bebê m
baby toy: brinquedo de bebê m
stroller, pram, pushchair: carrinho de bebê m
high chair: cadeira de alimentação f
crib, cot: berço m
toner: tônico facial m
face oil: óleo facial m
eye cream: creme para os olhos m
hair spray, hairspray: spray de cabelo m
beard oil: óleo para barba m
body scrub: esfoliante corporal m
body butter: manteiga corporal f
bath salts: sais de banho mp
toothbrush: escova de dentes f
toothpaste: creme dental m
comb: pente m
shaving brush: pincel de barba m
shaving cream: creme de barbear m
aftershave: pós-barba m
hair straightener: chapinha f
curling iron: modelador de cachos m
concealer: corretivo m
blush, blusher: blush m
bronzer: bronzer m
highlighter: iluminador m
eyeliner: delineador m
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
placemat: jogo americano m
table runner: caminho de mesa m
cake stand: boleira f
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
stand mixer: batedeira f
mixer: batedeira f
air fryer: air fryer f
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
doormat: capacho m
wall shelf: prateleira f
dreamcatcher: filtro dos sonhos m
map: mapa m
sign: placa decorativa f
curtains: cortina f
bedspread: colcha f
duvet, comforter: edredom m
pillowcase: fronha f
bed sheet: lençol m
bath mat: tapete de banheiro m
shower curtain: cortina de box f
bed: cama f
bed frame: estrutura de cama f
bench: banco m
ottoman, pouf, pouffe: pufe m
footstool: apoio de pés m
cabinet: armário m
sideboard: aparador m
wardrobe: guarda-roupa m
shelf: prateleira f
tv stand: rack de TV m
coat rack: cabideiro m
bean bag: pufe pera m
console table: aparador m
dressing table: penteadeira f
lampshade, lamp shade: cúpula de abajur f
wall light, wall lamp, sconce: arandela f
night light: luz noturna f
string lights, fairy lights: cordão de luzes m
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
monitor: monitor m
television, tv: TV f
router: roteador m
webcam: webcam f
printer: impressora f
projector: projetor m
hard drive: HD m
usb drive: pen drive m
e reader: leitor digital m
console: console m
remote control: controle remoto m
computer: computador m
drone: drone m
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
dog harness: peitoral para cachorro m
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
sewing machine: máquina de costura f
knitting needles: agulhas de tricô fp
crochet hook: agulha de crochê f
thread: linha f
fabric: tecido m
beads: miçangas fp
ribbon: fita f
wedding dress: vestido de noiva m
costume: fantasia f
football shirt: camisa de futebol f
wig: peruca f
hair extensions: aplique de cabelo m
soap dispenser: porta-sabonete líquido m
soap dish: saboneteira f
fridge magnet: ímã de geladeira m
magnet: ímã m
mouse pad, mouse mat: mouse pad m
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
`;
