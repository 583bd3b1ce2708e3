export const relatives = `
passport holder, passport cover: Reisepasshülle f
luggage tag: Kofferanhänger m
packing cube: Packwürfel m
travel pillow: Reisekissen n
camera bag: Kameratasche f
garment bag: Kleidersack m
laptop sleeve: Laptophülle f
money clip: Geldklammer f
lanyard: Schlüsselband n
glasses case: Brillenetui n
key holder: Schlüsseletui n
pocket knife: Taschenmesser n
lighter: Feuerzeug n
hip flask: Flachmann m
sleeping bag: Schlafsack m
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
football boots: Fußballschuhe p
cleats: Stollenschuhe p
shin guards: Schienbeinschoner p
jersey: Trikot n
charm: Charm m
tiara: Diadem n
nose ring: Nasenring m
toe ring: Zehenring m
ear cuff: Ohrklemme f
tie clip: Krawattennadel f
jewellery, jewelry: Schmuckstück n
poncho: Poncho m
cape: Cape n
kimono: Kimono m
gilet: Weste f
fleece: Fleecejacke f
shrug: Bolero m
overshirt: Hemdjacke f
kaftan: Kaftan m
dungarees, overalls: Latzhose f
romper: Playsuit m
sari: Sari m
nightdress, nightgown: Nachthemd n
tracksuit: Trainingsanzug m
sleep mask, eye mask: Schlafmaske f
hot water bottle: Wärmflasche f
briefs: Slip m
knickers, panties: Slip m
underwear: Unterwäsche f*
lingerie: Dessous p
tights: Strumpfhose f
stockings: Strümpfe p
sarong: Pareo m
cover up: Strandtunika f
earmuffs, ear muffs: Ohrenwärmer p
balaclava: Sturmhaube f
leg warmers: Stulpen p
beret: Baskenmütze f
visor: Visor m
shawl: Schultertuch n
braces, suspenders: Hosenträger p
pocket square: Einstecktuch n
watch strap, watch band: Uhrenarmband n
hair bow: Haarschleife f
hand fan: Fächer m
pacifier, dummy: Schnuller m
teether: Beißring m
baby bottle: Babyflasche f
baby hat: Babymütze f
baby carrier: Babytrage f
baby dress: Babykleid n
baby toy: Babyspielzeug n
stroller, pram, pushchair: Kinderwagen m
high chair: Hochstuhl m
crib, cot: Babybett n
toner: Gesichtswasser n
face oil: Gesichtsöl n
eye cream: Augencreme f
hair spray, hairspray: Haarspray n
beard oil: Bartöl n
body scrub: Körperpeeling n
body butter: Körperbutter f
bath salts: Badesalz n
toothbrush: Zahnbürste f
toothpaste: Zahnpasta f
comb: Kamm m
shaving brush: Rasierpinsel m
shaving cream: Rasiercreme f
aftershave: Aftershave n
hair straightener: Glätteisen n
curling iron: Lockenstab m
concealer: Concealer m
blush, blusher: Rouge n
bronzer: Bronzer m
highlighter: Highlighter m
eyeliner: Eyeliner m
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
placemat: Tischset n
table runner: Tischläufer m
cake stand: Tortenplatte f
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
stand mixer: Küchenmaschine f
mixer: Rührgerät n
air fryer: Heißluftfritteuse f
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
doormat: Fußmatte f
wall shelf: Wandregal n
dreamcatcher: Traumfänger m
map: Landkarte f
sign: Schild n
curtains: Vorhänge p
bedspread: Tagesdecke f
duvet, comforter: Bettdecke f
pillowcase: Kissenbezug m
bed sheet: Bettlaken n
bath mat: Badematte f
shower curtain: Duschvorhang m
bed: Bett n
bed frame: Bettgestell n
bench: Sitzbank f
ottoman, pouf, pouffe: Pouf m
footstool: Fußhocker m
cabinet: Schrank m
sideboard: Sideboard n
wardrobe: Kleiderschrank m
shelf: Regal n
tv stand: TV-Möbel n
coat rack: Garderobe f
bean bag: Sitzsack m
console table: Konsolentisch m
dressing table: Schminktisch m
lampshade, lamp shade: Lampenschirm m
wall light, wall lamp, sconce: Wandleuchte f
night light: Nachtlicht n
string lights, fairy lights: Lichterkette f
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
monitor: Monitor m
television, tv: Fernseher m
router: Router m
webcam: Webcam f
printer: Drucker m
projector: Beamer m
hard drive: Festplatte f
usb drive: USB-Stick m
e reader: E-Reader m
console: Konsole f
remote control: Fernbedienung f
computer: Computer m
drone: Drohne f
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
dog harness: Hundegeschirr n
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
sewing machine: Nähmaschine f
knitting needles: Stricknadeln p
crochet hook: Häkelnadel f
thread: Nähgarn n
fabric: Stoff m
beads: Bastelperlen p
ribbon: Schleifenband n
wedding dress: Brautkleid n
costume: Kostüm n
football shirt: Fußballtrikot n
wig: Perücke f
hair extensions: Extensions p
soap dispenser: Seifenspender m
soap dish: Seifenschale f
fridge magnet: Kühlschrankmagnet m
magnet: Magnet m
mouse pad, mouse mat: Mauspad n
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
`;
