import { addDays, LANGUAGES } from '@plotling/contract';
import { describe, expect, test } from 'vitest';
import {
  answerInThread,
  createGardenPlant,
  createSampleGarden,
  createSampleRecords,
} from '../../../../../../../test/support/garden-snapshot';
import { getTranslator } from '../../../../lib/translate';
import { getCommonName } from '../../../knowledge/species/species-catalog';
import { formatAnswerText } from '../answer.rules';
import { createFormatters } from '../formatters';

const MONSTERA = 'Monstera';
const PLANTS = [
  ...[
    'Rosa (bush)',
    'Mentha',
    'Lilium',
    'Malus domestica',
    MONSTERA,
    'Nephrolepis',
    "Gran's bean",
  ].map((name) => createGardenPlant(name)),
  createGardenPlant('Solanum lycopersicum', { zone: 'Bed 4' }),
  createGardenPlant('Brassica oleracea', { zone: 'Bed 1' }),
];

function askInThread(texts, overrides = {}, recordOverrides = {}) {
  const garden = createSampleGarden({ plants: PLANTS, ...overrides });
  const answer = answerInThread(texts, garden, {
    ...createSampleRecords(garden),
    ...recordOverrides,
  }).at(-1);
  return { ...answer, text: formatAnswerText(answer) };
}

const askQuestion = (text, ...overrides) => askInThread([text], ...overrides);

describe('safety', () => {
  test('lists the plants that are toxic to a cat, worst first, then the unknown ones', () => {
    expect(askQuestion('Which of my plants are toxic to my cat?').text).toMatch(
      /fatal: Lily.*mild: Mint.*Not known.*Gran's bean/s,
    );
  });

  test.each([
    'My dog ate a tulip bulb',
    'My toddler swallowed some berries',
    'My cat has eaten slug pellets',
    'My son put a foxglove in his mouth',
  ])('"%s" gets the urgent advice first', (question) => {
    expect(askQuestion(question)).toMatchObject({
      isUrgent: true,
      text: expect.stringMatching(/^Call a vet or poison centre now/),
    });
  });

  test('eaten seedlings get slugs and pigeons, and no poison centre', () => {
    const { text } = askQuestion('Something ate my cabbage seedlings');

    expect(text).toMatch(/Pigeons: .*Slugs: |Slugs: .*Pigeons: /s);
    expect(text).not.toContain('poison');
  });

  test.each([
    'Is weedkiller on my lawn safe for dogs?',
    'Is the pesticide on my mint safe for children?',
  ])(`"%s" does not get the plant's all-clear`, (question) => {
    expect(askQuestion(question).guideIds).toEqual(['use-sprays-safely']);
  });
});

describe('other animals', () => {
  test.each([
    [['Is lavender toxic to rabbits?']],
    [['Is basil safe for chickens?']],
    [['Is mint toxic to cats?', 'And rabbits?']],
  ])('%j gets no toxicity for cats or dogs', (texts) => {
    expect(askInThread(texts).facts).toEqual([expect.stringMatching(/^We have no facts/)]);
  });

  test('a goat that ate a plant gets the urgent advice', () => {
    expect(askQuestion('My goat ate rhododendron').isUrgent).toBe(true);
  });

  test('"horse chestnut" names no animal', () => {
    expect(askQuestion('Is horse chestnut toxic to dogs?').text).toMatch(/^Horse chestnut: Toxic/);
  });
});

describe('edibility', () => {
  test.each(['Can I eat kale after frost?', 'Can I eat tomatoes with blight?'])(
    '"%s" is unanswered',
    (question) => {
      expect(askQuestion(question).verdict).toBe('unanswered');
    },
  );

  test("mushrooms in a lawn do not get the grass's all-clear", () => {
    expect(askQuestion('Are the mushrooms in my lawn edible?').guideIds).toEqual(['toadstools']);
  });

  test("a crop's toxic part gets its warning", () => {
    expect(askQuestion('Can I eat rhubarb leaves?').text).toContain('Toxic parts: leaves');
  });
});

describe('when and how', () => {
  test.each([
    ['October–November', 51],
    ['April–May', -38],
  ])('tulips are planted in %s at latitude %d', (months, lat) => {
    const climate = { lat, lng: 12, elevationM: 100, climateZone: 'oceanic' };

    expect(askQuestion('When do I plant tulip bulbs?', { climate }).facts[0]).toContain(months);
  });

  test("gives the agenda's date for a job", () => {
    const openTasks = [
      { plantId: 'Malus domestica', type: 'prune', title: null, dueOn: '2028-02-09' },
    ];

    expect(askQuestion('When do I prune my apple?', {}, { openTasks }).facts[0]).toContain(
      'Next on your agenda: 9 February.',
    );
  });

  test("gives the gardener's own months for a job", () => {
    const careSettings = { months: { prune: [{ from: 7, to: 8 }] } };
    const plants = [createGardenPlant('Malus domestica', { careSettings })];

    expect(askQuestion('When do I prune my apple?', { plants }).facts[0]).toContain('July–August');
  });

  test.each([
    ['How do I prune my roses?', 'prune-bush-rose'],
    ['how do i get rid of slugs', 'slugs'],
    ['How do I take cuttings?', 'stem-cuttings'],
    ['My compst smells bad', 'smelly-compost'],
    ['Are coffee grounds good for roses?', 'kitchen-scraps-as-feed'],
    ['How do I keep cats off my beds?', 'cats-in-garden'],
  ])('"%s" is answered from the guide %s', (question, guideId) => {
    const { verdict, guideIds } = askQuestion(question);

    expect([verdict, guideIds[0]]).toEqual(['checked', guideId]);
  });

  test("adds the guide's step that has the question's word", () => {
    expect(askQuestion('How to sharpen secateurs').facts[1]).toMatch(/sharpen/i);
  });
});

describe('symptoms', () => {
  test('"orange spots" names no orange tree', () => {
    expect(askQuestion('Orange spots on pear leaves').basedOn.plants).toEqual([
      { id: null, commonName: 'Pear' },
    ]);
  });

  test("slugs are no cause of a tree's eaten leaves", () => {
    expect(askQuestion('What is eating my apple tree leaves?').facts[0]).toMatch(
      /in order: (?!.*Slugs)/,
    );
  });

  test.each([
    ['Overwatering', [1, 3, 5, 7]],
    ['Underwatering', [30, 37]],
  ])('%s is the first cause of yellow leaves after waterings %j days ago', (cause, dayCounts) => {
    const wateringDates = new Map([
      [MONSTERA, dayCounts.map((dayCount) => addDays('2027-06-10', -dayCount))],
    ]);

    expect(
      askQuestion("Why are my monstera's leaves yellow?", {}, { wateringDates }).facts[0],
    ).toContain(`in order: ${cause}`);
  });

  test('a mottled Monstera gets curable causes and a link to Diagnose', () => {
    const { text, diagnosis } = askQuestion('My monstera is mottled yellow and green');

    expect(text).toContain('Spider mites: ');
    expect(text).not.toContain('Mosaic');
    expect(diagnosis).toEqual({ plantId: MONSTERA });
  });
});

test.each([
  ['What flowers in October?', 'In flower: Bush rose'],
  ['What is in Bed 4?', 'Bed 4 (1): Tomato.'],
  ['When did I last water the fern?', 'Last watered: 7 June.'],
  ['What should I do this week?', 'Watering: Monstera'],
  ['What jobs are due tomorrow?', '11 June'],
  ['When is the last frost?', 'April'],
  ['What can I grow in dry shade?', 'Bergenia'],
  ['Which houseplants are safe for a cat?', 'Spider plant'],
])('the answer to "%s" contains "%s"', (question, expected) => {
  expect(askQuestion(question).text).toContain(expected);
});

test.each([
  [['When do I prune my rose?', 'and the apple?'], 'Apple: Pruning time'],
  [['When do I prune my rose?', 'How do I feed it?'], 'Bush rose: Feeding time'],
  [['Is mint toxic to cats?', 'And dogs?'], 'Mint: Toxic to dogs'],
])('the thread %j ends with "%s"', (texts, expected) => {
  expect(askInThread(texts).text).toContain(expected);
});

test.each([
  ['Was gedeiht auf Sandboden?', 'soil-sandy'],
  ['Kräuter für Töpfe', 'container-growing'],
])('the recommendation for "%s" links the guide %s', (question, guideId) => {
  expect(askQuestion(question, { language: 'de' }).guideIds).toEqual([guideId]);
});

describe('without an answer', () => {
  test("a detailed question that mentions a pest gets its guide and the plant's care as offers", () => {
    const { verdict, guideIds, choices } = askQuestion(
      'My roses had aphids last year. Will the lacewing larvae that I ordered survive shipping?',
    );

    expect(verdict).toBe('unanswered');
    expect(guideIds).toContain('aphids');
    expect(choices.map(({ label }) => label)).toEqual(['Bush rose: How do I care for it?']);
  });

  test('a question that only shares the subject of a guide gets it as the nearest one', () => {
    const { verdict, guideIds } = askQuestion('Is bark mulch termite resistant?');

    expect([verdict, guideIds[0]]).toEqual(['unanswered', 'mulch']);
  });

  test.each(['What is the capital of France?', 'What is my rose worth at an auction?'])(
    '"%s" gets no fact, and a forum prompt',
    (question) => {
      expect(askQuestion(question)).toMatchObject({
        verdict: 'unanswered',
        facts: [],
        forumPrompt: { question },
      });
    },
  );

  test.each(['When do I prune?', 'monstera', 'hello'])(
    'each choice after "%s" is answered',
    (question) => {
      const { choices } = askQuestion(question);

      const texts = choices.map(({ label, question: { text } }) =>
        text === question ? `${label}: ${text}` : text,
      );
      expect(new Set(texts.map((text) => askQuestion(text).verdict))).toEqual(new Set(['checked']));
    },
  );
});

/** Pruning a rose, the plants that are toxic to cats, yellow tomato leaves, and a dog that ate a lily. */
const QUESTIONS_BY_LANGUAGE = {
  bg: [
    'Кога да подрежа розата?',
    'Кои от моите растения са отровни за котки?',
    'Защо листата на домата пожълтяват?',
    'Кучето ми изяде лилия',
  ],
  cs: [
    'Kdy stříhat růže?',
    'Které moje rostliny jsou jedovaté pro kočky?',
    'Proč má rajče žluté listy?',
    'Pes sežral lilii',
  ],
  da: [
    'Hvornår skal jeg beskære mine roser?',
    'Hvilke af mine planter er giftige for katte?',
    'Hvorfor har min tomat gule blade?',
    'Min hund har spist en lilje',
  ],
  de: [
    'Wann schneide ich meine Rosen?',
    'Welche meiner Pflanzen sind giftig für Katzen?',
    'Warum werden meine Tomatenblätter gelb?',
    'Mein Hund hat eine Lilie gefressen',
  ],
  el: [
    'Πότε κλαδεύω τις τριανταφυλλιές;',
    'Ποια φυτά μου είναι τοξικά για τις γάτες;',
    'Γιατί κιτρινίζουν τα φύλλα της ντομάτας;',
    'Ο σκύλος μου έφαγε κρίνο',
  ],
  en: [
    'When should I prune my roses?',
    'Which of my plants are poisonous to cats?',
    'Why are my tomato leaves yellow?',
    'My dog ate a lily',
  ],
  es: [
    '¿Cuándo podo mis rosales?',
    '¿Cuáles de mis plantas son tóxicas para los gatos?',
    '¿Por qué mi tomate tiene hojas amarillas?',
    'Mi perro se comió un lirio',
  ],
  et: [
    'Millal roose lõigata?',
    'Millised minu taimed on kassile mürgised?',
    'Miks on tomati lehed kollased?',
    'Koer sõi liiliat',
  ],
  fi: [
    'Milloin ruusut leikataan?',
    'Mitkä kasveistani ovat myrkyllisiä kissalle?',
    'Miksi tomaatin lehdet kellastuvat?',
    'Koirani söi liljaa',
  ],
  fr: [
    'Quand tailler mes rosiers ?',
    'Lesquelles de mes plantes sont toxiques pour les chats ?',
    'Pourquoi les feuilles de mes tomates jaunissent ?',
    'Mon chien a mangé un lis',
  ],
  ga: [
    'Cathain ba cheart dom mo rós a bhearradh?',
    'Cé na plandaí atá agam atá nimhiúil do chait?',
    'Cén fáth a bhfuil duilleoga buí ar an tráta?',
    "D'ith mo mhadra lile",
  ],
  hr: [
    'Kada orezati ruže?',
    'Koje su moje biljke otrovne za mačke?',
    'Zašto rajčica ima žute listove?',
    'Pas je pojeo ljiljan',
  ],
  hu: [
    'Mikor kell metszeni a rózsát?',
    'Melyik növényem mérgező a macskára?',
    'Miért sárgulnak a paradicsom levelei?',
    'A kutyám megette a liliomot',
  ],
  it: [
    'Quando potare le rose?',
    'Quali delle mie piante sono tossiche per i gatti?',
    'Perché il pomodoro ha le foglie gialle?',
    'Il mio cane ha mangiato un giglio',
  ],
  lt: [
    'Kada genėti rožes?',
    'Kurie mano augalai nuodingi katėms?',
    'Kodėl gelsta pomidorų lapai?',
    'Šuo suėdė leliją',
  ],
  lv: [
    'Kad apgriezt rozes?',
    'Kuri mani augi ir indīgi kaķiem?',
    'Kāpēc tomātiem dzeltē lapas?',
    'Suns apēda liliju',
  ],
  mt: [
    'Meta għandi niżbor il-warda?',
    'Liema pjanti tiegħi huma tossiċi għall-qtates?',
    'Għaliex it-tadam għandu weraq sofor?',
    'Il-kelb tiegħi kiel ġilju',
  ],
  nl: [
    'Wanneer moet ik mijn roos snoeien?',
    'Welke van mijn planten zijn giftig voor katten?',
    'Waarom heeft mijn tomaat gele bladeren?',
    'Mijn hond heeft een lelie gegeten',
  ],
  pl: [
    'Kiedy przycinać róże?',
    'Które z moich roślin są trujące dla kota?',
    'Dlaczego liście pomidora żółkną?',
    'Pies zjadł lilię',
  ],
  pt: [
    'Quando devo podar as roseiras?',
    'Quais das minhas plantas são tóxicas para gatos?',
    'Porque é que o tomateiro tem folhas amarelas?',
    'O meu cão comeu um lírio',
  ],
  ro: [
    'Când se taie trandafirii?',
    'Care dintre plantele mele sunt toxice pentru pisici?',
    'De ce au roșiile frunze galbene?',
    'Câinele a mâncat un crin',
  ],
  sk: [
    'Kedy strihať ruže?',
    'Ktoré moje rastliny sú jedovaté pre mačky?',
    'Prečo má paradajka žlté listy?',
    'Pes zožral ľaliu',
  ],
  sl: [
    'Kdaj obrezati vrtnice?',
    'Katere moje rastline so strupene za mačke?',
    'Zakaj ima paradižnik rumene liste?',
    'Pes je pojedel lilijo',
  ],
  sv: [
    'När ska jag beskära mina rosor?',
    'Vilka av mina växter är giftiga för katter?',
    'Varför har min tomat gula blad?',
    'Min hund har ätit en lilja',
  ],
};

describe.each(LANGUAGES)('in %s', (language) => {
  const [pruning, toxicPlants, yellowLeaves, poisoning] = QUESTIONS_BY_LANGUAGE[language];
  const translate = getTranslator(language, 'assistant');

  test("gives the rose's pruning months", () => {
    const { formatWindow } = createFormatters(createSampleGarden({ language }));

    expect(askQuestion(pruning, { language }).text).toContain(formatWindow({ from: 2, to: 3 }));
  });

  test('lists the lily as deadly to cats', () => {
    const line = translate('labeled', {
      name: translate('severities.deadly'),
      text: getCommonName('Lilium', language),
    });

    expect(askQuestion(toxicPlants, { language }).text).toContain(line);
  });

  test("offers to diagnose the tomato's yellow leaves", () => {
    expect(askQuestion(yellowLeaves, { language }).diagnosis).toEqual({
      plantId: 'Solanum lycopersicum',
    });
  });

  test('treats an eaten lily as urgent', () => {
    expect(askQuestion(poisoning, { language }).isUrgent).toBe(true);
  });

  test('answers every suggested question', () => {
    const gardenQuestions = ['tasks', 'month', 'weather', 'soil'].map((topic) =>
      translate(`suggestions.${topic}`),
    );
    const plantQuestions = ['water', 'prune', 'harvest', 'diagnosis', 'toxicity', 'care'].map(
      (topic) => `Malus domestica: ${translate(`suggestions.${topic}`)}`,
    );

    const unanswered = [
      ...gardenQuestions.filter((text) => askQuestion(text, { language }).verdict !== 'checked'),
      ...plantQuestions.filter(
        (text) =>
          !askQuestion(text, { language }).text.startsWith(
            getCommonName('Malus domestica', language),
          ),
      ),
    ];

    expect(unanswered).toEqual([]);
  });
});
