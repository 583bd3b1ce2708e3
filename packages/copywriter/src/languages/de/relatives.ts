export const relatives = `
luggage tag: Kofferanhänger m
packing cube: Packwürfel m
travel pillow: Reisekissen n
camera bag: Kameratasche f
garment bag: Kleidersack m
money clip: Geldklammer f
lanyard: Schlüsselband n
glasses case: Brillenetui n
key holder: Schlüsseletui n
pocket knife: Taschenmesser n
lighter: Feuerzeug n
hip flask: Flachmann m
hammock: Hängematte f
camping stove: Campingkocher m
camping chair: Campingstuhl m
torch, flashlight: Taschenlampe f
headlamp: Stirnlampe f
compass: Kompass m
binoculars: Fernglas n
telescope: Teleskop n
cooler: Kühlbox f
fishing rod: Angelrute f
kayak: Kajak n
surfboard: Surfbrett n
snowboard: Snowboard n
skis: Skier p
ski goggles: Skibrille f
scooter: Roller m
roller skates: Rollschuhe p
bike light: Fahrradlampe f
hiking pole: Wanderstock m
kettlebell: Kettlebell f
resistance band: Fitnessband n
jump rope, skipping rope: Springseil n
foam roller: Faszienrolle f
yoga block: Yogablock m
punching bag: Boxsack m
golf club: Golfschläger m
baseball bat: Baseballschläger m
cricket bat: Cricketschläger m
baseball glove: Baseballhandschuh m
badminton racket: Badmintonschläger m
swimming goggles: Schwimmbrille f
cleats: Stollenschuhe p
shin guards: Schienbeinschoner p
jersey: Trikot n
tiara: Diadem n
nose ring: Nasenring m
toe ring: Zehenring m
ear cuff: Ohrklemme f
tie clip: Krawattennadel f
jewellery, jewelry: Schmuckstück n
poncho: Poncho m
cape: Cape n
shrug: Bolero m
overshirt: Hemdjacke f
kaftan: Kaftan m
romper: Playsuit m
sari: Sari m
nightdress, nightgown: Nachthemd n
eye mask: Schlafmaske f
hot water bottle: Wärmflasche f
briefs: Slip m
knickers, panties: Slip m
underwear: Unterwäsche f*
lingerie: Dessous p
stockings: Strümpfe p
sarong: Pareo m
cover up: Strandtunika f
earmuffs, ear muffs: Ohrenwärmer p
balaclava: Sturmhaube f
leg warmers: Stulpen p
beret: Baskenmütze f
visor: Visor m
braces, suspenders: Hosenträger p
pocket square: Einstecktuch n
hand fan: Fächer m
pacifier, dummy: Schnuller m
teether: Beißring m
baby bottle: Babyflasche f
baby hat: Babymütze f
baby carrier: Babytrage f
baby dress: Babykleid n
baby toy: Babyspielzeug n
high chair: Hochstuhl m
crib, cot: Babybett n
face oil: Gesichtsöl n
eye cream: Augencreme f
hair spray, hairspray: Haarspray n
beard oil: Bartöl n
body butter: Körperbutter f
bath salts: Badesalz n
toothbrush: Zahnbürste f
toothpaste: Zahnpasta f
comb: Kamm m
shaving brush: Rasierpinsel m
shaving cream: Rasiercreme f
aftershave: Aftershave n
curling iron: Lockenstab m
concealer: Concealer m
bronzer: Bronzer m
highlighter: Highlighter m
lip liner: Lipliner m
face powder: Gesichtspuder m
makeup sponge: Make-up-Schwamm m
makeup: Make-up n*
coffee grinder: Kaffeemühle f
milk frother: Milchaufschäumer m
tea infuser: Tee-Ei n
tea strainer: Teesieb n
tea set: Teeservice n
tea caddy: Teedose f
sugar bowl: Zuckerdose f
saucer: Untertasse f
coffee pot: Kaffeekanne f
napkin: Serviette f
napkin ring: Serviettenring m
table runner: Tischläufer m
butter dish: Butterdose f
egg cup: Eierbecher m
gravy boat: Sauciere f
decanter: Dekanter m
champagne flute: Sektglas n
shot glass: Schnapsglas n
beer glass: Bierglas n
cocktail glass: Cocktailglas n
chopsticks: Essstäbchen p
fork: Gabel f
spoon: Löffel m
salt shaker: Salzstreuer m
trivet: Topfuntersetzer m
whisk: Schneebesen m
spatula: Pfannenwender m
ladle: Suppenkelle f
grater: Reibe f
colander: Abtropfsieb n
sieve: Sieb n
rolling pin: Nudelholz n
wok: Wok m
baking tray: Backblech n
baking dish: Auflaufform f
cake tin: Kuchenform f
measuring cup: Messbecher m
kitchen scale: Küchenwaage f
oven mitt, oven glove: Ofenhandschuh m
mortar and pestle: Mörser m
corkscrew: Korkenzieher m
bottle opener: Flaschenöffner m
can opener: Dosenöffner m
peeler: Sparschäler m
tongs: Küchenzange f
mixer: Rührgerät n
microwave: Mikrowelle f
juicer: Entsafter m
bread bin: Brotkasten m
spice rack: Gewürzregal n
bookends: Buchstützen p
garland: Girlande f
incense holder: Räucherstäbchenhalter m
snow globe: Schneekugel f
globe: Globus m
hourglass: Sanduhr f
music box: Spieluhr f
piggy bank: Spardose f
terrarium: Terrarium n
wall shelf: Wandregal n
dreamcatcher: Traumfänger m
map: Landkarte f
sign: Schild n
bedspread: Tagesdecke f
duvet, comforter: Bettdecke f
pillowcase: Kissenbezug m
bed sheet: Bettlaken n
bath mat: Badematte f
shower curtain: Duschvorhang m
bench: Sitzbank f
ottoman, pouf, pouffe: Pouf m
footstool: Fußhocker m
cabinet: Schrank m
wardrobe: Kleiderschrank m
shelf: Regal n
tv stand: TV-Möbel n
coat rack: Garderobe f
bean bag: Sitzsack m
console table: Konsolentisch m
dressing table: Schminktisch m
wall light, wall lamp, sconce: Wandleuchte f
night light: Nachtlicht n
light bulb: Leuchtmittel n
orchid: Orchidee f
bonsai: Bonsai m
fern: Farn m
monstera: Monstera f
flower: Blume f
rose: Rose f
tulip: Tulpe f
seeds: Saatgut n*
plant stand: Pflanzenständer m
trowel: Pflanzkelle f
garden shears: Gartenschere f
pencil: Bleistift m
marker: Marker m
crayons: Malstifte p
eraser: Radierer m
ruler: Lineal n
stapler: Tacker m
scissors: Schere f
washi tape: Washi Tape n
sticky notes: Haftnotizen p
calendar: Kalender m
folder: Mappe f
binder: Ordner m
clipboard: Klemmbrett n
pen holder: Stiftehalter m
desk organiser: Schreibtisch-Organizer m
calculator: Taschenrechner m
postcard: Postkarte f
magazine: Zeitschrift f
comic: Comic m
invitation: Einladungskarte f
cable: Kabel n
router: Router m
webcam: Webcam f
printer: Drucker m
projector: Beamer m
usb drive: USB-Stick m
e reader: E-Reader m
console: Konsole f
remote control: Fernbedienung f
computer: Computer m
radio: Radio n
vr headset: VR-Brille f
tripod: Stativ n
camera strap: Kameragurt m
camera flash: Blitzgerät n
camcorder: Camcorder m
action camera: Actionkamera f
ukulele: Ukulele f
violin: Geige f
piano: Klavier n
drum: Trommel f
flute: Flöte f
trumpet: Trompete f
saxophone: Saxofon n
harmonica: Mundharmonika f
amplifier: Verstärker m
synthesizer, synthesiser: Synthesizer m
cassette: Kassette f
robot: Roboter m
toy robot: Spielzeugroboter m
puppet: Handpuppe f
kite: Drachen m
dollhouse: Puppenhaus n
train set, toy train: Spielzeugeisenbahn f
toy boat: Spielzeugboot n
toy plane: Spielzeugflugzeug n
rocking horse: Schaukelpferd n
spinning top: Kreisel m
yo yo: Jo-Jo n
playing cards: Spielkarten p
card game: Kartenspiel n
dice: Würfel p
dominoes: Dominospiel n
backgammon set: Backgammonspiel n
dog coat: Hundemantel m
dog sweater: Hundepullover m
harness: Brustgeschirr n
dog treats: Hundeleckerlis p
dog food: Hundefutter n*
cat food: Katzenfutter n*
scratching post: Kratzstamm m
cat tree: Kratzbaum m
pet carrier: Transportbox f
bird cage: Vogelkäfig m
brownie: Brownie m
muffin: Muffin m
macaron: Macaron n
croissant: Croissant n
pastry: Gebäck n*
waffle: Waffel f
pancake: Pfannkuchen m
ice cream: Eis n*
fudge: Fudge n*
lollipop: Lutscher m
dessert: Dessert n
pasta: Pasta f*
rice: Reis m*
flour: Mehl n*
granola: Granola n*
cereal: Müsli n*
nuts: Nüsse p
salt: Salz n*
vinegar: Essig m
syrup: Sirup m
peanut butter: Erdnussbutter f*
butter: Butter f*
olives: Oliven p
pickles: Pickles p
crisps: Chips p
crackers: Cracker p
eggs: Eier p
pizza: Pizza f
sandwich: Sandwich n
vegetables: Gemüse n*
tomatoes: Tomaten p
apple: Apfel m
banana: Banane f
lemon: Zitrone f
pear: Birne f
peach: Pfirsich m
pineapple: Ananas f
avocado: Avocado f
strawberries: Erdbeeren p
blueberries: Heidelbeeren p
cherries: Kirschen p
water: Wasser n*
milk: Milch f*
smoothie: Smoothie m
kombucha: Kombucha m
cider: Cider m
champagne: Schaumwein m
cocktail: Cocktail m
energy drink: Energydrink m
drink: Getränk n
wrench, spanner: Schraubenschlüssel m
pliers: Zange f
saw: Säge f
chisel: Stechbeitel m
tape measure: Maßband n
toolbox: Werkzeugkasten m
sander: Schleifgerät n
paintbrush, paint brush: Pinsel m
paint: Farbe f
glue gun: Heißklebepistole f
knitting needles: Stricknadeln p
crochet hook: Häkelnadel f
thread: Nähgarn n
fabric: Stoff m
beads: Bastelperlen p
ribbon: Schleifenband n
costume: Kostüm n
hair extensions: Extensions p
soap dispenser: Seifenspender m
soap dish: Seifenschale f
magnet: Magnet m
phone stand: Handyständer m
laptop stand: Laptopständer m
iron: Bügeleisen n
vacuum cleaner: Staubsauger m
fan: Ventilator m
heater: Heizgerät n
cd: CD f
dvd: DVD f
gift box: Geschenkbox f
hamper: Geschenkkorb m
coin: Münze f
stamp: Briefmarke f
microwave oven: Mikrowelle f
closet: Kleiderschrank m
armoire: Kleiderschrank m
cupboard: Schrank m
hose, garden hose: Gartenschlauch m
wheelbarrow: Schubkarre f
measuring tape: Maßband n
handsaw: Handsäge f
typewriter: Schreibmaschine f
hard hat: Schutzhelm m
gnome, garden gnome: Gartenzwerg m
light fixture: Leuchte f
wetsuit: Neoprenanzug m
ski suit: Skianzug m
snowsuit: Schneeanzug m
lab coat: Laborkittel m
hi vis vest: Warnweste f
leotard: Turnanzug m
tutu: Tutu n
pointe shoes: Spitzenschuhe p
corset: Korsett n
kilt: Kilt m
kurta: Kurta f
abaya: Abaya f
hijab: Hijab m
turban: Turban m
bonnet: Haube f
veil: Schleier m
top hat: Zylinder m
cycling jersey: Radtrikot n
cycling shoes: Radschuhe p
ice skates: Schlittschuhe p
ski boots: Skischuhe p
rosary: Rosenkranz m
medal: Medaille f
trophy: Pokal m
belly ring: Bauchnabelpiercing n
drawstring bag: Turnbeutel m
nappy bag: Wickeltasche f
golf bag: Golftasche f
cool bag: Kühltasche f
pannier: Fahrradtasche f
bin: Mülleimer m
bucket: Eimer m
mop: Wischmopp m
broom: Besen m
dustpan: Kehrschaufel f
sponge: Schwamm m
scrubbing brush: Scheuerbürste f
toilet brush: WC-Bürste f
spray bottle: Sprühflasche f
clothes hanger: Kleiderbügel m
clothes pegs: Wäscheklammern p
clothes airer: Wäscheständer m
ironing board: Bügelbrett n
garment steamer: Dampfglätter m
storage box: Aufbewahrungsbox f
storage chest: Truhe f
crate: Kiste f
shoe rack: Schuhregal n
magazine rack: Zeitschriftenständer m
coat hook: Kleiderhaken m
wine rack: Weinregal n
dish rack: Abtropfgestell n
knife block: Messerblock m
utensil holder: Utensilienhalter m
room divider: Paravent m
headboard: Bettkopfteil n
mattress: Matratze f
filing cabinet: Aktenschrank m
safe: Tresor m
step ladder: Trittleiter f
deckchair: Liegestuhl m
parasol: Sonnenschirm m
window blind: Rollo n
door handle: Türgriff m
door knocker: Türklopfer m
drawer knob: Möbelknopf m
letterbox: Briefkasten m
tap: Wasserhahn m
shower head: Duschkopf m
sink: Spülbecken n
toilet seat: WC-Sitz m
doorbell: Türklingel f
doorstop: Türstopper m
padlock: Vorhängeschloss n
bike lock: Fahrradschloss n
toilet paper: Toilettenpapier n
paper towels: Küchenrolle f
tissues: Taschentücher p
laundry detergent: Waschmittel n
cleaning spray: Reinigungsspray n
washing up liquid: Spülmittel n
air freshener: Lufterfrischer m
matches: Streichhölzer p
battery: Batterie f
nappies: Windeln p
wet wipes: Feuchttücher p
cotton pads: Wattepads p
hand sanitiser: Handgel n
mouthwash: Mundspülung f
plasters: Pflaster p
bathroom scales: Personenwaage f
thermometer: Thermometer n
smoke alarm: Rauchmelder m
fire extinguisher: Feuerlöscher m
first aid kit: Erste-Hilfe-Set n
crystal: Kristall m
seashell: Muschel f
bell: Glocke f
ashtray: Aschenbecher m
incense sticks: Räucherstäbchen p
oil burner: Duftlampe f
wind chime: Windspiel n
birdhouse: Nistkasten m
bird feeder: Futterhaus n
flag: Flagge f
bunting: Wimpelkette f
balloons: Luftballons p
wrapping paper: Geschenkpapier n
gift bag: Geschenktüte f
christmas tree: Weihnachtsbaum m
christmas stocking: Nikolausstrumpf m
advent calendar: Adventskalender m
photo album: Fotoalbum n
cardboard box: Karton m
fridge: Kühlschrank m
washing machine: Waschmaschine f
dishwasher: Geschirrspüler m
oven: Backofen m
hob: Kochfeld n
slow cooker: Schongarer m
rice cooker: Reiskocher m
pressure cooker: Schnellkochtopf m
waffle maker: Waffeleisen n
sandwich toaster: Sandwichmaker m
food processor: Kompakt-Küchenmaschine f
knife sharpener: Messerschärfer m
garlic press: Knoblauchpresse f
pizza cutter: Pizzaschneider m
ice cream scoop: Eisportionierer m
kitchen timer: Küchenwecker m
cookie cutters: Ausstechformen p
muffin tin: Muffinform f
food container: Frischhaltedose f
water filter: Wasserfilter m
ice cube tray: Eiswürfelform f
cocktail shaker: Cocktailshaker m
ice bucket: Eiskübel m
goblet: Kelch m
tankard: Krug m
drinking straws: Trinkhalme p
barbecue: Grill m
air purifier: Luftreiniger m
humidifier: Luftbefeuchter m
air conditioner: Klimagerät n
robot vacuum: Saugroboter m
thermostat: Thermostat m
electric shaver: Elektrorasierer m
hair clippers: Haarschneider m
nail clippers: Nagelknipser m
tweezers: Pinzette f
massage gun: Massagepistole f
face roller: Gesichtsroller m
eye patches: Augenpads p
false eyelashes: Kunstwimpern p
false nails: Kunstnägel p
graphics card: Grafikkarte f
motherboard: Mainboard n
processor: Prozessor m
memory module: Speichermodul n
circuit board: Platine f
power supply: Netzteil n
computer fan: PC-Lüfter m
memory card: Speicherkarte f
extension lead: Verlängerungskabel n
plug adapter: Steckeradapter m
usb hub: USB-Hub m
stylus: Eingabestift m
screen protector: Displayschutz m
tablet case: Tablethülle f
ink cartridge: Druckerpatrone f
soundbar: Soundbar f
cd player: CD-Player m
cassette player: Kassettenspieler m
mp3 player: MP3-Player m
walkie talkie: Walkie-Talkie n
telephone: Telefon n
security camera: Überwachungskamera f
sat nav: Navi n
dash cam: Dashcam f
joystick: Joystick m
handheld console: Handheld-Konsole f
game cartridge: Spielmodul n
graphics tablet: Grafiktablett n
scanner: Scanner m
3d printer: 3D-Drucker m
selfie stick: Selfiestick m
ring light: Ringlicht n
camera film: Fotofilm m
microscope: Mikroskop n
magnifying glass: Lupe f
pocket watch: Taschenuhr f
stopwatch: Stoppuhr f
whistle: Trillerpfeife f
solar panel: Solarpanel n
golf ball: Golfball m
bowling ball: Bowlingkugel f
hockey stick: Hockeyschläger m
table tennis bat: Tischtennisschläger m
shuttlecock: Federball m
archery bow: Sportbogen m
exercise ball: Gymnastikball m
barbell: Langhantel f
weight plate: Hantelscheibe f
treadmill: Laufband n
exercise bike: Heimtrainer m
dartboard: Dartscheibe f
frisbee: Frisbee f
hula hoop: Hula-Hoop-Reifen m
sledge: Schlitten m
trampoline: Trampolin n
tricycle: Dreirad n
water pistol: Wasserpistole f
puzzle cube: Zauberwürfel m
marbles: Murmeln p
fidget spinner: Fidget Spinner m
play kitchen: Spielküche f
fishing reel: Angelrolle f
fishing lure: Angelköder m
carabiner: Karabiner m
rope: Seil n
life jacket: Rettungsweste f
snorkel: Schnorchel m
flippers: Schwimmflossen p
knee pads: Knieschoner p
horse saddle: Reitsattel m
bike saddle: Fahrradsattel m
bike pump: Fahrradpumpe f
cello: Cello n
banjo: Banjo n
mandolin: Mandoline f
accordion: Akkordeon n
clarinet: Klarinette f
tambourine: Tamburin n
xylophone: Xylofon n
guitar pedal: Effektpedal n
guitar picks: Plektren p
dj controller: DJ-Controller m
aquarium: Aquarium n
spirit level: Wasserwaage f
angle grinder: Winkelschleifer m
soldering iron: Lötkolben m
multimeter: Multimeter n
clamp: Schraubzwinge f
vice: Schraubstock m
socket set: Steckschlüsselsatz m
hex keys: Sechskantschlüssel p
drill bits: Bohrer p
utility knife: Cuttermesser n
paint roller: Farbroller m
screws: Schrauben p
bolts: Bolzen p
hinge: Scharnier n
duct tape: Gewebeband n
spray paint: Sprühfarbe f
axe: Axt f
spade: Spaten m
rake: Rechen m
lawn mower: Rasenmäher m
chainsaw: Kettensäge f
pressure washer: Hochdruckreiniger m
tyre: Reifen m
car wheel: Autorad n
steering wheel: Lenkrad n
headlight: Scheinwerfer m
car battery: Autobatterie f
motor oil: Motoröl n
spark plug: Zündkerze f
brake disc: Bremsscheibe f
car: Auto n
motorcycle: Motorrad n
child car seat: Kindersitz m
walking stick: Gehstock m
wheelchair: Rollstuhl m
envelopes: Briefumschläge p
hole punch: Locher m
paper clips: Büroklammern p
sticky tape: Klebeband n
glue: Klebstoff m
pencil sharpener: Anspitzer m
rubber stamp: Stempel m
ink: Tinte f
chalk: Kreide f
easel: Staffelei f
watercolour set: Aquarellkasten m
chalkboard: Kreidetafel f
buttons: Knöpfe p
zip: Reißverschluss m
embroidered patch: Aufnäher m
embroidery hoop: Stickrahmen m
gift card: Geschenkkarte f
tarot cards: Tarotkarten p
vitamins: Vitamine p
protein powder: Proteinpulver n
stethoscope: Stethoskop n
popcorn: Popcorn n
pretzels: Brezeln p
snack bar: Snackriegel m
dried fruit: Trockenobst n
marshmallows: Marshmallows p
chewing gum: Kaugummi m
lentils: Linsen p
beans: Bohnen p
oats: Haferflocken p
sugar: Zucker m
noodles: Nudeln p
canned food: Konserve f
yoghurt: Joghurt m
chocolate spread: Schokoaufstrich m
mustard: Senf m
mayonnaise: Mayonnaise f
sausages: Würstchen p
ham: Schinken m
steak: Steak n
fish: Fisch m
soup: Suppe f
burger: Burger m
sushi: Sushi n
salad: Salat m
bagel: Bagel m
oranges: Orangen p
melon: Melone f
mango: Mango f
kiwi fruit: Kiwi f
raspberries: Himbeeren p
plums: Pflaumen p
coconut: Kokosnuss f
carrots: Möhren p
potatoes: Kartoffeln p
onions: Zwiebeln p
garlic: Knoblauch m
peppers: Paprika p
mushrooms: Pilze p
pumpkin: Kürbis m
herbs: Kräuter p
`;
