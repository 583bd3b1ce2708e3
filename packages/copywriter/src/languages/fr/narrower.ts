export const narrower = `
apple juice: jus de pomme
orange juice: jus d'orange
grape juice: jus de raisin
pineapple juice: jus d'ananas
tomato juice: jus de tomate
fruit juice: jus de fruits
red wine: vin rouge
white wine: vin blanc
green tea: thé vert
black tea: thé noir
coffee beans: café en grains
ground coffee: café moulu
strawberry jam: confiture de fraises
apricot jam: confiture d'abricots
tomato sauce: sauce tomate
hot sauce: sauce piquante
chocolate cake: gâteau au chocolat
birthday cake: gâteau d'anniversaire
cheesecake: cheesecake
apple pie: tarte aux pommes
dark chocolate: chocolat noir
white chocolate: chocolat blanc
teacup: tasse à thé
coffee cup: tasse à café
french press: cafetière à piston
coffee machine: machine à café
espresso machine: machine à expresso
salt and pepper shakers: salières et poivrières | fp
scented candle: bougie parfumée
wall clock: horloge murale
liquid soap: savon liquide
cowboy boots: bottes de cow-boy
snow boots: bottes de neige
chelsea boots: bottines Chelsea
boat shoes: mocassins bateau
engagement ring: bague de fiançailles
wedding ring: alliance
signet ring: chevalière
turtleneck: pull à col roulé
trench coat: trench
sundress: robe d'été
summer dress: robe d'été
maxi dress: robe longue
floral dress: robe à fleurs
cowboy hat: chapeau de cow-boy
baseball cap: casquette de baseball
football: ballon de football
soccer ball: ballon de football
basketball: ballon de basket
volleyball: ballon de volley
rugby ball: ballon de rugby
chess set: jeu d'échecs
electric guitar: guitare électrique
acoustic guitar: guitare acoustique
dog collar: collier pour chien
cat collar: collier pour chat
dog bed: panier pour chien
cat bed: panier pour chat
dog toy: jouet pour chien
cat toy: jouet pour chat
whisky: whisky
whiskey: whiskey
gin: gin
rum: rhum
vodka: vodka | f
liqueur: liqueur | f
sports shoes: chaussures de sport
athletic shoes: chaussures de sport
gym bag: sac de sport
sports bag: sac de sport
beach bag: sac de plage
puffer: doudoune
windbreaker: veste coupe-vent
tunic: tunique
chinos: chino
midi dress: robe midi
mini dress: robe courte
locket: médaillon
moka pot: cafetière italienne
saucepan: casserole
duvet cover: housse de couette
office chair: chaise de bureau
bar stool: tabouret de bar
bedside table: table de chevet
nightstand: table de chevet
table lamp: lampe à poser
desk lamp: lampe de bureau
fountain pen: stylo-plume
sketchbook: carnet de croquis
cookbook: livre de cuisine
novel: roman
birthday card: carte d'anniversaire
dog bowl: gamelle pour chien
cat bowl: gamelle pour chat
hanging basket: plante suspendue
hanging plant: plante suspendue
tennis ball: balle de tennis | f
baseball: balle de baseball | f
`;
