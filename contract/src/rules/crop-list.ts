import type { Language } from '../schemas/primitives';

export interface Crop {
  id: string;
  names: Record<Language, string>;
  /** Regional names in any language. */
  synonyms: string[];
}

function defineCrop(id: string, en: string, es: string, pt: string, synonyms = ''): Crop {
  return { id, names: { en, es, pt }, synonyms: synonyms.split('|').filter(Boolean) };
}

/** The names are model-written; no native speaker has checked them. */
// prettier-ignore
export const crops: readonly Crop[] = [
  defineCrop('maize', 'Maize', 'Maíz', 'Milho', 'corn|sweet corn|mealies|choclo|elote|jojoto|milho-verde|mahindi'),
  defineCrop('bean', 'Bean', 'Frijol', 'Feijão', 'beans|common bean|frijoles|fréjol|frejol|poroto|caraota|habichuela|judía|alubia|feijoeiro|maharagwe'),
  defineCrop('rice', 'Rice', 'Arroz', 'Arroz', 'paddy|mpunga'),
  defineCrop('wheat', 'Wheat', 'Trigo', 'Trigo', 'ngano'),
  defineCrop('barley', 'Barley', 'Cebada', 'Cevada', 'shayiri'),
  defineCrop('sorghum', 'Sorghum', 'Sorgo', 'Sorgo', 'guinea corn|maicillo|mapira|massambala|mtama'),
  defineCrop('millet', 'Millet', 'Mijo', 'Milheto', 'pearl millet|finger millet|mijo perla|mexoeira|massango|mahangu|wimbi'),
  defineCrop('quinoa', 'Quinoa', 'Quinua', 'Quinoa', 'quínoa|kinwa'),
  defineCrop('teff', 'Teff', 'Tef', 'Tefe'),
  defineCrop('potato', 'Potato', 'Papa', 'Batata', 'potatoes|Irish potato|patata|batata-inglesa|batata-reno|batata-rena|batatinha'),
  defineCrop('sweet_potato', 'Sweet potato', 'Camote', 'Batata-doce', 'sweetpotato|boniato|batata|papa dulce|viazi vitamu'),
  defineCrop('cassava', 'Cassava', 'Yuca', 'Mandioca', 'manioc|aipim|macaxeira|guacamote|muhogo'),
  defineCrop('yam', 'Yam', 'Ñame', 'Inhame', 'yams|cará'),
  defineCrop('cocoyam', 'Cocoyam', 'Malanga', 'Taro', 'dasheen|tannia|yautía|ocumo|quequisque|tiquisque|taioba|matabala'),
  defineCrop('banana', 'Banana', 'Banano', 'Banana', 'guineo|cambur|plátano|bananeira|ndizi'),
  defineCrop('plantain', 'Plantain', 'Plátano', 'Banana-da-terra', 'cooking banana|plátano macho|plátano verde|banana-pão|banana-comprida'),
  defineCrop('coffee', 'Coffee', 'Café', 'Café', 'cafeto|cafeeiro|arabica|robusta|conilon|kahawa'),
  defineCrop('cocoa', 'Cocoa', 'Cacao', 'Cacau', 'cacaotero|cacaueiro'),
  defineCrop('tea', 'Tea', 'Té', 'Chá', 'chai'),
  defineCrop('sugarcane', 'Sugarcane', 'Caña de azúcar', 'Cana-de-açúcar', 'sugar cane|caña|caña panelera|miwa'),
  defineCrop('cotton', 'Cotton', 'Algodón', 'Algodão', 'algodonero|algodoeiro|pamba'),
  defineCrop('soybean', 'Soybean', 'Soya', 'Soja', 'soy|soybeans|soya bean'),
  defineCrop('groundnut', 'Groundnut', 'Maní', 'Amendoim', 'peanut|peanuts|groundnuts|cacahuate|cacahuete|ginguba|jinguba|mancarra|karanga'),
  defineCrop('cowpea', 'Cowpea', 'Caupí', 'Feijão-caupi', 'black-eyed pea|niébé|frijol caupí|feijão-de-corda|feijão-fradinho|feijão-nhemba|feijão-macunde|kunde'),
  defineCrop('pigeon_pea', 'Pigeon pea', 'Guandul', 'Feijão-guandu', 'pigeonpea|gandul|guandú|quinchoncho|frijol de palo|andu|feijão-bóer|mbaazi'),
  defineCrop('pea', 'Pea', 'Arveja', 'Ervilha', 'peas|guisante|chícharo|alverja'),
  defineCrop('faba_bean', 'Faba bean', 'Haba', 'Fava', 'broad bean|fava bean|habas'),
  defineCrop('sesame', 'Sesame', 'Ajonjolí', 'Gergelim', 'sésamo|simsim|benniseed|ufuta'),
  defineCrop('sunflower', 'Sunflower', 'Girasol', 'Girassol', 'maravilla|alizeti'),
  defineCrop('tomato', 'Tomato', 'Tomate', 'Tomate', 'tomatoes|jitomate|tomateiro|nyanya'),
  defineCrop('bell_pepper', 'Pepper', 'Pimiento', 'Pimentão', 'bell pepper|sweet pepper|capsicum|pimentón|morrón|chile dulce|chiltoma|locote|pimento'),
  defineCrop('chili', 'Chili', 'Chile', 'Pimenta', 'chilli|hot pepper|ají|rocoto|malagueta|piri-piri|gindungo|pilipili'),
  defineCrop('onion', 'Onion', 'Cebolla', 'Cebola', 'onions|kitunguu'),
  defineCrop('cabbage', 'Cabbage', 'Repollo', 'Repolho', 'col|kabichi'),
  defineCrop('squash', 'Squash', 'Calabaza', 'Abóbora', 'pumpkin|zapallo|auyama|ahuyama|ayote|jerimum|moranga'),
  defineCrop('okra', 'Okra', 'Okra', 'Quiabo', 'okro|ocra|quimbombó|molondrón|bamia'),
  defineCrop('avocado', 'Avocado', 'Aguacate', 'Abacate', 'palta|palto|abacateiro|parachichi'),
  defineCrop('mango', 'Mango', 'Mango', 'Manga', 'mangoes|mangueira|embe'),
  defineCrop('orange', 'Orange', 'Naranja', 'Laranja', 'oranges|naranjo|laranjeira|chungwa'),
  defineCrop('pineapple', 'Pineapple', 'Piña', 'Abacaxi', 'ananá|ananás|nanasi'),
  defineCrop('papaya', 'Papaya', 'Papaya', 'Mamão', 'pawpaw|lechosa|fruta bomba|papaia|mamoeiro'),
  defineCrop('passion_fruit', 'Passion fruit', 'Maracuyá', 'Maracujá', 'passionfruit|parchita|parcha|chinola|maracujazeiro'),
  defineCrop('cashew', 'Cashew', 'Marañón', 'Caju', 'anacardo|merey|cajuil|cajueiro|korosho'),
  defineCrop('oil_palm', 'Oil palm', 'Palma aceitera', 'Dendê', 'palma africana|palma de aceite|dendezeiro|palma-de-óleo'),
  defineCrop('apple', 'Apple', 'Manzana', 'Maçã', 'manzano|macieira'),
  defineCrop('grape', 'Grape', 'Uva', 'Uva', 'grapevine|vid|videira'),
  defineCrop('coconut', 'Coconut', 'Coco', 'Coco', 'cocotero|coqueiro'),
];
