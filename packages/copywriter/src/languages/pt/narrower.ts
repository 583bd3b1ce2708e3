export const narrower = `
apple juice: suco de maçã
orange juice: suco de laranja
grape juice: suco de uva
pineapple juice: suco de abacaxi
tomato juice: suco de tomate
fruit juice: suco de frutas
red wine: vinho tinto
white wine: vinho branco
green tea: chá verde
black tea: chá preto
coffee beans: café em grãos
ground coffee: café moído
strawberry jam: geleia de morango
apricot jam: geleia de damasco
tomato sauce: molho de tomate
hot sauce: molho de pimenta
chocolate cake: bolo de chocolate
birthday cake: bolo de aniversário
cheesecake: cheesecake
apple pie: torta de maçã
dark chocolate: chocolate amargo
white chocolate: chocolate branco
teacup: xícara de chá
coffee cup: xícara de café
french press: prensa francesa
coffee machine: máquina de café
espresso machine: máquina de café expresso
salt and pepper shakers: saleiros e pimenteiros
scented candle: vela aromática
wall clock: relógio de parede
liquid soap: sabonete líquido
cowboy boots: bota texana
snow boots: bota de neve
chelsea boots: bota Chelsea
boat shoes: dockside
engagement ring: anel de noivado
wedding ring: anel de casamento
signet ring: anel de sinete
turtleneck: suéter de gola alta
trench coat: trench coat
sundress: vestido de verão
summer dress: vestido de verão
maxi dress: vestido longo
floral dress: vestido floral
cowboy hat: chapéu de caubói
football: bola de futebol
soccer ball: bola de futebol
basketball: bola de basquete
volleyball: bola de vôlei
rugby ball: bola de rúgbi
chess set: jogo de xadrez
dog collar: coleira para cachorro
cat collar: coleira para gato
dog bed: caminha para cachorro
cat bed: caminha para gato
dog toy: brinquedo para cachorro
cat toy: brinquedo para gato
whisky: uísque
whiskey: uísque
gin: gim
rum: rum
vodka: vodca | f
liqueur: licor
tennis ball: bola de tênis
baseball: bola de beisebol
sports shoes: tênis esportivo
athletic shoes: tênis esportivo
gym bag: bolsa de academia
sports bag: bolsa esportiva
beach bag: bolsa de praia
bomber: jaqueta bomber
puffer: jaqueta puffer
windbreaker: jaqueta corta-vento
tunic: túnica
chinos: calça chino
midi dress: vestido midi
mini dress: vestido curto
locket: relicário
moka pot: cafeteira italiana
cushion cover: capa de almofada
office chair: cadeira de escritório
bar stool: banqueta alta
bedside table: mesa de cabeceira
nightstand: mesa de cabeceira
table lamp: luminária de mesa
desk lamp: luminária de mesa
fountain pen: caneta-tinteiro
sketchbook: caderno de desenho
cookbook: livro de receitas
novel: romance
birthday card: cartão de aniversário
dog bowl: comedouro para cachorro
cat bowl: comedouro para gato
hanging basket: planta pendente
hanging plant: planta pendente
electric guitar: guitarra | f
`;
