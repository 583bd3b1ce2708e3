export const narrower = `
apple juice: succo di mela
orange juice: succo d'arancia
grape juice: succo d'uva
pineapple juice: succo d'ananas
tomato juice: succo di pomodoro
fruit juice: succo di frutta
red wine: vino rosso
white wine: vino bianco
green tea: tè verde
black tea: tè nero
coffee beans: caffè in grani
ground coffee: caffè macinato
strawberry jam: confettura di fragole
apricot jam: confettura di albicocche
tomato sauce: salsa di pomodoro
hot sauce: salsa piccante
chocolate cake: torta al cioccolato
birthday cake: torta di compleanno
cheesecake: cheesecake
apple pie: crostata di mele
dark chocolate: cioccolato fondente
white chocolate: cioccolato bianco
teacup: tazza da tè
coffee cup: tazzina da caffè
french press: caffettiera a stantuffo
coffee machine: macchina da caffè
espresso machine: macchina per espresso
salt and pepper shakers: spargisale e spargipepe
scented candle: candela profumata
wall clock: orologio da parete
liquid soap: sapone liquido
cowboy boots: stivali texani
snow boots: stivali da neve
chelsea boots: stivaletti Chelsea
boat shoes: mocassini da barca
engagement ring: anello di fidanzamento
wedding ring: anello nuziale
signet ring: anello con sigillo
turtleneck: maglione a collo alto
trench coat: trench
sundress: vestito estivo
summer dress: vestito estivo
maxi dress: vestito lungo
floral dress: vestito a fiori
cowboy hat: cappello da cowboy
baseball cap: cappellino da baseball
football: pallone da calcio
soccer ball: pallone da calcio
basketball: pallone da basket
volleyball: pallone da pallavolo
rugby ball: pallone da rugby
chess set: gioco degli scacchi
electric guitar: chitarra elettrica
acoustic guitar: chitarra acustica
dog collar: collare per cani
cat collar: collare per gatti
dog bed: cuccia per cani
cat bed: cuccia per gatti
dog toy: gioco per cani
cat toy: gioco per gatti
whisky: whisky
whiskey: whiskey
gin: gin
rum: rum
vodka: vodka | f
liqueur: liquore
sports shoes: scarpe sportive
athletic shoes: scarpe sportive
gym bag: borsone da palestra
sports bag: borsone sportivo
beach bag: borsa da mare
parka: parka
bomber: giacca bomber
puffer: giacca imbottita
windbreaker: giacca a vento
tunic: tunica
chinos: pantaloni chino
midi dress: vestito midi
mini dress: vestito corto
locket: medaglione
moka pot: moka
saucepan: casseruola
cushion cover: copricuscino
duvet cover: copripiumino
office chair: sedia da ufficio
bar stool: sgabello da bar
bedside table: comodino
nightstand: comodino
table lamp: lampada da tavolo
desk lamp: lampada da scrivania
fountain pen: penna stilografica
sketchbook: taccuino da disegno
cookbook: libro di cucina
novel: romanzo
birthday card: biglietto di compleanno
lemonade: limonata
dog bowl: ciotola per cani
cat bowl: ciotola per gatti
hanging basket: pianta da appendere
hanging plant: pianta da appendere
tennis ball: pallina da tennis | f
baseball: palla da baseball | f
`;
