export const narrower = `
apple juice: zumo de manzana
orange juice: zumo de naranja
grape juice: zumo de uva
pineapple juice: zumo de piña
tomato juice: zumo de tomate
fruit juice: zumo de frutas
red wine: vino tinto
white wine: vino blanco
green tea: té verde
black tea: té negro
coffee beans: café en grano
ground coffee: café molido
strawberry jam: mermelada de fresa
apricot jam: mermelada de albaricoque
tomato sauce: salsa de tomate
hot sauce: salsa picante
chocolate cake: tarta de chocolate
birthday cake: tarta de cumpleaños
cheesecake: tarta de queso
apple pie: tarta de manzana
dark chocolate: chocolate negro
white chocolate: chocolate blanco
teacup: taza de té
coffee cup: taza de café
french press: cafetera de émbolo
espresso machine: cafetera exprés
salt and pepper shakers: saleros y pimenteros
scented candle: vela aromática
wall clock: reloj de pared
liquid soap: jabón líquido
cowboy boots: botas camperas
snow boots: botas de nieve
chelsea boots: botines Chelsea
boat shoes: náuticos
engagement ring: anillo de compromiso
wedding ring: anillo de boda
signet ring: anillo de sello
turtleneck: jersey de cuello alto
trench coat: trench
sundress: vestido de verano
summer dress: vestido de verano
maxi dress: vestido largo
floral dress: vestido de flores
cowboy hat: sombrero vaquero
baseball cap: gorra de béisbol
football: balón de fútbol
soccer ball: balón de fútbol
basketball: balón de baloncesto
volleyball: balón de voleibol
rugby ball: balón de rugby
chess set: juego de ajedrez
electric guitar: guitarra eléctrica
acoustic guitar: guitarra acústica
dog collar: collar para perro
cat collar: collar para gato
dog bed: cama para perro
cat bed: cama para gato
dog toy: juguete para perro
cat toy: juguete para gato
whisky: whisky
whiskey: whisky
gin: ginebra | f
rum: ron
vodka: vodka
liqueur: licor
sports shoes: zapatillas deportivas
athletic shoes: zapatillas deportivas
hiking shoes: zapatillas de montaña
gym bag: bolsa de deporte
sports bag: bolsa de deporte
beach bag: bolso de playa
bomber: cazadora bomber
puffer: chaqueta acolchada
windbreaker: chaqueta cortavientos
tunic: túnica
chinos: pantalón chino
midi dress: vestido midi
mini dress: vestido corto
locket: guardapelo
moka pot: cafetera italiana
saucepan: cacerola
office chair: silla de oficina
bar stool: taburete alto
bedside table: mesilla de noche
nightstand: mesilla de noche
table lamp: lámpara de mesa
desk lamp: lámpara de escritorio
sketchbook: cuaderno de dibujo
cookbook: libro de cocina
birthday card: tarjeta de cumpleaños
dog bowl: comedero para perro
cat bowl: comedero para gato
hanging basket: planta colgante
hanging plant: planta colgante
tennis ball: pelota de tenis | f
baseball: pelota de béisbol | f
`;
