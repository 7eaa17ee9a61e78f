/**
 * The sample's made-up guests, a household a line: its last name, then its members. A mark after a
 * name stands for a reply or a meal: ? pending, ! absent, and /meal.
 */
export const FAMILIES = [
  'Ruiz: Carmen, Javier, Luis, Marta/vegetarian, Pablo/kids, Inés/kids',
  'Chen: Wei, Mei, Jun, Lian/vegan, Bao/kids',
  'Okafor: Chidi, Amara, Ngozi, Emeka/kids',
  'Lefèvre: Henri, Odile/glutenFree, Zoé, Théo/kids, Maëlle?',
  'Baker: Tom, Ruth, Oliver?, Daisy/kids',
  'Haddad: Samir/halal, Leila/halal, Omar/halal, Nour/halal',
  'Cohen: David/kosher, Miriam/kosher, Noa/kosher',
  'Patel: Ravi/vegetarian, Priya/vegetarian, Anika/vegetarian, Dev/kids',
  'Novak: Petra, Milan, Jana!',
  'Larsen: Ida, Erik',
  'Rossi: Giulia, Marco, Sofia, Nico/kids, Franca, Aldo',
  'Mensah: Kofi?, Abena?, Yaw?',
  'O’Brien: Grace, Sam, Niamh, Finn/kids',
  'Tanaka: Hana, Ken',
  'Silva: Rita, Tiago, Beatriz/glutenFree',
  'Müller: Greta, Jonas, Lena/vegan, Felix/kids',
  'Petrov: Elena, Ivan',
  'García: Lucía, Mateo, Alba, Hugo/kids, Rosa',
  'Dubois: Claire?, Marc?',
  'Kowalski: Ewa, Piotr, Ola/kids',
  'Nguyen: Linh, Minh, An, Thu!',
  'Walsh: Nora, Peter',
  'Costa: Vera, Bruno, Lia/vegetarian',
  'Berg: Astrid, Nils',
  'Moreau: Sylvie, Jean-Luc, Camille, Léo/kids',
];

export const CIRCLES = {
  couple: 'Ana Ruiz, Noah Baker, Iris Lambert, Diego Santos/vegetarian, Freya Holm, Idris Bello',
  university:
    'Maya Singh/vegan, Lucas Meyer, Chloé Girard, Ben Carter, Yuki Mori, Tariq Aziz/halal, Elsa Lind?, Joel Park',
  colleagues:
    'Helen Ward, Victor Ionescu, Dana Levy, Arjun Rao/vegetarian, Paula Vidal?, Simon Frey, Tessa Boyd!',
  neighbours: 'Edith Marsh, Walter Marsh, Pilar Soto, George Pike/glutenFree',
} as const;

export const ON_THEIR_OWN =
  'Agnes Hart, Rafael Pinto, Olga Weiss?, Malik Diallo, June Abbott/vegan, Leon Faber';

export const FEUDS = [
  ['Javier Ruiz', 'Aldo Rossi'],
  ['Tom Baker', 'Peter Walsh'],
  ['Elena Petrov', 'Rafael Pinto'],
  ['Helen Ward', 'Leon Faber'],
];
