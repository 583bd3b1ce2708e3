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
coffee mug: taza de café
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
`;
