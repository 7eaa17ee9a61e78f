/**
 * The sample's made-up guests by circle. A line is a household (its last name, then its members) or
 * one guest. A mark after a name stands for a reply or a meal: ? pending, ! absent, and /meal.
 * A star marks a child who is old enough for the children's table.
 */
export const GUESTS = {
  headTable: [
    'Ana Ruiz',
    'Noah Baker',
    'Iris Lambert',
    'Diego Santos/vegetarian',
    'Freya Holm',
    'Idris Bello',
  ],
  anasFamily: [
    'Ruiz: Carmen, Javier, Luis, Marta/vegetarian, Pablo*/kids, Inés*/kids',
    'Ortega: Pilar, Manuel',
    'García: Lucía, Mateo, Alba, Hugo*/kids, Rosa',
    'Rossi: Giulia, Marco, Sofia, Nico*/kids, Franca, Aldo',
    'Silva: Rita, Tiago, Beatriz/glutenFree',
    'Costa: Vera, Bruno, Lia/vegetarian',
  ],
  noahsFamily: [
    'Baker: Tom, Ruth, Oliver?, Daisy*/kids',
    'Larsen: Ida, Erik',
    'O’Brien: Grace, Sam, Niamh, Finn*/kids',
    'Walsh: Nora, Peter',
    'Berg: Astrid, Nils',
    'Müller: Greta, Jonas, Lena/vegan, Felix/kids',
  ],
  university: [
    'Tanaka: Hana, Ken',
    'Petrov: Elena, Ivan',
    'Nguyen: Linh, Minh, An, Thu!',
    'Maya Singh/vegan',
    'Lucas Meyer',
    'Chloé Girard',
    'Ben Carter',
    'Yuki Mori',
    'Tariq Aziz/halal',
    'Elsa Lind?',
    'Rafael Pinto',
    'Olga Weiss?',
  ],
  colleagues: [
    'Chen: Wei, Mei, Jun, Lian/vegan, Bao/kids',
    'Patel: Ravi/vegetarian, Priya/vegetarian, Anika/vegetarian, Dev*/kids',
    'Helen Ward',
    'Victor Ionescu',
    'Dana Levy',
    'Arjun Rao/vegetarian',
    'Paula Vidal?',
    'Simon Frey',
    'Leon Faber',
    'Tessa Boyd!',
  ],
  neighbours: [
    'Marsh: Edith, Walter',
    'Okafor: Chidi, Amara, Ngozi, Emeka*/kids',
    'Haddad: Samir/halal, Leila/halal, Omar/halal, Nour/halal',
    'Cohen: David/kosher, Miriam/kosher, Noa/kosher',
    'George Pike/glutenFree',
    'Agnes Hart',
    'Claire Dubois?',
  ],
  choir: [
    'Lefèvre: Henri, Odile/glutenFree, Zoé, Théo*/kids, Maëlle?',
    'Moreau: Sylvie, Jean-Luc, Camille, Léo*/kids',
    'Novak: Petra, Milan, Jana!',
    'June Abbott/vegan',
  ],
  climbing: ['Mensah: Kofi?, Abena?, Yaw?', 'Kowalski: Ewa, Piotr, Ola/kids', 'Malik Diallo', 'Joel Park'],
} as const;

/** Circles whose people are in another one too. */
export const OVERLAPS = {
  grandparents: ['Pilar Ortega', 'Manuel Ortega', 'Ida Larsen', 'Erik Larsen'],
  photographers: ['Alba García', 'Yuki Mori', 'Ben Carter', 'Simon Frey', 'Malik Diallo'],
} as const;

export const HOSTS = ['Ana Ruiz', 'Noah Baker'];

export const FEUDS = [
  ['Javier Ruiz', 'Aldo Rossi'],
  ['Tom Baker', 'Peter Walsh'],
  ['Elena Petrov', 'Rafael Pinto'],
  ['Helen Ward', 'Leon Faber'],
];

export const PAIR_WISHES = [
  ['Iris Lambert', 'beside', 'Ana Ruiz'],
  ['Idris Bello', 'beside', 'Noah Baker'],
  ['Maya Singh', 'beside', 'Lucas Meyer'],
  ['Agnes Hart', 'sameTable', 'Edith Marsh'],
  ['Pablo Ruiz', 'notBeside', 'Hugo García'],
] as const;

/** Who (a guest, or a circle's key) wishes to be near or far from what (a room element's kind, or the head table). */
export const PLACE_WISHES = [
  ['Carmen Ruiz', 'near', 'headTable'],
  ['Ruth Baker', 'near', 'headTable'],
  ['Ida Larsen', 'near', 'entrance'],
  ['grandparents', 'far', 'stage'],
  ['choir', 'near', 'stage'],
] as const;

export const ALLERGIES = {
  'Daisy Baker': 'peanuts',
  'Marco Rossi': 'shellfish',
  'Dana Levy': 'sesame',
} as const;
