import type { TestLanguage } from '../../src/domain/languages';

/**
 * These change the synthesiser's input only; learners see the text in content/.
 * Keys are whole words in lower case, and the longest key that matches applies.
 */
export const WORD_RESPELLINGS: Record<TestLanguage, Record<string, string>> = {
  en: {
    // Canadian spellings and compounds that the US dictionaries lack.
    '400-series': 'four hundred series',
    carpool: 'car pool',
    centre: 'center',
    "centre's": "center's",
    colour: 'color',
    defog: 'dee fog',
    defogger: 'dee fog er',
    drivetest: 'Drive Test',
    'e-brake': 'ee brake',
    'four-oh-one': 'four oh one',
    hov: 'H oh vee',
    kilometres: 'kilometers',
    licence: 'license',
    manoeuvre: 'maneuver',
    practise: 'practice',
    qew: 'cue ee double you',
    're-enter': 'ree enter',
    rebook: 'ree book',
    // Words for which a synthesiser selects the wrong pronunciation.
    'close your': 'cloze your',
    "there's": 'theirs',
    'too close': 'too cloass',
    'use that': 'yooz that',
  },
  fr: {
    // "Right" and "straight" differ only by a final "t", which Pico barely releases in "droite"
    // and could add to "droit" as a liaison.
    droit: 'droi',
    droite: '<phoneme ph="dRwat@"/>',
    // Words for which Pico selects the wrong phonemes.
    autobus: 'autobusse',
    'cent un': 'san un',
    elizabeth: 'Élizabète',
    'essuie-glaces': 'essui-glaces',
    manœuvre: 'manoeuvre',
    manœuvres: 'manoeuvres',
    multioccupants: 'multi-occupants',
    œil: 'euil',
    "plus d'espace": "plusse d'espace",
    'quatre-vingt-dix': 'quatre-vingt-disse',
    queen: 'Kouine',
    'sens unique': 'sensse unique',
  },
};
