export const narrower = `
apple juice: Apfelsaft
orange juice: Orangensaft
grape juice: Traubensaft
pineapple juice: Ananassaft
tomato juice: Tomatensaft
fruit juice: Fruchtsaft
red wine: Rotwein
white wine: Weißwein
green tea: Grüntee
black tea: Schwarztee
coffee beans: Bohnenkaffee
strawberry jam: Erdbeermarmelade
apricot jam: Aprikosenmarmelade
tomato sauce: Tomatensoße
hot sauce: Chilisoße
chocolate cake: Schokoladenkuchen
birthday cake: Geburtstagskuchen
cheesecake: Käsekuchen
apple pie: Apfeltarte
dark chocolate: Zartbitterschokolade
coffee mug: Kaffeebecher
teacup: Teetasse
coffee cup: Kaffeetasse
salt and pepper shakers: Salz- und Pfefferstreuer
scented candle: Duftkerze
wall clock: Wanduhr
liquid soap: Flüssigseife
cowboy boots: Cowboystiefel
snow boots: Schneestiefel
chelsea boots: Chelsea-Boots
boat shoes: Bootsschuhe
engagement ring: Verlobungsring
wedding ring: Ehering
signet ring: Siegelring
turtleneck: Rollkragenpullover
trench coat: Trenchcoat
sundress: Sommerkleid
summer dress: Sommerkleid
maxi dress: Maxikleid
floral dress: Blumenkleid
cowboy hat: Cowboyhut
baseball cap: Baseballcap
football: Fußball
soccer ball: Fußball
basketball: Basketball
volleyball: Volleyball
rugby ball: Rugbyball
chess set: Schachspiel
electric guitar: E-Gitarre
acoustic guitar: Akustikgitarre
dog collar: Hundehalsband
cat collar: Katzenhalsband
dog bed: Hundebett
cat bed: Katzenbett
dog toy: Hundespielzeug
cat toy: Katzenspielzeug
whisky: Whisky | m
whiskey: Whiskey | m
gin: Gin | m
rum: Rum | m
vodka: Wodka | m
liqueur: Likör | m
tennis ball: Tennisball
baseball: Baseball
sports shoes: Sportschuhe
athletic shoes: Sportschuhe
gym bag: Sporttasche
sports bag: Sporttasche
beach bag: Strandshopper
parka: Parka
bomber: Bomberjacke
puffer: Steppjacke
windbreaker: Windjacke
tunic: Tunika
chinos: Chino
midi dress: Midikleid
mini dress: Minikleid
moka pot: Espressokocher
saucepan: Stieltopf
office chair: Bürostuhl
bar stool: Barhocker
bedside table: Nachttisch
nightstand: Nachttisch
table lamp: Tischlampe
desk lamp: Schreibtischlampe
fountain pen: Füller
sketchbook: Skizzenbuch
cookbook: Kochbuch
birthday card: Geburtstagskarte
dog bowl: Hundenapf
cat bowl: Katzennapf
hanging basket: Hängepflanze
hanging plant: Hängepflanze
`;
