// What the words of a name are, in English, French and Spanish. The lists are model-written, and only tip a guess.
import { foldText, remembered } from './names';

const plain = remembered((word) => foldText(word).replace(/\./g, ''));

function listed(...lines: string[]): (word: string) => boolean {
  const words = new Set(lines.join(' ').split(' '));
  return (word) => words.has(plain(word));
}

export const isSpanishTitle = listed('sr sra srta sres dra dona dna lic ing senor senora senorita');
const isOtherTitle = listed(
  'mr mrs ms miss mx dr doctor prof professor rev revd reverend sir dame lord lady hon capt captain col sgt judge',
  'rabbi imam pastor father fr aunt auntie uncle grandma grandpa',
  'mme mlle monsieur madame mademoiselle docteur pr professeur maitre tante oncle tio tia abuelo abuela',
);
export const isTitle = (word: string): boolean => word === 'M.' || isOtherTitle(word) || isSpanishTitle(word);

export const isSuffix = listed(
  'jr sr jnr snr ii iii iv phd md dds cpa esq obe mbe kc qc fils pere hijo padre',
);

/** Not folded, since the Vietnamese "Văn" and "Lê" are names. */
export const isParticle = (word: string): boolean =>
  /^(de|del|della|des|di|du|da|das|dos|la|las|le|los|van|von|der|den|ter|ten|zu|bin|bint|ibn|al|el|st\.?|san)$/i.test(
    word,
  );

export const isInitial = (word: string): boolean => /^(\p{Lu}\.?|(\p{Lu}\.-?)+)$/u.test(word);

const isListedGivenName = listed(
  'aaron abigail adam aisha alan albert alex alexander alexandra alice alison amanda amber amelia amy andrea andrew',
  'andy angela ann anna anne anthony ashley ava barbara ben benjamin beth betty bill bob brenda brian bruce carl',
  'carol caroline catherine charles charlie charlotte chloe chris christine christopher claire clara dan daniel dave',
  'david deborah dennis diana diane donald donna dorothy ed edward eleanor elizabeth ella ellen emily emma eric erin',
  'ethan eva eve fatima fiona frank fred gary george grace greg hannah harry heather helen henry holly ian ida isaac',
  'isabella ivan jack jacob jake james jane janet jason jeff jennifer jenny jessica jill jim jo joan joe john',
  'jonathan joseph josh joshua joy joyce judith julia julie justin karen kate katherine katie keith kelly ken kevin',
  'kim kyle laura lauren lena leo liam lily linda lisa liz lucy luke lynn mae margaret mark martha mary matt matthew',
  'max may megan mei melissa mia michael michelle mike mohammed molly muhammad nancy natalie nathan nicholas nick',
  'nicole nina noah nora olga oliver olivia omar oscar pamela patricia patrick paul peter philip priya rachel raj',
  'rebecca richard rob robert roger ronald rose ruth ryan sally sam samantha samuel sandra sarah sean sharon simon',
  'sophia stephanie stephen steve steven sue susan thomas tim timothy tina tom tony victoria will william zoe',
  'adele agnes alain alexandre amelie andre antoine arnaud arthur aurelie baptiste benoit bernard brigitte bruno',
  'camille cecile celine chantal christian christophe claude clement denis didier dominique elise elodie emilie',
  'emmanuel etienne fabien florence francois francoise frederic gabriel genevieve gerard gilles guillaume guy helene',
  'henri hugo ines isabelle jacqueline jacques jean jeanne jerome jules julien juliette laure laurent lea louis',
  'louise luc lucas lucie madeleine manon marc marcel margaux marguerite marie marine marion martin martine mathieu',
  'mathilde maxime michel monique nathalie nicolas odile olivier pascal pauline philippe pierre raphael remi rene',
  'romain sandrine sebastien sophie stephane sylvie theo therese thierry valerie veronique vincent xavier yann yves',
  'adrian adriana agustin alba alberto alejandra alejandro alfonso alfredo alicia alvaro amparo ana andres angel',
  'angeles antonia antonio arturo asuncion beatriz belen blanca camila carla carlos carmen carolina catalina cecilia',
  'cesar claudia concepcion consuelo cristina daniela diego dios dolores eduardo elena emilio enrique ernesto esteban',
  'esther eugenia federico felipe fernanda fernando francisca francisco gabriela gerardo gloria gonzalo guadalupe',
  'guillermo gustavo hector ignacio iker irene isabel jaime javier jesus jimena joaquin jorge jose josefa juan juana',
  'julian julio leticia lorena lourdes lucia luis luisa luz manuel manuela mar marcos margarita maria mariana marina',
  'mario marta martina mateo mercedes miguel monica natalia nieves nuria pablo paloma paola paula pedro pilar rafael',
  'ramon raquel raul ricardo roberto rocio rodrigo rosa rosario ruben salvador santiago sara sergio silvia sofia',
  'soledad sonia susana teresa tomas valentina valeria veronica vicente victor yolanda',
);
const isAlsoFamilyName = listed(
  'adam albert alexander andre bernard charles david denis frank george gerard henry james joseph joyce kelly kim',
  'laurent martin mathieu may michel nicolas olivier paul richard robert roger rose ryan simon thomas vincent',
);

/** A first name, as is one that starts with one: "Jean-Luc". */
export const isGivenName = (word: string): boolean => isListedGivenName(word.split('-')[0]);
/** A first name that is seldom a family name too. */
export const isOnlyGivenName = (word: string): boolean => isGivenName(word) && !isAlsoFamilyName(word);

const isListedSpanishSurname = listed(
  'acosta aguilar aguirre alonso arias blanco bravo caballero cabrera calvo campos cano carmona carrasco castillo',
  'castro contreras cortes crespo cruz delgado diaz diez duran espinosa espinoza ferrer flores fuentes gallardo',
  'gallego garcia garrido gasset gil guerrero guzman herrera herrero hidalgo iglesias leon lozano luna marin medina',
  'mendoza molina montero mora morales moreno moya munoz navarro nieto ortega ortiz pardo parra pascual pena prieto',
  'ramos reyes rios rivas rivera rojas romero rubio ruiz salazar santana santos sanz serrano silva soler soto torres',
  'vargas vega vidal',
);
export const isSpanishSurname = (word: string): boolean =>
  isListedSpanishSurname(word) || /^.{3,}ez$/.test(plain(word));

/** The Chinese family names of two characters that are still common. */
export const isDoubleSurname = listed(
  '欧阳 司马 上官 诸葛 东方 皇甫 尉迟 公孙 慕容 令狐 司徒 夏侯 宇文 长孙 端木 南宫',
);
