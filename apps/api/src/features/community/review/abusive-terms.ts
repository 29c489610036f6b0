// Model-written. A term is listed only if it is no ordinary word in any of the app's languages.
import type { EnglishProfaneWord } from 'obscenity';

/** The words of obscenity's English dataset that are held wherever they stand. */
export const ABUSIVE_WORDS: EnglishProfaneWord[] = [
  'africoon',
  'arabush',
  'bestiality',
  'bitch',
  'blowjob',
  'buttplug',
  'chingchong',
  'cunt',
  'deepthroat',
  'fellatio',
  'fuck',
  'gangbang',
  'handjob',
  'hentai',
  'masturbate',
  'nigger',
  'tranny',
  'twat',
  'wank',
  'whore',
];

/** English insults that are also garden words, or ordinary words of another language. */
export const AMBIGUOUS_WORDS =
  'arse|ass|bastard|chink|cock|dick|dyke|fag|hoe|idiot|kike|moron|negro|prick|pussy|retard|shit|slut|spastic|turd';

/** Insults and threats that the dataset lacks, by language. Case and accents are ignored. */
export const ABUSIVE_TERMS = {
  bg: 'майка ти да еба|да ти еба майката|педераст|шибаняк|лайнар',
  cs: 'zmrde|zkurvysyn|zkurvysyne|čuráku|jdi do prdele|buzerante',
  da: 'røvhul|din luder|møgkælling|bøsserøv|perkersvin',
  de: 'arschloch|arschlöcher|hurensohn|fotze|wichser|fick dich|du schlampe|schwuchtel|bring dich um',
  el: 'γαμήσου|γαμιέσαι|πουτάνα|καριόλα|καριόλη|μαλάκας',
  en: 'asshole|assholes|arsehole|arseholes|cocksucker|dickhead|dumbass|faggot|shithead|piece of shit|piss off|kill yourself|i will kill you|i ll kill you|will rape you',
  es: 'hijo de puta|hija de puta|gilipollas|maricón|vete a la mierda|tu puta madre',
  et: 'mine persse|mine putsi|mine vittu|munapea|sitapea',
  fi: 'haista vittu|haista paska|kusipää|vitun huora|tapa itsesi',
  fr: 'connard|connasse|enculé|salope|fils de pute|nique ta mère|va te faire foutre|sale pédé',
  ga: 'focáil leat|a bhitseach|a striapach',
  hr: 'jebi se|jebem ti|odjebi|pička ti materina|idi u kurac',
  hu: 'bazd meg|bazdmeg|baszd meg|kurva anyád|kurva anyádat|faszfej|seggfej',
  it: 'vaffanculo|stronzo|stronza|figlio di puttana|pezzo di merda|testa di cazzo|frocio',
  lt: 'eik nachui|eik nahui|šūdžius|kekšė tu',
  lv: 'ej dirst|kuces dēls|pimpausis',
  mt: 'foxx ommok|żobb|qaħba',
  nl: 'klootzak|kankerhoer|kankerlijer|kutwijf|hoerenzoon|vuile hoer',
  pl: 'skurwysyn|skurwysynu|spierdalaj|wypierdalaj|pierdol się|chuju|ty kurwo',
  pt: 'filho da puta|filha da puta|vai-te foder|vai para o caralho|vai à merda',
  ro: 'du-te-n pula mea|futu-ți|sugi pula|pizda mă-tii',
  sk: 'choď do piče|skurvysyn|jebem ťa|ty kokot',
  sl: 'pizda ti materna|odjebi|kurbin sin',
  sv: 'jävla hora|jävla fitta|din fitta|horunge|rövhål|dra åt helvete',
};
